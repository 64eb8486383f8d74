import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  addCountsSchema,
  correctCountSchema,
  createStocktakeSchema,
  lineDecisionSchema,
  lineListQuerySchema,
  lineParamsSchema,
  postStocktakeSchema,
  stocktakeListQuerySchema,
} from './requests';
import {
  MAX_OFFLINE_LINE_COUNT,
  stocktakeLineSchema,
  stocktakeSchema,
  stocktakeUpdateSchema,
} from './schemas';

const stocktakeRead = { method: 'GET', permission: 'inventory.read', entityTypes: ['stocktake'] } as const;
const stocktakeWrite = { method: 'POST', permission: 'warehouse.operate' } as const;

export const stocktakeEndpoints = defineEndpoints({
  listStocktakes: {
    ...stocktakeRead,
    path: '/stocktakes',
    summary: 'List stocktakes, newest first',
    query: stocktakeListQuerySchema,
    response: createPageSchema(stocktakeSchema),
  },
  getStocktake: {
    ...stocktakeRead,
    path: '/stocktakes/{id}',
    summary: 'Get a stocktake with its progress and its variances at cost',
    params: idParamsSchema,
    response: stocktakeSchema,
  },
  listStocktakeLines: {
    ...stocktakeRead,
    path: '/stocktakes/{id}/lines',
    summary: "List a stocktake's products with their counts",
    params: idParamsSchema,
    query: lineListQuerySchema,
    response: createPageSchema(stocktakeLineSchema),
  },
  getCountSheet: {
    ...stocktakeRead,
    path: '/stocktakes/{id}/count-sheet',
    summary: `Get the first ${MAX_OFFLINE_LINE_COUNT} lines of a stocktake, for counting offline`,
    params: idParamsSchema,
    response: z.object({ lines: z.array(stocktakeLineSchema) }),
  },
  exportStocktakeLines: {
    method: 'GET',
    path: '/stocktakes/{id}/export',
    summary: "Export a stocktake's lines as CSV",
    permission: 'inventory.read',
    params: idParamsSchema,
    query: lineListQuerySchema.pick({ status: true, sort: true }),
    response: { contentType: 'text/csv' },
  },
  createStocktake: {
    ...stocktakeWrite,
    path: '/stocktakes',
    summary: 'Start a stocktake of a location or of a range of its bins',
    body: createStocktakeSchema,
    response: stocktakeSchema,
  },
  addStocktakeCounts: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/counts',
    summary: 'Add counted quantities to a stocktake',
    params: idParamsSchema,
    body: addCountsSchema,
    response: stocktakeUpdateSchema,
  },
  correctStocktakeCount: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/lines/{productId}/correction',
    summary: "Correct or withdraw the user's own count of a product",
    params: lineParamsSchema,
    body: correctCountSchema,
    response: stocktakeUpdateSchema,
  },
  decideStocktakeLine: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/lines/{productId}/decision',
    summary: 'Request a recount of a product, exclude it from posting, or include it again',
    params: lineParamsSchema,
    body: lineDecisionSchema,
    response: stocktakeUpdateSchema,
  },
  reviewStocktake: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/review',
    summary: 'Recalculate the variances from the ledger, and get the version to post',
    params: idParamsSchema,
    response: stocktakeSchema,
  },
  postStocktake: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/post',
    summary: 'Post the reviewed variances to stock',
    params: idParamsSchema,
    body: postStocktakeSchema,
    response: stocktakeSchema,
  },
  cancelStocktake: {
    ...stocktakeWrite,
    path: '/stocktakes/{id}/cancel',
    summary: 'Cancel a stocktake, keeping its counts and changing no stock',
    params: idParamsSchema,
    response: stocktakeSchema,
  },
});
