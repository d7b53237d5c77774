import { chargeBody } from '@kp/contract/api/payments';
import { monthOf, type Month } from '@kp/contract/rules/time';
import { useState } from 'react';
import { FormMoney } from '../../../components/form';
import { useFormat, useToday } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import { useResetCharge, useSetCharge } from '../../../queries/payments';
import ConfirmedAction from '../records/ConfirmedAction';
import RecordForm from '../records/RecordForm';
import MonthField from './MonthField';
import type { MonthFormProps } from './PaymentForm';

export default function ChargeForm({
  childId,
  statement,
  month: firstMonth,
  onClose,
}: MonthFormProps) {
  const t = usePaymentWords();
  const format = useFormat();
  const save = useSetCharge();
  const reset = useResetCharge();
  const [month, setMonth] = useState(firstMonth);
  const isCurrent = month === monthOf(useToday());
  const chargeIn = (wanted: Month) =>
    statement.months.find((entry) => entry.month === wanted && entry.charged);
  const charge = chargeIn(month);
  const params = { id: childId, month };
  return (
    <RecordForm
      title={t('setCharge')}
      subtitle={statement.childName}
      schema={chargeBody}
      defaults={{ amount: charge?.due ?? '' }}
      onSave={(body) => save.mutateAsync({ params, body })}
      onClose={onClose}
      footer={
        charge?.edited && (
          <ConfirmedAction
            label={t(isCurrent ? 'followEnrolments' : 'removeCharge')}
            message={t('resetText', { amount: format.money(charge.due) })}
            action={() => reset.mutateAsync({ params }).then(onClose)}
          />
        )
      }
    >
      {(form) => (
        <>
          <MonthField
            label={t('month')}
            value={month}
            onChange={(next) => {
              if (form.getValues('amount') === (charge?.due ?? ''))
                form.reset({ amount: chargeIn(next)?.due ?? '' });
              setMonth(next);
            }}
          />
          <FormMoney form={form} name="amount" label={t('amountDue')} hint={t('chargeHint')} />
        </>
      )}
    </RecordForm>
  );
}
