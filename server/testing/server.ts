import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { digest, issueTokens } from '../access/tokens';
import { newId } from '../db/values';
import { buildApp } from '../http/app';
import { closeContext, createContext } from '../live/context';
import { createClock } from '../platform/clock';
import { readSettings } from '../platform/settings';
import { freshDatabase } from './database';
import { seedSchool } from './school';

/** Wednesday 12 March 2025, 15:00 in Baku. */
export const NOW = '2025-03-12T11:00:00.000Z';
export const TODAY = '2025-03-12';

/** `client.get(path)`, `.post(path, body)` and so on give `{ status, body, headers, bytes }`. */
export function clientOf(app, token?) {
  const send =
    (method) =>
    async (path, payload?, headers = {}) => {
      const response = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = response.headers['content-type']?.includes('json') && response.body;
      const body = isJson ? response.json() : undefined;
      return {
        status: response.statusCode,
        body,
        headers: response.headers,
        bytes: response.rawPayload,
      };
    };
  return {
    token,
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** A socket that keeps every frame it gets. */
export async function openSocket(address, token) {
  const socket = new WebSocket(`${address.replace('http', 'ws')}/api/ws?token=${token}`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const ofType = (type) => frames.filter((frame) => frame.type === type);
  const send = (frame) => socket.send(JSON.stringify(frame));
  const waitFor = (type, count = 1) =>
    vi.waitUntil(() => ofType(type)[count - 1], { timeout: 10_000, interval: 2 });
  await waitFor('ready');
  return { socket, frames, closed, send, ofType, waitFor };
}

/** The real app on a fresh database with `seedSchool`'s people. It closes with the test. */
export async function startServer({
  now = NOW,
  env = {},
  webRoot = undefined,
  shared = false,
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'kindergarten-test-'));
  const database = await freshDatabase();
  const settings = readSettings('live', { DATA_DIR: dataDir, DATABASE_URL: database.url, ...env });
  await mkdir(settings.mediaDir);
  let nowMs = Date.parse(now);
  const context = await createContext(
    database.db,
    createClock(settings.timeZone, () => nowMs),
    settings,
  );
  const app = await buildApp(context, webRoot);
  const { ids, accounts } = await seedSchool(context);

  // These tokens outlast any move of the clock; the sign-in tests get theirs by signing in.
  const farFuture = createClock('UTC', () => Date.parse('2090-01-01'));
  async function signIn(userId) {
    const session = { userId, sessionId: newId(), generation: 0 };
    return clientOf(app, (await issueTokens(context.db, farFuture, session)).accessToken);
  }
  const as = { guest: clientOf(app) };
  for (const name of accounts) as[name] = await signIn(ids[name]);

  let listening;
  const address = () => (listening ??= app.listen({ host: '127.0.0.1', port: 0 }));
  async function close() {
    await app.close();
    await closeContext(context);
    await database.drop();
    await rm(dataDir, { recursive: true, force: true });
  }
  if (!shared) onTestFinished(close);

  async function connect(client) {
    const opened = await openSocket(await address(), client.token);
    const { userId } = await context.db
      .selectFrom('tokens')
      .select('userId')
      .where('hash', '=', digest(client.token))
      .executeTakeFirstOrThrow();
    // The marker takes the same road as every other frame, so it arrives after them.
    async function settled() {
      const count = opened.ofType('pong').length;
      opened.send({ type: 'ping' });
      await opened.waitFor('pong', count + 1);
      await context.bus.publish([{ userIds: [userId], frame: { type: 'pong' } }]);
      await opened.waitFor('pong', count + 2);
      return opened.frames.filter(({ type }) => type !== 'ready' && type !== 'pong');
    }
    return { ...opened, settled };
  }

  return {
    app,
    context,
    db: context.db,
    ids,
    as,
    signIn,
    address,
    connect,
    close,
    setNow: (instant) => (nowMs = Date.parse(instant)),
  };
}
