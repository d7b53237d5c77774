import { defineRoutes } from './route';

export const catalogueRoutes = defineRoutes({});
