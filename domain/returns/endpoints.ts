import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  checkInReturnSchema,
  createReturnSchema,
  customerReturnSchema,
  returnListQuerySchema,
} from './schemas';

const returnWrite = {
  method: 'POST',
  permission: 'warehouse.operate',
  response: customerReturnSchema,
} as const;

export const returnEndpoints = defineEndpoints({
  listReturns: {
    method: 'GET',
    path: '/returns',
    summary: 'List returns, newest first; `search` matches return numbers, order numbers and customer names',
    permission: 'warehouse.operate',
    query: returnListQuerySchema,
    response: createPageSchema(customerReturnSchema),
    entityTypes: ['return'],
  },
  getReturn: {
    method: 'GET',
    path: '/returns/{id}',
    summary: 'Get a return with its lines',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    response: customerReturnSchema,
    entityTypes: ['return'],
  },
  listOrderReturns: {
    method: 'GET',
    path: '/orders/{id}/returns',
    summary: 'List all returns of an order, newest first',
    permission: 'orders.read',
    params: idParamsSchema,
    response: z.object({ items: z.array(customerReturnSchema) }),
    entityTypes: ['return', 'order'],
  },
  createReturn: {
    ...returnWrite,
    path: '/returns',
    summary: 'Open a return for a delivered order',
    body: createReturnSchema,
  },
  checkInReturn: {
    ...returnWrite,
    path: '/returns/{id}/checkin',
    summary: 'Check in an open return, and restock its resellable units at a location',
    params: idParamsSchema,
    body: checkInReturnSchema,
  },
  cancelReturn: {
    ...returnWrite,
    path: '/returns/{id}/cancel',
    summary: 'Cancel an open return, which makes its units returnable again',
    params: idParamsSchema,
  },
});
