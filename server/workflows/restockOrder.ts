import { validateRestock, validateRestockStatus } from '@/domain/dispatch/scanCheck';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { lockOrderWithRoute } from '@/server/modules/deliveries/locks';
import { removeOpenStop } from '@/server/modules/deliveries/orderStops';
import { getDispatchOrder } from '@/server/modules/dispatch/queries';
import { restockBoxes, writeOffBoxes } from '@/server/modules/dispatch/restock';

export async function restockOrder(
  tx: Transaction,
  orderId: string,
  boxMarks: readonly string[],
): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  assertNoViolation(validateRestock(await getDispatchOrder(tx.db, orderId), boxMarks));
  await removeOpenStop(tx, order);
  await restockBoxes(tx, order);
}

export async function recordLostParcel(tx: Transaction, orderId: string, reason: string): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  assertNoViolation(validateRestockStatus(order));
  await removeOpenStop(tx, order);
  await writeOffBoxes(tx, order, reason);
}
