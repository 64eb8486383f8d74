import { validateRestock, validateRestockStatus } from '@/domain/dispatch/scanCheck';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { lockOrderWithRoute, type RoutedOrder } from '@/server/modules/deliveries/locks';
import { removeOpenStop } from '@/server/modules/deliveries/orderStops';
import { getDispatchOrder } from '@/server/modules/dispatch/queries';
import { restockBoxes, writeOffBoxes } from '@/server/modules/dispatch/restock';
import { isCancelledAtSource } from '@/server/modules/imports/sourceQueries';
import { resolveIncidents } from '@/server/modules/incidents/service';
import { updateOrder } from '@/server/modules/orders/lockedOrders';
import { reserveStock } from '@/server/modules/orders/confirmation';

import { cancelLockedOrder } from './cancelOrder';

/** Applies a cancellation that arrived after the dispatch, so that the order is not packed and sent again. */
async function applySourceCancellation(tx: Transaction, order: RoutedOrder): Promise<void> {
  await cancelLockedOrder(tx, order, 'Cancelled in the shop after dispatch.');
  resolveIncidents(tx, 'source_cancelled', [order.id]);
}

export async function restockOrder(
  tx: Transaction,
  orderId: string,
  boxMarks: readonly string[],
): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  assertNoViolation(validateRestock(await getDispatchOrder(tx.db, orderId), boxMarks));
  await removeOpenStop(tx, order);
  await restockBoxes(tx, order);
  if (await isCancelledAtSource(tx.db, orderId)) await applySourceCancellation(tx, order);
}

/** Writes the order's units off, then reserves replacements or backorders them. */
export async function recordLostParcel(tx: Transaction, orderId: string, reason: string): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  assertNoViolation(validateRestockStatus(order));
  await removeOpenStop(tx, order);
  await writeOffBoxes(tx, order, reason);
  if (await isCancelledAtSource(tx.db, orderId)) return applySourceCancellation(tx, order);
  const shortagesByOrder = await reserveStock(tx, [order], { allowBackorder: true });
  await updateOrder(tx, order, { isBackordered: shortagesByOrder.has(order) });
}
