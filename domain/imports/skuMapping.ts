import Big from 'big.js';
import { z } from 'zod';

import { listQuerySchema } from '@/domain/api/pagination';
import { createRequiredTextSchema, idSchema } from '@/domain/common/schemas';
import { createProductSchema } from '@/domain/inventory/schemas';

import type { SourceOrderLine } from './sourceOrder';

export const MAX_MAPPING_COUNT = 200;
export const MAX_QUANTITY_MULTIPLIER = 2_000;

/** What a shop sells. Its SKU identifies it or, when it has none, its title with the variation. */
const sourceItemSchema = z.object({ sourceSku: z.string().nullable(), sourceTitle: z.string() });
export type SourceItem = z.infer<typeof sourceItemSchema>;

export function getSourceItem({ sku, title, variation }: SourceOrderLine): SourceItem {
  return { sourceSku: sku, sourceTitle: variation ? `${title} (${variation})` : title };
}

/** Two source items are the same exactly when their keys are equal. */
export function getSourceItemKey({
  sourceSku,
  sourceTitle,
}: {
  sourceSku?: string | null;
  sourceTitle?: string | null;
}): string {
  return (sourceSku ? `sku:${sourceSku}` : `title:${sourceTitle?.replace(/\s+/g, ' ')}`).toUpperCase();
}

interface PricedQty {
  qty: number;
  unitPrice: string;
}

/** Converts packs to units. A pack price that does not divide evenly gives two prices, so the value is exact. */
export function convertPacksToUnits({ qty, unitPrice }: PricedQty, quantityMultiplier: number): PricedQty[] {
  if (quantityMultiplier === 1) return [{ qty, unitPrice }];
  const lowerPrice = Big(unitPrice).div(quantityMultiplier).round(2, Big.roundDown);
  const remainderCents = Big(unitPrice).minus(lowerPrice.times(quantityMultiplier)).times(100).toNumber();
  return [
    { qty: qty * (quantityMultiplier - remainderCents), unitPrice: lowerPrice.toFixed(2) },
    { qty: qty * remainderCents, unitPrice: lowerPrice.plus('0.01').toFixed(2) },
  ].filter((line) => line.qty > 0);
}

const productReferenceSchema = z.object({ id: z.string(), sku: z.string(), name: z.string() });
export type ProductReference = z.infer<typeof productReferenceSchema>;

const connectionItemSchema = sourceItemSchema.extend({
  connectionId: z.string(),
  connectionName: z.string(),
});

const unmappedItemSchema = connectionItemSchema.extend({
  id: z.string(),
  orderCount: z.int(),
  /** An active product that has the item's SKU as a code, or its title as a name. */
  suggestedProduct: productReferenceSchema.nullable(),
  /** Valid fields for a product made from the item. */
  proposedProduct: z.object({ sku: z.string(), name: z.string(), unitPrice: z.string() }),
});
export type UnmappedItem = z.infer<typeof unmappedItemSchema>;

export const unmappedItemQuerySchema = listQuerySchema
  .pick({ search: true })
  .extend({ orderId: idSchema.optional() });
export type UnmappedItemQuery = z.infer<typeof unmappedItemQuerySchema>;

/** `items` holds the `MAX_MAPPING_COUNT` items that most orders wait for. */
export const unmappedItemsSchema = z.object({ items: z.array(unmappedItemSchema), totalCount: z.int() });
export type UnmappedItems = z.infer<typeof unmappedItemsSchema>;

export const skuMappingSchema = connectionItemSchema.extend({
  id: z.string(),
  product: productReferenceSchema,
  quantityMultiplier: z.int(),
  createdAt: z.string(),
});
export type SkuMapping = z.infer<typeof skuMappingSchema>;

export const newProductSchema = createProductSchema.pick({ sku: true, name: true, unitPrice: true });

/** The units of the product in one source item. */
export const quantityMultiplierSchema = z.int().min(1).max(MAX_QUANTITY_MULTIPLIER);

const mappingRequestSchema = z
  .object({
    connectionId: idSchema,
    sourceSku: createRequiredTextSchema(200).nullable(),
    sourceTitle: createRequiredTextSchema(3_100),
    productId: idSchema.optional(),
    newProduct: newProductSchema.optional(),
    quantityMultiplier: quantityMultiplierSchema.default(1),
  })
  .refine(({ productId, newProduct }) => !productId !== !newProduct, {
    path: ['productId'],
    error: 'exactly one of productId and newProduct is required',
    params: { code: 'required' },
  });
export type MappingRequest = z.infer<typeof mappingRequestSchema>;

export const saveSkuMappingsSchema = z.object({
  mappings: z.array(mappingRequestSchema).min(1).max(MAX_MAPPING_COUNT),
});
