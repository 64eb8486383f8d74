import { z } from 'zod';

import { defineJob } from '@/server/jobs/job';

const connectionPayloadSchema = z.object({ connectionId: z.string() });

export const mapWaitingOrdersJob = defineJob(
  'map_waiting_orders',
  connectionPayloadSchema.extend({ actorId: z.string() }),
);
export const writeBackStockJob = defineJob('write_back_stock', connectionPayloadSchema);
