import type { CalendarDate } from './time';

type Period = { startDate: CalendarDate; endDate: CalendarDate | null };
type Status = 'active' | 'paused' | 'ended';

/** An enrolment ends by itself once its last day has passed. */
export const enrolmentStatusOn = (enrolment: Period & { status: Status }, date: CalendarDate) =>
  enrolment.endDate && enrolment.endDate < date ? 'ended' : enrolment.status;

export const periodsOverlap = (a: Period, b: Period) =>
  (!a.endDate || b.startDate <= a.endDate) && (!b.endDate || a.startDate <= b.endDate);

const OLDEST_YEARS = 18;

export const isPlausibleBirthDate = (birthDate: CalendarDate, today: CalendarDate) =>
  birthDate <= today && birthDate > `${Number(today.slice(0, 4)) - OLDEST_YEARS}${today.slice(4)}`;
