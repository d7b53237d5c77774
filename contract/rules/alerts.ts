import type { NotificationKind } from '../api/frames';

/** Which kinds raise a device alert until the user says otherwise. The Inbox always gets all. */
export const DEFAULT_ALERTS: Record<NotificationKind, boolean> = {
  attendance: true,
  care: false,
  note: true,
  message: true,
  media: true,
  announcement: true,
  reminder: true,
  payment: true,
};

export const NOTIFICATION_KINDS = Object.keys(DEFAULT_ALERTS) as NotificationKind[];

const EXCERPT_LENGTH = 160;

/** The start of a text on one line, as an alert shows it. It never cuts a character in half. */
export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start.trimEnd()}…` : start;
}
