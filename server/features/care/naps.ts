import type { NewCareEntry } from '@kp/contract/api/care';
import { isAway } from '@kp/contract/rules/attendance';
import { clash, needsRealEnd, spanSoFar } from '@kp/contract/rules/care';
import type { ClockTime, LocalTime } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { insertMany } from '../../db/helpers';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { childIdsOf, holdChildren, publishDays } from './dayWrites';
import { conflictOf, sameDay, saveEntries } from './entries';
import { entriesOf, napsOf, statusesOf, type StoredNap } from './reads';

export async function startNaps(
  change: Change,
  actor: Actor,
  childIds: readonly string[],
  typedStart?: ClockTime,
) {
  const { db, clock } = change;
  const childOf = await holdChildren(db, childIds);
  const now = clock.local();
  const timer = { date: now.date, start: typedStart ?? now.time };
  if (needsRealEnd(timer, now)) throw new Problem('sleep_too_long', { field: 'start' });
  const asleep = childIdsOf(await napsOf(db, childIds));
  const started = [...new Set(childIds)].filter((childId) => !asleep.includes(childId));
  if (started.length === 0) return { started };

  for (const { childId, status, leftAt } of await statusesOf(db, started, [now.date])) {
    const values = { name: childOf(childId).name };
    if (isAway(status)) throw new Problem('child_is_away', { values });
    if (leftAt && leftAt <= now.time) throw new Problem('child_has_left', { values });
  }
  const soFar = { type: 'sleep', detail: spanSoFar(timer, now) } as const;
  const clashes = (await entriesOf(db, started, [now.date])).filter((entry) => clash(entry, soFar));
  if (clashes[0]) throw conflictOf(clashes[0], clashes, childOf(clashes[0].childId).name, clock);

  const stamp = { ...timer, authorId: actor.id, createdAt: clock.now() };
  const naps = started.map((childId) => ({ ...stamp, id: newId(), childId }));
  await insertMany(db, 'runningNaps', naps);
  await publishDays(change, 'day.changed', naps);
  return { started };
}

export async function dropNaps(change: Change, naps: readonly StoredNap[]) {
  if (naps.length === 0) return;
  const ids = naps.map(({ id }) => id);
  await change.db.deleteFrom('runningNaps').where('id', 'in', ids).execute();
  await publishDays(change, 'day.changed', naps);
}

/**
 * Turns held children's timers into entries. One that has not run a minute leaves none. One that
 * would be too long, or would overlap an entry, keeps running until a teacher types its end.
 */
export async function wakeNaps(
  change: Change,
  actor: Actor,
  naps: readonly StoredNap[],
  end: LocalTime,
) {
  if (naps.length === 0) return { woken: [], needRealEnd: [] };
  const entries = await entriesOf(change.db, childIdsOf(naps), [end.date]);
  const entryOf = (nap: StoredNap): NewCareEntry => ({
    childId: nap.childId,
    type: 'sleep',
    detail: { start: nap.start, end: end.time },
    at: change.clock.instantOf(end.date, end.time),
    replaces: [nap.id],
  });
  const unclear = naps.filter(
    (nap) =>
      needsRealEnd(nap, end) ||
      entries.some((entry) => sameDay(entry, nap) && clash(entry, entryOf(nap))),
  );
  const woken = naps.filter((nap) => !unclear.includes(nap));
  const slept = woken.filter((nap) => nap.start < end.time);
  await dropNaps(change, woken);
  if (slept.length > 0) await saveEntries(change, actor, slept.map(entryOf));
  return { woken: childIdsOf(woken), needRealEnd: childIdsOf(unclear) };
}
