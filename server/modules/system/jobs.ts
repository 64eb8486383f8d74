import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { idempotencyKeys } from './tables';

export const systemJobHandlers = [
  handleJob(
    defineJob('prune_idempotency_keys', z.unknown()),
    async ({ db }) => {
      await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, sql`now() - interval '90 days'`));
    },
    { schedule: '17 3 * * *' },
  ),
];
