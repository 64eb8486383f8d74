import { z } from 'zod';

import { runTransaction } from '@/server/db/transaction';
import { defineJob, handleJob } from '@/server/jobs/job';
import { fillBackordersJob } from '@/server/modules/inventory/ledger';

import { deliverOverdueShipments } from './autoDelivery';
import { fillBackorders } from './reservations';

export const orderJobHandlers = [
  handleJob(fillBackordersJob, (context, { locationId, productIds }) =>
    runTransaction(context, { actor: null }, (tx) => fillBackorders(tx, locationId, productIds)),
  ),
  handleJob(defineJob('auto_deliver_orders', z.unknown()), deliverOverdueShipments, {
    schedule: '7 * * * *',
  }),
];
