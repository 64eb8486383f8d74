import { compact } from 'es-toolkit';

import { getPosition } from '@/domain/deliveries/checkIn';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { estimateMatrix } from '@/domain/planning/estimates';
import type { Position } from '@/domain/planning/travel';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ServiceError } from '@/server/integrations/selfHosted/client';
import type { RoadEngine } from '@/server/integrations/valhalla/roadEngine';
import { lockRoutesAndOrders } from '@/server/modules/deliveries/locks';
import { refreshRoute } from '@/server/modules/deliveries/refresh';
import { findRoute } from '@/server/modules/deliveries/routeQueries';
import { getLegs, saveRoadLegs } from '@/server/modules/positions/legs';
import { getEstimateSettings } from '@/server/modules/positions/queries';
import type { DurationMatrix } from '@/server/solver/problem';

/** Returns null when no engine is configured, or it fails or times out. */
async function callRoadEngine<Reply>(
  { adapters: { roadEngine }, logger }: ServerContext,
  sendRequest: (engine: RoadEngine) => Promise<Reply>,
): Promise<Reply | null> {
  try {
    return roadEngine && (await sendRequest(roadEngine));
  } catch (error) {
    const isTimeout = error instanceof DOMException && error.name === 'TimeoutError';
    if (!isTimeout && !(error instanceof ServiceError)) throw error;
    logger.warn({ error }, 'road engine failed; using estimates');
    return null;
  }
}

/** Returns road times, or estimates if the engine is unavailable or its map lacks `positions[0]`, the depot. */
export async function getDurationMatrix(
  context: ServerContext,
  positions: Position[],
  options: Parameters<RoadEngine['fetchMatrix']>[1],
): Promise<DurationMatrix & { isEstimate: boolean }> {
  const roadMatrix = await callRoadEngine(context, (engine) => engine.fetchMatrix(positions, options));
  const isEstimate = !roadMatrix || roadMatrix.offMapNodes.includes(0);
  const { nodeCount, durationsS } = isEstimate
    ? estimateMatrix(positions, await getEstimateSettings(context.db))
    : roadMatrix;
  return { nodeCount, durationsS, isEstimate };
}

function getRoundTrip({ location, stops }: Pick<DeliveryRoute, 'location' | 'stops'>): Position[] {
  return [location, ...compact(stops.map(getPosition)), location];
}

/** Caches the road legs of a stop order that is about to be saved, if the engine is available. */
export async function prefetchRoadLegs(
  context: ServerContext,
  route: DeliveryRoute,
  signal: AbortSignal,
): Promise<void> {
  const positions = getRoundTrip(route);
  const legs = await callRoadEngine(context, (engine) => engine.fetchLegs(positions, { signal }));
  if (legs) await saveRoadLegs(context.db, positions, legs);
}

/** Replaces a route's estimated legs by road legs. Throws while the engine is down, so that the job is retried. */
export async function applyRoadLegs(context: ServerContext, routeId: string): Promise<void> {
  const { db, adapters } = context;
  const route = adapters.roadEngine && (await findRoute(db, routeId));
  if (!adapters.roadEngine || !route?.isEstimate) return;
  const positions = getRoundTrip(route);
  const newLegCount = await saveRoadLegs(db, positions, await adapters.roadEngine.fetchLegs(positions));
  // A leg without a road stays an estimate, and refreshing the route again would enqueue this job forever.
  if (newLegCount === 0 && (await getLegs(db, positions)).some((leg) => leg.isEstimate)) return;
  await runTransaction(context, { actor: null }, async (tx) => {
    const lockedRoute = (await lockRoutesAndOrders(tx, [routeId], [])).routesById[routeId];
    if (lockedRoute) await refreshRoute(tx, lockedRoute);
  });
}
