import {
  invalidate,
  queryClient,
  routeQuery,
  usePagedQuery,
  useRouteMutation,
  useRouteQuery,
} from './routes';

export const useConversations = () => usePagedQuery('GET /conversations');

export const useUnreadMessages = () => useRouteQuery('GET /conversations/unread').data?.unreadCount;

export const conversationQuery = (id: string) =>
  routeQuery('GET /conversations/:id', { params: { id } }, { staleTime: 0 });

export const useContacts = (search: string) =>
  usePagedQuery(
    'GET /conversations/contacts',
    { query: { search: search || undefined } },
    { keepPrevious: true, meta: { stored: !search } },
  );

export const useStartConversation = () =>
  useRouteMutation('POST /conversations', {
    onSuccess: (started) =>
      queryClient.setQueryData(conversationQuery(started.id).queryKey, started),
  });

export function refreshConversations() {
  void invalidate('GET /conversations');
  void invalidate('GET /conversations/unread');
}
