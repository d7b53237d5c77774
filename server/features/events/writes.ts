import type { RouteInput } from '@kp/contract/api/index';
import { foldForSearch } from '@kp/contract/rules/search';
import { sql } from 'kysely';
import { insertMany } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';
import { emitPlansChanged } from '../../live/branchPlans';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';
import { readEvent } from './queries';

type EventBody = RouteInput<'POST /events'>['body'];

export const eventColumns = ({
  groupIds,
  branchId,
  title,
  startsAt,
  endsAt,
  place,
}: EventBody) => ({
  branchId,
  title,
  startsAt,
  endsAt,
  place,
  wholeBranch: groupIds.length === 0,
  search: foldForSearch([...Object.values(title), place].join(' ')),
});

async function setGroups(db: Db, eventId: string, { branchId, groupIds }: EventBody) {
  await db.deleteFrom('eventGroups').where('eventId', '=', eventId).execute();
  if (groupIds.length === 0) return;
  const groups = await db
    .selectFrom('groups')
    .select('id')
    .where('id', 'in', groupIds)
    .where('branchId', '=', branchId)
    .execute();
  if (groups.length < new Set(groupIds).size)
    throw new Problem('event_group_foreign', { field: 'groupIds' });
  await insertMany(
    db,
    'eventGroups',
    groups.map(({ id }) => ({ eventId, groupId: id })),
  );
}

/** A reminder that names an old time, or a removed event, must not stay in anyone's Inbox. */
async function withdrawReminders(change: Change, id: string) {
  const rows = await change.db
    .deleteFrom('notifications')
    .where('kind', '=', sql.lit('reminder' as const))
    .where('targetRef', '=', `event:${id}`)
    .returning('userId')
    .execute();
  change.emit(
    rows.map(({ userId }) => userId),
    { type: 'inbox.changed' },
  );
}

export async function addEvent(change: Change, body: EventBody) {
  const { db, clock } = change;
  const id = newId();
  await db
    .insertInto('events')
    .values({ id, createdAt: clock.now(), ...eventColumns(body) })
    .execute();
  await setGroups(db, id, body);
  await emitPlansChanged(change, body.branchId);
  return readEvent(db, id);
}

export async function changeEvent(change: Change, id: string, body: EventBody) {
  const { db } = change;
  const before = await readEvent(db, id);
  await db.updateTable('events').set(eventColumns(body)).where('id', '=', id).execute();
  await setGroups(db, id, body);
  if (before.startsAt !== body.startsAt) await withdrawReminders(change, id);
  for (const branchId of new Set([before.branchId, body.branchId]))
    await emitPlansChanged(change, branchId);
  return readEvent(db, id);
}

export async function removeEvent(change: Change, id: string) {
  const removed = await change.db
    .deleteFrom('events')
    .where('id', '=', id)
    .returning('branchId')
    .executeTakeFirst();
  await withdrawReminders(change, id);
  await emitPlansChanged(change, found(removed).branchId);
  return {};
}
