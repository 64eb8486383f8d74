import { z } from 'zod';

import { booleanParamSchema, listQuerySchema } from '@/domain/api/pagination';
import {
  commandSchema,
  createClearableSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  MAX_LINE_COUNT,
  moneySchema,
  nameSchema,
  nonNegativeQtySchema,
  reasonSchema,
} from '@/domain/common/schemas';

const stockQuantitiesSchema = z.object({
  onHand: z.int(),
  reserved: z.int(),
  available: z.int(),
  isLowStock: z.boolean(),
});

const stockLevelSchema = stockQuantitiesSchema.extend({
  locationId: z.string(),
  locationName: z.string(),
  /** The location's override, else the product's reorder point. */
  reorderPoint: z.int(),
  binCode: z.string().nullable(),
  updatedAt: z.string(),
});

export const productSchema = z.object({
  id: z.string(),
  sku: z.string(),
  /** The first single-unit barcode. */
  barcode: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  unitPrice: z.string(),
  unitCost: z.string().nullable(),
  supplier: z.string().nullable(),
  reorderPoint: z.int(),
  imageUrl: z.string().nullable(),
  archivedAt: z.string().nullable(),
  version: z.int(),
  barcodes: z.array(z.object({ code: z.string(), packQty: z.int() })),
  stockLevels: z.array(stockLevelSchema),
});
export type Product = z.infer<typeof productSchema>;

export const createProductSchema = z.object({
  sku: createRequiredTextSchema(100),
  name: nameSchema,
  unitPrice: moneySchema,
  reorderPoint: nonNegativeQtySchema,
  barcode: createClearableSchema(createTextSchema(100)),
  description: createTextSchema(5_000).optional(),
  unitCost: createClearableSchema(moneySchema),
  supplier: createClearableSchema(nameSchema),
});
export type CreateProduct = z.infer<typeof createProductSchema>;

/** A product with its stock at the queried location, or summed over all locations. */
export const inventoryItemSchema = productSchema
  .pick({ id: true, sku: true, name: true, unitPrice: true, unitCost: true, supplier: true, imageUrl: true })
  .extend(stockQuantitiesSchema.shape);
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const inventoryListQuerySchema = listQuerySchema.extend({
  isLowStock: booleanParamSchema.optional(),
  locationId: idSchema.optional(),
});
export type InventoryListQuery = z.infer<typeof inventoryListQuerySchema>;

export const createCountSchema = commandSchema.extend({
  locationId: idSchema,
  reason: reasonSchema.optional(),
  lines: z
    .array(
      z.object({
        productId: idSchema,
        qtyCounted: nonNegativeQtySchema,
        occurredAt: dateTimeSchema.optional(),
      }),
    )
    .min(1)
    .max(MAX_LINE_COUNT)
    .refine((lines) => new Set(lines.map((line) => line.productId)).size === lines.length, {
      params: { code: 'duplicate_product' },
    }),
});
export type CreateCount = z.infer<typeof createCountSchema>;

export const countSchema = z.object({
  id: z.string(),
  locationId: z.string(),
  occurredAt: z.string(),
  lines: z.array(z.object({ productId: z.string(), qtyCounted: z.int(), onHandDelta: z.int() })),
});
export type Count = z.infer<typeof countSchema>;
