import type { RosterChild } from '../api/attendance';
import type { CareEntry, NewCareEntry } from '../api/care';
import { isAway } from './attendance';
import { MEAL_TIMES, mealAt, type Care } from './care';
import type { Meal } from './menu';
import { MINUTE_MS, minutesOf, type ClockTime } from './time';

/** `noticed`: a parent said the child is away, and no teacher has made the record yet. */
export type Presence = 'expected' | 'noticed' | 'here' | 'gone' | 'absent' | 'excused';

/** A child who came this long after a meal began has missed it. */
const MEAL_WINDOW_MINUTES = 75;
const NAPS_END = '15:00';
/** A mood or toilet entry this fresh is a colleague's record of the same round. */
const SAME_ROUND_MS = 10 * MINUTE_MS;

export function presenceOf({ attendance, away }: RosterChild): Presence {
  if (!attendance) return away ? 'noticed' : 'expected';
  if (attendance.status !== 'present') return attendance.status;
  return attendance.leftAt ? 'gone' : 'here';
}

export const whoIs = (children: readonly RosterChild[], ...presences: Presence[]) =>
  children.filter((child) => presences.includes(presenceOf(child)));

/** Everyone for whom care would be taken. */
export const mayGetCare = (child: RosterChild) => !isAway(child.attendance?.status);

export const mealOf = (child: RosterChild, meal: Meal) =>
  child.entries.find((entry) => entry.type === 'meal' && entry.detail.meal === meal);

export const hasSlept = (child: RosterChild) => child.entries.some(({ type }) => type === 'sleep');

/** The entry that is due by now and who, of those here, still lacks it. */
export function lackingAt(children: readonly RosterChild[], time: ClockTime) {
  const here = whoIs(children, 'here');
  const hereBy = (minutes: number) =>
    here.filter((child) => minutesOf(child.attendance?.arrivedAt ?? '00:00') <= minutes);
  const meal = mealAt(time);
  const unfed = hereBy(minutesOf(MEAL_TIMES[meal]) + MEAL_WINDOW_MINUTES).filter(
    (child) => !mealOf(child, meal),
  );
  if (time >= MEAL_TIMES[meal] && unfed.length > 0) return { what: meal, children: unfed };
  const unrested = hereBy(minutesOf(NAPS_END)).filter((child) => !child.nap && !hasSlept(child));
  return time >= NAPS_END && unrested.length > 0
    ? { what: 'sleep' as const, children: unrested }
    : null;
}

export type RoundType = 'meal' | 'mood' | 'toilet';

/** One pass over the room: a choice for everyone here, then the exceptions. */
export type Round = {
  type: RoundType;
  meal: Meal;
  everyone: string | null;
  /** By child. A null value leaves the child out; `replaces` is the meal the teacher saw. */
  picks: Record<string, { value: string | null; replaces?: string }>;
};

/** The one word of a meal, mood or toilet entry. */
export function choiceOf(care: Care) {
  if (care.type === 'meal') return care.detail.portion;
  if (care.type === 'mood') return care.detail.mood;
  return care.type === 'toilet' ? care.detail.kind : null;
}

/** What the child already has from this round, perhaps from a colleague. */
export function recordedIn(round: Round, child: RosterChild, nowMs: number): CareEntry | undefined {
  if (round.type === 'meal') return mealOf(child, round.meal);
  return child.entries
    .filter(
      ({ type, at }) => type === round.type && Math.abs(nowMs - Date.parse(at)) < SAME_ROUND_MS,
    )
    .at(-1);
}

/** What a save would record for the child. "Everyone" never doubles or overwrites an entry. */
export function pendingIn(round: Round, child: RosterChild, nowMs: number) {
  if (!mayGetCare(child)) return null;
  const recorded = recordedIn(round, child, nowMs);
  const pick = round.picks[child.id];
  if (!pick) return recorded || presenceOf(child) !== 'here' ? null : round.everyone;
  const isRepeat = round.type === 'meal' && recorded && choiceOf(recorded) === pick.value;
  return isRepeat ? null : pick.value;
}

export function entriesOfRound(
  round: Round,
  children: readonly RosterChild[],
  { at, note, nowMs }: { at: string; note?: string | null; nowMs: number },
) {
  return children.flatMap((child) => {
    const value = pendingIn(round, child, nowMs);
    if (!value) return [];
    const { type, meal } = round;
    const detail = {
      meal: { meal, portion: value },
      mood: { mood: value },
      toilet: { kind: value },
    };
    const recorded = recordedIn(round, child, nowMs);
    const old = recorded?.id === round.picks[child.id]?.replaces ? recorded : undefined;
    // A changed portion keeps the meal's own time and comment.
    const kept = old ? { at: old.at, note: note || old.note, replaces: [old.id] } : { at, note };
    return [{ childId: child.id, type, detail: detail[type], ...kept } as NewCareEntry];
  });
}
