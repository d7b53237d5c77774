import { neighbourOf } from '@kp/contract/rules/day';
import { isCalendarDate, type CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useBottomRoom, usePullToRefresh } from '../../components/pageHooks';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useFormat, useLanguage, useToday } from '../../i18n';
import { INBOX_TITLE } from '../../i18n/words/inboxTitle';
import { useShellWords } from '../../i18n/words/shell';
import { useTodayWords } from '../../i18n/words/today';
import { refetchVisible } from '../../queries/client';
import { savedDays, savedWeekOf, useDay, useKeepRecentDays } from '../../queries/day';
import { useChosenChild, type LinkedChild } from '../../stores/chosenChild';
import { useMe } from '../../stores/session';
import ChildSwitcher from '../common/ChildSwitcher';
import DayHero from '../common/day/DayHero';
import NoChildLinked from '../common/NoChildLinked';
import type { ScreenProps } from '../common/routing';
import { useIsWatched } from '../common/useIsWatched';
import ChildChips from './today/ChildChips';
import DayStory from './today/DayStory';
import NeedsYou from './today/NeedsYou';
import Notices from './today/Notices';
import Swipe from './today/Swipe';
import TellTeacher from './today/TellTeacher';
import { useLookedAt } from './today/useLookedAt';
import WeekStrip from './today/WeekStrip';

/** With the rows as its direct children, a phone holds the row being read in place. Browsers do. */
const HOLD_POSITION = { minIndexForVisible: 0 };

type Props = { child: LinkedChild; date: CalendarDate; onDate: (date: CalendarDate) => void };

function ChildDay({ child, date, onDate }: Props) {
  const t = useTodayWords();
  const format = useFormat();
  const inboxTitle = INBOX_TITLE[useLanguage()];
  const { navigate } = useNavigation();
  const today = useToday();
  const isToday = date === today;
  const shown = useDay(child.id, date);
  const day = shown.data;
  // What waits for the parent is the same on every day, so the freshest reply tells it.
  const latest = useDay(child.id, today).data ?? savedDays(child.id)[0];
  const week = savedWeekOf(child.id, date);
  const lookedAt = useLookedAt(child.id, useIsWatched(), isToday ? day?.asOf : undefined);

  return (
    <View className="-mx-5 -mt-4 flex-1">
      <Swipe onStep={(step) => onDate(neighbourOf(date, step, today, week))}>
        <ScrollView
          tabIndex={0}
          // Or a browser takes a swipe to mean "go back".
          className="web:touch-pan-y web:touch-pinch-zoom"
          refreshControl={usePullToRefresh(refetchVisible)}
          maintainVisibleContentPosition={HOLD_POSITION}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-5 pt-4"
          contentContainerStyle={{ paddingBottom: useBottomRoom() + 24 }}
        >
          <PageHeader
            title={child.firstName}
            eyebrow={format.weekdayAndDay(date)}
            right={
              <>
                <IconButton
                  icon="bell-outline"
                  label={inboxTitle}
                  badge={latest?.unreadCount}
                  onPress={() => navigate('Inbox')}
                />
                <ChildSwitcher />
              </>
            }
          />
          <ChildChips chosenId={child.id} />
          <QueryView query={shown} skeleton={<Skeleton block={150} rows={0} />}>
            {(loaded) => <DayHero day={loaded} />}
          </QueryView>
          <TellTeacher
            child={child}
            date={date > today ? date : today}
            phone={latest?.branchPhone}
          />
          {latest && <NeedsYou day={latest} />}
          <Notices childId={child.id} date={date} delivered={day?.notices ?? []} />
          <WeekStrip date={date} week={week} onChange={onDate} />
          {!isToday && (
            <Button
              compact
              variant="secondary"
              icon="calendar-today"
              label={t('backToToday')}
              onPress={() => onDate(today)}
            />
          )}
          {day && <DayStory day={day} lookedAt={lookedAt} onChangeDate={onDate} />}
          {!day && !shown.error && <Skeleton />}
        </ScrollView>
      </Swipe>
    </View>
  );
}

export default function TodayScreen({ route }: ScreenProps<'Today'>) {
  const t = useShellWords();
  const child = useChosenChild();
  const today = useToday();
  const asked = route.params?.date ?? '';
  const { setParams } = useNavigation<{ setParams(params: { date?: CalendarDate }): void }>();
  // No date in the address means today, so an app left open rolls over at midnight.
  useEffect(() => {
    if (asked === today) setParams({ date: undefined });
  }, [asked, today, setParams]);
  useKeepRecentDays(
    useMe().children.map(({ id }) => id),
    today,
  );
  return (
    <Page scroll={!child}>
      {child ? (
        <ChildDay
          child={child}
          date={isCalendarDate(asked) ? asked : today}
          onDate={(date) => setParams({ date: date === today ? undefined : date })}
        />
      ) : (
        <>
          <PageHeader title={t('Today')} />
          <NoChildLinked />
        </>
      )}
    </Page>
  );
}
