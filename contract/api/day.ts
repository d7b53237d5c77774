import { defineRoutes } from './route';

export const dayRoutes = defineRoutes({});
