import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  countSchema,
  createCountSchema,
  createProductSchema,
  inventoryItemSchema,
  inventoryListQuerySchema,
  productSchema,
} from './schemas';

export const inventoryEndpoints = defineEndpoints({
  listInventory: {
    method: 'GET',
    path: '/inventory',
    summary: 'List products with their stock, by name',
    permission: 'inventory.read',
    query: inventoryListQuerySchema,
    response: createPageSchema(inventoryItemSchema),
    entityTypes: ['product'],
  },
  getProduct: {
    method: 'GET',
    path: '/products/{id}',
    summary: 'Get a product with its barcodes and stock per location',
    permission: 'inventory.read',
    params: idParamsSchema,
    response: productSchema,
    entityTypes: ['product'],
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: 'Create a product',
    permission: 'products.manage',
    body: createProductSchema,
    response: productSchema,
  },
  createCount: {
    method: 'POST',
    path: '/stock/counts',
    summary: 'Post counted quantities, also as opening stock',
    permission: 'warehouse.operate',
    body: createCountSchema,
    response: countSchema,
  },
});
