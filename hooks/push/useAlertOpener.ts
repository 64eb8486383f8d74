import { router } from 'expo-router';

import { logError } from '@/lib/logError';
import type { AlertTarget } from '@/lib/push/alerts';

import { useMarkNotificationsRead } from '../useNotifications';
import { useOpenTab } from '../useOpenTab';

const TAB_PATH_PATTERN = /^\/(orders|deliveries)\b/;

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useAlertOpener(): (target: AlertTarget) => void {
  const openTab = useOpenTab();
  const markRead = useMarkNotificationsRead();
  return ({ path, notificationId }) => {
    if (notificationId) void markRead.submit({ body: { ids: [notificationId] } }, { onError: logError });
    if (TAB_PATH_PATTERN.test(path)) openTab(path);
    else router.push(path);
  };
}
