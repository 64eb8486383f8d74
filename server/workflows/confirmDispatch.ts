import type { ConfirmDispatch } from '@/domain/dispatch/schemas';
import type { Transaction } from '@/server/db/transaction';
import { dispatchOrder, type DispatchOptions } from '@/server/modules/dispatch/service';
import { lockOrder } from '@/server/modules/orders/lockedOrders';

export async function confirmDispatch(
  tx: Transaction,
  command: ConfirmDispatch,
  options: DispatchOptions = {},
): Promise<void> {
  const order = await lockOrder(tx, command.orderId);
  await dispatchOrder(tx, order, command, options);
}
