import type { UserNotification } from '@/domain/notifications/schemas';

import type { NotificationAlert } from './alerts';
import { describeNotification, summarizeNotifications } from './alertTexts';
import type { PushHandler } from './pushService';

const MAX_SEPARATE_ALERT_COUNT = 3;

/** Returns a handler that shows an alert per notification, or one summary when many arrive in the same tick. */
export function createAlertBatcher(showAlert: (alert: NotificationAlert) => Promise<void>): PushHandler {
  const batch: UserNotification[] = [];
  let batchCompletion = Promise.resolve();

  async function showBatch(): Promise<void> {
    const notifications = batch.splice(0);
    const alerts =
      notifications.length > MAX_SEPARATE_ALERT_COUNT
        ? [summarizeNotifications(notifications)]
        : notifications.map(describeNotification);
    for (const alert of alerts) await showAlert(alert);
  }

  return (notification) => {
    if (batch.length === 0) batchCompletion = Promise.resolve().then(showBatch);
    batch.push(notification);
    return batchCompletion;
  };
}
