import { keyBy } from 'es-toolkit';

import { orderApi } from '@/apis/orders';
import { orderSummarySchema, type BulkResult, type Order, type OrderSummary } from '@/domain/orders/schemas';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';

function cacheSummaries(summaries: readonly OrderSummary[]): void {
  const summariesById = keyBy(summaries, (summary) => summary.id);
  apiCache.updateListItems(orderApi.listOrders, (items) =>
    items.map((item) => summariesById[item.id] ?? item),
  );
}

function cacheOrder(order: Order): void {
  apiCache.setReply(orderApi.getOrder, { params: { id: order.id } }, order);
  cacheSummaries([orderSummarySchema.parse(order)]);
}

const entityTypes = ['order', 'pick_list', 'product', 'route'] as const;
const orderOptions = { entityTypes, cacheReply: cacheOrder };
const labelledOrderOptions = { ...orderOptions, entityTypes: [...entityTypes, 'labelled_order'] } as const;
const bulkOptions = {
  entityTypes,
  cacheReply: (result: BulkResult) => cacheSummaries(result.orders),
  timeoutMs: 60_000,
};

export function useCreateOrder(): ApiMutation<typeof orderApi.createOrder> {
  return useApiMutation(orderApi.createOrder, orderOptions);
}

export function useUpdateOrder(): ApiMutation<typeof orderApi.updateOrder> {
  return useApiMutation(orderApi.updateOrder, labelledOrderOptions);
}

export function useSplitOrder(): ApiMutation<typeof orderApi.splitOrder> {
  return useApiMutation(orderApi.splitOrder, orderOptions);
}

export function useConfirmOrder(): ApiMutation<typeof orderApi.confirmOrder> {
  return useApiMutation(orderApi.confirmOrder, orderOptions);
}

export function usePackOrder(): ApiMutation<typeof orderApi.packOrder> {
  return useApiMutation(orderApi.packOrder, orderOptions);
}

export function useUnpackOrder(): ApiMutation<typeof orderApi.unpackOrder> {
  return useApiMutation(orderApi.unpackOrder, labelledOrderOptions);
}

export function useRequestLabel(): ApiMutation<typeof orderApi.requestLabel> {
  return useApiMutation(orderApi.requestLabel, labelledOrderOptions);
}

export function useReplaceLabel(): ApiMutation<typeof orderApi.replaceLabel> {
  return useApiMutation(orderApi.replaceLabel, labelledOrderOptions);
}

export function useCancelOrder(): ApiMutation<typeof orderApi.cancelOrder> {
  return useApiMutation(orderApi.cancelOrder, labelledOrderOptions);
}

export function useMarkOrderDelivered(): ApiMutation<typeof orderApi.markOrderDelivered> {
  return useApiMutation(orderApi.markOrderDelivered, orderOptions);
}

export function useConfirmOrders(): ApiMutation<typeof orderApi.confirmOrders> {
  return useApiMutation(orderApi.confirmOrders, bulkOptions);
}

export function usePackOrders(): ApiMutation<typeof orderApi.packOrders> {
  return useApiMutation(orderApi.packOrders, bulkOptions);
}

export function useRequestLabels(): ApiMutation<typeof orderApi.requestLabels> {
  return useApiMutation(orderApi.requestLabels, bulkOptions);
}

export function useMarkOrdersDelivered(): ApiMutation<typeof orderApi.markOrdersDelivered> {
  return useApiMutation(orderApi.markOrdersDelivered, bulkOptions);
}
