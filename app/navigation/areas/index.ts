import type { Area } from '../area';
import account from './account';
import announcements from './announcements';
import catalogue from './catalogue';
import catalogueAdmin from './catalogueAdmin';
import chat from './chat';
import day from './day';
import events from './events';
import grades from './grades';
import homework from './homework';
import inbox from './inbox';
import media from './media';
import menus from './menus';
import notes from './notes';
import payments from './payments';
import people from './people';
import teacher from './teacher';

/** Every area behind sign-in. */
export const AREAS: Area[] = [
  account,
  announcements,
  catalogue,
  catalogueAdmin,
  chat,
  day,
  events,
  grades,
  homework,
  inbox,
  media,
  menus,
  notes,
  payments,
  people,
  teacher,
];
