import type { NotificationKind } from '@kp/contract/api/frames';
import type { RouteRequest } from '@kp/contract/api/index';
import { useMutation } from '@tanstack/react-query';
import { request } from '../services/api';
import { onFrame } from '../services/socket';
import { invalidate, queryClient, routeQuery, usePagedQuery, useRouteQuery } from './routes';

export const useInbox = () => usePagedQuery('GET /notifications');

function refreshInbox() {
  void invalidate('GET /notifications');
  void invalidate('GET /notifications/unread');
}

export async function markRead(body: RouteRequest<'POST /notifications/read'>['body']) {
  await request('POST /notifications/read', { body });
  refreshInbox();
}

/** Keeps the Inbox and its count current until the returned function is called. */
export function watchInbox() {
  const stops = [
    onFrame('notification.new', ({ kind }) => {
      refreshInbox();
      if (kind === 'announcement') void invalidate('GET /announcements');
    }),
    onFrame('inbox.changed', () => [refreshInbox(), invalidate('GET /announcements')]),
  ];
  return () => stops.forEach((stop) => stop());
}

export const useAlertChoices = () => useRouteQuery('GET /me/alerts');

type Choice = Partial<Record<NotificationKind, boolean>>;

/** The switch moves at once, and goes back if the server does not take it. */
export function useChooseAlert() {
  const { queryKey } = routeQuery('GET /me/alerts');
  const show = (choice: Choice) =>
    queryClient.setQueryData(queryKey, (all) => all && { ...all, ...choice });
  return useMutation({
    scope: { id: 'alerts' },
    mutationFn: ([kind, on]: [NotificationKind, boolean]) =>
      request('PATCH /me/alerts', { body: { [kind]: on } }),
    async onMutate([kind, on]) {
      await queryClient.cancelQueries({ queryKey });
      show({ [kind]: on });
    },
    onError: (_, [kind, on]) => show({ [kind]: !on }),
  });
}
