import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, DEFAULT_PAGE_SIZE, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, idSchema } from '@/domain/common/schemas';
import { MAX_BIN_LABEL_COUNT } from '@/domain/printing/schemas';

import { binCodeSchema } from './binCodes';
import { productSchema, scanSchema } from './schemas';

const binSchema = z.object({ binCode: z.string(), productCount: z.int() });
export type Bin = z.infer<typeof binSchema>;

/** A page can hold as many bins as one batch of labels. */
const binListQuerySchema = listQuerySchema.extend({
  locationId: idSchema,
  pageSize: z.coerce.number<number>().int().min(1).max(MAX_BIN_LABEL_COUNT).default(DEFAULT_PAGE_SIZE),
});
export type BinListQuery = z.infer<typeof binListQuerySchema>;

const assignBinSchema = commandSchema
  .extend({
    locationId: idSchema,
    binCode: binCodeSchema.nullable(),
    productId: idSchema.optional(),
    /** Replaces `productId` when an offline device could not match the code. */
    unresolvedScan: scanSchema.optional(),
  })
  .refine(({ productId, unresolvedScan }) => Boolean(productId) !== Boolean(unresolvedScan), {
    path: ['productId'],
    error: 'expected either productId or unresolvedScan',
  });
export type AssignBin = z.infer<typeof assignBinSchema>;

export const binEndpoints = defineEndpoints({
  listBins: {
    method: 'GET',
    path: '/bins',
    summary:
      "List a location's bins that hold active products, in natural order. `search` matches the start of a code",
    permission: 'inventory.read',
    query: binListQuerySchema,
    response: createPageSchema(binSchema),
    entityTypes: ['product'],
  },
  assignBin: {
    method: 'POST',
    path: '/bins/assignments',
    summary: "Set or clear a scanned product's bin at a location",
    permission: 'warehouse.operate',
    body: assignBinSchema,
    response: productSchema,
  },
});
