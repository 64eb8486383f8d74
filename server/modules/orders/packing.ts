import { and, eq, isNull } from 'drizzle-orm';
import { groupBy, range, sumBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { allocateStock } from '@/domain/orders/allocation';
import { mergeItems, validateBoxContents } from '@/domain/orders/boxContents';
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
import { boxes, boxItems } from './tables';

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

async function insertBoxes(tx: Transaction, order: LockedOrder, request: PackOrder): Promise<void> {
  const contents = request.boxes ?? range(request.boxCount ?? 1).map(() => ({ items: [] }));
  const newBoxes = contents.map(({ items }) => ({ id: createId(), items: mergeItems(items) }));
  await insertRows(
    tx.db,
    boxes,
    newBoxes.map(({ id }, index) => ({ id, orderId: order.id, seq: index + 1 })),
  );
  await insertRows(
    tx.db,
    boxItems,
    newBoxes.flatMap(({ id, items }) => items.map((item) => ({ ...item, boxId: id }))),
  );
}

export async function packOrder(tx: Transaction, order: LockedOrder, request: PackOrder): Promise<void> {
  assertNoViolation(validatePack(order));
  if (request.boxes) assertNoViolation(validateBoxContents(getStockLines(order), request.boxes));
  const { shortages } = allocateStock(getStockLines(order), await getPackableQuantities(tx, order));
  await assertNoShortage(tx.db, order.fulfillmentLocationId, shortages);
  await insertBoxes(tx, order, request);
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
