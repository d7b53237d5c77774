import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onRowWrittenElsewhere } from './otherWindows';

/** Everything kept for a user has this prefix, so two people never share a row. */
export const prefixOf = (userId: string) => `user.${userId}.`;

const storePrefixOf = (userId: string) => `${prefixOf(userId)}store.`;

const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeRows = async (prefix: string) =>
  AsyncStorage.multiRemove(await keysUnder(prefix));

/** The stored rows under a prefix, by the rest of their key. */
export async function readRows(prefix: string) {
  const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
  return new Map(rows.map(([key, value]) => [key.slice(prefix.length), value ?? 'null']));
}

let owner: string | null = null;
let saved = new Map<string, string>();
const reloaders: (() => void)[] = [];

/**
 * A store of the signed-in user's. It is filled before their first screen shows, outlives a restart
 * and is wiped when they sign out. Change it with `setState`.
 */
export function createUserStore<State extends object>(
  name: string,
  initial: State,
  { sharedByWindows = false } = {},
): UseBoundStore<StoreApi<State>> {
  const stored = (): State => ({ ...initial, ...JSON.parse(saved.get(name) ?? '{}') });
  const store = create<State>(stored);
  store.subscribe((state) => {
    const text = JSON.stringify(state);
    if (!owner || text === (saved.get(name) ?? JSON.stringify(initial))) return;
    saved.set(name, text);
    void AsyncStorage.setItem(storePrefixOf(owner) + name, text);
  });
  const reload = () => store.setState(stored(), true);
  reloaders.push(reload);
  if (sharedByWindows) {
    onRowWrittenElsewhere(
      () => storePrefixOf(owner ?? '') + name,
      (text) => {
        saved.set(name, text);
        reload();
      },
    );
  }
  return store;
}

function switchTo(userId: string | null, rows: Map<string, string>) {
  owner = userId;
  saved = rows;
  reloaders.forEach((reload) => reload());
}

export async function openUserStores(userId: string) {
  switchTo(userId, await readRows(storePrefixOf(userId)));
}

/** Empties the stores and removes every row of the user's, cached queries included. */
export async function wipeUserRows(userId: string) {
  switchTo(null, new Map());
  await removeRows(prefixOf(userId));
}
