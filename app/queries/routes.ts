import type { RouteKey, RouteReply } from '@kp/contract/api/index';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { requestAny, type ApiError, type Call } from '../services/api';
import type { AnyCall, CallArgs } from '../services/http';
import { invalidateWhere, type ReadRoute } from './client';

export { invalidate, queryClient } from './client';

type Tuning = 'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData' | 'meta';
type ReadOptions<Reply> = Pick<UseQueryOptions<Reply>, Tuning>;

/** A route's query, for `prefetchQuery`, `useQueries`, `select`, or its typed `queryKey`. */
export function routeQuery<Key extends ReadRoute>(
  route: Key,
  ...[call, options]: CallArgs<Key, ReadOptions<RouteReply<Key>>>
) {
  return queryOptions<RouteReply<Key>>({
    queryKey: [route, call ?? {}],
    queryFn: () => requestAny(route, call as AnyCall),
    ...options,
  });
}

export const useRouteQuery = <Key extends ReadRoute>(
  route: Key,
  ...args: CallArgs<Key, ReadOptions<RouteReply<Key>>>
) => useQuery(routeQuery(route, ...args));

type Page<Item> = { items: Item[]; nextCursor: string | null };
type PagedRoute = {
  [Key in ReadRoute]: RouteReply<Key> extends Page<unknown> ? Key : never;
}[ReadRoute];
type ItemOf<Key extends PagedRoute> = RouteReply<Key> extends Page<infer Item> ? Item : never;
type PagedOptions = Pick<UseQueryOptions, 'meta'> & {
  staleTime?: number;
  enabled?: boolean;
  /** Keeps the last list on screen while a changed search loads. Never across children. */
  keepPrevious?: boolean;
};

/** Where a list's pages are cached, for `setQueryData`. */
export const pagedKey = <Key extends PagedRoute>(route: Key, call?: Call<Key>) =>
  [route, call ?? {}, 'pages'] as const;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap((page) => page.items);

/** A `{ items, nextCursor }` list. `data` is the items loaded so far; `loadMore` gets the next. */
export function usePagedQuery<Key extends PagedRoute>(
  route: Key,
  ...[call, options]: CallArgs<Key, PagedOptions>
) {
  const { keepPrevious, ...tuning } = options ?? {};
  const parts = (call ?? {}) as AnyCall;
  const query = useInfiniteQuery({
    queryKey: pagedKey(route, call),
    queryFn: ({ pageParam }) =>
      requestAny(route, {
        ...parts,
        query: { ...parts.query, cursor: pageParam ?? undefined },
      }) as Promise<unknown> as Promise<Page<ItemOf<Key>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<Key>>,
    placeholderData: keepPrevious ? (previous) => previous : undefined,
    ...tuning,
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { ...query, loadMore };
}

type WriteOptions<Key extends RouteKey> = {
  /** Routes whose queries this write makes stale. */
  invalidates?: ReadRoute[];
  onSuccess?: (reply: RouteReply<Key>, call: Call<Key>) => unknown;
};

/** A write: `await mutateAsync({ params, body })`. Offline it fails at once and is never queued. */
export const useRouteMutation = <Key extends RouteKey>(
  route: Key,
  { invalidates = [], onSuccess }: WriteOptions<Key> = {},
) =>
  useMutation<RouteReply<Key>, ApiError, Call<Key>>({
    mutationFn: (call) => requestAny(route, call as AnyCall),
    async onSuccess(reply, call) {
      await onSuccess?.(reply, call);
      invalidates.forEach((stale) => void invalidateWhere({ queryKey: [stale] }));
    },
  });
