import { z } from 'zod';

import { stockBalanceSchema } from '@/domain/inventory/documentSchemas';
import { productSchema } from '@/domain/inventory/schemas';

export const purchaseOrderStatusSchema = z.enum(['open', 'partial', 'received', 'closed']);
export type PurchaseOrderStatus = z.infer<typeof purchaseOrderStatusSchema>;

export const purchaseOrderSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  supplier: z.string(),
  /** The number that the supplier, or the system it was imported from, gave the order. */
  reference: z.string().nullable(),
  locationId: z.string(),
  locationName: z.string(),
  status: purchaseOrderStatusSchema,
  expectedDate: z.string(),
  lineCount: z.int(),
  qtyOrdered: z.int(),
  qtyReceived: z.int(),
  /** The sum of the lines' shortfalls, which an over-receipt of another line does not reduce. */
  qtyOutstanding: z.int(),
  /** The value of the lines that have a `unitCost`. Null when none has. */
  totalCost: z.string().nullable(),
  version: z.int(),
  createdAt: z.string(),
});
export type PurchaseOrderSummary = z.infer<typeof purchaseOrderSummarySchema>;

const purchaseOrderLineSchema = productSchema.pick({ sku: true, name: true, barcodes: true }).extend({
  id: z.string(),
  poId: z.string(),
  productId: z.string(),
  qtyOrdered: z.int(),
  qtyReceived: z.int(),
  unitCost: z.string().nullable(),
  /** The default keeps a purchase order that version 0.1.0 stored on a device receivable offline. */
  binCodesByLocationId: z.record(z.string(), z.string()).default({}),
});
export type PurchaseOrderLine = z.infer<typeof purchaseOrderLineSchema>;

/** What a device needs to receive a purchase order offline. */
export const receivingOrderSchema = purchaseOrderSummarySchema.extend({
  note: z.string().nullable(),
  lines: z.array(purchaseOrderLineSchema),
  /** Lines that an edit set to `qtyOrdered` 0. A receipt that was started before the edit can still name them. */
  removedLines: z.array(purchaseOrderLineSchema),
});
export type ReceivingOrder = z.infer<typeof receivingOrderSchema>;

/** A receipt or, with `reversedReceiptId` and negative quantities, the reversal of one. */
const receiptSchema = z.object({
  id: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  reversedReceiptId: z.string().nullable(),
  reason: z.string().nullable(),
  createdByName: z.string().nullable(),
  occurredAt: z.string(),
  lines: z.array(stockBalanceSchema.extend({ poLineId: z.string(), qty: z.int() })),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseOrderSchema = receivingOrderSchema.extend({
  createdByName: z.string().nullable(),
  closedAt: z.string().nullable(),
  closedByName: z.string().nullable(),
  closingReason: z.string().nullable(),
  /** Newest first. */
  receipts: z.array(receiptSchema),
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

const stockOutlookSchema = z.object({
  available: z.int(),
  reorderPoint: z.int(),
  qtyBackordered: z.int(),
  /** Dispatched or sold over the counter in the last `SALES_PERIOD_DAYS`. */
  qtySold: z.int(),
  /** Outstanding on open purchase orders and transfers. */
  qtyIncoming: z.int(),
});
export type StockOutlook = z.infer<typeof stockOutlookSchema>;

/** In descending urgency. */
export const reorderReasonSchema = z.enum(['backorder', 'low_stock', 'recent_sales']);
export type ReorderReason = z.infer<typeof reorderReasonSchema>;

const reorderSuggestionSchema = productSchema
  .pick({ sku: true, name: true, supplier: true, unitCost: true })
  .extend({
    ...stockOutlookSchema.shape,
    productId: z.string(),
    qtySuggested: z.int(),
    reasons: z.array(reorderReasonSchema),
  });
export type ReorderSuggestion = z.infer<typeof reorderSuggestionSchema>;

/** `items` holds the most urgent `pageSize` of `totalCount` suggestions. */
export const reorderSuggestionsSchema = z.object({
  items: z.array(reorderSuggestionSchema),
  totalCount: z.int(),
});
export type ReorderSuggestions = z.infer<typeof reorderSuggestionsSchema>;
