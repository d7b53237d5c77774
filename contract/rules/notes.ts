import { daysBetween, type CalendarDate } from './time';

export const NOTE_LIMIT = 1000;
export const AWAY_REASONS = ['unwell', 'appointment', 'holiday', 'other'] as const;
export const LONGEST_AWAY_DAYS = 120;

/** Why a parent cannot give notice of these days, if there is a reason. */
export function awayProblem(firstDate: CalendarDate, lastDate: CalendarDate) {
  if (lastDate < firstDate) return 'away_ends_before_start';
  return daysBetween(firstDate, lastDate) >= LONGEST_AWAY_DAYS ? 'away_too_long' : null;
}
