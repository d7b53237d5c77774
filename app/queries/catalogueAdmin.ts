import type { RouteKey } from '@kp/contract/api/index';
import { invalidate, usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

export const useOwnBranches = () => usePagedQuery('GET /branches');

export const useOwnBranch = (id: string) => useRouteQuery('GET /branches/:id', { params: { id } });

/** A write ends once the screen shows it, so that the next edit starts from what was saved. */
export const useCatalogueWrite = <Key extends RouteKey>(route: Key) =>
  useRouteMutation(route, {
    onSuccess: () => invalidate('GET /branches/:id'),
    invalidates: ['GET /catalogue', 'GET /branches', 'GET /console/choices'],
  });
