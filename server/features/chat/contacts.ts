import type { RouteInput } from '@kp/contract/api/index';
import type { Actor } from '../../access/actor';
import { membersOf } from '../../access/chat';
import { enrolledOn, seesChild } from '../../access/visibility';
import { matchesSearch, readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { Problem } from '../../platform/errors';

const familiesFor = (db: Db, actor: Actor) =>
  db
    .selectFrom('children')
    .innerJoin('parentLinks', 'parentLinks.childId', 'children.id')
    .innerJoin('users as parent', 'parent.id', 'parentLinks.parentId')
    .innerJoin('branches', 'branches.id', 'children.branchId')
    .select([
      'children.id',
      'children.sortKey',
      'parentLinks.childId',
      'parentLinks.parentId',
      'parent.displayName as parentName',
      'firstName as childFirstName',
      'lastName as childLastName',
      'branches.name as branchName',
    ])
    .where('parent.status', '=', 'active')
    .where(seesChild(actor, 'children.id'));

const OFFICE = { teacherId: null, teacherName: null };

/** Each child's teachers, then their branch's administration. A parent has few, so one page. */
async function contactsOfParent(db: Db, actor: Actor) {
  const families = await familiesFor(db, actor)
    .where('parentId', '=', actor.id)
    .orderBy('parentLinks.createdAt')
    .execute();
  const teachers = await db
    .selectFrom('enrolments')
    .innerJoin('groupTeachers', 'groupTeachers.groupId', 'enrolments.groupId')
    .innerJoin('users', 'users.id', 'groupTeachers.teacherId')
    .select(['childId', 'teacherId', 'displayName as teacherName', 'sortKey'])
    .distinct()
    .where(seesChild(actor, 'enrolments.childId'))
    .where(enrolledOn(actor.today))
    .where('users.status', '=', 'active')
    .orderBy('sortKey')
    .execute();
  const items = families.flatMap((family) =>
    [...teachers.filter(({ childId }) => childId === family.childId), OFFICE].map((staff) => ({
      ...family,
      ...staff,
    })),
  );
  return { items, nextCursor: null };
}

export async function listContacts(
  db: Db,
  actor: Actor,
  { cursor, search }: RouteInput<'GET /conversations/contacts'>['query'],
) {
  if (actor.role === 'parent') return contactsOfParent(db, actor);
  const matching = familiesFor(db, actor)
    .where('children.active', '=', true)
    .where(({ or }) =>
      or([matchesSearch('children.search', search), matchesSearch('parent.search', search)]),
    );
  const page = await readPage(matching, {
    by: ['children.sortKey', 'children.id', 'parentLinks.parentId'],
    cursor,
  });
  const staff =
    actor.role === 'teacher' ? { teacherId: actor.id, teacherName: actor.displayName } : OFFICE;
  return { ...page, items: page.items.map((family) => ({ ...family, ...staff })) };
}

/** The caller is always one side, whatever they name. The other must be there to answer. */
export async function partiesFor(
  db: Db,
  actor: Actor,
  named: RouteInput<'POST /conversations'>['body'],
) {
  const parentId = actor.role === 'parent' ? actor.id : named.parentId;
  if (!parentId) throw new Problem('required', { field: 'parentId' });
  const teacherId = { parent: named.teacherId ?? null, teacher: actor.id, admin: null }[actor.role];
  const { childId } = named;
  const { branchId } = await db
    .selectFrom('children')
    .select('branchId')
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  const parties = { parentId, childId, teacherId, branchId };
  const { parent, staff } = await membersOf(db, parties, actor.today);
  if (parent.length === 0 || staff.length === 0) throw new Problem('not_found');
  return parties;
}
