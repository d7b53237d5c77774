import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { currentLanguage, localNow } from '../i18n';
import { queryClient, routeQuery } from '../queries/routes';
import { chooseChild, chosenChild } from '../stores/chosenChild';
import { currentUser, useSession } from '../stores/session';
import { refuse, startApp, tokensOf, USERS } from '../testing/render';
import { changePassword, chooseLanguage, signIn, signOut } from './account';
import { request } from './api';
import { checkConnection, isOffline } from './connection';
import { exchange } from './http';

const NOTES = 'GET /children/:id/notes';
const readNotes = () => request(NOTES, { params: { id: 'child-1' } });
const onlyWith =
  (accepted) =>
  ({ token }) =>
    token === accepted ? { items: [] } : refuse('unauthenticated');

function held() {
  let release;
  return {
    reply: new Promise((resolve) => (release = resolve)),
    release: (value) => release(value),
  };
}

test('requests that are refused together share one refresh', async () => {
  const { api } = await startApp({ replies: { [NOTES]: onlyWith('access-2') } });
  expect(await Promise.all([readNotes(), readNotes(), readNotes()])).toHaveLength(3);
  expect(api.callsTo('POST /auth/refresh').map((call) => call.body.refreshToken)).toEqual([
    'refresh-1',
  ]);
  expect(await SecureStore.getItemAsync('credentials')).toContain('refresh-2');
});

test('a refresh that fails on the way, or on the server, signs nobody out', async () => {
  const { api } = await startApp({ language: 'ru', replies: { [NOTES]: onlyWith('access-2') } });
  api.replies['POST /auth/refresh'] = refuse('database_unavailable');
  await expect(readNotes()).rejects.toMatchObject({ status: 503 });
  api.down = true;
  await expect(readNotes()).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.stringContaining('Нет связи'),
  });
  await waitFor(() => expect(isOffline()).toBe(true));
  expect(currentUser()).not.toBeNull();

  api.down = false;
  await checkConnection();
  expect(isOffline()).toBe(false);
});

test.each([
  ['disabled', { [NOTES]: refuse('disabled') }],
  [
    'unauthenticated',
    { [NOTES]: refuse('unauthenticated'), 'POST /auth/refresh': refuse('unauthenticated') },
  ],
])('%s signs out and says why', async (cause, replies) => {
  await startApp({ replies });
  await expect(readNotes()).rejects.toMatchObject({ code: cause });
  expect(useSession.getState()).toMatchObject({
    user: null,
    accessToken: null,
    signOutCause: cause,
  });
});

test('signing out offline wipes the device at once and tells the server later', async () => {
  const { api } = await startApp({ replies: { [NOTES]: { items: [{ text: 'Private' }] } } });
  await queryClient.fetchQuery(routeQuery(NOTES, { params: { id: 'child-1' } }));
  chooseChild('child-2');
  Image.clearDiskCache.mockClear();
  api.down = true;
  await checkConnection();

  await signOut();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('user.'))).toEqual([]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalled();

  await new Promise(setImmediate);
  api.down = false;
  await checkConnection();
  await waitFor(() =>
    expect(api.callsTo('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]),
  );

  api.replies['POST /auth/login'] = tokensOf(USERS.parent, 3);
  await signIn('parent', 'password');
  expect(chosenChild().id).toBe('child-1');
});

test('what one person began is neither answered nor repeated as the next', async () => {
  const slow = held();
  const replies = { [NOTES]: () => slow.reply, 'POST /auth/login': tokensOf(USERS.teacher, 9) };
  const { api } = await startApp({ replies });
  const reading = readNotes().catch((error) => error.code);
  await waitFor(() => expect(api.callsTo(NOTES)).toHaveLength(1));
  await signOut();
  await signIn('teacher', 'password');
  slow.release(refuse('unauthenticated'));
  expect(await reading).toBe('unauthenticated');
  expect(api.callsTo(NOTES)).toHaveLength(1);
  expect(currentUser().role).toBe('teacher');
});

test('a refresh that arrives after a sign-out does not sign in again', async () => {
  const slow = held();
  const { api } = await startApp({
    replies: { [NOTES]: onlyWith('access-2'), 'POST /auth/refresh': () => slow.reply },
  });
  const reading = readNotes().catch((error) => error.code);
  await waitFor(() => expect(api.callsTo('POST /auth/refresh')).toHaveLength(1));
  await signOut();
  slow.release(tokensOf(USERS.parent, 2));
  expect(await reading).toBe('unauthenticated');
  expect(currentUser()).toBeNull();
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});

test('a request refused during a password change waits for the new tokens', async () => {
  const slow = held();
  const replies = { [NOTES]: onlyWith('access-3'), 'POST /auth/change-password': () => slow.reply };
  const { api } = await startApp({ replies });
  const changing = changePassword('old password', 'new password');
  await waitFor(() => expect(api.callsTo('POST /auth/change-password')).toHaveLength(1));
  api.replies['POST /auth/refresh'] = refuse('unauthenticated');
  const reading = readNotes();
  await waitFor(() => expect(api.callsTo(NOTES)).toHaveLength(1));
  slow.release(tokensOf(USERS.parent, 3));
  await changing;
  expect(await reading).toEqual({ items: [] });
});

test('a language chosen offline reaches the account after the reconnect', async () => {
  const replies = { 'PATCH /me': ({ body }) => ({ ...USERS.parent, ...body }) };
  const { api, setOffline } = await startApp({ replies });
  await setOffline(true);
  chooseLanguage('az');
  await new Promise(setImmediate);
  expect([currentLanguage(), currentUser().language]).toEqual(['az', 'en']);
  await setOffline(false);
  await waitFor(() => expect(currentUser().language).toBe('az'));
  expect(api.callsTo('PATCH /me')).toHaveLength(1);
});

test('the catalogue is read with no token, and each reply sets the clock', async () => {
  const { api } = await startApp({ replies: { 'GET /catalogue': { branches: [] } } });
  api.clockHeader = () => `${Date.parse('2025-03-10T20:30:00Z')} 240 Asia/Baku`;
  await request('GET /catalogue');
  expect(api.callsTo('GET /catalogue')[0].token).toBeUndefined();
  expect(localNow()).toEqual({ date: '2025-03-11', time: '00:30' });
});

test('a page from a proxy or a captive portal is not taken for a reply', async () => {
  const { api } = await startApp({ as: 'guest', replies: { 'GET /health': '<html>' } });
  api.clockHeader = () => undefined;
  await expect(exchange('GET /health')).rejects.toMatchObject({ code: 'unreachable' });
});
