import { dispatchApi } from '@/apis/dispatch';
import { getPackaging } from '@/domain/dispatch/scanCheck';
import { dispatchOrderSchema, type DispatchOrder } from '@/domain/dispatch/schemas';
import { orderEndpoints } from '@/domain/orders/endpoints';
import type { Order } from '@/domain/orders/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { apiCache } from '../queryCache';
import { cacheStockEffect, type StockEffect } from './stockEffects';

/** Returns a function that finds an order which the device still knows as labelled. */
export function createReadyOrderFinder(): (id: string) => DispatchOrder | undefined {
  const ordersById = new Map(
    apiCache.getListItems(dispatchApi.listReadyOrders).map((order) => [order.id, order]),
  );
  return (id) => {
    const order = ordersById.get(id) ?? apiCache.getReply(dispatchApi.getDispatchOrder, { params: { id } });
    return order?.status === 'labelled' ? order : undefined;
  };
}

export function getDispatchEffect(order: DispatchOrder, occurredAt: string): StockEffect {
  const lines = order.lines.flatMap(({ productId, qty, qtyReserved }) =>
    productId ? { productId, qty: -qty, reservedDelta: -qtyReserved } : [],
  );
  return { locationId: order.fulfillmentLocationId, occurredAt, lines };
}

/** Writes an order that a dispatch or a restock has changed into every query that shows its status. */
export function cacheShippingChange(order: Order): void {
  const { id, status, shipment } = order;
  const request = { params: { id } };
  const readyOrder = apiCache.getListItems(dispatchApi.listReadyOrders).find((item) => item.id === id);
  const dispatchOrder = dispatchOrderSchema.parse({
    ...order,
    ...getPackaging(order),
    carrierName: shipment?.carrierName ?? null,
    dispatchedByName:
      (shipment && order.events.filter((event) => event.type === 'dispatch').at(-1)?.actorName) ?? null,
    dispatchedAt: shipment?.dispatchedAt ?? null,
    driverName: readyOrder?.driverName ?? null,
  });
  apiCache.setReply(dispatchApi.getDispatchOrder, request, dispatchOrder);
  apiCache.updateListItems(dispatchApi.listReadyOrders, (items) => items.filter((item) => item.id !== id));
  apiCache.setReply(orderEndpoints.getOrder, request, order);
  apiCache.updateListItems(orderEndpoints.listOrders, (items) =>
    items.map((item) => (item.id === id ? { ...item, status } : item)),
  );
}

export const dispatchCommands = {
  confirmDispatch: defineOutboxCommand({
    endpoint: dispatchApi.confirmDispatch,
    entityTypes: ['order', 'labelled_order', 'product', 'route'],
    cacheReply(order) {
      const readyOrder = createReadyOrderFinder()(order.id);
      const dispatchedAt = order.shipment?.dispatchedAt;
      if (readyOrder && dispatchedAt) cacheStockEffect(getDispatchEffect(readyOrder, dispatchedAt));
      cacheShippingChange(order);
    },
  }),
};
