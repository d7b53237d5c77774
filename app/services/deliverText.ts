import type { Message } from '@kp/contract/api/chat';
import { currentUser } from '../stores/session';
import { request } from './api';
import { signedOutError } from './session';
import { onFrame, sendFrame } from './socket';

const ACKNOWLEDGED_WITHIN_MS = 4000;

type Outgoing = { conversationId: string; clientId: string; text: string };

/** Null when there is no socket, the server refuses, or no acknowledgement comes. */
const overSocket = (outgoing: Outgoing) =>
  new Promise<Message | null>((resolve) => {
    const { clientId } = outgoing;
    const timer = setTimeout(() => finish(null), ACKNOWLEDGED_WITHIN_MS);
    const stops = [
      onFrame('message.new', (message) => message.clientId === clientId && finish(message)),
      onFrame('error', (refusal) => refusal.clientId === clientId && finish(null)),
    ];
    function finish(message: Message | null) {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve(message);
    }
    if (!sendFrame({ type: 'message.send', ...outgoing })) finish(null);
  });

/**
 * Sends over the socket. If that settles nothing, the same `clientId` goes by HTTP, which stores
 * nothing twice and words any refusal.
 */
export async function deliverText(outgoing: Outgoing): Promise<Message> {
  const author = currentUser()?.id;
  const acknowledged = await overSocket(outgoing);
  if (currentUser()?.id !== author) throw signedOutError();
  const { conversationId: id, ...body } = outgoing;
  return acknowledged ?? request('POST /conversations/:id/messages', { params: { id }, body });
}
