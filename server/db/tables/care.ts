import type { CareDetail, CareType } from '@kp/contract/rules/care';
import type { Meal } from '@kp/contract/rules/menu';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';

export interface CareTables {
  careEntries: {
    id: string;
    childId: string;
    /** The institution's day of `at`. */
    date: CalendarDate;
    at: string;
    type: CareType;
    meal: Meal | null;
    /** Halves of a portion eaten (0 to 2), or minutes slept. */
    measure: number | null;
    detail: CareDetail;
    note: string | null;
    authorId: string;
    createdAt: string;
    editedAt: string | null;
  };
  /** A forgotten timer keeps its own date, so readers of a day filter on it. */
  runningNaps: {
    id: string;
    childId: string;
    date: CalendarDate;
    start: ClockTime;
    authorId: string;
    createdAt: string;
  };
}
