import { shiftMonth, type Month } from '@kp/contract/rules/time';
import { View } from 'react-native';
import { useFormat } from '../i18n';
import { useKitWords } from '../i18n/words/kit';
import IconButton from './IconButton';
import Text from './Text';

type Props = {
  month: Month;
  onChange: (month: Month) => void;
  /** Adds buttons that step a year. */ years?: boolean;
};

export default function MonthStepper({ month, onChange, years }: Props) {
  const t = useKitWords();
  const format = useFormat();
  const step = (months: number) => () => onChange(shiftMonth(month, months));
  return (
    <View className="flex-row items-center gap-1">
      {years && (
        <IconButton
          icon="chevron-double-left"
          variant="ghost"
          label={t('previousYear')}
          onPress={step(-12)}
        />
      )}
      <IconButton icon="chevron-left" label={t('previousMonth')} onPress={step(-1)} />
      <Text variant="subheading" center aria-live="polite" className="flex-1">
        {format.capitalise(format.month(month))}
      </Text>
      <IconButton icon="chevron-right" label={t('nextMonth')} onPress={step(1)} />
      {years && (
        <IconButton
          icon="chevron-double-right"
          variant="ghost"
          label={t('nextYear')}
          onPress={step(12)}
        />
      )}
    </View>
  );
}
