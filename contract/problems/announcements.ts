import { defineProblems } from './definition';

export const announcementsProblems = defineProblems({});
