import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { currentUser, useSession } from '../stores/session';
import { startApp, tokensOf, USERS } from '../testing/render';
import { signOut } from './account';
import { restoreSession, startSession } from './session';

async function relaunch() {
  useSession.setState(useSession.getInitialState());
  await restoreSession();
}

test('stored: tokens stay in this phone’s keychain alone, until sign-out', async () => {
  await startApp({ live: false });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'credentials',
    expect.stringContaining('refresh-1'),
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toMatch(/access-1|refresh-1/);
  await relaunch();
  expect(useSession.getState()).toMatchObject({
    user: { id: 'parent-1' },
    accessToken: 'access-1',
  });
  await signOut();
  expect(SecureStore.items.has('credentials')).toBe(false);
});

test('missing: the app opens signed out', async () => {
  await startApp({ live: false });
  SecureStore.items.clear();
  await relaunch();
  expect(currentUser()).toBeNull();
});

test('tokens that outlived a reinstall sign nobody in', async () => {
  SecureStore.items.set('credentials', JSON.stringify({ userId: 'gone', refreshToken: 'old' }));
  await startApp({ as: 'guest' });
  expect(currentUser()).toBeNull();
  expect(SecureStore.items.has('credentials')).toBe(false);
});

test('failed to read: the app opens signed out, and signing in works', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  SecureStore.items.set('endedSignIns', '{damaged');
  await startApp({ as: 'guest' });
  expect(currentUser()).toBeNull();
  await startSession(tokensOf(USERS.parent));
  expect(currentUser().id).toBe('parent-1');
});

test('failed to write: the sign-in fails as a whole', async () => {
  await startApp({ as: 'guest' });
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));
  await expect(startSession(tokensOf(USERS.parent))).rejects.toThrow('Keystore');
  expect(currentUser()).toBeNull();
});
