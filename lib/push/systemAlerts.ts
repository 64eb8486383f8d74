import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { alertTargetSchema, type SystemAlerts } from './alerts';

const CHANNEL_ID = 'work';

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Orders, stock and routes',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemAlerts: SystemAlerts = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    // Android 13 shows the prompt only to an app that has a channel.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },
  async showAlert({ title, body, target }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: target.notificationId ?? target.path,
      content: { title, body, data: target, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const { data: target } = alertTargetSchema.safeParse(response?.notification.request.content.data);
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
