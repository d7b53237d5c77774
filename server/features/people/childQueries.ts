import type { RouteInput } from '@kp/contract/api/index';
import type { ChildRecord } from '@kp/contract/api/people';
import type { Actor } from '../../access/actor';
import { seesBranch } from '../../access/visibility';
import { matchesSearch, readPage } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { found } from '../../platform/errors';
import { indexBy, openOn } from './rows';

async function describeChildren(
  db: Db,
  actor: Actor,
  children: Tables['children'][],
): Promise<ChildRecord[]> {
  const ids = children.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [groups, parents] = await Promise.all([
    db
      .selectFrom('enrolments')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['childId', 'groups.id', 'name'])
      .where('childId', 'in', ids)
      .where(openOn(actor.today))
      .orderBy('startDate')
      .execute(),
    db
      .selectFrom('parentLinks')
      .innerJoin('users', 'users.id', 'parentId')
      .select(['childId', 'id', 'displayName', 'login', 'relation'])
      .where('childId', 'in', ids)
      .orderBy('parentLinks.createdAt')
      .orderBy('sortKey')
      .execute(),
  ]);
  const groupsOf = indexBy(groups, (row) => row.childId);
  const parentsOf = indexBy(parents, (row) => row.childId);
  return children.map((child) => ({
    ...child,
    groups: groupsOf(child.id),
    parents: parentsOf(child.id),
  }));
}

export async function readChild(db: Db, actor: Actor, id: string) {
  const children = await db.selectFrom('children').selectAll().where('id', '=', id).execute();
  return found((await describeChildren(db, actor, children))[0]);
}

export async function listChildren(
  db: Db,
  actor: Actor,
  filter: RouteInput<'GET /children'>['query'],
) {
  let children = db
    .selectFrom('children')
    .selectAll()
    .where(matchesSearch('search', filter.search));
  if (filter.status) children = children.where('active', '=', filter.status === 'active');
  if (filter.branchId) children = children.where('branchId', '=', filter.branchId);
  if (filter.groupId) {
    const members = db
      .selectFrom('enrolments')
      .select('childId')
      .where('groupId', '=', filter.groupId)
      .where(openOn(actor.today));
    children = children.where('id', 'in', members);
  }
  const page = await readPage(children.where(seesBranch(actor, 'children.branchId')), {
    by: ['sortKey', 'id'],
    cursor: filter.cursor,
  });
  return { ...page, items: await describeChildren(db, actor, page.items) };
}
