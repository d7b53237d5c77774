import type { HomeworkTab } from '@kp/contract/rules/homework';
import type { ReadRoute } from './client';
import { usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

export const HOMEWORK_READS: ReadRoute[] = [
  'GET /children/:id/homework',
  'GET /groups/:id/homework',
  'GET /homework/:id',
];
const refreshing = { invalidates: HOMEWORK_READS };

export const useChildHomework = (id: string, tab: HomeworkTab) =>
  usePagedQuery('GET /children/:id/homework', { params: { id }, query: { tab } });
export const useGroupHomework = (id: string) =>
  usePagedQuery('GET /groups/:id/homework', { params: { id } });
export const useTask = (id: string) => useRouteQuery('GET /homework/:id', { params: { id } });

export const useCreateTask = () => useRouteMutation('POST /homework', refreshing);
export const useChangeTask = () => useRouteMutation('PATCH /homework/:id', refreshing);
export const useRemoveTask = () =>
  useRouteMutation('DELETE /homework/:id', { invalidates: ['GET /groups/:id/homework'] });
export const useDetach = () => useRouteMutation('DELETE /homework/:id/files/:publicId', refreshing);
export const useAttach = () => useRouteMutation('POST /homework/:id/files', refreshing);
export const useSetTaskState = () =>
  useRouteMutation('PUT /children/:id/homework/:homeworkId', refreshing);
