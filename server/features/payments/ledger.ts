import type { RouteInput } from '@kp/contract/api/index';
import { toQepik } from '@kp/contract/rules/money';
import { monthOf, type Month } from '@kp/contract/rules/time';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { emitPaymentsChanged, tellParents } from './alerts';
import { dropEmptyCharges, lockAccounts, refreshCharges } from './charges';

/** Ten million manats, well inside the column's range. */
const MOST_PAID_IN_A_MONTH = 1_000_000_000;

type ChargeRow = Tables['charges'];

async function lockedCharge(db: Db, childId: string, month: Month): Promise<ChargeRow> {
  await lockAccounts(db, [childId]);
  const row = await db
    .selectFrom('charges')
    .selectAll()
    .where((eb) => eb.and({ childId, month }))
    .executeTakeFirst();
  return row ?? { childId, month, amount: 0, paid: 0, edited: false };
}

async function saveCharge(db: Db, charge: ChargeRow) {
  const { childId, month, ...sums } = charge;
  await db
    .insertInto('charges')
    .values(charge)
    .onConflict((conflict) => conflict.columns(['childId', 'month']).doUpdateSet(sums))
    .execute();
  await dropEmptyCharges(db, [childId], month);
}

export async function setCharge(change: Change, childId: string, month: Month, amount: number) {
  const charge = { ...(await lockedCharge(change.db, childId, month)), amount, edited: true };
  await saveCharge(change.db, charge);
  await emitPaymentsChanged(change, childId);
  return charge;
}

export async function resetCharge(change: Change, childId: string, month: Month) {
  const { db, clock } = change;
  const charge = await lockedCharge(db, childId, month);
  if (!charge.edited) return;
  await saveCharge(db, { ...charge, amount: 0, edited: false });
  if (month === monthOf(clock.today())) await refreshCharges(db, [childId], clock.today());
  await emitPaymentsChanged(change, childId);
}

async function checkEnrolment(db: Db, childId: string, id: string) {
  const own = await db
    .selectFrom('enrolments')
    .select('id')
    .where((eb) => eb.and({ id, childId }))
    .executeTakeFirst();
  if (!own) throw new Problem('payment_enrolment_foreign', { field: 'enrolmentId' });
}

export async function recordPayment(
  change: Change,
  recordedBy: string,
  body: RouteInput<'POST /payments'>['body'],
) {
  const { db, clock } = change;
  const { childId, periodMonth, method, paidAt, due, enrolmentId = null } = body;
  const amount = toQepik(body.amount);
  if (paidAt > clock.today()) throw new Problem('payment_in_future', { field: 'paidAt' });
  if (enrolmentId) await checkEnrolment(db, childId, enrolmentId);

  const charge = await lockedCharge(db, childId, periodMonth);
  const paid = charge.paid + amount;
  if (paid > MOST_PAID_IN_A_MONTH) throw new Problem('payment_month_full', { field: 'amount' });
  const setsDue = due !== undefined && charge.amount === 0 && !charge.edited;
  await saveCharge(db, { ...charge, paid, ...(setsDue && { amount: toQepik(due), edited: true }) });

  const payment = await db
    .insertInto('payments')
    .values({
      id: newId(),
      childId,
      enrolmentId,
      periodMonth,
      amount,
      method,
      paidAt,
      recordedBy,
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellParents(change, payment);
  return payment;
}

/** Voiding again changes nothing and keeps the first reason. */
export async function voidPayment(change: Change, id: string, voidReason: string) {
  const { db, clock } = change;
  const voided = await db
    .updateTable('payments')
    .set({ voidedAt: clock.now(), voidReason })
    .where('id', '=', id)
    .where('voidedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!voided)
    return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  const charge = await lockedCharge(db, voided.childId, voided.periodMonth);
  await saveCharge(db, { ...charge, paid: charge.paid - voided.amount });
  await tellParents(change, voided);
  return voided;
}
