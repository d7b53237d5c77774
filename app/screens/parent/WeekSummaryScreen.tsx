import type { DayInBrief } from '@kp/contract/api/day';
import { countMarks } from '@kp/contract/rules/day';
import {
  clockTimeOf,
  isCalendarDate,
  minutesOf,
  mondayOf,
  shiftDate,
  type CalendarDate,
} from '@kp/contract/rules/time';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import { useFormat, useNow, useToday } from '../../i18n';
import { useDayWords } from '../../i18n/words/day';
import { useTodayWords } from '../../i18n/words/today';
import { useWeek } from '../../queries/day';
import { formatHalves } from '../common/day/dayText';
import { CARE_ICONS } from '../common/day/itemText';
import type { ScreenProps } from '../common/routing';
import ChildPage from './ChildPage';
import Stepper from './today/Stepper';
import WeekChart, { type Bar } from './today/WeekChart';
import ZoneNote from './today/ZoneNote';

const CHART_DAY = { from: minutesOf('07:00'), to: minutesOf('20:00') };
const CHART_SLEEP_MINUTES = 150;

const placeOf = (time: string) =>
  Math.min(1, Math.max(0.01, (minutesOf(time) - CHART_DAY.from) / (CHART_DAY.to - CHART_DAY.from)));

const sumOf = (days: DayInBrief[], key: 'meals' | 'eatenHalves' | 'sleepMinutes') =>
  days.reduce((sum, day) => sum + day[key], 0);

/** Today's bar grows until the child leaves. A past day without a check-out gets no length. */
function stayOf({ date, attendance }: DayInBrief, now: ReturnType<typeof useNow>): Bar | null {
  if (!attendance) return null;
  const { status, arrivedAt, leftAt } = attendance;
  if (!arrivedAt) {
    const sign = status === 'present' ? '+' : '×';
    return { to: 0, lines: [sign], spoken: useDayWords.t(`${status}Mark`) };
  }
  const lines = leftAt ? [arrivedAt, leftAt] : [arrivedAt];
  const until = leftAt ?? (date === now.date ? now.time : arrivedAt);
  return { from: placeOf(arrivedAt), to: placeOf(until), lines };
}

function WeekCharts({ week }: { week: DayInBrief[] }) {
  const t = useTodayWords();
  const names = useDayWords();
  const format = useFormat();
  const now = useNow();
  const { present, absent, excused } = countMarks(week, now.date);
  const hasRecords = (day: DayInBrief) => day.status || day.meals || day.sleepMinutes;
  if (!week.some(hasRecords)) return <EmptyState icon="chart-bar" title={t('emptyWeek')} />;

  const days = week.filter((day) => day.open || hasRecords(day));
  const napDays = days.filter((day) => day.sleepMinutes > 0);
  const longestSleep = Math.max(CHART_SLEEP_MINUTES, ...days.map((day) => day.sleepMinutes));
  const duration = format.duration(sumOf(days, 'sleepMinutes') / (napDays.length || 1));
  const meals = sumOf(days, 'meals');
  const percent = Math.round((50 * sumOf(days, 'eatenHalves')) / meals);
  return (
    <>
      <ZoneNote />
      <WeekChart
        title={t('attendance')}
        subtitle={t('attendedOf', { present, recorded: present + absent + excused })}
        icon="calendar-check"
        hue="green"
        days={days}
        barOf={(day) => stayOf(day, now)}
      />
      <WeekChart
        title={names('sleep')}
        subtitle={napDays.length > 0 ? t('averageSleep', { duration }) : undefined}
        icon={CARE_ICONS.sleep}
        hue="indigo"
        days={days}
        barOf={({ sleepMinutes }) =>
          sleepMinutes === 0
            ? null
            : {
                to: sleepMinutes / longestSleep,
                lines: [clockTimeOf(sleepMinutes).replace(/^0/, '')],
                spoken: format.duration(sleepMinutes),
              }
        }
      />
      <WeekChart
        title={names('meals')}
        subtitle={meals > 0 ? t('eatenShare', { percent }) : undefined}
        icon={CARE_ICONS.meal}
        hue="amber"
        days={days}
        barOf={({ meals: offered, eatenHalves }) =>
          offered === 0
            ? null
            : {
                to: eatenHalves / (2 * offered),
                lines: [names('eatenOf', { eaten: formatHalves(eatenHalves), offered })],
              }
        }
      />
    </>
  );
}

function Week({ childId, monday }: { childId: string; monday: CalendarDate }) {
  return (
    <QueryView query={useWeek(childId, monday)}>
      {({ days }) => <WeekCharts week={days} />}
    </QueryView>
  );
}

export default function WeekSummaryScreen({ route }: ScreenProps<'WeekSummary'>) {
  const t = useTodayWords();
  const format = useFormat();
  const today = useToday();
  const asked = route.params?.date ?? '';
  const [monday, setMonday] = useState(mondayOf(isCalendarDate(asked) ? asked : today));
  return (
    <ChildPage title={t('weekSummary')}>
      {(childId) => (
        <>
          <Stepper
            unit="Week"
            title={`${format.day(monday, 'short')} – ${format.day(shiftDate(monday, 6), 'short')}`}
            atEnd={monday >= mondayOf(today)}
            onStep={(step) => setMonday(shiftDate(monday, 7 * step))}
          />
          <Week childId={childId} monday={monday} />
        </>
      )}
    </ChildPage>
  );
}
