import { groupBy, sumBy } from 'es-toolkit';

import type { PickItem, PickLine, PickList, PickListOrder, PickListStatus } from './schemas';

type StoredOrder = Omit<PickListOrder, 'status'>;
type StoredItem = Omit<PickItem, 'qtyToPick' | 'qtyToPutBack' | 'qtyPacked'>;
type StoredLine = Omit<PickLine, 'qty' | 'qtyPicked' | 'items'> & { items: StoredItem[] };
export type StoredPickList = Omit<PickList, 'isOpen' | 'orders' | 'lines'> & {
  orders: StoredOrder[];
  lines: StoredLine[];
};

export function getPickItems<Item>({ lines }: { lines: readonly { items: Item[] }[] }): Item[] {
  return lines.flatMap((line) => line.items);
}

export function getMissingQty({ qty, qtyPicked, shortAt }: StoredItem): number {
  return shortAt ? Math.max(0, qty - qtyPicked) : 0;
}

function getOutstandingQty({ qty, qtyPicked, shortAt }: StoredItem): number {
  return shortAt ? 0 : Math.max(0, qty - qtyPicked);
}

/** An order that was packed before its picking ended was packed from the shelf, and its tote is surplus. */
function isPackedFromTote({ releaseReason, releasedAt }: StoredOrder, items: readonly StoredItem[]): boolean {
  return (
    releaseReason === 'packed' &&
    items.every((item) => getOutstandingQty(item) === 0 && (item.lastPickedAt ?? '') <= (releasedAt ?? ''))
  );
}

function getOrderStatus(order: StoredOrder, items: readonly StoredItem[]): PickListOrder['status'] {
  if (order.releaseReason) return order.releaseReason;
  if (items.some((item) => getOutstandingQty(item) > 0)) return 'picking';
  if (items.some((item) => getMissingQty(item) > 0)) return 'short';
  return order.isOnHold ? 'on_hold' : 'picked';
}

function getListStatus(orders: readonly PickListOrder[]): PickListStatus {
  if (orders.some((order) => order.status === 'picking')) return 'picking';
  return orders.some((order) => !order.releaseReason) ? 'picked' : 'completed';
}

/** Returns `record` itself if it already has the values of `fields`. */
function mergeFields<Base extends object, Fields extends object>(
  record: Base,
  fields: Fields,
): Base & Fields {
  const mergedRecord = record as Base & Fields;
  // In Node, a spread that adds properties takes four times as long.
  for (const name in fields)
    if (mergedRecord[name] !== fields[name]) return Object.assign({}, record, fields);
  return mergedRecord;
}

/**
 * Computes every status and derived quantity of `list` from its stored fields. An unchanged order, line or item
 * keeps its identity, so that a pick costs little to compare and render.
 */
export function derivePickList(list: StoredPickList): PickList {
  const itemsByOrderId = groupBy(getPickItems(list), (item) => item.orderId);
  const activeOrderIds = getActiveOrderIds(list);
  const packedOrderIds = new Set<string>();
  const orders = list.orders.map((order) => {
    const items = itemsByOrderId[order.orderId] ?? [];
    if (isPackedFromTote(order, items)) packedOrderIds.add(order.orderId);
    return mergeFields(order, { status: getOrderStatus(order, items) });
  });

  const lines = list.lines.map((line) => {
    const items = line.items.map((item) => {
      const isActive = activeOrderIds.has(item.orderId);
      const qtyPacked = packedOrderIds.has(item.orderId) ? Math.min(item.qty, item.qtyPicked) : 0;
      return mergeFields(item, {
        qtyPacked,
        qtyToPick: isActive ? getOutstandingQty(item) : 0,
        qtyToPutBack: Math.max(0, item.qtyPicked - (isActive ? item.qty : qtyPacked)),
        shortAt: getMissingQty(item) > 0 ? item.shortAt : null,
      });
    });
    const qty = sumBy(items, (item) => (activeOrderIds.has(item.orderId) ? item.qty : item.qtyPacked));
    const qtyPicked = sumBy(items, (item) => item.qtyPicked - item.qtyToPutBack);
    const hasSameItems = items.every((item, index) => item === line.items[index]);
    return mergeFields(line, { items: hasSameItems ? (line.items as PickItem[]) : items, qty, qtyPicked });
  });

  return {
    ...list,
    orders,
    lines,
    status: list.status === 'cancelled' ? list.status : getListStatus(orders),
    isOpen: activeOrderIds.size > 0 || getPickItems({ lines }).some((item) => item.qtyToPutBack > 0),
  };
}

export function getActiveOrderIds({ orders }: Pick<StoredPickList, 'orders'>): Set<string> {
  return new Set(orders.filter((order) => !order.releaseReason).map((order) => order.orderId));
}

/** Returns the items with missing units, of the orders that are still on `list`. */
export function getShortItems(list: PickList): PickItem[] {
  const activeOrderIds = getActiveOrderIds(list);
  return getPickItems(list).filter((item) => item.shortAt && activeOrderIds.has(item.orderId));
}

/** False when all the order's units are missing, since a split would leave it empty. */
export function canSplitShortOrder(list: PickList, orderId: string): boolean {
  return getPickItems(list).some((item) => item.orderId === orderId && item.qty > getMissingQty(item));
}

/** Returns the orders that are ready to pack, in tote order. */
export function getPickedOrders({ orders }: PickList): PickListOrder[] {
  return orders.filter((order) => order.status === 'picked');
}
