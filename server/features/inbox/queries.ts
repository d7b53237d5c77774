import type { RouteInput } from '@kp/contract/api/index';
import type { TargetRef } from '@kp/contract/api/frames';
import type { Viewer } from '../../access/actor';
import { seesNotification } from '../../access/inbox';
import type { Db } from '../../db/tables/index';
import type { Change } from '../../live/change';

export async function countUnread(db: Db, viewer: Viewer) {
  const { total } = await db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where(seesNotification(viewer))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { unreadCount: Number(total) };
}

type Matching = RouteInput<'POST /notifications/read'>['body'];

/** Marks these users' matching items as read, and tells their open apps. */
export async function markItemsRead(change: Change, userIds: string[], matching: Matching) {
  const { id, targetRef, childId, upTo } = matching;
  let unread = change.db
    .updateTable('notifications')
    .set({ readAt: change.clock.now() })
    .where('userId', 'in', userIds)
    .where('readAt', 'is', null);
  if (id) unread = unread.where('id', '=', id);
  if (targetRef) unread = unread.where('targetRef', '=', targetRef as TargetRef);
  if (childId) unread = unread.where('childId', '=', childId);
  if (upTo) unread = unread.where('createdAt', '<=', upTo);
  const marked = await unread.returning('userId').execute();
  if (marked.length > 0)
    change.emit(
      marked.map(({ userId }) => userId),
      { type: 'inbox.changed' },
    );
}
