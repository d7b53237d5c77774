import type { Endpoint } from '../endpoint';

export const eventsEndpoints: Endpoint[] = [];
