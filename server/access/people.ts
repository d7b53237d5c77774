import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/tables/index';
import { Problem } from '../platform/errors';
import { ADMINS, type Actor } from './actor';
import { canSeeBranch, ruleOn, visibleRows, type AccessRule } from './rules';
import { administers, seesChild } from './visibility';

/**
 * Whether the account in `users` reaches a branch that passes `test`: one that it was given, or
 * one where it has a child or a group.
 */
const reachesBranch = (test: (column: string) => Expression<SqlBool>) => sql<SqlBool>`(
  exists (select 1 from "userBranches" "ab"
    where "ab"."userId" = "users"."id" and ${test('ab.branchId')})
  or exists (select 1 from "parentLinks" "al" join "children" "ac" on "ac"."id" = "al"."childId"
    where "al"."parentId" = "users"."id" and ${test('ac.branchId')})
  or exists (select 1 from "groupTeachers" "at" join "groups" "ag" on "ag"."id" = "at"."groupId"
    where "at"."teacherId" = "users"."id" and ${test('ag.branchId')}))`;

export const accountInBranch = (branchId: string) =>
  reachesBranch((column) => sql`${sql.ref(column)} = ${branchId}`);

const ALWAYS = sql<SqlBool>`1 = 1`;

/** An administrator sees the accounts that reach one of their branches. */
export const seesAccount = ({ id, allBranches }: Actor) =>
  allBranches
    ? ALWAYS
    : sql<SqlBool>`(not "users"."allBranches" and ${reachesBranch((column) => administers(id, column))})`;

/** Whoever sets an account's login or password can become it, so it must reach no other branch. */
export const managesAccount = (actor: Actor) =>
  actor.allBranches
    ? ALWAYS
    : sql<SqlBool>`(${seesAccount(actor)}
        and not ${reachesBranch((column) => sql`not ${administers(actor.id, column)}`)})`;

/** The accounts among `ids` for which the condition holds. */
export async function accountsWhere(db: Db, ids: string[], condition: Expression<SqlBool>) {
  if (ids.length === 0) return [];
  return db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('id', 'in', ids)
    .where(condition)
    .execute();
}

export const onAccount = <Input>(pick: (input: Input) => string): AccessRule<Input> => ({
  roles: ADMINS,
  allows: async (db, actor, input) =>
    (await accountsWhere(db, [pick(input)], seesAccount(actor))).length === 1,
});

/** Checked inside the write, since a link made meanwhile can put the account out of reach. */
export async function requireManaged(db: Db, actor: Actor, userId: string) {
  const [managed] = await accountsWhere(db, [userId], managesAccount(actor));
  if (!managed) throw new Problem('forbidden');
}

/** Nobody hands out a branch that they do not run themselves. */
export const grantsOwnBranches: AccessRule<{
  body: { branchIds?: string[]; allBranches?: boolean };
}> = {
  roles: ADMINS,
  allows(db, actor, { body }) {
    if (body.allBranches && !actor.allBranches) throw new Problem('forbidden');
    return canSeeBranch(db, actor, body.branchIds ?? []);
  },
};

export const onEnrolment = ruleOn(
  visibleRows('enrolments', (viewer) => seesChild(viewer, 'enrolments.childId')),
);

export const onEnrollableCourse = ruleOn(
  visibleRows('courses', ({ id }) => administers(id, 'courses.branchId')),
);

/** For work that outlasts its request, during which the administrator may have lost the right. */
export async function requireUnchangedReach(db: Db, { id, allBranches }: Actor) {
  const same = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ id, allBranches, status: 'active' }))
    .executeTakeFirst();
  if (!same) throw new Problem('forbidden');
}
