import { and, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import { defineJob, handleJob } from '@/server/jobs/job';

import { addressPositions, roadLegs } from './tables';

/** Maps change, so road legs and addresses without a match are requested again after 30 days. */
async function pruneMapCaches({ db }: ServerContext): Promise<void> {
  const cutoff = sql`now() - interval '30 days'`;
  await db.delete(roadLegs).where(lt(roadLegs.savedAt, cutoff));
  await db
    .delete(addressPositions)
    .where(and(isNull(addressPositions.lat), lt(addressPositions.savedAt, cutoff)));
}

export const positionJobHandlers = [
  handleJob(defineJob('prune_map_caches', z.unknown()), pruneMapCaches, { schedule: '20 2 * * *' }),
];
