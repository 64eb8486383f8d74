import { and, eq, isNull } from 'drizzle-orm';
import { groupBy, range, sumBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { allocateStock } from '@/domain/orders/allocation';
import { mergeItems, validateBoxContents } from '@/domain/orders/boxContents';
import type { PackOrder } from '@/domain/orders/requests';
import { validatePack } from '@/domain/orders/rules';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';
import { getLockedStockLevel, lockStockLevels } from '@/server/modules/inventory/stockLevels';

import { getPackedQuantities } from './demandQueries';
import {
  getStockLines,
  groupByLocation,
  transitionOrder,
  transitionOrders,
  type LockedOrder,
} from './lockedOrders';
import { partitionByRule, type Refusals } from './refusals';
import { updateShipment } from './shipments';
import { createShortageRefusals, type ShortagesByOrder } from './shortages';
import { boxes, boxItems } from './tables';

/** A unit can be packed if it is reserved for its order, on hand, and not in another order's box. */
async function findPackingShortages(
  tx: Transaction,
  orders: readonly LockedOrder[],
): Promise<ShortagesByOrder> {
  await lockStockLevels(tx, orders.flatMap(getStockLines));
  const shortagesByOrder: ShortagesByOrder = new Map();
  for (const { locationId, locationOrders, productIds } of groupByLocation(orders)) {
    const packedQuantities = await getPackedQuantities(tx.db, locationId, productIds);
    const getPackedQty = (productId: string): number => packedQuantities.get(productId) ?? 0;
    for (const order of locationOrders) {
      const lines = getStockLines(order);
      const packableQuantities = new Map(
        Object.entries(groupBy(lines, (line) => line.productId)).map(([productId, productLines]) => {
          const { onHand } = getLockedStockLevel(tx, { productId, locationId });
          const qtyReserved = sumBy(productLines, (line) => line.qtyReserved);
          return [productId, Math.min(qtyReserved, onHand - getPackedQty(productId))];
        }),
      );
      const { shortages } = allocateStock(lines, packableQuantities);
      if (shortages.length > 0) {
        shortagesByOrder.set(order, shortages);
        continue;
      }
      for (const { productId, qty } of lines) packedQuantities.set(productId, getPackedQty(productId) + qty);
    }
  }
  return shortagesByOrder;
}

function insertBoxes(tx: Transaction, orders: readonly LockedOrder[], request: PackOrder): void {
  const contents = request.boxes ?? range(request.boxCount ?? 1).map(() => ({ items: [] }));
  const newBoxes = orders.flatMap(({ id: orderId }) =>
    contents.map(({ items }, index) => ({
      id: createId(),
      orderId,
      seq: index + 1,
      items: mergeItems(items),
    })),
  );
  insertRows(
    tx,
    boxes,
    newBoxes.map(({ items, ...box }) => box),
  );
  insertRows(
    tx,
    boxItems,
    newBoxes.flatMap(({ id, items }) => items.map((item) => ({ ...item, boxId: id }))),
  );
}

export async function packOrders(
  tx: Transaction,
  orders: readonly LockedOrder[],
  request: PackOrder,
): Promise<Refusals> {
  const { validOrders, refusals } = partitionByRule(
    orders,
    (order) =>
      validatePack(order) ??
      (request.boxes ? validateBoxContents(getStockLines(order), request.boxes) : null),
  );
  const shortagesByOrder = await findPackingShortages(tx, validOrders);
  const packedOrders = validOrders.filter((order) => !shortagesByOrder.has(order));
  insertBoxes(tx, packedOrders, request);
  await transitionOrders(tx, packedOrders, 'pack');
  return new Map([...refusals, ...(await createShortageRefusals(tx.db, shortagesByOrder))]);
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
