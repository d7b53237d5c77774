import type { Endpoint } from '../endpoint';

export const homeworkEndpoints: Endpoint[] = [];
