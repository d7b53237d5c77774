import { defineProblems } from './definition';

export const menusProblems = defineProblems({});
