import { mondayOf, shiftDate, type CalendarDate } from '@kp/contract/rules/time';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useFormat, type Format } from '../../../i18n';
import { useMenuWords } from '../../../i18n/words/menus';

export const weekName = (date: CalendarDate, format: Format) =>
  [0, 6].map((weekday) => format.day(shiftDate(mondayOf(date), weekday), 'short')).join(' – ');

type Props = { date: CalendarDate; onChange: (date: CalendarDate) => void };

export default function WeekStepper({ date, onChange }: Props) {
  const t = useMenuWords();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => onChange(shiftDate(date, -7))}
      />
      <Text variant="subheading" center aria-live="polite" className="flex-1">
        {weekName(date, format)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => onChange(shiftDate(date, 7))}
      />
    </View>
  );
}
