// Days and clock times are the institution's. Nothing here reads the machine's own zone.

/** `YYYY-MM-DD`. Text order is time order. */
export type CalendarDate = `${number}-${number}-${number}`;
/** `HH:mm`. Text order is time order. */
export type ClockTime = string;
/** `YYYY-MM`. */
export type Month = string;
export type LocalTime = { date: CalendarDate; time: ClockTime };

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const midnightMs = (date: CalendarDate) => Date.parse(`${date}T00:00:00Z`);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** What the institution's wall clock and calendar show at an instant. */
export function toLocal(instant: Date | string | number, offsetMinutes: number): LocalTime {
  const shifted = new Date(new Date(instant).getTime() + offsetMinutes * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10) as CalendarDate, time: shifted.slice(11, 16) };
}

export const toInstant = (date: CalendarDate, time: ClockTime, offsetMinutes: number) =>
  new Date(midnightMs(date) + (minutesOf(time) - offsetMinutes) * MINUTE_MS).toISOString();

export const minutesOf = (time: ClockTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const clockTimeOf = (minutes: number): ClockTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const shiftDate = (date: CalendarDate, days: number) =>
  toLocal(midnightMs(date) + days * DAY_MS, 0).date;

export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  (midnightMs(to) - midnightMs(from)) / DAY_MS;

/** 0 is Monday, 6 is Sunday. */
export const weekdayOf = (date: CalendarDate) => (new Date(midnightMs(date)).getUTCDay() + 6) % 7;

export const mondayOf = (date: CalendarDate) => shiftDate(date, -weekdayOf(date));

export const datesFrom = (first: CalendarDate, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(first, index));

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const dayOfMonth = (month: Month, day: number) =>
  `${month}-${twoDigits(day)}` as CalendarDate;

export function shiftMonth(month: Month, months: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export const lastDayOf = (month: Month) => shiftDate(dayOfMonth(shiftMonth(month, 1), 1), -1);

export function isCalendarDate(text: string): text is CalendarDate {
  if (!/^(19|20)\d\d-\d\d-\d\d$/.test(text)) return false;
  const ms = midnightMs(text as CalendarDate);
  return !Number.isNaN(ms) && toLocal(ms, 0).date === text;
}

/** Takes `03.04.2022`, `3/4/22` and `2022-04-03`. The day always comes before the month. */
export function readTypedDate(typed: string): CalendarDate | null {
  const parts = /^(\d{1,4})[\s./-]+(\d{1,2})[\s./-]+(\d{1,4})\.?$/.exec(typed.trim());
  if (!parts) return null;
  const [, first = '', month = '', last = ''] = parts;
  const [year, day] = first.length === 4 ? [first, last] : [last, first];
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** Takes `8:40`, `08.40`, `8 40`, `840` and `8`. */
export function readTypedTime(typed: string): ClockTime | null {
  const parts = /^(\d{1,2}?)(?:[\s:.,-]*(\d{2}))?$/.exec(typed.trim());
  const bareHour = /^\d{1,2}$/.test(typed.trim());
  if (!parts) return null;
  const [hours, minutes] = bareHour ? [Number(typed), 0] : [Number(parts[1]), Number(parts[2])];
  return hours < 24 && minutes < 60 ? clockTimeOf(hours * 60 + minutes) : null;
}
