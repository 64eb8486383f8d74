import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { CreateDayPlan, DayPlan } from '@/domain/planning/dayPlan';
import { matchAny } from '@/server/db/conditions';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { createUnknownReferenceError, ProblemError, requireRecord } from '@/server/http/problems';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { lockRoutesAndOrders, type LockedRoute } from '@/server/modules/deliveries/locks';
import { discardRoute, listOpenOrderIds, publishRoute } from '@/server/modules/deliveries/routeLifecycle';
import { filterDriverIds } from '@/server/modules/deliveries/routeQueries';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';

import { dayPlans } from './tables';

export const solveDayPlanJob = defineJob('solve_day_plan', z.object({ id: z.string() }));

async function assertReferences(
  { db }: Transaction,
  { locationId, vehicles, orderIds }: CreateDayPlan,
): Promise<void> {
  if ((await db.$count(locations, eq(locations.id, locationId))) === 0)
    throw createUnknownReferenceError('locationId', locationId);
  const driverIds = await filterDriverIds(
    db,
    vehicles.map((vehicle) => vehicle.driverId),
  );
  for (const [index, { driverId }] of vehicles.entries()) {
    if (!driverIds.includes(driverId))
      throw createUnknownReferenceError(`vehicles.${index}.driverId`, driverId);
  }
  const rows = await db.select({ id: orders.id }).from(orders).where(matchAny(orders.id, orderIds));
  const knownIds = new Set(rows.map((row) => row.id));
  for (const [index, id] of orderIds.entries()) {
    if (!knownIds.has(id)) throw createUnknownReferenceError(`orderIds.${index}`, id);
  }
}

/** Returns the new plan's id. */
export async function createDayPlan(tx: UserTransaction, request: CreateDayPlan): Promise<string> {
  await assertReferences(tx, request);
  const { orderIds, ...settings } = request;
  const { id } = getOnlyRow(
    await tx.db
      .insert(dayPlans)
      .values({ settings, orderIds, createdBy: tx.actor.id })
      .returning({ id: dayPlans.id }),
  );
  enqueueJob(tx, solveDayPlanJob, { id });
  return id;
}

/** Changes a plan's status, and returns those of its routes that are still drafts, locked. */
async function transitionDayPlan(
  tx: Transaction,
  id: string,
  { from, to }: { from: readonly DayPlan['status'][]; to: DayPlan['status'] },
): Promise<LockedRoute[]> {
  const [row] = await tx.db.select().from(dayPlans).where(eq(dayPlans.id, id)).for('update');
  const { status, routeIds, orderIds } = requireRecord(row, 'day plan', id);
  if (!from.includes(status)) {
    throw new ProblemError({
      code: 'day_plan_closed',
      detail: `day plan ${id} has status ${status}; expected ${from.join(' or ')}`,
    });
  }
  await tx.db.update(dayPlans).set({ status: to }).where(eq(dayPlans.id, id));
  if (routeIds.length === 0) return [];
  const { routesById } = await lockRoutesAndOrders(tx, routeIds, orderIds);
  return compact(routeIds.map((routeId) => routesById[routeId])).filter((route) => route.status === 'draft');
}

export async function cancelDayPlan(tx: Transaction, id: string): Promise<void> {
  const drafts = await transitionDayPlan(tx, id, {
    from: ['running', 'proposed', 'failed'],
    to: 'cancelled',
  });
  for (const draft of drafts) await discardRoute(tx, draft);
}

/** Publishes the plan's drafts, and discards any that lost all their stops during the review. */
export async function publishDayPlan(tx: Transaction, id: string): Promise<void> {
  for (const draft of await transitionDayPlan(tx, id, { from: ['proposed'], to: 'published' })) {
    const hasStops = (await listOpenOrderIds(tx, draft)).length > 0;
    await (hasStops ? publishRoute(tx, draft) : discardRoute(tx, draft));
  }
}
