import { fullName } from '@kp/contract/rules/names';
import { isCalendarDate, shiftDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import { View } from 'react-native';
import PickerButton from '../../components/fields/PickerButton';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Text from '../../components/Text';
import { useFormat, useToday } from '../../i18n';
import { useRosterWords } from '../../i18n/words/roster';
import { refetchVisible } from '../../queries/client';
import { useDay } from '../../queries/day';
import { useChildRecords } from '../../queries/roster';
import { useBack, type ScreenProps } from '../common/routing';
import StaffDay from './StaffDay';

/** One child's day for staff: what the family sees, and the means to add to it and correct it. */
export default function ChildDayScreen({ route: { params } }: ScreenProps<'ChildDay'>) {
  const t = useRosterWords();
  const format = useFormat();
  const today = useToday();
  const [chosen, setChosen] = useState(params.date);
  const date = chosen && isCalendarDate(chosen) ? chosen : today;
  const records = useChildRecords(params.childId, date);
  const day = useDay(params.childId, date);
  const child = useChildRecords(params.childId, today).data;
  // Today is not pinned, so that it rolls over at midnight.
  const show = (next: string) => setChosen(next === today ? undefined : next);
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader title={child ? fullName(child) : t('timeline')} onBack={useBack()} />
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="chevron-left"
          label={t('previousDay')}
          onPress={() => show(shiftDate(date, -1))}
        />
        <Text variant="label" center className="flex-1">
          {format.capitalise(
            date === today ? format.relativeDay(date) : format.weekdayAndDay(date),
          )}
        </Text>
        <PickerButton
          mode="date"
          title={t('day')}
          initial={{ date, time: '12:00' }}
          onPick={show}
        />
        <IconButton
          icon="chevron-right"
          label={t('nextDay')}
          onPress={() => show(shiftDate(date, 1))}
        />
      </View>
      <QueryView query={records}>
        {(line) => (
          <QueryView query={day}>
            {(shown) => <StaffDay key={line.id + date} child={line} day={shown} />}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
