import { validateRestock, validateRestockStatus } from '@/domain/dispatch/scanCheck';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { getDispatchOrder } from '@/server/modules/dispatch/queries';
import { restockBoxes, writeOffBoxes } from '@/server/modules/dispatch/restock';
import { lockOrder } from '@/server/modules/orders/lockedOrders';

export async function restockOrder(
  tx: Transaction,
  orderId: string,
  boxMarks: readonly string[],
): Promise<void> {
  const order = await lockOrder(tx, orderId);
  assertNoViolation(validateRestock(await getDispatchOrder(tx.db, orderId), boxMarks));
  await restockBoxes(tx, order);
}

export async function recordLostParcel(tx: Transaction, orderId: string, reason: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  assertNoViolation(validateRestockStatus(order));
  await writeOffBoxes(tx, order, reason);
}
