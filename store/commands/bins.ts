import { binApi } from '@/apis/inventory';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import { cacheProduct } from '@/store/productLookup';

import { cacheLineProduct } from './purchasing';

export const binCommands = {
  assignBin: defineOutboxCommand({
    endpoint: binApi.assignBin,
    entityTypes: ['product', 'purchase_order'],
    cacheReply(product) {
      cacheProduct(product);
      cacheLineProduct(product);
    },
  }),
};
