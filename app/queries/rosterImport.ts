import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidatePeople } from './people';
import { queryClient, routeQuery, useRouteMutation } from './routes';

const POLL_MS = 400;

/** Its reply holds passwords, so it is never stored on the device. */
const runQuery = routeQuery('GET /roster-import', {}, { staleTime: 0, meta: { stored: false } });

export function useRosterRun() {
  const run = useQuery({
    ...runQuery,
    gcTime: 0,
    refetchInterval: (query) => query.state.data?.state === 'running' && POLL_MS,
  });
  const done = run.data?.state === 'done';
  useEffect(() => {
    if (done) invalidatePeople();
  }, [done]);
  return run;
}

export const useRosterPreview = () => useRouteMutation('POST /roster-import/preview');

export const useStartImport = () =>
  useRouteMutation('POST /roster-import', {
    onSuccess: (run) => queryClient.setQueryData(runQuery.queryKey, run),
  });

export const useForgetImport = () =>
  useRouteMutation('DELETE /roster-import', {
    onSuccess: () => queryClient.setQueryData(runQuery.queryKey, { state: 'none', progress: 0 }),
  });
