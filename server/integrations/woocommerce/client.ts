import { z } from 'zod';

import type { OutboundClient } from '@/server/integrations/outbound/client';

import { listOnHoldLines, listOrders, type OnHoldLine, type OrderBatch } from './orders';
import { listProducts, type ProductBatch } from './products';
import { createRestApi, type WooCommerceShop } from './restApi';
import { orderStateSchema } from './schemas';
import {
  addTrackingNote,
  completeOrder,
  updateStock,
  type StockUpdate,
  type StockUpdateResult,
  type Tracking,
} from './writeBack';

/** Every method throws `OutboundError` when a request fails. */
export interface WooCommerceClient {
  /** Resolves when the shop answers and the key can read orders. */
  testConnection: () => Promise<void>;
  listOrders: (cursor: string | null) => AsyncGenerator<OrderBatch>;
  listOnHoldLines: () => Promise<OnHoldLine[]>;
  listProducts: () => AsyncGenerator<ProductBatch>;
  completeOrder: (sourceId: string) => Promise<string>;
  addTrackingNote: (sourceId: string, tracking: Tracking) => Promise<boolean>;
  updateStock: (updates: readonly StockUpdate[]) => Promise<StockUpdateResult>;
}

/** Throws `OutboundError` if `shop.url` is not an HTTP or HTTPS URL. */
export function createWooCommerceClient(
  outboundClient: OutboundClient,
  shop: WooCommerceShop,
): WooCommerceClient {
  const api = createRestApi(outboundClient, shop);
  return {
    async testConnection() {
      await api.sendRequest({ path: '/orders', query: { per_page: 1 } }, z.array(orderStateSchema));
    },
    listOrders: (cursor) => listOrders(api, cursor),
    listOnHoldLines: () => listOnHoldLines(api),
    listProducts: () => listProducts(api),
    completeOrder: (sourceId) => completeOrder(api, sourceId),
    addTrackingNote: (sourceId, tracking) => addTrackingNote(api, sourceId, tracking),
    updateStock: (updates) => updateStock(api, updates),
  };
}
