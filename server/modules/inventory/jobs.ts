import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { expireSales } from './salesTotals';

export const inventoryJobHandlers = [
  handleJob(defineJob('expire_sales', z.unknown()), expireSales, { schedule: '43 * * * *' }),
];
