import type { Transaction } from '@/server/db/transaction';
import { lockOrder } from '@/server/modules/orders/lockedOrders';
import { voidPackaging } from '@/server/modules/orders/packing';
import { releaseReservation } from '@/server/modules/orders/reservations';

export async function cancelOrder(tx: Transaction, orderId: string, reason: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  await voidPackaging(tx, order, 'cancel', reason);
  await releaseReservation(tx, order);
}
