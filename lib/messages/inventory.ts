import { z } from 'zod';

import type { InventoryProblemCode } from '@/domain/inventory/problems';

import { createDataMessage, type ProblemMessages } from './problemMessages';

export const inventoryMessages: ProblemMessages<InventoryProblemCode> = {
  product_archived: 'This product is archived.',
  product_code_in_use: createDataMessage(
    z.object({ sku: z.string(), productName: z.string(), isArchived: z.boolean() }),
    ({ sku, productName, isArchived }) =>
      `Already used by ${productName} (${sku}${isArchived ? ', archived' : ''}).`,
    'Already used by another product.',
  ),
  transfer_qty_exceeded: createDataMessage(
    z.object({ productName: z.string(), qtyOutstanding: z.number() }),
    ({ productName, qtyOutstanding }) =>
      `This transfer has ${qtyOutstanding === 0 ? 'none' : `only ${qtyOutstanding}`} of ${productName} left to receive.`,
    'That is more than this transfer has left to receive.',
  ),
  unknown_codes: createDataMessage(
    z.object({ codes: z.array(z.string()) }),
    ({ codes }) =>
      `No product has the code ${codes.join(' or ')}. Link it to its product in Inventory, then retry.`,
    'A scanned code belongs to no product.',
  ),
  unsupported_image: 'That file is not a photo. Choose a JPEG, PNG or WebP picture.',
};
