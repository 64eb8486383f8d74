import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  assignPickListSchema,
  createPickListSchema,
  pickableOrderQuerySchema,
  pickableOrdersSchema,
  pickedLinesSchema,
  pickerSchema,
  pickListOrderParamsSchema,
  pickListQuerySchema,
  pickListSchema,
  recordPicksSchema,
} from './schemas';

const pickListWrite = { method: 'POST', permission: 'warehouse.operate', response: pickListSchema } as const;

export const pickingEndpoints = defineEndpoints({
  listPickLists: {
    method: 'GET',
    path: '/pick-lists',
    summary: 'List pick lists with their orders and lines, newest first',
    permission: 'orders.read',
    query: pickListQuerySchema,
    response: createPageSchema(pickListSchema),
    entityTypes: ['pick_list'],
    isLocationScoped: true,
  },
  getPickList: {
    method: 'GET',
    path: '/pick-lists/{id}',
    summary: 'Get a pick list with its orders and lines',
    permission: 'orders.read',
    params: idParamsSchema,
    response: pickListSchema,
    entityTypes: ['pick_list'],
  },
  listPickableOrders: {
    method: 'GET',
    path: '/picking/orders',
    summary: "List a location's first confirmed orders that are on no pick list, oldest due first",
    permission: 'warehouse.operate',
    query: pickableOrderQuerySchema,
    response: pickableOrdersSchema,
    entityTypes: ['order'],
    isLocationScoped: true,
  },
  listPickers: {
    method: 'GET',
    path: '/picking/pickers',
    summary: 'List the users to whom a pick list can be assigned',
    permission: 'warehouse.operate',
    response: z.object({ items: z.array(pickerSchema) }),
    entityTypes: ['user'],
  },
  createPickList: {
    ...pickListWrite,
    path: '/pick-lists',
    summary: 'Create a pick list for confirmed orders, assigned to the caller',
    body: createPickListSchema,
  },
  recordPicks: {
    ...pickListWrite,
    path: '/pick-lists/{id}/picks',
    summary: 'Record picked, put back or missing units, in any status and by any picker; returns their lines',
    params: idParamsSchema,
    body: recordPicksSchema,
    response: pickedLinesSchema,
  },
  assignPickList: {
    ...pickListWrite,
    path: '/pick-lists/{id}/assign',
    summary: 'Hand an open pick list over to another user',
    params: idParamsSchema,
    body: assignPickListSchema,
  },
  cancelPickList: {
    ...pickListWrite,
    path: '/pick-lists/{id}/cancel',
    summary: 'Cancel a pick list, which releases its orders; it stays open until its picks are put back',
    params: idParamsSchema,
  },
  removePickListOrder: {
    ...pickListWrite,
    path: '/pick-lists/{id}/orders/{orderId}/remove',
    summary: 'Release one order from a pick list',
    params: pickListOrderParamsSchema,
  },
  splitShortOrder: {
    ...pickListWrite,
    permission: 'orders.pack',
    path: '/pick-lists/{id}/orders/{orderId}/split',
    summary: "Move an order's missing units to a new order, so that the picked units can be packed",
    params: pickListOrderParamsSchema,
  },
});
