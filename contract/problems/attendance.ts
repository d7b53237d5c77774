import { defineProblems } from './definition';

export const attendanceProblems = defineProblems({});
