import type { Order } from '@/domain/orders/schemas';

/** A slip lists every line of its order, so the order must be able to ship all of them. */
export function hasPackingSlip({ status, isBackordered }: Pick<Order, 'status' | 'isBackordered'>): boolean {
  return status !== 'new' && status !== 'cancelled' && !isBackordered;
}
