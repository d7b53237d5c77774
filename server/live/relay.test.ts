import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { announce } from '../testing/chat';
import { startServer } from '../testing/server';
import { transact } from './change';
import { relayPushes } from './relay';

/** A loopback relay that answers with `statuses` in turn, then 204. Status 0 hangs up. */
async function withRelay(statuses = []) {
  const posts = [];
  const relay = createServer(async (request, response) => {
    posts.push({ ...(await json(request)), authorization: request.headers.authorization });
    const status = statuses.shift() ?? 204;
    if (status === 0) request.socket.destroy();
    else response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => {
    logged.mockRestore();
    relay.close();
  });
  const server = await startServer({
    env: { PUSH_RELAY_URL: `http://school:secret@127.0.0.1:${relay.address().port}/push` },
  });
  const registered = await server.as.parent.put('/me/device', {
    token: 'phone-1',
    platform: 'android',
  });
  expect(registered.body).toEqual({ relayed: true });
  const post = (more?) => announce(server.as.admin, 'child', server.ids.child, more);
  const runAt = (instant?) => {
    if (instant) server.setNow(instant);
    return relayPushes(server.context);
  };
  return { ...server, posts, logged, post, runAt };
}

test('an alert is posted once, with the device’s token and in the recipient’s language', async () => {
  const { as, ids, posts, post, runAt } = await withRelay();
  await as.parent.patch('/me', { language: 'ru' });
  const { id } = (await post({ title: { az: 'İclas', ru: 'Собрание' }, body: { az: 'Cümə günü' } }))
    .body;
  await Promise.all([runAt(), runAt()]);
  await runAt('2025-03-12T12:00:00Z');
  expect(posts).toEqual([
    {
      id: expect.any(String),
      token: 'phone-1',
      platform: 'android',
      language: 'ru',
      title: 'Собрание',
      body: 'Cümə günü',
      data: {
        id: expect.any(String),
        userId: ids.parent,
        kind: 'announcement',
        childId: ids.child,
        targetRef: `announcement:${id}`,
      },
      authorization: `Basic ${btoa('school:secret')}`,
    },
  ]);
});

test('a failed post is tried again after a growing pause, under the same id', async () => {
  const { posts, logged, post, runAt } = await withRelay([503, 0]);
  await post();
  const counts = [];
  for (const second of ['00', '04', '05', '14', '15', '59']) {
    await runAt(`2025-03-12T11:00:${second}Z`);
    counts.push(posts.length);
  }
  expect(counts).toEqual([1, 1, 2, 2, 3, 3]);
  expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
  expect(`${logged.mock.calls}`).toMatch(/503/);
  expect(`${logged.mock.calls}`).not.toMatch(/phone-1|secret/);
});

test('a token that the relay calls gone is forgotten', async () => {
  const { posts, post, runAt } = await withRelay([410]);
  for (let round = 0; round < 2; round++) await post().then(() => runAt());
  expect(posts).toHaveLength(1);
});

test.each(
  Object.entries({
    read: ({ as }) => as.parent.post('/notifications/read', {}),
    'a day old': ({ setNow }) => setNow('2025-03-13T11:00:01Z'),
    unregistered: ({ as }) => as.parent.delete('/me/device'),
    'the phone changed hands': ({ as }) =>
      as.farParent.put('/me/device', { token: 'phone-1', platform: 'android' }),
    'signed out': ({ context, ids }) =>
      transact(context, (change) => change.endSignIns(ids.parent)),
    disabled: ({ db, ids }) =>
      db.updateTable('users').set({ status: 'disabled' }).where('id', '=', ids.parent).execute(),
    unlinked: ({ db, ids }) =>
      db.deleteFrom('parentLinks').where('parentId', '=', ids.parent).execute(),
  }),
)('a waiting push is dropped: %s', async (_, happen) => {
  const server = await withRelay();
  const waiting = () => server.db.selectFrom('pushes').selectAll().execute();
  await server.post();
  expect(await waiting()).toHaveLength(1);
  await happen(server);
  await server.runAt();
  expect([server.posts, await waiting()]).toEqual([[], []]);
});

test('a switched-off kind is not pushed', async () => {
  const { as, posts, post, runAt } = await withRelay();
  await as.parent.patch('/me/alerts', { announcement: false });
  await post().then(() => runAt());
  expect(posts).toEqual([]);
});
