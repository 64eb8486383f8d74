import { sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

import { formatInstant } from '@/server/db/json';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { getPackedStock, getPastPackedStock } from '@/server/modules/inventory/packedQueries';

import { matchLines } from './lineQueries';
import type { LockedStocktake } from './lockedStocktakes';
import { stocktakeLines } from './tables';

const FIGURE_NAMES = [
  'qtyShelf',
  'countedAt',
  'qtyPacked',
  'qtyExpected',
  'unitCost',
  'hasMoved',
  'isSuperseded',
] as const;

type StoredLine = typeof stocktakeLines.$inferSelect;
/** The columns of a line that derive from its counts and from the ledger. */
type LineFigures = Pick<StoredLine, (typeof FIGURE_NAMES)[number]>;

export type LineChange = Pick<StoredLine, 'productId' | 'seq' | 'status' | 'qtyVariance'> & {
  before: LineFigures;
  after: LineFigures;
};

// An upsert finds each row through the primary key, whatever the planner estimates for a new stocktake.
const updateFiguresClause = sql.raw(`
  on conflict (stocktake_id, product_id) do update
  set ${FIGURE_NAMES.map((name) => `${snakeCase(name)} = excluded.${snakeCase(name)}`).join(', ')}`);

/**
 * Compares each line's counts with the ledger balance at its last count, and returns the lines whose stored
 * figures differ. Without `productIds` it evaluates every line.
 */
export async function evaluateLines(
  { db }: Transaction,
  { id, locationId, createdAt }: LockedStocktake,
  productIds?: readonly string[],
): Promise<LineChange[]> {
  const { rows } = await db.execute<LineChange>(sql`
    select product_id as "productId", seq, status, qty_variance as "qtyVariance",
      json_build_object('qtyShelf', qty_shelf, 'countedAt', ${formatInstant(sql`counted_at`)},
        'qtyPacked', qty_packed, 'qtyExpected', qty_expected, 'unitCost', unit_cost::text,
        'hasMoved', has_moved, 'isSuperseded', is_superseded) as before,
      json_build_object('qtyShelf', tally.qty, 'countedAt', ${formatInstant(sql`last_at`)},
        'qtyExpected', coalesce((
          select on_hand from stock_levels
          where product_id = stocktake_lines.product_id and location_id = ${locationId}
        ), 0) - later_delta,
        'unitCost', (select unit_cost::text from products where id = stocktake_lines.product_id),
        'hasMoved', interim_movement_count > 0, 'isSuperseded', later_count_count > 0) as after
    from stocktake_lines
    cross join lateral (
      select sum(qty) as qty, min(occurred_at) as first_at, max(occurred_at) as last_at from stocktake_counts
      where stocktake_id = ${id} and product_id = stocktake_lines.product_id and not is_voided
    ) as tally
    cross join lateral (
      select coalesce(sum(on_hand_delta) filter (where occurred_at > last_at), 0) as later_delta,
        count(*) filter (where occurred_at > last_at and type = 'count') as later_count_count,
        count(*) filter (where occurred_at <= last_at or last_at is null) as interim_movement_count
      from stock_movements
      where product_id = stocktake_lines.product_id and location_id = ${locationId}
        and occurred_at > coalesce(first_at, ${createdAt}) and (on_hand_delta <> 0 or type = 'count')
    ) as ledger
    where ${matchLines(id, productIds)}`);

  const countedLines = rows.flatMap(({ productId, after }) =>
    after.countedAt ? { productId, occurredAt: after.countedAt } : [],
  );
  const pastPackedStock = await getPastPackedStock(db, locationId, countedLines);
  const packedStock = countedLines.length < rows.length ? await getPackedStock(db, locationId) : {};
  return rows.flatMap((row) => {
    const qtyPacked = (row.after.countedAt ? pastPackedStock : packedStock)[row.productId] ?? 0;
    const after = { ...row.after, qtyPacked };
    return FIGURE_NAMES.every((name) => after[name] === row.before[name]) ? [] : { ...row, after };
  });
}

export function saveLineChanges(
  { db }: Transaction,
  stocktakeId: string,
  changes: readonly LineChange[],
): Promise<void> {
  const rows = changes.map(({ productId, seq, after }) => ({ stocktakeId, productId, seq, ...after }));
  return insertRows(db, stocktakeLines, rows, updateFiguresClause);
}
