import type { UseQueryResult } from '@tanstack/react-query';

import { importApi } from '@/apis/imports';
import { orderApi } from '@/apis/orders';
import type { OrderSource } from '@/domain/imports/connections';
import type { OrderReview } from '@/domain/imports/review';
import type { SkuMapping, UnmappedItemQuery, UnmappedItems } from '@/domain/imports/skuMapping';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useAllItemsQuery, useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';

/** The server answers only after it has read every page of every shop. */
export const IMPORT_MUTATION_OPTIONS = {
  entityTypes: ['order', 'customer', 'product', 'connection', 'incident'],
  timeoutMs: 5 * 60_000,
} as const;

export function useOrderSources(): UseQueryResult<OrderSource[]> {
  return useAllItemsQuery(importApi.listOrderSources, { query: {} });
}

export function useImportOrders(): ApiMutation<typeof importApi.importOrders> {
  return useApiMutation(importApi.importOrders, IMPORT_MUTATION_OPTIONS);
}

export function useImportOrderFile(): ApiMutation<typeof importApi.importOrderFile> {
  return useApiMutation(importApi.importOrderFile, IMPORT_MUTATION_OPTIONS);
}

export function useImportOrderFileByFormat(): ApiMutation<typeof importApi.importOrderFileByFormat> {
  return useApiMutation(importApi.importOrderFileByFormat, IMPORT_MUTATION_OPTIONS);
}

export function useUnmappedItems(query: UnmappedItemQuery): UseQueryResult<UnmappedItems> {
  return useApiQuery(importApi.getUnmappedItems, { query }, { isPreviousDataKept: true });
}

export function useSkuMappings(search: string): ListQueryResult<SkuMapping> {
  return useListQuery(importApi.listSkuMappings, { query: { search } });
}

export function useSaveSkuMappings(): ApiMutation<typeof importApi.saveSkuMappings> {
  return useApiMutation(importApi.saveSkuMappings, IMPORT_MUTATION_OPTIONS);
}

export function useDeleteSkuMapping(): ApiMutation<typeof importApi.deleteSkuMapping> {
  return useApiMutation(importApi.deleteSkuMapping, { entityTypes: ['connection'] });
}

export function useOrderReview(orderId: string): UseQueryResult<OrderReview> {
  return useApiQuery(importApi.getOrderReview, { params: { id: orderId } });
}

export function useSettleOrderReview(): ApiMutation<typeof importApi.settleOrderReview> {
  return useApiMutation(importApi.settleOrderReview, {
    entityTypes: ['order', 'labelled_order', 'product', 'route'],
    cacheReply: (order, { params }) => {
      apiCache.setReply(orderApi.getOrder, { params }, order);
      apiCache.setReply(importApi.getOrderReview, { params }, { change: null, version: order.version });
    },
  });
}
