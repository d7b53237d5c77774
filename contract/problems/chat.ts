import { defineProblems } from './definition';

export const chatProblems = defineProblems({});
