import type { notificationApi } from '@/apis/notifications';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { Device, RegisterDevice, UserNotification } from '@/domain/notifications/schemas';

import type { PushHandler } from './pushService';

export interface DeviceInbox {
  registerDevice: () => Promise<Device>;
  deliverNotifications: (notifications: UserNotification[], handler: PushHandler) => Promise<void>;
  /** Delivers what the server raised while this device had no socket. */
  deliverMissedNotifications: (handler: PushHandler) => Promise<void>;
}

/** The socket, a catch-up and the background task can all report a notification before it is acknowledged. */
const handledIds = new Set<string>();

/** Delivers one user's notifications to this device, and acknowledges them so that they are not sent again. */
export function createDeviceInbox(
  api: typeof notificationApi,
  describeDevice: () => Promise<RegisterDevice>,
): DeviceInbox {
  let registration: Promise<Device> | undefined;

  function registerDevice(): Promise<Device> {
    registration ??= describeDevice()
      .then((body) => api.registerDevice.send({ body }))
      .catch((error: unknown) => {
        registration = undefined;
        throw error;
      });
    return registration;
  }

  async function deliverNotifications(
    notifications: UserNotification[],
    handler: PushHandler,
  ): Promise<void> {
    const newNotifications = notifications.filter(({ id }) => !handledIds.has(id));
    for (const { id } of newNotifications) handledIds.add(id);
    try {
      await Promise.all(newNotifications.map(async (notification) => handler(notification)));
    } catch (error) {
      for (const { id } of newNotifications) handledIds.delete(id);
      throw error;
    }
    const ids = notifications.slice(-MAX_PAGE_SIZE).map(({ id }) => id);
    await api.acknowledgeNotifications.send({ params: { id: (await registerDevice()).id }, body: { ids } });
  }

  async function deliverMissedNotifications(handler: PushHandler): Promise<void> {
    const { id } = await registerDevice();
    const { items } = await api.listUndeliveredNotifications.send({ params: { id } });
    if (items.length > 0) await deliverNotifications(items, handler);
  }

  return { registerDevice, deliverNotifications, deliverMissedNotifications };
}
