import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../rules/alerts';
import type { TargetRef } from './frames';
import { defineRoutes } from './route';
import { doneOut, id, instant, pageOf, pageQuery, text, translatedOut } from './values';

const kind = z.enum(NOTIFICATION_KINDS);

const inboxItem = z.object({
  id: z.string(),
  kind,
  childId: z.string().nullable(),
  targetRef: z.string() as unknown as z.ZodType<TargetRef, TargetRef>,
  title: translatedOut,
  body: translatedOut,
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxItem = z.infer<typeof inboxItem>;

const unread = z.object({ unreadCount: z.number() });
const alerts = z.record(kind, z.boolean());
const deviceToken = text(1024);

export const inboxRoutes = defineRoutes({
  'GET /notifications': {
    summary: 'The Inbox, newest first',
    query: pageQuery,
    reply: pageOf(inboxItem).extend(unread.shape),
  },
  'GET /notifications/unread': { summary: 'How many Inbox items are unread', reply: unread },
  'POST /notifications/read': {
    summary: 'Mark Inbox items as read: all of them, or those that match what is given',
    body: z.object({
      id: id.optional(),
      targetRef: text(100).optional(),
      childId: id.optional(),
      /** Spares what arrived after the list was shown. */
      upTo: instant.optional(),
    }),
    reply: unread,
  },
  'GET /me/alerts': { summary: 'Which kinds of Inbox item raise a device alert', reply: alerts },
  'PATCH /me/alerts': {
    summary: 'Turn kinds of device alert on or off',
    body: z.partialRecord(kind, z.boolean()),
    reply: alerts,
  },
  'PUT /me/device': {
    summary: 'Send this sign-in’s alerts to a device’s push token',
    body: z.object({ token: deviceToken, platform: z.enum(['ios', 'android']) }),
    /** Whether the server has a relay, so that the token is of any use. */
    reply: z.object({ relayed: z.boolean() }),
  },
  'DELETE /me/device': { summary: 'Stop pushes to this sign-in’s device', reply: doneOut },
});
