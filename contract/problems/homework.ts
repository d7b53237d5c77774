import { defineProblems } from './definition';

export const homeworkProblems = defineProblems({});
