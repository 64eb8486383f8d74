import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pick, sortBy } from 'es-toolkit';

import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { DayPlan } from '@/domain/planning/dayPlan';
import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { requireRecord } from '@/server/http/problems';
import { listRoutes } from '@/server/modules/deliveries/routeQueries';

import { dayPlans } from './tables';

interface Reader {
  db: Database;
  actor: User;
}

/** A running plan without a recent heartbeat has lost its server instance. */
export const dayPlanStatus = sql<DayPlan['status']>`case
  when ${dayPlans.status} = 'running' and ${dayPlans.heartbeatAt} < now() - interval '2 minutes' then 'failed'
  else ${dayPlans.status} end`;

async function findNewestDayPlan({ db, actor }: Reader, condition: SQL): Promise<DayPlan | null> {
  const [row] = await db
    .select({
      ...pick(getTableColumns(dayPlans), [
        'id',
        'progress',
        'settings',
        'isEstimate',
        'unassigned',
        'routeIds',
      ]),
      status: dayPlanStatus,
      orderCount: sql<number>`cardinality(${dayPlans.orderIds})`,
    })
    .from(dayPlans)
    .where(condition)
    .orderBy(desc(dayPlans.createdAt))
    .limit(1);
  if (!row) return null;
  const { routeIds: ids, ...plan } = row;
  const routes = ids.length > 0 ? (await listRoutes(db, actor, { ids, pageSize: MAX_PAGE_SIZE })).items : [];
  return { ...plan, routes: sortBy(routes, ['driverName']) };
}

export async function getDayPlan(reader: Reader, id: string): Promise<DayPlan> {
  return requireRecord(await findNewestDayPlan(reader, eq(dayPlans.id, id)), 'day plan', id);
}

export function findLatestDayPlan(reader: Reader): Promise<DayPlan | null> {
  return findNewestDayPlan(reader, eq(dayPlans.createdBy, reader.actor.id));
}
