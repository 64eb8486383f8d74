import { z } from 'zod';

import { booleanParamSchema, DEFAULT_PAGE_SIZE, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, idSchema, MAX_LINE_COUNT, MAX_QTY } from '@/domain/common/schemas';
import { productReferenceSchema } from '@/domain/inventory/schemas';

export const MAX_PICK_ORDER_COUNT = 100;

/** `picked`: nothing is left to pick, and a tote waits. `completed`: every order has left the list. */
export const pickListStatusSchema = z.enum(['picking', 'picked', 'completed', 'cancelled']);
export type PickListStatus = z.infer<typeof pickListStatusSchema>;

/** Why an order left its list. `removed` includes a cancelled list and a change of location. */
export const releaseReasonSchema = z.enum(['packed', 'cancelled', 'removed']);
export type ReleaseReason = z.infer<typeof releaseReasonSchema>;

const orderReference = {
  orderId: z.string(),
  orderNumber: z.string(),
  customerName: z.string(),
  dueDate: z.string().nullable(),
};

const pickListOrderSchema = z.object({
  ...orderReference,
  toteNumber: z.int(),
  /** Only a `picked` order is ready to pack. */
  status: z.enum(['picking', 'picked', 'short', 'on_hold', ...releaseReasonSchema.options]),
  /** The order is backordered or needs review. */
  isOnHold: z.boolean(),
  releaseReason: releaseReasonSchema.nullable(),
  releasedAt: z.string().nullable(),
});
export type PickListOrder = z.infer<typeof pickListOrderSchema>;

/** One product in one order's tote. */
const pickItemSchema = z.object({
  orderId: z.string(),
  productId: z.string(),
  toteNumber: z.int(),
  /** The order's reserved units, as of its release. */
  qty: z.int(),
  qtyPicked: z.int(),
  qtyToPick: z.int(),
  qtyToPutBack: z.int(),
  /** The picked units that went into the order's boxes. */
  qtyPacked: z.int(),
  /** When the remaining units were reported missing. */
  shortAt: z.string().nullable(),
  lastPickedAt: z.string().nullable(),
});
export type PickItem = z.infer<typeof pickItemSchema>;

const pickLineSchema = z.object({
  productId: z.string(),
  product: productReferenceSchema,
  binCode: z.string().nullable(),
  /** 0 once no order on the list needs the product. */
  qty: z.int(),
  qtyPicked: z.int(),
  /** In tote order. */
  items: z.array(pickItemSchema),
});
export type PickLine = z.infer<typeof pickLineSchema>;

export const pickListSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: pickListStatusSchema,
  locationId: z.string(),
  locationName: z.string(),
  assigneeId: z.string(),
  assigneeName: z.string(),
  createdAt: z.string(),
  /** False once every order has left the list and nothing remains to put back. */
  isOpen: z.boolean(),
  /** In tote order. */
  orders: z.array(pickListOrderSchema),
  /** One per product, in natural bin order. Products without a bin are last. */
  lines: z.array(pickLineSchema),
});
export type PickList = z.infer<typeof pickListSchema>;

export const pickListQuerySchema = listQuerySchema.omit({ search: true }).extend({
  /** Each item is a whole list, so the default page is short. */
  pageSize: listQuerySchema.shape.pageSize.unwrap().default(10),
  locationId: idSchema.optional(),
  isOpen: booleanParamSchema.optional(),
  /** Selects the list that the order is on now. */
  orderId: idSchema.optional(),
});
export type PickListQuery = z.infer<typeof pickListQuerySchema>;

export const pickableOrderQuerySchema = z.object({
  locationId: idSchema,
  pageSize: z.coerce.number<number>().int().min(1).max(MAX_PICK_ORDER_COUNT).default(DEFAULT_PAGE_SIZE),
});
export type PickableOrderQuery = z.infer<typeof pickableOrderQuerySchema>;

const pickableOrderSchema = z.object({
  ...orderReference,
  createdAt: z.string(),
  qty: z.int(),
  /** A product has fewer units on hand than the order needs, or awaits a count after a short pick. */
  isStockMissing: z.boolean(),
});
export type PickableOrder = z.infer<typeof pickableOrderSchema>;

export const pickableOrdersSchema = z.object({ items: z.array(pickableOrderSchema), hasMore: z.boolean() });
export type PickableOrders = z.infer<typeof pickableOrdersSchema>;

export const pickerSchema = z.object({ id: z.string(), name: z.string() });
export type Picker = z.infer<typeof pickerSchema>;

export const createPickListSchema = z.object({
  locationId: idSchema,
  orderIds: z.array(idSchema).min(1).max(MAX_PICK_ORDER_COUNT),
  /** Omits the orders that cannot be picked, instead of refusing the request, unless none can. */
  skipUnavailable: z.boolean().default(false),
});
export type CreatePickList = z.infer<typeof createPickListSchema>;

export const assignPickListSchema = z.object({ assigneeId: idSchema });

export const pickListOrderParamsSchema = z.object({ id: idSchema, orderId: idSchema });

const pickEntrySchema = z.object({
  orderId: idSchema,
  productId: idSchema,
  /** Positive into the tote, negative back to the shelf. */
  qtyDelta: z.int().min(-MAX_QTY).max(MAX_QTY),
  /** True reports the remaining units as missing; false withdraws that report. */
  isShort: z.boolean().optional(),
});
export type PickEntry = z.infer<typeof pickEntrySchema>;

/** Not the whole list, because every scan has a reply, and each reply is stored under its idempotency key. */
export const pickedLinesSchema = pickListSchema.pick({ id: true, lines: true });
export type PickedLines = z.infer<typeof pickedLinesSchema>;

export const recordPicksSchema = commandSchema.extend({
  entries: z.array(pickEntrySchema).min(1).max(MAX_LINE_COUNT),
});
