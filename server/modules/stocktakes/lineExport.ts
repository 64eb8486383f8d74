import { sql } from 'drizzle-orm';

import type { LineListQuery } from '@/domain/stocktakes/requests';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import type { Database } from '@/server/db/pool';
import type { CsvExport, CsvSource } from '@/server/modules/csvExports/csvStream';

import { listLines } from './lineQueries';

const STATUS_LABEL = `case line.status
  when 'uncounted' then 'Not counted' when 'recount' then 'Recount' when 'matched' then 'Matches'
  when 'variance' then 'Difference' when 'skipped' then 'Left as is' when 'superseded' then 'Counted since'
  else 'Set to zero' end`;

const COUNTER_NAMES = `
  select string_agg(distinct users.name, ', ') from stocktake_counts join users on users.id = user_id
  where stocktake_id = line.stocktake_id and product_id = line.product_id and not is_voided`;

export function defineLineExport(
  db: Database,
  { id, number }: Stocktake,
  query: Pick<LineListQuery, 'status' | 'sort'>,
): CsvExport {
  const source: CsvSource = {
    async listPage(page) {
      const { items, nextCursor } = (await listLines(db, id, { ...query, ...page })).parseValue();
      return { items: items.map((line) => line.product), nextCursor };
    },
    // `limit` keeps the primary key lookup, whatever the planner estimates for a new stocktake.
    joins: sql`
      join products on products.id = page.id
      cross join lateral (
        select * from stocktake_lines where stocktake_id = ${id} and product_id = page.id limit 1
      ) as line`,
  };
  return {
    name: `stocktake-${number}`,
    sources: [source],
    columns: [
      ['Bin', 'line.bin_code', 'identifier'],
      ['SKU', 'sku', 'identifier'],
      ['Product', 'products.name'],
      ['Status', STATUS_LABEL],
      ['Expected', 'qty_expected', 'number'],
      ['On the shelf', 'qty_shelf', 'number'],
      ['Picked or packed', 'qty_packed', 'number'],
      ['Difference', 'qty_variance', 'number'],
      ['Unit cost', 'line.unit_cost', 'number'],
      ['Difference at cost', 'qty_variance * line.unit_cost', 'number'],
      ['Counted by', COUNTER_NAMES],
      ['Counted at', 'counted_at', 'instant'],
    ],
  };
}
