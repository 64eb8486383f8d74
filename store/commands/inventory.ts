import { inventoryApi } from '@/apis/inventory';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

export const inventoryCommands = {
  createCount: defineOutboxCommand({ endpoint: inventoryApi.createCount, entityTypes: ['product'] }),
};
