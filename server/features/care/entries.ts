import type { CareConflicts, NewCareEntry } from '@kp/contract/api/care';
import { isAway } from '@kp/contract/rules/attendance';
import { clash, measuresOf, spanSoFar } from '@kp/contract/rules/care';
import type { Actor } from '../../access/actor';
import { insertMany } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import type { Clock } from '../../platform/clock';
import { found, Problem } from '../../platform/errors';
import { careAlert, restateCareAlert } from './alerts';
import {
  childIdsOf,
  holdChildren,
  publishDays,
  requireCorrectable,
  type ChildDay,
} from './dayWrites';
import { entriesOf, napsOf, statusesOf, type StoredEntry, type StoredNap } from './reads';

/** What can stand in a new entry's way: an entry, or a timer read as the nap it is so far. */
type Standing = StoredEntry | ReturnType<typeof asNap>;

const asNap = (nap: StoredNap, clock: Clock) =>
  ({ ...nap, type: 'sleep', detail: spanSoFar(nap, clock.local()), running: true }) as const;

export const sameDay = (a: ChildDay, b: ChildDay) => a.childId === b.childId && a.date === b.date;

/** Names the first clash, and lists them all so that the app can offer to replace them. */
export function conflictOf(first: Standing, all: Standing[], name: string, clock: Clock) {
  const details: CareConflicts = { conflicts: all.map(({ id, childId }) => ({ id, childId })) };
  if (first.type !== 'sleep') {
    return new Problem('meal_recorded', {
      values: { name, time: clock.local(first.at).time },
      details,
    });
  }
  const code = 'running' in first ? 'nap_running' : 'nap_overlaps';
  return new Problem(code, { values: { name, ...first.detail }, details });
}

/** Saves all of the entries or none. With `original`, the one entry is its correction. */
export async function saveEntries(
  change: Change,
  actor: Actor,
  drafts: readonly NewCareEntry[],
  original?: StoredEntry,
) {
  const { db, clock } = change;
  const childIds = childIdsOf(drafts);
  const childOf = await holdChildren(db, childIds);
  const dates = [...new Set(drafts.map(({ at }) => clock.local(at).date))];
  if (dates.some((date) => date > actor.today)) throw new Problem('day_in_future');
  const statuses = await statusesOf(db, childIds, dates);
  const standing: Standing[] = [
    ...(await entriesOf(db, childIds, dates)).filter(({ id }) => id !== original?.id),
    ...(await napsOf(db, childIds)).map((nap) => asNap(nap, clock)),
  ];

  const saved: StoredEntry[] = [];
  const replaced: Standing[] = [];
  const conflicts: Standing[] = [];
  for (const { replaces = [], note, ...draft } of drafts) {
    const day = { childId: draft.childId, date: clock.local(draft.at).date };
    if (statuses.some((record) => sameDay(record, day) && isAway(record.status))) {
      throw new Problem('child_is_away', { values: { name: childOf(day.childId).name } });
    }
    const others = [...standing, ...saved].filter((other) => sameDay(other, day));
    const pushedOut = others.filter((other) => replaces.includes(other.id));
    replaced.push(...pushedOut);
    conflicts.push(...others.filter((other) => !pushedOut.includes(other) && clash(other, draft)));
    const corrects = original ?? pushedOut.find((other) => !('running' in other));
    if (corrects) requireCorrectable(actor, day.date);
    saved.push({
      ...draft,
      ...day,
      ...measuresOf(draft),
      id: original?.id ?? newId(),
      note: note || null,
      authorId: original?.authorId ?? actor.id,
      createdAt: corrects?.createdAt ?? clock.now(),
      editedAt: corrects ? clock.now() : null,
    });
  }
  const [conflict] = conflicts;
  if (conflict) throw conflictOf(conflict, conflicts, childOf(conflict.childId).name, clock);

  const goneIds = [...replaced, ...(original ? [original] : [])].map(({ id }) => id);
  if (goneIds.length > 0) {
    await db.deleteFrom('careEntries').where('id', 'in', goneIds).execute();
    await db.deleteFrom('runningNaps').where('id', 'in', goneIds).execute();
  }
  await insertMany(db, 'careEntries', saved);
  await change.notifyAll(
    'parent',
    saved.map((entry) => careAlert(childOf(entry.childId), entry)),
  );
  await publishDays(change, 'day.changed', original ? [original, ...saved] : saved);
  return saved;
}

const readEntry = async (db: Db, id: string) =>
  found(
    await db
      .selectFrom('careEntries')
      .selectAll()
      .where('id', '=', id)
      .$castTo<StoredEntry>()
      .executeTakeFirst(),
  );

/** Read again under the lock, since a colleague may have removed it meanwhile. */
async function holdEntry(db: Db, actor: Actor, id: string) {
  await holdChildren(db, [(await readEntry(db, id)).childId]);
  const entry = await readEntry(db, id);
  requireCorrectable(actor, entry.date);
  return entry;
}

export async function correctEntry(
  change: Change,
  actor: Actor,
  id: string,
  draftFor: (childId: string) => NewCareEntry,
) {
  const original = await holdEntry(change.db, actor, id);
  const saved = found(
    (await saveEntries(change, actor, [draftFor(original.childId)], original))[0],
  );
  if (saved.date !== original.date) await restateCareAlert(change, original);
  return saved;
}

export async function removeEntry(change: Change, actor: Actor, id: string) {
  const entry = await holdEntry(change.db, actor, id);
  await change.db.deleteFrom('careEntries').where('id', '=', id).execute();
  await restateCareAlert(change, entry);
  await publishDays(change, 'day.changed', [entry]);
  return {};
}
