import { feesFor } from '@kp/contract/rules/billing';
import { monthOf, shiftMonth, type CalendarDate, type Month } from '@kp/contract/rules/time';
import { lockKeys } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { chunksOf } from '../../db/values';

/** Every write to a child's charges or payments takes this first. */
export const lockAccounts = (tx: Db, childIds: readonly string[]) =>
  lockKeys(
    tx,
    childIds.map((childId) => `account:${childId}`),
  );

/** Drops the rows that say nothing: none due, none paid, none set. */
export const dropEmptyCharges = (tx: Db, childIds: string[], month: Month) =>
  tx
    .deleteFrom('charges')
    .where('childId', 'in', childIds)
    .where((eb) => eb.and({ month, amount: 0, paid: 0, edited: false }))
    .execute();

type Enrolment = Tables['enrolments'];

async function chargeMonth(
  tx: Db,
  childIds: string[],
  month: Month,
  enrolments: Enrolment[],
  isPast: boolean,
) {
  const rows = childIds.map((childId) => {
    const own = enrolments.filter((enrolment) => enrolment.childId === childId);
    return { childId, month, amount: feesFor(month, own), paid: 0, edited: false };
  });
  await tx
    .insertInto('charges')
    .values(rows)
    .onConflict((conflict) => {
      const update = conflict
        .columns(['childId', 'month'])
        .doUpdateSet((eb) => ({ amount: eb.ref('excluded.amount') }))
        .where('charges.edited', '=', false);
      return isPast ? update.where('charges.amount', '=', 0) : update;
    })
    .execute();
  await dropEmptyCharges(tx, childIds, month);
}

/** Renews the current month's charges, and from `since` fills the earlier months that have none. */
export async function chargeMonthsSince(
  tx: Db,
  childIds: readonly string[],
  today: CalendarDate,
  since: Month = monthOf(today),
  countsInPast: (enrolment: Enrolment) => boolean = () => true,
) {
  const current = monthOf(today);
  await lockAccounts(tx, childIds);
  for (const chunk of chunksOf([...new Set(childIds)], 200)) {
    const enrolments = await tx
      .selectFrom('enrolments')
      .selectAll()
      .where('childId', 'in', chunk)
      .execute();
    for (let month = since; month < current; month = shiftMonth(month, 1)) {
      await chargeMonth(tx, chunk, month, enrolments.filter(countsInPast), true);
    }
    await chargeMonth(tx, chunk, current, enrolments, false);
  }
}

/**
 * Follows an enrolment write. A past `billingFrom` reaches back only for the enrolments billed from
 * then on, since an older one may have been paused in those months.
 */
export const refreshCharges = (
  tx: Db,
  childIds: readonly string[],
  today: CalendarDate,
  billingFrom: Month = monthOf(today),
) =>
  chargeMonthsSince(
    tx,
    childIds,
    today,
    billingFrom,
    (enrolment) => enrolment.billingFrom >= billingFrom,
  );
