import { defineProblems } from './definition';

export const notesProblems = defineProblems({});
