import { and, eq, sql } from 'drizzle-orm';

import type { InvoicePeriod } from '@/domain/spreadsheets/endpoints';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';
import { matchTimeRange } from '@/server/modules/company/queries';
import { stockMovements } from '@/server/modules/inventory/tables';
import { returns } from '@/server/modules/returns/tables';

import type { CsvExport, CsvSource } from './csvStream';
import { orderNumberColumns } from './orderExports';

/** A product that an order has on several lines is priced at their weighted average. */
const lineJoins = sql`
  join orders on orders.id = line.order_id
  join customers on customers.id = orders.customer_id
  join products on products.id = line.product_id
  cross join lateral (
    select sum(qty * unit_price) / sum(qty) as price from order_lines
    where order_id = line.order_id and product_id = line.product_id
  ) as pricing`;

/** Reads the ledger, so that a later restock or edit of an order leaves a past period's quantities unchanged. */
function createDispatchSource(db: Database, { from, to }: InvoicePeriod): CsvSource {
  const { id, occurredAt } = stockMovements;
  const condition = and(sql`type in ('dispatch', 'restock')`, matchTimeRange(occurredAt, from, to));
  return {
    listPage: (query) =>
      selectPage(query, { columns: { occurredAt, id }, direction: 'asc' }, (page) =>
        db
          .select({ id, occurredAt })
          .from(stockMovements)
          .where(and(condition, page.cursorCondition))
          .orderBy(...page.orderBy)
          .limit(page.limit),
      ),
    joins: sql`
      join (
        select id, source_id as order_id, product_id, -on_hand_delta as qty, occurred_at, null as return_number,
          null as condition, case type when 'dispatch' then 'Dispatched' else 'Not delivered' end as event
        from stock_movements
      ) as line on line.id = page.id ${lineJoins}`,
  };
}

function createReturnSource(db: Database, { from, to }: InvoicePeriod): CsvSource {
  const { id, createdAt, closedAt, status } = returns;
  const condition = and(eq(status, 'checked_in'), matchTimeRange(closedAt, from, to));
  return {
    listPage: (query) =>
      selectPage(query, { columns: { createdAt, id }, direction: 'asc' }, (page) =>
        db
          .select({ id, createdAt })
          .from(returns)
          .where(and(condition, page.cursorCondition))
          .orderBy(...page.orderBy)
          .limit(page.limit),
      ),
    joins: sql`
      join (
        select return_id, seq, order_id, product_id, -qty as qty, closed_at as occurred_at, number as return_number,
          condition, 'Returned' as event
        from returns join return_lines on return_id = returns.id
      ) as line on line.return_id = page.id ${lineJoins}`,
    rowOrder: sql`line.seq`,
  };
}

export function defineInvoiceExport(db: Database, period: InvoicePeriod): CsvExport {
  return {
    name: 'invoice-lines',
    sources: [createDispatchSource(db, period), createReturnSource(db, period)],
    columns: [
      ['Date', 'line.occurred_at', 'instant'],
      ['Type', 'line.event'],
      ...orderNumberColumns,
      ['Customer', 'customers.name'],
      ['Email', 'customers.email'],
      ['Customer reference', 'customer_reference', 'identifier'],
      ['SKU', 'sku', 'identifier'],
      ['Product', 'products.name'],
      ['Quantity', 'line.qty', 'number'],
      ['Unit price', 'round(price, 2)', 'number'],
      ['Amount', 'round(line.qty * price, 2)', 'number'],
      ['Currency', 'orders.currency'],
      ['Return number', 'line.return_number'],
      ['Condition', 'line.condition'],
    ],
  };
}
