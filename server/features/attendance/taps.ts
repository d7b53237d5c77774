import type { Tap } from '@kp/contract/rules/attendance';
import type { ClockTime } from '@kp/contract/rules/time';
import type { StoredDay } from './reads';
import type { Draft } from './save';
import { newVisit, withDeparture, type Stamp } from './visits';

type Tapped = { tap: Tap; time: ClockTime; pickedUpBy?: string | null };

function outcomeOf(before: StoredDay | null, stamp: Stamp, { tap, time, pickedUpBy }: Tapped) {
  const visits = before?.visits ?? [];
  const open = visits.find((visit) => visit.leftAt === null);
  if (tap === 'checkIn') {
    return open ? null : { status: 'present' as const, visits: [...visits, newVisit(stamp, time)] };
  }
  if (tap === 'checkOut') {
    if (!open) return null;
    const closed = withDeparture(open, stamp, { leftAt: time, pickedUpBy });
    return { status: 'present' as const, visits: [...visits.slice(0, -1), closed] };
  }
  // Wiping a visit takes a typed correction, never a tap.
  return before?.status === 'present' || before?.status === tap ? null : { status: tap, visits };
}

/** What a tap makes of a day, or nothing when the day is not in a state to take it. */
export function afterTap(
  before: StoredDay | null,
  stamp: Stamp,
  tapped: Tapped,
): Draft | undefined {
  const outcome = outcomeOf(before, stamp, tapped);
  if (!outcome) return undefined;
  const { status = null, visits = [], recordedBy = stamp.authorId } = before ?? {};
  return { ...outcome, beforeTap: { status, visits, recordedBy } };
}
