import type { Translated } from '../rules/language';
import type { CalendarDate } from '../rules/time';
import type { Message, Side } from './chat';

export type NotificationKind =
  'announcement' | 'reminder' | 'note' | 'message' | 'care' | 'payment' | 'attendance' | 'media';

/** What an Inbox item opens. Its child, if any, travels beside it. */
export type TargetRef =
  | `day:${CalendarDate}`
  | `${'album' | 'conversation' | 'announcement' | 'event' | 'homework' | 'subject'}:${string}`
  | 'notes'
  | 'payments';

/** Frames that the server sends. */
export type ServerFrame =
  /** `quietMs` is how long nothing has been published for this user, so nothing was missed. */
  | { type: 'ready'; quietMs?: number }
  | { type: 'pong' }
  | { type: 'error'; code: string; clientId?: string }
  /** The user's children, groups or branches changed: read `/me` again and drop what is gone. */
  | { type: 'access.changed' }
  | { type: 'attendance.changed'; childId: string; date: CalendarDate }
  | { type: 'day.changed'; childId: string; date: CalendarDate }
  | { type: 'payments.changed'; childId: string }
  /** A menu or an event changed in the branch of one of the user's children. */
  | { type: 'plans.changed' }
  | {
      type: 'notification.new';
      id: string;
      kind: NotificationKind;
      childId: string | null;
      targetRef: TargetRef;
      title: Translated;
      body: Translated;
      /** Whether the user wants a device alert for this kind. */
      alert: boolean;
    }
  /** Items were read on another device, or withdrawn. */
  | { type: 'inbox.changed' }
  /** Goes to the author too, whose `clientId` it acknowledges. */
  | ({ type: 'message.new' } & Message)
  | { type: 'typing'; conversationId: string; userId: string; side: Side }
  | { type: 'read'; conversationId: string; side: Side; seq: number };

/** Frames that the app sends. */
export type ClientFrame =
  | { type: 'ping' }
  | { type: 'message.send'; conversationId: string; clientId: string; text: string }
  | { type: 'typing'; conversationId: string }
  | { type: 'read'; conversationId: string; seq?: number };
