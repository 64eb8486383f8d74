import { groupBy, keyBy } from 'es-toolkit';

import { MAX_QTY } from '@/domain/common/schemas';

import { derivePickList } from './pickList';
import type { PickEntry, PickItem, PickList, ReleaseReason } from './schemas';

export function formatPickKey({ orderId, productId }: Pick<PickItem, 'orderId' | 'productId'>): string {
  return `${orderId}:${productId}`;
}

/**
 * Applies work that was physically done, so nothing is refused: units that no order needs become
 * `qtyToPutBack`. The server stores the result, and a device shows it while the command is queued.
 */
export function applyPickEntries(
  list: PickList,
  entries: readonly PickEntry[],
  occurredAt: string,
): PickList {
  const entriesByKey = groupBy(entries, formatPickKey);
  const ordersById = keyBy(list.orders, (order) => order.orderId);

  function applyEntry(item: PickItem, { qtyDelta, isShort }: PickEntry): PickItem {
    const minQty = occurredAt > (ordersById[item.orderId]?.releasedAt ?? '') ? item.qtyPacked : 0;
    const isLatestPick = qtyDelta > 0 && occurredAt > (item.lastPickedAt ?? '');
    // A surplus unit does not change when the tote became complete.
    const isRequiredPick = item.qtyPicked < item.qty;
    return {
      ...item,
      qtyPicked: Math.min(Math.max(minQty, item.qtyPicked + qtyDelta), item.qty + MAX_QTY),
      lastPickedAt: isLatestPick && isRequiredPick ? occurredAt : item.lastPickedAt,
      shortAt: (isShort ?? item.shortAt) ? (item.shortAt ?? occurredAt) : null,
    };
  }

  return derivePickList({
    ...list,
    lines: list.lines.map((line) => ({
      ...line,
      items: line.items.map((item) => entriesByKey[formatPickKey(item)]?.reduce(applyEntry, item) ?? item),
    })),
  });
}

/** Releases the orders in `reasonsByOrderId`. An order that has already left the list is unchanged. */
export function releaseOrders(
  list: PickList,
  reasonsByOrderId: ReadonlyMap<string, ReleaseReason | null>,
  releasedAt: string,
): PickList {
  return derivePickList({
    ...list,
    orders: list.orders.map((order) => {
      const releaseReason = reasonsByOrderId.get(order.orderId);
      return releaseReason && !order.releaseReason ? { ...order, releaseReason, releasedAt } : order;
    }),
  });
}
