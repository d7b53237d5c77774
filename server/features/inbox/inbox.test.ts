import { expect, test } from 'vitest';
import { transact } from '../../live/change';
import { announce, inboxOf } from '../../testing/chat';
import { NOW, startServer } from '../../testing/server';

const alertOf = ({ ids }, kind) => ({
  userId: ids.parent,
  kind,
  childId: ids.child,
  targetRef: 'notes',
  title: { az: kind },
  body: {},
});

test('the unread count matches the list, and "all" spares what came later', async () => {
  const server = await startServer();
  const { as, context, setNow } = server;
  await transact(context, (change) => change.notify(Array(60).fill(alertOf(server, 'note'))));
  setNow('2025-03-12T11:05:00Z');
  await announce(as.admin, 'institution');

  const first = await inboxOf(as.parent);
  const second = (await as.parent.get(`/notifications?cursor=${first.nextCursor}`)).body;
  expect(first.items[0].kind).toBe('announcement');
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(61);
  expect(first.unreadCount).toBe(61);

  const mark = async (client, body) =>
    (await client.post('/notifications/read', body)).body.unreadCount;
  await mark(as.coParent, { id: first.items[0].id });
  expect(await mark(as.parent, { id: first.items[1].id })).toBe(60);
  expect(await mark(as.parent, { upTo: NOW })).toBe(1);
  expect(await mark(as.parent, {})).toBe(0);
});

test('a switched-off kind still reaches the Inbox, without an alert; care is off at first', async () => {
  const server = await startServer();
  const { as, context, connect } = server;
  const parent = await connect(as.parent);
  const notify = () =>
    transact(context, (change) =>
      change.notify([alertOf(server, 'care'), alertOf(server, 'note')]),
    );
  await notify();
  await as.parent.patch('/me/alerts', { care: false, note: false });
  await as.parent.patch('/me/alerts', { care: true });
  await notify();

  expect((await parent.settled()).map(({ kind, alert }) => `${kind} ${alert}`)).toEqual([
    'care false',
    'note true',
    'care true',
    'note false',
  ]);
  expect((await inboxOf(as.parent)).unreadCount).toBe(4);
  expect((await as.coParent.get('/me/alerts')).body).toMatchObject({ care: false, note: true });
});
