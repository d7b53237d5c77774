import { announcementsEndpoints } from './announcements/routes';
import { attendanceEndpoints } from './attendance/routes';
import { authEndpoints } from './auth/routes';
import { careEndpoints } from './care/routes';
import { catalogueEndpoints } from './catalogue/routes';
import { chatFrameEndpoints } from './chat/frames';
import { chatEndpoints } from './chat/routes';
import { dayEndpoints } from './day/routes';
import { eventsEndpoints } from './events/routes';
import { gradesEndpoints } from './grades/routes';
import { homeworkEndpoints } from './homework/routes';
import { inboxEndpoints } from './inbox/routes';
import { mediaEndpoints } from './media/routes';
import { menusEndpoints } from './menus/routes';
import { notesEndpoints } from './notes/routes';
import { paymentsEndpoints } from './payments/routes';
import { peopleEndpoints } from './people/routes';
import { rosterImportEndpoints } from './rosterImport/routes';
import type { Endpoint, FrameEndpoint } from './endpoint';

export const ENDPOINTS: Endpoint[] = [
  ...authEndpoints,
  ...catalogueEndpoints,
  ...dayEndpoints,
  ...notesEndpoints,
  ...attendanceEndpoints,
  ...careEndpoints,
  ...mediaEndpoints,
  ...peopleEndpoints,
  ...rosterImportEndpoints,
  ...paymentsEndpoints,
  ...menusEndpoints,
  ...eventsEndpoints,
  ...homeworkEndpoints,
  ...gradesEndpoints,
  ...chatEndpoints,
  ...inboxEndpoints,
  ...announcementsEndpoints,
];

export const FRAME_ENDPOINTS: FrameEndpoint[] = chatFrameEndpoints;
