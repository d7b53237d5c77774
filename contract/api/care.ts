import { defineRoutes } from './route';

export const careRoutes = defineRoutes({});
