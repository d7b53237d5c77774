import type { RouteKey } from '@kp/contract/api/index';
import type { ReadRoute } from './client';
import { invalidate, usePagedQuery, useRouteMutation, useRouteQuery } from './routes';

/** Accounts, children, groups and charges name one another, so a write to one renews them all. */
const PEOPLE_READS: ReadRoute[] = [
  'GET /users',
  'GET /users/:id',
  'GET /children',
  'GET /children/:id',
  'GET /children/:id/enrolments',
  'GET /children/:id/payments',
  'GET /groups',
  'GET /charges',
  'GET /charges/totals',
  'GET /console/choices',
  'GET /console/overview',
];

export const invalidatePeople = () => PEOPLE_READS.forEach((route) => void invalidate(route));

export const usePeopleWrite = <Key extends RouteKey>(route: Key) =>
  useRouteMutation(route, { invalidates: PEOPLE_READS }).mutateAsync;

export const useChildRecord = (id: string) =>
  useRouteQuery('GET /children/:id', { params: { id } });

export const useEnrolments = (id: string) =>
  usePagedQuery('GET /children/:id/enrolments', { params: { id } });

const OVERVIEW_REFRESH_MS = 30_000;

export const useOverview = (branchId?: string) =>
  useRouteQuery(
    'GET /console/overview',
    { query: { branchId } },
    { refetchInterval: OVERVIEW_REFRESH_MS },
  );
