import { shiftDate, type CalendarDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import { useFormat, useToday } from '../../i18n';
import { useTodayWords } from '../../i18n/words/today';
import { useDay } from '../../queries/day';
import { CARE_ICONS } from '../common/day/itemText';
import Timeline from '../common/day/Timeline';
import ChildPage from './ChildPage';
import DayPicker from './today/DayPicker';
import Stepper from './today/Stepper';
import ZoneNote from './today/ZoneNote';

function CareEntries({ childId, date }: { childId: string; date: CalendarDate }) {
  const t = useTodayWords();
  const title = t(date === useToday() ? 'noCareToday' : 'noCare');
  return (
    <QueryView query={useDay(childId, date)}>
      {(day) => (
        <Timeline careOnly day={day} empty={<EmptyState icon={CARE_ICONS.meal} title={title} />} />
      )}
    </QueryView>
  );
}

export default function CareLogScreen() {
  const t = useTodayWords();
  const format = useFormat();
  const today = useToday();
  const [picked, setPicked] = useState<CalendarDate>();
  const date = picked ?? today;
  const handleDate = (next: CalendarDate) => setPicked(next === today ? undefined : next);
  return (
    <ChildPage title={t('careLog')}>
      {(childId) => (
        <>
          <Stepper
            unit="Day"
            title={format.relativeDay(date)}
            atEnd={date >= today}
            onStep={(step) => handleDate(shiftDate(date, step))}
          >
            <DayPicker date={date} onChange={handleDate} />
          </Stepper>
          <ZoneNote />
          <CareEntries childId={childId} date={date} />
        </>
      )}
    </ChildPage>
  );
}
