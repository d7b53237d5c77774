import type { Message } from '@kp/contract/api/chat';
import type { RouteInput } from '@kp/contract/api/index';
import { excerptOf } from '@kp/contract/rules/alerts';
import { sideOf } from '@kp/contract/rules/chat';
import type { Insertable } from 'kysely';
import type { Actor } from '../../access/actor';
import { membersOf } from '../../access/chat';
import { lockKeys, PAGE_SIZE } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { markItemsRead } from '../inbox/queries';
import { READ_COLUMNS } from './conversations';

const PHOTO = { az: 'Foto', en: 'Photo', ru: 'Фото' };

const messagesWithAuthors = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select('displayName as authorName');

/** The cursor is a `seq`, so a page costs the same at any depth of any conversation. */
export async function listMessages(
  db: Db,
  conversationId: string,
  { cursor, since = '' }: RouteInput<'GET /conversations/:id/messages'>['query'],
) {
  const newest = await messagesWithAuthors(db)
    .where('conversationId', '=', conversationId)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const items = newest.slice(0, newest.findLastIndex(({ createdAt }) => createdAt >= since) + 1);
  const oldestSeq = items[PAGE_SIZE - 1]?.seq ?? 1;
  return { items, nextCursor: oldestSeq > 1 ? String(oldestSeq) : null };
}

export async function withMembers(db: Db, actor: Pick<Actor, 'today'>, id: string) {
  const conversation = await db
    .selectFrom('conversations')
    .innerJoin('children', 'children.id', 'conversations.childId')
    .selectAll('conversations')
    .select('firstName')
    .where('conversations.id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...conversation, members: await membersOf(db, conversation, actor.today) };
}

export const OTHER_SIDE = { parent: 'staff', staff: 'parent' } as const;

export type Author = Pick<Actor, 'id' | 'role' | 'displayName' | 'today'>;
export type Draft = {
  conversationId: string;
  clientId: string;
  text: string;
  image?: Insertable<Tables['files']>;
};

export const findSent = (db: Db, authorId: string, clientId: string) =>
  messagesWithAuthors(db)
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

/** Stores a message once per `clientId`, whether it came by socket or by HTTP. */
export async function saveMessage(change: Change, author: Author, draft: Draft): Promise<Message> {
  const { db, clock } = change;
  const { conversationId, clientId, text, image } = draft;
  await lockKeys(db, [`conversation ${conversationId}`]);
  const first = await findSent(db, author.id, clientId);
  if (first) return first;

  const { members, lastSeq, childId, firstName } = await withMembers(db, author, conversationId);
  const side = sideOf(author.role);
  const readers = members[OTHER_SIDE[side]];
  if (readers.length === 0) throw new Problem('conversation_closed');

  const [seq, createdAt, imageId] = [lastSeq + 1, clock.now(), image?.publicId ?? null];
  const row = {
    id: newId(),
    conversationId,
    seq,
    authorId: author.id,
    clientId,
    side,
    text,
    imageId,
    createdAt,
  };
  if (image) await db.insertInto('files').values(image).execute();
  await db.insertInto('messages').values(row).execute();
  await db
    .updateTable('conversations')
    .set({ lastSeq: seq, updatedAt: createdAt })
    .where('id', '=', conversationId)
    .execute();

  const message = { ...row, authorName: author.displayName };
  change.emit([...members.parent, ...members.staff], { type: 'message.new', ...message });
  const targetRef = `conversation:${conversationId}` as const;
  const words = {
    title: { az: `${author.displayName} · ${firstName}` },
    body: image ? PHOTO : { az: excerptOf(text) },
  };
  await change.notify(
    readers.map((userId) => ({
      userId,
      kind: 'message',
      childId,
      targetRef,
      key: targetRef,
      ...words,
    })),
  );
  return message;
}

/** The administration reads as one, so a message that one of them has read is read for all. */
export async function markMessagesRead(
  change: Change,
  reader: Author,
  conversationId: string,
  upTo = Infinity,
) {
  const { db } = change;
  await lockKeys(db, [`conversation ${conversationId}`]);
  const { members, ...conversation } = await withMembers(db, reader, conversationId);
  const side = sideOf(reader.role);
  const seq = Math.min(upTo, conversation.lastSeq);
  if (seq > conversation[READ_COLUMNS[side]]) {
    await db
      .updateTable('conversations')
      .set(READ_COLUMNS[side], seq)
      .where('id', '=', conversationId)
      .execute();
    change.emit([...members.parent, ...members.staff], { type: 'read', conversationId, side, seq });
  }
  if (seq === conversation.lastSeq) {
    await markItemsRead(change, members[side], { targetRef: `conversation:${conversationId}` });
  }
}
