import { z } from 'zod';

import { booleanParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { parseBinBarcode } from '@/domain/barcodes/binBarcodes';
import { sumQty } from '@/domain/common/quantities';
import {
  createClearableSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LINE_COUNT,
  moneySchema,
  nameSchema,
  nonNegativeQtySchema,
  qtySchema,
  versionSchema,
} from '@/domain/common/schemas';
import { labelFormatSchema } from '@/domain/printing/schemas';

import { binCodeSchema } from './binCodes';
import { extractProductCode } from './productCodes';
import { movementSourceTypeSchema, movementTypeSchema } from './stock';

export const MAX_LABEL_COUNT = 2_000;

/** The capacity of the largest QR code. */
const MAX_SCAN_LENGTH = 7_089;

export const scanSchema = z.object({
  text: z.string().min(1).max(MAX_SCAN_LENGTH),
  symbology: z.string().max(40).optional(),
});

const stockQuantitiesSchema = z.object({
  onHand: z.int(),
  reserved: z.int(),
  available: z.int(),
  isLowStock: z.boolean(),
});
export type StockQuantities = z.infer<typeof stockQuantitiesSchema>;

const stockLevelSchema = stockQuantitiesSchema.extend({
  /** Absent only from a reply that a device cached under version 0.2.0 or earlier. */
  productId: z.string().optional(),
  locationId: z.string(),
  locationName: z.string(),
  /** The location's override, else the product's reorder point. */
  reorderPoint: z.int(),
  hasOwnReorderPoint: z.boolean(),
  binCode: z.string().nullable(),
  lastCountedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type ProductStockLevel = z.infer<typeof stockLevelSchema>;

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
  /** Relative to the API's base URL. */
  imageUrl: z.string().nullable(),
  archivedAt: z.string().nullable(),
  version: z.int(),
  barcodes: z.array(z.object({ code: z.string(), packQty: z.int() })),
  stockLevels: z.array(stockLevelSchema),
});
export type Product = z.infer<typeof productSchema>;

/** What a line of a document or a draft keeps of its product. */
export const productReferenceSchema = productSchema.pick({
  id: true,
  sku: true,
  name: true,
  unitPrice: true,
  imageUrl: true,
  barcodes: true,
});
export type ProductReference = z.infer<typeof productReferenceSchema>;

export const productLookupQuerySchema = z.object({
  code: scanSchema.shape.text,
  symbology: scanSchema.shape.symbology,
});

/** `packQty` is the number of units that the scanned code stands for. */
export const scannedProductSchema = productSchema.extend({ packQty: z.int() });

const productCodeSchema = createRequiredTextSchema(100).refine((code) => parseBinBarcode(code) === null, {
  params: { code: 'bin_label' },
});

const barcodeSchema = z.string().max(MAX_SCAN_LENGTH).transform(extractProductCode).pipe(productCodeSchema);

export const createProductSchema = z.object({
  sku: productCodeSchema,
  name: nameSchema,
  unitPrice: moneySchema,
  reorderPoint: nonNegativeQtySchema,
  barcode: createClearableSchema(barcodeSchema),
  description: createTextSchema(5_000).optional(),
  unitCost: createClearableSchema(moneySchema),
  supplier: createClearableSchema(nameSchema),
});
export type CreateProduct = z.infer<typeof createProductSchema>;

export const updateProductSchema = createProductSchema.partial().extend({ version: versionSchema });
export type UpdateProduct = z.infer<typeof updateProductSchema>;

export const linkBarcodeSchema = z.object({ code: barcodeSchema, packQty: qtySchema.default(1) });
export type LinkBarcode = z.infer<typeof linkBarcodeSchema>;

/** An omitted field is left unchanged. A null `reorderPoint` returns to the product's own. */
export const stockSettingsSchema = z
  .object({
    reorderPoint: nonNegativeQtySchema.nullish(),
    binCode: createClearableSchema(binCodeSchema),
  })
  .refine((settings) => settings.reorderPoint !== undefined || settings.binCode !== undefined, {
    error: 'expected reorderPoint or binCode',
  });
export type StockSettings = z.infer<typeof stockSettingsSchema>;

/** A product with its stock at the queried location, or summed over all locations. */
export const inventoryItemSchema = productSchema
  .pick({ id: true, sku: true, name: true, unitPrice: true, unitCost: true, supplier: true, imageUrl: true })
  .extend({
    ...stockQuantitiesSchema.shape,
    lowStockLocationIds: z.array(z.string()),
    binCodes: z.array(z.string()).default([]),
  });
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

const inventoryFiltersSchema = z.object({
  isLowStock: booleanParamSchema.optional(),
  locationId: idSchema.optional(),
  binCode: binCodeSchema.optional(),
  /** Whether the product has a stock level at `locationId`, or at any location. */
  isStocked: booleanParamSchema.optional(),
  /** True lists the archived products instead of the active ones. */
  isArchived: booleanParamSchema.optional(),
});
export type InventoryFilters = z.infer<typeof inventoryFiltersSchema>;

export const inventoryListQuerySchema = listQuerySchema.extend(inventoryFiltersSchema.shape);
export type InventoryListQuery = z.infer<typeof inventoryListQuerySchema>;

/** The outstanding units of one open purchase order or transfer. */
export const incomingStockSchema = z.object({
  sourceType: movementSourceTypeSchema.extract(['purchase_order', 'transfer']),
  sourceId: z.string(),
  sourceNumber: z.string(),
  /** The supplier, or the sending location. */
  senderName: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  qty: z.int(),
  expectedDate: z.string().nullable(),
});
export type IncomingStock = z.infer<typeof incomingStockSchema>;

export const movementSchema = z.object({
  id: z.string(),
  type: movementTypeSchema,
  locationId: z.string(),
  locationName: z.string(),
  onHandDelta: z.int(),
  reservedDelta: z.int(),
  /** The location's balance after this movement, in the order of `occurredAt`. */
  onHandAfter: z.int(),
  sourceType: movementSourceTypeSchema,
  sourceId: z.string(),
  /** Null for a count, an adjustment or a counter sale. */
  sourceNumber: z.string().nullable(),
  reason: z.string().nullable(),
  actorName: z.string().nullable(),
  occurredAt: z.string(),
});
export type Movement = z.infer<typeof movementSchema>;

export const movementListQuerySchema = listQuerySchema
  .omit({ search: true })
  .extend({ locationId: idSchema.optional() });
export type MovementListQuery = z.infer<typeof movementListQuerySchema>;

export const productLabelLineSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(MAX_LABEL_COUNT),
  /** One of the product's barcodes, or its SKU. Defaults to its `barcode`, else its SKU. */
  code: createRequiredTextSchema(100).optional(),
});

export const productLabelsSchema = z.object({
  lines: z
    .array(productLabelLineSchema)
    .min(1)
    .max(MAX_LINE_COUNT)
    .refine((lines) => sumQty(lines) <= MAX_LABEL_COUNT, {
      error: `the sum of qty exceeds ${MAX_LABEL_COUNT}`,
    }),
  format: labelFormatSchema.default('pdf'),
});
export type ProductLabels = z.infer<typeof productLabelsSchema>;
