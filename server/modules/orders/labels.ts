import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { RequestLabel } from '@/domain/orders/requests';
import { isAwaitingOwnLabel } from '@/domain/orders/rules';
import { validateTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, createInputError, type ProblemError } from '@/server/http/problems';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { matchScannedProducts } from '@/server/modules/inventory/queries';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { recordOrderEvent, transitionOrder, transitionOrders, type LockedOrder } from './lockedOrders';
import { voidPackaging } from './packing';
import { boxes, shipments } from './tables';

export const createLabelsJob = defineJob('create_labels', z.object({ orderIds: z.array(z.string()) }));

const READY_LABEL = { labelStatus: 'ready', labelError: null } as const;

/** Returns the next `count` of the company's own tracking numbers. */
export async function allocateTrackingNos(db: Database, count: number): Promise<string[]> {
  const { rows } = await db.execute<{ trackingNo: string }>(
    sql`select ${shipments.trackingNo.default} as "trackingNo" from generate_series(1, ${count}::int)`,
  );
  return rows.map((row) => row.trackingNo);
}

export async function storeLabels(
  tx: Transaction,
  labels: readonly (RequestLabel & { order: LockedOrder; trackingNo: string })[],
): Promise<void> {
  const orders = labels.map((label) => label.order);
  await transitionOrders(tx, orders, 'store_label', READY_LABEL);
  await insertRows(
    tx.db,
    shipments,
    labels.map(({ order, carrierId, trackingNo }) => ({ orderId: order.id, carrierId, trackingNo })),
  );
}

function createTrackingNoError(text: string): ProblemError {
  return createInputError([
    { field: 'trackingNo', code: 'not_carrier_label', detail: `${text} is not a carrier's tracking number` },
  ]);
}

/** Refuses the company's own codes, since a box mark is often next to the label that was meant. */
function parseCarrierTrackingNo(text: string): string {
  const trackingNo = normalizeTrackingNo(text);
  if (trackingNo !== '' && !getOwnCodeType(trackingNo)) return trackingNo;
  throw createTrackingNoError(text);
}

/** A product that ships in its own carton shows its barcode to the camera along with the carrier's label. */
export async function assertNoProductCode(db: Database, { trackingNo }: RequestLabel): Promise<void> {
  if (!trackingNo) return;
  const [productMatch] = await matchScannedProducts(db, [{ text: trackingNo }]);
  if (productMatch) throw createTrackingNoError(trackingNo);
}

function notifyPendingLabel(
  tx: Transaction,
  order: LockedOrder,
  labelStatus: 'pending' | 'failed',
): Promise<void> {
  const { id: orderId, number: orderNumber, fulfillmentLocationId: locationId } = order;
  return raiseNotifications(tx, [{ type: 'pending_label', orderId, orderNumber, locationId, labelStatus }]);
}

/** A carrier's label then waits for a person. Any other waits for `enqueueOwnLabels`. */
export async function markLabelPending(tx: Transaction, order: LockedOrder): Promise<void> {
  assertNoViolation(validateTransition(order, 'store_label'));
  if (order.labelStatus === 'pending') return;
  await recordOrderEvent(tx, order, 'request_label', {
    changes: { labelStatus: 'pending', labelError: null },
  });
  if (order.fulfillmentMethod === 'carrier') await notifyPendingLabel(tx, order, 'pending');
}

export async function enqueueOwnLabels(tx: Transaction, orders: readonly LockedOrder[]): Promise<void> {
  const orderIds = orders.filter(isAwaitingOwnLabel).map((order) => order.id);
  if (orderIds.length > 0) await enqueueJob(tx, createLabelsJob, { orderIds });
}

/** Attaches a bought label if `request` has a `trackingNo`, and otherwise leaves the label pending. */
export async function requestLabel(
  tx: Transaction,
  order: LockedOrder,
  request: RequestLabel,
): Promise<void> {
  if (request.trackingNo) {
    return storeLabels(tx, [{ ...request, order, trackingNo: parseCarrierTrackingNo(request.trackingNo) }]);
  }
  await markLabelPending(tx, order);
  await enqueueOwnLabels(tx, [order]);
}

export async function failLabel(tx: Transaction, order: LockedOrder, labelError: string): Promise<void> {
  await recordOrderEvent(tx, order, 'fail_label', { changes: { labelStatus: 'failed', labelError } });
  await notifyPendingLabel(tx, order, 'failed');
}

/** Replaces the order's boxes and label, if it has any, with earlier ones, which leaves it labelled. */
export async function restorePackaging(
  tx: Transaction,
  order: LockedOrder,
  boxMarks: readonly string[],
  shipmentId: string,
): Promise<void> {
  const note = 'The boxes had already left with their earlier marks and label.';
  if (order.status !== 'confirmed') await voidPackaging(tx, order, 'unpack');
  await tx.db.update(boxes).set({ voidedAt: null }).where(matchAny(boxes.mark, boxMarks));
  await transitionOrder(tx, order, 'pack', { changes: { isBackordered: false }, note });
  await tx.db.update(shipments).set({ voidedAt: null }).where(eq(shipments.id, shipmentId));
  await transitionOrder(tx, order, 'store_label', { changes: READY_LABEL });
}
