import { SOCKET_SIGNED_OUT } from '@kp/contract/api/headers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSession } from '../stores/session';
import { cleanUps } from '../testing/cleanUp';
import { refuse, renderScreen, startApp, USERS } from '../testing/render';
import { startLiveData } from './lifecycle';
import { restorePersonalQueries } from './offlineCache';
import { invalidate, queryClient, routeQuery, useRouteQuery } from './routes';

const DAY = 'GET /children/:id/days/:date';
const callOf = (id) => ({ params: { id, date: 'today' } });
const cached = (id) => queryClient.getQueryData(routeQuery(DAY, callOf(id)).queryKey);
const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function Day() {
  return <Text>{useRouteQuery(DAY, callOf('child-1')).data?.state ?? 'nothing'}</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each([
  ['nothing was published: one request', Infinity, 1],
  ['something was published: a second one', 0, 2],
])('at launch, when %s', async (_, quietMs, requests) => {
  const { api, socket } = await renderScreen(Day, {
    live: false,
    replies: { [DAY]: { state: 'here' } },
  });
  socket.quietMs = quietMs;
  cleanUps.push(startLiveData(socket.transport));
  await pass(100);
  expect(api.callsTo(DAY)).toHaveLength(requests);
});

test('a dropped or silent socket is opened again, and what was missed is read', async () => {
  const { api, socket } = await renderScreen(Day, { replies: { [DAY]: { state: 'here' } } });
  api.replies[DAY] = { state: 'asleep' };
  socket.drop();
  await pass(600);
  expect(await screen.findByText('asleep')).toBeOnTheScreen();

  await pass(60_000);
  expect(socket.tokens).toHaveLength(2);
  api.replies[DAY] = { state: 'gone home' };
  socket.answersPings = false;
  await pass(36_000);
  expect(await screen.findByText('gone home')).toBeOnTheScreen();
});

test('a socket closed for a disabled account signs the user out', async () => {
  const { socket } = await startApp({ replies: { 'POST /auth/refresh': refuse('disabled') } });
  await pass(0);
  socket.drop(SOCKET_SIGNED_OUT);
  await pass(10);
  expect(useSession.getState()).toMatchObject({ user: null, signOutCause: 'disabled' });
});

test('a refused handshake is followed by one with a renewed token', async () => {
  const me = ({ token }) => (token === 'access-2' ? USERS.parent : refuse('unauthenticated'));
  const { socket } = await startApp({ live: false, replies: { 'GET /me': me } });
  const refuseOld = (token, events) => {
    if (token === 'access-2') return socket.transport(token, events);
    setTimeout(() => events.onClose(1006));
    return { send() {}, close() {} };
  };
  cleanUps.push(startLiveData(refuseOld));
  await pass(1000);
  expect(socket.tokens).toEqual(['access-2']);
});

test('a change during a first load is not lost', async () => {
  const late = new Promise((resolve) => setTimeout(resolve, 500, { state: 'old' }));
  const { api } = await renderScreen(Day, { replies: { [DAY]: () => late } });
  api.replies[DAY] = { state: 'new' };
  await act(() => invalidate(DAY, { params: { id: 'child-1' } }));
  await pass(1000);
  expect(screen.getByText('new')).toBeOnTheScreen();
});

test('an unlinked child leaves the screen, the cache and the device', async () => {
  const { api, socket } = await renderScreen(Day, {
    replies: { [DAY]: ({ params }) => ({ state: `secret of ${params.id}` }) },
  });
  await queryClient.fetchQuery(routeQuery(DAY, callOf('child-2')));
  expect(await storedText()).toMatch(/secret of child-1.*secret of child-2/);

  api.replies[DAY] = refuse('not_found');
  api.replies['GET /me'] = { ...USERS.parent, children: [] };
  act(() => socket.emit({ type: 'access.changed' }));
  expect(await screen.findByText('nothing')).toBeOnTheScreen();
  await waitFor(async () => expect(await storedText()).not.toMatch(/secret|Aylin/));
});

test('replies are restored for 7 days, and no longer', async () => {
  await startApp({ live: false, replies: { [DAY]: { state: 'here' } } });
  const relaunchAfter = async (days) => {
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    queryClient.clear();
    await AsyncStorage.multiSet(rows);
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await restorePersonalQueries('parent-1');
  };
  await queryClient.fetchQuery(routeQuery(DAY, callOf('child-1')));
  await relaunchAfter(6.9);
  expect(cached('child-1')).toEqual({ state: 'here' });
  await relaunchAfter(0.2);
  expect(cached('child-1')).toBeUndefined();
  expect(await storedText()).not.toContain('here');
});

test('a damaged cache is dropped, and the user stays signed in', async () => {
  await AsyncStorage.setItem('user.parent-1.query.day', '{"cut off');
  await startApp();
  expect(useSession.getState().user).not.toBeNull();
  expect(await storedText()).not.toContain('cut off');
});

test('the oldest replies make room when the device fills', async () => {
  await startApp({ live: false, replies: { [DAY]: { state: 'x'.repeat(400_000) } } });
  for (let child = 10; child < 30; child++)
    await queryClient.fetchQuery(routeQuery(DAY, callOf(`child-${child}`)));
  const keys = (await AsyncStorage.getAllKeys()).join();
  expect([keys.includes('child-10'), keys.includes('child-29')]).toEqual([false, true]);
  expect((await storedText()).length).toBeLessThan(2_500_000);
});
