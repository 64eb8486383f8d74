import { z } from 'zod';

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
