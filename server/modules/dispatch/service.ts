import type { Violation } from '@/domain/api/problems';
import type { PackagingEvent } from '@/domain/dispatch/problems';
import { validateDispatch } from '@/domain/dispatch/scanCheck';
import type { ConfirmDispatch } from '@/domain/dispatch/schemas';
import { validateReviewed } from '@/domain/orders/rules';
import { RESERVING_STATUSES } from '@/domain/orders/transitions';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError } from '@/server/http/problems';
import { restorePackaging } from '@/server/modules/orders/labels';
import { getStockLines, transitionOrder, type LockedOrder } from '@/server/modules/orders/lockedOrders';
import { updateBoxes } from '@/server/modules/orders/packing';
import { postLineMovements } from '@/server/modules/orders/reservations';
import { updateShipment } from '@/server/modules/orders/shipments';

import { getPackagingHistory, hasStockChangeSince } from './historyQueries';
import { getDispatchOrder } from './queries';

export interface DispatchOptions {
  /** For boxes that have already left: accepts their voided marks and label, and an order that needs review. */
  isApproved?: boolean;
}

function addPackagingEvents(violation: Violation, packagingEvents: PackagingEvent[]): Violation {
  if (packagingEvents.length === 0) return violation;
  const eventTexts = packagingEvents.map(
    (event) => `${event.type} by ${event.actorName ?? 'a job'} at ${event.occurredAt}`,
  );
  return {
    code: violation.code,
    detail: [violation.detail, ...eventTexts].join('; '),
    data: { ...violation.data, packagingEvents },
  };
}

/** Returns once the order is labelled with exactly the scanned boxes and label; throws otherwise. */
async function ensureScannedPackaging(
  tx: Transaction,
  order: LockedOrder,
  command: ConfirmDispatch,
  { isApproved }: DispatchOptions,
): Promise<void> {
  const violation = validateDispatch(await getDispatchOrder(tx.db, order.id), command);
  if (!violation) return;

  const { boxMarks, shipment, events } = await getPackagingHistory(tx.db, command);
  const [firstEvent] = events;
  const canRestore =
    isApproved &&
    shipment &&
    firstEvent &&
    boxMarks.length > 0 &&
    RESERVING_STATUSES.includes(order.status) &&
    !order.isBackordered &&
    !validateDispatch({ ...order, status: 'labelled', boxMarks, trackingNo: shipment.trackingNo }, command) &&
    !(await hasStockChangeSince(tx.db, order.id, firstEvent.occurredAt));
  if (!canRestore) throw new ProblemError(addPackagingEvents(violation, events));
  await restorePackaging(tx, order, boxMarks, shipment.id);
}

export async function dispatchOrder(
  tx: Transaction,
  order: LockedOrder,
  command: ConfirmDispatch,
  options: DispatchOptions,
): Promise<void> {
  await ensureScannedPackaging(tx, order, command, options);
  if (!options.isApproved) assertNoViolation(validateReviewed(order));
  await transitionOrder(tx, order, 'dispatch');
  await updateBoxes(tx, order, { scannedAt: tx.occurredAt });
  await updateShipment(tx, order, {
    status: 'in_transit',
    dispatchedBy: tx.actor?.id,
    dispatchedAt: tx.occurredAt,
  });
  const lineMovements = getStockLines(order).map((line) => ({
    ...line,
    onHandDelta: -line.qty,
    reservedDelta: -line.qtyReserved,
  }));
  await postLineMovements(tx, [order], 'dispatch', lineMovements);
}
