import { z } from 'zod';

import {
  commandSchema,
  dateTimeSchema,
  idSchema,
  MAX_LINE_COUNT,
  nonNegativeQtySchema,
  qtySchema,
  reasonSchema,
} from '@/domain/common/schemas';

import { scanSchema } from './schemas';
import { movementTypeSchema } from './stock';

const stockDocumentTypeSchema = movementTypeSchema.extract(['count', 'adjustment', 'counter_sale']);
export type StockDocumentType = z.infer<typeof stockDocumentTypeSchema>;

/** At most `MAX_LINE_COUNT` lines, each of a different product. */
export function createProductLinesSchema<Line extends z.ZodType<{ productId: string }>>(
  lineSchema: Line,
): z.ZodArray<Line> {
  return z
    .array(lineSchema)
    .max(MAX_LINE_COUNT)
    .refine((lines) => new Set(lines.map((line) => line.productId)).size === lines.length, {
      params: { code: 'duplicate_product' },
    });
}

export const qtyLinesSchema = createProductLinesSchema(z.object({ productId: idSchema, qty: qtySchema }));

/** A code that an offline device could not match to a product. The server adds it to its product's line. */
const unresolvedScanSchema = scanSchema.extend({
  scanCount: nonNegativeQtySchema,
  occurredAt: dateTimeSchema.optional(),
});

export const stockCommandSchema = commandSchema.extend({
  locationId: idSchema,
  unresolvedScans: z.array(unresolvedScanSchema).max(MAX_LINE_COUNT).optional(),
  /** Omits the `unresolvedScans` that match no product, instead of refusing with `unknown_codes`. */
  skipUnknownCodes: z.boolean().optional(),
});
export type StockCommand = z.infer<typeof stockCommandSchema>;

export function hasAnyLine(command: { lines: unknown[]; unresolvedScans?: unknown[] }): boolean {
  return command.lines.length > 0 || Boolean(command.unresolvedScans?.length);
}
export const missingLineIssue = { path: ['lines'], error: 'expected at least one line' };

export const createCountSchema = stockCommandSchema
  .extend({
    reason: reasonSchema.optional(),
    lines: createProductLinesSchema(
      z
        .object({
          productId: idSchema,
          /** Everything on hand: the shelf and the units packed for orders. */
          qtyCounted: nonNegativeQtySchema,
          /** The part of `qtyCounted` that the device added. The server replaces it with its own figure. */
          qtyPacked: nonNegativeQtySchema.optional(),
          occurredAt: dateTimeSchema.optional(),
        })
        .refine(({ qtyCounted, qtyPacked }) => qtyPacked === undefined || qtyPacked <= qtyCounted, {
          path: ['qtyPacked'],
          error: 'qtyPacked exceeds qtyCounted',
        }),
    ),
  })
  .refine(hasAnyLine, missingLineIssue);
export type CreateCount = z.infer<typeof createCountSchema>;

export const adjustmentDirectionSchema = z.enum(['remove', 'add']);
export type AdjustmentDirection = z.infer<typeof adjustmentDirectionSchema>;

export const createAdjustmentSchema = stockCommandSchema
  .extend({ direction: adjustmentDirectionSchema, reason: reasonSchema, lines: qtyLinesSchema })
  .refine(hasAnyLine, missingLineIssue);
export type CreateAdjustment = z.infer<typeof createAdjustmentSchema>;

export const createCounterSaleSchema = stockCommandSchema
  .extend({ lines: qtyLinesSchema })
  .refine(hasAnyLine, missingLineIssue);
export type CreateCounterSale = z.infer<typeof createCounterSaleSchema>;

/** A product's current stock at a document's location, and at all locations together. */
export const stockBalanceSchema = z.object({ productId: z.string(), onHand: z.int(), totalOnHand: z.int() });
export type StockBalance = z.infer<typeof stockBalanceSchema>;

export const stockDocumentSchema = z.object({
  id: z.string(),
  type: stockDocumentTypeSchema,
  locationId: z.string(),
  locationName: z.string(),
  reason: z.string().nullable(),
  createdByName: z.string().nullable(),
  occurredAt: z.string(),
  lines: z.array(
    stockBalanceSchema.extend({
      sku: z.string(),
      name: z.string(),
      /** Null unless the document is a count. */
      qtyCounted: z.int().nullable(),
      onHandDelta: z.int(),
    }),
  ),
});
export type StockDocument = z.infer<typeof stockDocumentSchema>;
