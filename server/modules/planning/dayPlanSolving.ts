import { and, eq, sql, type SQL } from 'drizzle-orm';
import { keyBy, partition, sortBy } from 'es-toolkit';

import { hasPosition } from '@/domain/deliveries/checkIn';
import { validatePlannable } from '@/domain/deliveries/rules';
import { formatTimeOfDay } from '@/domain/deliveries/schedule';
import { getPlannedBoxCount, type UnassignedOrder } from '@/domain/planning/dayPlan';
import type { ServerContext } from '@/server/context';
import { getOnlyRow } from '@/server/db/statements';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { lockOrdersWithRoutes } from '@/server/modules/deliveries/locks';
import { insertRoute } from '@/server/modules/deliveries/routeLifecycle';
import { planOrders } from '@/server/modules/deliveries/stopPlanning';
import { locations } from '@/server/modules/locations/tables';
import { FLEET_SEARCH_LIMIT } from '@/server/solver/searchLimits';

import { dayPlanStatus } from './dayPlanQueries';
import { getFreeShifts, type TimeInterval } from './driverShifts';
import { listUnplannedOrders } from './orderQueries';
import { createSolverStop, DEPOT_NODE } from './solverStops';
import { dayPlans } from './tables';
import { getDurationMatrix } from './travelTimes';

const HEARTBEAT_INTERVAL_MS = 400;
const FIRST_STOP_NODE = 1;
/** The part of the progress that fetching a road matrix accounts for. */
const ROAD_MATRIX_FRACTION = 0.4;

type DayPlanRow = typeof dayPlans.$inferSelect;

interface Assignment {
  /** The stop order of each vehicle. */
  orderIdsByVehicle: string[][];
  shifts: TimeInterval[];
  reasonsByOrderId: Map<string | undefined, UnassignedOrder['reason']>;
  isEstimate: boolean;
}

function matchRunningPlan(id: string): SQL | undefined {
  return and(eq(dayPlans.id, id), eq(dayPlanStatus, 'running'));
}

async function assignOrders(
  context: ServerContext,
  { settings, orderIds }: DayPlanRow,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<Assignment> {
  const { db, adapters } = context;
  const depot = getOnlyRow(await db.select().from(locations).where(eq(locations.id, settings.locationId)));
  const { items } = await listUnplannedOrders(db, { ids: orderIds, pageSize: orderIds.length });
  const orders = items.filter(hasPosition);
  const matrix = await getDurationMatrix(context, [depot, ...orders], {
    signal,
    onProgress: (fraction) => onProgress(fraction * ROAD_MATRIX_FRACTION),
  });

  const shifts = await getFreeShifts(db, settings);
  const startFraction = matrix.isEstimate ? 0 : ROAD_MATRIX_FRACTION;
  const { routes, unassigned } = await adapters.workerPool.runTask(
    'planFleet',
    {
      matrix,
      vehicles: shifts.map((shift, index) => ({
        startNode: DEPOT_NODE,
        endNode: DEPOT_NODE,
        ...shift,
        capacityBoxes: settings.vehicles[index]?.capacityBoxes ?? Infinity,
      })),
      stops: orders.map((order, index) => ({
        ...createSolverStop(FIRST_STOP_NODE + index, order.deliveryWindow, settings.serviceMinutes),
        boxCount: getPlannedBoxCount(order),
      })),
      isBalanced: settings.isBalanced,
      limit: FLEET_SEARCH_LIMIT,
    },
    { signal, onProgress: (fraction) => onProgress(startFraction + fraction * (1 - startFraction)) },
  );

  const reasonsByOrderId: Assignment['reasonsByOrderId'] = new Map();
  for (const { node, reason } of unassigned) reasonsByOrderId.set(orders[node - FIRST_STOP_NODE]?.id, reason);
  for (const { id, lat } of items) if (lat === null) reasonsByOrderId.set(id, 'no_coordinates');
  return {
    orderIdsByVehicle: routes.map(({ visits }) =>
      visits.flatMap(({ node }) => orders[node - FIRST_STOP_NODE]?.id ?? []),
    ),
    shifts,
    reasonsByOrderId,
    isEstimate: matrix.isEstimate,
  };
}

/** Creates the drafts, without any order that was cancelled or planned during the search. */
async function saveAssignment(
  tx: Transaction,
  id: string,
  { orderIdsByVehicle, shifts, reasonsByOrderId, isEstimate }: Assignment,
): Promise<void> {
  const [plan] = await tx.db.select().from(dayPlans).where(matchRunningPlan(id)).for('update');
  if (!plan) return;
  const { vehicles, ...routeFields } = plan.settings;
  const [lostOrders, orders] = partition(
    await lockOrdersWithRoutes(tx, plan.orderIds),
    (order) => validatePlannable(order, order.openStop !== null) !== null,
  );
  const ordersById = keyBy(orders, (order) => order.id);

  const routeIds = [];
  for (const [index, { startS }] of shifts.entries()) {
    const routeOrders = orderIdsByVehicle[index]?.flatMap((orderId) => ordersById[orderId] ?? []) ?? [];
    if (routeOrders.length === 0) continue;
    const route = await insertRoute(tx, {
      ...routeFields,
      driverId: vehicles[index]?.driverId,
      startTime: formatTimeOfDay(startS),
    });
    await planOrders(tx, route, routeOrders);
    routeIds.push(route.id);
  }

  const unassigned = [...orders.filter((order) => !order.openStop), ...lostOrders].map(
    ({ id: orderId, number }) => ({
      orderId,
      number,
      reason: reasonsByOrderId.get(orderId) ?? 'not_plannable',
    }),
  );
  await tx.db
    .update(dayPlans)
    .set({
      status: 'proposed',
      progress: 1,
      routeIds,
      unassigned: sortBy(unassigned, ['reason', 'number']),
      isEstimate,
    })
    .where(eq(dayPlans.id, id));
}

/** Each heartbeat stores the progress, and detects a cancellation from any server instance. */
export async function solveDayPlan(context: ServerContext, id: string): Promise<void> {
  const { db, logger } = context;
  const [plan] = await db.select().from(dayPlans).where(matchRunningPlan(id));
  if (!plan) return;
  const cancellation = new AbortController();
  let progress = 0;

  async function sendHeartbeat(): Promise<void> {
    const { rowCount } = await db
      .update(dayPlans)
      .set({ progress, heartbeatAt: sql`now()` })
      .where(matchRunningPlan(id));
    if (rowCount === 0) cancellation.abort();
  }

  const timer = setInterval(() => {
    sendHeartbeat().catch((error: unknown) => logger.warn({ error }, 'day plan heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  try {
    const assignment = await assignOrders(context, plan, {
      signal: cancellation.signal,
      onProgress: (fraction) => (progress = fraction),
    }).finally(() => clearInterval(timer));
    await runTransaction(context, { actor: null }, (tx) => saveAssignment(tx, id, assignment));
  } catch (error) {
    if (cancellation.signal.aborted) return;
    logger.error({ error }, 'day plan failed');
    await db.update(dayPlans).set({ status: 'failed' }).where(matchRunningPlan(id));
  }
}
