import { omit } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { validateVersion } from '@/domain/api/problems';
import type { SplitOrder } from '@/domain/orders/requests';
import { divideOrder, validateSplit } from '@/domain/orders/split';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { enqueueJob } from '@/server/jobs/job';
import { fillBackordersJob, postStockMovements } from '@/server/modules/inventory/ledger';

import { insertOrders } from './creation';
import { getLineDerivedFields, getReservationMovements, saveOrderLines } from './lineEditing';
import { getStockLines, lockOrder, recordOrderEvent, type LockedOrder } from './lockedOrders';

/** Moves quantities to a new order with the same status and age, and returns that order. */
export async function splitOrder(
  tx: Transaction,
  order: LockedOrder,
  request: SplitOrder,
): Promise<LockedOrder> {
  assertNoViolation(validateVersion(order, request.version) ?? validateSplit(order, request.lines));
  const { kept, moved } = divideOrder(order, request.lines);
  const previousLines = getStockLines(order);

  const newOrder = {
    ...omit(order, ['number', 'externalRef', 'version', 'updatedAt', 'searchText']),
    ...moved,
    ...getLineDerivedFields(order, moved.lines),
    id: createId(),
    rootOrderId: order.rootOrderId ?? order.id,
  };
  insertOrders(tx, [newOrder], { type: 'split', note: `Split from ${order.number}.` });
  const part = await lockOrder(tx, newOrder.id);

  await recordOrderEvent(tx, order, 'split', {
    changes: { amountDue: kept.amountDue, ...(await saveOrderLines(tx, order, kept.lines)) },
    note: `Some items moved to ${part.number}.`,
  });
  // One posting, so that the units never appear available to another backorder.
  await postStockMovements(tx, [
    ...getReservationMovements(order.id, previousLines, getStockLines(order)),
    ...getReservationMovements(part.id, [], getStockLines(part)),
  ]);

  // A concurrent fill that selected its orders before this commit does not see the new part.
  if (part.isBackordered) {
    const productIds = getStockLines(part).map((line) => line.productId);
    enqueueJob(tx, fillBackordersJob, { locationId: part.fulfillmentLocationId, productIds });
  }
  return part;
}
