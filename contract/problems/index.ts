import { fillTemplate, type Language, type TemplateValues } from '../rules/language';
import { announcementsProblems } from './announcements';
import { attendanceProblems } from './attendance';
import { authProblems } from './auth';
import { careProblems } from './care';
import { catalogueProblems } from './catalogue';
import { chatProblems } from './chat';
import { dayProblems } from './day';
import { eventsProblems } from './events';
import { generalProblems } from './general';
import { gradesProblems } from './grades';
import { homeworkProblems } from './homework';
import { inboxProblems } from './inbox';
import { mediaProblems } from './media';
import { menusProblems } from './menus';
import { notesProblems } from './notes';
import { paymentsProblems } from './payments';
import { peopleProblems } from './people';
import { rosterImportProblems } from './rosterImport';

export const PROBLEMS = {
  ...generalProblems,
  ...authProblems,
  ...catalogueProblems,
  ...dayProblems,
  ...notesProblems,
  ...attendanceProblems,
  ...careProblems,
  ...mediaProblems,
  ...peopleProblems,
  ...rosterImportProblems,
  ...paymentsProblems,
  ...menusProblems,
  ...eventsProblems,
  ...homeworkProblems,
  ...gradesProblems,
  ...chatProblems,
  ...inboxProblems,
  ...announcementsProblems,
};

export type ProblemCode = keyof typeof PROBLEMS;

export const isProblemCode = (code: string): code is ProblemCode => Object.hasOwn(PROBLEMS, code);

export const problemText = (code: ProblemCode, language: Language, values?: TemplateValues) =>
  fillTemplate(PROBLEMS[code][language], values);
