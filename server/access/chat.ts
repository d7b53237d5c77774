import type { CalendarDate } from '@kp/contract/rules/time';
import { sql, type SqlBool } from 'kysely';
import type { Db, Tables } from '../db/tables/index';
import type { Viewer } from './actor';
import { watchersOf } from './audience';
import { ruleOn, visibleRows } from './rules';
import { administers, seesChild } from './visibility';

/** A member keeps a conversation only while they may see the child that it is about. */
export function seesConversation(viewer: Viewer) {
  const isMember = {
    parent: sql`"conversations"."parentId" = ${viewer.id}`,
    teacher: sql`"conversations"."teacherId" = ${viewer.id}`,
    admin: sql`"conversations"."teacherId" is null and ${administers(viewer.id, 'conversations.branchId')}`,
  }[viewer.role];
  return sql<SqlBool>`(${isMember} and ${seesChild(viewer, 'conversations.childId')})`;
}

export const seesMessage = (viewer: Viewer) =>
  sql<SqlBool>`exists (select 1 from "conversations"
    where "conversations"."id" = "messages"."conversationId" and ${seesConversation(viewer)})`;

export const onConversation = ruleOn(visibleRows('conversations', seesConversation));

export type Parties = Pick<
  Tables['conversations'],
  'parentId' | 'childId' | 'teacherId' | 'branchId'
>;

/** The active accounts on each side today: `seesConversation`, read backwards. */
export async function membersOf(db: Db, parties: Parties, today: CalendarDate) {
  const { parentId, childId, teacherId, branchId } = parties;
  const watchers = await watchersOf(db, [childId], today);
  const watching = (role: Viewer['role'], ids: string[]) =>
    ids.filter((id) => watchers.some((one) => one.userId === id && one.role === role));
  const parent = watching('parent', [parentId]);
  if (teacherId) return { parent, staff: watching('teacher', [teacherId]) };
  const admins = await db
    .selectFrom(['users', 'branches'])
    .select('users.id')
    .where('branches.id', '=', branchId)
    .where('users.role', '=', 'admin')
    .where(administers(sql.ref('users.id'), 'branches.id'))
    .execute();
  return {
    parent,
    staff: watching(
      'admin',
      admins.map(({ id }) => id),
    ),
  };
}
