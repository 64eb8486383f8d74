import { sortBy } from 'es-toolkit';

import { purchasingApi } from '@/apis/purchasing';
import type { Product } from '@/domain/inventory/schemas';
import { isAwaitingGoods } from '@/domain/purchasing/purchaseOrders';
import {
  purchaseOrderSummarySchema,
  receivingOrderSchema,
  type PurchaseOrder,
  type ReceivingOrder,
} from '@/domain/purchasing/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import { apiCache } from '@/store/queryCache';

import { cacheStockBalances } from './inventory';

export function findCachedPurchaseOrder(id: string): ReceivingOrder | undefined {
  return (
    apiCache.getListItems(purchasingApi.listReceivingOrders).find((order) => order.id === id) ??
    apiCache.getReply(purchasingApi.getPurchaseOrder, { params: { id } })
  );
}

export function cachePurchaseOrder(order: PurchaseOrder): void {
  const { id, locationId } = order;
  apiCache.setReply(purchasingApi.getPurchaseOrder, { params: { id } }, order);
  apiCache.updateListItems(purchasingApi.listPurchaseOrders, (items) =>
    items.map((item) => (item.id === id ? purchaseOrderSummarySchema.parse(order) : item)),
  );
  apiCache.updateListItems(purchasingApi.listReceivingOrders, (items, { query }) => {
    const otherItems = items.filter((item) => item.id !== id);
    const isListed = isAwaitingGoods(order) && (query.locationId ?? locationId) === locationId;
    return isListed
      ? sortBy([...otherItems, receivingOrderSchema.parse(order)], ['expectedDate', 'id'])
      : otherItems;
  });
}

/** Copies a product's barcodes and bins to its lines on the cached purchase orders. */
export function cacheLineProduct({ id, barcodes, stockLevels }: Product): void {
  const binCodesByLocationId = Object.fromEntries(
    stockLevels.flatMap(({ locationId, binCode }) => (binCode ? [[locationId, binCode]] : [])),
  );
  function updateLines<Order extends ReceivingOrder>(order: Order): Order {
    if (!order.lines.some((line) => line.productId === id)) return order;
    return {
      ...order,
      lines: order.lines.map((line) =>
        line.productId === id ? { ...line, barcodes, binCodesByLocationId } : line,
      ),
    };
  }
  apiCache.updateReplies(purchasingApi.getPurchaseOrder, updateLines);
  apiCache.updateListItems(purchasingApi.listReceivingOrders, (items) => items.map(updateLines));
}

export const purchasingCommands = {
  createReceipt: defineOutboxCommand({
    endpoint: purchasingApi.createReceipt,
    entityTypes: ['purchase_order', 'product'],
    cacheReply(order) {
      cachePurchaseOrder(order);
      order.receipts.forEach(cacheStockBalances);
    },
    fixes: {
      over_receipt: {
        label: 'Confirm over-receipt',
        amendRequest: ({ body }) => ({ body: { ...body, confirmOverReceipt: true } }),
      },
    },
  }),
};
