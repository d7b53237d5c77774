import type { NotificationKind, TargetRef } from '@kp/contract/api/frames';

/** An Inbox item as an alert: flat text, since it passes through the platform's own payload. */
export type Push = {
  id: string;
  userId: string;
  kind: NotificationKind;
  childId?: string;
  targetRef: TargetRef;
  title: string;
  body: string;
};

type Stop = () => void;

export interface PushGateway {
  /** Has the signed-in user's alerts sent to this device while the app is closed. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onReceive(handler: (push: Push) => void): Stop;
}

export type AlertListeners = {
  onToken(token: string): void;
  onOpen(push: Push): void;
  onPermissionChange(): void;
};

/** What a phone or a browser offers for showing alerts. */
export interface DeviceAlerts {
  /** On a phone this also asks for permission, which the system does only once or twice. */
  start(listeners: AlertListeners): Stop;
  isAllowed(): Promise<boolean>;
  /** Leads the user to allow alerts. False when only the browser's own settings can. */
  allow(): Promise<boolean>;
  show(push: Push): Promise<void>;
  clear(): Promise<void>;
}
