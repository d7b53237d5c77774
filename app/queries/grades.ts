import type { CalendarDate } from '@kp/contract/rules/time';
import type { ReadRoute } from './client';
import { usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

export const GRADE_READS: ReadRoute[] = [
  'GET /children/:id/subjects',
  'GET /children/:id/grades',
  'GET /groups/:id/grades',
];

export const useChildSubjects = (id: string) =>
  usePagedQuery('GET /children/:id/subjects', { params: { id } });
export const useChildGrades = (id: string, subjectId: string) =>
  usePagedQuery('GET /children/:id/grades', { params: { id }, query: { subjectId } });
export const useGradeSheet = (id: string, subjectId: string, date: CalendarDate) =>
  useRouteQuery('GET /groups/:id/grades', { params: { id }, query: { subjectId, date } });
export const useSaveGrades = () => useRouteMutation('PUT /grades', { invalidates: GRADE_READS });

export const useSubjects = () => usePagedQuery('GET /subjects', { query: {} });
export const useCreateSubject = () =>
  useRouteMutation('POST /subjects', { invalidates: ['GET /subjects'] });
export const useChangeSubject = () =>
  useRouteMutation('PATCH /subjects/:id', { invalidates: ['GET /subjects'] });
