import { SOCKET_SIGNED_OUT } from '@kp/contract/api/headers';
import type { Delivery } from './bus';

const SOCKETS_PER_USER = 20;
const UNSENT_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

type Socket = {
  bufferedAmount: number;
  send(text: string): void;
  close(code: number): void;
  terminate(): void;
};
export type Sockets = ReturnType<typeof createSockets>;

/** The sockets open on this process, by user. */
export function createSockets() {
  const sessionsByUser = new Map<string, Map<Socket, string>>();
  const lastFrameAt = new Map<string, number>();
  let listeningSince = performance.now();

  return {
    add(userId: string, sessionId: string, socket: Socket) {
      const open = sessionsByUser.get(userId) ?? new Map<Socket, string>();
      sessionsByUser.set(userId, open.set(socket, sessionId));
      if (open.size > SOCKETS_PER_USER) open.keys().next().value?.terminate();
    },

    remove(userId: string, socket: Socket) {
      const open = sessionsByUser.get(userId);
      open?.delete(socket);
      if (open?.size === 0) sessionsByUser.delete(userId);
    },

    sessions: () =>
      [...sessionsByUser].flatMap(([userId, open]) =>
        [...open.values()].map((sessionId) => ({ userId, sessionId })),
      ),

    quietMs: (userId: string) =>
      Math.floor(performance.now() - Math.max(lastFrameAt.get(userId) ?? 0, listeningSince)),

    /** After a gap in the bus: clients reconnect and catch up. */
    reset() {
      listeningSince = performance.now();
      for (const open of sessionsByUser.values()) open.forEach((_, each) => each.close(GOING_AWAY));
    },

    deliver(delivery: Delivery) {
      if ('signOut' in delivery) {
        sessionsByUser.get(delivery.signOut)?.forEach((sessionId, socket) => {
          if ((delivery.sessionId ?? sessionId) === sessionId) socket.close(SOCKET_SIGNED_OUT);
        });
        return;
      }
      const text = JSON.stringify(delivery.frame);
      const now = performance.now();
      for (const userId of delivery.userIds) {
        lastFrameAt.set(userId, now);
        sessionsByUser.get(userId)?.forEach((_, socket) => {
          // A client that stopped reading reconnects and catches up, instead of filling memory.
          if (socket.bufferedAmount > UNSENT_BYTES) socket.terminate();
          else socket.send(text);
        });
      }
    },
  };
}
