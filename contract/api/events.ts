import { defineRoutes } from './route';

export const eventsRoutes = defineRoutes({});
