import { chatFrames } from '@kp/contract/api/chat';
import { sideOf } from '@kp/contract/rules/chat';
import { EVERYONE } from '../../access/actor';
import { onConversation } from '../../access/chat';
import { transact } from '../../live/change';
import { frameEndpoint } from '../endpoint';
import { markMessagesRead, OTHER_SIDE, withMembers } from './messages';
import { sendMessage } from './send';

const member = onConversation(
  EVERYONE,
  (frame: { conversationId: string }) => frame.conversationId,
);

export const chatFrameEndpoints = [
  frameEndpoint('message.send', chatFrames['message.send'], member, async (call) => {
    const { message, repeated } = await sendMessage(call, call.frame);
    // A repeat means that the first acknowledgement was lost.
    if (repeated) call.send({ type: 'message.new', ...message });
  }),

  frameEndpoint(
    'typing',
    chatFrames.typing,
    member,
    async ({ db, bus, actor, frame: { conversationId } }) => {
      const { members } = await withMembers(db, actor, conversationId);
      const side = sideOf(actor.role);
      const frame = { type: 'typing', conversationId, userId: actor.id, side } as const;
      await bus.publish([{ userIds: members[OTHER_SIDE[side]], frame }]);
    },
  ),

  frameEndpoint('read', chatFrames.read, member, (call) =>
    transact(call, (change) =>
      markMessagesRead(change, call.actor, call.frame.conversationId, call.frame.seq),
    ),
  ),
];
