import { z } from 'zod';

import { deliveryWindowSchema } from '@/domain/orders/schemas';
import { orderStatusSchema } from '@/domain/orders/transitions';

import { positionSchema } from './requests';

/** An own-delivery order that can join a route and has no open stop. */
export const unplannedOrderSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: orderStatusSchema,
  locationId: z.string(),
  customerName: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isPositionApproximate: z.boolean(),
  dueDate: z.string().nullable(),
  deliveryWindow: deliveryWindowSchema.nullable(),
  /** 0 until the order is packed. */
  boxCount: z.int(),
  failedStopCount: z.int(),
});
export type UnplannedOrder = z.infer<typeof unplannedOrderSchema>;

/** What the map and a selection need of every unplanned order, including those beyond the loaded pages. */
const orderMarkerSchema = unplannedOrderSchema.pick({
  id: true,
  number: true,
  locationId: true,
  address: true,
  lat: true,
  lng: true,
  dueDate: true,
  boxCount: true,
});
export type OrderMarker = z.infer<typeof orderMarkerSchema>;

export const orderMarkerListSchema = z.object({
  /** Empty for more than `MAX_OVERVIEW_MARKER_COUNT` orders of several locations. */
  items: z.array(orderMarkerSchema),
  locationCounts: z.array(z.object({ locationId: z.string(), orderCount: z.int() })),
  /** Exceeds the length of `items` when the list is truncated. */
  totalCount: z.int(),
});
export type OrderMarkerList = z.infer<typeof orderMarkerListSchema>;

/** True if `list` has a count per location in place of its orders. */
export function isGroupedByLocation(list: OrderMarkerList | undefined): boolean {
  return list !== undefined && list.totalCount > 0 && list.items.length === 0;
}

export const routeOutlineSchema = z.object({
  id: z.string(),
  polyline: z.string(),
  stopPositions: z.array(positionSchema),
});
export type RouteOutline = z.infer<typeof routeOutlineSchema>;
