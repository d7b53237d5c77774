import { defineRoutes } from './route';

export const menusRoutes = defineRoutes({});
