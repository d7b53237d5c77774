import type { Endpoint } from '../endpoint';

export const announcementsEndpoints: Endpoint[] = [];
