import { z } from 'zod';
import { defineRoutes } from './route';
import {
  doneOut,
  id,
  idParams,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  translated,
  translatedOut,
} from './values';

export const eventFields = z.object({
  branchId: id,
  /** Empty for the whole branch. */
  groupIds: z.array(id).max(200).default([]),
  title: translated(120),
  startsAt: instant,
  endsAt: instant,
  place: optionalText(200).default(''),
});

export const endsAfterStart = z.superRefine<{ startsAt: string; endsAt: string }>(
  ({ startsAt, endsAt }, context) => {
    if (endsAt <= startsAt)
      context.addIssue({ code: 'custom', path: ['endsAt'], message: 'event_ends_early' });
  },
);

const eventBody = eventFields.check(endsAfterStart);

export const eventSummaryOut = z.object({
  id: z.string(),
  title: translatedOut,
  startsAt: z.string(),
  endsAt: z.string(),
  place: z.string(),
});
export type EventSummary = z.infer<typeof eventSummaryOut>;

const eventOut = eventSummaryOut.extend({
  branchId: z.string(),
  branchName: translatedOut,
  groupIds: z.array(z.string()),
  groupNames: z.array(z.string()),
});
export type CalendarEvent = z.infer<typeof eventOut>;

export const eventsRoutes = defineRoutes({
  'GET /children/:id/events': {
    summary: 'A child’s events that have not ended, soonest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(eventOut),
  },
  'GET /events': {
    summary: 'The caller’s upcoming events, soonest first, or past ones, latest first',
    query: pageQuery.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      branchId: id.optional(),
      search: optionalText(100).optional(),
    }),
    reply: pageOf(eventOut),
  },
  'GET /events/:id': { summary: 'One event', params: idParams, reply: eventOut },
  'POST /events': { summary: 'Add an event', body: eventBody, reply: eventOut },
  'PUT /events/:id': {
    summary: 'Change an event',
    params: idParams,
    body: eventBody,
    reply: eventOut,
  },
  'DELETE /events/:id': { summary: 'Remove an event', params: idParams, reply: doneOut },
});
