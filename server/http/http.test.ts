import { ROUTES } from '@kp/contract/api/index';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { closeEndedSessions } from '../live/endedSessions';
import { logFault } from '../platform/log';
import { openSocket, startServer, TODAY } from '../testing/server';

const JSON_TYPE = { 'content-type': 'application/json' };

test.each([
  ['cut-off JSON', '{"login":', JSON_TYPE, 400, 'malformed'],
  ['no body', '', JSON_TYPE, 400, 'invalid'],
  ['another type', '<login/>', { 'content-type': 'text/xml' }, 400, 'malformed'],
  ['a prototype key', '{"__proto__":{}}', JSON_TYPE, 400, 'malformed'],
  ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), JSON_TYPE, 400, 'invalid'],
  ['an oversized body', JSON.stringify({ login: 'x'.repeat(2e6) }), JSON_TYPE, 413, 'too_large'],
])('%s is refused with a code', async (_name, payload, headers, status, code) => {
  const { as } = await startServer();
  expect(await as.guest.post('/auth/login', payload, headers)).toMatchObject({
    status,
    body: { code },
  });
});

test('every reply carries the institution’s clock and is kept out of caches', async () => {
  const { as } = await startServer({ now: '2025-03-10T20:30:00Z' });
  for (const { headers } of [await as.parent.get('/me'), await as.guest.get('/nowhere')]) {
    expect(headers).toMatchObject({
      'x-institution-clock': `${Date.parse('2025-03-10T20:30:00Z')} 240 Asia/Baku`,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('OpenAPI lists every route, and only the agreed ones need no token', async () => {
  const { as } = await startServer();
  const { paths } = (await as.guest.get('/openapi.json')).body;
  for (const key of Object.keys(ROUTES)) {
    const [method, path] = key.split(' ');
    const { security } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    if (security.length === 0) expect(path).toMatch(/^\/(auth|catalogue|health|openapi\.json)/);
  }
});

test('a repeated clientId gets the first result, even at the same moment', async () => {
  const { as, ids } = await startServer();
  const path = `/children/${ids.child}/notes`;
  const note = { clientId: randomUUID(), text: 'Spare socks are in the bag' };
  const replies = await Promise.all([1, 2, 3].map(() => as.parent.post(path, note)));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  await as.coParent.post(path, note);
  expect((await as.parent.get(path)).body.items).toHaveLength(2);
});

test('a socket opens only for a full sign-in', async () => {
  const { as, address } = await startServer();
  const url = await address();
  await expect(openSocket(url, 'guess')).rejects.toThrow('401');
  await expect(openSocket(url, as.disabled.token)).rejects.toThrow('403');
  await expect(openSocket(url, as.newcomer.token)).rejects.toThrow('403');
});

test('events about a child reach exactly those who may see the child', async () => {
  const { as, ids, connect } = await startServer();
  const { guest: _guest, disabled: _disabled, newcomer: _newcomer, ...callers } = as;
  const sockets = await Promise.all(
    Object.entries(callers).map(async ([name, client]) => [name, await connect(client)]),
  );
  await as.teacher.put(`/children/${ids.child}/attendance/${TODAY}`, {
    status: 'present',
    arrivedAt: '08:40',
  });
  await as.teacher.post('/care-entries', {
    clientId: randomUUID(),
    entries: [
      { childId: ids.child, type: 'mood', at: `${TODAY}T06:00:00Z`, detail: { mood: 'happy' } },
    ],
  });

  const heard = {};
  for (const [name, live] of sockets) {
    const types = (await live.settled()).map(({ type }) => type);
    if (types.length > 0) heard[name] = [...new Set(types)].sort();
  }
  const staff = ['attendance.changed', 'day.changed'];
  const family = [...staff, 'notification.new'];
  expect(heard).toEqual({
    parent: family,
    coParent: family,
    teacher: staff,
    coTeacher: staff,
    admin: staff,
    branchAdmin: staff,
  });
});

test('a sign-in ended by a command loses its socket at the next sweep', async () => {
  const { as, ids, db, context, connect } = await startServer();
  const [ended, kept] = [await connect(as.parent), await connect(as.teacher)];
  await db.deleteFrom('tokens').where('userId', '=', ids.parent).execute();
  await closeEndedSessions(context);
  expect(await ended.closed).toBe(4403);
  expect(await kept.settled()).toEqual([]);
});

test('a fault is logged without the values that its message quotes', () => {
  const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.stubEnv('LOG_ERROR_MESSAGES', '');
  onTestFinished(() => {
    printed.mockRestore();
    vi.unstubAllEnvs();
  });
  logFault(
    'POST /children',
    Object.assign(new Error('Key (firstName)=(Aylin)'), { code: '23505' }),
  );
  expect(printed.mock.lastCall[0]).toContain('23505');
  expect(printed.mock.lastCall[0]).not.toContain('Aylin');
});
