import type { AttendanceStatus } from '@kp/contract/rules/attendance';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';

export type VisitRow = {
  id: string;
  childId: string;
  date: CalendarDate;
  /** From 0, in the order of the day. */
  position: number;
  arrivedAt: ClockTime;
  arrivalAuthorId: string;
  arrivalCreatedAt: string;
  arrivalEditedAt: string | null;
  leftAt: ClockTime | null;
  pickedUpBy: string | null;
  departureAuthorId: string | null;
  departureCreatedAt: string | null;
  departureEditedAt: string | null;
};

export interface AttendanceTables {
  attendance: {
    id: string;
    childId: string;
    date: CalendarDate;
    status: AttendanceStatus;
    /** The first visit's arrival. A child can be present with no times, and then has no visit. */
    arrivedAt: ClockTime | null;
    /** The last visit's departure: null again once the child is back. */
    leftAt: ClockTime | null;
    pickedUpBy: string | null;
    recordedBy: string;
    updatedAt: string;
    /** New with every write. A tap names the one it saw, so it cannot undo what it never saw. */
    revision: string;
    /** What undoing the latest write restores, if that write was a tap. */
    beforeTap: { status: AttendanceStatus | null; recordedBy: string; visits: VisitRow[] } | null;
  };
  visits: VisitRow;
}
