import type { NotificationKind } from '@kp/contract/api/frames';

export interface InboxTables {
  /** Only what a user has changed. The rest is `DEFAULT_ALERTS`. */
  alertChoices: { userId: string; kind: NotificationKind; enabled: boolean };
  devices: {
    token: string;
    platform: 'ios' | 'android';
    userId: string;
    /** A device gets pushes only while the sign-in that registered it lasts. */
    sessionId: string;
    registeredAt: string;
  };
  /** Alerts that the relay has not yet taken. */
  pushes: { id: string; notificationId: string; token: string; attempts: number; dueAt: string };
}
