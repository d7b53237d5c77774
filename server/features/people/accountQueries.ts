import type { RouteInput } from '@kp/contract/api/index';
import type { AccountRecord } from '@kp/contract/api/people';
import { fullName } from '@kp/contract/rules/names';
import type { Actor } from '../../access/actor';
import { accountInBranch, accountsWhere, managesAccount, seesAccount } from '../../access/people';
import { seesChild, seesGroup } from '../../access/visibility';
import { matchesSearch, readPage } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { found } from '../../platform/errors';
import { indexBy } from './rows';

async function describeAccounts(
  db: Db,
  actor: Actor,
  users: Tables['users'][],
): Promise<AccountRecord[]> {
  const ids = users.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [branches, children, groups, managed] = await Promise.all([
    db.selectFrom('userBranches').selectAll().where('userId', 'in', ids).execute(),
    db
      .selectFrom('parentLinks')
      .innerJoin('children', 'children.id', 'childId')
      .select(['parentId', 'id', 'firstName', 'lastName'])
      .where('parentId', 'in', ids)
      .where(seesChild(actor, 'children.id'))
      .orderBy('sortKey')
      .execute(),
    db
      .selectFrom('groupTeachers')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['teacherId', 'id', 'name'])
      .where('teacherId', 'in', ids)
      .where(seesGroup(actor, 'groups.id'))
      .orderBy('sortKey')
      .execute(),
    accountsWhere(db, ids, managesAccount(actor)),
  ]);
  const branchesOf = indexBy(branches, (row) => row.userId);
  const childrenOf = indexBy(children, (row) => row.parentId);
  const groupsOf = indexBy(groups, (row) => row.teacherId);
  return users.map((user) => ({
    ...user,
    branchIds: branchesOf(user.id).map(({ branchId }) => branchId),
    manageable: managed.some(({ id }) => id === user.id),
    children: childrenOf(user.id).map((child) => ({ id: child.id, name: fullName(child) })),
    groups: groupsOf(user.id),
  }));
}

export async function readAccount(db: Db, actor: Actor, id: string) {
  const users = await db.selectFrom('users').selectAll().where('id', '=', id).execute();
  return found((await describeAccounts(db, actor, users))[0]);
}

export async function listAccounts(
  db: Db,
  actor: Actor,
  filter: RouteInput<'GET /users'>['query'],
) {
  let users = db.selectFrom('users').selectAll().where(matchesSearch('search', filter.search));
  if (filter.role) users = users.where('role', '=', filter.role);
  if (filter.status) users = users.where('status', '=', filter.status);
  if (filter.branchId) users = users.where(accountInBranch(filter.branchId));
  const page = await readPage(users.where(seesAccount(actor)), {
    by: ['sortKey', 'id'],
    cursor: filter.cursor,
  });
  return { ...page, items: await describeAccounts(db, actor, page.items) };
}
