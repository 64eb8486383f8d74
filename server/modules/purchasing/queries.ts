import { and, not, or, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { getBusinessDate } from '@/domain/company/businessDay';
import { AWAITED_STATUSES } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrderListQuery } from '@/domain/purchasing/requests';
import type { PurchaseOrder, PurchaseOrderSummary, ReceivingOrder } from '@/domain/purchasing/schemas';
import { matchAny, matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { defineSqlStatement } from '@/server/db/statements';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';

import { detailColumns, receivingColumns, summaryColumns, totalsJoin } from './columns';
import { purchaseOrders } from './tables';

const MAX_SUGGESTED_SUPPLIER_COUNT = 6;

const selectPurchaseOrder = defineSqlStatement<PurchaseOrder>(
  'select_purchase_order',
  sql`select ${detailColumns} from purchase_orders ${totalsJoin} where id = ${sql.placeholder('id')}`,
);

export async function getPurchaseOrder(db: Database, id: string): Promise<PurchaseOrder> {
  const [order] = await selectPurchaseOrder(db, { id });
  return requireRecord(order, 'purchase order', id);
}

export async function getPurchaseOrderSummaries(
  db: Database,
  ids: readonly string[],
): Promise<PurchaseOrderSummary[]> {
  const { rows } = await db.execute<PurchaseOrderSummary>(sql`
    select ${summaryColumns} from purchase_orders ${totalsJoin}
    where ${matchAny(purchaseOrders.id, ids)} order by id`);
  return rows;
}

function matchSearch(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  return or(
    matchSearchTerm(purchaseOrders.searchText, search),
    sql`id = any(array(
      select po_id from purchase_order_lines
      where product_id = (select id from products where upper(sku) = ${normalizeCode(search)})))`,
  );
}

async function matchOverdue(db: Database, isOverdue: boolean | undefined): Promise<SQL | undefined> {
  if (isOverdue === undefined) return undefined;
  const today = getBusinessDate(Date.now(), (await getCompany(db)).timeZone);
  const condition = sql`(${matchAny(purchaseOrders.status, AWAITED_STATUSES)} and expected_date < ${today})`;
  return isOverdue ? condition : not(condition);
}

async function selectOrderPage<Row extends PurchaseOrderSummary>(
  db: Database,
  selectedColumns: SQL,
  query: PurchaseOrderListQuery,
): Promise<Page<Row>> {
  const { id, createdAt, expectedDate, status, locationId } = purchaseOrders;
  const filterCondition = and(
    matchFilter(status, query.status),
    matchFilter(locationId, query.locationId),
    await matchOverdue(db, query.isOverdue),
  );

  function selectRows(page: PageClauses): Promise<Row[]> {
    const sortOrder = sql.join(page.orderBy, sql`, `);
    return searchPage(page, {
      idColumn: id,
      filterCondition: and(filterCondition, page.cursorCondition),
      indexConditions: [matchSearch(query.search)],
      async selectRows(condition = sql`true`) {
        const { rows } = await db.execute(sql`
          select ${selectedColumns} from (
            select * from purchase_orders where ${condition} order by ${sortOrder} limit ${page.limit}
          ) as purchase_orders ${totalsJoin} order by ${sortOrder}`);
        return rows as Row[];
      },
    });
  }

  return query.sort === 'expected_date'
    ? selectPage(query, { columns: { expectedDate, id }, direction: 'asc' }, selectRows)
    : selectPage(query, { columns: { createdAt, id }, direction: 'desc' }, selectRows);
}

export function listPurchaseOrders(
  db: Database,
  query: PurchaseOrderListQuery,
): Promise<Page<PurchaseOrderSummary>> {
  return selectOrderPage(db, summaryColumns, query);
}

export function listReceivingOrders(
  db: Database,
  query: PurchaseOrderListQuery,
): Promise<Page<ReceivingOrder>> {
  return selectOrderPage(db, receivingColumns, {
    ...query,
    status: [...AWAITED_STATUSES],
    sort: 'expected_date',
  });
}

/** A loose index scan: one index lookup per distinct supplier of `source`, however many rows it has. */
function selectDistinctSuppliers(source: SQL): SQL {
  return sql`(
    with recursive names (name) as (
      select min(supplier) from ${source}
      union all
      select (select min(supplier) from ${source} where supplier > names.name) from names where name is not null
    )
    select name from names where name is not null) as names`;
}

export async function suggestSuppliers(db: Database, search: string | undefined): Promise<string[]> {
  const activeProducts = sql`(select supplier from products where archived_at is null) as products`;
  const { rows } = await db.execute<{ supplier: string }>(sql`
    with suppliers as materialized (
      select name as supplier, (select max(created_at) from purchase_orders where supplier = name) as ordered_at
      from ${selectDistinctSuppliers(sql`purchase_orders`)}
      union all
      select name, null from ${selectDistinctSuppliers(activeProducts)}
    )
    select min(supplier) as supplier from suppliers
    where ${matchSearchTerm(normalizeText(sql`supplier`), search) ?? sql`true`}
    group by lower(supplier)
    order by max(ordered_at) desc nulls last, lower(supplier) limit ${MAX_SUGGESTED_SUPPLIER_COUNT}`);
  return rows.map((row) => row.supplier);
}
