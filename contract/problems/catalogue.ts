import { defineProblems } from './definition';

export const catalogueProblems = defineProblems({});
