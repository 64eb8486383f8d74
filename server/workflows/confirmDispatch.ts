import type { ConfirmDispatch } from '@/domain/dispatch/schemas';
import type { Transaction } from '@/server/db/transaction';
import { enqueueJob } from '@/server/jobs/job';
import { lockOrderWithRoute } from '@/server/modules/deliveries/locks';
import { deriveDeliveryStatus } from '@/server/modules/deliveries/orderStops';
import { dispatchOrder, type DispatchOptions } from '@/server/modules/dispatch/service';
import { applyEarlySignatureJob } from '@/server/modules/incidents/rejectedCommands';

export async function confirmDispatch(
  tx: Transaction,
  command: ConfirmDispatch,
  options: DispatchOptions = {},
): Promise<void> {
  const order = await lockOrderWithRoute(tx, command.orderId);
  await dispatchOrder(tx, order, command, options);
  await deriveDeliveryStatus(tx, order);
  if (order.openStop?.status === 'arrived')
    enqueueJob(tx, applyEarlySignatureJob, { orderId: order.id }, { isImmediate: true });
}
