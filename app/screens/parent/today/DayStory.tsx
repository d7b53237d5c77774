import type { Day, TimelineItem } from '@kp/contract/api/day';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Pill from '../../../components/Pill';
import SectionHeading from '../../../components/SectionHeading';
import { useFormat, useToday } from '../../../i18n';
import { useTodayWords } from '../../../i18n/words/today';
import { useIsLive } from '../../../services/socket';
import Timeline from '../../common/day/Timeline';
import { share } from '../../common/share';
import DayAhead from './DayAhead';
import { dayAsText } from './shareDay';

type Props = { day: Day; lookedAt?: string; onChangeDate: (date: CalendarDate) => void };

const FIRST_ROWS = 2;

/** The timeline under its heading and tools, and what follows it. */
export default function DayStory({ day, lookedAt, onChangeDate }: Props) {
  const t = useTodayWords();
  const format = useFormat();
  const navigation = useNavigation();
  const isToday = useToday() === day.date;
  const live = useIsLive();
  const { date, child, lastRecordedDate } = day;
  // Another child or day shows its top at once. What lies below the screen follows a frame later.
  const isDrawn = useDeferredValue(child.id + date, '') === child.id + date;

  const actionOf = (item: TimelineItem) => {
    if (item.kind === 'note') return () => navigation.navigate('Notes', { childId: child.id });
    if (item.kind === 'photo')
      return () => navigation.navigate('Album', { albumId: item.albumId, childId: child.id });
    if (item.kind === 'grade')
      return () => navigation.navigate('SubjectGrades', { subjectId: item.subjectId });
    if (item.kind === 'homework')
      return () => navigation.navigate('HomeworkDetail', { homeworkId: item.id });
    return undefined;
  };

  return (
    <>
      <SectionHeading
        title={t('theDay')}
        right={
          <View className="-my-2 flex-row items-center">
            <View className="mr-1">
              {isToday && live && <Pill hue="green" label={t('live')} />}
            </View>
            <IconButton
              variant="ghost"
              icon="chart-bar"
              label={t('weekSummary')}
              onPress={() => navigation.navigate('WeekSummary', { date })}
            />
            {day.timeline.length > 0 && (
              <IconButton
                variant="ghost"
                icon="share-variant"
                label={t('share')}
                onPress={() => share(dayAsText(day))}
              />
            )}
          </View>
        }
      />
      <Timeline
        day={day}
        lookedAt={isToday ? lookedAt : undefined}
        actionOf={actionOf}
        limit={isDrawn ? undefined : FIRST_ROWS}
        empty={<EmptyState icon="weather-sunny" title={t(isToday ? 'emptyToday' : 'emptyDay')} />}
      />
      {isToday && lastRecordedDate && (
        <Button
          variant="secondary"
          icon="history"
          label={t('lastRecorded', { day: format.day(lastRecordedDate) })}
          onPress={() => onChangeDate(lastRecordedDate)}
        />
      )}
      {isDrawn ? <DayAhead day={day} /> : <View className="h-[1200px]" />}
    </>
  );
}
