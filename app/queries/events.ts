import type { ReadRoute } from './client';
import { usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

const invalidates: ReadRoute[] = ['GET /events', 'GET /events/:id'];

export const useChildEvents = (childId: string | undefined) =>
  usePagedQuery(
    'GET /children/:id/events',
    { params: { id: childId ?? '' }, query: {} },
    { enabled: Boolean(childId), staleTime: 0 },
  );

export const useEvent = (id: string) =>
  useRouteQuery('GET /events/:id', { params: { id } }, { staleTime: 0 });
export const useAddEvent = () => useRouteMutation('POST /events', { invalidates });
export const useChangeEvent = () => useRouteMutation('PUT /events/:id', { invalidates });
export const useRemoveEvent = () =>
  useRouteMutation('DELETE /events/:id', { invalidates: ['GET /events'] });
