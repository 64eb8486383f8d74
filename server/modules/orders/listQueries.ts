import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  like,
  or,
  sql,
  type SQL,
  type SQLWrapper,
  type Subquery,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { OrderListQuery } from '@/domain/orders/requests';
import { orderSummarySchema, type OrderSummary } from '@/domain/orders/schemas';
import { matchAny, matchFilter, matchSearchTerm } from '@/server/db/conditions';
import { selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { matchTypeAheadTerm, searchPage } from '@/server/db/search';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { matchTimeRange } from '@/server/modules/company/queries';
import { customers } from '@/server/modules/customers/tables';

import { orders, shipments } from './tables';

/** One or two letters are compared with customer names only, since every order number starts with the same. */
const NAME_FRAGMENT_PATTERN = /^\p{L}{1,2}$/u;

/** The start of an order number, too short to be a whole one. */
const INCOMPLETE_NUMBER_PATTERN = /^SO-\d{1,3}$/i;

export type OrderFilters = Omit<OrderListQuery, 'search' | 'cursor' | 'pageSize'>;

/** Requires a join with `customers`. */
const summaryObject = selectJsonObject({
  ...pick(getTableColumns(orders), orderSummarySchema.keyof().exclude(['customerName']).options),
  customerName: customers.name,
});

/** The conditions of the order list. A count that opens the list uses them too, so that both agree. */
export function matchOrderFilters(db: Database, filters: OrderFilters): SQL | undefined {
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
    filters.shipmentStatus &&
      inArray(
        orders.id,
        db
          .select({ id: shipments.orderId })
          .from(shipments)
          .where(and(isNull(shipments.voidedAt), eq(shipments.status, filters.shipmentStatus))),
      ),
  );
}

async function selectSummaries(
  db: Database,
  page: Pick<PageClauses, 'orderBy' | 'limit'>,
  condition: SQL | undefined,
  source: typeof orders | Subquery = orders,
): Promise<OrderSummary[]> {
  const rows = await db
    .select({ summary: summaryObject })
    .from(source)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(condition)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return rows.map((row) => row.summary);
}

/** The array makes the planner run `idQuery` first, instead of filtering the whole list in its sort order. */
function matchSelectedIds(idQuery: SQLWrapper): SQL {
  return sql`${orders.id} = any(array${idQuery})`;
}

async function searchOrders(
  db: Database,
  page: PageClauses,
  filterCondition: SQL | undefined,
  searchTerm: string,
): Promise<OrderSummary[]> {
  // A whole number finds only its order, and not the later orders whose numbers start with it.
  if (getOwnCodeType(searchTerm) === 'order') {
    const numberedIds = db
      .select({ id: orders.id })
      .from(orders)
      .where(sql`${normalizeCode(searchTerm)} in (${orders.number}, upper(${orders.sourceNumber}))`);
    const rows = await selectSummaries(db, page, and(filterCondition, matchSelectedIds(numberedIds)));
    if (rows.length > 0) return rows;
  }

  // Its matches are many and adjacent in time, so neither of `searchPage`'s methods finds them quickly.
  if (INCOMPLETE_NUMBER_PATTERN.test(searchTerm)) {
    const prefixedIds = db
      .select({ id: orders.id })
      .from(orders)
      .where(and(filterCondition, like(orders.number, `${normalizeCode(searchTerm)}%`)))
      // `nulls last` keeps the planner from walking the `created_at` index.
      .orderBy(sql`${orders.createdAt} desc nulls last`, desc(orders.id))
      .limit(page.limit);
    const rows = await selectSummaries(db, page, matchSelectedIds(prefixedIds));
    if (rows.length === page.limit) return rows;
  }

  const orderCondition = NAME_FRAGMENT_PATTERN.test(searchTerm)
    ? sql`false`
    : matchSearchTerm(orders.searchText, searchTerm);
  const customerCondition = matchTypeAheadTerm(customers.searchName, searchTerm);
  const matchingIds = unionAll(
    db.select({ id: orders.id }).from(orders).where(orderCondition),
    db
      .select({ id: orders.id })
      .from(orders)
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .where(customerCondition),
  );
  return searchPage(db, page, {
    table: orders,
    filterCondition,
    indexCondition: matchSelectedIds(matchingIds),
    rowCondition: or(orderCondition, customerCondition),
    selectRows: (source, condition) => selectSummaries(db, page, condition, source),
  });
}

export function listOrders(db: Database, query: OrderListQuery): Promise<Page<OrderSummary>> {
  const columns = { createdAt: orders.createdAt, id: orders.id };
  return selectPage(query, { columns, direction: 'desc' }, (page) => {
    const condition = and(page.cursorCondition, matchOrderFilters(db, query));
    return query.search
      ? searchOrders(db, page, condition, query.search)
      : selectSummaries(db, page, condition);
  });
}

export function getOrderSummaries(db: Database, ids: readonly string[]): Promise<OrderSummary[]> {
  const page = { orderBy: [asc(orders.createdAt), asc(orders.id)], limit: ids.length };
  return selectSummaries(db, page, matchAny(orders.id, ids));
}
