import { mondayOf, type CalendarDate } from '@kp/contract/rules/time';
import type { ReadRoute } from './client';
import { useRouteMutation, useRouteQuery } from './routes';

const invalidates: ReadRoute[] = ['GET /branches/:id/menu-weeks/:date'];

export const useMenuWeek = (branchId: string | undefined, date: CalendarDate) =>
  useRouteQuery(
    'GET /branches/:id/menu-weeks/:date',
    { params: { id: branchId ?? '', date: mondayOf(date) } },
    { enabled: Boolean(branchId), staleTime: 0 },
  );

export const useSaveMenuDay = () =>
  useRouteMutation('PUT /branches/:id/menus/:date', { invalidates });
export const useCopyMenuWeek = () =>
  useRouteMutation('POST /branches/:id/menu-weeks/:date/copy', { invalidates });
