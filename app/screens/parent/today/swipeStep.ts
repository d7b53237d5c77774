import type { ReactNode } from 'react';

export type SwipeProps = { onStep: (step: 1 | -1) => void; children: ReactNode };

const SHORTEST_SWIPE = 60;

/** Leftwards is the next day. Null for a move that is short or mostly up or down. */
export function stepOfSwipe(across: number, down: number) {
  if (Math.abs(across) < Math.max(SHORTEST_SWIPE, 2 * Math.abs(down))) return null;
  return across < 0 ? 1 : -1;
}
