import type { Payment, StatementMonth } from '@kp/contract/api/payments';
import { monthOf, type Month } from '@kp/contract/rules/time';
import { useState } from 'react';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import { useFormat, useToday } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import { useStatement } from '../../../queries/payments';
import StatementView from '../../common/payments/StatementView';
import { useBack, type ScreenProps } from '../../common/routing';
import ChargeForm from './ChargeForm';
import PaymentForm from './PaymentForm';
import VoidForm from './VoidForm';

type OpenForm = { Form: typeof PaymentForm; month: Month } | { voiding: Payment };

export default function ChildPaymentsScreen({ route }: ScreenProps<'ChildPayments'>) {
  const { childId } = route.params;
  const t = usePaymentWords();
  const format = useFormat();
  const offline = useOffline();
  const thisMonth = monthOf(useToday());
  const query = useStatement(childId);
  const statement = query.data;
  const [open, setOpen] = useState<OpenForm>();
  const close = () => setOpen(undefined);

  const monthActions = ({ month, status }: StatementMonth) => {
    const look = { variant: 'secondary', compact: true, disabled: offline } as const;
    const named = { month: format.month(month) };
    return (
      <>
        {status !== 'paid' && (
          <Button
            {...look}
            icon="plus"
            label={t('recordShort')}
            spokenLabel={t('recordFor', named)}
            onPress={() => setOpen({ Form: PaymentForm, month })}
          />
        )}
        <Button
          {...look}
          icon="pencil"
          label={t('chargeShort')}
          spokenLabel={t('chargeFor', named)}
          onPress={() => setOpen({ Form: ChargeForm, month })}
        />
      </>
    );
  };
  const paymentAction = (payment: Payment) => (
    <IconButton
      icon="cancel"
      variant="ghost"
      label={t('voidFor', {
        amount: format.money(payment.amount),
        day: format.day(payment.paidAt),
      })}
      disabled={offline}
      onPress={() => setOpen({ voiding: payment })}
    />
  );
  const oldestUnpaid = statement?.months.filter(({ status }) => status !== 'paid').at(-1);

  return (
    <Page
      onRefresh={query.refetch}
      footer={
        statement && (
          <Button
            icon="plus"
            label={t('record')}
            disabled={offline}
            onPress={() => setOpen({ Form: PaymentForm, month: oldestUnpaid?.month ?? thisMonth })}
          />
        )
      }
    >
      <PageHeader
        title={t('title')}
        eyebrow={statement?.childName}
        onBack={useBack()}
        right={
          <IconButton
            icon="pencil"
            label={t('setCharge')}
            disabled={offline || !statement}
            onPress={() => setOpen({ Form: ChargeForm, month: thisMonth })}
          />
        }
      />
      <QueryView query={query}>
        {(data) => (
          <StatementView
            statement={data}
            monthActions={monthActions}
            paymentAction={paymentAction}
          />
        )}
      </QueryView>
      {open && 'voiding' in open && <VoidForm payment={open.voiding} onClose={close} />}
      {open && 'Form' in open && statement && (
        <open.Form childId={childId} statement={statement} month={open.month} onClose={close} />
      )}
    </Page>
  );
}
