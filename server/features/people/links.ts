import type { Db } from '../../db/tables/index';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { tellAccessChanged } from './accessChanges';
import { lockPeople } from './rows';

type Link = { parentId: string; childId: string };

export async function linkParent(change: Change, link: Link & { relation: string }) {
  const { db, clock } = change;
  await lockPeople(db);
  const { role } = await db
    .selectFrom('users')
    .select('role')
    .where('id', '=', link.parentId)
    .executeTakeFirstOrThrow();
  if (role !== 'parent') throw new Problem('not_a_parent');
  await db
    .insertInto('parentLinks')
    .values({ ...link, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict.columns(['parentId', 'childId']).doUpdateSet({ relation: link.relation }),
    )
    .execute();
  tellAccessChanged(change, [link.parentId]);
}

export async function unlinkParent(change: Change, link: Link) {
  const { db } = change;
  await lockPeople(db);
  const removed = await db
    .deleteFrom('parentLinks')
    .where((eb) => eb.and(link))
    .returning('parentId')
    .execute();
  if (removed.length === 0) return;
  await db
    .insertInto('removedLinks')
    .values(link)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tellAccessChanged(change, [link.parentId]);
}

/** Parents follow their child to a new branch, and stay in the old one only for a sibling. */
export async function rehomeParents(db: Db, childId: string, from: string, to: string) {
  const parents = db.selectFrom('parentLinks').select('parentId').where('childId', '=', childId);
  const staying = db
    .selectFrom('parentLinks')
    .innerJoin('children', 'children.id', 'childId')
    .select('parentId')
    .where('branchId', '=', from);
  await db
    .deleteFrom('userBranches')
    .where('branchId', '=', from)
    .where('userId', 'in', parents)
    .where('userId', 'not in', staying)
    .execute();
  for (const { parentId } of await parents.execute()) await joinBranch(db, parentId, to);
}

export const joinBranch = (db: Db, userId: string, branchId: string) =>
  db
    .insertInto('userBranches')
    .values({ userId, branchId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
