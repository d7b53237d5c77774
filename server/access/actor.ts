import type { Role } from '@kp/contract/api/values';
import type { Language } from '@kp/contract/rules/language';
import type { CalendarDate } from '@kp/contract/rules/time';

/** The signed-in user, read afresh for every request. */
export type Actor = {
  id: string;
  role: Role;
  displayName: string;
  language: Language;
  allBranches: boolean;
  mustChangePassword: boolean;
  sessionId: string;
  /** Who is in which group depends on the day. */
  today: CalendarDate;
};

/** The part of an actor that decides what they see. */
export type Viewer = Pick<Actor, 'id' | 'role' | 'today'>;

export const EVERYONE: readonly Role[] = ['parent', 'teacher', 'admin'];
export const STAFF: readonly Role[] = ['teacher', 'admin'];
export const ADMINS: readonly Role[] = ['admin'];
export const PARENTS: readonly Role[] = ['parent'];
