import type { RouteInput } from '@kp/contract/api/index';
import { defaultBillingMonth } from '@kp/contract/rules/billing';
import { enrolmentStatusOn, periodsOverlap } from '@kp/contract/rules/enrolments';
import { toQepik, type Money } from '@kp/contract/rules/money';
import { monthOf, shiftDate, type CalendarDate, type Month } from '@kp/contract/rules/time';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { refreshCharges } from '../payments/charges';
import { changingChild } from './accessChanges';
import { childRow, transferChild } from './children';
import { lockPeople } from './rows';

type Enrolment = Tables['enrolments'];
type Place = Pick<Enrolment, 'groupId' | 'courseId'>;
type Terms = Pick<Enrolment, 'childId' | 'startDate' | 'monthlyFee' | 'billingFrom'>;

export const newEnrolmentRow = (terms: Place & Terms, createdAt: string): Enrolment => ({
  ...terms,
  id: newId(),
  endDate: null,
  status: 'active',
  pausedOn: null,
  createdAt,
});

export const groupsWithPrice = (db: Db) =>
  db
    .selectFrom('groups')
    .leftJoin('courses', 'courses.id', 'groups.programmeId')
    .select([
      'groups.id',
      'groups.branchId',
      'groups.name',
      'groups.active',
      'courses.monthlyPrice',
    ]);

async function openPlace(db: Db, { groupId, courseId }: Place) {
  const place = await (groupId
    ? groupsWithPrice(db).where('groups.id', '=', groupId).executeTakeFirstOrThrow()
    : db.selectFrom('courses').selectAll().where('id', '=', courseId).executeTakeFirstOrThrow());
  if (!place.active) throw new Problem('enrolment_closed');
  return place;
}

const feeOr = (typed: Money | undefined, fallback: number | null) =>
  typed === undefined ? (fallback ?? 0) : toQepik(typed);

export const laterMonth = (a: Month, b: Month) => (a > b ? a : b);

async function runningEnrolment(db: Db, id: string, today: CalendarDate) {
  await lockPeople(db);
  const enrolment = await db
    .selectFrom('enrolments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (enrolmentStatusOn(enrolment, today) === 'ended') throw new Problem('enrolment_ended');
  return enrolment;
}

const isCancelled = ({ startDate, endDate }: Enrolment) => endDate !== null && endDate < startDate;

async function save(db: Db, enrolment: Enrolment) {
  const { id, childId, groupId, courseId } = enrolment;
  const others = await db
    .selectFrom('enrolments')
    .selectAll()
    .where('childId', '=', childId)
    .where('id', '<>', id)
    .execute();
  const clashes = (other: Enrolment) =>
    other.groupId === groupId &&
    other.courseId === courseId &&
    !isCancelled(other) &&
    periodsOverlap(other, enrolment);
  if (!isCancelled(enrolment) && others.some(clashes)) throw new Problem('already_enrolled');
  await db
    .insertInto('enrolments')
    .values(enrolment)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(enrolment))
    .execute();
}

/** Runs the write, then renews the charges. Only a newly chosen `billingFrom` reaches into the past. */
const billed = (
  change: Change,
  childId: string,
  billingFrom: Month | undefined,
  work: () => Promise<unknown>,
) =>
  changingChild(change, childId, async () => {
    await work();
    await refreshCharges(change.db, [childId], change.clock.today(), billingFrom);
  });

export async function startEnrolment(change: Change, body: RouteInput<'POST /enrolments'>['body']) {
  const { db, clock } = change;
  const { childId, startDate } = body;
  const ids = { groupId: body.groupId ?? null, courseId: body.courseId ?? null };
  await lockPeople(db);
  const child = await childRow(db, childId);
  const place = await openPlace(db, ids);
  if (!child.active) throw new Problem('child_archived');
  if (place.branchId !== child.branchId)
    throw new Problem('other_branch', { field: ids.groupId ? 'groupId' : 'courseId' });
  const billingFrom = body.billingFrom ?? defaultBillingMonth(startDate, clock.today());
  if (billingFrom < monthOf(startDate))
    throw new Problem('billing_before_start', { field: 'billingFrom' });
  const monthlyFee = feeOr(body.monthlyFee, place.monthlyPrice);
  const enrolment = newEnrolmentRow(
    { ...ids, childId, startDate, billingFrom, monthlyFee },
    clock.now(),
  );
  await billed(change, childId, billingFrom, () => save(db, enrolment));
  return { id: enrolment.id };
}

export async function updateEnrolment(
  change: Change,
  id: string,
  { status, monthlyFee, ...dates }: RouteInput<'PATCH /enrolments/:id'>['body'],
) {
  const today = change.clock.today();
  const before = await runningEnrolment(change.db, id, today);
  const after = { ...before, ...dates, monthlyFee: feeOr(monthlyFee, before.monthlyFee) };
  if (isCancelled(after)) throw new Problem('end_before_start', { field: 'endDate' });
  if (status === 'ended' && !dates.endDate) after.endDate = shiftDate(today, -1);
  if (status === 'active' || status === 'paused') {
    after.status = status;
    after.pausedOn = status === 'paused' ? (before.pausedOn ?? today) : null;
  }
  after.status = enrolmentStatusOn(after, today);
  after.billingFrom = laterMonth(after.billingFrom, monthOf(after.startDate));
  const newBilling = after.billingFrom === before.billingFrom ? undefined : after.billingFrom;
  await billed(change, before.childId, newBilling, () => save(change.db, after));
}

export async function moveEnrolment(
  change: Change,
  id: string,
  { groupId, startDate, monthlyFee }: RouteInput<'POST /enrolments/:id/move'>['body'],
) {
  const { db, clock } = change;
  const today = clock.today();
  const old = await runningEnrolment(db, id, today);
  if (!old.groupId) throw new Problem('group_or_course');
  if (old.groupId === groupId) throw new Problem('already_enrolled', { field: 'groupId' });
  const child = await childRow(db, old.childId);
  const group = await openPlace(db, { groupId, courseId: null });
  const leavesBranch = group.branchId !== child.branchId;
  if (leavesBranch && startDate > today)
    throw new Problem('branch_move_later', { field: 'startDate' });

  const next = newEnrolmentRow(
    {
      childId: child.id,
      groupId,
      courseId: null,
      startDate,
      monthlyFee: feeOr(monthlyFee, group.monthlyPrice ?? old.monthlyFee),
      billingFrom: laterMonth(old.billingFrom, monthOf(startDate)),
    },
    clock.now(),
  );
  const eve = shiftDate(startDate, -1);
  const ended = { ...old, endDate: old.endDate && old.endDate < eve ? old.endDate : eve };
  // A pause and a last day that were already set hold in the new group too.
  const carried = {
    status: old.status,
    pausedOn: old.pausedOn,
    endDate: old.endDate && old.endDate >= startDate ? old.endDate : null,
  };
  await billed(change, child.id, undefined, async () => {
    await save(db, {
      ...ended,
      status: isCancelled(ended) ? 'ended' : enrolmentStatusOn(ended, today),
    });
    if (leavesBranch) await transferChild(change, child, group.branchId);
    await save(db, { ...next, ...carried });
  });
  return { id: next.id };
}
