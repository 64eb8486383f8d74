import { groupBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { sumLineValues } from '@/domain/common/money';
import type { CreateOrder } from '@/domain/orders/requests';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';
import { getCompany } from '@/server/modules/company/queries';
import { attachActiveProducts } from '@/server/modules/inventory/queries';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { orderEvents, orderLines, orders } from './tables';

export type NewOrderLine = Omit<typeof orderLines.$inferInsert, 'id' | 'orderId' | 'seq'>;
export type NewOrder = Omit<typeof orders.$inferInsert, 'total'> & { id: string; lines: NewOrderLine[] };

export function insertOrderLines(
  tx: Transaction,
  parentOrders: readonly Pick<NewOrder, 'id' | 'lines'>[],
): void {
  insertRows(
    tx,
    orderLines,
    parentOrders.flatMap((order) =>
      order.lines.map((line, seq) => ({ qtyReserved: 0, ...line, id: createId(), orderId: order.id, seq })),
    ),
  );
}

/** Inserts any number of orders, with their lines and first history entries, in one statement. */
export function insertOrders(
  tx: Transaction,
  newOrders: readonly NewOrder[],
  event: { type: 'create' | 'import' | 'split'; note?: string },
): void {
  insertRows(
    tx,
    orders,
    newOrders.map(({ lines, ...order }) => ({ ...order, total: sumLineValues(lines) })),
  );
  insertOrderLines(tx, newOrders);
  insertRows(
    tx,
    orderEvents,
    newOrders.map((order) => ({
      ...event,
      orderId: order.id,
      toStatus: order.status ?? 'new',
      actorId: tx.actor?.id,
      occurredAt: tx.occurredAt,
    })),
  );
  for (const order of newOrders) tx.recordChange('order', order.id, order.fulfillmentLocationId);
}

/** Raises one `new_order` notification per fulfilment location, however many orders there are. */
export async function notifyNewOrders(tx: Transaction, orderIds: readonly string[]): Promise<void> {
  const rows = await tx.db
    .select({ orderId: orders.id, orderNumber: orders.number, locationId: orders.fulfillmentLocationId })
    .from(orders)
    .where(matchAny(orders.id, orderIds));
  await raiseNotifications(
    tx,
    Object.values(groupBy(rows, (row) => row.locationId)).flatMap((group) =>
      group.slice(0, 1).map((row) => ({ type: 'new_order', ...row, orderCount: group.length })),
    ),
  );
}

/** Returns the id of the new order. */
export async function createOrder(tx: Transaction, input: CreateOrder): Promise<string> {
  const id = input.id ?? createId();
  const { currency } = await getCompany(tx.db);
  const lines = (await attachActiveProducts(tx.db, input.lines)).map(({ product, ...line }) => ({
    ...line,
    unitPrice: line.unitPrice ?? product.unitPrice,
  }));
  insertOrders(tx, [{ ...input, id, currency, lines }], { type: 'create' });
  await notifyNewOrders(tx, [id]);
  return id;
}
