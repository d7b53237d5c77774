import { defineRoutes } from './route';

export const homeworkRoutes = defineRoutes({});
