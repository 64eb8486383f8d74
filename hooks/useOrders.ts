import type { UseQueryResult } from '@tanstack/react-query';
import { keyBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { orderApi } from '@/apis/orders';
import type { EndpointRequest } from '@/domain/api/endpoint';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { LineHint, Order, OrderSummary } from '@/domain/orders/schemas';

import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';

type OrderListRequest = EndpointRequest<typeof orderApi.listOrders>['query'];

/** A null `query` disables the list. */
export function useOrders(query: OrderListRequest | null): ListQueryResult<OrderSummary> {
  return useListQuery(orderApi.listOrders, query && { query });
}

export function useOrder(id: string | null | undefined): UseQueryResult<Order> {
  return useApiQuery(orderApi.getOrder, id ? { params: { id } } : null);
}

/** Returns the hints of the last `MAX_PAGE_SIZE` products, by product id. */
export function useLineHints(
  customerId: string | undefined,
  productIds: readonly string[],
  excludedOrderId?: string,
): Partial<Record<string, LineHint>> {
  const { data } = useApiQuery(
    orderApi.listLineHints,
    customerId && productIds.length > 0
      ? { query: { customerId, excludedOrderId, productIds: uniq(productIds).slice(-MAX_PAGE_SIZE) } }
      : null,
    { isPreviousDataKept: true },
  );
  return useMemo(() => keyBy(data?.items ?? [], (hint) => hint.productId), [data]);
}
