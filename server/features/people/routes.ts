import type { Endpoint } from '../endpoint';

export const peopleEndpoints: Endpoint[] = [];
