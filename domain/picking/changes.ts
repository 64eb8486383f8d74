import { clamp, groupBy, keyBy } from 'es-toolkit';

import { MAX_QTY } from '@/domain/common/schemas';

import { derivePickList } from './pickList';
import type { PickEntry, PickItem, PickList, ReleaseReason } from './schemas';

type TimedPickEntry = PickEntry & { occurredAt: string };

export function formatPickKey({ orderId, productId }: Pick<PickItem, 'orderId' | 'productId'>): string {
  return `${orderId}:${productId}`;
}

/**
 * Applies work that was physically done, so nothing is refused: units that no order needs become
 * `qtyToPutBack`. The server stores the result, and a device shows it while the command is queued.
 */
export function applyPickEntries(list: PickList, entries: readonly TimedPickEntry[]): PickList {
  const entriesByProductId = groupBy(entries, (entry) => entry.productId);
  const ordersById = keyBy(list.orders, (order) => order.orderId);

  function applyEntry(item: PickItem, { orderId, qtyDelta, isShort, occurredAt }: TimedPickEntry): PickItem {
    if (orderId !== item.orderId) return item;
    const minQty = occurredAt > (ordersById[item.orderId]?.releasedAt ?? '') ? item.qtyPacked : 0;
    const isLatestPick = qtyDelta > 0 && occurredAt > (item.lastPickedAt ?? '');
    // A surplus unit does not change when the tote became complete.
    const isRequiredPick = item.qtyPicked < item.qty;
    const qtyPicked = clamp(item.qtyPicked + qtyDelta, minQty, item.qty + MAX_QTY);
    return {
      ...item,
      qtyPicked,
      lastPickedAt: isLatestPick && isRequiredPick ? occurredAt : item.lastPickedAt,
      shortAt: qtyPicked < item.qty && (isShort ?? item.shortAt) ? (item.shortAt ?? occurredAt) : null,
    };
  }

  return derivePickList({
    ...list,
    lines: list.lines.map((line) => {
      const lineEntries = entriesByProductId[line.productId];
      return lineEntries
        ? { ...line, items: line.items.map((item) => lineEntries.reduce(applyEntry, item)) }
        : line;
    }),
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
