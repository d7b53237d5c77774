import type { ServerFrame } from '@kp/contract/api/frames';
import type { Role } from '@kp/contract/api/values';
import { watchersOf, type Watcher } from '../access/audience';
import { lockKeys } from '../db/helpers';
import type { Db } from '../db/tables/index';
import { logFault } from '../platform/log';
import type { Delivery } from './bus';
import type { Context } from './context';
import { writeAlerts, type Alert, type OnRepeat } from './inbox';

export type Change = ReturnType<typeof changeOn>;
export type ChildAlert = Omit<Alert, 'userId'> & { childId: string };

export function changeOn(db: Db, context: Context, deliveries: Delivery[]) {
  async function watchersByChild(about: readonly { childId: string }[]) {
    const childIds = about.map(({ childId }) => childId);
    const byChild = new Map<string, Watcher[]>(childIds.map((childId) => [childId, []]));
    for (const watcher of await watchersOf(db, childIds, context.clock.today())) {
      byChild.get(watcher.childId)?.push(watcher);
    }
    return (childId: string) => byChild.get(childId) ?? [];
  }

  async function notify(alerts: readonly Alert[], onRepeat: OnRepeat = 'refresh') {
    for (const delivery of await writeAlerts(db, context, alerts, onRepeat)) {
      deliveries.push(delivery);
    }
  }

  return {
    /** The transaction. Using the outer handle in here would hang SQLite. */
    db,
    clock: context.clock,
    notify,

    emit(userIds: readonly string[], frame: ServerFrame) {
      deliveries.push({ userIds: [...new Set(userIds)], frame });
    },

    /** Sends each frame to everyone who may see its child now. */
    async emitToWatchers(frames: readonly (ServerFrame & { childId: string })[]) {
      const watchers = await watchersByChild(frames);
      for (const frame of frames) {
        deliveries.push({ userIds: watchers(frame.childId).map(({ userId }) => userId), frame });
      }
    },

    /** Leaves each alert in the Inbox of its child's parents, or of the child's teachers. */
    async notifyAll(role: Role, alerts: readonly ChildAlert[], onRepeat?: OnRepeat) {
      const watchers = await watchersByChild(alerts);
      const addressed = alerts.flatMap((alert) =>
        watchers(alert.childId)
          .filter((watcher) => watcher.role === role)
          .map(({ userId }) => ({ ...alert, userId })),
      );
      await notify(addressed, onRepeat);
    },

    /** For a disabled account, whose tokens stay so that its next request learns why. */
    closeSockets(userId: string) {
      deliveries.push({ signOut: userId });
    },

    /** Ends one sign-in, or all of a user's. */
    async endSignIns(userId: string, sessionId?: string) {
      await lockKeys(db, [`sign-ins ${userId}`]);
      const tokens = db.deleteFrom('tokens').where('userId', '=', userId);
      await (sessionId ? tokens.where('sessionId', '=', sessionId) : tokens).execute();
      deliveries.push({ signOut: userId, sessionId });
    },
  };
}

/** One transaction. Its socket frames go out only after it commits. */
export async function transact<Result>(
  context: Context,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const deliveries: Delivery[] = [];
  const result = await context.db
    .transaction()
    .execute((db) => work(changeOn(db, context, deliveries)));
  try {
    if (deliveries.length > 0) await context.bus.publish(deliveries);
  } catch (error) {
    // The write is saved, so it must not be reported as failed.
    logFault('live events', error);
  }
  return result;
}
