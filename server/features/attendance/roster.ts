import type { Roster, RosterChild } from '@kp/contract/api/attendance';
import type { NoteKind } from '@kp/contract/api/notes';
import { markNamesakes } from '@kp/contract/rules/namesakes';
import { weekdayOf, type CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { enrolledOn, seesChild } from '../../access/visibility';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';
import { entriesOf, napsOf } from '../care/reads';
import { attendanceOf } from './reads';

const selectChildren = (db: Db) =>
  db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastName', 'birthDate', 'photoId', 'allergies']);

async function linesOf(
  db: Db,
  query: ReturnType<typeof selectChildren>,
  date: CalendarDate,
): Promise<RosterChild[]> {
  const children = markNamesakes(await query.orderBy('sortKey').orderBy('id').execute());
  if (children.length === 0) return [];
  const ids = children.map(({ id }) => id);
  const [recordOf, entries, naps, parents, notices, unread] = await Promise.all([
    attendanceOf(db, ids, date),
    entriesOf(db, ids, [date]),
    napsOf(db, ids),
    db
      .selectFrom('parentLinks')
      .innerJoin('users', 'users.id', 'parentId')
      .select(['childId', 'displayName as name', 'relation'])
      .where('childId', 'in', ids)
      .where('status', '=', 'active')
      .orderBy('parentLinks.createdAt')
      .orderBy('parentId')
      .execute(),
    db
      .selectFrom('notes')
      .innerJoin('users', 'users.id', 'authorId')
      .selectAll('notes')
      .select('displayName as authorName')
      .where('childId', 'in', ids)
      .where('lastDate', '>=', date)
      .where('firstDate', '<=', date)
      .execute(),
    db
      .selectFrom('notes')
      .select('childId')
      .where('childId', 'in', ids)
      .where('readAt', 'is', null)
      .where('fromParent', '=', true)
      .execute(),
  ]);
  // Sorted here, because in SQL the order would pull the query onto the whole thread's index.
  notices.sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.id.localeCompare(a.id));

  return children.map((child) => {
    const own = <Row extends { childId: string }>(rows: Row[]) =>
      rows.filter((row) => row.childId === child.id);
    const notice = (kind: NoteKind) => own(notices).find((note) => note.kind === kind) ?? null;
    return {
      ...child,
      parents: own(parents),
      attendance: recordOf(child.id),
      nap: own(naps)[0] ?? null,
      entries: own(entries),
      away: notice('away'),
      pickup: notice('pickup'),
      unreadNotes: own(unread).length,
    };
  });
}

export const readRosterLine = async (db: Db, childId: string, date: CalendarDate) =>
  found((await linesOf(db, selectChildren(db).where('id', '=', childId), date))[0]);

export async function readRoster(
  db: Db,
  actor: Actor,
  groupId: string,
  date: CalendarDate,
): Promise<Roster> {
  const { hours, closedOn, meals, ...group } = await db
    .selectFrom('groups')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .leftJoin('closedDays', (join) =>
      join.onRef('closedDays.branchId', '=', 'branches.id').on('closedDays.date', '=', date),
    )
    .leftJoin('menuDays', (join) =>
      join.onRef('menuDays.branchId', '=', 'branches.id').on('menuDays.date', '=', date),
    )
    .select(['groups.id', 'groups.name', 'hours', 'closedDays.date as closedOn', 'meals'])
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow();
  const enrolled = db
    .selectFrom('enrolments')
    .select('childId')
    .where('groupId', '=', groupId)
    .where(enrolledOn(date));
  // On another date the group may have held children who are no longer this teacher's.
  const children = selectChildren(db)
    .where('id', 'in', enrolled)
    .where('active', '=', true)
    .where(seesChild(actor, 'children.id'));
  return {
    ...group,
    date,
    closed: closedOn !== null || !hours[weekdayOf(date)],
    meals: meals ?? [],
    children: await linesOf(db, children, date),
  };
}
