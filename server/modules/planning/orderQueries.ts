import { and, eq, sql } from 'drizzle-orm';

import { PLANNABLE_STATUSES } from '@/domain/deliveries/rules';
import { MAX_PLANNING_ORDER_COUNT, type UnplannedOrderQuery } from '@/domain/planning/requests';
import type { UnplannedOrder, UnplannedOrderList } from '@/domain/planning/schemas';
import { matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import { selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { isOpenStopRow } from '@/server/modules/deliveries/stopQueries';
import { effectiveDueDate, orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

const customerName = sql`(select name from customers where id = orders.customer_id)`;

const searchText = sql`concat_ws(' ', ${orders.searchText},
  ${normalizeText(sql`concat_ws(' ', ${orders.shipName}, ${orders.shipAddress})`)},
  (select search_name from customers where id = orders.customer_id))`;

const orderObject = selectJsonObject({
  ...orderPositionColumns,
  id: orders.id,
  number: orders.number,
  status: orders.status,
  locationId: orders.fulfillmentLocationId,
  customerName: sql<string>`coalesce(${orders.shipName}, ${customerName})`,
  address: orders.shipAddress,
  dueDate: orders.dueDate,
  deliveryWindow: orders.deliveryWindow,
  boxCount: sql<number>`case when orders.status = 'confirmed' then 0
    else (select count(*) from boxes where order_id = orders.id and voided_at is null) end`,
  failedStopCount: sql<number>`(select count(*) from stops where order_id = orders.id and stops.status = 'failed')`,
});

export async function listUnplannedOrders(
  db: Database,
  { search, locationId, ids }: UnplannedOrderQuery & { ids?: readonly string[] },
): Promise<UnplannedOrderList> {
  const searchCondition = matchSearchTerm(sql`text`, search);
  const condition = and(
    eq(orders.fulfillmentMethod, 'own_delivery'),
    matchFilter(orders.status, PLANNABLE_STATUSES),
    matchFilter(orders.fulfillmentLocationId, locationId),
    matchFilter(orders.id, ids),
    // `offset 0` builds the text once for all words.
    searchCondition &&
      sql`(select ${searchCondition} from (select ${searchText} as text offset 0) as searched)`,
    sql`not exists (select from stops where order_id = orders.id and ${isOpenStopRow})`,
  );
  const sortOrder = sql`${effectiveDueDate}, created_at, id`;
  const { rows } = await db.execute<{ item: UnplannedOrder; totalCount: number }>(sql`
    select ${orderObject} as item, total_count as "totalCount"
    from (
      select *, (count(*) over ())::int as total_count from orders where ${condition}
      order by ${sortOrder} limit ${MAX_PLANNING_ORDER_COUNT}
    ) as orders
    left join ${addressPositions} on ${isSavedPositionOfOrder}
    order by ${sortOrder}`);
  return { items: rows.map((row) => row.item), totalCount: rows[0]?.totalCount ?? 0 };
}
