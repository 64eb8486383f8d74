import type { Transaction } from '@/server/db/transaction';
import { lockOrderWithRoute, type RoutedOrder } from '@/server/modules/deliveries/locks';
import { removeOpenStop } from '@/server/modules/deliveries/orderStops';
import { updateOrder } from '@/server/modules/orders/lockedOrders';
import { voidPackaging } from '@/server/modules/orders/packing';
import { releaseReservation } from '@/server/modules/orders/reservations';

/** A caller that cancels several orders locks the stock levels of all of them first. */
export async function cancelLockedOrder(tx: Transaction, order: RoutedOrder, reason: string): Promise<void> {
  await voidPackaging(tx, order, 'cancel', reason);
  await releaseReservation(tx, order);
  await removeOpenStop(tx, order);
  if (order.needsReview) await updateOrder(tx, order, { needsReview: false });
}

export async function cancelOrder(tx: Transaction, orderId: string, reason: string): Promise<void> {
  await cancelLockedOrder(tx, await lockOrderWithRoute(tx, orderId), reason);
}
