import { formatMonth } from '@kp/contract/rules/dateWords';
import { fillTemplate, inEveryLanguage } from '@kp/contract/rules/language';
import { formatMoney, fromQepik } from '@kp/contract/rules/money';
import { watchersOf } from '../../access/audience';
import { PAYERS_AND_ADMINS } from '../../access/payments';
import type { Tables } from '../../db/tables/index';
import type { Change } from '../../live/change';
import { readChildName } from './statement';

const RECORDED = {
  az: '{name}: ödəniş qəbul edildi',
  en: '{name}: payment received',
  ru: '{name}: платёж получен',
};
const VOIDED = {
  az: '{name}: ödəniş ləğv edildi',
  en: '{name}: payment voided',
  ru: '{name}: платёж аннулирован',
};
const DETAIL = {
  az: '{month} üçün {amount}',
  en: '{amount} for {month}',
  ru: '{amount} за {month}',
};

export async function emitPaymentsChanged(change: Change, childId: string) {
  const watchers = await watchersOf(change.db, [childId], change.clock.today());
  const allowed = watchers.filter(({ role }) => PAYERS_AND_ADMINS.includes(role));
  change.emit(
    allowed.map(({ userId }) => userId),
    { type: 'payments.changed', childId },
  );
}

/** One Inbox row a payment: voiding rewrites it. */
export async function tellParents(change: Change, payment: Tables['payments']) {
  const { childId } = payment;
  const name = await readChildName(change.db, childId);
  const title = payment.voidedAt ? VOIDED : RECORDED;
  await change.notifyAll('parent', [
    {
      childId,
      kind: 'payment',
      targetRef: 'payments',
      key: `payment:${payment.id}`,
      title: inEveryLanguage((language) => fillTemplate(title[language], { name })),
      body: inEveryLanguage((language) =>
        fillTemplate(DETAIL[language], {
          amount: formatMoney(fromQepik(payment.amount), language),
          month: formatMonth(payment.periodMonth, language),
        }),
      ),
    },
  ]);
  await emitPaymentsChanged(change, childId);
}
