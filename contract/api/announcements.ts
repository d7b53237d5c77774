import { defineRoutes } from './route';

export const announcementsRoutes = defineRoutes({});
