import type { Branch } from '../api/catalogue';
import {
  daysBetween,
  shiftDate,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type LocalTime,
} from './time';

type Timetable = Pick<Branch, 'hours' | 'closedDays'>;

export const USUAL_HOURS: Branch['hours'] = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
  weekday < 5 ? { opens: '08:00', closes: '19:00' } : null,
);

export const hoursOn = ({ hours, closedDays }: Timetable, date: CalendarDate) =>
  closedDays.some((closed) => closed.date === date) ? null : (hours[weekdayOf(date)] ?? null);

/** `next` is null for a branch that has no opening hours at all. */
export type Opening = { open: true; until: ClockTime } | { open: false; next: LocalTime | null };

/** Whether a branch is open, and when that changes. */
export function openingAt(branch: Timetable, now: LocalTime): Opening {
  const today = hoursOn(branch, now.date);
  if (today && now.time < today.closes) {
    return now.time >= today.opens
      ? { open: true, until: today.closes }
      : { open: false, next: { date: now.date, time: today.opens } };
  }
  // Each closed day can put the next opening off by a week at most.
  for (let ahead = 1; ahead <= 7 * (branch.closedDays.length + 1); ahead++) {
    const date = shiftDate(now.date, ahead);
    const hours = hoursOn(branch, date);
    if (hours) return { open: false, next: { date, time: hours.opens } };
  }
  return { open: false, next: null };
}

function runsOf<Item>(items: Item[], continues: (last: Item, next: Item) => boolean) {
  const runs: { first: Item; last: Item }[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(run.last, item)) run.last = item;
    else runs.push({ first: item, last: item });
  }
  return runs;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Neighbouring weekdays with the same hours, as in "Mon–Fri 08:00–19:00". Closed days are left out. */
export const weeklyRuns = (week: Branch['hours']) =>
  runsOf(
    week.map((hours, weekday) => ({ hours, weekday })),
    (a, b) => isSame(a.hours, b.hours),
  ).flatMap(({ first, last }) =>
    first.hours ? [{ from: first.weekday, to: last.weekday, ...first.hours }] : [],
  );

/** Closed days from today on, with neighbours that share a reason joined. */
export const closedRuns = (days: Branch['closedDays'], today: CalendarDate) =>
  runsOf(
    days.filter((day) => day.date >= today),
    (a, b) => daysBetween(a.date, b.date) === 1 && isSame(a.reason, b.reason),
  ).map(({ first, last }) => ({ from: first.date, to: last.date, reason: first.reason }));
