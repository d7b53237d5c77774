import { NOTIFICATION_KINDS } from '@kp/contract/rules/alerts';
import { EVERYONE } from '../../access/actor';
import { seesNotification } from '../../access/inbox';
import { anyOf } from '../../access/rules';
import { readPage } from '../../db/helpers';
import { readAlertChoices } from '../../live/alertChoices';
import { transact } from '../../live/change';
import { endpoint } from '../endpoint';
import { countUnread, markItemsRead } from './queries';

// These change only the caller's own Inbox and settings, so they leave no audit row.
const own = anyOf(EVERYONE);

export const inboxEndpoints = [
  endpoint('GET /notifications', own, async ({ db, actor, query: { cursor } }) => {
    const items = db.selectFrom('notifications').selectAll().where(seesNotification(actor));
    const page = await readPage(items, { by: ['createdAt', 'id'], direction: 'desc', cursor });
    return { ...page, ...(await countUnread(db, actor)) };
  }),

  endpoint('GET /notifications/unread', own, ({ db, actor }) => countUnread(db, actor)),

  endpoint('POST /notifications/read', own, (call) =>
    transact(call, async (change) => {
      await markItemsRead(change, [call.actor.id], call.body);
      return countUnread(change.db, call.actor);
    }),
  ),

  endpoint('GET /me/alerts', own, async ({ db, actor }) =>
    (await readAlertChoices(db, [actor.id]))(actor.id),
  ),

  endpoint('PATCH /me/alerts', own, async ({ db, actor, body }) => {
    const choices = NOTIFICATION_KINDS.flatMap((kind) => {
      const enabled = body[kind];
      return enabled === undefined ? [] : { userId: actor.id, kind, enabled };
    });
    if (choices.length > 0) {
      await db
        .insertInto('alertChoices')
        .values(choices)
        .onConflict((conflict) =>
          conflict
            .columns(['userId', 'kind'])
            .doUpdateSet(({ ref }) => ({ enabled: ref('excluded.enabled') })),
        )
        .execute();
    }
    return (await readAlertChoices(db, [actor.id]))(actor.id);
  }),

  endpoint('PUT /me/device', own, (call) =>
    transact(call, async ({ db, clock }) => {
      const { id: userId, sessionId } = call.actor;
      const device = { ...call.body, userId, sessionId, registeredAt: clock.now() };
      // One device to a sign-in, and none for sign-ins that have ended.
      const otherSignIns = db
        .selectFrom('tokens')
        .select('sessionId')
        .where('userId', '=', userId)
        .where('sessionId', '<>', sessionId);
      await db
        .deleteFrom('devices')
        .where('userId', '=', userId)
        .where('sessionId', 'not in', otherSignIns)
        .execute();
      // A phone that changes hands takes its token along.
      await db
        .insertInto('devices')
        .values(device)
        .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
        .execute();
      return { relayed: Boolean(call.settings.pushRelayUrl) };
    }),
  ),

  endpoint('DELETE /me/device', own, async ({ db, actor }) => {
    await db
      .deleteFrom('devices')
      .where('userId', '=', actor.id)
      .where('sessionId', '=', actor.sessionId)
      .execute();
    return {};
  }),
];
