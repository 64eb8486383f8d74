import { z } from 'zod';

import { booleanParamSchema, createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import {
  createClearableSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_LINE_COUNT,
  moneySchema,
  nonNegativeQtySchema,
  optionalNoteSchema,
  optionalPhoneSchema,
  qtySchema,
  reasonSchema,
  versionSchema,
} from '@/domain/common/schemas';

import {
  channelSchema,
  deliveryWindowSchema,
  fulfillmentMethodSchema,
  labelStatusSchema,
  shipmentStatusSchema,
  type FulfillmentMethod,
} from './schemas';
import { orderStatusSchema } from './transitions';

export const MAX_BOX_COUNT = 99;
export const MAX_BULK_ORDER_COUNT = 200;

/** `unitPrice` defaults to the product's price. */
const newLineSchema = z.object({ productId: idSchema, qty: qtySchema, unitPrice: moneySchema.optional() });

export const orderFieldsSchema = z.object({
  customerId: idSchema,
  channel: channelSchema,
  fulfillmentMethod: fulfillmentMethodSchema,
  fulfillmentLocationId: idSchema,
  shipName: createClearableSchema(createTextSchema(200)),
  shipPhone: optionalPhoneSchema,
  /** Empty only for a pickup order. */
  shipAddress: createTextSchema(500),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  dueDate: createClearableSchema(dateSchema),
  deliveryWindow: deliveryWindowSchema.nullish(),
  amountDue: createClearableSchema(moneySchema),
  note: optionalNoteSchema,
  customerReference: createClearableSchema(createTextSchema(100)),
  lines: z.array(newLineSchema).min(1).max(MAX_LINE_COUNT),
});
export type OrderField = keyof typeof orderFieldsSchema.shape;

interface Destination {
  fulfillmentMethod: FulfillmentMethod;
  shipAddress: string;
}

export function hasRequiredAddress(order: Destination): boolean {
  return order.fulfillmentMethod === 'pickup' || order.shipAddress !== '';
}

export const addressCheck = z.refine<Destination>(hasRequiredAddress, {
  path: ['shipAddress'],
  params: { code: 'required' },
});

const positionCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
  { path: ['lng'], params: { code: 'incomplete_position' } },
);

/** A draft supplies its `id`, so that sending it again after a restart cannot create a second order. */
export const createOrderSchema = orderFieldsSchema
  .extend({ id: idSchema.optional() })
  .check(addressCheck, positionCheck);
export type CreateOrder = z.infer<typeof createOrderSchema>;

/** A line with an `id` changes that line. Only such a line can have a null `productId`, while it is unmapped. */
const editedLineSchema = newLineSchema.extend({ id: idSchema.optional(), productId: idSchema.nullable() });
export type EditedLine = z.infer<typeof editedLineSchema>;

/** An omitted field is left unchanged. `lines` replaces all of the order's lines. */
export const updateOrderSchema = orderFieldsSchema
  .extend({ lines: z.array(editedLineSchema).min(1).max(MAX_LINE_COUNT) })
  .partial()
  .extend({ version: versionSchema, allowBackorder: z.boolean().default(false) })
  .check(positionCheck);
export type UpdateOrder = z.infer<typeof updateOrderSchema>;

/** `lines` holds the quantities that move to the new order. */
export const splitOrderSchema = z.object({
  version: versionSchema,
  lines: z
    .array(z.object({ lineId: idSchema, qty: nonNegativeQtySchema }))
    .min(1)
    .max(MAX_LINE_COUNT),
});
export type SplitOrder = z.infer<typeof splitOrderSchema>;

export const bulkOrdersSchema = z.object({ orderIds: z.array(idSchema).min(1).max(MAX_BULK_ORDER_COUNT) });

export const lineHintQuerySchema = z.object({
  customerId: idSchema,
  productIds: createListParamSchema(idSchema),
  /** The order being edited. Its prices, and those of its other parts, are not earlier prices. */
  excludedOrderId: idSchema.optional(),
});
export type LineHintQuery = z.infer<typeof lineHintQuerySchema>;

/** A date is a whole business day; a date-time is an instant. Both bounds are inclusive. */
const timeBoundSchema = z.union([dateSchema, dateTimeSchema]);

export const orderListQuerySchema = listQuerySchema.extend({
  ids: createListParamSchema(idSchema).optional(),
  channel: createListParamSchema(channelSchema).optional(),
  status: createListParamSchema(orderStatusSchema).optional(),
  labelStatus: createListParamSchema(labelStatusSchema).optional(),
  shipmentStatus: shipmentStatusSchema.optional(),
  fulfillmentMethod: createListParamSchema(fulfillmentMethodSchema).optional(),
  fulfillmentLocationId: idSchema.optional(),
  customerId: idSchema.optional(),
  needsReview: booleanParamSchema.optional(),
  isBackordered: booleanParamSchema.optional(),
  createdFrom: timeBoundSchema.optional(),
  createdTo: timeBoundSchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const confirmOrderSchema = z.object({ allowBackorder: z.boolean().default(false) });
export type ConfirmOrder = z.infer<typeof confirmOrderSchema>;

const newBoxSchema = z.object({
  items: z
    .array(z.object({ productId: idSchema, qty: qtySchema }))
    .min(1)
    .max(MAX_LINE_COUNT),
});

/** `boxes` holds the contents, which must add up to the order. `boxCount` defaults to its length, or to 1. */
export const packOrderSchema = z
  .object({
    boxCount: z.int().min(1).max(MAX_BOX_COUNT).optional(),
    boxes: z.array(newBoxSchema).min(1).max(MAX_BOX_COUNT).optional(),
  })
  .refine(({ boxCount, boxes }) => !boxCount || !boxes || boxCount === boxes.length, {
    path: ['boxCount'],
    error: 'must equal the length of boxes',
  });
export type PackOrder = z.infer<typeof packOrderSchema>;

export const requestLabelSchema = z.object({
  /** The number of a label that was bought from a carrier. */
  trackingNo: createRequiredTextSchema(60).optional(),
  carrierId: idSchema.nullish(),
});
export type RequestLabel = z.infer<typeof requestLabelSchema>;

export const cancelOrderSchema = z.object({ reason: reasonSchema });
export type CancelOrder = z.infer<typeof cancelOrderSchema>;
