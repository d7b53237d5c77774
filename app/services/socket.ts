import type { ClientFrame, ServerFrame } from '@kp/contract/api/frames';
import { SOCKET_SIGNED_OUT, SOCKET_UNAUTHENTICATED } from '@kp/contract/api/headers';
import { create } from 'zustand';
import { request } from './api';
import { checkConnection, onForeground, useConnection } from './connection';
import { createHandlers } from './handlers';
import { API_URL } from './http';
import { freshAccessToken } from './session';

export type SocketEvents = { onFrame(frame: ServerFrame): void; onClose(code: number): void };
export type SocketLink = { send(frame: ClientFrame): void; close(): void };
/** Opens one connection. The real one is a WebSocket; tests pass the fake socket's. */
export type SocketTransport = (token: string, events: SocketEvents) => SocketLink;

export type FrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 20_000;

const webSocket: SocketTransport = (token, events) => {
  const url = `${API_URL.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  const socket = new WebSocket(url);
  socket.onmessage = ({ data }) => events.onFrame(JSON.parse(data));
  socket.onclose = ({ code }) => events.onClose(code);
  return {
    send: (frame) => socket.send(JSON.stringify(frame)),
    close() {
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};

const frames = createHandlers<[ServerFrame]>();
const useSocket = create<{ ready: SocketLink | null }>(() => ({ ready: null }));

/** Whether changes are arriving as they happen. */
export const useIsLive = () => useSocket((socket) => socket.ready !== null);

/** Handles one type of frame until the returned function is called. `ready` follows each connect. */
export const onFrame = <Type extends ServerFrame['type']>(
  type: Type,
  handler: (frame: FrameOf<Type>) => unknown,
) => frames.add((frame) => frame.type === type && handler(frame as FrameOf<Type>));

/** False when there is no open socket, so the frame went nowhere. */
export function sendFrame(frame: ClientFrame): boolean {
  const { ready } = useSocket.getState();
  ready?.send(frame);
  return ready !== null;
}

/** Keeps the signed-in user's socket open until the returned function is called. */
export function startSocket(transport: SocketTransport = webSocket) {
  let link: SocketLink | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt = 0;
  let failures = 0;

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function drop() {
    attempt += 1;
    clearTimeout(timer);
    link?.close();
    link = null;
    useSocket.setState({ ready: null });
  }

  function retry(refusedToken?: string) {
    drop();
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS);
    // A refusal is looked into at once, since it may mean a disabled account. Otherwise jitter
    // keeps a whole kindergarten from returning in the same instant after a restart.
    const delayMs = refusedToken && failures === 0 ? 0 : ceiling * (0.5 + Math.random() / 2);
    failures += 1;
    after(delayMs, () => connect(refusedToken));
  }

  function lose() {
    // A refused handshake gives no reason. A request does, and renews the token or signs out.
    if (useSocket.getState().ready) void checkConnection();
    else request('GET /me').catch(checkConnection);
    retry();
  }

  function ping() {
    if (!sendFrame({ type: 'ping' })) return;
    after(ANSWER_WITHIN_MS, lose);
    // Pictures use the stored token as it is, so an idle app keeps it fresh.
    freshAccessToken().catch(checkConnection);
  }

  async function connect(refusedToken?: string) {
    drop();
    const mine = attempt;
    const token = await freshAccessToken(refusedToken).catch(() => null);
    if (mine !== attempt) return;
    if (token === null) return retry(refusedToken);
    after(ANSWER_WITHIN_MS, lose);
    link = transport(token, {
      onFrame(frame) {
        after(PING_EVERY_MS, ping);
        if (frame.type === 'ready') {
          failures = 0;
          useSocket.setState({ ready: link });
        }
        frames.call(frame);
      },
      onClose: (code) =>
        code === SOCKET_UNAUTHENTICATED || code === SOCKET_SIGNED_OUT ? retry(token) : lose(),
    });
  }

  void connect();
  const stops = [
    useConnection.subscribe(({ offline }) => (offline ? drop() : connect())),
    onForeground(() => (link ? ping() : connect())),
    drop,
  ];
  return () => stops.forEach((stop) => stop());
}
