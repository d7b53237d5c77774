import type { Comparison, Day, TimelineItem, WeekDay } from '../api/day';
import type { Note } from '../api/notes';
import { isAway, type AttendanceStatus } from './attendance';
import { CARE_TYPES, napMinutes, PORTIONS, type CareType, type Mood } from './care';
import {
  datesFrom,
  mondayOf,
  shiftDate,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
} from './time';

export const USUAL_OVER_DAYS = 14;
export const USUAL_NEEDS_DAYS = 5;
/** How far from the average still counts as usual: minutes of a nap, and halves of a portion. */
const USUAL_WITHIN = { sleep: 20, meal: 0.75 };

export type Usual = { days: number; average: number | null };

export function compareWithUsual(
  type: keyof typeof USUAL_WITHIN,
  measure: number,
  usual: Usual | undefined,
): Comparison {
  if (!usual || usual.average === null || usual.days < USUAL_NEEDS_DAYS) return null;
  if (Math.abs(measure - usual.average) <= USUAL_WITHIN[type]) return 'usual';
  return measure < usual.average ? 'less' : 'more';
}

export const isCare = (item: TimelineItem): item is Extract<TimelineItem, { kind: CareType }> =>
  CARE_TYPES.includes(item.kind as CareType);

export const noteItemOf = (note: Note): TimelineItem => ({
  id: note.id,
  kind: 'note',
  at: note.createdAt,
  recordedAt: note.createdAt,
  author: note.authorName,
  comment: note.text || null,
  edited: false,
  note,
});

export type DayState = {
  name:
    | 'unrecorded'
    | 'unrecordedPast'
    | 'ahead'
    | 'closed'
    /** With no times. */
    | AttendanceStatus
    | 'here'
    | 'asleep'
    | 'gone'
    /** A past day that has an arrival and no departure. */
    | 'attended';
  time?: ClockTime;
};

type StateSource = Pick<Day, 'date' | 'attendance' | 'closed' | 'timeline'>;

/** Where the child is. No record is never "absent", and any record wins over "closed". */
export function dayStateOf(day: StateSource, today: CalendarDate): DayState {
  const { status, arrivedAt, leftAt } = day.attendance ?? {};
  if (status && isAway(status)) return { name: status };
  if (leftAt) return { name: 'gone', time: leftAt };
  if (day.date === today) {
    for (const item of day.timeline) {
      if (item.kind === 'sleep' && !item.detail.end) {
        return { name: 'asleep', time: item.detail.start };
      }
    }
  }
  if (arrivedAt) {
    if (day.date < today) return { name: 'attended', time: arrivedAt };
    const latest = day.timeline.find((item) => item.kind === 'arrival');
    return { name: 'here', time: latest?.time ?? arrivedAt };
  }
  if (status) return { name: status };
  if (day.closed && !day.timeline.some(isCare)) return { name: 'closed' };
  if (day.date === today) return { name: 'unrecorded' };
  return { name: day.date < today ? 'unrecordedPast' : 'ahead' };
}

/** Sums a timeline, which is newest first. The mood is the latest one. */
export function dayTotalsOf(timeline: readonly TimelineItem[]) {
  const totals = { entries: 0, meals: 0, eatenHalves: 0, sleepMinutes: 0, toilets: 0 };
  let mood: Mood | undefined;
  for (const item of timeline.filter(isCare)) {
    totals.entries += 1;
    if (item.kind === 'meal') {
      totals.meals += 1;
      totals.eatenHalves += PORTIONS.indexOf(item.detail.portion);
    } else if (item.kind === 'sleep') {
      const { start, end } = item.detail;
      if (end) totals.sleepMinutes += napMinutes({ start, end });
    } else if (item.kind === 'mood') mood ??= item.detail.mood;
    else totals.toilets += 1;
  }
  return { ...totals, mood };
}

export function appetiteOf(eatenHalves: number, meals: number) {
  if (eatenHalves === 0) return 'ateNothing';
  if (eatenHalves === 2 * meals) return 'ateAll';
  if (eatenHalves === meals) return 'ateHalf';
  return eatenHalves > meals ? 'ateMost' : 'ateLittle';
}

export type DayMark = AttendanceStatus | 'closed' | 'unrecorded';

/** A day's sign on the calendar and the week strip. Days after today stay blank. */
export function markOf({ date, open, status }: WeekDay, today: CalendarDate): DayMark | null {
  if (date > today) return null;
  return status ?? (open ? 'unrecorded' : 'closed');
}

export function countMarks(days: readonly WeekDay[], today: CalendarDate) {
  const counts = { present: 0, absent: 0, excused: 0, unrecorded: 0, closed: 0 };
  for (const day of days) {
    const mark = markOf(day, today);
    if (mark) counts[mark] += 1;
  }
  return counts;
}

const WORKING_DAYS = 5;

const isOnStrip = (day: WeekDay, today: CalendarDate) =>
  day.open || day.status !== null || day.date === today;

/** The days that are open or have records, with today and the chosen day. */
export function stripOf(chosen: CalendarDate, today: CalendarDate, week?: readonly WeekDay[]) {
  const days =
    week ??
    datesFrom(mondayOf(chosen), 7).map((date) => ({
      date,
      open: weekdayOf(date) < WORKING_DAYS,
      status: null,
    }));
  return days.filter((day) => day.date === chosen || isOnStrip(day, today));
}

/** Where a swipe leads: the nearest day of the strip, with other weeks taken to be like this one. */
export function neighbourOf(
  chosen: CalendarDate,
  step: 1 | -1,
  today: CalendarDate,
  week?: readonly WeekDay[],
) {
  const strip = stripOf(chosen, today, week);
  const isStop = (date: CalendarDate) =>
    mondayOf(date) === mondayOf(chosen)
      ? strip.some((day) => day.date === date)
      : date === today || weekdayOf(date) < WORKING_DAYS || week?.[weekdayOf(date)]?.open;
  let date = shiftDate(chosen, step);
  while (!isStop(date)) date = shiftDate(date, step);
  return date;
}

/**
 * What was recorded after `lookedAt`. The new items at the top get a line under them, before the
 * item at `lineBefore`. One that was entered late sits among the old, and is marked by itself.
 */
export function newRunOf(
  items: readonly TimelineItem[],
  lookedAt: string | undefined,
  isMine: (item: TimelineItem) => boolean,
) {
  const isNew = (item: TimelineItem) =>
    lookedAt !== undefined && item.recordedAt > lookedAt && !isMine(item);
  const firstOld = items.findIndex((item) => !isNew(item) && !isMine(item));
  // With nothing seen before, everything is new and nothing needs marking.
  if (firstOld < 0) return { lineBefore: null, strays: new Set<string>() };
  const strays = items.slice(firstOld).filter(isNew);
  return {
    lineBefore: items.slice(0, firstOld).some(isNew) ? firstOld : null,
    strays: new Set(strays.map((item) => item.id)),
  };
}
