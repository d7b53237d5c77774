import type { DayInBrief } from '@kp/contract/api/day';
import { countMarks, markOf, type DayMark } from '@kp/contract/rules/day';
import { monthOf, type CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import MonthGrid from '../../components/MonthGrid';
import Pill from '../../components/Pill';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useFormat, useToday } from '../../i18n';
import { useDayWords } from '../../i18n/words/day';
import { useTodayWords } from '../../i18n/words/today';
import { useMonth } from '../../queries/day';
import { describeMark } from '../common/day/dayText';
import ChildPage from './ChildPage';
import ZoneNote from './today/ZoneNote';

function DayDetail({ day, mark }: { day: DayInBrief; mark: DayMark }) {
  const t = useTodayWords();
  const notRecorded = useDayWords()('unrecordedMark');
  const format = useFormat();
  const navigation = useNavigation();
  const date = day.date === useToday() ? undefined : day.date;
  const { arrivedAt, leftAt, pickedUpBy } = day.attendance ?? {};
  const present = mark === 'present';
  return (
    <>
      <SectionHeading
        title={format.capitalise(format.weekdayAndDay(day.date))}
        right={<Pill {...describeMark(mark)} />}
      />
      <ZoneNote />
      <RowGroup>
        {present && (
          <Row icon="login" hue="green" title={t('arrival')} trailing={arrivedAt ?? notRecorded} />
        )}
        {present && (
          <Row icon="logout" hue="blue" title={t('departure')} trailing={leftAt ?? notRecorded} />
        )}
        {pickedUpBy ? (
          <Row icon="human-male-child" hue="cyan" title={t('pickedUpBy')} trailing={pickedUpBy} />
        ) : null}
        <Row
          icon="calendar-today"
          title={t('openDay')}
          subtitle={format.text(day.closedReason)}
          onPress={() => navigation.navigate('Today', { date })}
        />
      </RowGroup>
    </>
  );
}

/** Doubles as the key to the calendar's signs. */
function MonthTotals({ days }: { days: DayInBrief[] }) {
  const counts = Object.entries(countMarks(days, useToday())) as [DayMark, number][];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {counts.map(([mark, count]) => {
        const look = describeMark(mark);
        return <Pill key={mark} {...look} label={`${look.label}: ${count}`} />;
      })}
    </View>
  );
}

function AttendanceMonth({ childId }: { childId: string }) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [picked, setPicked] = useState<CalendarDate>();
  const query = useMonth(childId, month);
  const selected = picked ?? today;
  const markedOn = (date: CalendarDate) => {
    const day = query.data?.days.find((one) => one.date === date);
    const mark = day && markOf(day, today);
    return mark ? { day, mark } : null;
  };
  const detail = markedOn(selected);
  return (
    <>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        selected={selected}
        onSelect={setPicked}
        max={today}
        markOf={(date) => {
          const marked = markedOn(date);
          return marked && describeMark(marked.mark);
        }}
      />
      <QueryView query={query}>{({ days }) => <MonthTotals days={days} />}</QueryView>
      {detail && <DayDetail {...detail} />}
    </>
  );
}

export default function AttendanceScreen() {
  return (
    <ChildPage title={useTodayWords()('attendance')}>
      {(childId) => <AttendanceMonth childId={childId} />}
    </ChildPage>
  );
}
