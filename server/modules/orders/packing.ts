import { and, eq, isNull } from 'drizzle-orm';
import { groupBy, range, sumBy } from 'es-toolkit';

import { allocateStock } from '@/domain/orders/allocation';
import type { PackOrder } from '@/domain/orders/requests';
import { validatePack } from '@/domain/orders/rules';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { getLockedStockLevel, lockStockLevels } from '@/server/modules/inventory/stockLevels';

import { getPackedQuantities } from './demandQueries';
import { getStockLines, transitionOrder, type LockedOrder } from './lockedOrders';
import { updateShipment } from './shipments';
import { assertNoShortage } from './shortages';
import { boxes } from './tables';

/** A unit can be packed if it is reserved for this order, on hand, and not in another order's box. */
async function getPackableQuantities(tx: Transaction, order: LockedOrder): Promise<Map<string, number>> {
  const lines = getStockLines(order);
  const locationId = order.fulfillmentLocationId;
  await lockStockLevels(tx, lines);
  const linesByProductId = groupBy(lines, (line) => line.productId);
  const packedQuantities = await getPackedQuantities(tx.db, locationId, Object.keys(linesByProductId));
  return new Map(
    Object.entries(linesByProductId).map(([productId, productLines]) => {
      const { onHand } = getLockedStockLevel(tx, { productId, locationId });
      const qtyReserved = sumBy(productLines, (line) => line.qtyReserved);
      return [productId, Math.min(qtyReserved, onHand - (packedQuantities.get(productId) ?? 0))];
    }),
  );
}

export async function packOrder(tx: Transaction, order: LockedOrder, { boxCount }: PackOrder): Promise<void> {
  assertNoViolation(validatePack(order));
  const { shortages } = allocateStock(getStockLines(order), await getPackableQuantities(tx, order));
  await assertNoShortage(tx.db, order.fulfillmentLocationId, shortages);
  await insertRows(
    tx.db,
    boxes,
    range(1, boxCount + 1).map((seq) => ({ orderId: order.id, seq })),
  );
  await transitionOrder(tx, order, 'pack');
}

export async function updateBoxes(
  tx: Transaction,
  order: LockedOrder,
  changes: Pick<typeof boxes.$inferInsert, 'scannedAt' | 'voidedAt'>,
): Promise<void> {
  await tx.db
    .update(boxes)
    .set(changes)
    .where(and(eq(boxes.orderId, order.id), isNull(boxes.voidedAt)));
}

/** Applies a transition that voids the order's boxes and label. */
export async function voidPackaging(
  tx: Transaction,
  order: LockedOrder,
  transition: 'unpack' | 'restock' | 'cancel',
  note?: string,
): Promise<void> {
  const changes = { labelStatus: 'none', labelError: null, isBackordered: false } as const;
  await transitionOrder(tx, order, transition, { changes, note });
  await updateBoxes(tx, order, { voidedAt: tx.occurredAt });
  await updateShipment(tx, order, { voidedAt: tx.occurredAt });
}
