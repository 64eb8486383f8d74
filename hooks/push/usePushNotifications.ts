import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { logError } from '@/lib/logError';
import { createAlertBatcher } from '@/lib/push/alertBatcher';
import type { NotificationAlert } from '@/lib/push/alerts';
import { systemAlerts } from '@/lib/push/systemAlerts';
import { showToastWhenIdle } from '@/lib/toast';
import { useSessionStore } from '@/store/session';

import { useCurrentUser } from '../useSession';
import { useAlertOpener } from './useAlertOpener';

/** Browsers accept the request only from a click, so there it is a button in Notifications and Settings. */
async function requestPhonePermission(): Promise<void> {
  if (Platform.OS !== 'web' && (await systemAlerts.getPermission()) === 'undetermined')
    await systemAlerts.requestPermission();
}

/** Shows the signed-in user's notifications: as system alerts where allowed, otherwise as toasts. */
export function usePushNotifications(): void {
  const { pushServices } = useServices();
  const userId = useCurrentUser().id;
  const openTarget = useEffectEvent(useAlertOpener());

  useEffect(() => {
    const session = new AbortController();

    async function showAlert(alert: NotificationAlert): Promise<void> {
      const permission = await systemAlerts.getPermission();
      if (session.signal.aborted) return;
      if (permission === 'granted') return systemAlerts.showAlert(alert);
      const action = { label: 'View', onPress: () => openTarget(alert.target) };
      showToastWhenIdle({ type: 'info', title: alert.title, message: alert.body, action }, session.signal);
    }

    const handleMessage = createAlertBatcher(showAlert);
    const subscriptions = [
      ...pushServices.map((service) => service.onMessage(handleMessage)),
      systemAlerts.addTapListener((target) => openTarget(target)),
    ];
    for (const service of pushServices) service.register().catch(logError);
    requestPhonePermission().catch(logError);

    return () => {
      session.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
      // The next user of a shared device must not see them. Android also unmounts the app when it is closed.
      const { token, user } = useSessionStore.getState();
      if (!token || user?.id !== userId) systemAlerts.dismissAlerts().catch(logError);
    };
  }, [pushServices, userId]);
}
