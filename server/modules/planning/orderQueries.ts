import { and, eq, sql } from 'drizzle-orm';

import { PLANNABLE_STATUSES } from '@/domain/deliveries/rules';
import { MAX_PLANNING_ORDER_COUNT, type UnplannedOrderQuery } from '@/domain/planning/requests';
import type { UnplannedOrderList } from '@/domain/planning/schemas';
import { matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { customers } from '@/server/modules/customers/tables';
import { isOpenStopRow } from '@/server/modules/deliveries/stopQueries';
import { orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

const searchText = normalizeText(
  sql`concat_ws(' ', ${orders.searchText}, ${orders.shipName}, ${customers.name}, ${orders.shipAddress})`,
);

export async function listUnplannedOrders(
  db: Database,
  { search, locationId, ids }: UnplannedOrderQuery & { ids?: readonly string[] },
): Promise<UnplannedOrderList> {
  const rows = await db
    .select({
      ...orderPositionColumns,
      id: orders.id,
      number: orders.number,
      status: orders.status,
      locationId: orders.fulfillmentLocationId,
      customerName: sql<string>`coalesce(${orders.shipName}, ${customers.name})`,
      address: orders.shipAddress,
      dueDate: orders.dueDate,
      deliveryWindow: orders.deliveryWindow,
      boxCount: sql<number>`(select count(*)::int from boxes where order_id = orders.id and voided_at is null)`,
      failedStopCount: sql<number>`(
        select count(*)::int from stops where order_id = orders.id and stops.status = 'failed')`,
      totalCount: sql<number>`(count(*) over ())::int`,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(addressPositions, isSavedPositionOfOrder)
    .where(
      and(
        eq(orders.fulfillmentMethod, 'own_delivery'),
        matchFilter(orders.status, PLANNABLE_STATUSES),
        matchFilter(orders.fulfillmentLocationId, locationId),
        matchFilter(orders.id, ids),
        matchSearchTerm(searchText, search),
        sql`not exists (select from stops where order_id = orders.id and ${isOpenStopRow})`,
      ),
    )
    .orderBy(sql`coalesce(${orders.dueDate}, ${orders.createdAt}::date)`, orders.createdAt, orders.id)
    .limit(MAX_PLANNING_ORDER_COUNT);
  return { items: rows.map(({ totalCount, ...order }) => order), totalCount: rows[0]?.totalCount ?? 0 };
}
