import { lt } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { deleteExpiredSessions } from './sessions';
import { rateLimits } from './tables';

export const authJobHandlers = [
  handleJob(
    defineJob('prune_sessions', z.unknown()),
    async ({ db }) => {
      await deleteExpiredSessions(db);
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
    { schedule: '23 * * * *' },
  ),
];
