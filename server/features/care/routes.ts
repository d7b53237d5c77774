import type { Endpoint } from '../endpoint';

export const careEndpoints: Endpoint[] = [];
