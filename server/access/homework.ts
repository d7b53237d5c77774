import { sql, type SqlBool } from 'kysely';
import type { Viewer } from './actor';
import { ruleOn, visibleRows } from './rules';
import { seesChild, seesGroup } from './visibility';

/** A task opens for its group's staff, and for whoever sees a child who was given it. */
export function seesHomework(viewer: Viewer, column: string) {
  const given = sql<SqlBool>`exists (select 1 from "homeworkStatuses" "hs"
    where "hs"."homeworkId" = ${sql.ref(column)} and ${seesChild(viewer, 'hs.childId')})`;
  if (viewer.role === 'parent') return given;
  return sql<SqlBool>`(${given} or exists (select 1 from "homework" "hw"
    where "hw"."id" = ${sql.ref(column)} and ${seesGroup(viewer, 'hw.groupId')}))`;
}

export const onHomework = ruleOn(
  visibleRows('homework', (viewer) => seesHomework(viewer, 'homework.id')),
);

export const onOwnGroupsHomework = ruleOn(
  visibleRows('homework', (viewer) => seesGroup(viewer, 'homework.groupId')),
);
