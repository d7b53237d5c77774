import type { Me } from '@kp/contract/api/auth';
import { seesGroup } from '../../access/visibility';
import type { Context } from '../../live/context';

export async function readProfile({ db, clock }: Context, id: string): Promise<Me> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'login', 'displayName', 'language', 'mustChangePassword', 'allBranches'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const branches = await db
    .selectFrom('userBranches')
    .select('branchId')
    .where('userId', '=', id)
    .execute();
  const children = db
    .selectFrom('parentLinks')
    .innerJoin('children', 'children.id', 'parentLinks.childId')
    .select(['id', 'firstName', 'lastName', 'branchId', 'photoId'])
    .where('parentId', '=', id)
    .orderBy('parentLinks.createdAt')
    .orderBy('id');
  const groups = db
    .selectFrom('groups')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .select(['groups.id', 'branchId', 'groups.name', 'branches.name as branchName'])
    .where('groups.active', '=', true)
    .where(seesGroup({ id, role: user.role, today: clock.today() }, 'groups.id'))
    .orderBy('branches.createdAt')
    .orderBy('branchId')
    .orderBy('sortKey');
  const isParent = user.role === 'parent';
  return {
    ...user,
    branchIds: branches.map(({ branchId }) => branchId),
    children: isParent ? await children.execute() : [],
    groups: isParent ? [] : await groups.execute(),
  };
}
