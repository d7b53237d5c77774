import type { Choices, Headcount } from '@kp/contract/api/people';
import { fromQepik } from '@kp/contract/rules/money';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor';
import { enrolledOn, seesBranch } from '../../access/visibility';
import type { Db } from '../../db/tables/index';
import { groupsWithPrice } from './enrolments';
import { indexBy } from './rows';

const withFee = <Offer extends { monthlyPrice: number | null }>(offer: Offer) => ({
  ...offer,
  monthlyFee: offer.monthlyPrice === null ? null : fromQepik(offer.monthlyPrice),
});

const activeGroups = (db: Db, actor: Actor) =>
  groupsWithPrice(db)
    .where('groups.active', '=', true)
    .where(seesBranch(actor, 'groups.branchId'))
    .orderBy('groups.sortKey');

const teacherBranches = (db: Db, actor: Actor) =>
  db
    .selectFrom('users')
    .innerJoin('userBranches', 'userId', 'users.id')
    .select(['id', 'displayName as name', 'branchId'])
    .where('role', '=', 'teacher')
    .where('status', '=', 'active')
    .where(seesBranch(actor, 'userBranches.branchId'))
    .orderBy('sortKey');

export async function readChoices(db: Db, actor: Actor): Promise<Choices> {
  const [branches, groups, courses, teachers] = await Promise.all([
    db
      .selectFrom('branches')
      .select(['id', 'name', 'active'])
      .where(seesBranch(actor, 'branches.id'))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    activeGroups(db, actor).execute(),
    db
      .selectFrom('courses')
      .select(['id', 'branchId', 'title', 'kind', 'monthlyPrice'])
      .where('active', '=', true)
      .where(seesBranch(actor, 'courses.branchId'))
      .orderBy('kind')
      .orderBy('createdAt')
      .execute(),
    teacherBranches(db, actor).execute(),
  ]);
  const postsOf = indexBy(teachers, ({ id }) => id);
  return {
    branches,
    groups: groups.map(withFee),
    courses: courses.map(withFee),
    teachers: teachers
      .filter((teacher) => postsOf(teacher.id)[0] === teacher)
      .map((teacher) => ({
        ...teacher,
        branchIds: postsOf(teacher.id).map(({ branchId }) => branchId),
      })),
  };
}

const PRESENCE = sql<Exclude<keyof Headcount, 'enrolled'>>`case
  when "attendance"."status" is null then 'unrecorded'
  when "attendance"."status" <> 'present' then 'away'
  when "attendance"."leftAt" is null then 'here' else 'left' end`;

function headcountOf(rows: { presence: keyof Headcount; size: number }[]) {
  const headcount: Headcount = { enrolled: 0, here: 0, left: 0, away: 0, unrecorded: 0 };
  for (const { presence, size } of rows) {
    headcount[presence] += size;
    headcount.enrolled += size;
  }
  return headcount;
}

export async function readOverview(db: Db, actor: Actor, branchId?: string) {
  const all = await activeGroups(db, actor).execute();
  const groups = all.filter((group) => !branchId || group.branchId === branchId);
  const ids = groups.map(({ id }) => id);
  const presences = db
    .selectFrom('enrolments')
    .leftJoin('attendance', (join) =>
      join.onRef('attendance.childId', '=', 'enrolments.childId').on('date', '=', actor.today),
    )
    .select(({ fn }) => [
      PRESENCE.as('presence'),
      fn.count<number>('enrolments.childId').distinct().as('size'),
    ])
    .where('groupId', 'in', ids)
    .where(enrolledOn(actor.today))
    .groupBy('presence');
  // A child in two groups counts in each of them, and once in the total.
  const [total, byGroup] =
    ids.length === 0
      ? [[], []]
      : await Promise.all([
          presences.execute(),
          presences.select('groupId').groupBy('groupId').execute(),
        ]);
  const presencesOf = indexBy(byGroup, ({ groupId }) => groupId);
  const [child, teacher, taught] = await Promise.all([
    db
      .selectFrom('children')
      .select('id')
      .where(seesBranch(actor, 'children.branchId'))
      .limit(1)
      .execute(),
    teacherBranches(db, actor).limit(1).execute(),
    activeGroups(db, actor).innerJoin('groupTeachers', 'groupId', 'groups.id').limit(1).execute(),
  ]);
  return {
    date: actor.today,
    attendance: headcountOf(total),
    groups: groups.map((group) => ({ ...group, attendance: headcountOf(presencesOf(group.id)) })),
    hasChildren: child.length > 0,
    hasTeachers: teacher.length > 0,
    hasTaughtGroups: taught.length > 0,
  };
}
