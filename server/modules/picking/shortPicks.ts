import { groupBy, isEqual, keyBy } from 'es-toolkit';

import { formatPickKey } from '@/domain/picking/changes';
import { canSplitShortOrder, getPickItems, getShortItems } from '@/domain/picking/pickList';
import type { PickItem, PickList } from '@/domain/picking/schemas';
import type { Transaction } from '@/server/db/transaction';
import { openIncident, resolveIncidents } from '@/server/modules/incidents/service';

import { requestShortPickRecounts } from './recounts';

type ShortItem = PickItem & { productName: string; binCode: string | null; canSplit: boolean };

function groupShortItems(list: PickList): Partial<Record<string, ShortItem[]>> {
  const itemsByProductId = groupBy(getShortItems(list), (item) => item.productId);
  const items = list.lines.flatMap(({ product, binCode }) =>
    (itemsByProductId[product.id] ?? []).map((item) => ({
      ...item,
      productName: product.name,
      binCode,
      canSplit: canSplitShortOrder(list, item.orderId),
    })),
  );
  return groupBy(items, (item) => item.orderId);
}

/** Keeps one open `short_pick` incident for each order on the list that has missing units. */
export async function updateShortPickIncidents(
  tx: Transaction,
  before: PickList,
  after: PickList,
): Promise<void> {
  const previousItems = groupShortItems(before);
  const currentItems = groupShortItems(after);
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
  resolveIncidents(tx, 'short_pick', resolvedOrderIds);
  await requestShortPickRecounts(tx, after, abandonedItems);
}
