import { defineProblems } from './definition';

export const dayProblems = defineProblems({});
