import { and, sql } from 'drizzle-orm';

import type { ListQuery } from '@/domain/api/pagination';
import type { InventoryListQuery } from '@/domain/inventory/schemas';
import type { PurchaseOrderListQuery } from '@/domain/purchasing/requests';
import type { ReturnListQuery } from '@/domain/returns/schemas';
import { RECORD_ID_HEADER } from '@/domain/spreadsheets/layouts';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { listCustomers } from '@/server/modules/customers/queries';
import { listInventoryIds } from '@/server/modules/inventory/listQueries';
import { stockLevels } from '@/server/modules/inventory/tables';
import { listPurchaseOrders } from '@/server/modules/purchasing/queries';
import { listReturns } from '@/server/modules/returns/queries';

import type { CsvExport, PageQuery } from './csvStream';
import { orderNumberColumns } from './orderExports';

type Filters<Query> = Omit<Query, keyof PageQuery>;

/** The stock headers differ from the stock import's, so that totals are never taken for one location's stock. */
export function defineInventoryExport(db: Database, query: Filters<InventoryListQuery>): CsvExport {
  const levelCondition = and(
    sql`product_id = page.id`,
    matchFilter(stockLevels.locationId, query.locationId),
  );
  const joins = sql`
    join products on products.id = page.id
    cross join lateral (
      select coalesce(sum(on_hand), 0) as on_hand, coalesce(sum(reserved), 0) as reserved
      from stock_levels where ${levelCondition}
    ) as totals`;
  return {
    name: 'products',
    sources: [{ listPage: (page) => listInventoryIds(db, { ...query, ...page }), joins }],
    columns: [
      ['SKU', 'sku', 'identifier'],
      ['Name', 'name'],
      ['Price', 'unit_price', 'number'],
      [
        'Barcode',
        'select code from product_barcodes where product_id = page.id and pack_qty = 1 order by seq limit 1',
        'identifier',
      ],
      ['Reorder point', 'reorder_point', 'number'],
      ['Cost', 'unit_cost', 'number'],
      ['Supplier', 'supplier'],
      ['Description', 'description'],
      ['Total on hand', 'on_hand', 'number'],
      ['Total reserved', 'reserved', 'number'],
      ['Total available', 'on_hand - reserved', 'number'],
    ],
  };
}

export function defineStockExport(db: Database, query: Filters<InventoryListQuery>): CsvExport {
  const levelCondition = and(
    sql`true`,
    matchFilter(stockLevels.locationId, query.locationId),
    matchFilter(stockLevels.isLowStock, query.isLowStock),
  );
  const joins = sql`
    join products on products.id = page.id
    join stock_levels on product_id = page.id and ${levelCondition}
    join locations on locations.id = location_id`;
  return {
    name: 'stock',
    sources: [
      {
        listPage: (page) => listInventoryIds(db, { ...query, ...page }),
        joins,
        rowOrder: sql`locations.name`,
      },
    ],
    columns: [
      ['SKU', 'sku', 'identifier'],
      ['Product', 'products.name'],
      ['Location', 'locations.name'],
      ['On hand', 'on_hand', 'number'],
      ['Reserved', 'reserved', 'number'],
      ['Available', 'on_hand - reserved', 'number'],
      ['Reorder point', 'stock_levels.reorder_point', 'number'],
      ['Bin', 'bin_code', 'identifier'],
    ],
  };
}

export function defineCustomerExport(db: Database, query: Filters<ListQuery>): CsvExport {
  const joins = sql`join customers on customers.id = page.id`;
  return {
    name: 'customers',
    sources: [{ listPage: (page) => listCustomers(db, { ...query, ...page }), joins }],
    columns: [
      ['Name', 'name'],
      ['Email', 'email'],
      ['Phone', 'phone', 'identifier'],
      ['Address', 'default_address'],
      ['Customer since', 'created_at', 'instant'],
      [RECORD_ID_HEADER, 'page.id'],
    ],
  };
}

export function definePurchaseOrderExport(db: Database, query: Filters<PurchaseOrderListQuery>): CsvExport {
  const joins = sql`
    join purchase_orders on purchase_orders.id = page.id
    join locations on locations.id = location_id
    join purchase_order_lines as lines on po_id = page.id and qty_ordered > 0
    join products on products.id = product_id`;
  return {
    name: 'purchase-orders',
    sources: [
      {
        listPage: async (page) => (await listPurchaseOrders(db, { ...query, ...page })).parseValue(),
        joins,
        rowOrder: sql`seq`,
      },
    ],
    columns: [
      ['PO number', 'number'],
      ['Reference', 'reference', 'identifier'],
      ['Supplier', 'purchase_orders.supplier'],
      ['Status', 'status'],
      ['Expected date', 'expected_date'],
      ['Location', 'locations.name'],
      ['SKU', 'sku', 'identifier'],
      ['Product', 'products.name'],
      ['Quantity', 'qty_ordered', 'number'],
      ['Received', 'qty_received', 'number'],
      ['Cost', 'lines.unit_cost', 'number'],
      ['Note', 'note'],
      [RECORD_ID_HEADER, 'page.id'],
    ],
  };
}

export function defineReturnExport(db: Database, query: Filters<ReturnListQuery>): CsvExport {
  const joins = sql`
    join returns on returns.id = page.id
    join orders on orders.id = order_id
    join customers on customers.id = returns.customer_id
    join return_lines on return_id = page.id
    join products on products.id = product_id
    left join locations on locations.id = returns.location_id`;
  return {
    name: 'returns',
    sources: [{ listPage: (page) => listReturns(db, { ...query, ...page }), joins, rowOrder: sql`seq` }],
    columns: [
      ['Return number', 'returns.number'],
      ['Created', 'returns.created_at', 'instant'],
      ['Status', 'returns.status'],
      ...orderNumberColumns,
      ['Customer', 'customers.name'],
      ['Reason', 'reason'],
      ['SKU', 'sku', 'identifier'],
      ['Product', 'products.name'],
      ['Quantity', 'qty', 'number'],
      ['Condition', 'condition'],
      ['Location', 'locations.name'],
      ['Finished', 'closed_at', 'instant'],
    ],
  };
}
