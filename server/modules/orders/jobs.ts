import { runTransaction } from '@/server/db/transaction';
import { handleJob } from '@/server/jobs/job';
import { fillBackordersJob } from '@/server/modules/inventory/ledger';

import { fillBackorders } from './reservations';

export const orderJobHandlers = [
  handleJob(fillBackordersJob, (context, { locationId, productIds }) =>
    runTransaction(context, { actor: null }, (tx) => fillBackorders(tx, locationId, productIds)),
  ),
];
