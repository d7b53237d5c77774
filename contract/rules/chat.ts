import type { Role } from '../api/values';

type Numbered = { id: string; seq: number };

export const MESSAGE_LIMIT = 4000;

/** Covers a message that was stamped before the last read and committed after it. */
const CATCH_UP_OVERLAP_MS = 60_000;

export const catchUpFrom = (asOf: string) =>
  new Date(Date.parse(asOf) - CATCH_UP_OVERLAP_MS).toISOString();

export const sideOf = (role: Role): 'parent' | 'staff' => (role === 'parent' ? 'parent' : 'staff');

/** Both lists as one, oldest first, with repeats dropped by id. */
export const mergeMessages = <Message extends Numbered>(
  known: readonly Message[],
  arrived: readonly Message[],
) =>
  [...new Map([...known, ...arrived].map((message) => [message.id, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );

/** The newest messages that follow one another, so that what was missed never hides in a gap. */
export function unbrokenTail<Message extends Numbered>(messages: readonly Message[]) {
  const start = messages.findLastIndex(
    (message, index) => messages[index - 1]?.seq !== message.seq - 1,
  );
  return messages.slice(Math.max(start, 0));
}
