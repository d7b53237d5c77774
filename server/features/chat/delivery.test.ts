import { catchUpFrom, mergeMessages } from '@kp/contract/rules/chat';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { randomFor } from '../../demo/random';
import { buildApp } from '../../http/app';
import { createContext } from '../../live/context';
import { startChat } from '../../testing/chat';
import { clientOf, NOW, openSocket, startServer } from '../../testing/server';

const EACH = 250;

/** A server that can be replaced by a new one, which shares nothing with it but the database. */
function restartable({ db, clock, settings }) {
  const boot = async () => {
    const context = await createContext(db, clock, settings);
    const app = await buildApp(context);
    return { app, context, address: await app.listen({ host: '127.0.0.1', port: 0 }) };
  };
  const kill = async ({ app, context }) => {
    for (const socket of app.websocketServer.clients) socket.terminate();
    await app.close();
    await context.bus.close();
  };
  let current = boot();
  onTestFinished(() => current.then(kill));
  return { current: () => current, restart: () => (current = current.then(kill).then(boot)) };
}

/** Follows the documented protocol: resend until acknowledged, and catch up after each reconnect. */
function memberOf(host, path, token) {
  const member = { known: [], asOf: NOW, link: null };
  async function catchUp(api) {
    const since = catchUpFrom(member.asOf);
    let cursor = '';
    while (cursor !== null) {
      const { body } = await api.get(`${path}/messages?since=${since}&cursor=${cursor}`);
      member.known = mergeMessages(member.known, body.items);
      if (!cursor) member.asOf = body.asOf;
      cursor = body.nextCursor;
    }
  }
  member.connected = async () => {
    if (member.link?.socket.readyState === 1) return member.link;
    member.known = mergeMessages(member.known, member.link?.ofType('message.new') ?? []);
    const { app, address } = await host.current();
    member.link = await openSocket(address, token);
    await catchUp(clientOf(app, token));
    return member.link;
  };
  member.drop = () => member.link.socket.terminate();
  return member;
}

test('500 messages through drops, lost acknowledgements and restarts arrive once and in order', async () => {
  const server = await startServer();
  const { id: conversationId, path } = await startChat(server);
  const host = restartable(server.context);
  const random = randomFor('delivery', 6);
  const members = ['parent', 'teacher'].map((name) => memberOf(host, path, server.as[name].token));
  const faults = { dropped: 0, unacknowledged: 0, restarted: 0 };

  async function deliver(member, frame, fault) {
    const first = await member.connected();
    const acknowledged = (link) =>
      vi.waitUntil(() => link.frames.some(({ clientId }) => clientId === frame.clientId), {
        interval: 1,
        timeout: 10_000,
      });
    first.send(frame);
    if (fault === 'unacknowledged' || !fault) await acknowledged(first);
    if (!fault) return;
    faults[fault]++;
    if (fault === 'unacknowledged') first.frames.length = 0;
    member.drop();
    if (fault === 'restarted')
      await Promise.all([host.restart(), ...members.map(({ link }) => link?.closed)]);
    const second = await member.connected();
    second.send(frame);
    await acknowledged(second);
  }

  const sent = [0, 0];
  for (let turn = 0; turn < 2 * EACH; turn++) {
    const who = sent[0] === EACH ? 1 : sent[1] === EACH ? 0 : random.between(0, 1);
    const frame = {
      type: 'message.send',
      conversationId,
      clientId: randomUUID(),
      text: `${who} ${sent[who]++}`,
    };
    const mishap = random.chance(0.15) ? random.pick(['dropped', 'unacknowledged']) : null;
    server.setNow(new Date(Date.parse(NOW) + turn * 20_000).toISOString());
    await deliver(members[who], frame, turn % 120 === 60 ? 'restarted' : mishap);
  }

  expect(Math.min(faults.dropped, faults.unacknowledged)).toBeGreaterThan(20);
  expect(faults.restarted).toBe(4);
  for (const member of members) {
    member.drop();
    await member.connected();
    for (const who of [0, 1]) {
      const texts = member.known
        .map(({ text }) => text)
        .filter((text) => text.startsWith(`${who} `));
      expect(texts).toEqual(Array.from({ length: EACH }, (_, number) => `${who} ${number}`));
    }
  }
}, 120_000);
