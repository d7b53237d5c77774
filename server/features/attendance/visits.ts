import type { AttendanceChange } from '@kp/contract/api/attendance';
import type { ClockTime } from '@kp/contract/rules/time';
import type { VisitRow } from '../../db/tables/attendance';
import { newId } from '../../db/values';
import { Problem } from '../../platform/errors';
import type { ChildDay } from '../care/dayWrites';

/** Who writes to which day, and when. */
export type Stamp = ChildDay & { authorId: string; now: string };

const NOT_LEFT = {
  leftAt: null,
  pickedUpBy: null,
  departureAuthorId: null,
  departureCreatedAt: null,
  departureEditedAt: null,
};

export const newVisit = (
  { childId, date, authorId, now }: Stamp,
  arrivedAt: ClockTime,
): VisitRow => ({
  id: newId(),
  childId,
  date,
  position: 0,
  arrivedAt,
  arrivalAuthorId: authorId,
  arrivalCreatedAt: now,
  arrivalEditedAt: null,
  ...NOT_LEFT,
});

function withArrival(visit: VisitRow, { now }: Stamp, arrivedAt = visit.arrivedAt): VisitRow {
  return arrivedAt === visit.arrivedAt ? visit : { ...visit, arrivedAt, arrivalEditedAt: now };
}

export function withDeparture(
  visit: VisitRow,
  { authorId, now }: Stamp,
  change: Pick<AttendanceChange, 'leftAt' | 'pickedUpBy'>,
): VisitRow {
  const { leftAt = visit.leftAt } = change;
  if (leftAt === null) {
    if (change.pickedUpBy) throw new Problem('departure_required', { field: 'leftAt' });
    return { ...visit, ...NOT_LEFT };
  }
  const pickedUpBy = change.pickedUpBy === undefined ? visit.pickedUpBy : change.pickedUpBy || null;
  if (leftAt === visit.leftAt && pickedUpBy === visit.pickedUpBy) return visit;
  const signature = visit.leftAt
    ? { departureEditedAt: now }
    : { departureAuthorId: authorId, departureCreatedAt: now };
  return { ...visit, leftAt, pickedUpBy, ...signature };
}

/** The visits after a typed correction of one of them, or of the day's two ends. */
export function correctedVisits(before: VisitRow[], stamp: Stamp, change: AttendanceChange) {
  const { status, arrivedAt, leftAt, pickedUpBy, visitId } = change;
  if (status !== 'present') {
    if (!arrivedAt && !leftAt && !pickedUpBy) return [];
    throw new Problem('away_has_no_times', { field: 'status' });
  }
  if (visitId && !before.some(({ id }) => id === visitId)) throw new Problem('record_changed');
  const visits = before.length === 0 && arrivedAt ? [newVisit(stamp, arrivedAt)] : before;
  if (visits.length === 0 || arrivedAt === null) {
    if (!leftAt && !pickedUpBy && visits.length <= 1) return [];
    throw new Problem('arrival_required', { field: 'arrivedAt' });
  }
  const [firstId, lastId] = [visitId ?? visits[0]?.id, visitId ?? visits.at(-1)?.id];
  return visits
    .map((visit) => (visit.id === firstId ? withArrival(visit, stamp, arrivedAt) : visit))
    .map((visit) => (visit.id === lastId ? withDeparture(visit, stamp, change) : visit));
}
