import { getShortItems } from '@/domain/picking/pickList';
import type { PickList } from '@/domain/picking/schemas';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { lockOrder } from '@/server/modules/orders/lockedOrders';
import { splitOrder } from '@/server/modules/orders/splitting';
import { flushOrderChanges } from '@/server/modules/picking/orderChanges';
import { getPickList } from '@/server/modules/picking/queries';

/** Leaves the order with the picked units of each short product, and moves the others to a new order. */
export async function splitShortOrder(
  tx: Transaction,
  pickListId: string,
  orderId: string,
): Promise<PickList> {
  const order = await lockOrder(tx, orderId);
  const list = await getPickList(tx.db, pickListId);
  const keptQuantities = new Map<string | null, number>(
    getShortItems(list)
      .filter((item) => item.orderId === orderId)
      .map((item) => [item.productId, item.qtyPicked]),
  );
  if (keptQuantities.size === 0) {
    const detail = `order ${order.number} has no missing units on pick list ${list.number}`;
    throw new ProblemError({ code: 'pick_not_short', detail });
  }

  const lines = order.lines.flatMap(({ id, productId, qty }) => {
    const keptQty = keptQuantities.get(productId);
    if (keptQty === undefined) return [];
    keptQuantities.set(productId, Math.max(0, keptQty - qty));
    return { lineId: id, qty: Math.max(0, qty - keptQty) };
  });
  await splitOrder(tx, order, { version: order.version, lines });
  await flushOrderChanges(tx);
  return getPickList(tx.db, pickListId);
}
