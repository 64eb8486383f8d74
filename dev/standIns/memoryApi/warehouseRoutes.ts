import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { getPackaging, validateDispatch } from '@/domain/dispatch/scanCheck';
import { dispatchOrderSchema, type DispatchOrder } from '@/domain/dispatch/schemas';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { getAvailableQty, isLowStock } from '@/domain/inventory/stock';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { notificationSchema } from '@/domain/notifications/schemas';
import type { Order } from '@/domain/orders/schemas';
import { purchasingEndpoints } from '@/domain/purchasing/endpoints';
import { isAwaitingGoods } from '@/domain/purchasing/purchaseOrders';
import { applyReceipt, matchReceiptLines, validateReceipt } from '@/domain/purchasing/receipts';
import { assertNoViolation } from '@/server/http/problems';

import type { MemoryData } from './data';
import { createPage, createRecord, getRecord } from './records';
import { defineMemoryRoute } from './route';

function moveStock(data: MemoryData, productId: string | null, onHandDelta: number, reservedDelta = 0): void {
  const product = getRecord(data.products, productId);
  for (const level of product.stockLevels) {
    level.onHand += onHandDelta;
    level.reserved += reservedDelta;
    level.available = getAvailableQty(level);
    if (isLowStock(level) && !level.isLowStock) {
      const content = {
        ...level,
        type: 'low_stock',
        productId: product.id,
        productName: product.name,
      } as const;
      data.notifications.unshift(
        createRecord(notificationSchema, { type: content.type, content, recordCount: 1 }),
      );
    }
    level.isLowStock = isLowStock(level);
  }
}

function getDispatchOrder(order: Order): DispatchOrder {
  return createRecord(dispatchOrderSchema, { ...order.shipment, ...order, ...getPackaging(order) });
}

export const warehouseRoutes = [
  defineMemoryRoute(inventoryEndpoints.getProduct, ({ data }, { params }) =>
    getRecord(data.products, params.id),
  ),
  defineMemoryRoute(inventoryEndpoints.listInventory, ({ data }, { query }) => {
    const items = data.products.map((product) => summarizeProduct(product));
    return createPage(items.filter((item) => item.isLowStock || !query.isLowStock));
  }),
  defineMemoryRoute(dispatchEndpoints.listReadyOrders, ({ data }) =>
    createPage(
      data.orders
        .filter((order) => order.status === 'labelled')
        .map(getDispatchOrder)
        .reverse(),
    ),
  ),
  defineMemoryRoute(dispatchEndpoints.getDispatchOrder, ({ data }, { params }) =>
    getDispatchOrder(getRecord(data.orders, params.id)),
  ),
  defineMemoryRoute(dispatchEndpoints.confirmDispatch, ({ data, user, occurredAt }, { body }) => {
    const order = getRecord(data.orders, body.orderId);
    assertNoViolation(validateDispatch(getDispatchOrder(order), body));
    for (const line of order.lines) {
      moveStock(data, line.productId, -line.qty, -line.qtyReserved);
      line.qtyReserved = 0;
    }
    order.status = 'dispatched';
    order.shipment &&= {
      ...order.shipment,
      status: 'in_transit',
      dispatchedBy: user.id,
      dispatchedAt: occurredAt,
    };
    return order;
  }),
  defineMemoryRoute(purchasingEndpoints.listReceivingOrders, ({ data }) =>
    createPage(data.purchaseOrders.filter(isAwaitingGoods)),
  ),
  defineMemoryRoute(purchasingEndpoints.getPurchaseOrder, ({ data }, { params }) =>
    getRecord(data.purchaseOrders, params.id),
  ),
  defineMemoryRoute(purchasingEndpoints.createReceipt, ({ data }, { body }) => {
    const order = getRecord(data.purchaseOrders, body.poId);
    assertNoViolation(validateReceipt(order, body));
    for (const line of matchReceiptLines(order, body.lines)) moveStock(data, line.productId, line.qty);
    return Object.assign(order, applyReceipt(order, body.lines));
  }),
];
