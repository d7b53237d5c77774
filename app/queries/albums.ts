import { invalidate, usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

const LISTS = [
  'GET /children/:id/albums',
  'GET /groups/:id/albums',
  'GET /albums/:id/items',
] as const;

const invalidates = [...LISTS];

export const refreshAlbums = () => LISTS.forEach((list) => void invalidate(list));

export const useChildAlbums = (id = '') =>
  usePagedQuery('GET /children/:id/albums', { params: { id } }, { enabled: Boolean(id) });

export const useGroupAlbums = (id = '') =>
  usePagedQuery('GET /groups/:id/albums', { params: { id } }, { enabled: Boolean(id) });

export const useAlbum = (id = '') =>
  useRouteQuery('GET /albums/:id', { params: { id } }, { enabled: Boolean(id) });

export const useAlbumItems = (id: string, childId?: string) =>
  usePagedQuery('GET /albums/:id/items', { params: { id }, query: { childId } });

export const useCreateAlbum = () => useRouteMutation('POST /albums', { invalidates });

export const useRenameAlbum = () =>
  useRouteMutation('PATCH /albums/:id', { invalidates: [...LISTS, 'GET /albums/:id'] });

export const useRemoveAlbum = () =>
  useRouteMutation('DELETE /albums/:id', { invalidates: ['GET /groups/:id/albums'] });

export const useRetagItem = () => useRouteMutation('PATCH /media/:id', { invalidates });

export const useRemoveItem = () => useRouteMutation('DELETE /media/:id', { invalidates });
