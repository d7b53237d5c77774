import { toQepik } from '@kp/contract/rules/money';
import { ADMINS } from '../../access/actor';
import { onPayment, PAYERS_AND_ADMINS } from '../../access/payments';
import { onBranch, onChild } from '../../access/rules';
import { endpoint } from '../endpoint';
import { exportCharges } from './export';
import { recordPayment, resetCharge, setCharge, voidPayment } from './ledger';
import { readCharges, readMonthTotals } from './monthList';
import { balanceOf, paymentOut, readStatement } from './statement';

const adminOfChild = onChild<{ params: { id: string } }>(ADMINS, ({ params }) => params.id);
const adminOfBranch = onBranch<{ query: { branchId?: string } }>(
  ADMINS,
  ({ query }) => query.branchId ?? [],
);

export const paymentsEndpoints = [
  endpoint(
    'GET /children/:id/payments',
    onChild(PAYERS_AND_ADMINS, ({ params }) => params.id),
    ({ db, actor, params }) => readStatement(db, actor, params.id),
  ),

  endpoint('PUT /children/:id/charges/:month', adminOfChild, ({ commit, actor, params, body }) =>
    commit(async (change) =>
      balanceOf(
        await setCharge(change, params.id, params.month, toQepik(body.amount)),
        actor.today,
      ),
    ),
  ),

  endpoint('DELETE /children/:id/charges/:month', adminOfChild, async ({ commit, params }) => {
    await commit((change) => resetCharge(change, params.id, params.month));
    return {};
  }),

  endpoint(
    'POST /payments',
    onChild(ADMINS, ({ body }) => body.childId),
    ({ commit, actor, body }) =>
      commit(async (change) => paymentOut(await recordPayment(change, actor.id, body))),
  ),

  endpoint(
    'POST /payments/:id/void',
    onPayment(ADMINS, ({ params }) => params.id),
    ({ commit, params, body }) =>
      commit(async (change) => paymentOut(await voidPayment(change, params.id, body.reason))),
  ),

  endpoint('GET /charges', adminOfBranch, ({ db, actor, query }) =>
    readCharges(db, actor, query, { cursor: query.cursor }),
  ),

  endpoint('GET /charges/totals', adminOfBranch, ({ db, actor, query }) =>
    readMonthTotals(db, actor, query),
  ),

  endpoint('GET /charges/export', adminOfBranch, async ({ db, actor, query, language, reply }) => {
    const csv = await exportCharges(db, actor, query, query.language ?? language);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="payments-${query.month}.csv"`)
      .send(csv);
  }),
];
