import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import type { CustomerReturn, ReturnLine, ReturnListQuery } from '@/domain/returns/schemas';
import type { ScanMatch } from '@/domain/scans/schemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage, uniteSearchConditions } from '@/server/db/search';
import { defineStatement } from '@/server/db/statements';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { matchCustomerName } from '@/server/modules/customers/nameSearch';

import { returns } from './tables';

/** Subqueries instead of joins, so that PostgreSQL evaluates them only for the rows of the page. */
const returnColumns = {
  ...pick(getTableColumns(returns), [
    'id',
    'number',
    'status',
    'orderId',
    'customerId',
    'reason',
    'createdBy',
    'createdAt',
    'locationId',
    'closedAt',
  ]),
  orderNumber: sql<string>`(select number from orders where id = returns.order_id)`,
  customerName: sql<string>`(select name from customers where id = returns.customer_id)`,
  createdByName: sql<string>`(select name from users where id = returns.created_by)`,
  closedByName: sql<string | null>`(select name from users where id = returns.closed_by)`,
  lines: sql<ReturnLine[]>`(
    select json_agg(
      json_build_object(
        'id', return_lines.id, 'returnId', return_id, 'productId', product_id, 'sku', sku, 'name', name,
        'qty', qty, 'condition', condition)
      order by seq)
    from return_lines join products on products.id = product_id where return_id = returns.id)`,
};

const prepareReturnLookup = defineStatement('select_return', (db) =>
  db
    .select(returnColumns)
    .from(returns)
    .where(eq(returns.id, sql.placeholder('id'))),
);

const prepareOrderReturnsLookup = defineStatement('select_order_returns', (db) =>
  db
    .select(returnColumns)
    .from(returns)
    .where(eq(returns.orderId, sql.placeholder('orderId')))
    .orderBy(desc(returns.createdAt), desc(returns.id)),
);

export async function getReturn(db: Database, id: string): Promise<CustomerReturn> {
  const [customerReturn] = await prepareReturnLookup(db).execute({ id });
  return requireRecord(customerReturn, 'return', id);
}

export function listOrderReturns(db: Database, orderId: string): Promise<CustomerReturn[]> {
  return prepareOrderReturnsLookup(db).execute({ orderId });
}

export async function findScannedReturns(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const rows = await db
    .select({
      id: returns.id,
      code: returns.number,
      name: returnColumns.customerName,
      status: returns.status,
    })
    .from(returns)
    .where(eq(returns.number, normalizeCode(scan.text)));
  return rows.map((row) => ({ entityType: 'return', ...row }));
}

export function listReturns(db: Database, query: ReturnListQuery): Promise<Page<CustomerReturn>> {
  const columns = { createdAt: returns.createdAt, id: returns.id };
  return selectPage(query, { columns, direction: 'desc' }, async (page) => {
    const searchConditions = uniteSearchConditions(
      matchIndexedText(returns.searchText, query.search, { isTypeAhead: true }),
      await matchCustomerName(db, returns.customerId, query.search),
    );
    return searchPage(db, page, {
      idColumn: returns.id,
      filterCondition: and(page.cursorCondition, matchFilter(returns.status, query.status)),
      ...searchConditions,
      selectRows: (condition) =>
        db
          .select(returnColumns)
          .from(returns)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    });
  });
}
