import * as SecureStore from 'expo-secure-store';
import type { CredentialStore } from './credentialStore';

// Readable while the phone is locked, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** What the keystore cannot decrypt counts as missing, so that signing in can replace it. */
const read = (key: string) =>
  SecureStore.getItemAsync(key)
    .then((stored) => JSON.parse(stored ?? 'null'))
    .catch(() => null);
const write = (key: string, value: unknown) =>
  SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);

export const credentialStore: CredentialStore = {
  useCookie: false,
  load: () => read('credentials'),
  save: (credentials) => write('credentials', credentials),
  forget: () => SecureStore.deleteItemAsync('credentials'),
  loadEnded: async () => (await read('endedSignIns')) ?? [],
  saveEnded: (proofs) => write('endedSignIns', proofs),
  exclusively: (work) => work(),
};
