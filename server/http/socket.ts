import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@kp/contract/api/frames';
import { SOCKET_UNAUTHENTICATED } from '@kp/contract/api/headers';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { EVERYONE, type Actor } from '../access/actor';
import { requireRecord, requireRole } from '../access/gate';
import { anyOf } from '../access/rules';
import { authenticate } from '../access/tokens';
import type { Commit, FrameEndpoint } from '../features/endpoint';
import { commit } from '../live/commit';
import type { Context } from '../live/context';
import { closeEndedSessions } from '../live/endedSessions';
import { Problem } from '../platform/errors';
import { createLimit } from '../platform/limits';
import { logFault } from '../platform/log';
import { describeError } from './errors';

export const FRAME_BYTES = 32 * 1024;
const FRAMES_PER_MINUTE = 3000;
const FRAMES_WAITING = 1000;
const HEARTBEAT_MS = 45_000;

const envelope = z.looseObject({ type: z.string(), clientId: z.guid().toLowerCase().optional() });

function readFrame(text: string) {
  try {
    return envelope.parse(JSON.parse(text));
  } catch {
    throw new Problem('malformed');
  }
}

export function registerSocket(api: FastifyInstance, context: Context, endpoints: FrameEndpoint[]) {
  const { db, clock, sockets } = context;
  const frames = createLimit(FRAMES_PER_MINUTE, 1);
  const silent = new WeakSet<WebSocket>();

  async function receive(opener: Actor, text: string, send: (frame: ServerFrame) => void) {
    let clientId: string | undefined;
    try {
      const raw = readFrame(text);
      clientId = raw.clientId;
      await frames.use(opener.id);
      if (raw.type === 'ping') return send({ type: 'pong' });
      const endpoint = endpoints.find(({ type }) => type === raw.type);
      if (!endpoint) throw new Problem('malformed');
      const actor = { ...opener, today: clock.today() };
      requireRole(endpoint.access, actor);
      const frame = endpoint.schema.parse(raw) as never;
      await requireRecord(endpoint.access, db, actor, frame);
      const command = { actor, action: raw.type, clientId, detail: {} };
      const commitAsActor: Commit = (work) => commit(context, command, work);
      await endpoint.handle({ ...context, frame, actor, send, commit: commitAsActor } as never);
    } catch (error) {
      const { body } = describeError(error, opener.language, 'socket');
      send({ type: 'error', ...body, clientId });
    }
  }

  function serve(socket: WebSocket, actor: Actor, token: string | undefined) {
    const send = (frame: ServerFrame) => socket.send(JSON.stringify(frame));
    const isOpen = () => socket.readyState === socket.OPEN;
    let waiting = 0;
    sockets.add(actor.id, actor.sessionId, socket);
    // A sign-in that ended during the handshake missed this socket, so look once more.
    let turn = authenticate(db, clock, token).then(
      () => send({ type: 'ready', quietMs: sockets.quietMs(actor.id) }),
      () => socket.close(SOCKET_UNAUTHENTICATED),
    );
    socket.on('close', () => sockets.remove(actor.id, socket));
    socket.on('pong', () => silent.delete(socket));
    // Frames are taken one at a time, which keeps a sender's order.
    socket.on('message', (data) => {
      if (++waiting > FRAMES_WAITING) return socket.terminate();
      turn = turn.then(async () => {
        if (isOpen()) await receive(actor, data.toString(), send);
        waiting--;
      });
    });
  }

  const tokenOf = (query: unknown) => z.string().optional().parse(Object(query).token);

  api.get(
    '/ws',
    {
      websocket: true,
      schema: { summary: 'The live socket; takes ?token=<accessToken>' },
      async onRequest(request) {
        request.actor = await authenticate(db, clock, tokenOf(request.query));
        requireRole(anyOf(EVERYONE), request.actor);
      },
    },
    (socket, { actor, query }) => serve(socket, actor, tokenOf(query)),
  );

  const heartbeat = setInterval(() => {
    for (const socket of api.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
    closeEndedSessions(context).catch((error) => logFault('socket', error));
  }, HEARTBEAT_MS).unref();
  api.addHook('onClose', async () => clearInterval(heartbeat));
}
