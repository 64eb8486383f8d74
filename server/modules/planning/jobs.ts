import { runTransaction } from '@/server/db/transaction';
import { handleJob } from '@/server/jobs/job';
import { applyPositionsJob, fetchRoadLegsJob, geocodeAddressesJob } from '@/server/modules/positions/service';

import { solveDayPlanJob } from './dayPlans';
import { solveDayPlan } from './dayPlanSolving';
import { applyAddressPositions, geocodeAddresses } from './orderPositions';
import { applyRoadLegs } from './travelTimes';

export const planningJobHandlers = [
  handleJob(solveDayPlanJob, (context, { id }) => solveDayPlan(context, id)),
  handleJob(fetchRoadLegsJob, (context, { routeId }) => applyRoadLegs(context, routeId)),
  handleJob(geocodeAddressesJob, geocodeAddresses, { schedule: '* * * * *' }),
  handleJob(applyPositionsJob, (context, { addressKeys }) =>
    runTransaction(context, { actor: null }, (tx) => applyAddressPositions(tx, addressKeys)),
  ),
];
