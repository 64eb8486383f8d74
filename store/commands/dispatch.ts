import { dispatchApi } from '@/apis/dispatch';
import { getPackaging } from '@/domain/dispatch/scanCheck';
import { dispatchOrderSchema } from '@/domain/dispatch/schemas';
import { orderEndpoints } from '@/domain/orders/endpoints';
import type { Order } from '@/domain/orders/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { apiCache } from '../queryCache';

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
    entityTypes: ['order', 'product', 'route'],
    cacheReply: cacheShippingChange,
  }),
};
