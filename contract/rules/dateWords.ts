import type { Day, Month as MonthIndex } from 'date-fns';
import { az } from 'date-fns/locale/az';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import type { Language } from './language';
import { weekdayOf, type CalendarDate, type Month } from './time';

// Names come from date-fns and never from `Intl`, which lacks Azerbaijani on many devices.
const NAMES = { az: az.localize, en: enUS.localize, ru: ru.localize };
const NO_BREAK = '\u00a0';

export type NameWidth = 'long' | 'short';

/** Azerbaijani and Russian write months and weekdays in lower case inside a sentence. */
const inSentence = (name: string, language: Language) =>
  language === 'en' ? name : name.replace(/^İ/, 'i').toLowerCase();

function monthName(
  month: Month,
  language: Language,
  width: NameWidth,
  context: 'formatting' | 'standalone',
) {
  const index = (Number(month.slice(5, 7)) - 1) as MonthIndex;
  const options = { width: width === 'long' ? 'wide' : 'abbreviated', context } as const;
  return inSentence(NAMES[language].month(index, options), language);
}

/** `mart`, `March`, `март`. */
export const formatMonthName = (month: Month, language: Language, width: NameWidth = 'long') =>
  monthName(month, language, width, 'standalone');

/** `mart 2025`, `March 2025`, `март 2025`. */
export const formatMonth = (month: Month, language: Language) =>
  `${formatMonthName(month, language)} ${month.slice(0, 4)}`;

/** `10 mart`, `10 March`, `10 марта`. */
export const formatDay = (date: CalendarDate, language: Language, width: NameWidth = 'long') =>
  `${Number(date.slice(8))} ${monthName(date, language, width, 'formatting')}`;

export const formatDayWithYear = (date: CalendarDate, language: Language) =>
  `${formatDay(date, language)} ${date.slice(0, 4)}`;

/** `10.03.2025`, the way dates are typed in every language. */
export const formatDateDigits = (date: CalendarDate) => date.split('-').reverse().join('.');

/** `weekday` counts from Monday as 0. Short names start with a capital, since they stand alone. */
export function formatWeekday(weekday: number, language: Language, width: NameWidth = 'long') {
  const day = ((weekday + 1) % 7) as Day;
  if (width === 'long') return inSentence(NAMES[language].day(day, { width: 'wide' }), language);
  const name = NAMES[language].day(day, { width: language === 'en' ? 'abbreviated' : 'short' });
  return capitalise(name, language);
}

/** `Monday, 10 March`. */
export const formatWeekdayAndDay = (
  date: CalendarDate,
  language: Language,
  width: NameWidth = 'long',
) => `${formatWeekday(weekdayOf(date), language, width)}, ${formatDay(date, language)}`;

/** For a month or weekday that starts a heading. */
export const capitalise = (text: string, language: Language) =>
  (language === 'az' && text.startsWith('i') ? 'İ' : text.charAt(0).toUpperCase()) + text.slice(1);

/** A unit's forms for one, for a few (Russian 2–4 and fractions) and for many. */
type Forms = Record<Language, readonly [one: string, few?: string, many?: string]>;

const HOURS: Forms = { az: ['saat'], en: ['h'], ru: ['ч'] };
const MINUTES: Forms = { az: ['dəq'], en: ['min'], ru: ['мин'] };
const YEARS: Forms = { az: ['yaş'], en: ['year', 'years'], ru: ['год', 'года', 'лет'] };
const MONTHS: Forms = { az: ['ay'], en: ['month', 'months'], ru: ['месяц', 'месяца', 'месяцев'] };
const SHORT_YEARS: Forms = { az: ['yaş'], en: ['y'], ru: ['г.', 'г.', 'л.'] };
const SHORT_MONTHS: Forms = { az: ['ay'], en: ['m'], ru: ['мес.'] };

function counted(count: number, forms: Forms, language: Language) {
  const [one, few = one, many = few] = forms[language];
  const last = language === 'ru' && Math.floor((count % 100) / 10) !== 1 ? count % 10 : count;
  const form = last === 1 ? one : last >= 2 && last <= 4 ? few : many;
  return `${count}${NO_BREAK}${form}`;
}

function twoUnits(total: number, per: number, large: Forms, small: Forms, language: Language) {
  const [whole, rest] = [Math.floor(total / per), total % per];
  const parts = whole > 0 ? [counted(whole, large, language)] : [];
  if (rest > 0 || whole === 0) parts.push(counted(rest, small, language));
  return parts.join(' ');
}

/** `1 h 30 min`. */
export const formatDuration = (minutes: number, language: Language) =>
  twoUnits(Math.round(minutes), 60, HOURS, MINUTES, language);

/** `2 years 6 months`, or `2 y 6 m` when short. */
export const formatAge = (months: number, language: Language, width: NameWidth = 'long') =>
  width === 'long'
    ? twoUnits(months, 12, YEARS, MONTHS, language)
    : twoUnits(months, 12, SHORT_YEARS, SHORT_MONTHS, language);

/** Whole months lived by a day. */
export function ageInMonths(birthDate: CalendarDate, on: CalendarDate) {
  const monthsOf = (date: CalendarDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return monthsOf(on) - monthsOf(birthDate) - Number(on.slice(8) < birthDate.slice(8));
}
