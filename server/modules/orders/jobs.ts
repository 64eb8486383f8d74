import { runTransaction } from '@/server/db/transaction';
import { handleJob } from '@/server/jobs/job';
import { fillBackordersJob } from '@/server/modules/inventory/ledger';

import { createLabelJob, isAwaitingOwnLabel, storeLabel } from './labels';
import { lockOrder } from './lockedOrders';
import { fillBackorders } from './reservations';

export const orderJobHandlers = [
  handleJob(createLabelJob, (context, { orderId }) =>
    runTransaction(context, { actor: null }, async (tx) => {
      const order = await lockOrder(tx, orderId);
      if (isAwaitingOwnLabel(order)) await storeLabel(tx, order);
    }),
  ),
  handleJob(fillBackordersJob, (context, { locationId, productIds }) =>
    runTransaction(context, { actor: null }, (tx) => fillBackorders(tx, locationId, productIds)),
  ),
];
