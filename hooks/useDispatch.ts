import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { dispatchApi } from '@/apis/dispatch';
import { validateDispatch } from '@/domain/dispatch/scanCheck';
import { confirmDispatchSchema, type DispatchOrder } from '@/domain/dispatch/schemas';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { findNewestRecord, type TimedQueryState } from '@/lib/query/queryState';
import { cacheShippingChange, dispatchCommands } from '@/store/commands/dispatch';
import { useOutboxStore } from '@/store/outboxState';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useAllItemsQuery, useApiQuery } from './useApiQuery';
import { useDefaultLocation } from './useDefaultLocation';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';
import { usePendingCommands } from './useOutbox';
import { usePermission } from './useSession';

/** The labelled orders of `locationId`, or of every location. */
export function useReadyOrders(
  locationId: string | undefined,
  staleTimeMs?: number,
): UseQueryResult<DispatchOrder[]> {
  const canDispatch = usePermission('warehouse.operate');
  return useAllItemsQuery(dispatchApi.listReadyOrders, canDispatch ? { query: { locationId } } : null, {
    staleTimeMs,
  });
}

/** The labelled orders of the user's location. They are kept current all session, for use offline. */
export function useDispatchWorkingSet(): UseQueryResult<DispatchOrder[]> {
  return useReadyOrders(useDefaultLocation().defaultLocationId ?? undefined, 60_000);
}

/** Reads an order from its own query or from a ready list, so that it also opens offline for the first time. */
export function useDispatchOrder(id: string): TimedQueryState<DispatchOrder> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery(dispatchApi.getDispatchOrder, {
    params: { id },
  });
  const workingSet = useDispatchWorkingSet();
  const source =
    findNewestRecord(id, { data, dataUpdatedAt }, workingSet) ??
    apiCache.findListedRecord(dispatchApi.listReadyOrders, id);
  return { data: source?.data, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(source) };
}

/** The ids of the orders whose dispatch is waiting in the outbox. */
export function useQueuedDispatchIds(): ReadonlySet<string> {
  const pendingCommands = usePendingCommands(dispatchCommands.confirmDispatch);
  return useMemo(
    () => new Set(pendingCommands.map(({ request }) => request.body.orderId)),
    [pendingCommands],
  );
}

/** The order's rejected dispatch, unless the order has since been labelled again with other codes. */
export function useRejectedDispatch(order: DispatchOrder): OutboxItem | undefined {
  return useOutboxStore(({ rejectedItems }) =>
    rejectedItems.find(({ action, payload }) => {
      const body =
        action === dispatchApi.confirmDispatch.name && confirmDispatchSchema.safeParse(payload.body).data;
      return (
        body && body.orderId === order.id && (order.status !== 'labelled' || !validateDispatch(order, body))
      );
    }),
  );
}

const restockOptions = {
  entityTypes: ['order', 'product', 'route', 'incident'],
  cacheReply: cacheShippingChange,
} as const;

export function useRestockOrder(): ApiMutation<typeof dispatchApi.restockOrder> {
  return useApiMutation(dispatchApi.restockOrder, restockOptions);
}

export function useRecordLostParcel(): ApiMutation<typeof dispatchApi.recordLostParcel> {
  return useApiMutation(dispatchApi.recordLostParcel, restockOptions);
}
