import { z } from 'zod';

/** Where a tap on an alert leads. A summary of several notifications has no `notificationId`. */
export const alertTargetSchema = z.object({ path: z.string(), notificationId: z.string().optional() });
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** A notification as the user sees it. */
export interface NotificationAlert {
  title: string;
  body: string;
  target: AlertTarget;
}

export type AlertPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

/** The notification centre of the phone or computer. */
export interface SystemAlerts {
  getPermission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<void>;
  /** Replaces an alert about the same notification, or the previous summary. */
  showAlert: (alert: NotificationAlert) => Promise<void>;
  dismissAlerts: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener: (listener: (target: AlertTarget) => void) => () => void;
}
