import type { Change } from './change';

/** Tells a branch's parents that its menu or events changed. */
export async function emitPlansChanged(change: Change, branchId: string) {
  const parents = await change.db
    .selectFrom('parentLinks')
    .innerJoin('children', 'children.id', 'parentLinks.childId')
    .select('parentId')
    .where('branchId', '=', branchId)
    .execute();
  change.emit(
    parents.map(({ parentId }) => parentId),
    { type: 'plans.changed' },
  );
}
