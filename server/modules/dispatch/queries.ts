import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { dispatchOrderSchema, type DispatchOrder, type ReadyOrderListQuery } from '@/domain/dispatch/schemas';
import { matchFilter, matchSearchTerm } from '@/server/db/conditions';
import { selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { customers } from '@/server/modules/customers/tables';
import { isOpenStopRow } from '@/server/modules/deliveries/stopQueries';
import { filledBoxesColumn } from '@/server/modules/orders/packingQueries';
import { orders, shipments } from '@/server/modules/orders/tables';

export const validShipmentCondition = and(eq(shipments.orderId, orders.id), isNull(shipments.voidedAt));

export const boxMarksColumn = sql<string[]>`
  array(select mark from boxes where order_id = orders.id and voided_at is null order by seq)`;

const dispatchOrderObject = selectJsonObject({
  ...pick(
    getTableColumns(orders),
    dispatchOrderSchema
      .keyof()
      .exclude([
        'customerName',
        'lines',
        'boxMarks',
        'boxes',
        'trackingNo',
        'carrierName',
        'driverName',
        'dispatchedByName',
        'dispatchedAt',
      ]).options,
  ),
  customerName: customers.name,
  lines: sql<DispatchOrder['lines']>`(
    select coalesce(json_agg(json_build_object(
      'productId', product_id, 'name', coalesce((select name from products where id = product_id), ''),
      'qty', qty, 'qtyReserved', qty_reserved) order by seq), '[]')
    from order_lines where order_id = orders.id)`,
  boxMarks: boxMarksColumn,
  boxes: filledBoxesColumn,
  trackingNo: shipments.trackingNo,
  carrierName: sql<string | null>`(select name from carriers where id = shipments.carrier_id)`,
  dispatchedByName: sql<string | null>`(select name from users where id = shipments.dispatched_by)`,
  dispatchedAt: shipments.dispatchedAt,
  driverName: sql<string | null>`(
    select users.name from stops join routes on routes.id = route_id join users on users.id = routes.driver_id
    where order_id = orders.id and ${isOpenStopRow})`,
});

const prepareDispatchOrderLookup = defineStatement('select_dispatch_order', (db) =>
  db
    .select({ order: dispatchOrderObject })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(shipments, validShipmentCondition)
    .where(eq(orders.id, sql.placeholder('id'))),
);

export async function getDispatchOrder(db: Database, id: string): Promise<DispatchOrder> {
  const [row] = await prepareDispatchOrderLookup(db).execute({ id });
  return requireRecord(row?.order, 'order', id);
}

export function listReadyOrders(db: Database, query: ReadyOrderListQuery): Promise<Page<DispatchOrder>> {
  const nameCondition = matchSearchTerm(customers.searchName, query.search);
  const columns = { createdAt: orders.createdAt, id: orders.id };
  return selectPage(query, { columns, direction: 'asc' }, async (page) => {
    const rows = await db
      .select({ order: dispatchOrderObject })
      .from(orders)
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .leftJoin(shipments, validShipmentCondition)
      .where(
        and(
          page.cursorCondition,
          eq(orders.status, 'labelled'),
          matchFilter(orders.fulfillmentLocationId, query.locationId),
          or(
            matchSearchTerm(orders.searchText, query.search),
            // Unlike the join, the subquery reads only an index.
            nameCondition && sql`(select ${nameCondition} from customers where id = orders.customer_id)`,
          ),
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit);
    return rows.map((row) => row.order);
  });
}
