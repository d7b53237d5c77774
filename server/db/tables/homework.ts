import type { HomeworkState } from '@kp/contract/rules/homework';
import type { CalendarDate } from '@kp/contract/rules/time';

export interface HomeworkTables {
  homework: {
    id: string;
    groupId: string;
    title: string;
    body: string;
    dueDate: CalendarDate;
    authorId: string;
    createdAt: string;
    editedAt: string | null;
  };
  /** The task's dates are repeated here, so that one child's lists read one index range. */
  homeworkStatuses: {
    homeworkId: string;
    childId: string;
    state: HomeworkState;
    dueDate: CalendarDate;
    assignedAt: string;
    updatedAt: string;
  };
  homeworkFiles: { publicId: string; homeworkId: string };
}
