import type { TargetRef } from '@kp/contract/api/frames';
import { markRead } from '../../../queries/notifications';
import { untilNextContact } from '../../../services/account';
import { chooseChild } from '../../../stores/chosenChild';
import { currentUser } from '../../../stores/session';
import { useOpenRoute, type RouteName } from '../routing';

type Item = { id: string; targetRef: TargetRef; childId?: string | null };
type TargetKind<Ref = TargetRef> = Ref extends `${infer Kind}:${string}` ? Kind : Ref;

/** The screen of each kind of target, and the param that takes the target's id. */
const SCREENS: Record<TargetKind, [screen: RouteName, param?: string]> = {
  day: ['Today', 'date'],
  album: ['Album', 'albumId'],
  conversation: ['Conversation', 'conversationId'],
  announcement: ['Announcement', 'announcementId'],
  event: ['EventDetail', 'eventId'],
  homework: ['HomeworkDetail', 'homeworkId'],
  subject: ['SubjectGrades', 'subjectId'],
  notes: ['Notes', 'childId'],
  payments: ['Payments'],
};

/** Opens what an Inbox item or a device alert is about, for the right child, and marks it read. */
export function useOpenItem() {
  const openRoute = useOpenRoute();
  return ({ id, targetRef, childId }: Item) => {
    const [kind, targetId = childId] = targetRef.split(':');
    const [screen, param] = SCREENS[kind as TargetKind] ?? ['Inbox'];
    if (childId && currentUser()?.role === 'parent') chooseChild(childId);
    openRoute(screen, param ? { [param]: targetId } : undefined);
    markRead({ id }).catch(untilNextContact);
  };
}
