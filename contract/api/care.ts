import { z } from 'zod';
import { BATCH_LIMIT } from '../rules/attendance';
import { CARE_NOTE_LIMIT, MOODS, PORTIONS, sleepProblem, TOILET_KINDS } from '../rules/care';
import { MEALS } from '../rules/menu';
import { defineRoutes } from './route';
import { clockTime, dateOut, doneOut, id, idParams, instant, optionalText } from './values';

export const mealDetail = z.object({ meal: z.enum(MEALS), portion: z.enum(PORTIONS) });
export const moodDetail = z.object({ mood: z.enum(MOODS) });
export const toiletDetail = z.object({ kind: z.enum(TOILET_KINDS) });
export const sleepDetail = z
  .object({ start: clockTime, end: clockTime })
  .superRefine((span, context) => {
    const problem = sleepProblem(span);
    if (problem) context.addIssue({ code: 'custom', message: problem, path: ['end'] });
  });
export const careNote = optionalText(CARE_NOTE_LIMIT).nullish();

const careWith = <Shape extends z.ZodRawShape, Sleep extends z.ZodType>(
  shape: Shape,
  sleep: Sleep,
) =>
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('meal'), detail: mealDetail }).extend(shape),
    z.object({ type: z.literal('sleep'), detail: sleep }).extend(shape),
    z.object({ type: z.literal('mood'), detail: moodDetail }).extend(shape),
    z.object({ type: z.literal('toilet'), detail: toiletDetail }).extend(shape),
  ]);

const written = {
  at: instant,
  note: careNote,
  /** The entries or nap timer that this one may push out. Any other clash is a conflict. */
  replaces: z.array(id).max(20).optional(),
};

const newEntry = careWith({ ...written, childId: id }, sleepDetail);
export type NewCareEntry = z.output<typeof newEntry>;

/** One entry as a form takes it. A nap's time is its end. */
export const careForm = z.discriminatedUnion('type', [
  z.object({ type: z.literal('meal'), detail: mealDetail, time: clockTime, note: careNote }),
  z.object({ type: z.literal('sleep'), detail: sleepDetail, note: careNote }),
  z.object({ type: z.literal('mood'), detail: moodDetail, time: clockTime, note: careNote }),
  z.object({ type: z.literal('toilet'), detail: toiletDetail, time: clockTime, note: careNote }),
]);

/** A group's nap: a timer from `start` or from now, or with an `end` a finished one. */
export const napForm = z
  .object({ start: clockTime.nullable(), end: clockTime.nullable() })
  .superRefine(({ start, end }, context) => {
    const problem = end && (start ? sleepProblem({ start, end }) : 'sleep_start_required');
    if (problem) context.addIssue({ code: 'custom', message: problem, path: ['end'] });
  });

export const careEntryOut = careWith(
  {
    id: z.string(),
    childId: z.string(),
    at: z.string(),
    note: z.string().nullable(),
    editedAt: z.string().nullable(),
  },
  z.object({ start: z.string(), end: z.string() }),
);
export type CareEntry = z.infer<typeof careEntryOut>;

export const napOut = z.object({ id: z.string(), date: dateOut, start: z.string() });
export type RunningNap = z.infer<typeof napOut>;

/** The `details` of a 409: what stands in the way, to be named in `replaces`. */
export type CareConflicts = { conflicts: { id: string; childId: string }[] };

const batchOf = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).max(BATCH_LIMIT);

export const careRoutes = defineRoutes({
  'POST /care-entries': {
    summary: 'Record care for one child or many, all or none',
    body: z.object({ clientId: id, entries: batchOf(newEntry) }),
    reply: z.object({ id: z.string(), items: z.array(careEntryOut) }),
  },
  'PUT /care-entries/:id': {
    summary: 'Correct an entry; parents see that it was edited',
    params: idParams,
    body: careWith(written, sleepDetail),
    reply: careEntryOut,
  },
  'DELETE /care-entries/:id': { summary: 'Remove an entry', params: idParams, reply: doneOut },
  'POST /naps': {
    summary: 'Start nap timers today, now or at `start`; a child already asleep is left alone',
    body: z.object({ childIds: batchOf(id), start: clockTime.optional() }),
    reply: z.object({ started: z.array(z.string()) }),
  },
  'POST /naps/wake': {
    summary: 'Turn timers into sleep entries that end now; those past 4 hours keep running',
    body: z.object({ naps: batchOf(z.object({ id, childId: id })) }),
    reply: z.object({ woken: z.array(z.string()), needRealEnd: z.array(z.string()) }),
  },
  'DELETE /naps/:id': {
    summary: 'Drop a timer without making an entry',
    params: idParams,
    reply: doneOut,
  },
});
