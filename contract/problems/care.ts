import { defineProblems } from './definition';

export const careProblems = defineProblems({});
