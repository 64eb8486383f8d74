import { z } from 'zod';

import {
  booleanParamSchema,
  createListParamSchema,
  listQuerySchema,
  MAX_PAGE_SIZE,
} from '@/domain/api/pagination';
import {
  commandSchema,
  createClearableSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_LINE_COUNT,
  moneySchema,
  nameSchema,
  optionalNoteSchema,
  qtySchema,
  reasonSchema,
  versionSchema,
} from '@/domain/common/schemas';
import { createProductLinesSchema } from '@/domain/inventory/documentSchemas';

import { purchaseOrderStatusSchema } from './schemas';

export const purchaseOrderListQuerySchema = listQuerySchema.extend({
  status: createListParamSchema(purchaseOrderStatusSchema).optional(),
  locationId: idSchema.optional(),
  isOverdue: booleanParamSchema.optional(),
  sort: z.enum(['newest', 'expected_date']).optional(),
});
export type PurchaseOrderListQuery = z.infer<typeof purchaseOrderListQuerySchema>;

export const orderedLineSchema = z.object({
  productId: idSchema,
  qtyOrdered: qtySchema,
  /** When omitted, a new line takes the product's cost and an existing line keeps its own. */
  unitCost: createClearableSchema(moneySchema),
});
export type OrderedLine = z.infer<typeof orderedLineSchema>;

export const createPurchaseOrderSchema = z.object({
  supplier: nameSchema,
  locationId: idSchema,
  expectedDate: dateSchema,
  reference: createClearableSchema(createTextSchema(100)),
  note: optionalNoteSchema,
  lines: createProductLinesSchema(orderedLineSchema).min(1),
});
export type CreatePurchaseOrder = z.infer<typeof createPurchaseOrderSchema>;

/** `lines` replaces every line. */
export const updatePurchaseOrderSchema = createPurchaseOrderSchema
  .partial()
  .extend({ version: versionSchema });
export type UpdatePurchaseOrder = z.infer<typeof updatePurchaseOrderSchema>;

export const closePurchaseOrderSchema = z.object({ reason: createClearableSchema(reasonSchema) });

/** Each item is a whole order, so the default page is one screen long. */
export const receivingListQuerySchema = listQuerySchema.extend({
  pageSize: listQuerySchema.shape.pageSize.unwrap().default(10),
  locationId: idSchema.optional(),
});

/** A page can hold as many suggestions as one reorder has lines. */
export const reorderQuerySchema = z.object({
  locationId: idSchema,
  pageSize: z.coerce.number<number>().int().min(1).max(MAX_LINE_COUNT).default(MAX_PAGE_SIZE),
});
export type ReorderQuery = z.infer<typeof reorderQuerySchema>;

export const reorderSchema = createPurchaseOrderSchema
  .pick({ locationId: true, expectedDate: true })
  .extend({ lines: createProductLinesSchema(orderedLineSchema.extend({ supplier: nameSchema })).min(1) });
export type Reorder = z.infer<typeof reorderSchema>;

const receiptLinesSchema = z
  .array(z.object({ poLineId: idSchema, qty: qtySchema }))
  .min(1)
  .max(MAX_LINE_COUNT);
export type ReceiptLine = z.infer<typeof receiptLinesSchema>[number];

export const createReceiptSchema = commandSchema.extend({
  poId: idSchema,
  locationId: idSchema,
  /** Each `qty` is added to its line's `qtyReceived`. */
  lines: receiptLinesSchema,
  confirmOverReceipt: z.boolean().optional(),
});
export type CreateReceipt = z.infer<typeof createReceiptSchema>;

export const reverseReceiptSchema = z.object({
  reason: reasonSchema,
  /** Defaults to every unit of the receipt that is not yet reversed. */
  lines: receiptLinesSchema.optional(),
});
export type ReverseReceipt = z.infer<typeof reverseReceiptSchema>;
