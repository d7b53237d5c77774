import { monthOf } from '@kp/contract/rules/time';
import { useFormat, useToday } from '../../i18n';
import { usePaymentWords } from '../../i18n/words/payments';
import { useStatement } from '../../queries/payments';
import { useChosenChild } from '../../stores/chosenChild';
import type { TileStatus } from '../common/extensions';

export default function usePaymentsTile(): TileStatus {
  const t = usePaymentWords();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const { data } = useStatement(useChosenChild()?.id);
  if (!data?.months.length) return {};
  const [unpaid, ...others] = data.months.filter(
    ({ month, status }) => status !== 'paid' && month <= thisMonth,
  );
  const amount = format.money(data.owed);
  if (!unpaid) return { subtitle: t('settled') };
  if (others.length > 0) return { subtitle: t('owed', { amount }) };
  return {
    subtitle: t('tileLeft', { month: format.capitalise(format.monthName(unpaid.month)), amount }),
  };
}
