import { and, isNull } from 'drizzle-orm';

import { validateMarkDelivered } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';

import { transitionOrders, type LockedOrder } from './lockedOrders';
import { partitionByRule, type Refusals } from './refusals';
import { shipments } from './tables';

type ShipmentChanges = Partial<typeof shipments.$inferInsert>;

/** Changes each order's valid shipment, if it has one. */
export async function updateShipments(
  tx: Transaction,
  orders: readonly LockedOrder[],
  changes: ShipmentChanges,
): Promise<void> {
  if (orders.length === 0) return;
  const orderIds = orders.map((order) => order.id);
  await tx.db
    .update(shipments)
    .set(changes)
    .where(and(matchAny(shipments.orderId, orderIds), isNull(shipments.voidedAt)));
  for (const order of orders) tx.recordChange('order', order.id, order.fulfillmentLocationId);
}

export function updateShipment(tx: Transaction, order: LockedOrder, changes: ShipmentChanges): Promise<void> {
  return updateShipments(tx, [order], changes);
}

export async function startDelivery(tx: Transaction, ...orders: LockedOrder[]): Promise<void> {
  await transitionOrders(tx, orders, 'start_delivery');
  await updateShipments(tx, orders, { status: 'in_transit' });
}

async function completeDeliveries(
  tx: Transaction,
  orders: readonly LockedOrder[],
  note?: string,
): Promise<void> {
  await transitionOrders(tx, orders, 'deliver', { note });
  await updateShipments(tx, orders, { status: 'delivered' });
}

export function completeDelivery(tx: Transaction, order: LockedOrder): Promise<void> {
  return completeDeliveries(tx, [order]);
}

/** Delivers carrier and pickup orders. */
export async function markOrdersDelivered(
  tx: Transaction,
  orders: readonly LockedOrder[],
  note?: string,
): Promise<Refusals> {
  const { validOrders, refusals } = partitionByRule(orders, validateMarkDelivered);
  await transitionOrders(tx, validOrders, 'start_delivery');
  await completeDeliveries(tx, validOrders, note);
  return refusals;
}
