import { randomUUID } from 'expo-crypto';
import { now } from '../i18n/clock';
import { currentUser } from '../stores/session';
import { createUserStore } from '../stores/userStore';
import { registerUnsent } from './account';
import { isTemporary } from './api';
import { isOffline, onBackOnline, onForeground } from './connection';

export const RETRY_FOR_MS = 24 * 3_600_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 5 * 60_000;

export type Queued<Payload> = {
  /** Goes with every try, so that the server stores the item once. */
  clientId: string;
  /** Items of one thread are delivered in the order they were written. */
  threadId: string;
  payload: Payload;
  writtenAt: string;
  /** When trying began, by the device's clock. A retry by hand starts it again. */
  sinceMs: number;
  status: 'waiting' | 'failed';
  /** The server's reason for a refusal. Null when the 24 hours simply ran out. */
  refusal: string | null;
};

/**
 * Keeps what the signed-in user wrote until the server has it, across restarts. `deliver` sends one
 * item and puts the reply into the cache. A temporary `ApiError` is tried again with backoff for 24
 * hours; any other error marks the item as failed at once.
 */
export function createSendQueue<Payload>(
  name: string,
  deliver: (item: Queued<Payload>) => Promise<unknown>,
) {
  type Item = Queued<Payload>;
  // Shared, or a second tab would write its own queue over what the first has not sent yet.
  const useQueue = createUserStore<{ items: Item[] }>(
    `queue.${name}`,
    { items: [] },
    { sharedByWindows: true },
  );
  const items = () => useQueue.getState().items;
  const waiting = () => items().filter((item) => item.status === 'waiting');
  const discard = (clientId: string) =>
    useQueue.setState({ items: items().filter((item) => item.clientId !== clientId) });
  const change = (clientId: string, part: Partial<Item>) =>
    useQueue.setState({
      items: items().map((item) => (item.clientId === clientId ? { ...item, ...part } : item)),
    });

  let started = false;
  let sending = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** False when the item has to wait for another try. */
  async function settle(item: Item) {
    if (Date.now() - item.sinceMs >= RETRY_FOR_MS) {
      change(item.clientId, { status: 'failed' });
      return true;
    }
    if (isOffline()) return false;
    try {
      await deliver(item);
      discard(item.clientId);
    } catch (error) {
      if (isTemporary(error)) return false;
      change(item.clientId, { status: 'failed', refusal: (error as Error).message });
    }
    return true;
  }

  async function flush() {
    if (!started || sending) return;
    sending = true;
    clearTimeout(timer);
    const heldThreads = new Set<string>();
    // Read afresh each time: signing out empties the store, so nothing is sent as the next user.
    const next = () => waiting().find((item) => !heldThreads.has(item.threadId));
    for (let item = next(); item && currentUser(); item = next()) {
      if (!(await settle(item))) heldThreads.add(item.threadId);
    }
    sending = false;
    failures = heldThreads.size > 0 ? failures + 1 : 0;
    if (started && failures > 0) {
      timer = setTimeout(flush, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS));
    }
  }

  function flushAfresh() {
    failures = 0;
    void flush();
  }

  registerUnsent(() => items().length > 0);

  return {
    /** A thread's unsent items, oldest first. */
    useUnsent: (threadId: string) =>
      useQueue((queue) => queue.items).filter((item) => item.threadId === threadId),
    add(threadId: string, payload: Payload) {
      const item: Item = {
        clientId: randomUUID(),
        threadId,
        payload,
        writtenAt: now().toISOString(),
        sinceMs: Date.now(),
        status: 'waiting',
        refusal: null,
      };
      useQueue.setState({ items: [...items(), item] });
      flushAfresh();
      return item;
    },
    retry(clientId: string) {
      change(clientId, { status: 'waiting', sinceMs: Date.now(), refusal: null });
      flushAfresh();
    },
    discard,
    /** Works the queue until the returned function is called. */
    start() {
      started = true;
      const stops = [onBackOnline(flushAfresh), onForeground(flushAfresh)];
      flushAfresh();
      return () => {
        started = false;
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}
