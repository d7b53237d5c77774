import { shiftDate, type CalendarDate } from './time';

export const HOMEWORK_STATES = ['assigned', 'doneAtHome', 'confirmed', 'missed'] as const;
export type HomeworkState = (typeof HOMEWORK_STATES)[number];
export const DONE_STATES: HomeworkState[] = ['doneAtHome', 'confirmed'];

export const HOMEWORK_TABS = ['open', 'done', 'overdue'] as const;
export type HomeworkTab = (typeof HOMEWORK_TABS)[number];

export const HOMEWORK_BODY_LIMIT = 4000;
export const MOST_ATTACHMENTS = 10;
const MISSED_AFTER_DAYS = 7;

/** Work that was due before this date, and is not done, is missed. */
export const missedBefore = (today: CalendarDate) => shiftDate(today, -MISSED_AFTER_DAYS);

export const undoneState = (dueDate: CalendarDate, today: CalendarDate): HomeworkState =>
  dueDate < missedBefore(today) ? 'missed' : 'assigned';

export const isOverdue = (state: HomeworkState, dueDate: CalendarDate, today: CalendarDate) =>
  !DONE_STATES.includes(state) && dueDate < today;
