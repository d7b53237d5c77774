import type { RouteInput } from '@kp/contract/api/index';
import { isPlausibleBirthDate } from '@kp/contract/rules/enrolments';
import { shiftDate, type CalendarDate } from '@kp/contract/rules/time';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { refreshCharges } from '../payments/charges';
import { changingChild } from './accessChanges';
import { rehomeParents } from './links';
import { childNameColumns, lockPeople, openOn } from './rows';

type NewChild = RouteInput<'POST /children'>['body'];

export const childRow = (db: Db, id: string) =>
  db.selectFrom('children').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const newChildRow = (child: NewChild, createdAt: string): Tables['children'] => ({
  id: newId(),
  firstName: child.firstName,
  lastName: child.lastName,
  birthDate: child.birthDate,
  branchId: child.branchId,
  allergies: child.allergies ?? '',
  photoId: null,
  active: true,
  createdAt,
  ...childNameColumns(child),
});

function requirePlausibleBirth(birthDate: CalendarDate, today: CalendarDate) {
  if (!isPlausibleBirthDate(birthDate, today))
    throw new Problem('birth_date_invalid', { field: 'birthDate' });
}

export async function createChild({ db, clock }: Change, body: NewChild) {
  requirePlausibleBirth(body.birthDate, clock.today());
  const child = newChildRow(body, clock.now());
  await db.insertInto('children').values(child).execute();
  return { id: child.id };
}

/** Their last day was yesterday, so the teachers lose sight of the child at once. */
const endOpenEnrolments = (db: Db, childId: string, today: CalendarDate) =>
  db
    .updateTable('enrolments')
    .set({ status: 'ended', endDate: shiftDate(today, -1) })
    .where('childId', '=', childId)
    .where(openOn(today))
    .execute();

export async function transferChild(
  { db, clock }: Change,
  child: Tables['children'],
  branchId: string,
) {
  await endOpenEnrolments(db, child.id, clock.today());
  await db.updateTable('children').set({ branchId }).where('id', '=', child.id).execute();
  await rehomeParents(db, child.id, child.branchId, branchId);
}

export async function updateChild(
  change: Change,
  id: string,
  { branchId, ...edits }: RouteInput<'PATCH /children/:id'>['body'],
) {
  const { db, clock } = change;
  const today = clock.today();
  await lockPeople(db);
  const child = await childRow(db, id);
  if (edits.birthDate && edits.birthDate !== child.birthDate)
    requirePlausibleBirth(edits.birthDate, today);
  await changingChild(change, id, async () => {
    await db
      .updateTable('children')
      .set({ ...edits, ...childNameColumns({ ...child, ...edits }) })
      .where('id', '=', id)
      .execute();
    if (branchId && branchId !== child.branchId) await transferChild(change, child, branchId);
    if (edits.active === false) await endOpenEnrolments(db, id, today);
    await refreshCharges(db, [id], today);
  });
}
