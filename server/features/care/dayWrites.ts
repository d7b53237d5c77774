// What every write to a child's day shares, whether of attendance or of care.
import { mayCorrect } from '@kp/contract/rules/attendance';
import { fullName } from '@kp/contract/rules/names';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { lockKeys } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';

export type ChildDay = { childId: string; date: CalendarDate };
export type NamedChild = { id: string; firstName: string; name: string; birthDate: CalendarDate };

export const childIdsOf = (rows: readonly { childId: string }[]) => rows.map((row) => row.childId);

/** Makes colleagues' writes to these children wait their turn, and gives a look-up of names. */
export async function holdChildren(db: Db, childIds: readonly string[]) {
  await lockKeys(
    db,
    childIds.map((childId) => `day ${childId}`),
  );
  const rows = await db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastName', 'birthDate'])
    .where('id', 'in', childIds)
    .execute();
  const children = new Map(rows.map((child) => [child.id, { ...child, name: fullName(child) }]));
  return (childId: string): NamedChild => found(children.get(childId));
}

export function requireCorrectable(actor: Actor, date: CalendarDate) {
  if (!mayCorrect(actor.role, date, actor.today)) throw new Problem('too_old_to_correct');
}

export function publishDays(
  change: Change,
  type: 'day.changed' | 'attendance.changed',
  days: readonly ChildDay[],
) {
  const frames = new Map(
    days.map(({ childId, date }) => [childId + date, { type, childId, date }]),
  );
  return change.emitToWatchers([...frames.values()]);
}

/** The ids of the Inbox rows with these keys, among a child's parents. */
export const alertsOf = (db: Db, childId: string, keys: readonly string[]) =>
  db
    .selectFrom('parentLinks')
    .innerJoin('notifications', 'notifications.userId', 'parentLinks.parentId')
    .select('notifications.id')
    .where('parentLinks.childId', '=', childId)
    .where('notifications.key', 'in', keys);

/** Takes back what turned out to be untrue. */
export const withdrawAlerts = (db: Db, childId: string, keys: readonly string[]) =>
  db
    .deleteFrom('notifications')
    .where('id', 'in', alertsOf(db, childId, keys))
    .execute();
