import type { AwayReason, NoteKind } from '@kp/contract/api/notes';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';

export interface NotesTables {
  notes: {
    id: string;
    childId: string;
    authorId: string;
    clientId: string;
    fromParent: boolean;
    kind: NoteKind;
    /** May be empty on a notice. */
    text: string;
    /** The days that a notice is for; one and the same day on a pick-up. */
    firstDate: CalendarDate | null;
    lastDate: CalendarDate | null;
    reason: AwayReason | null;
    /** Who picks the child up, and about when. */
    person: string | null;
    time: ClockTime | null;
    createdAt: string;
    /** When someone on the other side, family or staff, first read it. */
    readAt: string | null;
  };
  /** Each parent reads for themselves: `upTo` is the `createdAt` of the last note they saw. */
  noteReads: { userId: string; childId: string; upTo: string };
}
