import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { commandSchema, idParamsSchema } from '@/domain/common/schemas';
import { productReferenceSchema } from '@/domain/inventory/schemas';

import {
  bulkOrdersSchema,
  cancelOrderSchema,
  confirmOrderSchema,
  createOrderSchema,
  lineHintQuerySchema,
  orderListQuerySchema,
  packOrderSchema,
  requestLabelSchema,
  splitOrderSchema,
  updateOrderSchema,
} from './requests';
import { bulkResultSchema, lineHintSchema, orderSchema, orderSummarySchema } from './schemas';

const orderAction = { method: 'POST', params: idParamsSchema, response: orderSchema } as const;
const bulkAction = { method: 'POST', body: bulkOrdersSchema, response: bulkResultSchema } as const;

export const orderEndpoints = defineEndpoints({
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List orders, newest first; `search` matches order numbers and customer names',
    permission: 'orders.read',
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
    entityTypes: ['order', 'customer'],
  },
  getOrder: {
    method: 'GET',
    path: '/orders/{id}',
    summary: 'Get an order with its customer, lines, boxes, shipment and history',
    permission: 'orders.read',
    params: idParamsSchema,
    response: orderSchema,
    entityTypes: ['order', 'customer'],
  },
  listOrderProducts: {
    method: 'GET',
    path: '/orders/{id}/products',
    summary: "List an order's products with their barcodes and images, for packing",
    permission: 'orders.pack',
    params: idParamsSchema,
    response: z.object({ items: z.array(productReferenceSchema) }),
    entityTypes: ['product'],
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Create an order in status `new`',
    permission: 'orders.manage',
    body: createOrderSchema,
    response: orderSchema,
  },
  listLineHints: {
    method: 'GET',
    path: '/order-line-hints',
    summary: "Get the availability of products and a customer's last price for each",
    permission: 'orders.manage',
    query: lineHintQuerySchema,
    response: z.object({ items: z.array(lineHintSchema) }),
    entityTypes: ['order', 'product'],
  },
  updateOrder: {
    ...orderAction,
    method: 'PATCH',
    path: '/orders/{id}',
    summary:
      'Edit an order; a confirmed order is reserved again, and a new recipient, phone, address or `amountDue` voids its label',
    permission: 'orders.manage',
    body: updateOrderSchema,
  },
  splitOrder: {
    ...orderAction,
    path: '/orders/{id}/split',
    summary: "Move quantities to a linked order, which is the last of the reply's `parts`",
    permission: 'orders.pack',
    body: splitOrderSchema,
  },
  confirmOrder: {
    ...orderAction,
    path: '/orders/{id}/confirm',
    summary: 'Confirm an order and reserve its stock',
    permission: 'orders.manage',
    body: confirmOrderSchema,
  },
  packOrder: {
    ...orderAction,
    path: '/orders/{id}/pack',
    summary: 'Mark an order packed and create its boxes; the items of `boxes`, if sent, must equal the order',
    permission: 'orders.pack',
    body: packOrderSchema,
  },
  unpackOrder: {
    ...orderAction,
    path: '/orders/{id}/unpack',
    summary: 'Void the boxes and label of an order',
    permission: 'orders.pack',
  },
  requestLabel: {
    ...orderAction,
    path: '/orders/{id}/label',
    summary: "Request a label, or attach a carrier's tracking number",
    permission: 'orders.pack',
    body: requestLabelSchema,
  },
  replaceLabel: {
    ...orderAction,
    path: '/orders/{id}/replace-label',
    summary: 'Void the label of a labelled order and request a new one',
    permission: 'orders.pack',
  },
  cancelOrder: {
    ...orderAction,
    path: '/orders/{id}/cancel',
    summary: 'Cancel an order that is not dispatched',
    permission: 'orders.manage',
    body: cancelOrderSchema,
  },
  markOrderDelivered: {
    ...orderAction,
    path: '/orders/{id}/deliver',
    summary: 'Mark a dispatched carrier or pickup order delivered',
    permission: 'orders.manage',
    body: commandSchema,
  },
  confirmOrders: {
    ...bulkAction,
    path: '/orders/bulk-confirm',
    summary: 'Confirm orders, oldest first, and report those refused',
    permission: 'orders.manage',
    body: bulkOrdersSchema.extend(confirmOrderSchema.shape),
  },
  packOrders: {
    ...bulkAction,
    path: '/orders/bulk-pack',
    summary: 'Pack orders into one box each, and report those refused',
    permission: 'orders.pack',
  },
  requestLabels: {
    ...bulkAction,
    path: '/orders/bulk-label',
    summary: 'Request the labels of orders, and report those refused',
    permission: 'orders.pack',
  },
  markOrdersDelivered: {
    ...bulkAction,
    path: '/orders/bulk-deliver',
    summary: 'Mark carrier and pickup orders delivered, and report those refused',
    permission: 'orders.manage',
  },
});
