import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';
import { orderSchema } from '@/domain/orders/schemas';

import {
  confirmDispatchSchema,
  dispatchOrderSchema,
  labelsQuerySchema,
  readyOrderListQuerySchema,
  recordLostParcelSchema,
  restockOrderSchema,
} from './schemas';

export const dispatchEndpoints = defineEndpoints({
  listReadyOrders: {
    method: 'GET',
    path: '/dispatch/orders',
    summary: 'List labelled orders with their box marks and tracking numbers, oldest first',
    permission: 'warehouse.operate',
    query: readyOrderListQuerySchema,
    response: createPageSchema(dispatchOrderSchema),
    entityTypes: ['labelled_order'],
    isLocationScoped: true,
  },
  getDispatchOrder: {
    method: 'GET',
    path: '/dispatch/orders/{id}',
    summary: 'Get the box marks and tracking number of an order in any status',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    response: dispatchOrderSchema,
    entityTypes: ['order'],
  },
  confirmDispatch: {
    method: 'POST',
    path: '/dispatch/confirm',
    summary: 'Dispatch a labelled order whose boxes and label were all scanned',
    permission: 'warehouse.operate',
    body: confirmDispatchSchema,
    response: orderSchema,
  },
  restockOrder: {
    method: 'POST',
    path: '/orders/{id}/restock',
    summary: 'Take the scanned boxes of an undelivered order back into stock',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    body: restockOrderSchema,
    response: orderSchema,
  },
  recordLostParcel: {
    method: 'POST',
    path: '/orders/{id}/lost',
    summary: 'Write off the goods of an undelivered order and reserve replacements',
    permission: 'parcels.write_off',
    params: idParamsSchema,
    body: recordLostParcelSchema,
    response: orderSchema,
  },
  getOrderLabels: {
    method: 'GET',
    path: '/labels',
    summary: 'Render the shipping labels and box marks of orders at 4 × 6 in, as PDF or ZPL',
    permission: 'orders.pack',
    query: labelsQuerySchema,
    response: { contentType: 'application/pdf' },
  },
});
