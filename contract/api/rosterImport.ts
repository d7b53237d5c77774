import { z } from 'zod';
import { defineRoutes } from './route';
import { dateOut, doneOut, id, month } from './values';

export const rosterOptions = z.object({
  /** For rows that name no branch. */
  branchId: id.optional(),
  billingFrom: month.optional(),
});

const counts = z.object({
  children: z.number(),
  /** Children who are there already, and are left as they are. */
  known: z.number(),
  parents: z.number(),
  links: z.number(),
  enrolments: z.number(),
});

const finding = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  column: z.string().nullable(),
  code: z.string(),
  message: z.string(),
});
export type RosterFinding = z.infer<typeof finding>;

const preview = z.object({
  counts,
  newGroups: z.array(z.string()),
  /** Nothing is imported while there is one. */
  problems: z.array(finding),
  warnings: z.array(finding),
  /** Every child of the file, as it was read. */
  children: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      birthDate: dateOut,
      branchId: z.string(),
      group: z.string(),
      startDate: dateOut.nullable(),
      monthlyFee: z.string().nullable(),
      allergies: z.string(),
      known: z.boolean(),
      parents: z.array(z.object({ name: z.string(), login: z.string(), relation: z.string() })),
    }),
  ),
});
export type RosterPreview = z.infer<typeof preview>;

const slip = z.object({
  displayName: z.string(),
  login: z.string(),
  temporaryPassword: z.string(),
  /** Whose parent this is and in which group, for handing the slip out. */
  children: z.array(z.string()),
});
export type SignInSlip = z.infer<typeof slip>;

const run = z.object({
  state: z.enum(['none', 'running', 'done', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  counts: counts.optional(),
  slips: z.array(slip).optional(),
  message: z.string().optional(),
});
export type RosterRun = z.infer<typeof run>;

export const rosterImportRoutes = defineRoutes({
  'GET /roster-import/template': { summary: 'An empty .xlsx roster to fill in', reply: 'bytes' },
  'POST /roster-import/preview': {
    summary: 'What a roster file would add, and its problems by row and column',
    form: rosterOptions,
    reply: preview,
  },
  'POST /roster-import': {
    summary: 'Start importing a roster file, all of it or nothing',
    form: rosterOptions,
    reply: run,
  },
  'GET /roster-import': {
    summary: 'The progress of the caller’s import, and then its sign-in slips',
    reply: run,
  },
  'DELETE /roster-import': { summary: 'Forget a finished import’s slips', reply: doneOut },
});
