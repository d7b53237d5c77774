import type { Endpoint } from '../endpoint';

export const rosterImportEndpoints: Endpoint[] = [];
