import { and, asc, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { OrderListQuery } from '@/domain/orders/requests';
import { orderSummarySchema, type OrderSummary } from '@/domain/orders/schemas';
import { matchAny, matchFilter } from '@/server/db/conditions';
import { selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { matchTimeRange } from '@/server/modules/company/queries';

import { searchOrders } from './search';
import { orders } from './tables';

export type OrderFilters = Omit<OrderListQuery, 'search' | 'cursor' | 'pageSize'>;

/** A subquery instead of a join, so that PostgreSQL reads only the customers of the page. */
const summaryObject = selectJsonObject({
  ...pick(getTableColumns(orders), orderSummarySchema.keyof().exclude(['customerName']).options),
  customerName: sql<string>`(select name from customers where id = orders.customer_id)`,
});

const hasFailedShipment = sql`(orders.id in (
  select order_id from shipments where voided_at is null and status = 'failed'))`;

/** The order's status determines its shipment's, unless that has failed. `db:verify` checks this. */
export const conditionsByShipmentStatus = {
  ready: sql`orders.status = 'labelled'`,
  in_transit: sql`orders.status in ('dispatched', 'out_for_delivery') and ${not(hasFailedShipment)}`,
  failed: hasFailedShipment,
  delivered: sql`orders.status in ('delivered', 'returned')`,
};

/** The conditions of the order list. A count that opens the list uses them too, so that both agree. */
export function matchOrderFilters(filters: OrderFilters): SQL | undefined {
  return and(
    matchFilter(orders.id, filters.ids),
    matchFilter(orders.channel, filters.channel),
    matchFilter(orders.status, filters.status),
    matchFilter(orders.labelStatus, filters.labelStatus),
    matchFilter(orders.fulfillmentMethod, filters.fulfillmentMethod),
    matchFilter(orders.fulfillmentLocationId, filters.fulfillmentLocationId),
    matchFilter(orders.customerId, filters.customerId),
    matchFilter(orders.needsReview, filters.needsReview),
    matchFilter(orders.isBackordered, filters.isBackordered),
    matchTimeRange(orders.createdAt, filters.createdFrom, filters.createdTo),
    filters.shipmentStatus && conditionsByShipmentStatus[filters.shipmentStatus],
  );
}

async function selectSummaries(
  db: Database,
  page: Pick<PageClauses, 'orderBy' | 'limit'>,
  condition: SQL | undefined,
): Promise<OrderSummary[]> {
  const rows = await db
    .select({ summary: summaryObject })
    .from(orders)
    .where(condition)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return rows.map((row) => row.summary);
}

export function listOrders(db: Database, query: OrderListQuery): Promise<Page<OrderSummary>> {
  const columns = { createdAt: orders.createdAt, id: orders.id };
  return selectPage(query, { columns, direction: 'desc' }, (page) => {
    const filterCondition = and(page.cursorCondition, matchOrderFilters(query));
    if (!query.search) return selectSummaries(db, page, filterCondition);
    return searchOrders(db, page, { searchTerm: query.search, filterCondition }, (condition) =>
      selectSummaries(db, page, condition),
    );
  });
}

export function getOrderSummaries(db: Database, ids: readonly string[]): Promise<OrderSummary[]> {
  const page = { orderBy: [asc(orders.createdAt), asc(orders.id)], limit: ids.length };
  return selectSummaries(db, page, matchAny(orders.id, ids));
}
