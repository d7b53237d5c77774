import type { Day } from '@kp/contract/api/day';
import { daysBetween } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import { useFormat, useToday } from '../../../i18n';
import { useTimelineWords } from '../../../i18n/words/timeline';
import { useTodayWords } from '../../../i18n/words/today';
import { dotted } from '../../common/day/itemText';

const MEAL_ICONS = { breakfast: 'coffee', lunch: 'bowl-mix', snack: 'food-apple' } as const;
const DUE_SOON = ['homeworkDueToday', 'homeworkDueTomorrow'] as const;

function ComingUp({ day: { homeworkDue, nextEvent, nextClosedDay } }: { day: Day }) {
  const t = useTodayWords();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  if (homeworkDue.length === 0 && !nextEvent && !nextClosedDay) return null;
  return (
    <>
      <SectionHeading title={t('comingUp')} />
      <RowGroup>
        {homeworkDue.map(({ id, title, dueDate }) => (
          <Row
            key={id}
            icon="book-open-variant"
            hue="blue"
            title={title}
            subtitle={t(DUE_SOON[daysBetween(today, dueDate)] ?? 'homeworkDue', {
              day: format.day(dueDate),
            })}
            onPress={() => navigation.navigate('HomeworkDetail', { homeworkId: id })}
          />
        ))}
        {nextEvent && (
          <Row
            icon="calendar-star"
            hue="violet"
            title={format.text(nextEvent.title)}
            subtitle={dotted(
              `${format.relativeDay(format.dateOf(nextEvent.startsAt))}, ${format.time(nextEvent.startsAt)}`,
              nextEvent.place,
            )}
            onPress={() => navigation.navigate('EventDetail', { eventId: nextEvent.id })}
          />
        )}
        {nextClosedDay && (
          <Row
            icon="lock"
            hue="gray"
            title={t('closedOn', { day: format.weekdayAndDay(nextClosedDay.date) })}
            subtitle={format.text(nextClosedDay.reason)}
          />
        )}
      </RowGroup>
    </>
  );
}

/** Below the timeline: the day's menu and, on today, what is coming up. */
export default function DayAhead({ day }: { day: Day }) {
  const t = useTodayWords();
  const mealName = useTimelineWords();
  const format = useFormat();
  const navigation = useNavigation();
  const isToday = useToday() === day.date;
  return (
    <>
      {day.menu && <SectionHeading title={t('menu')} />}
      {day.menu && (
        <RowGroup>
          {day.menu.meals.map(({ meal, items }) => (
            <Row
              key={meal}
              icon={MEAL_ICONS[meal]}
              title={mealName(meal)}
              subtitle={format.text(items)}
              onPress={isToday ? () => navigation.navigate('Menu') : undefined}
            />
          ))}
        </RowGroup>
      )}
      {isToday && <ComingUp day={day} />}
    </>
  );
}
