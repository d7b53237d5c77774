import { isDeepStrictEqual } from 'node:util';
import { isAway, visitsProblem } from '@kp/contract/rules/attendance';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { insertMany } from '../../db/helpers';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { holdChildren, publishDays, withdrawAlerts } from '../care/dayWrites';
import { dropNaps, wakeNaps } from '../care/naps';
import { napsOf } from '../care/reads';
import { factsOf, type Fact } from './alerts';
import { attendanceOf, type StoredDay } from './reads';
import type { Stamp } from './visits';

/** What a day is to become. A null status is "not recorded". */
export type Draft = Pick<StoredDay, 'visits'> &
  Partial<Pick<StoredDay, 'recordedBy' | 'beforeTap'>> & { status: StoredDay['status'] | null };

/** Returns nothing to leave the day as it is. */
type Revise = (before: StoredDay | null, stamp: Stamp) => Draft | undefined;

function dayOf(before: StoredDay | null, draft: Draft, stamp: Stamp): StoredDay | null {
  const { status, visits, recordedBy = stamp.authorId, beforeTap = null } = draft;
  if (!status) return null;
  const problem = visitsProblem(visits);
  if (problem) throw new Problem(problem.code, { field: 'leftAt', values: { time: problem.time } });
  return {
    id: before?.id ?? newId(),
    childId: stamp.childId,
    date: stamp.date,
    status,
    arrivedAt: visits[0]?.arrivedAt ?? null,
    leftAt: visits.at(-1)?.leftAt ?? null,
    pickedUpBy: visits.at(-1)?.pickedUpBy ?? null,
    recordedBy,
    updatedAt: stamp.now,
    revision: newId(),
    beforeTap,
    visits: visits.map((visit, position) => ({ ...visit, position })),
  };
}

async function store({ db }: Change, { childId, date }: Stamp, day: StoredDay | null) {
  for (const table of ['attendance', 'visits'] as const) {
    await db.deleteFrom(table).where('childId', '=', childId).where('date', '=', date).execute();
  }
  if (!day) return;
  const { visits, ...record } = day;
  await db.insertInto('attendance').values(record).execute();
  await insertMany(db, 'visits', visits);
}

/** The one way in which attendance is written, so that visits, naps and alerts always agree. */
export async function reviseAttendance(
  change: Change,
  actor: Actor,
  { childIds, date }: { childIds: readonly string[]; date: CalendarDate },
  revise: Revise,
) {
  const { db, clock } = change;
  const childOf = await holdChildren(db, childIds);
  const recordOf = await attendanceOf(db, childIds, date);
  const naps = (await napsOf(db, childIds)).filter((nap) => nap.date === date);
  const changed: { childId: string; attendance: StoredDay | null }[] = [];
  const stale: string[] = [];
  const news: Fact[] = [];

  for (const childId of new Set(childIds)) {
    const stamp = { childId, date, authorId: actor.id, now: clock.now() };
    const before = recordOf(childId);
    const draft = revise(before, stamp);
    if (!draft) {
      stale.push(childId);
      continue;
    }
    // Clearing stays possible, for a record left behind by a corrected date of birth.
    if (draft.status && date < childOf(childId).birthDate) throw new Problem('day_before_birth');
    const after = dayOf(before, draft, stamp);
    await store(change, stamp, after);
    changed.push({ childId, attendance: after });

    const timers = naps.filter((nap) => nap.childId === childId);
    if (isAway(after?.status)) await dropNaps(change, timers);
    if (after?.leftAt && date === actor.today && after.leftAt <= clock.local().time) {
      await wakeNaps(change, actor, timers, { date, time: after.leftAt });
    }

    const [told, facts] = [factsOf(childOf(childId), before), factsOf(childOf(childId), after)];
    const untrue = told
      .map(({ key }) => key)
      .filter((key) => !facts.some((fact) => fact.key === key));
    if (untrue.length > 0) await withdrawAlerts(db, childId, untrue);
    news.push(...facts.filter((fact) => !told.some((old) => isDeepStrictEqual(old, fact))));
  }

  const days = changed.map(({ childId }) => ({ childId, date }));
  await publishDays(change, 'attendance.changed', days);
  await change.notifyAll('parent', news);
  return { changed, stale };
}
