import { useQuery } from '@tanstack/react-query';
import { inlinedCatalogue } from '../services/firstContent';
import { queryClient, routeQuery } from './routes';

const catalogueQuery = routeQuery('GET /catalogue');

/** What came with the page is newer than anything stored on the device. */
export function adoptInlinedCatalogue() {
  const inlined = inlinedCatalogue();
  if (inlined) queryClient.setQueryData(catalogueQuery.queryKey, inlined);
}

/** All that a guest reads, in one cached request. */
export const useCatalogue = () => useQuery(catalogueQuery);
