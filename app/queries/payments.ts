import type { ReadRoute } from './client';
import { useRouteMutation, useRouteQuery } from './routes';

const invalidates: ReadRoute[] = [
  'GET /children/:id/payments',
  'GET /charges',
  'GET /charges/totals',
];

export const useStatement = (childId: string | undefined) =>
  useRouteQuery(
    'GET /children/:id/payments',
    { params: { id: childId ?? '' } },
    { enabled: Boolean(childId) },
  );

export const useRecordPayment = () => useRouteMutation('POST /payments', { invalidates });
export const useVoidPayment = () => useRouteMutation('POST /payments/:id/void', { invalidates });
export const useSetCharge = () =>
  useRouteMutation('PUT /children/:id/charges/:month', { invalidates });
export const useResetCharge = () =>
  useRouteMutation('DELETE /children/:id/charges/:month', { invalidates });
