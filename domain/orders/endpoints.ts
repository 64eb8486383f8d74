import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { commandSchema, idParamsSchema } from '@/domain/common/schemas';

import {
  cancelOrderSchema,
  confirmOrderSchema,
  createOrderSchema,
  orderListQuerySchema,
  packOrderSchema,
  requestLabelSchema,
} from './requests';
import { orderSchema, orderSummarySchema } from './schemas';

const orderAction = { method: 'POST', params: idParamsSchema, response: orderSchema } as const;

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
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Create an order in status `new`',
    permission: 'orders.manage',
    body: createOrderSchema,
    response: orderSchema,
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
    summary: 'Mark an order packed and create its boxes',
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
});
