import { and, eq, isNull } from 'drizzle-orm';

import { validateMarkDelivered } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';

import { transitionOrder, transitionOrders, type LockedOrder } from './lockedOrders';
import { shipments } from './tables';

/** Changes the order's valid shipment, if it has one. */
export async function updateShipment(
  tx: Transaction,
  order: LockedOrder,
  changes: Partial<typeof shipments.$inferInsert>,
): Promise<void> {
  await tx.db
    .update(shipments)
    .set(changes)
    .where(and(eq(shipments.orderId, order.id), isNull(shipments.voidedAt)));
  tx.recordChange('order', order.id);
}

export async function startDelivery(tx: Transaction, ...orders: LockedOrder[]): Promise<void> {
  if (orders.length === 0) return;
  await transitionOrders(tx, orders, 'start_delivery');
  const orderIds = orders.map((order) => order.id);
  await tx.db
    .update(shipments)
    .set({ status: 'in_transit' })
    .where(and(matchAny(shipments.orderId, orderIds), isNull(shipments.voidedAt)));
}

export async function completeDelivery(tx: Transaction, order: LockedOrder, note?: string): Promise<void> {
  await transitionOrder(tx, order, 'deliver', { note });
  await updateShipment(tx, order, { status: 'delivered' });
}

/** Delivers a carrier or pickup order. */
export async function markOrderDelivered(tx: Transaction, order: LockedOrder, note?: string): Promise<void> {
  assertNoViolation(validateMarkDelivered(order));
  await transitionOrder(tx, order, 'start_delivery');
  await completeDelivery(tx, order, note);
}
