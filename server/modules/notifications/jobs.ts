import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { notifications } from './tables';

export const notificationJobHandlers = [
  handleJob(
    defineJob('prune_notifications', z.unknown()),
    async ({ db }) => {
      await db.delete(notifications).where(lt(notifications.createdAt, sql`now() - interval '30 days'`));
    },
    { schedule: '37 3 * * *' },
  ),
];
