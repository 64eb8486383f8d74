import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  connectionSchema,
  createConnectionSchema,
  sourceOrderQuerySchema,
  sourceOrderRecordSchema,
  testConnectionSchema,
  updateConnectionSchema,
} from './connections';
import { productImportSummarySchema, writeBackPreviewSchema } from './shopSync';

export const connectionEndpoints = defineEndpoints({
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'List connections by name',
    permission: 'company.manage',
    query: listQuerySchema,
    response: createPageSchema(connectionSchema),
    entityTypes: ['connection'],
  },
  getConnection: {
    method: 'GET',
    path: '/connections/{id}',
    summary: 'Get a connection, without its credentials',
    permission: 'company.manage',
    params: idParamsSchema,
    response: connectionSchema,
    entityTypes: ['connection'],
  },
  createConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Create a connection',
    permission: 'company.manage',
    body: createConnectionSchema,
    response: connectionSchema,
    hasSecret: true,
  },
  updateConnection: {
    method: 'PATCH',
    path: '/connections/{id}',
    summary: 'Edit, pause or schedule a connection, or switch its write-back',
    permission: 'company.manage',
    params: idParamsSchema,
    body: updateConnectionSchema,
    response: connectionSchema,
    hasSecret: true,
  },
  testConnection: {
    method: 'POST',
    path: '/connections/test',
    summary: 'Check that a shop or feed answers with orders; nothing is stored',
    permission: 'company.manage',
    body: testConnectionSchema,
    /** `orderCount` is the number of orders in a feed, and null for a shop. */
    response: z.object({ orderCount: z.int().nullable() }),
    hasSecret: true,
  },
  importConnectionOrders: {
    method: 'POST',
    path: '/connections/{id}/import',
    summary: 'Fetch new orders from one shop or feed; the result is its lastRunSummary',
    permission: 'company.manage',
    params: idParamsSchema,
    response: connectionSchema,
  },
  listSourceOrders: {
    method: 'GET',
    path: '/connections/{id}/orders',
    summary: "List a connection's imported, skipped or failed orders, last changed first",
    permission: 'company.manage',
    params: idParamsSchema,
    query: sourceOrderQuerySchema,
    response: createPageSchema(sourceOrderRecordSchema),
    entityTypes: ['connection'],
  },
  importShopProducts: {
    method: 'POST',
    path: '/connections/{id}/products',
    summary: "Create a product for each of a WooCommerce shop's items that has none",
    permission: 'company.manage',
    params: idParamsSchema,
    response: productImportSummarySchema,
  },
  previewWriteBack: {
    method: 'POST',
    path: '/connections/{id}/write-back-preview',
    summary: 'Report what write-back would change in a WooCommerce shop, and change nothing',
    permission: 'company.manage',
    params: idParamsSchema,
    response: writeBackPreviewSchema,
  },
});
