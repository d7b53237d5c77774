import { monthOf, shiftMonth } from '@kp/contract/rules/time';
import { readMeta, writeMeta } from '../db/helpers';
import { chunksOf } from '../db/values';
import { chargeMonthsSince } from '../features/payments/charges';
import { transact } from '../live/change';
import type { Job } from './job';

const CHARGED_MONTH = 'chargedMonth';

/** Charges each new month once, and the months that passed while the server was down. */
export const monthlyChargesJob: Job = {
  name: 'monthly charges',
  pattern: '* * * * *',
  async run(context) {
    const { db, clock } = context;
    const today = clock.today();
    const charged = await readMeta(db, CHARGED_MONTH);
    if (charged === monthOf(today)) return;

    const since = charged ? shiftMonth(charged, 1) : undefined;
    const children = await db
      .selectFrom('children')
      .select('id')
      .where('active', '=', true)
      .execute();
    // Short transactions let requests through between them.
    for (const ids of chunksOf(
      children.map(({ id }) => id),
      100,
    )) {
      await transact(context, (change) => chargeMonthsSince(change.db, ids, today, since));
    }
    await writeMeta(db, CHARGED_MONTH, monthOf(today));
  },
};
