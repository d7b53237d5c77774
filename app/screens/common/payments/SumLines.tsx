import type { PaymentSums } from '@kp/contract/api/payments';
import { fromQepik, toQepik } from '@kp/contract/rules/money';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';

/** What was charged, paid and is left, one to a line so that large sums and large text fit. */
export default function SumLines({ due, paid, remainder }: PaymentSums) {
  const t = usePaymentWords();
  const format = useFormat();
  const extra = toQepik(paid) + toQepik(remainder) - toQepik(due);
  const line = (label: string, amount: string, strong = false) => (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="soft">{label}</Text>
      <Text variant={strong ? 'label' : 'body'}>{format.money(amount)}</Text>
    </View>
  );
  return (
    <View className="gap-0.5">
      {line(t('charged'), due)}
      {line(t('paid'), paid)}
      {extra > 0 && line(t('overpaid'), fromQepik(extra))}
      {toQepik(remainder) > 0 && line(t('remainder'), remainder, true)}
    </View>
  );
}
