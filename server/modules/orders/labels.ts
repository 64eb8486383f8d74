import { z } from 'zod';

import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import type { RequestLabel } from '@/domain/orders/requests';
import { validateTransition } from '@/domain/orders/transitions';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { recordOrderEvent, transitionOrder, type LockedOrder } from './lockedOrders';
import { shipments } from './tables';

export const createLabelJob = defineJob('create_label', z.object({ orderId: z.string() }));

/** Creates the shipment. Without `trackingNo`, it gets the next of the company's own tracking numbers. */
export async function storeLabel(
  tx: Transaction,
  order: LockedOrder,
  { trackingNo, carrierId }: RequestLabel = {},
): Promise<void> {
  await transitionOrder(tx, order, 'store_label', { changes: { labelStatus: 'ready', labelError: null } });
  await tx.db
    .insert(shipments)
    .values({ orderId: order.id, carrierId, trackingNo: trackingNo && normalizeTrackingNo(trackingNo) });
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
  if (request.trackingNo) return storeLabel(tx, order, request);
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
