import type { ReactNode } from 'react';
import { useOffline } from './connection';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** The part of a react-query result that decides what to show. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
};

type Props<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Data wins over an error, so the last known truth stays on screen. */
export default function QueryView<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>) {
  const offline = useOffline();
  if (query.data !== undefined) return children(query.data);
  if (query.error || (query.isPaused && offline))
    return <ErrorState message={query.error?.message} onRetry={() => query.refetch()} />;
  return skeleton;
}
