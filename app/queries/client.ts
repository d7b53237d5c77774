import type { RouteKey } from '@kp/contract/api/index';
import { QueryCache, QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import { ApiError, isPublicRoute, isTemporary, type Call } from '../services/api';
import { isOffline } from '../services/connection';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `stored: false` keeps a reply, such as a search's, out of the offline cache. */
    queryMeta: { stored?: boolean };
  }
}

export type ReadRoute = Extract<RouteKey, `GET ${string}`>;

export const CACHE_LIFE_MS = 7 * 86_400_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server no longer shows to this user must not stay on the screen or the device.
      if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
        query.setState({ data: undefined, dataUpdatedAt: 0 });
      }
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFE_MS,
      // Offline a query fails at once and keeps its data, so nothing spins for ever.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && isTemporary(error) && !isOffline(),
      retryDelay: 700,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const isPersonal = (query: Pick<Query, 'queryKey'>) =>
  !isPublicRoute(String(query.queryKey[0]));

/** Refetches what is on screen and marks the rest as stale. */
export async function invalidateWhere(filters: QueryFilters) {
  // A first load in flight may have been read before the change, and is not restarted otherwise.
  void queryClient.cancelQueries({
    ...filters,
    type: 'active',
    predicate: (query) => query.state.data === undefined && (filters.predicate?.(query) ?? true),
  });
  await queryClient.invalidateQueries(filters);
}

type PartOfCall<Key extends RouteKey> = { [Name in keyof Call<Key>]?: Partial<Call<Key>[Name]> };

/** Every query of a route, or those that match: `invalidate(route, { params: { id } })`. */
export const invalidate = <Key extends ReadRoute>(route: Key, matching?: PartOfCall<Key>) =>
  invalidateWhere({ queryKey: matching ? [route, matching] : [route] });

/** For pull to refresh on a page that is made of many queries. */
export const refetchVisible = () => queryClient.refetchQueries({ type: 'active' });
