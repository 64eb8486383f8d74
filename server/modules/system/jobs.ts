import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { idempotencyKeys } from './tables';

export const systemJobHandlers = [
  // graphile-worker itself keeps the jobs of a killed instance locked for four hours.
  handleJob(
    defineJob('unlock_abandoned_jobs', z.unknown()),
    async ({ db }) => {
      await db.execute(sql`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs
          where locked_at < now() - interval '5 minutes' or pg_try_advisory_xact_lock(hashtext(locked_by))))`);
    },
    { schedule: '* * * * *' },
  ),
  handleJob(
    defineJob('prune_idempotency_keys', z.unknown()),
    async ({ db }) => {
      await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, sql`now() - interval '90 days'`));
    },
    { schedule: '17 3 * * *' },
  ),
];
