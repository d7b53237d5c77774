import type { Actor } from '../../access/actor';
import { commit } from '../../live/commit';
import type { Context } from '../../live/context';
import { findSent, saveMessage, type Draft } from './messages';

/** The audit row says that a member of staff wrote, and never what. */
export async function sendMessage(call: Context & { actor: Actor }, draft: Draft) {
  const { db, actor } = call;
  const first = await findSent(db, actor.id, draft.clientId);
  if (first) return { message: first, repeated: true };
  const command = { actor, action: 'message.send', detail: {} };
  const message = await commit(call, command, (change) => saveMessage(change, actor, draft));
  return { message, repeated: false };
}
