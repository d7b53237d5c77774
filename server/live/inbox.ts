import type { NotificationKind, TargetRef } from '@kp/contract/api/frames';
import type { Translated } from '@kp/contract/rules/language';
import type { Db } from '../db/tables/index';
import { chunksOf, newId } from '../db/values';
import { readAlertChoices } from './alertChoices';
import type { Delivery } from './bus';
import type { Context } from './context';
import { queuePushes } from './pushes';

export type Alert = {
  userId: string;
  kind: NotificationKind;
  childId: string | null;
  targetRef: TargetRef;
  /** Whole sentences, which name the child. */
  title: Translated;
  body: Translated;
  /** Alerts to one user with the same key share one Inbox row. */
  key?: string;
};

/** A repeated key brings its row back to the top, unread, or with `ignore` is dropped. */
export type OnRepeat = 'refresh' | 'ignore';

/** Writes Inbox rows and pending pushes inside a transaction and returns the frames to send once it commits. */
export async function writeAlerts(
  db: Db,
  { clock, settings }: Context,
  alerts: readonly Alert[],
  onRepeat: OnRepeat,
): Promise<Delivery[]> {
  const createdAt = clock.now();
  // PostgreSQL refuses an upsert that meets one row twice.
  const distinct = new Map(
    alerts.map((alert, at) => [`${alert.userId} ${alert.key ?? at}`, alert]),
  );
  const deliveries: Delivery[] = [];
  for (const chunk of chunksOf([...distinct.values()], 200)) {
    const rows = await db
      .insertInto('notifications')
      .values(chunk.map((alert) => ({ ...alert, id: newId(), key: alert.key ?? null, createdAt })))
      .onConflict((conflict) => {
        const repeated = conflict.columns(['userId', 'key']);
        if (onRepeat === 'ignore') return repeated.doNothing();
        return repeated.doUpdateSet(({ ref }) => ({
          title: ref('excluded.title'),
          body: ref('excluded.body'),
          targetRef: ref('excluded.targetRef'),
          createdAt,
          readAt: null,
        }));
      })
      .returning(['id', 'userId', 'kind', 'childId', 'targetRef', 'title', 'body'])
      .execute();
    const choicesOf = await readAlertChoices(
      db,
      chunk.map(({ userId }) => userId),
    );
    const wanted: string[] = [];
    for (const { userId, ...row } of rows) {
      const alert = choicesOf(userId)[row.kind];
      if (alert) wanted.push(row.id);
      deliveries.push({ userIds: [userId], frame: { type: 'notification.new', ...row, alert } });
    }
    if (settings.pushRelayUrl) await queuePushes(db, wanted, createdAt);
  }
  return deliveries;
}
