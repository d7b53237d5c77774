import type { z } from 'zod';
import { announcementsRoutes } from './announcements';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { careRoutes } from './care';
import { catalogueRoutes } from './catalogue';
import { chatRoutes } from './chat';
import { dayRoutes } from './day';
import { eventsRoutes } from './events';
import { gradesRoutes } from './grades';
import { homeworkRoutes } from './homework';
import { inboxRoutes } from './inbox';
import { mediaRoutes } from './media';
import { menusRoutes } from './menus';
import { notesRoutes } from './notes';
import { paymentsRoutes } from './payments';
import { peopleRoutes } from './people';
import { rosterImportRoutes } from './rosterImport';
import { systemRoutes } from './system';

export const ROUTES = {
  ...systemRoutes,
  ...authRoutes,
  ...catalogueRoutes,
  ...dayRoutes,
  ...notesRoutes,
  ...attendanceRoutes,
  ...careRoutes,
  ...mediaRoutes,
  ...peopleRoutes,
  ...rosterImportRoutes,
  ...paymentsRoutes,
  ...menusRoutes,
  ...eventsRoutes,
  ...homeworkRoutes,
  ...gradesRoutes,
  ...chatRoutes,
  ...inboxRoutes,
  ...announcementsRoutes,
};

type Routes = typeof ROUTES;
export type RouteKey = keyof Routes;
type Part = 'params' | 'query' | 'body' | 'form';

/** What a client sends. */
export type RouteRequest<Key extends RouteKey> = {
  [Name in Part & keyof Routes[Key]]: z.input<Routes[Key][Name]>;
};

/** The same after validation, as a handler gets it. */
export type RouteInput<Key extends RouteKey> = {
  [Name in Part & keyof Routes[Key]]: z.output<Routes[Key][Name]>;
};

export type RouteReply<Key extends RouteKey> = Routes[Key]['reply'] extends z.ZodType
  ? z.output<Routes[Key]['reply']>
  : unknown;
