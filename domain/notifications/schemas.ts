import { z } from 'zod';

import { createRequiredTextSchema } from '@/domain/common/schemas';

/** What a notification reports. `locationId` or `driverId` selects its recipients. */
export const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('new_order'),
    locationId: z.string(),
    orderCount: z.int(),
    /** The first of the new orders. */
    orderId: z.string(),
    orderNumber: z.string(),
  }),
  z.object({
    type: z.literal('pending_label'),
    locationId: z.string(),
    orderId: z.string(),
    orderNumber: z.string(),
    labelStatus: z.enum(['pending', 'failed']),
  }),
  z.object({
    type: z.literal('low_stock'),
    locationId: z.string(),
    locationName: z.string(),
    productId: z.string(),
    productName: z.string(),
    available: z.int(),
  }),
  z.object({
    type: z.literal('route_assigned'),
    driverId: z.string(),
    routeId: z.string(),
    date: z.string(),
    stopCount: z.int(),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationTypeSchema = z.enum(
  notificationContentSchema.options.map(({ shape }) => shape.type.value),
);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  type: notificationTypeSchema,
  /** Describes the first of the `recordCount` orders, products or routes. */
  content: notificationContentSchema,
  recordCount: z.int(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const notificationPrefSchema = z.object({
  userId: z.string(),
  type: notificationTypeSchema,
  enabled: z.boolean(),
});
export type NotificationPref = z.infer<typeof notificationPrefSchema>;

export const registerDeviceSchema = z.object({
  token: createRequiredTextSchema(500),
  platform: z.enum(['ios', 'android', 'web']),
});
export type RegisterDevice = z.infer<typeof registerDeviceSchema>;

export const deviceSchema = registerDeviceSchema.extend({
  id: z.string(),
  userId: z.string(),
  createdAt: z.string(),
});
export type Device = z.infer<typeof deviceSchema>;
