import { paymentBody, type Statement } from '@kp/contract/api/payments';
import { PAYMENT_METHODS } from '@kp/contract/rules/billing';
import { METHOD_NAMES } from '@kp/contract/rules/billingWords';
import type { Month } from '@kp/contract/rules/time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';
import {
  FormChoice,
  FormDate,
  FormMoney,
  FormSegmented,
  useField,
  type SchemaForm,
} from '../../../components/form';
import { useFormat, useToday } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import { useRecordPayment } from '../../../queries/payments';
import RecordForm from '../records/RecordForm';
import MonthField from './MonthField';

export type MonthFormProps = {
  childId: string;
  statement: Statement;
  month: Month;
  onClose: () => void;
};

type Typed = z.input<typeof paymentBody>;

const chargeOf = (statement: Statement, month: Month) =>
  statement.months.find((entry) => entry.month === month && entry.charged);

function leftToPay(statement: Statement, month: Month) {
  const charge = chargeOf(statement, month);
  return charge && charge.status !== 'paid' ? charge.remainder : '';
}

function PaymentFields({ form, statement }: { form: SchemaForm<Typed>; statement: Statement }) {
  const t = usePaymentWords();
  const format = useFormat();
  const period = useField(form, 'periodMonth');
  const month = period.value as Month;
  const charge = chargeOf(statement, month);
  const handleMonthChange = (next: Month) => {
    // The offered amount follows the month; a typed one stays.
    if (form.getValues('amount') === leftToPay(statement, month))
      form.setValue('amount', leftToPay(statement, next));
    if (chargeOf(statement, next)) form.setValue('due', '');
    period.onChange(next);
  };
  return (
    <>
      <MonthField
        label={t('monthCovered')}
        value={month}
        error={period.error}
        onChange={handleMonthChange}
      />
      {!charge && <FormMoney form={form} name="due" label={t('amountDue')} hint={t('dueHint')} />}
      <FormMoney
        form={form}
        name="amount"
        label={t('amount')}
        hint={charge && t('leftHint', { amount: format.money(charge.remainder) })}
      />
      <FormSegmented
        form={form}
        name="method"
        label={t('method')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: format.text(METHOD_NAMES[value]),
        }))}
      />
      <FormDate form={form} name="paidAt" label={t('paidAt')} />
      {statement.enrolments.length > 1 && (
        <FormChoice
          form={form}
          name="enrolmentId"
          label={t('enrolment')}
          options={[
            { value: '', label: t('wholeMonth') },
            ...statement.enrolments.map(({ id, title, monthlyFee }) => ({
              value: id,
              label: format.text(title),
              detail: format.money(monthlyFee),
            })),
          ]}
        />
      )}
    </>
  );
}

export default function PaymentForm({ childId, statement, month, onClose }: MonthFormProps) {
  const t = usePaymentWords();
  const paidAt = useToday();
  const record = useRecordPayment();
  // One id for the life of the form, so saving again after a lost reply records nothing twice.
  const [clientId] = useState(randomUUID);
  const schema = paymentBody.refine(
    ({ periodMonth, due }) => due !== undefined || chargeOf(statement, periodMonth),
    { path: ['due'], message: 'required' },
  );
  return (
    <RecordForm
      title={t('record')}
      subtitle={statement.childName}
      schema={schema}
      defaults={{
        clientId,
        childId,
        periodMonth: month,
        amount: leftToPay(statement, month),
        due: '',
        method: 'cash',
        paidAt,
        enrolmentId: '',
      }}
      onSave={(body) => record.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => <PaymentFields form={form} statement={statement} />}
    </RecordForm>
  );
}
