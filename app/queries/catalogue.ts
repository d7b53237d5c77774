import type { Catalogue } from '@kp/contract/api/catalogue';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { dismissFirstContent, inlinedCatalogue } from '../services/firstContent';
import { queryClient, routeQuery } from './routes';

const catalogueQuery = routeQuery('GET /catalogue');

/** What came with the page is newer than anything stored on the device. */
function adoptInlined() {
  const inlined: Catalogue | null = inlinedCatalogue();
  if (inlined) queryClient.setQueryData(catalogueQuery.queryKey, inlined);
}

/** All that a guest reads, in one cached request. */
export function useCatalogue() {
  adoptInlined();
  const query = useQuery(catalogueQuery);
  const settled = !query.isPending;
  useLayoutEffect(() => {
    if (settled) dismissFirstContent();
  }, [settled]);
  return query;
}
