import type { Payment, Statement, StatementMonth } from '@kp/contract/api/payments';
import { payByDate } from '@kp/contract/rules/billing';
import { METHOD_NAMES } from '@kp/contract/rules/billingWords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import StatusPills from './StatusPills';
import SumLines from './SumLines';

const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
} as const;

/** An administrator's controls. */
export type MonthControls = {
  monthActions?: (month: StatementMonth) => ReactNode;
  paymentAction?: (payment: Payment) => ReactNode;
};

type Props = MonthControls & { month: StatementMonth; enrolments: Statement['enrolments'] };

export default function MonthCard({ month, enrolments, monthActions, paymentAction }: Props) {
  const t = usePaymentWords();
  const format = useFormat();
  const name = format.capitalise(format.month(month.month));
  const detailOf = (payment: Payment) =>
    [
      format.dayWithYear(payment.paidAt),
      format.text(METHOD_NAMES[payment.method]),
      format.text(enrolments.find(({ id }) => id === payment.enrolmentId)?.title),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <View role="group" aria-label={name}>
      <Card>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="subheading" level={3} className="grow">
            {name}
          </Text>
          <View className="shrink flex-row flex-wrap gap-1">
            <StatusPills {...month} />
          </View>
        </View>
        <SumLines {...month} />
        {month.status !== 'paid' && !month.late && (
          <Text variant="caption">{t('payBy', { day: format.day(payByDate(month.month)) })}</Text>
        )}
        {month.payments.length > 0 && (
          <View className="-mb-2 border-t border-line">
            {month.payments.map((payment) => (
              <Row
                key={payment.id}
                icon={METHOD_ICONS[payment.method]}
                hue={payment.voidReason ? 'gray' : 'green'}
                title={format.money(payment.amount)}
                subtitle={detailOf(payment)}
                action={!payment.voidReason && paymentAction?.(payment)}
              >
                {payment.voidReason && (
                  <Pill
                    hue="red"
                    icon="cancel"
                    label={t('voided', { reason: payment.voidReason })}
                  />
                )}
              </Row>
            ))}
          </View>
        )}
        {monthActions && (
          <View className="mt-1 flex-row flex-wrap gap-2">{monthActions(month)}</View>
        )}
      </Card>
    </View>
  );
}
