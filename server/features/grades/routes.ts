import type { Endpoint } from '../endpoint';

export const gradesEndpoints: Endpoint[] = [];
