import { and, asc, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { intersection, pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { OrderListQuery } from '@/domain/orders/requests';
import { orderSummarySchema, type OrderSummary, type ShipmentStatus } from '@/domain/orders/schemas';
import type { OrderStatus } from '@/domain/orders/transitions';
import { matchAny, matchFilter } from '@/server/db/conditions';
import { selectJsonObject, selectJsonText, type JsonText } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { createSearchConditions, NO_SEARCH, searchPage, type SearchConditions } from '@/server/db/search';
import { selectJsonPage, type PageClauses } from '@/server/http/pagination';
import { matchTimeRange } from '@/server/modules/company/queries';

import { searchOrders } from './search';
import { orders } from './tables';

export type OrderFilters = Omit<OrderListQuery, 'search' | 'cursor' | 'pageSize'>;

const SEARCHED_FILTER_NAMES = ['labelStatus', 'channel', 'fulfillmentMethod'] as const;

/** A subquery instead of a join, so that PostgreSQL reads only the customers of the page. */
const summaryText = selectJsonText(
  selectJsonObject({
    ...pick(getTableColumns(orders), orderSummarySchema.keyof().exclude(['customerName']).options),
    customerName: sql<string>`(select name from customers where id = orders.customer_id)`,
  }),
);

const hasFailedShipment = sql`(orders.id in (
  select order_id from shipments where voided_at is null and status = 'failed'))`;

/** The order's status determines its shipment's, unless that has failed. `db:verify` checks this. */
const orderStatusesByShipmentStatus: Record<ShipmentStatus, OrderStatus[] | undefined> = {
  ready: ['labelled'],
  in_transit: ['dispatched', 'out_for_delivery'],
  failed: undefined,
  delivered: ['delivered', 'returned'],
};

/** Intersects the two filters itself, since the planner would read every order to find that they exclude each other. */
export function matchStatusFilters({ status, shipmentStatus }: OrderFilters): SQL | undefined {
  const impliedStatuses = shipmentStatus && orderStatusesByShipmentStatus[shipmentStatus];
  return and(
    matchFilter(
      orders.status,
      status && impliedStatuses ? intersection(status, impliedStatuses) : (status ?? impliedStatuses),
    ),
    shipmentStatus === 'failed' ? hasFailedShipment : undefined,
    shipmentStatus === 'in_transit' ? not(hasFailedShipment) : undefined,
  );
}

/** The filters that have an index in the list's order, or that match few orders. */
function matchIndexedFilters(filters: OrderFilters): SQL | undefined {
  return and(
    matchFilter(orders.id, filters.ids),
    matchStatusFilters(filters),
    matchFilter(orders.fulfillmentLocationId, filters.fulfillmentLocationId),
    matchFilter(orders.customerId, filters.customerId),
    matchFilter(orders.needsReview, filters.needsReview),
    matchFilter(orders.isBackordered, filters.isBackordered),
    matchTimeRange(orders.createdAt, filters.createdFrom, filters.createdTo),
  );
}

/** The other filters. A combination of them can match nothing although each one matches most orders. */
function matchSearchedFilters(filters: OrderFilters): SearchConditions {
  const rowCondition = and(...SEARCHED_FILTER_NAMES.map((name) => matchFilter(orders[name], filters[name])));
  if (!rowCondition) return NO_SEARCH;
  // `orders_filter_index` needs values for each of its leading columns, so an absent filter lists them all.
  const keyConditions = (['status', ...SEARCHED_FILTER_NAMES] as const).map((name) =>
    matchAny(orders[name], filters[name] ?? orders[name].enumValues),
  );
  return createSearchConditions(sql.join(keyConditions, sql` and `), rowCondition);
}

/** The conditions of the order list. A count that opens the list uses them too, so that both agree. */
export function matchOrderFilters(filters: OrderFilters): SQL | undefined {
  return and(matchIndexedFilters(filters), matchSearchedFilters(filters).rowCondition);
}

async function selectSummaries(
  db: Database,
  page: Pick<PageClauses, 'orderBy' | 'limit'>,
  condition: SQL | undefined,
): Promise<JsonText<OrderSummary>[]> {
  const rows = await db
    .select({ summary: summaryText })
    .from(orders)
    .where(condition)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return rows.map((row) => row.summary);
}

export function listOrders(db: Database, query: OrderListQuery): Promise<JsonText<Page<OrderSummary>>> {
  const columns = { createdAt: orders.createdAt, id: orders.id };
  return selectJsonPage(query, { columns, direction: 'desc' }, (page) => {
    const filteredList = {
      ...matchSearchedFilters(query),
      idColumn: orders.id,
      filterCondition: and(page.cursorCondition, matchIndexedFilters(query)),
      selectRows: (condition: SQL | undefined) => selectSummaries(db, page, condition),
    };
    return query.search
      ? searchOrders(db, page, query.search, filteredList)
      : searchPage(db, page, filteredList);
  });
}

export async function getOrderSummaries(db: Database, ids: readonly string[]): Promise<OrderSummary[]> {
  const page = { orderBy: [asc(orders.createdAt), asc(orders.id)], limit: ids.length };
  const summaries = await selectSummaries(db, page, matchAny(orders.id, ids));
  return summaries.map((summary) => summary.parseValue());
}
