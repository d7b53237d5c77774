import type { Role } from '@kp/contract/api/values';
import type { CalendarDate } from '@kp/contract/rules/time';
import { sql } from 'kysely';
import type { Db } from '../db/tables/index';
import { chunksOf } from '../db/values';
import { administers, enrolledOn } from './visibility';

export type Watcher = { childId: string; userId: string; role: Role };

/** The active accounts that may see each of these children today: `seesChild`, read backwards. */
export async function watchersOf(db: Db, childIds: readonly string[], today: CalendarDate) {
  const watchers: Watcher[] = [];
  for (const ids of chunksOf([...new Set(childIds)])) {
    const parents = db
      .selectFrom('parentLinks')
      .select(['childId', 'parentId as userId'])
      .where('childId', 'in', ids);
    const teachers = db
      .selectFrom('enrolments')
      .innerJoin('groupTeachers', 'groupTeachers.groupId', 'enrolments.groupId')
      .select(['childId', 'teacherId as userId'])
      .where('childId', 'in', ids)
      .where(enrolledOn(today));
    const admins = db
      .selectFrom(['children', 'users'])
      .select(['children.id as childId', 'users.id as userId'])
      .where('children.id', 'in', ids)
      .where('users.role', '=', 'admin')
      .where(administers(sql.ref('users.id'), 'children.branchId'));
    const rows = await db
      .selectFrom(parents.union(teachers).union(admins).as('pairs'))
      .innerJoin('users', 'users.id', 'pairs.userId')
      .select(['childId', 'userId', 'role'])
      .where('status', '=', 'active')
      .execute();
    watchers.push(...rows);
  }
  return watchers;
}
