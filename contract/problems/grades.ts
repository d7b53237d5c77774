import { defineProblems } from './definition';

export const gradesProblems = defineProblems({});
