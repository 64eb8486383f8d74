import type { UserNotification } from '@/domain/notifications/schemas';

export type PushHandler = (notification: UserNotification) => void | Promise<void>;

export interface PushService {
  /** Registers this device for the signed-in user, and resolves to its token. */
  register: () => Promise<string>;
  /**
   * Calls `handler` once per notification, which counts as delivered when `handler` has resolved.
   * Returns a function that unsubscribes.
   */
  onMessage: (handler: PushHandler) => () => void;
}
