import type { Endpoint } from '../endpoint';

export const notesEndpoints: Endpoint[] = [];
