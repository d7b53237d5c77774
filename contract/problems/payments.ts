import { defineProblems } from './definition';

export const paymentsProblems = defineProblems({});
