import type { UseQueryResult } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { orderApi } from '@/apis/orders';
import type { EndpointRequest } from '@/domain/api/endpoint';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { LineHint, Order, OrderSummary } from '@/domain/orders/schemas';

import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';

const LABEL_POLL_INTERVAL_MS = 1_000;

type OrderListRequest = EndpointRequest<typeof orderApi.listOrders>['query'];

/** A null `query` disables the list. */
export function useOrders(query: OrderListRequest | null): ListQueryResult<OrderSummary> {
  return useListQuery(orderApi.listOrders, query && { query });
}

export function useOrder(id: string | null | undefined): UseQueryResult<Order> {
  const query = useApiQuery(orderApi.getOrder, id ? { params: { id } } : null);
  const { data: order, refetch } = query;
  const isPolling =
    useIsFocused() && order?.labelStatus === 'pending' && order.fulfillmentMethod !== 'carrier';

  // A packer waits for this label, and a change event is not guaranteed to arrive.
  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), LABEL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, refetch]);
  return query;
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
