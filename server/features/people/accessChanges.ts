import { watchersOf } from '../../access/audience';
import { administers } from '../../access/visibility';
import type { Change } from '../../live/change';
import { sql } from 'kysely';

export const tellAccessChanged = (change: Change, userIds: readonly string[]) =>
  change.emit(userIds, { type: 'access.changed' });

/** Tells everyone who sees the child before the work, or after it, to read their lists again. */
export async function changingChild<Result>(
  change: Change,
  childId: string,
  work: () => Promise<Result>,
) {
  const watchers = () => watchersOf(change.db, [childId], change.clock.today());
  const before = await watchers();
  const result = await work();
  tellAccessChanged(
    change,
    [...before, ...(await watchers())].map(({ userId }) => userId),
  );
  return result;
}

/** An administrator's `/me` lists every group of their branches. */
export async function tellBranchAdmins(change: Change, branchIds: string[]) {
  if (branchIds.length === 0) return;
  const admins = await change.db
    .selectFrom(['users', 'branches'])
    .select('users.id')
    .where('users.role', '=', 'admin')
    .where('branches.id', 'in', branchIds)
    .where(administers(sql.ref('users.id'), 'branches.id'))
    .execute();
  tellAccessChanged(
    change,
    admins.map(({ id }) => id),
  );
}
