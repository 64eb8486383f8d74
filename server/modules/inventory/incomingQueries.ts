import { sql } from 'drizzle-orm';

import type { IncomingStock } from '@/domain/inventory/schemas';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement } from '@/server/db/statements';

const selectIncomingStock = defineSqlStatement<IncomingStock>(
  'select_incoming_stock',
  sql`
    select incoming.*, locations.name as "locationName" from (
      select 'purchase_order' as "sourceType", purchase_orders.id as "sourceId", number as "sourceNumber",
        supplier collate "default" as "senderName", location_id as "locationId",
        sum(qty_ordered - qty_received)::int as qty, to_char(expected_date, 'YYYY-MM-DD') as "expectedDate"
      from purchase_order_lines join purchase_orders on purchase_orders.id = po_id
      where product_id = ${sql.placeholder('productId')} and qty_received < qty_ordered
        and status in ('open', 'partial')
      group by purchase_orders.id
      union all
      select 'transfer', transfers.id, number, locations.name, to_location_id, qty_sent - qty_received, null
      from transfer_lines
      join transfers on transfers.id = transfer_id
      join locations on locations.id = from_location_id
      where product_id = ${sql.placeholder('productId')} and qty_received < qty_sent and closed_at is null
    ) as incoming
    join locations on locations.id = "locationId"
    order by "expectedDate" nulls first, "sourceNumber"`,
);

export function getIncomingStock(db: Database, productId: string): Promise<IncomingStock[]> {
  return selectIncomingStock(db, { productId });
}
