import type { SignInSlip } from '@kp/contract/api/rosterImport';
import { monthOf, shiftMonth, type Month } from '@kp/contract/rules/time';
import { fullName, sortKeyOf } from '@kp/contract/rules/names';
import { watchersOf } from '../../access/audience';
import { insertMany } from '../../db/helpers';
import { chunksOf } from '../../db/values';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';
import { refreshCharges } from '../payments/charges';
import { tellAccessChanged } from '../people/accessChanges';
import { newAccountRow } from '../people/accounts';
import { newChildRow } from '../people/children';
import { laterMonth, newEnrolmentRow } from '../people/enrolments';
import { newGroupRow } from '../people/groups';
import type { PlannedChild, PlannedGroup } from './matchChildren';
import { feeOf, type Plan } from './plan';

export type Issued = Map<string, { temporaryPassword: string; passwordHash: string }>;

function issuedTo(issued: Issued, login: string) {
  const password = issued.get(login);
  if (!password) throw new Problem('roster_changed');
  return password;
}

export async function writePlan(change: Change, plan: Plan, issued: Issued, billingFrom?: Month) {
  const { db, clock } = change;
  const [createdAt, today] = [clock.now(), clock.today()];
  const groups = new Map(
    plan.newGroups.map((group) => [group, newGroupRow(group.branchId, group.name, createdAt)]),
  );
  const children = new Map(
    plan.children
      .filter(({ knownId }) => !knownId)
      .map((child) => [child, newChildRow(child, createdAt)]),
  );
  const accounts = new Map(
    plan.newParents.map(({ login, displayName }) => {
      const { passwordHash } = issuedTo(issued, login);
      return [
        login,
        newAccountRow({
          role: 'parent',
          login,
          displayName,
          passwordHash,
          language: 'az',
          allBranches: false,
          createdAt,
        }),
      ];
    }),
  );
  const groupIdOf = (group: PlannedGroup) => group.id ?? found(groups.get(group)).id;
  const childIdOf = (child: PlannedChild) => child.knownId ?? found(children.get(child)).id;

  // A roster lists children who came before it was entered, so billing starts next month by default.
  const firstBilled = billingFrom ?? shiftMonth(monthOf(today), 1);
  const enrolments = plan.children.flatMap((child) => {
    if (!child.enrolIn) return [];
    const startDate = child.startDate ?? today;
    const terms = {
      childId: childIdOf(child),
      groupId: groupIdOf(child.enrolIn),
      courseId: null,
      startDate,
      monthlyFee: feeOf(child),
      billingFrom: laterMonth(firstBilled, monthOf(startDate)),
    };
    return [newEnrolmentRow(terms, createdAt)];
  });
  const links = plan.parents.flatMap(({ knownId, login, links: own }) =>
    own
      .filter(({ isNew }) => isNew)
      .map((link) => ({ ...link, parentId: knownId ?? found(accounts.get(login)).id })),
  );

  await insertMany(db, 'groups', [...groups.values()]);
  await insertMany(db, 'children', [...children.values()]);
  await insertMany(db, 'users', [...accounts.values()]);
  await insertMany(db, 'enrolments', enrolments);
  await insertMany(
    db,
    'parentLinks',
    links.map(({ parentId, child, relation }) => ({
      parentId,
      childId: childIdOf(child),
      relation,
      createdAt,
    })),
  );
  for (const chunk of chunksOf(links)) {
    await db
      .insertInto('userBranches')
      .values(chunk.map(({ parentId, child }) => ({ userId: parentId, branchId: child.branchId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const enrolledIds = enrolments.map(({ childId }) => childId);
  if (firstBilled === monthOf(today)) await refreshCharges(db, enrolledIds, today);
  const watchers = await watchersOf(db, enrolledIds, today);
  tellAccessChanged(change, [
    ...watchers.map(({ userId }) => userId),
    ...links.map(({ parentId }) => parentId),
  ]);
}

/** In the order of their groups, as they will be handed out. */
export const slipsOf = (plan: Plan, issued: Issued): SignInSlip[] =>
  plan.newParents
    .map(({ login, displayName, links }) => ({
      login,
      displayName,
      temporaryPassword: issuedTo(issued, login).temporaryPassword,
      children: links.map(({ child }) =>
        [child.group, fullName(child)].filter(Boolean).join(' · '),
      ),
    }))
    .map((slip) => ({ slip, key: sortKeyOf(slip.children[0] ?? '') }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ slip }) => slip);
