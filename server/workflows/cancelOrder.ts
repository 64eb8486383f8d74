import type { Transaction } from '@/server/db/transaction';
import { lockOrderWithRoute } from '@/server/modules/deliveries/locks';
import { removeOpenStop } from '@/server/modules/deliveries/orderStops';
import { voidPackaging } from '@/server/modules/orders/packing';
import { releaseReservation } from '@/server/modules/orders/reservations';

export async function cancelOrder(tx: Transaction, orderId: string, reason: string): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  await voidPackaging(tx, order, 'cancel', reason);
  await removeOpenStop(tx, order);
  await releaseReservation(tx, order);
}
