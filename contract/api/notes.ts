import { z } from 'zod';
import { AWAY_REASONS, awayProblem, NOTE_LIMIT } from '../rules/notes';
import { defineRoutes } from './route';
import {
  calendarDate,
  clockTime,
  dateOut,
  doneOut,
  id,
  idParams,
  optionalText,
  pageOf,
  pageQuery,
  text,
} from './values';

const noteKind = z.enum(['text', 'away', 'pickup']);
export type NoteKind = z.infer<typeof noteKind>;

const awayReason = z.enum(AWAY_REASONS);
export type AwayReason = z.infer<typeof awayReason>;

const comment = optionalText(NOTE_LIMIT).default('');

export const plainNote = z.object({
  kind: z.literal('text').optional(),
  text: text(NOTE_LIMIT),
});

export const awayNotice = z
  .object({
    kind: z.literal('away'),
    firstDate: calendarDate,
    lastDate: calendarDate,
    reason: awayReason,
    text: comment,
  })
  .superRefine(({ firstDate, lastDate }, context) => {
    const problem = awayProblem(firstDate, lastDate);
    if (problem) context.addIssue({ code: 'custom', message: problem, path: ['lastDate'] });
  });

export const pickupNotice = z.object({
  kind: z.literal('pickup'),
  date: calendarDate,
  person: text(100),
  time: clockTime.nullish(),
  text: comment,
});

const sent = { clientId: id };

export const note = z.object({
  id: z.string(),
  childId: z.string(),
  clientId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  fromParent: z.boolean(),
  kind: noteKind,
  text: z.string(),
  /** The days that a notice is for; one and the same day on a pick-up. */
  firstDate: dateOut.nullable(),
  lastDate: dateOut.nullable(),
  reason: awayReason.nullable(),
  person: z.string().nullable(),
  time: z.string().nullable(),
  createdAt: z.string(),
  /** When someone on the other side, family or staff, first read it. */
  readAt: z.string().nullable(),
});
export type Note = z.infer<typeof note>;

export const notesRoutes = defineRoutes({
  'GET /children/:id/notes': {
    summary: 'The thread about a child, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(note),
  },
  'POST /children/:id/notes': {
    summary: 'Write a note, or as a parent an away or pick-up notice',
    params: idParams,
    body: z.discriminatedUnion('kind', [
      plainNote.extend(sent),
      awayNotice.safeExtend(sent),
      pickupNotice.extend(sent),
    ]),
    reply: note,
  },
  'POST /children/:id/notes/read': {
    summary: 'Mark the thread as read up to and including a note',
    params: idParams,
    body: z.object({ noteId: id }),
    reply: doneOut,
  },
});
