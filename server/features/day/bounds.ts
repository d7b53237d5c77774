import { lastLateMonth } from '@kp/contract/rules/billing';
import { USUAL_OVER_DAYS } from '@kp/contract/rules/day';
import {
  datesFrom,
  mondayOf,
  shiftDate,
  type CalendarDate,
  type ClockTime,
} from '@kp/contract/rules/time';
import type { Clock } from '../../platform/clock';

const CLOSED_AHEAD_DAYS = 30;
const NOTICES_AHEAD_DAYS = 366;
const REMEMBERED_DAYS = 64;

function workOut(clock: Clock, date: CalendarDate, today: CalendarDate) {
  const monday = mondayOf(date);
  const instants = new Map<ClockTime, string>();
  return {
    week: datesFrom(monday, 7),
    limits: {
      date,
      today,
      first: monday,
      last: shiftDate(monday, 6),
      startsAt: clock.instantOf(date, '00:00'),
      endsAt: clock.instantOf(shiftDate(date, 1), '00:00'),
      usualFrom: shiftDate(date, -USUAL_OVER_DAYS),
      noticesUntil: date === today ? shiftDate(today, NOTICES_AHEAD_DAYS) : date,
      closedUntil: shiftDate(today, CLOSED_AHEAD_DAYS),
      lateMonth: lastLateMonth(today),
      // Filled in for each request; listed here so that every copy has one shape.
      childId: '',
      userId: '',
      now: '',
    },
    instantOf(time: ClockTime) {
      const instant = instants.get(time) ?? clock.instantOf(date, time);
      instants.set(time, instant);
      return instant;
    },
  };
}

const remembered = new Map<string, ReturnType<typeof workOut>>();

/** The calendar arithmetic around a day. Nearly everyone asks about the same few days. */
export function boundsOf(clock: Clock, date: CalendarDate, today: CalendarDate) {
  const key = date + today + clock.zone;
  if (remembered.size > REMEMBERED_DAYS) remembered.clear();
  const bounds = remembered.get(key) ?? workOut(clock, date, today);
  remembered.set(key, bounds);
  return bounds;
}
