import type { Endpoint } from '../endpoint';

export const attendanceEndpoints: Endpoint[] = [];
