import type { RefetchOptions, UseQueryResult } from '@tanstack/react-query';
import { noop, uniq } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { orderApi } from '@/apis/orders';
import { useIsScreenActive } from '@/context/ScreenActivityProvider';
import type { EndpointRequest } from '@/domain/api/endpoint';
import { MAX_PAGE_SIZE, type Page } from '@/domain/api/pagination';
import type { LineHint, Order, OrderSummary } from '@/domain/orders/schemas';
import { getReplyOptions, queryClient } from '@/store/queryCache';

import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';

const LABEL_POLL_INTERVAL_MS = 1_000;
const MAX_LABEL_POLL_COUNT = 30;
/** Keeps the order's screen from repeating the request of `prefetchOrder`. */
const PREFETCH_STALE_TIME_MS = 500;

type OrderListRequest = EndpointRequest<typeof orderApi.listOrders>['query'];

function isLabelBeingCreated({ labelStatus, fulfillmentMethod }: OrderSummary): boolean {
  return labelStatus === 'pending' && fulfillmentMethod !== 'carrier';
}

/** Every next page renders the list again, so each page is searched only once. */
const labelStatesByPage = new WeakMap<object, boolean>();

function hasLabelBeingCreated(page: Page<OrderSummary>): boolean {
  const hasLabel = labelStatesByPage.get(page) ?? page.items.some(isLabelBeingCreated);
  labelStatesByPage.set(page, hasLabel);
  return hasLabel;
}

/** Refetches while a job creates a label: a packer waits for it, and a change event can be missed. */
function useLabelPolling(
  isEnabled: boolean | undefined,
  refetch: (options: RefetchOptions) => unknown,
): void {
  const isPolling = useIsScreenActive() && isEnabled;

  useEffect(() => {
    if (!isPolling) return undefined;
    let pollCount = 0;
    const timer = setInterval(() => {
      pollCount += 1;
      if (pollCount === MAX_LABEL_POLL_COUNT) clearInterval(timer);
      refetch({ cancelRefetch: false });
    }, LABEL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, refetch]);
}

/** A null `query` disables the list. */
export function useOrders(query: OrderListRequest | null): ListQueryResult<OrderSummary> {
  const result = useListQuery(orderApi.listOrders, query && { query });
  useLabelPolling(query !== null && result.data?.pages.some(hasLabelBeingCreated), result.refetch);
  return result;
}

export function useOrder(id: string | null | undefined): UseQueryResult<Order> {
  const result = useApiQuery(orderApi.getOrder, id ? { params: { id } } : null, {
    staleTimeMs: PREFETCH_STALE_TIME_MS,
  });
  useLabelPolling(result.data && isLabelBeingCreated(result.data), result.refetch);
  return result;
}

/** Starts to load an order that is about to open. Its screen reports a failure. */
export function prefetchOrder(id: string): Promise<void> {
  return queryClient.query(getReplyOptions(orderApi.getOrder, { params: { id } })).then(noop, noop);
}

/** Returns the hints of the last `MAX_PAGE_SIZE` products, by product id. */
export function useLineHints(
  customerId: string | undefined,
  productIds: readonly string[],
  excludedOrderId?: string,
): ReadonlyMap<string, LineHint> {
  const { data } = useApiQuery(
    orderApi.listLineHints,
    customerId && productIds.length > 0
      ? { query: { customerId, excludedOrderId, productIds: uniq(productIds).slice(-MAX_PAGE_SIZE) } }
      : null,
    { isPreviousDataKept: true },
  );
  return useMemo(() => new Map(data?.items.map((hint) => [hint.productId, hint])), [data]);
}

/** Bypasses the query cache, where a change event cancels a refetch, which then resolves to the old data. */
export function fetchOrder(id: string): Promise<Order> {
  return orderApi.getOrder.send({ params: { id } });
}
