import { defineProblems } from './definition';

export const eventsProblems = defineProblems({});
