import { z } from 'zod';

import { problemSchema } from '@/domain/api/problems';
import { customerSchema } from '@/domain/customers/schemas';

import { orderStatusSchema, type OrderTransition } from './transitions';

export const channelSchema = z.enum(['web', 'marketplace', 'phone', 'store']);
export type Channel = z.infer<typeof channelSchema>;

export const fulfillmentMethodSchema = z.enum(['own_delivery', 'carrier', 'pickup']);
export type FulfillmentMethod = z.infer<typeof fulfillmentMethodSchema>;

export const labelStatusSchema = z.enum(['none', 'pending', 'ready', 'failed']);

export const shipmentStatusSchema = z.enum(['ready', 'in_transit', 'delivered', 'failed']);
export type ShipmentStatus = z.infer<typeof shipmentStatusSchema>;

/** A transition, or a change that leaves the status as it is. */
export type OrderEventType =
  | OrderTransition
  | 'create'
  | 'import'
  | 'edit'
  | 'split'
  | 'map_sku'
  | 'change_at_source'
  | 'fill_backorder'
  | 'request_label'
  | 'fail_label'
  | 'open_return'
  | 'check_in_return'
  | 'cancel_return';

const orderLineSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  /** Null for an imported line whose source SKU is not mapped to a product yet. */
  productId: z.string().nullable(),
  sku: z.string().nullable(),
  name: z.string(),
  qty: z.int(),
  qtyReserved: z.int(),
  unitPrice: z.string(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const boxItemSchema = z.object({ productId: z.string(), qty: z.int() });
export type BoxItem = z.infer<typeof boxItemSchema>;

const boxSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  mark: z.string(),
  scannedAt: z.string().nullable(),
  /** Empty for an order that was packed without scans; see `getBoxContents`. */
  items: z.array(boxItemSchema).default([]),
});

const filledBoxSchema = boxSchema.pick({ items: true });
export type FilledBox = z.infer<typeof filledBoxSchema>;

/** The contents of the boxes that a record's `boxMarks` lists, in the same order. */
export const filledBoxesSchema = z.array(filledBoxSchema).default([]);

const shipmentSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  trackingNo: z.string(),
  carrierName: z.string().nullable(),
  status: shipmentStatusSchema,
  /** The carrier's `autoDeliverAfterDays` elapsed; nobody confirmed the delivery. */
  isDeliveryAssumed: z.boolean(),
  dispatchedBy: z.string().nullable(),
  dispatchedAt: z.string().nullable(),
});

const orderEventSchema = z.object({
  id: z.string(),
  /** An `OrderEventType`. It is a plain string because a newer server can add types. */
  type: z.string(),
  fromStatus: orderStatusSchema.nullable(),
  toStatus: orderStatusSchema,
  /** Null for a change made by a job. */
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  occurredAt: z.string(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  /** The order's number in the shop that it was imported from. */
  sourceNumber: z.string().nullable(),
  channel: channelSchema,
  externalRef: z.string().nullable(),
  customerId: z.string(),
  customerName: z.string(),
  status: orderStatusSchema,
  labelStatus: labelStatusSchema,
  fulfillmentMethod: fulfillmentMethodSchema,
  fulfillmentLocationId: z.string(),
  needsReview: z.boolean(),
  /** Confirmed with at least one line that is not fully reserved. */
  isBackordered: z.boolean(),
  /** Delivered, with some units checked back in. */
  isPartlyReturned: z.boolean(),
  total: z.string(),
  currency: z.string(),
  dueDate: z.string().nullable(),
  createdAt: z.string(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

/** Local times of day (`HH:mm`) in the company's time zone. */
export const deliveryWindowSchema = z
  .object({ start: z.iso.time({ precision: -1 }), end: z.iso.time({ precision: -1 }) })
  .refine(({ start, end }) => start < end, { path: ['end'], params: { code: 'end_before_start' } });
export type DeliveryWindow = z.infer<typeof deliveryWindowSchema>;

export const orderSchema = orderSummarySchema.extend({
  shipName: z.string().nullable(),
  shipPhone: z.string().nullable(),
  shipAddress: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  deliveryWindow: deliveryWindowSchema.nullable(),
  /** Cash to collect on delivery. */
  amountDue: z.string().nullable(),
  note: z.string().nullable(),
  customerReference: z.string().nullable(),
  labelError: z.string().nullable(),
  connectionId: z.string().nullable(),
  /** For a part of a split order: the id of the original. */
  rootOrderId: z.string().nullable(),
  /** The other orders that share an original with this one, that original included. */
  parts: z.array(orderSummarySchema.pick({ id: true, number: true, status: true, isBackordered: true })),
  /** The route of the order's pending or arrived stop. */
  openRouteId: z.string().nullable(),
  version: z.int(),
  updatedAt: z.string(),
  customer: customerSchema.pick({ id: true, name: true, email: true, phone: true }),
  lines: z.array(orderLineSchema),
  /** Excludes voided boxes. */
  boxes: z.array(boxSchema),
  /** Null without a valid label. */
  shipment: shipmentSchema.nullable(),
  events: z.array(orderEventSchema),
});
export type Order = z.infer<typeof orderSchema>;

export const bulkResultSchema = z.object({
  /** The orders that were changed. */
  orders: z.array(orderSummarySchema),
  refusals: z.array(z.object({ orderId: z.string(), number: z.string().nullable(), problem: problemSchema })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

/** What order entry shows beside a product. */
export const lineHintSchema = z.object({
  productId: z.string(),
  listPrice: z.string(),
  isArchived: z.boolean(),
  availability: z.array(z.object({ locationId: z.string(), available: z.int() })),
  /** The customer's latest order of the product that was not cancelled. */
  lastSale: z.object({ unitPrice: z.string(), orderedAt: z.string() }).nullable(),
});
export type LineHint = z.infer<typeof lineHintSchema>;
