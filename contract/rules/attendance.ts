import { daysBetween, type CalendarDate, type ClockTime, type LocalTime } from './time';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const TAPS = ['checkIn', 'checkOut', 'absent', 'excused'] as const;
export type Tap = (typeof TAPS)[number];

export const CORRECTION_DAYS = 7;
/** The most children in one tap or one save. */
export const BATCH_LIMIT = 200;

export type Visit = { arrivedAt: ClockTime; leftAt: ClockTime | null };

export const mayCorrect = (role: string, date: CalendarDate, today: CalendarDate) =>
  role === 'admin' || daysBetween(date, today) <= CORRECTION_DAYS;

export const isAway = (status?: AttendanceStatus | null) =>
  status === 'absent' || status === 'excused';

/** Such a time is taken, but only after the app has asked. */
export const isLaterToday = (date: CalendarDate, time: ClockTime, now: LocalTime) =>
  date === now.date && time > now.time;

/** The first thing that is out of order in a day's visits. */
export function visitsProblem(visits: readonly Visit[]) {
  for (const [index, visit] of visits.entries()) {
    if (visit.leftAt !== null && visit.leftAt < visit.arrivedAt) {
      return { code: 'left_before_arrival', time: visit.arrivedAt } as const;
    }
    const next = visits[index + 1];
    if (next && (visit.leftAt === null || next.arrivedAt < visit.leftAt)) {
      return { code: 'visits_overlap', time: next.arrivedAt } as const;
    }
  }
  return null;
}
