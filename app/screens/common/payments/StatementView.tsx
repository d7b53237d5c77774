import type { Statement } from '@kp/contract/api/payments';
import { toQepik } from '@kp/contract/rules/money';
import { View } from 'react-native';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import HeroCard from '../../../components/HeroCard';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { usePaymentWords } from '../../../i18n/words/payments';
import MonthCard, { type MonthControls } from './MonthCard';
import SumLines from './SumLines';

/** A child's months, newest first, under each year's totals. */
export default function StatementView({
  statement,
  ...controls
}: MonthControls & { statement: Statement }) {
  const t = usePaymentWords();
  const format = useFormat();
  const { months, years, owed, enrolments } = statement;
  if (months.length === 0)
    return <EmptyState icon="wallet" title={t('emptyTitle')} text={t('emptyText')} />;

  const isSettled = toQepik(owed) === 0;
  const owingHue = months.some((month) => month.late) ? 'red' : 'amber';
  return (
    <>
      <HeroCard
        hue={isSettled ? 'green' : owingHue}
        icon={isSettled ? 'check-decagram' : 'wallet'}
        title={isSettled ? t('settled') : t('owed', { amount: format.money(owed) })}
        subtitle={t('payDay')}
      />
      {years.map((year) => (
        <View key={year.year} className="gap-3">
          <Card hue="gray">
            <Text variant="subheading" level={2}>
              {t('yearTotal', { year: year.year })}
            </Text>
            <SumLines {...year} />
          </Card>
          {months
            .filter(({ month }) => month.startsWith(year.year))
            .map((month) => (
              <MonthCard key={month.month} month={month} enrolments={enrolments} {...controls} />
            ))}
        </View>
      ))}
    </>
  );
}
