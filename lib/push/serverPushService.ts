import { memoize } from 'es-toolkit';

import { notificationApi } from '@/apis/notifications';
import { useSessionStore } from '@/store/session';

import { addSocketListener } from '../events/eventSocket';
import { logError } from '../logError';
import { startBackgroundPolling } from './backgroundPolling';
import { describeDevice } from './describeDevice';
import { createDeviceInbox, type DeviceInbox } from './deviceInbox';
import type { PushService } from './pushService';

const getUserInbox = memoize((_userId?: string) => createDeviceInbox(notificationApi, describeDevice));

function getInbox(): DeviceInbox {
  return getUserInbox(useSessionStore.getState().user?.id);
}

/** Push through the company's own server: over the event socket, and by polling while the app is closed. */
export const serverPushService: PushService = {
  async register() {
    const [device] = await Promise.all([getInbox().registerDevice(), startBackgroundPolling()]);
    return device.token;
  },
  onMessage: (handler) =>
    addSocketListener((message) => {
      if (message.type === 'notifications')
        getInbox().deliverNotifications(message.notifications, handler).catch(logError);
      // A server instance that stops just after a commit never publishes its events.
      if (message.type === 'ready' || message.type === 'heartbeat')
        getInbox().deliverMissedNotifications(handler).catch(logError);
    }),
};
