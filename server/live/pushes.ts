import type { Db } from '../db/tables/index';
import { chunksOf, newId } from '../db/values';

/** Leaves a pending push for each device of each Inbox row's user, in the row's transaction. */
export async function queuePushes(db: Db, itemIds: string[], dueAt: string) {
  if (itemIds.length === 0) return;
  const devices = await db
    .selectFrom('notifications')
    .innerJoin('devices', 'devices.userId', 'notifications.userId')
    .select(['notifications.id as notificationId', 'token'])
    .where('notifications.id', 'in', itemIds)
    .execute();
  for (const chunk of chunksOf(devices, 200)) {
    await db
      .insertInto('pushes')
      .values(chunk.map((device) => ({ ...device, id: newId(), attempts: 0, dueAt })))
      // A renewed row replaces its waiting push. The new id outlives a try that is under way.
      .onConflict((conflict) =>
        conflict
          .columns(['notificationId', 'token'])
          .doUpdateSet(({ ref }) => ({ id: ref('excluded.id'), attempts: 0, dueAt })),
      )
      .execute();
  }
}
