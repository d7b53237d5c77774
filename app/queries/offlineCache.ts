import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { currentUser } from '../stores/session';
import { prefixOf, readRows, removeRows } from '../stores/userStore';
import { CACHE_LIFE_MS, isPersonal, queryClient } from './client';

// One row per query: a reply is stored as it arrives, and two tabs never overwrite each other.

/** Raise this when a cached reply's shape changes. Older rows are then dropped. */
const FORMAT = 1;
/** In characters. Android reads at most 2 MB a row, and a browser gives a site 5 MB in all. */
const ROW_LIMIT = 1_400_000;
const TOTAL_LIMIT = 2_400_000;
const STORED_PAGES = 3;
const PUBLIC_PREFIX = 'public.query.';

type Row = { format: number; queryKey: QueryKey; data: unknown; updatedAt: number };

/** The size of each stored row, least recently written first. */
const sizes = new Map<string, number>();

const personalPrefix = (userId: string) => `${prefixOf(userId)}query.`;

function rowKeyOf(query: Query) {
  if (!isPersonal(query)) return PUBLIC_PREFIX + query.queryHash;
  const user = currentUser();
  return user && personalPrefix(user.id) + query.queryHash;
}

function remove(key: string) {
  if (sizes.delete(key)) void AsyncStorage.removeItem(key);
}

function trimTo(limit: number) {
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  for (const [key, size] of sizes) {
    if (total <= limit) return;
    total -= size;
    remove(key);
  }
}

function storedData({ queryKey, state }: Query) {
  if (queryKey[2] !== 'pages') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

function store(key: string, query: Query) {
  const { queryKey, state } = query;
  const row: Row = {
    format: FORMAT,
    queryKey,
    data: storedData(query),
    updatedAt: state.dataUpdatedAt,
  };
  const text = JSON.stringify(row);
  if (text.length > ROW_LIMIT) return remove(key);
  sizes.delete(key);
  sizes.set(key, text.length);
  trimTo(TOTAL_LIMIT);
  // Another user's rows may have filled the device. Making room lets later writes through.
  AsyncStorage.setItem(key, text).catch(() => trimTo(TOTAL_LIMIT / 4));
}

/** Shows what was stored in the last 7 days, marked stale so that it is also read afresh. */
async function loadRows(prefix: string) {
  const rows = [...(await readRows(prefix))]
    .map(([hash, text]) => ({
      key: prefix + hash,
      size: text.length,
      ...(JSON.parse(text) as Row),
    }))
    .sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { key, size, format, queryKey, data, updatedAt } of rows) {
    sizes.set(key, size);
    if (format !== FORMAT || Date.now() - updatedAt > CACHE_LIFE_MS) remove(key);
    else {
      const query = queryClient.getQueryCache().build(queryClient, { queryKey });
      query.setState({ data, dataUpdatedAt: updatedAt, status: 'success', isInvalidated: true });
    }
  }
}

/** A cache that cannot be read is thrown away. It must never keep the app from starting. */
const restore = (prefix: string) => loadRows(prefix).catch(() => removeRows(prefix));

export const restorePublicQueries = () => restore(PUBLIC_PREFIX);

export const restorePersonalQueries = (userId: string) => restore(personalPrefix(userId));

/** Mirrors the query cache to the device until the returned function is called. */
export const storeQueries = () =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' && event.type !== 'removed') return;
    const { query } = event;
    const key = rowKeyOf(query);
    if (!key || query.meta?.stored === false) return;
    if (event.type === 'removed' || query.state.data === undefined) remove(key);
    else if (event.action.type === 'success') store(key, query);
  });

/** When the newest cached reply arrived, by the device's clock; 0 when there is none. */
export const lastUpdateMs = () =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.meta?.stored !== false })
    .reduce((latest, query) => Math.max(latest, query.state.dataUpdatedAt), 0);
