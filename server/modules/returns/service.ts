import { eq } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import {
  getReturnableQty,
  getReturnBalance,
  isFullyReturned,
  mergeReturnLines,
  validateNewReturn,
  validateReturnCheckIn,
  validateReturnIsOpen,
} from '@/domain/returns/rules';
import type { CheckInReturn, CreateReturn, CustomerReturn, ReturnLineInput } from '@/domain/returns/schemas';
import { insertRows } from '@/server/db/insertRows';
import type { UserTransaction } from '@/server/db/transaction';
import { assertNoViolation, requireRecord } from '@/server/http/problems';
import { resolveIncidents } from '@/server/modules/incidents/service';
import { postStockMovements } from '@/server/modules/inventory/ledger';
import {
  lockOrder,
  recordOrderEvent,
  transitionOrder,
  type LockedOrder,
} from '@/server/modules/orders/lockedOrders';

import { getReturn, listOrderReturns } from './queries';
import { returnLines, returns } from './tables';

function insertLines(tx: UserTransaction, returnId: string, lines: readonly ReturnLineInput[]): void {
  insertRows(
    tx,
    returnLines,
    mergeReturnLines(lines).map((line, seq) => ({ ...line, returnId, seq })),
  );
}

/** The order's row lock serializes every write to its returns. */
async function lockReturn(
  tx: UserTransaction,
  id: string,
): Promise<{ order: LockedOrder; customerReturn: CustomerReturn }> {
  const [row] = await tx.db.select({ orderId: returns.orderId }).from(returns).where(eq(returns.id, id));
  const order = await lockOrder(tx, requireRecord(row, 'return', id).orderId);
  return { order, customerReturn: await getReturn(tx.db, id) };
}

async function closeReturn(
  tx: UserTransaction,
  id: string,
  changes: Pick<typeof returns.$inferInsert, 'status' | 'locationId'>,
): Promise<CustomerReturn> {
  await tx.db
    .update(returns)
    .set({ ...changes, closedBy: tx.actor.id, closedAt: tx.occurredAt })
    .where(eq(returns.id, id));
  tx.recordChange('return', id);
  return getReturn(tx.db, id);
}

/** Opens a return. `order` must already be `delivered`. */
export async function createReturn(
  tx: UserTransaction,
  order: LockedOrder,
  { reason, lines }: Omit<CreateReturn, 'orderId'>,
): Promise<CustomerReturn> {
  const earlierReturns = await listOrderReturns(tx.db, order.id);
  assertNoViolation(validateNewReturn(order, earlierReturns, lines));
  const id = createId();
  await tx.db.insert(returns).values({
    id,
    orderId: order.id,
    customerId: order.customerId,
    orderSearchText: order.searchText,
    reason,
    createdBy: tx.actor.id,
    createdAt: tx.occurredAt,
  });
  insertLines(tx, id, lines);
  tx.recordChange('return', id);

  const customerReturn = await getReturn(tx.db, id);
  await recordOrderEvent(tx, order, 'open_return', { note: `${customerReturn.number}: ${reason}` });
  const balance = getReturnBalance(order.lines, [...earlierReturns, customerReturn]);
  if (order.lines.every((line) => getReturnableQty(balance, line.productId) === 0))
    resolveIncidents(tx, 'source_cancelled', [order.id]);
  return customerReturn;
}

/** With `isApproved`, a cancelled return is checked in too, if its units are still returnable. */
export async function checkInReturn(
  tx: UserTransaction,
  id: string,
  checkIn: CheckInReturn,
  { isApproved = false } = {},
): Promise<CustomerReturn> {
  const { order, customerReturn: storedReturn } = await lockReturn(tx, id);
  assertNoViolation(
    isApproved && storedReturn.status === 'cancelled'
      ? validateNewReturn(order, await listOrderReturns(tx.db, order.id), checkIn.lines ?? storedReturn.lines)
      : validateReturnCheckIn(storedReturn, checkIn),
  );
  const { locationId, lines: correctedLines } = checkIn;
  if (correctedLines) {
    await tx.db.delete(returnLines).where(eq(returnLines.returnId, id));
    insertLines(tx, id, correctedLines);
  }
  const customerReturn = await closeReturn(tx, id, { status: 'checked_in', locationId });

  const note = customerReturn.number;
  if (isFullyReturned(order.lines, await listOrderReturns(tx.db, order.id))) {
    await transitionOrder(tx, order, 'complete_return', { changes: { isPartlyReturned: false }, note });
  } else {
    await recordOrderEvent(tx, order, 'check_in_return', { changes: { isPartlyReturned: true }, note });
  }

  await postStockMovements(
    tx,
    customerReturn.lines
      .filter((line) => line.condition === 'resellable')
      .map(({ productId, qty }) => ({
        type: 'return',
        productId,
        locationId,
        onHandDelta: qty,
        sourceType: 'return',
        sourceId: id,
      })),
  );
  return customerReturn;
}

export async function cancelReturn(tx: UserTransaction, id: string): Promise<CustomerReturn> {
  const { order, customerReturn } = await lockReturn(tx, id);
  assertNoViolation(validateReturnIsOpen(customerReturn));
  await recordOrderEvent(tx, order, 'cancel_return', { note: customerReturn.number });
  return closeReturn(tx, id, { status: 'cancelled' });
}
