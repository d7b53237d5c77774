import { z } from 'zod';
import { GRADE_COMMENT_LIMIT, GRADE_VALUES } from '../rules/grades';
import { defineRoutes } from './route';
import {
  calendarDate,
  dateOut,
  doneOut,
  id,
  idParams,
  optionalText,
  pageOf,
  pageQuery,
  translated,
  translatedOut,
} from './values';

export const subjectFields = z.object({ name: translated(80), active: z.boolean().optional() });

const subject = z.object({ id: z.string(), name: translatedOut, active: z.boolean() });
export type Subject = z.infer<typeof subject>;

const grade = z.object({
  id: z.string(),
  date: dateOut,
  value: z.number(),
  comment: z.string().nullable(),
  author: z.string(),
  edited: z.boolean(),
});
export type Grade = z.infer<typeof grade>;

const gradeSheet = z.object({
  children: z.array(
    z.object({
      id: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      /** Only beside a namesake. */
      namesakeBirthDate: dateOut.optional(),
      value: z.literal(GRADE_VALUES).nullable(),
      comment: z.string().nullable(),
    }),
  ),
  /** The latest days on which these children were graded in the subject. */
  gradedDates: z.array(dateOut),
});
export type GradeSheet = z.infer<typeof gradeSheet>;

export const gradesRoutes = defineRoutes({
  'GET /subjects': {
    summary: 'The institution’s subjects',
    query: pageQuery.extend({ search: optionalText(100).optional() }),
    reply: pageOf(subject),
  },
  'POST /subjects': {
    summary: 'Add a subject',
    body: subjectFields.extend({ clientId: id.optional() }),
    reply: subject,
  },
  'PATCH /subjects/:id': {
    summary: 'Rename a subject, or take it out of use',
    params: idParams,
    body: subjectFields.partial(),
    reply: subject,
  },
  'PUT /grades': {
    summary:
      'Give, correct or, with a null value, remove one day’s grades in a subject; all or none',
    body: z.object({
      clientId: id.optional(),
      subjectId: id,
      date: calendarDate,
      entries: z
        .array(
          z.object({
            childId: id,
            value: z.literal(GRADE_VALUES).nullable(),
            comment: optionalText(GRADE_COMMENT_LIMIT).nullish(),
          }),
        )
        .min(1)
        .max(200),
    }),
    reply: doneOut,
  },
  'GET /groups/:id/grades': {
    summary: 'A group’s children with their grades in one subject on one day',
    params: idParams,
    query: z.object({ subjectId: id, date: calendarDate }),
    reply: gradeSheet,
  },
  'GET /children/:id/subjects': {
    summary: 'The subjects in which a child has grades, the latest graded first',
    params: idParams,
    reply: pageOf(subject.extend({ value: z.number(), date: dateOut })),
  },
  'GET /children/:id/grades': {
    summary: 'A child’s grades in one subject, newest first',
    params: idParams,
    query: pageQuery.extend({ subjectId: id }),
    reply: pageOf(grade),
  },
});
