import { defineProblems } from './definition';

export const peopleProblems = defineProblems({});
