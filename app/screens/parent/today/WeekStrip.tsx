import type { WeekDay } from '@kp/contract/api/day';
import { markOf, stripOf } from '@kp/contract/rules/day';
import type { CalendarDate } from '@kp/contract/rules/time';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useFormat, useToday } from '../../../i18n';
import { describeMark } from '../../common/day/dayText';
import DayPicker from './DayPicker';

type Props = {
  date: CalendarDate;
  /** Undefined until any day of this week has been read. */
  week: WeekDay[] | undefined;
  onChange: (date: CalendarDate) => void;
};

export default function WeekStrip({ date: chosen, week, onChange }: Props) {
  const format = useFormat();
  const today = useToday();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1">
      {stripOf(chosen, today, week).map((day) => {
        const mark = week && markOf(day, today);
        const look = mark ? describeMark(mark) : undefined;
        const selected = day.date === chosen;
        const ground = selected ? 'border-amber-to bg-amber-tint' : 'border-mist bg-mist';
        return (
          <Touchable
            key={day.date}
            aria-label={[format.weekdayAndDay(day.date), look?.label].filter(Boolean).join(', ')}
            {...{ 'aria-pressed': selected }}
            accessibilityState={{ selected }}
            onPress={() => onChange(day.date)}
            className={`min-w-9 flex-1 items-center rounded-2xl border py-1.5 ${ground}`}
          >
            <Text
              variant="small"
              weight={day.date === today ? 'black' : 'regular'}
              tone={day.date === today ? 'amber' : 'soft'}
              maxFontSizeMultiplier={1.3}
            >
              {format.weekday(day.date, 'short')}
            </Text>
            <Text variant="subheading" maxFontSizeMultiplier={1.5}>
              {Number(day.date.slice(8))}
            </Text>
            <View className="h-4 justify-center">
              {look && <Icon name={look.icon} size={14} tone={look.hue} />}
            </View>
          </Touchable>
        );
      })}
      <DayPicker date={chosen} onChange={onChange} />
    </View>
  );
}
