import type { GradeValue } from '@kp/contract/rules/grades';
import type { Translated } from '@kp/contract/rules/language';
import type { CalendarDate } from '@kp/contract/rules/time';

export interface GradesTables {
  subjects: {
    id: string;
    name: Translated;
    active: boolean;
    search: string;
    sortKey: string;
    createdAt: string;
  };
  grades: {
    id: string;
    childId: string;
    subjectId: string;
    date: CalendarDate;
    value: GradeValue;
    comment: string | null;
    /** Its place on the timeline of `date`. */
    at: string;
    authorId: string;
    createdAt: string;
    editedAt: string | null;
  };
}
