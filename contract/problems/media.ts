import { defineProblems } from './definition';

export const mediaProblems = defineProblems({});
