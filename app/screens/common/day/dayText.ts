import type { Day } from '@kp/contract/api/day';
import {
  appetiteOf,
  dayStateOf,
  dayTotalsOf,
  type DayMark,
  type DayState,
} from '@kp/contract/rules/day';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Figure } from '../../../components/HeroCard';
import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';
import type { Format } from '../../../i18n';
import { useDayWords } from '../../../i18n/words/day';
import { useTimelineWords } from '../../../i18n/words/timeline';
import { CARE_ICONS, MOOD_ICONS } from './itemText';

const { t } = useDayWords;
const NOT_RECORDED = '–';

export const STATE_LOOKS = {
  unrecorded: { hue: 'amber', icon: 'clock-outline', short: 'unrecordedShort' },
  unrecordedPast: { hue: 'gray', icon: 'help-circle-outline', short: 'unrecordedShort' },
  ahead: { hue: 'amber', icon: 'calendar-clock', short: 'unrecordedShort' },
  present: { hue: 'green', icon: 'school', short: 'hereShort' },
  here: { hue: 'green', icon: 'school', short: 'hereShort' },
  attended: { hue: 'green', icon: 'school', short: 'hereShort' },
  asleep: { hue: 'indigo', icon: 'sleep', short: 'asleepShort' },
  gone: { hue: 'blue', icon: 'home-heart', short: 'goneShort' },
  absent: { hue: 'red', icon: 'close-circle', short: 'absentShort' },
  excused: { hue: 'violet', icon: 'calendar-check', short: 'excusedShort' },
  closed: { hue: 'gray', icon: 'lock', short: 'closedShort' },
} as const satisfies Record<DayState['name'], { hue: Hue; icon: IconName; short: string }>;

export const MARK_LOOKS = {
  present: { hue: 'green', icon: 'check-circle' },
  absent: { hue: 'red', icon: 'close-circle' },
  excused: { hue: 'violet', icon: 'calendar-check' },
  closed: { hue: 'gray', icon: 'lock' },
  unrecorded: { hue: 'amber', icon: 'help-circle-outline' },
} as const satisfies Record<DayMark, { hue: Hue; icon: IconName }>;

export const describeMark = (mark: DayMark) => ({ ...MARK_LOOKS[mark], label: t(`${mark}Mark`) });

/** `1½`, from a count of half portions. */
export const formatHalves = (halves: number) =>
  `${halves === 1 ? '' : Math.floor(halves / 2)}${halves % 2 ? '½' : ''}`;

function leadSentence(day: Day, state: DayState, format: Format) {
  const { arrivedAt, pickedUpBy } = day.attendance ?? {};
  if (state.name === 'asleep') return arrivedAt && t('hereSentence', { time: arrivedAt });
  if (state.name === 'gone') return pickedUpBy && t('pickedUpSentence', { person: pickedUpBy });
  if (state.name === 'attended') return t('noCheckOutSentence');
  if (state.name === 'closed') return format.text(day.closed?.reason);
  return null;
}

/** The day in a headline, a few whole sentences and four figures. Only what was recorded. */
export function describeDay(day: Day, today: CalendarDate, format: Format) {
  const state = dayStateOf(day, today);
  const { meals, eatenHalves, sleepMinutes, mood, toilets, entries } = dayTotalsOf(day.timeline);
  const duration = sleepMinutes > 0 && format.duration(sleepMinutes);
  const [hours, minutes] = [Math.floor(sleepMinutes / 60), sleepMinutes % 60];
  const shortSleep =
    hours > 0 &&
    minutes > 0 &&
    t('hoursAndMinutes', { hours, minutes: `${minutes}`.padStart(2, '0') });
  const sentences = [
    leadSentence(day, state, format),
    meals > 0 && t(appetiteOf(eatenHalves, meals)),
    duration && t('sleptSentence', { duration }),
    mood && day.date === today && t(`${mood}Sentence`),
    state.name === 'unrecorded' && entries === 0 && t('waitingSentence'),
  ];
  const figures: Figure[] = [
    {
      icon: CARE_ICONS.meal,
      label: t('meals'),
      value: meals ? t('eatenOf', { eaten: formatHalves(eatenHalves), offered: meals }) : '',
    },
    {
      icon: CARE_ICONS.sleep,
      label: t('sleep'),
      value:
        state.name === 'asleep'
          ? format.capitalise(t('asleepShort'))
          : shortSleep || duration || '',
    },
    {
      icon: MOOD_ICONS[mood ?? 'calm'],
      label: t('mood'),
      value: mood ? useTimelineWords.t(mood) : '',
    },
    { icon: CARE_ICONS.toilet, label: t('toilet'), value: toilets },
  ];
  const { hue, icon } = STATE_LOOKS[state.name];
  return {
    hue,
    icon,
    title: t(state.name, { time: state.time ?? '' }),
    subtitle: sentences.filter(Boolean).join(' '),
    figures: entries ? figures.map((one) => ({ ...one, value: one.value || NOT_RECORDED })) : [],
  };
}
