import type { NotificationKind, TargetRef } from '@kp/contract/api/frames';
import type { Role } from '@kp/contract/api/values';
import type { Language, Translated } from '@kp/contract/rules/language';
import type { CalendarDate, Month } from '@kp/contract/rules/time';

/** Filled by `nameColumns`, so that search and order are the same on every engine. */
type Named = { search: string; sortKey: string };
type Created = { id: string; createdAt: string };

export interface PeopleTables {
  meta: { key: string; value: string };
  users: Created &
    Named & {
      role: Role;
      login: string;
      displayName: string;
      passwordHash: string;
      mustChangePassword: boolean;
      status: 'active' | 'disabled';
      language: Language;
      allBranches: boolean;
    };
  userBranches: { userId: string; branchId: string };
  tokens: {
    hash: string;
    userId: string;
    sessionId: string;
    kind: 'access' | 'refresh';
    generation: number;
    expiresAt: string;
  };
  children: Created &
    Named & {
      firstName: string;
      lastName: string;
      birthDate: CalendarDate;
      branchId: string;
      photoId: string | null;
      allergies: string;
      active: boolean;
    };
  parentLinks: { parentId: string; childId: string; relation: string; createdAt: string };
  /** Links that an administrator removed, which an import must not bring back. */
  removedLinks: { childId: string; parentId: string };
  groups: Created &
    Named & { branchId: string; name: string; programmeId: string | null; active: boolean };
  groupTeachers: { teacherId: string; groupId: string };
  enrolments: Created & {
    childId: string;
    groupId: string | null;
    courseId: string | null;
    startDate: CalendarDate;
    /** The last day in the group or course. */
    endDate: CalendarDate | null;
    status: 'active' | 'paused' | 'ended';
    /** The first day of the pause, while the enrolment is paused. */
    pausedOn: CalendarDate | null;
    monthlyFee: number;
    billingFrom: Month;
  };
  notifications: Created & {
    userId: string;
    kind: NotificationKind;
    childId: string | null;
    targetRef: TargetRef;
    key: string | null;
    title: Translated;
    body: Translated;
    readAt: string | null;
  };
  audit: {
    id: string;
    at: string;
    actorId: string;
    action: string;
    targetId: string | null;
    detail: object;
  };
  requests: { authorId: string; clientId: string; action: string; result: object };
}
