import type { Endpoint } from '../endpoint';

export const menusEndpoints: Endpoint[] = [];
