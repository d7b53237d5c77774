import { pickText } from '@kp/contract/rules/language';
import { DAY_MS, MINUTE_MS } from '@kp/contract/rules/time';
import pLimit from 'p-limit';
import { canSeeChild } from '../access/rules';
import type { Tables } from '../db/tables/index';
import { logFault } from '../platform/log';
import type { Context } from './context';

const BATCH = 40;
const AT_ONCE = 8;
const ANSWER_WITHIN_MS = 10_000;
/** Longer than a batch can take, so another process takes over only after a crash. */
const LEASE_MS = 2 * MINUTE_MS;
const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 30 * MINUTE_MS;
const TOKEN_GONE = 410;

type Pending = Tables['pushes'];

const later = ({ clock }: Context, ms: number) => new Date(clock.ms() + ms).toISOString();

async function leaseDue(context: Context) {
  const { db, clock } = context;
  const now = clock.now();
  const due = await db
    .selectFrom('pushes')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  if (due.length === 0) return [];
  return db
    .updateTable('pushes')
    .set({ dueAt: later(context, LEASE_MS) })
    .where(
      'id',
      'in',
      due.map(({ id }) => id),
    )
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
}

/** Null when the push should no longer go: read, withdrawn, a day old, or no longer the user's. */
async function compose({ db, clock }: Context, { id, notificationId, token }: Pending) {
  const row = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('devices', 'devices.userId', 'users.id')
    .innerJoin('tokens', 'tokens.sessionId', 'devices.sessionId')
    .select(['notifications.userId', 'notifications.kind', 'childId', 'targetRef', 'title', 'body'])
    .select(['role', 'language', 'platform'])
    .where('notifications.id', '=', notificationId)
    .where('notifications.createdAt', '>', new Date(clock.ms() - DAY_MS).toISOString())
    .where('readAt', 'is', null)
    .where('status', '=', 'active')
    .where('devices.token', '=', token)
    .where('tokens.expiresAt', '>', new Date(clock.realMs()).toISOString())
    .executeTakeFirst();
  if (!row) return null;
  const { userId, role, language, platform, kind, childId, targetRef } = row;
  const viewer = { id: userId, role, today: clock.today() };
  if (childId && !(await canSeeChild(db, viewer, childId))) return null;
  return {
    id,
    token,
    platform,
    language,
    title: pickText(row.title, language),
    body: pickText(row.body, language),
    data: { id: notificationId, userId, kind, targetRef, ...(childId && { childId }) },
  };
}

/** The relay's status, or 0 when it did not answer. */
async function post(relayUrl: string, message: object) {
  const url = new URL(relayUrl);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (url.username || url.password) {
    const pair = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${pair.toString('base64')}`);
    url.username = url.password = '';
  }
  const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
  const request = { method: 'POST', headers, body: JSON.stringify(message), signal };
  const response = await fetch(url, { ...request, redirect: 'manual' }).catch(() => null);
  await response?.body?.cancel().catch(() => null);
  return response?.status ?? 0;
}

/** False when the relay did not take it. */
async function settle(context: Context, relayUrl: string, push: Pending) {
  const { db } = context;
  const message = await compose(context, push);
  const status = message && (await post(relayUrl, message));
  if (status === TOKEN_GONE) {
    await db.deleteFrom('devices').where('token', '=', push.token).execute();
  } else if (status !== null && (status < 200 || status > 299)) {
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** push.attempts, LAST_RETRY_MS);
    const retry = { attempts: push.attempts + 1, dueAt: later(context, waitMs) };
    await db.updateTable('pushes').set(retry).where('id', '=', push.id).execute();
    if (push.attempts === 0) logFault('push relay', { code: String(status || 'no answer') });
    return false;
  }
  await db.deleteFrom('pushes').where('id', '=', push.id).execute();
  return true;
}

/** Posts the pushes that are due. Several processes may run it at once. */
export async function relayPushes(context: Context) {
  const { pushRelayUrl } = context.settings;
  if (!pushRelayUrl) return;
  const limit = pLimit(AT_ONCE);
  for (;;) {
    const batch = await leaseDue(context);
    const taken = await Promise.all(
      batch.map((push) => limit(settle, context, pushRelayUrl, push)),
    );
    // Nothing was due, or the relay is down and the rest can wait for the next round.
    if (!taken.includes(true)) return;
  }
}
