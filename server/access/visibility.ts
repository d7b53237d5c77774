// Who sees what, as SQL conditions on a column: `.where(seesChild(actor, 'notes.childId'))`.
import type { CalendarDate } from '@kp/contract/rules/time';
import { sql, type SqlBool } from 'kysely';
import type { Viewer } from './actor';

/** Whether the enrolment named by `alias` holds its child in the group or course on a date. */
export const enrolledOn = (date: CalendarDate, alias = 'enrolments') => {
  const column = (name: string) => sql.ref(`${alias}.${name}`);
  // One that was ended with a last day still ahead runs until that day.
  return sql<SqlBool>`(${column('startDate')} <= ${date} and (
    (${column('status')} = 'active' and ${column('endDate')} is null)
    or (${column('status')} <> 'paused' and ${column('endDate')} >= ${date})))`;
};

/** Whether the user in `userId` (a value or a column) administers the branch in `branchColumn`. */
export const administers = (userId: unknown, branchColumn: string) => sql<SqlBool>`exists (
  select 1 from "users" "vu" where "vu"."id" = ${userId} and "vu"."role" = 'admin'
  and ("vu"."allBranches" or exists (select 1 from "userBranches" "vb"
    where "vb"."userId" = "vu"."id" and "vb"."branchId" = ${sql.ref(branchColumn)})))`;

export function seesChild({ id, role, today }: Viewer, column: string) {
  const childId = sql.ref(column);
  if (role === 'parent') {
    return sql<SqlBool>`${childId} in (select "childId" from "parentLinks" where "parentId" = ${id})`;
  }
  if (role === 'teacher') {
    return sql<SqlBool>`${childId} in (select "ve"."childId" from "groupTeachers" "vt"
      join "enrolments" "ve" on "ve"."groupId" = "vt"."groupId"
      where "vt"."teacherId" = ${id} and ${enrolledOn(today, 've')})`;
  }
  return sql<SqlBool>`exists (select 1 from "children" "vc"
    where "vc"."id" = ${childId} and ${administers(id, 'vc.branchId')})`;
}

export function seesGroup({ id, role, today }: Viewer, column: string) {
  const groupId = sql.ref(column);
  if (role === 'parent') {
    return sql<SqlBool>`${groupId} in (select "ve"."groupId" from "parentLinks" "vl"
      join "enrolments" "ve" on "ve"."childId" = "vl"."childId"
      where "vl"."parentId" = ${id} and "ve"."groupId" is not null and ${enrolledOn(today, 've')})`;
  }
  if (role === 'teacher') {
    return sql<SqlBool>`${groupId} in (select "groupId" from "groupTeachers" where "teacherId" = ${id})`;
  }
  return sql<SqlBool>`exists (select 1 from "groups" "vg"
    where "vg"."id" = ${groupId} and ${administers(id, 'vg.branchId')})`;
}

export function seesBranch({ id, role }: Viewer, column: string) {
  const branchId = sql.ref(column);
  if (role === 'parent') {
    return sql<SqlBool>`${branchId} in (select "vc"."branchId" from "parentLinks" "vl"
      join "children" "vc" on "vc"."id" = "vl"."childId" where "vl"."parentId" = ${id})`;
  }
  if (role === 'teacher') {
    return sql<SqlBool>`${branchId} in (select "vg"."branchId" from "groupTeachers" "vt"
      join "groups" "vg" on "vg"."id" = "vt"."groupId" where "vt"."teacherId" = ${id})`;
  }
  return administers(id, column);
}
