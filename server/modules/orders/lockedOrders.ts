import { sql } from 'drizzle-orm';
import { groupBy, isUndefined, omitBy, uniq } from 'es-toolkit';

import type { OrderEventType } from '@/domain/orders/schemas';
import { orderTransitions, validateTransition, type OrderTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import { defineStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, requireRecord } from '@/server/http/problems';
import type { StockKey } from '@/server/modules/inventory/stockKeys';
import { trackOrderChange } from '@/server/modules/picking/orderChanges';

import { orderEvents, orderLines, orders } from './tables';

type OrderRow = typeof orders.$inferSelect;
type OrderLineRow = typeof orderLines.$inferSelect;
type OrderChanges = Partial<Omit<typeof orders.$inferInsert, 'id' | 'status' | 'version'>>;

/** An order whose row the current transaction has locked; the order functions keep it up to date. */
export type LockedOrder = OrderRow & { lines: OrderLineRow[] };

export type StockLine = OrderLineRow & StockKey;

interface OrderUpdate {
  changes?: OrderChanges;
  note?: string;
}

const prepareOrderLock = defineStatement('lock_orders', (db) =>
  db
    .select()
    .from(orders)
    .where(sql`${orders.id} = any(${sql.placeholder('ids')})`)
    .orderBy(orders.id)
    .for('no key update'),
);

const prepareLineLookup = defineStatement('select_order_lines', (db) =>
  db
    .select()
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${sql.placeholder('ids')})`)
    .orderBy(orderLines.seq),
);

/** Locks orders in id order; unknown ids are omitted. Call it once, after route locks and before stock locks. */
export async function lockOrders({ db }: Transaction, ids: readonly string[]): Promise<LockedOrder[]> {
  // The lines are a separate statement, so that it sees what the previous holder of the lock committed.
  const [rows, lines] = await Promise.all([
    prepareOrderLock(db).execute({ ids }),
    prepareLineLookup(db).execute({ ids }),
  ]);
  const linesByOrderId = groupBy(lines, (line) => line.orderId);
  return rows.map((row) => ({ ...row, lines: linesByOrderId[row.id] ?? [] }));
}

export async function lockOrder(tx: Transaction, id: string): Promise<LockedOrder> {
  const [order] = await lockOrders(tx, [id]);
  return requireRecord(order, 'order', id);
}

/** Keeps the sequence of `lockedOrders` within each location. `productIds` are those of the location's lines. */
export function groupByLocation(
  lockedOrders: readonly LockedOrder[],
): { locationId: string; locationOrders: LockedOrder[]; productIds: string[] }[] {
  const ordersByLocationId = groupBy(lockedOrders, (order) => order.fulfillmentLocationId);
  return Object.entries(ordersByLocationId).map(([locationId, locationOrders]) => ({
    locationId,
    locationOrders,
    productIds: uniq(locationOrders.flatMap(getStockLines).map((line) => line.productId)),
  }));
}

/** Returns the lines that have a product, each with the key of its stock level. */
export function getStockLines({ lines, fulfillmentLocationId }: LockedOrder): StockLine[] {
  return lines.flatMap(({ productId, ...line }) =>
    productId ? { ...line, productId, locationId: fulfillmentLocationId } : [],
  );
}

/** Publishes a change for the lists that show the order in its current status and location. */
export function recordOrderChange(tx: Transaction, { id, status, fulfillmentLocationId }: LockedOrder): void {
  tx.recordChange('order', id, fulfillmentLocationId);
  if (status === 'labelled') tx.recordChange('labelled_order', id, fulfillmentLocationId);
}

/** Stores the same `changes` in any number of orders, in one statement. */
async function writeOrders(
  tx: Transaction,
  lockedOrders: readonly LockedOrder[],
  changes: OrderChanges & Partial<Pick<OrderRow, 'status'>>,
): Promise<void> {
  const values = { ...omitBy(changes, isUndefined), updatedAt: new Date().toISOString() };
  const ids = lockedOrders.map((order) => order.id);
  await tx.db
    .update(orders)
    .set({ ...values, version: sql`${orders.version} + 1` })
    .where(matchAny(orders.id, ids));
  for (const order of lockedOrders) {
    trackOrderChange(tx, order);
    // Before and after the change, because the order can leave one list and enter another.
    recordOrderChange(tx, order);
    Object.assign(order, values, { version: order.version + 1 });
    recordOrderChange(tx, order);
  }
}

async function writeOrdersWithEvent(
  tx: Transaction,
  lockedOrders: readonly LockedOrder[],
  { type, toStatus }: Pick<typeof orderEvents.$inferInsert, 'type' | 'toStatus'>,
  { changes, note }: OrderUpdate,
): Promise<void> {
  if (lockedOrders.length === 0) return;
  const event = { type, toStatus, note, actorId: tx.actor?.id, occurredAt: tx.occurredAt };
  insertRows(
    tx,
    orderEvents,
    lockedOrders.map((order) => ({ ...event, orderId: order.id, fromStatus: order.status })),
  );
  await writeOrders(tx, lockedOrders, { ...changes, status: toStatus });
}

/** Stores derived fields, which have no entry in the order's history. */
export function updateOrder(tx: Transaction, order: LockedOrder, changes: OrderChanges): Promise<void> {
  return writeOrders(tx, [order], changes);
}

/** Stores a change that keeps the status, which all `lockedOrders` must share, and appends it to their histories. */
export async function recordOrderEvents(
  tx: Transaction,
  lockedOrders: readonly LockedOrder[],
  type: Exclude<OrderEventType, OrderTransition>,
  update: OrderUpdate = {},
): Promise<void> {
  const [firstOrder] = lockedOrders;
  if (firstOrder) await writeOrdersWithEvent(tx, lockedOrders, { type, toStatus: firstOrder.status }, update);
}

export function recordOrderEvent(
  tx: Transaction,
  order: LockedOrder,
  type: Exclude<OrderEventType, OrderTransition>,
  update?: OrderUpdate,
): Promise<void> {
  return recordOrderEvents(tx, [order], type, update);
}

/** The only way to change an order's status. */
export async function transitionOrders(
  tx: Transaction,
  lockedOrders: readonly LockedOrder[],
  type: OrderTransition,
  update: OrderUpdate = {},
): Promise<void> {
  for (const order of lockedOrders) assertNoViolation(validateTransition(order, type));
  await writeOrdersWithEvent(tx, lockedOrders, { type, toStatus: orderTransitions[type].to }, update);
}

export function transitionOrder(
  tx: Transaction,
  order: LockedOrder,
  type: OrderTransition,
  update?: OrderUpdate,
): Promise<void> {
  return transitionOrders(tx, [order], type, update);
}
