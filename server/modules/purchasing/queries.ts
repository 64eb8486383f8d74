import { and, not, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { getBusinessDate } from '@/domain/company/businessDay';
import { AWAITED_STATUSES } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrderListQuery } from '@/domain/purchasing/requests';
import type { PurchaseOrder, PurchaseOrderSummary, ReceivingOrder } from '@/domain/purchasing/schemas';
import { matchAny, matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import { selectInHalves } from '@/server/db/halves';
import { JsonText, selectJsonRow } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import {
  createSearchConditions,
  searchPage,
  uniteSearchConditions,
  type SearchConditions,
} from '@/server/db/search';
import { createArrayPlaceholder, defineSqlStatement } from '@/server/db/statements';
import { matchIndexedText } from '@/server/db/textSearch';
import { joinJsonPage, selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';

import { detailColumns, receivingColumns, summaryColumns, totalsJoin } from './columns';
import { purchaseOrders } from './tables';

const MAX_SUGGESTED_SUPPLIER_COUNT = 6;

/** Few orders are awaited at a time, so one scan usually searches them all. */
const RECEIVING_SCAN_FACTORS = [100];

const selectPurchaseOrder = defineSqlStatement<PurchaseOrder>(
  'select_purchase_order',
  sql`select ${detailColumns} from purchase_orders ${totalsJoin} where id = ${sql.placeholder('id')}`,
);

export async function getPurchaseOrder(db: Database, id: string): Promise<PurchaseOrder> {
  const [order] = await selectPurchaseOrder(db, { id });
  return requireRecord(order, 'purchase order', id);
}

/** Defines a query that selects `columns` of the existing purchase orders `ids`, in that order. */
function definePurchaseOrderQuery<Row>(
  name: string,
  columns: SQL,
): (db: Database, ids: readonly string[]) => Promise<JsonText<Row>[]> {
  const orderObject = selectJsonRow(
    sql`select ${columns} from purchase_orders ${totalsJoin} where id = input_id`,
  );
  const selectRows = defineSqlStatement<{ text: string }>(
    name,
    sql`select ${orderObject}::text as text from unnest(${createArrayPlaceholder('ids', 'uuid')}) as input_id`,
  );
  return async (db, ids) => (await selectRows(db, { ids })).map(({ text }) => new JsonText(text));
}

const selectSummaries = definePurchaseOrderQuery<PurchaseOrderSummary>(
  'select_purchase_order_summaries',
  summaryColumns,
);
const selectReceivingOrders = definePurchaseOrderQuery<ReceivingOrder>(
  'select_receiving_orders',
  receivingColumns,
);

export async function getPurchaseOrderSummaries(
  db: Database,
  ids: readonly string[],
): Promise<PurchaseOrderSummary[]> {
  return (await selectSummaries(db, ids.toSorted())).map((summary) => summary.parseValue());
}

function matchSearch(search: string | undefined): SearchConditions {
  const textConditions = matchIndexedText(purchaseOrders.searchText, search);
  if (!search) return textConditions;
  const skuCondition = sql`id = any(array(
    select po_id from purchase_order_lines
    where product_id = (select id from products where upper(sku) = ${normalizeCode(search)})))`;
  return uniteSearchConditions(textConditions, createSearchConditions(skuCondition));
}

async function matchOverdue(db: Database, isOverdue: boolean | undefined): Promise<SQL | undefined> {
  if (isOverdue === undefined) return undefined;
  const today = getBusinessDate(Date.now(), (await getCompany(db)).timeZone);
  const condition = sql`(${matchAny(purchaseOrders.status, AWAITED_STATUSES)} and expected_date < ${today})`;
  return isOverdue ? condition : not(condition);
}

/** The rows are read by a later statement, so one can show a change that its filter has not seen yet. */
async function selectPageIds(
  db: Database,
  query: PurchaseOrderListQuery,
  scanFactors?: readonly number[],
): Promise<Page<string>> {
  const { id, createdAt, expectedDate, status, locationId } = purchaseOrders;
  const filterCondition = and(
    matchFilter(status, query.status),
    matchFilter(locationId, query.locationId),
    await matchOverdue(db, query.isOverdue),
  );

  function selectRows(page: PageClauses): Promise<Record<'id' | 'createdAt' | 'expectedDate', string>[]> {
    return searchPage(db, page, {
      idColumn: id,
      filterCondition: and(filterCondition, page.cursorCondition),
      ...matchSearch(query.search),
      scanFactors,
      selectRows: (condition) =>
        db
          .select({ id, createdAt, expectedDate })
          .from(purchaseOrders)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    });
  }

  const { items, nextCursor } = await (query.sort === 'expected_date'
    ? selectPage(query, { columns: { expectedDate, id }, direction: 'asc' }, selectRows)
    : selectPage(query, { columns: { createdAt, id }, direction: 'desc' }, selectRows));
  return { items: items.map((item) => item.id), nextCursor };
}

export async function listPurchaseOrders(
  db: Database,
  query: PurchaseOrderListQuery,
): Promise<JsonText<Page<PurchaseOrderSummary>>> {
  const { items: ids, nextCursor } = await selectPageIds(db, query);
  return joinJsonPage({ items: await selectSummaries(db, ids), nextCursor });
}

export async function listReceivingOrders(
  db: Database,
  query: PurchaseOrderListQuery,
): Promise<JsonText<Page<ReceivingOrder>>> {
  const { items: ids, nextCursor } = await selectPageIds(
    db,
    { ...query, status: [...AWAITED_STATUSES], sort: 'expected_date' },
    RECEIVING_SCAN_FACTORS,
  );
  const items = await selectInHalves(ids, (halfIds) => selectReceivingOrders(db, halfIds));
  return joinJsonPage({ items, nextCursor });
}

/** Lists the suppliers of the latest purchase orders, then those that only products name. */
export async function suggestSuppliers(db: Database, search: string | undefined): Promise<string[]> {
  const condition = matchSearchTerm(normalizeText(sql`name`), search) ?? sql`true`;
  // Both recursions are loose index scans: one lookup per supplier. The second runs only if the first gives too few.
  const { rows } = await db.execute<{ supplier: string }>(sql`
    with recursive order_suppliers (name, ordered_at) as (
      (select supplier, created_at from purchase_orders order by supplier desc, created_at desc limit 1)
      union all
      select previous.* from order_suppliers, lateral (
        select supplier, created_at from purchase_orders where supplier < name
        order by supplier desc, created_at desc limit 1
      ) as previous
    ), product_suppliers (name) as (
      select min(supplier) from products where archived_at is null
      union all
      select (select min(supplier) from products where archived_at is null and supplier > product_suppliers.name)
      from product_suppliers where name is not null
    )
    (
      select min(name) as supplier from order_suppliers where ${condition}
      group by lower(name) order by max(ordered_at) desc, lower(name)
    ) union all (
      select min(name) from product_suppliers
      where name is not null and ${condition} and lower(name) not in (select lower(name) from order_suppliers)
      group by lower(name) order by lower(name)
    )
    limit ${MAX_SUGGESTED_SUPPLIER_COUNT}`);
  return rows.map((row) => row.supplier);
}
