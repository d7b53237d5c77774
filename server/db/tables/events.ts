import type { Translated } from '@kp/contract/rules/language';

export interface EventsTables {
  events: {
    id: string;
    branchId: string;
    title: Translated;
    startsAt: string;
    endsAt: string;
    place: string;
    /** Otherwise the event is for its `eventGroups` only. */
    wholeBranch: boolean;
    search: string;
    createdAt: string;
  };
  eventGroups: { eventId: string; groupId: string };
}
