import type { Conversation, ConversationRow } from '@kp/contract/api/chat';
import { excerptOf } from '@kp/contract/rules/alerts';
import { sideOf } from '@kp/contract/rules/chat';
import { sql } from 'kysely';
import type { Viewer } from '../../access/actor';
import { membersOf, seesConversation, type Parties } from '../../access/chat';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';

export const READ_COLUMNS = { parent: 'parentReadSeq', staff: 'staffReadSeq' } as const;

function unreadFor({ role }: Viewer) {
  const side = sideOf(role);
  return sql<number>`(select count(*) from "messages" "m" where "m"."conversationId" = "conversations"."id"
    and "m"."seq" > ${sql.ref(`conversations.${READ_COLUMNS[side]}`)} and "m"."side" <> ${side})`;
}

const conversationsFor = (db: Db, viewer: Viewer) =>
  db
    .selectFrom('conversations')
    .innerJoin('users as parent', 'parent.id', 'conversations.parentId')
    .innerJoin('children', 'children.id', 'conversations.childId')
    .innerJoin('branches', 'branches.id', 'conversations.branchId')
    .leftJoin('users as teacher', 'teacher.id', 'conversations.teacherId')
    .leftJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'lastSeq'),
    )
    .selectAll('conversations')
    .select([
      'parent.displayName as parentName',
      'teacher.displayName as teacherName',
      'firstName as childFirstName',
      'lastName as childLastName',
      'branches.name as branchName',
      'messages.side',
      'messages.text',
      'messages.imageId',
      unreadFor(viewer).as('unreadCount'),
    ])
    .where(seesConversation(viewer));

type Row = Awaited<ReturnType<ReturnType<typeof conversationsFor>['execute']>>[number];

const shape = (viewer: Viewer, { side, text, imageId, ...row }: Row): ConversationRow => ({
  ...row,
  unreadCount: Number(row.unreadCount),
  seenSeq: viewer.role === 'parent' ? row.staffReadSeq : row.parentReadSeq,
  last: side && { seq: row.lastSeq, side, text: excerptOf(text ?? ''), imageId },
});

export async function listConversations(db: Db, viewer: Viewer, cursor?: string) {
  const page = await readPage(conversationsFor(db, viewer).where('lastSeq', '>', 0), {
    by: ['conversations.updatedAt', 'conversations.id'],
    direction: 'desc',
    cursor,
  });
  return { ...page, items: page.items.map((row) => shape(viewer, row)) };
}

export async function readConversation(db: Db, viewer: Viewer, id: string): Promise<Conversation> {
  const row = await conversationsFor(db, viewer)
    .where('conversations.id', '=', id)
    .executeTakeFirstOrThrow();
  const { parent, staff } = await membersOf(db, row, viewer.today);
  const open = parent.length > 0 && staff.length > 0;
  return { ...shape(viewer, row), memberIds: [...parent, ...staff], open };
}

export async function countUnreadMessages(db: Db, viewer: Viewer) {
  const { total } = await db
    .selectFrom('conversations')
    .select(sql<number | null>`sum(${unreadFor(viewer)})`.as('total'))
    .whereRef('lastSeq', '>', READ_COLUMNS[sideOf(viewer.role)])
    .where(seesConversation(viewer))
    .executeTakeFirstOrThrow();
  return { unreadCount: Number(total) };
}

/** The id of the one conversation of these parties, made if need be. */
export async function ensureConversation(db: Db, parties: Parties, now: string) {
  const channelId = [parties.parentId, parties.childId, parties.teacherId ?? parties.branchId].join(
    ':',
  );
  const counts = { lastSeq: 0, parentReadSeq: 0, staffReadSeq: 0 };
  const { id } = await db
    .insertInto('conversations')
    .values({ id: newId(), channelId, ...parties, ...counts, updatedAt: now })
    .onConflict((conflict) => conflict.column('channelId').doUpdateSet({ channelId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
