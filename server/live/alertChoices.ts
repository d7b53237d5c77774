import { DEFAULT_ALERTS } from '@kp/contract/rules/alerts';
import type { Db } from '../db/tables/index';

/** Reads these users' choices once, and answers which kinds alert each of them. */
export async function readAlertChoices(db: Db, userIds: readonly string[]) {
  const rows = await db
    .selectFrom('alertChoices')
    .selectAll()
    .where('userId', 'in', userIds)
    .execute();
  const changed = new Map<string, typeof DEFAULT_ALERTS>();
  const choicesOf = (userId: string) => changed.get(userId) ?? DEFAULT_ALERTS;
  for (const { userId, kind, enabled } of rows) {
    changed.set(userId, { ...choicesOf(userId), [kind]: enabled });
  }
  return choicesOf;
}
