import type { RouteInput } from '@kp/contract/api/index';
import { sql, type SqlBool } from 'kysely';
import { Problem } from '../platform/errors';
import { STAFF, type Viewer } from './actor';
import { seesNotification } from './inbox';
import {
  canSeeBranch,
  canSeeChild,
  canSeeGroup,
  ruleOn,
  visibleRows,
  type AccessRule,
} from './rules';
import { administers, seesChild, seesGroup } from './visibility';

const standing = sql`"announcements"."withdrawnAt" is null`;

/** A teacher looks after their own; an administrator, those of their branches. */
export function managesAnnouncement(viewer: Viewer) {
  const manages = {
    parent: sql`1 = 0`,
    teacher: sql`"announcements"."createdBy" = ${viewer.id} and ${seesGroup(viewer, 'announcements.targetId')}`,
    // The institution's own have no branch, which leaves only administrators of all branches.
    admin: sql`case when "announcements"."scope" = 'child' then ${seesChild(viewer, 'announcements.targetId')}
      else ${administers(viewer.id, 'announcements.branchId')} end`,
  }[viewer.role];
  return sql<SqlBool>`(${standing} and ${manages})`;
}

export const seesAnnouncement = (viewer: Viewer) =>
  sql<SqlBool>`(${managesAnnouncement(viewer)} or exists (select 1 from "notifications"
    where "notifications"."key" = 'announcement:' || "announcements"."id" and ${seesNotification(viewer)}))`;

export const onAnnouncement = ruleOn(visibleRows('announcements', seesAnnouncement));
export const onManagedAnnouncement = ruleOn(visibleRows('announcements', managesAnnouncement));

const TARGET_CHECKS = { branch: canSeeBranch, group: canSeeGroup, child: canSeeChild };

export const mayAnnounce: AccessRule<RouteInput<'POST /announcements'>> = {
  roles: STAFF,
  async allows(db, actor, { body: { scope, targetId } }) {
    if (actor.role === 'teacher' && scope !== 'group') throw new Problem('forbidden');
    if (scope !== 'institution') return TARGET_CHECKS[scope](db, actor, targetId ?? '');
    if (!actor.allBranches) throw new Problem('forbidden');
    return true;
  },
};
