import { and, eq } from 'drizzle-orm';
import { groupBy, sumBy, uniq } from 'es-toolkit';

import { releaseOrders } from '@/domain/picking/changes';
import { findReleaseReason } from '@/domain/picking/rules';
import type { PickList } from '@/domain/picking/schemas';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';
import type { orderLines, orders } from '@/server/modules/orders/tables';

import { lockPickLists, savePickList } from './lockedPickLists';
import { findMemberships, getPickList } from './queries';
import { pickItems } from './tables';

/** An order whose row the current transaction has locked. */
export type OrderWithLines = typeof orders.$inferSelect & { lines: (typeof orderLines.$inferSelect)[] };

const changedOrdersByTransaction = new WeakMap<Transaction, Map<string, OrderWithLines>>();

/** Sets the list's required quantities to the reserved units of `lockedOrders`. */
export function upsertPickItems(
  tx: Transaction,
  pickListId: string,
  lockedOrders: readonly OrderWithLines[],
): void {
  const rows = lockedOrders.flatMap((order) =>
    Object.entries(groupBy(order.lines, (line) => line.productId ?? ''))
      .filter(([productId]) => productId !== '')
      .map(([productId, lines]) => ({
        pickListId,
        orderId: order.id,
        productId,
        qty: sumBy(lines, (line) => line.qtyReserved),
      })),
  );
  const conflictClause = `on conflict (pick_list_id, order_id, product_id) do update set qty = excluded.qty`;
  insertRows(tx, pickItems, rows, conflictClause);
}

async function updatePickList(
  tx: Transaction,
  list: PickList,
  changedOrders: readonly OrderWithLines[],
): Promise<void> {
  const reasons = new Map(
    changedOrders.map((order) => [order.id, findReleaseReason(order, list.locationId)]),
  );
  const editedIds = list.orders
    .filter((order) => !order.releaseReason && reasons.get(order.orderId) === null)
    .map((order) => order.orderId);
  let editedList = list;
  if (editedIds.length > 0) {
    await tx.db
      .update(pickItems)
      .set({ qty: 0 })
      .where(and(eq(pickItems.pickListId, list.id), matchAny(pickItems.orderId, editedIds)));
    const editedOrders = changedOrders.filter((order) => editedIds.includes(order.id));
    upsertPickItems(tx, list.id, editedOrders);
    editedList = await getPickList(tx.db, list.id);
  }
  await savePickList(tx, list, releaseOrders(editedList, reasons, tx.occurredAt));
}

/** Applies the tracked order changes to their lists now. A transaction takes no order or stock lock afterwards. */
export async function flushOrderChanges(tx: Transaction): Promise<void> {
  const changedOrders = changedOrdersByTransaction.get(tx);
  if (!changedOrders) return;
  changedOrdersByTransaction.delete(tx);
  const memberships = await findMemberships(tx.db, [...changedOrders.keys()]);
  if (memberships.length === 0) return;
  for (const list of await lockPickLists(tx, uniq(memberships.map((row) => row.pickListId)))) {
    await updatePickList(tx, list, [...changedOrders.values()]);
  }
}

/**
 * Call before changing `order`. Its list, if any, is updated from the order's final state just before the
 * commit, so that pick lists are locked last and a bulk action costs one lookup.
 */
export function trackOrderChange(tx: Transaction, order: OrderWithLines): void {
  const changedOrders = changedOrdersByTransaction.get(tx);
  if (order.status !== 'confirmed' && !changedOrders?.has(order.id)) return;
  if (changedOrders) {
    changedOrders.set(order.id, order);
    return;
  }
  changedOrdersByTransaction.set(tx, new Map([[order.id, order]]));
  tx.runBeforeCommit(() => flushOrderChanges(tx));
}
