import type { MonthBalance } from '@kp/contract/api/payments';
import { STATUS_NAMES } from '@kp/contract/rules/billingWords';
import Pill from '../../../components/Pill';
import { useFormat } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';

const LOOKS = {
  paid: { hue: 'green', icon: 'check-circle' },
  partial: { hue: 'amber', icon: 'circle-half-full' },
  overdue: { hue: 'red', icon: 'alert-circle' },
  due: { hue: 'blue', icon: 'clock-outline' },
} as const;

export default function StatusPills({ status, late }: Pick<MonthBalance, 'status' | 'late'>) {
  const t = usePaymentWords();
  const format = useFormat();
  return (
    <>
      <Pill {...LOOKS[status]} label={format.text(STATUS_NAMES[status])} />
      {late && status === 'partial' && (
        <Pill hue="red" icon="clock-alert-outline" label={t('late')} />
      )}
    </>
  );
}
