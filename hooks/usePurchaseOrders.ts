import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { purchasingApi } from '@/apis/purchasing';
import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import { applyReceipt } from '@/domain/purchasing/receipts';
import { createReceiptSchema, type PurchaseOrderListQuery } from '@/domain/purchasing/requests';
import type {
  PurchaseOrder,
  PurchaseOrderSummary,
  ReceivingOrder,
  ReorderSuggestions,
} from '@/domain/purchasing/schemas';
import { findNewestRecord, type TimedQueryState } from '@/lib/query/queryState';
import { cachePurchaseOrder, findCachedPurchaseOrder, purchasingCommands } from '@/store/commands/purchasing';
import { useOutboxStore } from '@/store/outboxState';
import { apiCache } from '@/store/queryCache';

import { useApiFile, type ApiFile } from './useApiFile';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useAllItemsQuery, useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { useDefaultLocation } from './useDefaultLocation';
import { useExpandableQuery, type ExpandableQuery } from './useExpandableQuery';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';
import { usePendingCommands } from './useOutbox';
import { usePermission } from './useSession';

export function useHasQueuedReceipt(poId: string): boolean {
  return usePendingCommands(purchasingCommands.createReceipt).some(
    ({ request }) => request.body.poId === poId,
  );
}

export function useHasRejectedReceipt(poId: string): boolean {
  return useOutboxStore(({ rejectedItems }) =>
    rejectedItems.some(
      ({ action, payload }) =>
        action === purchasingApi.createReceipt.name &&
        createReceiptSchema.safeParse(payload.body).data?.poId === poId,
    ),
  );
}

/** Returns a function that adds the receipts in the outbox to a purchase order. */
function useQueuedReceipts(): <Order extends ReceivingOrder>(order: Order) => Order {
  const receipts = usePendingCommands(purchasingCommands.createReceipt);
  return useCallback(
    (order) => {
      const lines = receipts.flatMap(({ request: { body } }) => (body.poId === order.id ? body.lines : []));
      return lines.length > 0 ? applyReceipt(order, lines) : order;
    },
    [receipts],
  );
}

/** Returns a list row with its queued receipts applied. */
export function useDisplayedSummary(order: PurchaseOrderSummary | ReceivingOrder): PurchaseOrderSummary {
  const applyQueuedReceipts = useQueuedReceipts();
  const hasQueuedReceipt = useHasQueuedReceipt(order.id);
  const orderWithLines = hasQueuedReceipt && ('lines' in order ? order : findCachedPurchaseOrder(order.id));
  return orderWithLines ? applyQueuedReceipts(orderWithLines) : order;
}

export function usePurchaseOrders(
  query: Omit<PurchaseOrderListQuery, 'pageSize'>,
): ListQueryResult<PurchaseOrderSummary> {
  return useListQuery(purchasingApi.listPurchaseOrders, { query });
}

export function usePurchaseOrder(id: string | null): TimedQueryState<PurchaseOrder> {
  const query = useApiQuery(purchasingApi.getPurchaseOrder, id ? { params: { id } } : null);
  const { data, error, isPaused, refetch } = query;
  const applyQueuedReceipts = useQueuedReceipts();
  const order = useMemo(() => data && applyQueuedReceipts(data), [data, applyQueuedReceipts]);
  return { data: order, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(query) };
}

/** The open and partial purchase orders of `locationId`, or of every location. */
export function useReceivingOrders(
  locationId: string | undefined,
  staleTimeMs?: number,
): UseQueryResult<ReceivingOrder[]> {
  const request = usePermission('warehouse.operate') ? { query: { locationId } } : null;
  return useAllItemsQuery(purchasingApi.listReceivingOrders, request, { staleTimeMs });
}

/** The first screen of `useReceivingOrders`, which arrives before a long list does. */
export function useFirstReceivingOrders(
  locationId: string | undefined,
  isEnabled: boolean,
): ReceivingOrder[] | undefined {
  return useApiQuery(purchasingApi.listReceivingOrders, isEnabled ? { query: { locationId } } : null).data
    ?.items;
}

/** The awaited purchase orders of the user's location. They are kept current all session, for use offline. */
export function useReceivingWorkingSet(): UseQueryResult<ReceivingOrder[]> {
  return useReceivingOrders(useDefaultLocation().defaultLocationId ?? undefined, 60_000);
}

/** Reads an order from its own query or from a receiving list, so that it also opens offline for the first time. */
export function useReceivingOrder(id: string): TimedQueryState<ReceivingOrder> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery(purchasingApi.getPurchaseOrder, {
    params: { id },
  });
  const workingSet = useReceivingWorkingSet();
  const applyQueuedReceipts = useQueuedReceipts();
  const source =
    findNewestRecord(id, { data, dataUpdatedAt }, workingSet) ??
    apiCache.findListedRecord(purchasingApi.listReceivingOrders, id);
  const cachedOrder = source?.data;
  const order = useMemo(
    () => cachedOrder && applyQueuedReceipts(cachedOrder),
    [cachedOrder, applyQueuedReceipts],
  );
  return { data: order, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(source) };
}

export function useSupplierSuggestions(search: string): string[] {
  const request = { query: { search } };
  return (
    useApiQuery(purchasingApi.suggestSuppliers, request, { isPreviousDataKept: true }).data?.suppliers ?? []
  );
}

export function useReorderSuggestions(locationId: string): ExpandableQuery<ReorderSuggestions> {
  return useExpandableQuery(purchasingApi.getReorderSuggestions, locationId, MAX_LINE_COUNT);
}

export function usePurchaseOrderPdf(): ApiFile<typeof purchasingApi.renderPurchaseOrder> {
  return useApiFile(purchasingApi.renderPurchaseOrder);
}

const mutationOptions = { entityTypes: ['purchase_order'], cacheReply: cachePurchaseOrder } as const;

export function useCreatePurchaseOrder(): ApiMutation<typeof purchasingApi.createPurchaseOrder> {
  return useApiMutation(purchasingApi.createPurchaseOrder, mutationOptions);
}

export function useUpdatePurchaseOrder(): ApiMutation<typeof purchasingApi.updatePurchaseOrder> {
  return useApiMutation(purchasingApi.updatePurchaseOrder, mutationOptions);
}

export function useClosePurchaseOrder(): ApiMutation<typeof purchasingApi.closePurchaseOrder> {
  return useApiMutation(purchasingApi.closePurchaseOrder, mutationOptions);
}

export function useReopenPurchaseOrder(): ApiMutation<typeof purchasingApi.reopenPurchaseOrder> {
  return useApiMutation(purchasingApi.reopenPurchaseOrder, mutationOptions);
}

export function useReverseReceipt(): ApiMutation<typeof purchasingApi.reverseReceipt> {
  return useApiMutation(purchasingApi.reverseReceipt, {
    ...mutationOptions,
    entityTypes: ['purchase_order', 'product'],
  });
}

export function useReorderProducts(): ApiMutation<typeof purchasingApi.reorderProducts> {
  return useApiMutation(purchasingApi.reorderProducts, { entityTypes: ['purchase_order'] });
}
