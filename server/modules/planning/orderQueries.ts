import { and, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import {
  MAX_OVERVIEW_MARKER_COUNT,
  MAX_PLANNING_ORDER_COUNT,
  type OrderMarkerQuery,
  type UnplannedOrderQuery,
} from '@/domain/planning/requests';
import type { OrderMarkerList, UnplannedOrder } from '@/domain/planning/schemas';
import { matchFilter, matchSearchTerm } from '@/server/db/conditions';
import { formatInstant, selectJsonObject, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { isOpenStopRow } from '@/server/modules/deliveries/stopQueries';
import { effectiveDueDate, orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

const customerName = sql`(select name from customers where id = orders.customer_id)`;

const searchTexts = [
  orders.searchText,
  sql`coalesce((select search_name from customers where id = customer_id and is_renamed), customer_search_name)`,
];

const markerFields = {
  id: orders.id,
  number: orders.number,
  locationId: orders.fulfillmentLocationId,
  address: orders.shipAddress,
  lat: orderPositionColumns.lat,
  lng: orderPositionColumns.lng,
  dueDate: orders.dueDate,
};

const markerObject = selectJsonObject({ ...markerFields, boxCount: sql<number>`box_count` });

const orderObject = selectJsonObject({
  ...markerFields,
  isPositionApproximate: orderPositionColumns.isPositionApproximate,
  boxCount: sql<number>`(select box_count from plannable_orders where id = orders.id)`,
  status: orders.status,
  customerName: sql<string>`coalesce(${orders.shipName}, ${customerName})`,
  deliveryWindow: orders.deliveryWindow,
  failedStopCount: sql<number>`(select count(*) from stops where order_id = orders.id and stops.status = 'failed')`,
});

const positionJoin = sql`left join ${addressPositions} on ${isSavedPositionOfOrder}`;

const urgencyOrder = sql`${effectiveDueDate}, created_at, id`;

/** Selects rows of `plannable_orders`, whose columns are named as those of `orders`. */
function selectUnplannedOrders({ search, locationId, ids }: OrderMarkerQuery): SQL {
  const condition = and(
    matchFilter(orders.fulfillmentLocationId, locationId),
    matchFilter(orders.id, ids),
    matchSearchTerm(searchTexts, search),
    sql`not exists (select from stops where order_id = orders.id and ${isOpenStopRow})`,
  );
  return sql`select * from plannable_orders as orders where ${condition}`;
}

export async function listUnplannedOrders(
  db: Database,
  query: UnplannedOrderQuery & OrderMarkerQuery,
): Promise<Page<UnplannedOrder>> {
  const columns = { dueDate: orders.dueDate, createdAt: orders.createdAt, id: orders.id };
  const { items, nextCursor } = await selectPage(query, { columns, direction: 'asc' }, async (page) => {
    // The innermost query replaces `due_date` with `effectiveDueDate`, which the cursor holds.
    const { rows } = await db.execute<Record<keyof typeof columns, string> & { item: UnplannedOrder }>(sql`
      select ${orderObject} as item,
        ${effectiveDueDate}::text as "dueDate", ${formatInstant(orders.createdAt)} as "createdAt", id
      from orders ${positionJoin}
      where id = any(array(
        select id from (
          select ${effectiveDueDate} as due_date, created_at, id from (${selectUnplannedOrders(query)}) as orders
        ) as orders
        where ${page.cursorCondition ?? sql`true`} order by ${sql.join(page.orderBy, sql`, `)} limit ${page.limit}))
      order by ${urgencyOrder}`);
    return rows;
  });
  return { items: items.map((row) => row.item), nextCursor };
}

export async function listUnplannedOrderMarkers(
  db: Database,
  query: OrderMarkerQuery,
): Promise<OrderMarkerList> {
  const matches = selectUnplannedOrders(query);
  const { rows } = await db.execute<OrderMarkerList>(sql`
    with counts as (
      select fulfillment_location_id as "locationId", count(*) as "orderCount" from (${matches}) as orders group by 1
    )
    select coalesce(sum("orderCount"), 0)::int as "totalCount",
      ${selectJsonRows(sql`table counts order by 1`)} as "locationCounts",
      case when count(*) = 1 or sum("orderCount") <= ${MAX_OVERVIEW_MARKER_COUNT} then to_json(array(
        select ${markerObject} from (${matches}) as orders ${positionJoin}
        order by ${urgencyOrder} limit ${MAX_PLANNING_ORDER_COUNT}
      )) else '[]' end as items
    from counts`);
  return getOnlyRow(rows);
}
