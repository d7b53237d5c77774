import {
  datesFrom,
  dayOfMonth,
  daysBetween,
  lastDayOf,
  mondayOf,
  monthOf,
  type CalendarDate,
  type Month,
} from '@kp/contract/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';
import { useFormat, useToday } from '../i18n';
import Icon, { type IconName } from './Icon';
import MonthStepper from './MonthStepper';
import Text from './Text';
import Touchable from './Touchable';

/** A day's colour, its sign under the number, and the words that say the same aloud. */
export type DayMark = { hue?: Hue; icon?: IconName; label?: string };

type Props = {
  month: Month;
  /** Without it the month's name and arrows are left out. */
  onMonthChange?: (month: Month) => void;
  years?: boolean;
  selected?: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  min?: CalendarDate;
  max?: CalendarDate;
  markOf?: (date: CalendarDate) => DayMark | null | undefined;
  /** Drawn under the day's number. */
  renderDay?: (date: CalendarDate) => ReactNode;
};

/** A Monday-first month. */
export default function MonthGrid({
  month,
  onMonthChange,
  years,
  selected,
  onSelect,
  min,
  max,
  markOf,
  renderDay,
}: Props) {
  const format = useFormat();
  const today = useToday();
  const first = mondayOf(dayOfMonth(month, 1));
  const weekCount = Math.ceil((daysBetween(first, lastDayOf(month)) + 1) / 7);
  const dates = datesFrom(first, weekCount * 7);

  const renderCell = (date: CalendarDate) => {
    if (monthOf(date) !== month) return <View key={date} className="flex-1" />;
    const { hue, icon, label } = markOf?.(date) ?? {};
    const chosen = date === selected;
    const outline = chosen
      ? 'border-ink'
      : date === today
        ? 'border-amber-to'
        : 'border-transparent';
    const ground = hue ?? (chosen ? 'amber' : undefined);
    return (
      <Touchable
        key={date}
        aria-label={[format.weekdayAndDay(date), label].filter(Boolean).join(', ')}
        {...{ 'aria-pressed': chosen }}
        accessibilityState={{ selected: chosen }}
        disabled={Boolean((min && date < min) || (max && date > max))}
        onPress={() => onSelect(date)}
        className="flex-1 p-0.5"
      >
        <View
          className={`min-h-11 grow items-center justify-center rounded-xl border-2 ${outline}`}
          style={ground && { backgroundColor: HUES[ground].tint }}
        >
          <Text variant="label" tone={ground ?? 'ink'} maxFontSizeMultiplier={1.5}>
            {Number(date.slice(8))}
          </Text>
          {markOf && (
            <View className="h-4">
              {icon && <Icon name={icon} size={14} tone={hue ?? 'muted'} />}
            </View>
          )}
          {renderDay?.(date)}
        </View>
      </Touchable>
    );
  };

  return (
    <View className="gap-3">
      {onMonthChange && <MonthStepper month={month} onChange={onMonthChange} years={years} />}
      <View className="-mx-3.5">
        <View aria-hidden className="mb-1 flex-row">
          {dates.slice(0, 7).map((date) => (
            <Text
              key={date}
              variant="small"
              tone="muted"
              center
              maxFontSizeMultiplier={1.3}
              className="flex-1"
            >
              {format.capitalise(format.weekday(date, 'short'))}
            </Text>
          ))}
        </View>
        {Array.from({ length: weekCount }, (_, week) => (
          <View key={week} className="flex-row">
            {dates.slice(week * 7, week * 7 + 7).map(renderCell)}
          </View>
        ))}
      </View>
    </View>
  );
}
