import type { ServerFrame } from '@kp/contract/api/frames';

/** What a committed write tells every server process. */
export type Delivery =
  | { userIds: readonly string[]; frame: ServerFrame }
  /** Closes a user's sockets: those of one sign-in, or all. */
  | { signOut: string; sessionId?: string };

export type Bus = {
  publish(deliveries: Delivery[]): void | Promise<void>;
  close(): void | Promise<void>;
};
