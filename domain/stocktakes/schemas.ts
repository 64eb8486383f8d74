import { z } from 'zod';

import { productReferenceSchema } from '@/domain/inventory/schemas';

/** The number of lines of one stocktake that a device stores for offline counting. */
export const MAX_OFFLINE_LINE_COUNT = 1_000;

export const stocktakeStatusSchema = z.enum(['open', 'posted', 'cancelled']);
export type StocktakeStatus = z.infer<typeof stocktakeStatusSchema>;

/**
 * `skipped` is excluded from posting. `superseded` was counted again outside the stocktake, and that later
 * count stands. `zeroed` was uncounted, and set to zero by the posting.
 */
export const lineStatusSchema = z.enum([
  'uncounted',
  'recount',
  'matched',
  'variance',
  'skipped',
  'superseded',
  'zeroed',
]);
export type LineStatus = z.infer<typeof lineStatusSchema>;

/** Values are at cost, and are negative for a loss. */
const stocktakeTotalsSchema = z.object({
  lineCount: z.int(),
  /** Lines with the status `uncounted` or `recount`. */
  uncountedLineCount: z.int(),
  matchedLineCount: z.int(),
  gainLineCount: z.int(),
  gainValue: z.string(),
  lossLineCount: z.int(),
  lossValue: z.string(),
  netValue: z.string(),
  /** Variances that the values omit, because their product has no `unitCost`. */
  uncostedLineCount: z.int(),
  /** The uncounted lines whose stock `uncountedAction: 'zero'` would change. */
  zeroableLineCount: z.int(),
  zeroableValue: z.string(),
});
export type StocktakeTotals = z.infer<typeof stocktakeTotalsSchema>;

export const stocktakeSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: stocktakeStatusSchema,
  locationId: z.string(),
  locationName: z.string(),
  /** Both are null for a whole location. */
  fromBinCode: z.string().nullable(),
  toBinCode: z.string().nullable(),
  note: z.string().nullable(),
  /** Increases with every change to a line. */
  version: z.int(),
  totals: stocktakeTotalsSchema,
  createdByName: z.string(),
  createdAt: z.string(),
  closedByName: z.string().nullable(),
  closedAt: z.string().nullable(),
});
export type Stocktake = z.infer<typeof stocktakeSchema>;

/** A voided count was corrected, or preceded a recount request, and is not part of the line's sum. */
const stocktakeCountSchema = z.object({
  userId: z.string(),
  userName: z.string(),
  qty: z.int(),
  occurredAt: z.string(),
  isVoided: z.boolean(),
});
export type StocktakeCount = z.infer<typeof stocktakeCountSchema>;

export const stocktakeLineSchema = z.object({
  product: productReferenceSchema,
  /** The position in bin order. */
  seq: z.int(),
  binCode: z.string().nullable(),
  status: lineStatusSchema,
  /** Oldest first. */
  counts: z.array(stocktakeCountSchema),
  /** The sum of the counts. Null without any. */
  qtyShelf: z.int().nullable(),
  /**
   * The units that were picked or packed, and the ledger balance, at the first or the last count, whichever gives
   * the smaller variance. Without a count, at the last review.
   */
  qtyPacked: z.int(),
  qtyExpected: z.int(),
  /** `qtyShelf + qtyPacked - qtyExpected` for a line that posts, else 0. */
  qtyVariance: z.int(),
  varianceValue: z.string().nullable(),
  /** Stock moved between the line's first and last count or, without a count, it or its bin changed since the start. */
  hasMoved: z.boolean(),
  /** Found in the counted bins, but stored elsewhere. Such a line starts as `skipped`. */
  isOutOfRange: z.boolean(),
});
export type StocktakeLine = z.infer<typeof stocktakeLineSchema>;

/** A stocktake with the lines that a command changed. */
export const stocktakeUpdateSchema = z.object({
  stocktake: stocktakeSchema,
  lines: z.array(stocktakeLineSchema),
});
export type StocktakeUpdate = z.infer<typeof stocktakeUpdateSchema>;
