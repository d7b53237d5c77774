import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runAlone } from '../../jobs/scheduler';
import { emptyData, start } from '../cli';
import { openSocket, startServer } from '../server';

test('a teacher on one process reaches a parent on another', async () => {
  const env = await emptyData({ postgres: true });
  const [one, other] = await Promise.all([start(['demo'], env), start(['demo'], env)]);
  const [teacher, parent] = [await one.signIn('teacher'), await other.signIn('parent2')];
  const childId = parent.me.children[0].id;
  const live = await openSocket(other.url, parent.token);

  await teacher.put(`/children/${childId}/attendance/2025-03-12`, {
    status: 'present',
    arrivedAt: '08:40',
  });
  expect(await live.waitFor('attendance.changed')).toMatchObject({ childId, date: '2025-03-12' });
  expect((await parent.get(`/children/${childId}/days/today`)).body.attendance.arrivedAt).toBe(
    '08:40',
  );

  await (await one.signIn('admin')).patch(`/users/${parent.me.id}`, { status: 'disabled' });
  expect(await live.closed).toBe(4403);
}, 120_000);

test('a delivery longer than one NOTIFY arrives whole', async () => {
  const { as, ids, context, connect } = await startServer();
  const live = await connect(as.parent);
  const userIds = [...Array.from({ length: 5000 }, () => randomUUID()), ids.parent];
  await context.bus.publish([{ userIds, frame: { type: 'access.changed' } }]);
  expect(await live.settled()).toEqual([{ type: 'access.changed' }]);
});

test('a job that one process is running is skipped by the others', async () => {
  const { context } = await startServer();
  let finish;
  const job = { name: 'test', run: vi.fn(() => new Promise((resolve) => (finish = resolve))) };
  const first = runAlone(context, job);
  await vi.waitUntil(() => finish, { timeout: 10_000 });
  await runAlone(context, job);
  finish();
  await first;
  expect(job.run).toHaveBeenCalledOnce();
});

test('a lost database gets a clear error, and the server recovers with its live events', async () => {
  const env = await emptyData({ postgres: true });
  const database = new URL(env.DATABASE_URL);
  const links = new Set();
  const proxy = createServer((client) => {
    const upstream = connect(Number(database.port), database.hostname);
    for (const end of [client, upstream]) links.add(end.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  onTestFinished(() => void proxy.close());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  const DATABASE_URL = Object.assign(new URL(database), { hostname: '127.0.0.1', port }).href;
  const server = await start(['demo'], { ...env, DATABASE_URL });
  const [teacher, parent] = [await server.signIn('teacher'), await server.signIn('parent2')];
  const stale = await openSocket(server.url, parent.token);

  proxy.close();
  for (const link of links) link.destroy();
  expect(await parent.get('/me')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });

  proxy.listen(port, '127.0.0.1');
  // The socket may have missed events, so it is closed and the app catches up.
  await stale.closed;
  const live = await openSocket(server.url, parent.token);
  await teacher.put(`/children/${parent.me.children[0].id}/attendance/2025-03-12`, {
    status: 'absent',
  });
  expect(await live.waitFor('attendance.changed')).toBeTruthy();
}, 120_000);
