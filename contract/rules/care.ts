import { MEALS, type Meal } from './menu';
import { clockTimeOf, minutesOf, type CalendarDate, type ClockTime, type LocalTime } from './time';

export const CARE_TYPES = ['meal', 'sleep', 'mood', 'toilet'] as const;
/** A portion's place in this list is the number of halves eaten. */
export const PORTIONS = ['none', 'half', 'full'] as const;
export const MOODS = ['happy', 'calm', 'sad', 'upset'] as const;
export const TOILET_KINDS = ['wet', 'soiled', 'potty', 'accident'] as const;
export const LONGEST_NAP_MINUTES = 240;
export const CARE_NOTE_LIMIT = 500;

export type CareType = (typeof CARE_TYPES)[number];
export type Portion = (typeof PORTIONS)[number];
export type Mood = (typeof MOODS)[number];
export type ToiletKind = (typeof TOILET_KINDS)[number];
export type Span = { start: ClockTime; end: ClockTime };

export type Care =
  | { type: 'meal'; detail: { meal: Meal; portion: Portion } }
  | { type: 'sleep'; detail: Span }
  | { type: 'mood'; detail: { mood: Mood } }
  | { type: 'toilet'; detail: { kind: ToiletKind } };
export type CareDetail = Care['detail'];

export const napMinutes = ({ start, end }: Span) => minutesOf(end) - minutesOf(start);

export function sleepProblem(span: Span) {
  if (napMinutes(span) <= 0) return 'sleep_ends_early';
  return napMinutes(span) > LONGEST_NAP_MINUTES ? 'sleep_too_long' : null;
}

type Timer = { date: CalendarDate; start: ClockTime };

/** A timer that has run past the longest nap: only the teacher knows when it really ended. */
export const needsRealEnd = (nap: Timer, now: LocalTime) =>
  nap.date < now.date || napMinutes({ start: nap.start, end: now.time }) > LONGEST_NAP_MINUTES;

/** The time that a running timer has taken up: a minute at least, the longest nap at most. */
export function spanSoFar(nap: Timer, now: LocalTime): Span {
  const ran = needsRealEnd(nap, now) ? LONGEST_NAP_MINUTES : napMinutes({ ...nap, end: now.time });
  return { start: nap.start, end: clockTimeOf(minutesOf(nap.start) + Math.max(ran, 1)) };
}

/** Whether two entries of one child's day cannot both stand. Naps may touch. */
export function clash(a: Care, b: Care) {
  if (a.type === 'meal' && b.type === 'meal') return a.detail.meal === b.detail.meal;
  if (a.type !== 'sleep' || b.type !== 'sleep') return false;
  return a.detail.start < b.detail.end && b.detail.start < a.detail.end;
}

/** The columns that a fortnight's averages are read from. */
export function measuresOf(care: Care) {
  if (care.type === 'meal') {
    return { meal: care.detail.meal, measure: PORTIONS.indexOf(care.detail.portion) };
  }
  return { meal: null, measure: care.type === 'sleep' ? napMinutes(care.detail) : null };
}

/** From when each meal is the one most likely being recorded. */
export const MEAL_TIMES: Record<Meal, ClockTime> = {
  breakfast: '08:30',
  lunch: '11:30',
  snack: '15:15',
};

export const mealAt = (time: ClockTime) =>
  MEALS.filter((meal) => MEAL_TIMES[meal] <= time).at(-1) ?? 'breakfast';
