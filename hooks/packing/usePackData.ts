import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { orderApi } from '@/apis/orders';
import type { ProductReference } from '@/domain/inventory/schemas';
import type { Order } from '@/domain/orders/schemas';
import { MAX_PICK_ORDER_COUNT, type PickList } from '@/domain/picking/schemas';
import { createTotes, findNextTote, type Tote } from '@/lib/packing/totes';
import { assertOnline } from '@/lib/query/assertOnline';
import { apiCache, getReplyOptions, queryClient } from '@/store/queryCache';

import { usePickList } from '../picking/usePickLists';
import { useApiQuery } from '../useApiQuery';
import { fetchOrder, useOrders } from '../useOrders';

/** The pick list that is being packed. Without one, `totes` is empty. */
export interface PackBatch {
  pickList: PickList | undefined;
  totes: Tote[];
  currentTote: Tote | undefined;
  nextTote: Tote | undefined;
}

export function usePackBatch(pickListId: string | undefined, orderId: string): PackBatch {
  const { data: pickList } = usePickList(pickListId ?? null);
  const { data: orderPages } = useOrders(
    pickList ? { ids: pickList.orders.map((order) => order.orderId), pageSize: MAX_PICK_ORDER_COUNT } : null,
  );
  const totes = useMemo(
    () => createTotes(pickList?.orders ?? [], orderPages?.pages[0]?.items ?? []),
    [pickList, orderPages],
  );
  const nextTote = findNextTote(totes, orderId);
  const nextOrderId = nextTote?.orderId;
  useEffect(() => {
    if (!nextOrderId) return;
    // A failure is reported when that order opens.
    queryClient.query(getReplyOptions(orderApi.getOrder, { params: { id: nextOrderId } })).catch(noop);
  }, [nextOrderId]);
  return { pickList, totes, currentTote: totes.find((tote) => tote.orderId === orderId), nextTote };
}

/** The products of the order and of its batch, whose codes are recognised without a request. */
export function usePackProducts(orderId: string, pickList: PickList | undefined): ProductReference[] {
  const { data } = useApiQuery(orderApi.listOrderProducts, { params: { id: orderId } });
  return useMemo(
    () => [...(data?.items ?? []), ...(pickList?.lines.map((line) => line.product) ?? [])],
    [data, pickList],
  );
}

/** For a scan, which can arrive before its order has been rendered. */
export async function loadOrder(id: string): Promise<Order> {
  const cachedOrder = apiCache.getReply(orderApi.getOrder, { params: { id } });
  if (cachedOrder) return cachedOrder;
  assertOnline();
  return fetchOrder(id);
}
