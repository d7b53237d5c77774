import type { AnnouncementScope } from '@kp/contract/api/announcements';
import type { Translated } from '@kp/contract/rules/language';

export interface AnnouncementsTables {
  /** Its audience is whoever holds an Inbox row whose target is `announcement:<id>`. */
  announcements: {
    id: string;
    scope: AnnouncementScope;
    targetId: string | null;
    targetName: Translated;
    /** Null for the whole institution. */
    branchId: string | null;
    title: Translated;
    body: Translated;
    createdBy: string;
    createdAt: string;
    withdrawnAt: string | null;
  };
}
