import { defineRoutes } from './route';

export const paymentsRoutes = defineRoutes({});
