import type { AnnouncementScope } from '@kp/contract/api/announcements';
import type { CalendarDate } from '@kp/contract/rules/time';
import { enrolledOn } from '../../access/visibility';
import type { Db } from '../../db/tables/index';

export type Audience = { scope: AnnouncementScope; targetIds: string[] };
export type Recipient = { userId: string; childId: string | null };

function parentsIn(db: Db, { scope, targetIds }: Audience, today: CalendarDate) {
  const links = db
    .selectFrom('parentLinks')
    .innerJoin('users', 'users.id', 'parentLinks.parentId')
    .innerJoin('children', 'children.id', 'parentLinks.childId')
    .select(['parentId', 'parentLinks.childId'])
    .where('users.status', '=', 'active');
  if (scope === 'child') return links.where('children.id', 'in', targetIds).execute();
  const attending = links.where('children.active', '=', true);
  if (scope === 'branch') return attending.where('children.branchId', 'in', targetIds).execute();
  const enrolled = db
    .selectFrom('enrolments')
    .select('childId')
    .where('groupId', 'in', targetIds)
    .where(enrolledOn(today));
  return attending.where('children.id', 'in', enrolled).execute();
}

async function staffIn(db: Db, { scope, targetIds }: Audience) {
  if (scope === 'child') return [];
  return db
    .selectFrom('groupTeachers')
    .innerJoin('groups', 'groups.id', 'groupTeachers.groupId')
    .innerJoin('users', 'users.id', 'groupTeachers.teacherId')
    .select('users.id')
    .distinct()
    .where('users.status', '=', 'active')
    .where(scope === 'branch' ? 'groups.branchId' : 'groups.id', 'in', targetIds)
    .execute();
}

/** Each account once. A parent's row names their child when exactly one is concerned. */
export async function recipientsOf(
  db: Db,
  audience: Audience,
  today: CalendarDate,
): Promise<Recipient[]> {
  if (audience.scope === 'institution') {
    const users = await db
      .selectFrom('users')
      .select('id')
      .where('status', '=', 'active')
      .execute();
    return users.map(({ id }) => ({ userId: id, childId: null }));
  }
  const childOf = new Map<string, string | null>();
  for (const { parentId, childId } of await parentsIn(db, audience, today)) {
    childOf.set(parentId, childOf.has(parentId) ? null : childId);
  }
  for (const { id } of await staffIn(db, audience)) childOf.set(id, null);
  return [...childOf].map(([userId, childId]) => ({ userId, childId }));
}
