import { usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

export const useAnnouncements = () => usePagedQuery('GET /announcements');

export const useAnnouncement = (id: string) =>
  useRouteQuery('GET /announcements/:id', { params: { id } }, { staleTime: 0 });

export const usePostAnnouncement = () =>
  useRouteMutation('POST /announcements', { invalidates: ['GET /announcements'] });

export const useWithdrawAnnouncement = () =>
  useRouteMutation('DELETE /announcements/:id', { invalidates: ['GET /announcements'] });
