import type { RouteInput } from '@kp/contract/api/index';
import type { GroupRecord } from '@kp/contract/api/people';
import { nameKey } from '@kp/contract/rules/nameKey';
import type { Actor } from '../../access/actor';
import { accountsWhere, seesAccount } from '../../access/people';
import { enrolledOn, seesBranch } from '../../access/visibility';
import { insertMany, matchesSearch, readPage } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { nameColumns, newId } from '../../db/values';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';
import { tellAccessChanged, tellBranchAdmins } from './accessChanges';
import { joinBranch } from './links';
import { indexBy, lockPeople, openOn } from './rows';

type Group = Tables['groups'];

export const newGroupRow = (branchId: string, name: string, createdAt: string): Group => ({
  id: newId(),
  branchId,
  name,
  programmeId: null,
  active: true,
  createdAt,
  ...nameColumns(name),
});

export async function teachersByGroup(db: Db, groupIds: string[]) {
  const teachers =
    groupIds.length === 0
      ? []
      : await db
          .selectFrom('groupTeachers')
          .innerJoin('users', 'users.id', 'teacherId')
          .select(['groupId', 'id', 'displayName as name', 'status'])
          .where('groupId', 'in', groupIds)
          .orderBy('sortKey')
          .execute();
  return indexBy(teachers, (row) => row.groupId);
}

async function describeGroups(db: Db, actor: Actor, groups: Group[]): Promise<GroupRecord[]> {
  const ids = groups.map(({ id }) => id);
  if (ids.length === 0) return [];
  const teachersOf = await teachersByGroup(db, ids);
  const sizes = await db
    .selectFrom('enrolments')
    .select(({ fn }) => ['groupId', fn.countAll<number>().as('size')])
    .where('groupId', 'in', ids)
    .where(enrolledOn(actor.today))
    .groupBy('groupId')
    .execute();
  return groups.map((group) => ({
    ...group,
    teachers: teachersOf(group.id),
    childCount: sizes.find(({ groupId }) => groupId === group.id)?.size ?? 0,
  }));
}

export async function readGroup(db: Db, actor: Actor, id: string) {
  const groups = await db.selectFrom('groups').selectAll().where('id', '=', id).execute();
  return found((await describeGroups(db, actor, groups))[0]);
}

export async function listGroups(db: Db, actor: Actor, filter: RouteInput<'GET /groups'>['query']) {
  let groups = db
    .selectFrom('groups')
    .selectAll()
    .where(matchesSearch('search', filter.search))
    .where(seesBranch(actor, 'groups.branchId'));
  if (filter.branchId) groups = groups.where('branchId', '=', filter.branchId);
  const page = await readPage(groups, { by: ['sortKey', 'id'], cursor: filter.cursor });
  return { ...page, items: await describeGroups(db, actor, page.items) };
}

async function checkGroup(
  db: Db,
  actor: Actor,
  { id, branchId, name, programmeId, active }: Group,
) {
  const others = await db
    .selectFrom('groups')
    .select('name')
    .where((eb) => eb.and({ branchId, active: true }))
    .where('id', '<>', id)
    .execute();
  if (active && others.some((other) => nameKey(other.name) === nameKey(name)))
    throw new Problem('group_name_taken', { field: 'name' });
  if (programmeId) {
    const programme = await db
      .selectFrom('courses')
      .select('id')
      .where((eb) => eb.and({ id: programmeId, branchId }))
      .executeTakeFirst();
    if (!programme) throw new Problem('other_branch', { field: 'programmeId' });
  }
  if (!active) {
    const member = await db
      .selectFrom('enrolments')
      .select('id')
      .where('groupId', '=', id)
      .where(openOn(actor.today))
      .executeTakeFirst();
    if (member) throw new Problem('group_not_empty');
  }
}

async function setTeachers(change: Change, actor: Actor, group: Group, teacherIds: string[]) {
  const { db } = change;
  const teachers = await accountsWhere(db, teacherIds, seesAccount(actor));
  if (teachers.length < teacherIds.length) throw new Problem('not_found');
  if (teachers.some(({ role }) => role !== 'teacher'))
    throw new Problem('not_a_teacher', { field: 'teacherIds' });
  await db.deleteFrom('groupTeachers').where('groupId', '=', group.id).execute();
  await insertMany(
    db,
    'groupTeachers',
    teacherIds.map((teacherId) => ({ teacherId, groupId: group.id })),
  );
  for (const teacherId of teacherIds) await joinBranch(db, teacherId, group.branchId);
}

async function saveGroup(change: Change, actor: Actor, group: Group, teacherIds: string[] = []) {
  const { db } = change;
  await checkGroup(db, actor, group);
  await db
    .insertInto('groups')
    .values(group)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(group))
    .execute();
  await setTeachers(change, actor, group, teacherIds);
  tellAccessChanged(change, teacherIds);
  await tellBranchAdmins(change, [group.branchId]);
  return { id: group.id };
}

export async function createGroup(
  change: Change,
  actor: Actor,
  { teacherIds, ...body }: RouteInput<'POST /groups'>['body'],
) {
  await lockPeople(change.db);
  const group = { ...newGroupRow(body.branchId, body.name, change.clock.now()), ...body };
  return saveGroup(change, actor, group, teacherIds);
}

export async function updateGroup(
  change: Change,
  actor: Actor,
  id: string,
  { teacherIds, ...edits }: RouteInput<'PATCH /groups/:id'>['body'],
) {
  const { db } = change;
  await lockPeople(db);
  const stored = await db
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const former = (await teachersByGroup(db, [id]))(id).map((teacher) => teacher.id);
  const group = { ...stored, ...edits, ...nameColumns(edits.name ?? stored.name) };
  await saveGroup(change, actor, group, teacherIds ?? former);
  tellAccessChanged(
    change,
    former.filter((teacherId) => teacherIds && !teacherIds.includes(teacherId)),
  );
}
