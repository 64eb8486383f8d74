import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema, MAX_PAGE_SIZE } from '@/domain/api/pagination';
import { idParamsSchema, idSchema } from '@/domain/common/schemas';

import {
  deviceSchema,
  notificationPrefSchema,
  notificationSchema,
  notificationTypeSchema,
  registerDeviceSchema,
} from './schemas';

const notificationIdsSchema = z.array(idSchema).max(MAX_PAGE_SIZE);
const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    permission: 'account.use',
    query: listQuerySchema.extend({ type: notificationTypeSchema.optional() }),
    response: createPageSchema(notificationSchema),
    entityTypes: ['notification'],
  },
  getUnreadCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: "Count the user's unread notifications, up to 100",
    permission: 'account.use',
    response: unreadCountSchema,
    entityTypes: ['notification'],
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all of them without ids',
    permission: 'account.use',
    body: z.object({ ids: notificationIdsSchema.optional() }),
    response: unreadCountSchema,
  },
  listNotificationPrefs: {
    method: 'GET',
    path: '/notification-prefs',
    summary: "List the toggles of the notification types that the user's role receives",
    permission: 'account.use',
    response: z.object({ items: z.array(notificationPrefSchema) }),
    entityTypes: ['user'],
  },
  setNotificationPref: {
    method: 'PUT',
    path: '/notification-prefs',
    summary: 'Turn a notification type on or off for the user',
    permission: 'account.use',
    body: notificationPrefSchema.omit({ userId: true }),
    response: notificationPrefSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Store a device's push token; a repeat returns the same device",
    permission: 'account.use',
    body: registerDeviceSchema,
    response: deviceSchema,
  },
  listUndeliveredNotifications: {
    method: 'GET',
    path: '/devices/{id}/notifications',
    summary: 'List the unread notifications that a device has not acknowledged, oldest first',
    permission: 'account.use',
    params: idParamsSchema,
    response: z.object({ items: z.array(notificationSchema) }),
  },
  acknowledgeNotifications: {
    method: 'POST',
    path: '/devices/{id}/acknowledgements',
    summary: 'Record that a device has shown notifications',
    permission: 'account.use',
    params: idParamsSchema,
    body: z.object({ ids: notificationIdsSchema }),
    response: deviceSchema,
  },
});
