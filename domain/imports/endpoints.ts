import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';
import { orderSchema } from '@/domain/orders/schemas';

import { firstFileSchema, orderSourceSchema } from './connections';
import { orderReviewSchema, settleReviewSchema } from './review';
import {
  saveSkuMappingsSchema,
  skuMappingSchema,
  unmappedItemQuerySchema,
  unmappedItemsSchema,
} from './skuMapping';
import { MAX_IMPORT_FILE_BYTES, notationSchema } from './sourceErrors';
import { importSummarySchema } from './summary';

export const importEndpoints = defineEndpoints({
  importOrders: {
    method: 'POST',
    path: '/orders/import',
    summary: 'Fetch new orders from every shop and feed that is not paused',
    permission: 'orders.manage',
    response: importSummarySchema,
  },
  importOrderFile: {
    method: 'POST',
    path: '/connections/{id}/files',
    summary: "Import an export of a connection's orders",
    permission: 'orders.manage',
    params: idParamsSchema,
    upload: { maxBytes: MAX_IMPORT_FILE_BYTES },
    body: notationSchema,
    response: importSummarySchema,
  },
  importOrderFileByFormat: {
    method: 'POST',
    path: '/order-files',
    summary: 'Import an export into the file connection named after its format, which the first one creates',
    permission: 'orders.manage',
    upload: { maxBytes: MAX_IMPORT_FILE_BYTES },
    body: firstFileSchema,
    response: importSummarySchema,
  },
  listOrderSources: {
    method: 'GET',
    path: '/order-sources',
    summary: 'List the names of the connections that are not paused',
    permission: 'orders.manage',
    query: listQuerySchema,
    response: createPageSchema(orderSourceSchema),
    entityTypes: ['connection'],
  },
  getUnmappedItems: {
    method: 'GET',
    path: '/unmapped-items',
    summary: 'Get the source items that orders wait for and that match no product',
    permission: 'orders.manage',
    query: unmappedItemQuerySchema,
    response: unmappedItemsSchema,
    entityTypes: ['order', 'connection'],
  },
  listSkuMappings: {
    method: 'GET',
    path: '/sku-mappings',
    summary: 'List the remembered mappings, newest first',
    permission: 'orders.manage',
    query: listQuerySchema,
    response: createPageSchema(skuMappingSchema),
    entityTypes: ['connection'],
  },
  saveSkuMappings: {
    method: 'POST',
    path: '/sku-mappings',
    summary: 'Map source items to existing or new products, and update every waiting order',
    permission: 'orders.manage',
    body: saveSkuMappingsSchema,
    response: z.object({ mappingCount: z.int(), createdProductCount: z.int() }),
  },
  deleteSkuMapping: {
    method: 'DELETE',
    path: '/sku-mappings/{id}',
    summary: 'Delete a mapping; orders that used it keep their products',
    permission: 'orders.manage',
    params: idParamsSchema,
    response: z.object({ id: z.string() }),
  },
  getOrderReview: {
    method: 'GET',
    path: '/orders/{id}/review',
    summary: "Get an order's unsettled change at its source",
    permission: 'orders.read',
    params: idParamsSchema,
    response: orderReviewSchema,
    entityTypes: ['order', 'connection'],
  },
  settleOrderReview: {
    method: 'POST',
    path: '/orders/{id}/review',
    summary: 'Apply or dismiss a change at the source, for every part of the order',
    permission: 'orders.manage',
    params: idParamsSchema,
    body: settleReviewSchema,
    response: orderSchema,
  },
});
