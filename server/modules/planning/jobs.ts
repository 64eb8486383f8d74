import { and, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { defineJob, handleJob } from '@/server/jobs/job';
import { applyPositionsJob, fetchRoadLegsJob, geocodeAddressesJob } from '@/server/modules/positions/service';
import { addressPositions, roadLegs } from '@/server/modules/positions/tables';

import { solveDayPlanJob } from './dayPlans';
import { solveDayPlan } from './dayPlanSolving';
import { applyAddressPositions, geocodeAddresses } from './orderPositions';
import { applyRoadLegs } from './travelTimes';

/** Maps change, so road legs and addresses without a match are requested again after 30 days. */
async function pruneMapCaches({ db }: ServerContext): Promise<void> {
  const cutoff = sql`now() - interval '30 days'`;
  await db.delete(roadLegs).where(lt(roadLegs.savedAt, cutoff));
  await db
    .delete(addressPositions)
    .where(and(isNull(addressPositions.lat), lt(addressPositions.savedAt, cutoff)));
}

export const planningJobHandlers = [
  handleJob(solveDayPlanJob, (context, { id }) => solveDayPlan(context, id)),
  handleJob(fetchRoadLegsJob, (context, { routeId }) => applyRoadLegs(context, routeId)),
  handleJob(geocodeAddressesJob, geocodeAddresses, { schedule: '* * * * *' }),
  handleJob(applyPositionsJob, (context, { addressKeys }) =>
    runTransaction(context, { actor: null }, (tx) => applyAddressPositions(tx, addressKeys)),
  ),
  handleJob(defineJob('prune_map_caches', z.unknown()), pruneMapCaches, { schedule: '20 2 * * *' }),
];
