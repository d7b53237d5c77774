import { imageForm } from '@kp/contract/api/chat';
import { EVERYONE } from '../../access/actor';
import { onConversation } from '../../access/chat';
import { requireRecord } from '../../access/gate';
import { anyOf, onChild } from '../../access/rules';
import { transact } from '../../live/change';
import { endpoint } from '../endpoint';
import { withUpload } from '../files/store';
import { listContacts, partiesFor } from './contacts';
import {
  countUnreadMessages,
  ensureConversation,
  listConversations,
  readConversation,
} from './conversations';
import { listMessages, markMessagesRead } from './messages';
import { sendMessage } from './send';

const signedIn = anyOf(EVERYONE);
const member = onConversation(EVERYONE, (call: { params: { id: string } }) => call.params.id);

export const chatEndpoints = [
  endpoint('GET /conversations', signedIn, ({ db, actor, query }) =>
    listConversations(db, actor, query.cursor),
  ),

  endpoint('GET /conversations/unread', signedIn, ({ db, actor }) =>
    countUnreadMessages(db, actor),
  ),

  endpoint('GET /conversations/contacts', signedIn, ({ db, actor, query }) =>
    listContacts(db, actor, query),
  ),

  endpoint(
    'POST /conversations',
    onChild(EVERYONE, ({ body }) => body.childId),
    ({ actor, body, commit }) =>
      commit(async ({ db, clock }) => {
        const id = await ensureConversation(db, await partiesFor(db, actor, body), clock.now());
        return readConversation(db, actor, id);
      }),
  ),

  endpoint('GET /conversations/:id', member, ({ db, actor, params }) =>
    readConversation(db, actor, params.id),
  ),

  endpoint('GET /conversations/:id/messages', member, async ({ db, clock, params, query }) => ({
    asOf: clock.now(),
    ...(await listMessages(db, params.id, query)),
  })),

  endpoint('POST /conversations/:id/messages', member, async (call) => {
    const { message } = await sendMessage(call, { ...call.body, conversationId: call.params.id });
    return message;
  }),

  endpoint('POST /conversations/:id/images', member, (call) =>
    withUpload(
      call,
      { owner: 'chat', types: ['photo'], form: imageForm },
      async (image, { clientId }) => {
        // An upload takes time, in which the child may have left.
        await requireRecord(member, call.db, call.actor, call);
        const draft = { conversationId: call.params.id, clientId, text: '', image };
        return (await sendMessage(call, draft)).message;
      },
    ),
  ),

  endpoint('POST /conversations/:id/read', member, async (call) => {
    await transact(call, (change) =>
      markMessagesRead(change, call.actor, call.params.id, call.body.seq),
    );
    return {};
  }),
];
