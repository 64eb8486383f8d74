import type { Transaction } from '@/server/db/transaction';
import { postStockMovements } from '@/server/modules/inventory/ledger';
import { getStockLines, type LockedOrder } from '@/server/modules/orders/lockedOrders';
import { voidPackaging } from '@/server/modules/orders/packing';
import { postLineMovements } from '@/server/modules/orders/reservations';

/** Puts a dispatched order's units back on hand, reserved for that order. */
export async function restockBoxes(tx: Transaction, order: LockedOrder): Promise<void> {
  await voidPackaging(tx, order, 'restock');
  const lineMovements = getStockLines(order).map((line) => ({
    ...line,
    onHandDelta: line.qty,
    reservedDelta: line.qty,
  }));
  await postLineMovements(tx, [order], 'restock', lineMovements);
}

/** Restocks and writes off a dispatched order's units. */
export async function writeOffBoxes(tx: Transaction, order: LockedOrder, reason: string): Promise<void> {
  await voidPackaging(tx, order, 'restock', `Lost parcel: ${reason}`);
  // One posting, so that the lost units never count as available to a backorder or a low-stock alert.
  await postStockMovements(
    tx,
    getStockLines(order).flatMap(({ productId, locationId, qty }) => {
      const movement = { productId, locationId, sourceType: 'order', sourceId: order.id } as const;
      return [
        { ...movement, type: 'restock', onHandDelta: qty },
        { ...movement, type: 'write_off', onHandDelta: -qty },
      ];
    }),
  );
}
