import { defineProblems } from './definition';

export const inboxProblems = defineProblems({});
