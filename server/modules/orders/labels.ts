import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { RequestLabel } from '@/domain/orders/requests';
import { validateTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { getOnlyRow, insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, createInputError } from '@/server/http/problems';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { recordOrderEvent, transitionOrder, type LockedOrder } from './lockedOrders';
import { voidPackaging } from './packing';
import { boxes, shipments } from './tables';

export const createLabelJob = defineJob('create_label', z.object({ orderId: z.string() }));

const READY_LABEL = { labelStatus: 'ready', labelError: null } as const;

/** Returns the next of the company's own tracking numbers. */
export async function allocateTrackingNo(db: Database): Promise<string> {
  const { rows } = await db.execute<{ trackingNo: string }>(
    sql`select ${shipments.trackingNo.default} as "trackingNo"`,
  );
  return getOnlyRow(rows).trackingNo;
}

export async function storeLabel(
  tx: Transaction,
  order: LockedOrder,
  { trackingNo, carrierId }: RequestLabel & { trackingNo: string },
): Promise<void> {
  await transitionOrder(tx, order, 'store_label', { changes: READY_LABEL });
  await insertRows(tx.db, shipments, [{ orderId: order.id, carrierId, trackingNo }]);
}

/** Refuses the company's own codes, since a box mark is often next to the label that was meant. */
function parseCarrierTrackingNo(text: string): string {
  const trackingNo = normalizeTrackingNo(text);
  if (trackingNo !== '' && !getOwnCodeType(trackingNo)) return trackingNo;
  throw createInputError([
    { field: 'trackingNo', code: 'not_carrier_label', detail: `${text} is not a carrier's tracking number` },
  ]);
}

function notifyPendingLabel(
  tx: Transaction,
  order: LockedOrder,
  labelStatus: 'pending' | 'failed',
): Promise<void> {
  const { id: orderId, number: orderNumber, fulfillmentLocationId: locationId } = order;
  return raiseNotifications(tx, [{ type: 'pending_label', orderId, orderNumber, locationId, labelStatus }]);
}

/** Attaches a bought label, or leaves the label pending for a person (carrier) or a job (other methods). */
export async function requestLabel(
  tx: Transaction,
  order: LockedOrder,
  request: RequestLabel,
): Promise<void> {
  assertNoViolation(validateTransition(order, 'store_label'));
  if (request.trackingNo) {
    return storeLabel(tx, order, { ...request, trackingNo: parseCarrierTrackingNo(request.trackingNo) });
  }
  if (order.labelStatus === 'pending') return;

  await recordOrderEvent(tx, order, 'request_label', {
    changes: { labelStatus: 'pending', labelError: null },
  });
  if (order.fulfillmentMethod === 'carrier') await notifyPendingLabel(tx, order, 'pending');
  else await enqueueJob(tx, createLabelJob, { orderId: order.id });
}

export async function failLabel(tx: Transaction, order: LockedOrder, labelError: string): Promise<void> {
  await recordOrderEvent(tx, order, 'fail_label', { changes: { labelStatus: 'failed', labelError } });
  await notifyPendingLabel(tx, order, 'failed');
}

export function isAwaitingOwnLabel(order: LockedOrder): boolean {
  return order.labelStatus === 'pending' && order.fulfillmentMethod !== 'carrier';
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
