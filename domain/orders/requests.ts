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
  optionalNoteSchema,
  optionalPhoneSchema,
  qtySchema,
  reasonSchema,
} from '@/domain/common/schemas';

import {
  channelSchema,
  deliveryWindowSchema,
  fulfillmentMethodSchema,
  labelStatusSchema,
  shipmentStatusSchema,
} from './schemas';
import { orderStatusSchema } from './transitions';

export const MAX_BOX_COUNT = 99;

const orderFieldsSchema = z.object({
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
  /** `unitPrice` defaults to the product's price. */
  lines: z
    .array(z.object({ productId: idSchema, qty: qtySchema, unitPrice: moneySchema.optional() }))
    .min(1)
    .max(MAX_LINE_COUNT),
});

export const createOrderSchema = orderFieldsSchema
  .refine((order) => order.fulfillmentMethod === 'pickup' || order.shipAddress !== '', {
    path: ['shipAddress'],
    params: { code: 'required' },
  })
  .refine((order) => (typeof order.lat === 'number') === (typeof order.lng === 'number'), {
    path: ['lng'],
    params: { code: 'incomplete_position' },
  });
export type CreateOrder = z.infer<typeof createOrderSchema>;

/** A date is a whole business day; a date-time is an instant. Both bounds are inclusive. */
const timeBoundSchema = z.union([dateSchema, dateTimeSchema]);

export const orderListQuerySchema = listQuerySchema.extend({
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

export const packOrderSchema = z.object({ boxCount: z.int().min(1).max(MAX_BOX_COUNT).default(1) });
export type PackOrder = z.infer<typeof packOrderSchema>;

export const requestLabelSchema = z.object({
  /** The number of a label that was bought from a carrier. */
  trackingNo: createRequiredTextSchema(60).optional(),
  carrierId: idSchema.nullish(),
});
export type RequestLabel = z.infer<typeof requestLabelSchema>;

export const cancelOrderSchema = z.object({ reason: reasonSchema });
