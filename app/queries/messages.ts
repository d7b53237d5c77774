import type { Message } from '@kp/contract/api/chat';
import { catchUpFrom, mergeMessages, sideOf, unbrokenTail } from '@kp/contract/rules/chat';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { request } from '../services/api';
import { onFrame } from '../services/socket';
import { currentUser } from '../stores/session';
import { refreshConversations } from './chat';
import { invalidate, queryClient } from './routes';

const ROUTE = 'GET /conversations/:id/messages';
/** A conversation is opened on this many messages at most, however far it was once scrolled. */
const KEPT = 50;

/** `asOf` is the server's time at the last read. Messages are oldest first, with no gaps. */
type History = { messages: Message[]; asOf: string };

const keyOf = (id: string) => [ROUTE, { params: { id } }] as const;
const cached = (id: string) => queryClient.getQueryData<History>(keyOf(id));

const change = (id: string, update: (messages: Message[]) => Message[]) =>
  queryClient.setQueryData<History>(
    keyOf(id),
    (history) => history && { ...history, messages: update(history.messages) },
  );

const withMore = (known: Message[], more: Message[]) => unbrokenTail(mergeMessages(known, more));

/** Every read after the first, as after a reconnect, asks only for what may have been missed. */
const historyQuery = (id: string) =>
  queryOptions<History>({
    queryKey: keyOf(id),
    staleTime: 0,
    async queryFn() {
      const last = cached(id);
      const query = { since: last && catchUpFrom(last.asOf) };
      const { items, asOf } = await request(ROUTE, { params: { id }, query });
      return { asOf, messages: withMore(cached(id)?.messages ?? [], items) };
    },
  });

export function useHistory(id: string) {
  const query = useQuery(historyQuery(id));
  const oldestSeq = query.data?.messages[0]?.seq ?? 1;
  const earlier = useMutation({
    mutationFn: () => request(ROUTE, { params: { id }, query: { cursor: String(oldestSeq) } }),
    onSuccess: ({ items }) => change(id, (known) => withMore(known, items)),
  });
  return { query, earlier, hasEarlier: oldestSeq > 1 };
}

export const forgetEarlier = (id: string) => change(id, (known) => known.slice(-KEPT));

/** Takes a message from the socket or from a reply. One that follows a gap is read with the gap. */
export function acceptMessage(message: Message) {
  const id = message.conversationId;
  const known = cached(id)?.messages;
  if (known && message.seq <= (known.at(-1)?.seq ?? 0) + 1) {
    change(id, (messages) => withMore(messages, [message]));
  } else void invalidate(ROUTE, { params: { id } });
  refreshConversations();
}

/** Keeps conversations current until the returned function is called. */
export function watchMessages() {
  const stops = [
    onFrame('message.new', acceptMessage),
    onFrame('read', ({ conversationId: id, side }) => {
      const user = currentUser();
      if (user && side === sideOf(user.role)) refreshConversations();
      else void invalidate('GET /conversations/:id', { params: { id } });
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
