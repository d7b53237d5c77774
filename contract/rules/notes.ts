import { daysBetween, type CalendarDate, type ClockTime } from './time';

export const NOTE_LIMIT = 1000;
export const AWAY_REASONS = ['unwell', 'appointment', 'holiday', 'other'] as const;
export const LONGEST_AWAY_DAYS = 120;

/** Why a parent cannot give notice of these days, if there is a reason. */
export function awayProblem(firstDate: CalendarDate, lastDate: CalendarDate) {
  if (lastDate < firstDate) return 'away_ends_before_start';
  return daysBetween(firstDate, lastDate) >= LONGEST_AWAY_DAYS ? 'away_too_long' : null;
}

type Reason = (typeof AWAY_REASONS)[number];

export type NoteDraft = { text: string } & (
  | { kind?: 'text' }
  | { kind: 'away'; firstDate: CalendarDate; lastDate: CalendarDate; reason: Reason }
  | { kind: 'pickup'; date: CalendarDate; person: string; time?: ClockTime | null }
);

/** The one shape in which every kind of note is stored and shown. */
export function noteColumnsOf(draft: NoteDraft) {
  const plain = { firstDate: null, lastDate: null, reason: null, person: null, time: null };
  const { text } = draft;
  if (draft.kind === 'away') {
    const { kind, firstDate, lastDate, reason } = draft;
    return { ...plain, kind, text, firstDate, lastDate, reason };
  }
  if (draft.kind === 'pickup') {
    const { kind, date, person, time = null } = draft;
    return { ...plain, kind, text, firstDate: date, lastDate: date, person, time };
  }
  return { ...plain, kind: 'text' as const, text };
}

const EXCERPT_LENGTH = 160;

/** The start of a note, on one line. */
export function excerptOf(text: string) {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}
