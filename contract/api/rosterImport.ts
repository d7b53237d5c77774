import { defineRoutes } from './route';

export const rosterImportRoutes = defineRoutes({});
