import { act, renderHook } from '@testing-library/react-native';
import { openUserStores } from '../stores/userStore';
import { cleanUps } from '../testing/cleanUp';
import { startApp, tokensOf, USERS } from '../testing/render';
import { hasUnsent, signOut } from './account';
import { ApiError } from './api';
import { createSendQueue, RETRY_FOR_MS } from './sendQueue';
import { startSession } from './session';

const busy = new ApiError(503, { code: 'database_unavailable', message: 'Busy' });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function startQueue() {
  const app = await startApp({ live: false });
  jest.useFakeTimers();
  const deliver = jest.fn(async () => {});
  const queue = createSendQueue('test', deliver);
  const stop = queue.start();
  cleanUps.push(stop);
  const { result } = renderHook(() => queue.useUnsent('aylin'));
  const add = (threadId, text) => act(async () => void queue.add(threadId, text));
  const tried = () => deliver.mock.calls.map(([item]) => item.payload);
  return { ...app, queue, stop, deliver, add, tried, unsent: () => result.current };
}

afterEach(() => jest.useRealTimers());

test('a thread keeps its order while it waits, and holds up no other', async () => {
  const { deliver, add, tried, unsent } = await startQueue();
  deliver.mockImplementation(async ({ threadId }) => threadId === 'aylin' && Promise.reject(busy));
  await add('aylin', 'first');
  await add('aylin', 'second');
  await add('murad', 'other');
  expect(tried()).toEqual(['first', 'first', 'first', 'other']);

  deliver.mockReset();
  await pass(1000);
  expect(tried()).toEqual(['first', 'second']);
  expect(unsent()).toEqual([]);
});

test('it backs off for 24 hours with one client id, then fails until retried by hand', async () => {
  const { queue, deliver, add, unsent } = await startQueue();
  deliver.mockRejectedValue(busy);
  await add('aylin', 'text');
  await pass(60_000);
  expect(deliver).toHaveBeenCalledTimes(6);
  await pass(RETRY_FOR_MS - 120_000);
  expect(unsent()).toMatchObject([{ status: 'waiting' }]);
  await pass(10 * 60_000);
  const [{ clientId, status, refusal }] = unsent();
  expect([status, refusal]).toEqual(['failed', null]);

  deliver.mockResolvedValue();
  await act(async () => queue.retry(clientId));
  expect(unsent()).toEqual([]);
  expect(new Set(deliver.mock.calls.map(([item]) => item.clientId))).toEqual(new Set([clientId]));
});

test('what was written offline outlives a restart', async () => {
  const { add, stop, setOffline } = await startQueue();
  await setOffline(true);
  await add('aylin', 'text');
  stop();
  await setOffline(false);

  await act(() => openUserStores(USERS.parent.id));
  const deliver = jest.fn(async () => {});
  await act(async () => void cleanUps.push(createSendQueue('test', deliver).start()));
  expect(deliver.mock.calls).toMatchObject([[{ threadId: 'aylin', payload: 'text' }]]);
});

test('a note queued by one parent is never sent as the next', async () => {
  const { add, tried, unsent, setOffline } = await startQueue();
  await setOffline(true);
  await add('aylin', 'text');
  expect(hasUnsent()).toBe(true);

  await act(signOut);
  await act(() => startSession(tokensOf({ ...USERS.parent, id: 'parent-2' })));
  await setOffline(false);
  await pass(60_000);
  expect([tried(), unsent()]).toEqual([[], []]);
});
