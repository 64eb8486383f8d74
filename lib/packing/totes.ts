import { keyBy, partition } from 'es-toolkit';

import type { OrderSummary } from '@/domain/orders/schemas';
import { PACKED_STATUSES } from '@/domain/orders/transitions';
import type { PickListOrder } from '@/domain/picking/schemas';

type OrderState = Pick<
  OrderSummary,
  'id' | 'status' | 'labelStatus' | 'fulfillmentMethod' | 'needsReview' | 'isBackordered'
>;

/** An order of a pick list. `order` is undefined until it is loaded. */
export type Tote = PickListOrder & { order: OrderState | undefined };

/** The order overrides the list, which is refetched later and keeps an unpacked order as `packed`. */
function getToteStatus({ status }: PickListOrder, order: OrderState | undefined): Tote['status'] {
  if (!order || status === 'removed') return status;
  if (order.status !== 'confirmed') return order.status === 'cancelled' ? 'cancelled' : 'packed';
  if (status === 'short') return status;
  if (order.needsReview || order.isBackordered) return 'on_hold';
  return status === 'picking' ? status : 'picked';
}

export function createTotes(listOrders: readonly PickListOrder[], orders: readonly OrderState[]): Tote[] {
  const ordersById = keyBy(orders, (order) => order.id);
  return listOrders.map((listOrder) => {
    const order = ordersById[listOrder.orderId];
    return { ...listOrder, order, status: getToteStatus(listOrder, order) };
  });
}

/**
 * Returns the next picked tote after that of `orderId`, wrapping around. Without one it returns a tote in status
 * `picking`, because a list that was picked from paper has no recorded picks.
 */
export function findNextTote(totes: readonly Tote[], orderId: string): Tote | undefined {
  const toteNumber = totes.find((tote) => tote.orderId === orderId)?.toteNumber ?? 0;
  const otherTotes = totes.filter((tote) => tote.orderId !== orderId);
  const candidates = partition(otherTotes, (tote) => tote.toteNumber > toteNumber).flat();
  return (
    candidates.find((tote) => tote.status === 'picked') ??
    candidates.find((tote) => tote.status === 'picking')
  );
}

/** Returns the orders that are packed and not yet dispatched, in tote order. */
export function getPackedOrders(totes: readonly Tote[]): OrderState[] {
  return totes.flatMap(({ status, order }) =>
    status === 'packed' && order && PACKED_STATUSES.includes(order.status) ? order : [],
  );
}
