import { z } from 'zod';

import { locationSchema } from '@/domain/locations/schemas';
import { deliveryWindowSchema, filledBoxesSchema } from '@/domain/orders/schemas';
import { orderStatusSchema } from '@/domain/orders/transitions';

export const routeStatusSchema = z.enum(['draft', 'active', 'done']);
export type RouteStatus = z.infer<typeof routeStatusSchema>;

export const stopStatusSchema = z.enum(['pending', 'arrived', 'delivered', 'failed']);
export type StopStatus = z.infer<typeof stopStatusSchema>;

export const checkInFlagSchema = z.enum(['distance_exceeded', 'no_gps', 'low_accuracy', 'no_coordinates']);
export type CheckInFlag = z.infer<typeof checkInFlagSchema>;

export const failReasonSchema = z.enum(['absent', 'refused', 'wrong_address']);
export type FailReason = z.infer<typeof failReasonSchema>;

const refusedLineSchema = z.object({ productId: z.string(), qty: z.int() });
export type RefusedLine = z.infer<typeof refusedLineSchema>;

/** The part of an order that a driver may read. Its only price is `amountDue`. */
const stopOrderSchema = z.object({
  number: z.string(),
  status: orderStatusSchema,
  /** The shop cancelled the order after its dispatch. */
  isCancelledAtSource: z.boolean().default(false),
  customerName: z.string(),
  phone: z.string().nullable(),
  address: z.string(),
  note: z.string().nullable(),
  deliveryWindow: deliveryWindowSchema.nullable(),
  amountDue: z.string().nullable(),
  currency: z.string(),
  /** One line per product. */
  lines: z.array(z.object({ productId: z.string(), sku: z.string(), name: z.string(), qty: z.int() })),
  boxMarks: z.array(z.string()),
  boxes: filledBoxesSchema,
  trackingNo: z.string().nullable(),
});
export type StopOrder = z.infer<typeof stopOrderSchema>;

export const stopSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  orderId: z.string(),
  /** 1 for the first stop of the route. */
  seq: z.int(),
  status: stopStatusSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The position is a geocoded street or locality: fit for planning, but not for a check-in. */
  isPositionApproximate: z.boolean(),
  /** The planned drive to this stop. Null for a stop without coordinates. */
  legDistanceM: z.int().nullable(),
  legDurationSeconds: z.int().nullable(),
  checkInAt: z.string().nullable(),
  checkInLat: z.number().nullable(),
  checkInLng: z.number().nullable(),
  checkInAccuracyM: z.int().nullable(),
  /** The distance between the check-in position and the stop. */
  distanceM: z.int().nullable(),
  flag: checkInFlagSchema.nullable(),
  /** The check-in note. */
  note: z.string().nullable(),
  failReason: failReasonSchema.nullable(),
  failNote: z.string().nullable(),
  /** When the stop became delivered or failed, and who recorded that. */
  closedAt: z.string().nullable(),
  closedByName: z.string().nullable(),
  recipientName: z.string().nullable(),
  refusedLines: z.array(refusedLineSchema),
  hasPhoto: z.boolean(),
  /** The stop failed and its order has a newer stop. */
  isReplanned: z.boolean(),
  order: stopOrderSchema,
});
export type Stop = z.infer<typeof stopSchema>;

const routeHeaderSchema = z.object({
  id: z.string(),
  date: z.string(),
  locationId: z.string(),
  location: locationSchema.pick({ name: true, lat: true, lng: true }),
  /** Null only for a draft. */
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  status: routeStatusSchema,
  /** The planned departure (`HH:mm`) in the company's time zone. */
  startTime: z.string(),
  /** The planned time at each stop. */
  serviceMinutes: z.int(),
  startedAt: z.string().nullable(),
  /** The round trip from the location. */
  distanceKm: z.number(),
  /** The planned duration of the round trip: driving, service and waiting for delivery windows. */
  etaMinutes: z.int(),
  /** At least one leg is a straight-line estimate. */
  isEstimate: z.boolean(),
});

export const routeSchema = routeHeaderSchema.extend({
  /** An encoded polyline with precision 5. */
  polyline: z.string(),
  /** In `seq` order, without removed stops. */
  stops: z.array(stopSchema),
});
export type DeliveryRoute = z.infer<typeof routeSchema>;

const routeProgressSchema = z.object({
  stopCount: z.int(),
  deliveredCount: z.int(),
  failedCount: z.int(),
  flaggedCount: z.int(),
});
export type RouteProgress = z.infer<typeof routeProgressSchema>;

export const routeSummarySchema = routeHeaderSchema.extend({ progress: routeProgressSchema });
export type RouteSummary = z.infer<typeof routeSummarySchema>;

/** A stop with its proof of delivery. */
export const stopDetailSchema = stopSchema.extend({
  route: routeHeaderSchema.pick({ date: true, status: true, startedAt: true }),
  /** The route's driver; for a closed stop, the one at that time. */
  driverName: z.string().nullable(),
  /** Somebody other than that driver closed the stop. */
  isClosedByManager: z.boolean(),
  signature: z
    .object({
      id: z.string(),
      stopId: z.string(),
      recipientName: z.string(),
      svgPath: z.string(),
      capturedAt: z.string(),
    })
    .nullable(),
});
export type StopDetail = z.infer<typeof stopDetailSchema>;

export const stopPhotoSchema = z.object({ stopId: z.string(), takenAt: z.string() });
export type StopPhoto = z.infer<typeof stopPhotoSchema>;
