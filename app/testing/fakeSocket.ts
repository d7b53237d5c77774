import type { ClientFrame, ServerFrame } from '@kp/contract/api/frames';
import type { SocketEvents, SocketTransport } from '../services/socket';

/** Stands in for the server's socket, with the same events. */
export function createFakeSocket() {
  let events: SocketEvents | null = null;
  const fake = {
    /** What the app has sent. */
    sent: [] as ClientFrame[],
    /** The token of each connection so far. */
    tokens: [] as string[],
    /** What the first frame reports. By default nothing has been missed. */
    quietMs: Infinity,
    answersPings: true,
    isOpen: () => events !== null,
    emit: (frame: ServerFrame) => events?.onFrame(frame),
    drop: (code = 1006) => events?.onClose(code),
    transport: ((token, own) => {
      events = own;
      fake.tokens.push(token);
      void Promise.resolve().then(() => fake.emit({ type: 'ready', quietMs: fake.quietMs }));
      return {
        send(frame) {
          fake.sent.push(frame);
          if (frame.type === 'ping' && fake.answersPings)
            void Promise.resolve().then(() => fake.emit({ type: 'pong' }));
        },
        close: () => void (events = null),
      };
    }) as SocketTransport,
  };
  return fake;
}
