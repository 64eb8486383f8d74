import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { RequestLabel } from '@/domain/orders/requests';
import { isAwaitingOwnLabel } from '@/domain/orders/rules';
import { validateTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { createInputError, type ProblemError } from '@/server/http/problems';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { matchScannedProducts } from '@/server/modules/inventory/queries';
import { raiseNotifications } from '@/server/modules/notifications/service';

import {
  recordOrderEvent,
  recordOrderEvents,
  transitionOrder,
  transitionOrders,
  type LockedOrder,
} from './lockedOrders';
import { voidPackaging } from './packing';
import { assertNoRefusal, partitionByRule, type Refusals } from './refusals';
import { boxes, shipments } from './tables';

export const createLabelsJob = defineJob('create_labels', z.object({ orderIds: z.array(z.string()) }));

export type OrderLabel = RequestLabel & { order: LockedOrder; trackingNo: string };

const READY_LABEL = { labelStatus: 'ready', labelError: null } as const;

/** Returns the next `count` of the company's own tracking numbers. */
export async function allocateTrackingNos(db: Database, count: number): Promise<string[]> {
  const { rows } = await db.execute<{ trackingNo: string }>(
    sql`select ${shipments.trackingNo.default} as "trackingNo" from generate_series(1, ${count}::int)`,
  );
  return rows.map((row) => row.trackingNo);
}

export async function storeLabels(tx: Transaction, labels: readonly OrderLabel[]): Promise<void> {
  const orders = labels.map((label) => label.order);
  await transitionOrders(tx, orders, 'store_label', { changes: READY_LABEL });
  insertRows(
    tx,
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

function enqueueOwnLabels(tx: Transaction, orders: readonly LockedOrder[]): void {
  const orderIds = orders.filter(isAwaitingOwnLabel).map((order) => order.id);
  if (orderIds.length > 0) enqueueJob(tx, createLabelsJob, { orderIds });
}

/** Leaves each label pending: a carrier's label waits for a person, and any other for a job. */
export async function requestLabels(tx: Transaction, orders: readonly LockedOrder[]): Promise<Refusals> {
  const { validOrders, refusals } = partitionByRule(orders, (order) =>
    validateTransition(order, 'store_label'),
  );
  const requestedOrders = validOrders.filter((order) => order.labelStatus !== 'pending');
  await recordOrderEvents(tx, requestedOrders, 'request_label', {
    changes: { labelStatus: 'pending', labelError: null },
  });
  for (const order of requestedOrders) {
    if (order.fulfillmentMethod === 'carrier') await notifyPendingLabel(tx, order, 'pending');
  }
  enqueueOwnLabels(tx, validOrders);
  return refusals;
}

export function attachCarrierLabels(tx: Transaction, labels: readonly OrderLabel[]): Promise<void> {
  return storeLabels(
    tx,
    labels.map((label) => ({ ...label, trackingNo: parseCarrierTrackingNo(label.trackingNo) })),
  );
}

/** Attaches a bought label if `request` has a `trackingNo`, and otherwise leaves the label pending. */
export async function requestLabel(
  tx: Transaction,
  order: LockedOrder,
  { trackingNo, carrierId }: RequestLabel,
): Promise<void> {
  if (trackingNo) await attachCarrierLabels(tx, [{ order, trackingNo, carrierId }]);
  else assertNoRefusal(await requestLabels(tx, [order]));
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
