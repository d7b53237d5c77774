import {
  capitalise,
  formatAge,
  formatDay,
  formatDayWithYear,
  formatDuration,
  formatMonth,
  formatMonthName,
  formatWeekday,
  formatWeekdayAndDay,
  type NameWidth,
} from '@kp/contract/rules/dateWords';
import { pickText, toCapitals, type Language, type Translated } from '@kp/contract/rules/language';
import { formatMoney, type Money } from '@kp/contract/rules/money';
import {
  daysBetween,
  toInstant,
  toLocal,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type Month,
} from '@kp/contract/rules/time';
import { today, useClock, useIsAbroad } from './clock';
import { currentLanguage, useLanguage } from './language';
import { useTimeWords } from './words/time';

type Instant = Date | string | number;

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function formatterFor(language: Language, offsetMinutes: number) {
  const local = (instant: Instant) => toLocal(instant, offsetMinutes);
  const dayNear = (date: CalendarDate) =>
    date.slice(0, 4) === today().slice(0, 4)
      ? formatDay(date, language)
      : formatDayWithYear(date, language);
  const relativeDay = (date: CalendarDate) => {
    const near = NEAR_DAYS[daysBetween(today(), date) + 1];
    return near ? useTimeWords.t(near) : dayNear(date);
  };
  return {
    language,
    /** A translated map, with the fallback order. */
    text: (text: Translated | null | undefined) => pickText(text, language),
    capitals: (text: string) => toCapitals(text, language),
    /** Months and weekdays come in lower case in az and ru; this is for the start of a heading. */
    capitalise: (text: string) => capitalise(text, language),
    money: (money: Money) => formatMoney(money, language),
    /** `10 March`. */
    day: (date: CalendarDate, width?: NameWidth) => formatDay(date, language, width),
    /** `10 March 2025`. */
    dayWithYear: (date: CalendarDate) => formatDayWithYear(date, language),
    /** `Today`, `Yesterday`, `Tomorrow` or the day, with its year when that is not this one. */
    relativeDay,
    /** Takes a date, or a weekday counted from Monday as 0. */
    weekday: (day: CalendarDate | number, width?: NameWidth) =>
      formatWeekday(typeof day === 'number' ? day : weekdayOf(day), language, width),
    /** `Monday, 10 March`. */
    weekdayAndDay: (date: CalendarDate, width?: NameWidth) =>
      formatWeekdayAndDay(date, language, width),
    /** `March 2025`. */
    month: (month: Month) => formatMonth(month, language),
    monthName: (month: Month, width?: NameWidth) => formatMonthName(month, language, width),
    duration: (minutes: number) => formatDuration(minutes, language),
    age: (months: number, width?: NameWidth) => formatAge(months, language, width),
    /** An instant on the institution's clock: `08:40`. */
    time: (instant: Instant) => local(instant).time,
    /** The institution's calendar date at an instant. */
    dateOf: (instant: Instant) => local(instant).date,
    /** The instant at which the institution's clock shows this. */
    instant: (date: CalendarDate, time: ClockTime) => toInstant(date, time, offsetMinutes),
    /** `08:40` today, otherwise `Yesterday, 08:40` or `10 March, 08:40`. */
    moment(instant: Instant) {
      const { date, time } = local(instant);
      return date === today() ? time : `${relativeDay(date)}, ${time}`;
    },
  };
}

export type Format = ReturnType<typeof formatterFor>;

const formats = new Map<string, Format>();

function sharedFormat(language: Language, offsetMinutes: number) {
  const key = `${language} ${offsetMinutes}`;
  const format = formats.get(key) ?? formatterFor(language, offsetMinutes);
  formats.set(key, format);
  return format;
}

const offsetOf = (clock: { offsetMinutes: number }) => clock.offsetMinutes;

export const useFormat = (): Format => sharedFormat(useLanguage(), useClock(offsetOf));

/** For code outside a component. */
export const currentFormat = () =>
  sharedFormat(currentLanguage(), useClock.getState().offsetMinutes);

/** `Baku time` when the device is in another zone, otherwise null. */
export function useZoneNote(): string | null {
  const t = useTimeWords();
  const zone = useClock((clock) => clock.zone);
  if (!useIsAbroad()) return null;
  const city = zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return zone === 'Asia/Baku' ? t('bakuTime') : t('zoneTime', { city });
}
