import type { CalendarDate } from '@kp/contract/rules/time';
import { sql, type SqlBool } from 'kysely';
import type { Viewer } from './actor';
import { ruleOn, visibleRows } from './rules';
import { enrolledOn, seesBranch, seesGroup } from './visibility';

/** Whether a row of `events` is for the whole branch or for a group that the viewer sees. */
export function seesEvent(viewer: Viewer) {
  const inBranch = seesBranch(viewer, 'events.branchId');
  if (viewer.role === 'admin') return inBranch;
  return sql<SqlBool>`(${inBranch} and ("events"."wholeBranch" or exists (
    select 1 from "eventGroups" "eg"
    where "eg"."eventId" = "events"."id" and ${seesGroup(viewer, 'eg.groupId')})))`;
}

/** Whether a row of `events` is for this child. */
export const invitesChild = (childId: string, today: CalendarDate) => sql<SqlBool>`(
  "events"."branchId" = (select "branchId" from "children" where "id" = ${childId})
  and ("events"."wholeBranch" or exists (
    select 1 from "eventGroups" "eg" join "enrolments" "ee" on "ee"."groupId" = "eg"."groupId"
    where "eg"."eventId" = "events"."id" and "ee"."childId" = ${childId}
    and ${enrolledOn(today, 'ee')})))`;

export const onEvent = ruleOn(visibleRows('events', seesEvent));
