import { count, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { hasPermission } from '@/domain/auth/permissions';
import { getBusinessDate } from '@/domain/company/businessDay';
import { getFigureFilters, getTodayFilters } from '@/domain/dashboard/listFilters';
import { orderFigureSchema, type Dashboard, type OrderFigure } from '@/domain/dashboard/schemas';
import { orderStatusSchema, type OrderStatus } from '@/domain/orders/transitions';
import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { getCompany } from '@/server/modules/company/queries';
import { countOpenIncidents } from '@/server/modules/incidents/queries';
import { countLowStockProducts } from '@/server/modules/inventory/listQueries';
import { matchOrderFilters } from '@/server/modules/orders/listQueries';
import { orders } from '@/server/modules/orders/tables';

import { getTraffic } from './traffic';
import { getWeather } from './weather';

type Scope = Pick<Dashboard, 'date' | 'locationId'>;

async function countTodayOrders(db: Database, scope: Scope): Promise<Record<OrderStatus, number>> {
  const rows = await db
    .select({ status: orders.status, orderCount: count() })
    .from(orders)
    // Listing the statuses lets an index with `status` before `created_at` skip the earlier days.
    .where(matchOrderFilters({ ...getTodayFilters(scope), status: orderStatusSchema.options }))
    .groupBy(orders.status);
  return mapValues(
    orderStatusSchema.enum,
    (status) => rows.find((row) => row.status === status)?.orderCount ?? 0,
  );
}

async function countOrderFigures(db: Database, scope: Scope): Promise<Record<OrderFigure, number>> {
  const columns = orderFigureSchema.options.map((figure) => {
    const condition = matchOrderFilters(getFigureFilters(scope, figure));
    return sql`(select count(*)::int from ${orders} where ${condition}) as ${sql.identifier(figure)}`;
  });
  const { rows } = await db.execute<Record<OrderFigure, number>>(sql`select ${sql.join(columns, sql`, `)}`);
  return getOnlyRow(rows);
}

/** Reads only the database: jobs store the weather and the traffic factors. */
export async function getDashboard(db: Database, user: User, locationId: string | null): Promise<Dashboard> {
  const { timeZone } = await getCompany(db);
  const scope = { date: getBusinessDate(Date.now(), timeZone), locationId };
  const canReadOrders = hasPermission(user.role, 'orders.read');
  const [todayOrderCounts, orderCounts, lowStockCount, openIncidentCount, weather, traffic] =
    await Promise.all([
      canReadOrders ? countTodayOrders(db, scope) : null,
      canReadOrders ? countOrderFigures(db, scope) : null,
      hasPermission(user.role, 'inventory.read') ? countLowStockProducts(db, locationId) : null,
      hasPermission(user.role, 'incidents.manage') ? countOpenIncidents(db, user) : null,
      getWeather(db, user.homeLocationId ?? locationId),
      getTraffic(db, user, { ...scope, timeZone }),
    ]);
  return { ...scope, todayOrderCounts, orderCounts, lowStockCount, openIncidentCount, weather, ...traffic };
}
