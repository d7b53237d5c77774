import type { Endpoint } from '../endpoint';

export const dayEndpoints: Endpoint[] = [];
