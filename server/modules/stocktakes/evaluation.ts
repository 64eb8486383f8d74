import { sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

import { insertRows } from '@/server/db/insertRows';
import { formatInstant } from '@/server/db/json';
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
  'qtyMoved',
  'unitCost',
  'hasMoved',
  'isSuperseded',
] as const;

type StoredLine = typeof stocktakeLines.$inferSelect;
/** The columns of a line that derive from its counts and from the ledger. */
type LineFigures = Pick<StoredLine, (typeof FIGURE_NAMES)[number]>;

export type LineChange = Pick<StoredLine, 'productId' | 'seq' | 'status'> & {
  before: LineFigures;
  after: LineFigures;
};

type LineRow = Omit<LineChange, 'after'> & {
  ledgerFigures: Omit<LineFigures, 'qtyPacked' | 'qtyMoved'>;
  /** Null unless it precedes `ledgerFigures.countedAt`. */
  firstCountedAt: string | null;
  /** The units that came in, less those that went out, between the first and the last count. */
  interimDelta: number;
};

// An upsert finds each row through the primary key, whatever the planner estimates for a new stocktake.
const updateFiguresClause = `
  on conflict (stocktake_id, product_id) do update
  set ${FIGURE_NAMES.map((name) => `${snakeCase(name)} = excluded.${snakeCase(name)}`).join(', ')}`;

async function selectLineRows(
  { db }: Transaction,
  { id, locationId, createdAt, status }: LockedStocktake,
  productIds?: readonly string[],
): Promise<LineRow[]> {
  // After posting, the ledger balance includes the line's own variance.
  const postedVariance = status === 'posted' ? sql`qty_variance` : sql`0`;
  const { rows } = await db.execute<LineRow>(sql`
    select product_id as "productId", seq, status, interim_delta::int as "interimDelta",
      ${formatInstant(sql`nullif(first_at, last_at)`)} as "firstCountedAt",
      json_build_object('qtyShelf', qty_shelf, 'countedAt', ${formatInstant(sql`counted_at`)},
        'qtyPacked', qty_packed, 'qtyExpected', qty_expected, 'qtyMoved', qty_moved, 'unitCost', unit_cost::text,
        'hasMoved', has_moved, 'isSuperseded', is_superseded) as before,
      json_build_object('qtyShelf', tally.qty, 'countedAt', ${formatInstant(sql`last_at`)},
        'qtyExpected', coalesce(on_hand, 0) - later_delta - ${postedVariance},
        'unitCost', (select unit_cost::text from products where id = stocktake_lines.product_id),
        'hasMoved', interim_movement_count > 0
          or (last_at is null and level.bin_code is distinct from stocktake_lines.bin_code),
        'isSuperseded', later_count_count > 0) as "ledgerFigures"
    from stocktake_lines
    left join lateral (
      select on_hand, bin_code from stock_levels
      where product_id = stocktake_lines.product_id and location_id = ${locationId} limit 1
    ) as level on true
    cross join lateral (
      select sum(qty) as qty, min(occurred_at) as first_at, max(occurred_at) as last_at from stocktake_counts
      where stocktake_id = ${id} and product_id = stocktake_lines.product_id and not is_voided
    ) as tally
    cross join lateral (
      select coalesce(sum(on_hand_delta) filter (where occurred_at > last_at), 0) as later_delta,
        count(*) filter (where occurred_at > last_at and type = 'count') as later_count_count,
        count(*) filter (where occurred_at <= last_at or last_at is null) as interim_movement_count,
        coalesce(sum(on_hand_delta) filter (
          where occurred_at <= last_at and type not in ('count', 'count_correction')
        ), 0) as interim_delta
      from stock_movements
      where product_id = stocktake_lines.product_id and location_id = ${locationId}
        and occurred_at > coalesce(first_at, ${createdAt}) and (on_hand_delta <> 0 or type = 'count')
    ) as ledger
    where ${matchLines(id, productIds)}`);
  return rows;
}

function getAbsoluteVariance({ qtyShelf, qtyPacked, qtyExpected }: LineFigures): number {
  return Math.abs((qtyShelf ?? 0) + qtyPacked - qtyExpected);
}

/**
 * Compares each line's counts with the ledger, and returns the lines whose stored figures differ. Without
 * `productIds` it evaluates every line.
 *
 * If units moved between two counts, the sum is the stock at the first count when their shelf had been counted,
 * and at the last count when it had not. The shelf is unknown, so the time with the smaller variance is used.
 */
export async function evaluateLines(
  tx: Transaction,
  stocktake: LockedStocktake,
  productIds?: readonly string[],
): Promise<LineChange[]> {
  const { locationId } = stocktake;
  const rows = await selectLineRows(tx, stocktake, productIds);

  function getPackedStockAt(getInstant: (row: LineRow) => string | null): Promise<Record<string, number>> {
    const lines = rows.flatMap((row) => {
      const occurredAt = getInstant(row);
      return occurredAt ? { productId: row.productId, occurredAt } : [];
    });
    return getPastPackedStock(tx.db, locationId, lines);
  }

  const firstPackedStock = await getPackedStockAt((row) => row.firstCountedAt);
  const lastPackedStock = await getPackedStockAt((row) => row.ledgerFigures.countedAt);
  const hasUncountedLine = rows.some((row) => !row.ledgerFigures.countedAt);
  const packedStock = hasUncountedLine
    ? (await getPackedStock(tx.db, locationId)).parseValue().qtyByProductId
    : {};

  function getFigures({ productId, ledgerFigures, firstCountedAt, interimDelta }: LineRow): LineFigures {
    const qtyPacked = (ledgerFigures.countedAt ? lastPackedStock : packedStock)[productId] ?? 0;
    const firstQtyPacked = firstCountedAt ? (firstPackedStock[productId] ?? 0) : qtyPacked;
    const hasMoved = ledgerFigures.hasMoved || firstQtyPacked !== qtyPacked;
    const lastFigures = { ...ledgerFigures, hasMoved, qtyPacked, qtyMoved: 0 };
    const firstFigures = {
      ...lastFigures,
      qtyPacked: firstQtyPacked,
      qtyExpected: lastFigures.qtyExpected - interimDelta,
      qtyMoved: interimDelta,
    };
    // More units than were counted cannot have left the counted shelves.
    const isPossible = (lastFigures.qtyShelf ?? 0) + firstQtyPacked + interimDelta >= qtyPacked;
    const isCloser = getAbsoluteVariance(firstFigures) < getAbsoluteVariance(lastFigures);
    return isPossible && isCloser ? firstFigures : lastFigures;
  }

  return rows.flatMap((row) => {
    const after = getFigures(row);
    return FIGURE_NAMES.every((name) => after[name] === row.before[name]) ? [] : { ...row, after };
  });
}

export function saveLineChanges(tx: Transaction, stocktakeId: string, changes: readonly LineChange[]): void {
  const rows = changes.map(({ productId, seq, after }) => ({ stocktakeId, productId, seq, ...after }));
  insertRows(tx, stocktakeLines, rows, updateFiguresClause);
}
