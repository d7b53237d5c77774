import { defineProblems } from './definition';

export const rosterImportProblems = defineProblems({});
