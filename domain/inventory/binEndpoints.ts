import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { commandSchema, idSchema } from '@/domain/common/schemas';

import { binCodeSchema } from './binCodes';
import { productSchema, scanSchema } from './schemas';

const binSchema = z.object({ binCode: z.string(), productCount: z.int() });
export type Bin = z.infer<typeof binSchema>;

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
    summary: "Get a location's bins that hold active products, in natural order",
    permission: 'inventory.read',
    query: z.object({ locationId: idSchema }),
    response: z.object({ items: z.array(binSchema) }),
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
