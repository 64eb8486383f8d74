import { z } from 'zod';

export const productImportSummarySchema = z.object({
  createdCount: z.int(),
  /** Items that already have a product, which is left unchanged. */
  existingCount: z.int(),
  /** The shop's ids of the items that have an unusable value. */
  failedItemIds: z.array(z.int()),
});
export type ProductImportSummary = z.infer<typeof productImportSummarySchema>;

const stockChangeSchema = z.object({
  sku: z.string(),
  name: z.string(),
  /** Null when the shop does not count the item's stock yet. */
  shopQty: z.number().nullable(),
  qty: z.int(),
});
export type StockChange = z.infer<typeof stockChangeSchema>;

const orderWriteBackSchema = z.object({
  sourceId: z.string(),
  sourceNumber: z.string(),
  /** The tracking numbers that the shop has not received. */
  trackings: z.array(z.object({ trackingNo: z.string(), carrierName: z.string().nullable() })),
  /** No part of the order is left to dispatch. */
  isComplete: z.boolean(),
});
export type OrderWriteBack = z.infer<typeof orderWriteBackSchema>;

export const MAX_PREVIEW_ROW_COUNT = 100;

/** Each list holds its first `MAX_PREVIEW_ROW_COUNT` rows. */
export const writeBackPreviewSchema = z.object({
  orders: z.array(orderWriteBackSchema),
  orderCount: z.int(),
  stockChanges: z.array(stockChangeSchema),
  stockChangeCount: z.int(),
});
export type WriteBackPreview = z.infer<typeof writeBackPreviewSchema>;

/** The source items that a shop may still sell. `unreservedQty` is ordered, but holds no reservation yet. */
export function getSellableQty(
  availableQty: number,
  unreservedQty: number,
  quantityMultiplier: number,
): number {
  return Math.max(0, Math.floor((availableQty - unreservedQty) / quantityMultiplier));
}
