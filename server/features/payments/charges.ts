import { feesFor } from '@kp/contract/rules/billing';
import { monthOf, shiftMonth, type CalendarDate, type Month } from '@kp/contract/rules/time';
import { lockKeys } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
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

async function chargeMonth(tx: Db, childIds: string[], month: Month, isPast: boolean) {
  const enrolments = await tx
    .selectFrom('enrolments')
    .selectAll()
    .where('childId', 'in', childIds)
    .execute();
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

/**
 * Brings the current month's charge in line with these children's enrolments, unless an
 * administrator set it. With `since`, earlier months that have no charge get one as well.
 */
export async function refreshCharges(
  tx: Db,
  childIds: readonly string[],
  today: CalendarDate,
  since: Month = monthOf(today),
) {
  const current = monthOf(today);
  await lockAccounts(tx, childIds);
  for (const chunk of chunksOf([...new Set(childIds)], 200)) {
    for (let month = since; month < current; month = shiftMonth(month, 1)) {
      await chargeMonth(tx, chunk, month, true);
    }
    await chargeMonth(tx, chunk, current, false);
  }
}
