import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { PLANNABLE_STATUSES } from '@/domain/deliveries/rules';
import {
  MAX_PLANNING_ORDER_COUNT,
  type UnplannedOrderFilters,
  type UnplannedOrderQuery,
} from '@/domain/planning/requests';
import type { OrderMarkerList, UnplannedOrder } from '@/domain/planning/schemas';
import { matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import { formatInstant, selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { isOpenStopRow } from '@/server/modules/deliveries/stopQueries';
import { effectiveDueDate, orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

type OrderFilters = UnplannedOrderFilters & { ids?: readonly string[] };

const customerName = sql`(select name from customers where id = orders.customer_id)`;

/** In ascending cost, since a word that matches one is not compared with the next. */
const searchTexts = [
  orders.searchText,
  normalizeText(sql`concat_ws(' ', ${orders.shipName}, ${orders.shipAddress})`),
  sql`(select search_name from customers where id = orders.customer_id)`,
];

const markerFields = {
  id: orders.id,
  number: orders.number,
  locationId: orders.fulfillmentLocationId,
  address: orders.shipAddress,
  lat: orderPositionColumns.lat,
  lng: orderPositionColumns.lng,
  dueDate: orders.dueDate,
  boxCount: sql<number>`case when orders.status = 'confirmed' then 0
    else (select count(*) from boxes where order_id = orders.id and voided_at is null) end`,
};

const markerObject = selectJsonObject(markerFields);

const orderObject = selectJsonObject({
  ...markerFields,
  isPositionApproximate: orderPositionColumns.isPositionApproximate,
  status: orders.status,
  customerName: sql<string>`coalesce(${orders.shipName}, ${customerName})`,
  deliveryWindow: orders.deliveryWindow,
  failedStopCount: sql<number>`(select count(*) from stops where order_id = orders.id and stops.status = 'failed')`,
});

const positionJoin = sql`left join ${addressPositions} on ${isSavedPositionOfOrder}`;

const urgencyOrder = sql`${effectiveDueDate}, created_at, id`;

function matchUnplannedOrders({ search, locationId, ids }: OrderFilters): SQL | undefined {
  return and(
    eq(orders.fulfillmentMethod, 'own_delivery'),
    matchFilter(orders.status, PLANNABLE_STATUSES),
    matchFilter(orders.fulfillmentLocationId, locationId),
    matchFilter(orders.id, ids),
    matchSearchTerm(searchTexts, search),
    sql`not exists (select from stops where order_id = orders.id and ${isOpenStopRow})`,
  );
}

export async function listUnplannedOrders(
  db: Database,
  query: UnplannedOrderQuery & OrderFilters,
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
          select ${effectiveDueDate} as due_date, created_at, id from orders
          where ${matchUnplannedOrders(query)} offset 0
        ) as orders
        where ${page.cursorCondition ?? sql`true`} order by ${sql.join(page.orderBy, sql`, `)} limit ${page.limit}))
      order by ${urgencyOrder}`);
    return rows;
  });
  return { items: items.map((row) => row.item), nextCursor };
}

export async function listUnplannedOrderMarkers(
  db: Database,
  filters: UnplannedOrderFilters,
): Promise<OrderMarkerList> {
  const { rows } = await db.execute<OrderMarkerList>(sql`
    with matches as (
      select id, number, status, fulfillment_location_id, ship_address, lat, lng, due_date, created_at
      from orders where ${matchUnplannedOrders(filters)}
    )
    select (select count(*) from matches)::int as "totalCount", to_json(array(
      select ${markerObject} from matches as orders ${positionJoin}
      order by ${urgencyOrder} limit ${MAX_PLANNING_ORDER_COUNT})) as items`);
  return getOnlyRow(rows);
}
