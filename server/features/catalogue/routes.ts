import type { Endpoint } from '../endpoint';

export const catalogueEndpoints: Endpoint[] = [];
