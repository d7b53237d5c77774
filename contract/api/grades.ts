import { defineRoutes } from './route';

export const gradesRoutes = defineRoutes({});
