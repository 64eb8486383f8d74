import { and, eq } from 'drizzle-orm';
import { groupBy, isEqual, keyBy, uniqBy } from 'es-toolkit';

import { formatPickKey } from '@/domain/picking/changes';
import { getMissingQty, getPickItems } from '@/domain/picking/pickList';
import type { PickItem, PickList } from '@/domain/picking/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { openIncident, resolveIncidents } from '@/server/modules/incidents/service';
import { formatStockKey } from '@/server/modules/inventory/stockKeys';
import { stockLevels } from '@/server/modules/inventory/tables';

type ShortItem = PickItem & { productName: string; binCode: string | null; canSplit: boolean };

/** Returns the short items of the orders that are still on `list`. */
function getShortItems({ orders, lines }: PickList): ShortItem[] {
  const activeOrderIds = new Set(
    orders.filter((order) => !order.releaseReason).map((order) => order.orderId),
  );
  const splittableOrderIds = new Set(
    getPickItems({ lines })
      .filter((item) => item.qty > getMissingQty(item))
      .map((item) => item.orderId),
  );
  return lines.flatMap(({ items, product, binCode }) =>
    items
      .filter((item) => item.shortAt && activeOrderIds.has(item.orderId))
      .map((item) => ({
        ...item,
        productName: product.name,
        binCode,
        canSplit: splittableOrderIds.has(item.orderId),
      })),
  );
}

/** The ledger still holds the units of `items`, unless their products were counted after the short pick. */
async function requestRecounts(tx: Transaction, list: PickList, items: readonly ShortItem[]): Promise<void> {
  if (items.length === 0) return;
  const { locationId, locationName } = list;
  const productIds = items.map((item) => item.productId);
  const levels = await tx.db
    .select({ productId: stockLevels.productId, lastCountedAt: stockLevels.lastCountedAt })
    .from(stockLevels)
    .where(and(eq(stockLevels.locationId, locationId), matchAny(stockLevels.productId, productIds)));
  const levelsByProductId = keyBy(levels, (level) => level.productId);
  const uncountedItems = items.filter(
    (item) => (levelsByProductId[item.productId]?.lastCountedAt ?? '') < (item.shortAt ?? ''),
  );
  for (const { productId, productName } of uniqBy(uncountedItems, (item) => item.productId)) {
    const subject = { productId, productName, locationId, locationName };
    await openIncident(tx, formatStockKey(subject), {
      type: 'recount_required',
      cause: 'short_pick',
      ...subject,
    });
  }
}

/** Keeps one open `short_pick` incident for each order on the list that has missing units. */
export async function updateShortPickIncidents(
  tx: Transaction,
  before: PickList,
  after: PickList,
): Promise<void> {
  const previousItems = groupBy(getShortItems(before), (item) => item.orderId);
  const currentItems = groupBy(getShortItems(after), (item) => item.orderId);
  const itemsByKey = keyBy(getPickItems(after), formatPickKey);
  const resolvedOrderIds: string[] = [];
  const abandonedItems: ShortItem[] = [];

  for (const { orderId, orderNumber, releaseReason } of after.orders) {
    const items = currentItems[orderId];
    if (isEqual(items, previousItems[orderId])) continue;
    if (items) {
      await openIncident(tx, orderId, {
        type: 'short_pick',
        orderId,
        orderNumber,
        pickListId: after.id,
        pickListNumber: after.number,
        locationId: after.locationId,
        canSplit: items.every((item) => item.canSplit),
        lines: items.map(({ productId, productName, binCode, qty, qtyPicked }) => ({
          productId,
          productName,
          binCode,
          qty,
          qtyPicked,
        })),
      });
    } else resolvedOrderIds.push(orderId);

    for (const previousItem of previousItems[orderId] ?? []) {
      const item = itemsByKey[formatPickKey(previousItem)];
      const isReduced = item && !item.shortAt && item.qty < previousItem.qty;
      if (releaseReason ? releaseReason !== 'packed' : isReduced) abandonedItems.push(previousItem);
    }
  }
  await resolveIncidents(tx, 'short_pick', resolvedOrderIds);
  await requestRecounts(tx, after, abandonedItems);
}
