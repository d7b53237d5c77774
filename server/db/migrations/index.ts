import { peopleSchema } from './people';
import { catalogueSchema } from './catalogue';
import { mediaSchema } from './media';
import { attendanceSchema } from './attendance';
import { careSchema } from './care';
import { notesSchema } from './notes';
import { menusSchema } from './menus';
import { eventsSchema } from './events';
import { paymentsSchema } from './payments';
import { homeworkSchema } from './homework';
import { gradesSchema } from './grades';
import { inboxSchema } from './inbox';
import { announcementsSchema } from './announcements';
import { chatSchema } from './chat';

/** Statements by migration name, run in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string[]> = {
  '001-first-release': [
    ...peopleSchema,
    ...catalogueSchema,
    ...mediaSchema,
    ...attendanceSchema,
    ...careSchema,
    ...notesSchema,
    ...menusSchema,
    ...eventsSchema,
    ...paymentsSchema,
    ...homeworkSchema,
    ...gradesSchema,
    ...inboxSchema,
    ...announcementsSchema,
    ...chatSchema,
  ],
};
