import { defineRoutes } from './route';

export const notesRoutes = defineRoutes({});
