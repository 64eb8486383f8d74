import { eq, sql, type SQL } from 'drizzle-orm';

import { validateStocktakeIsOpen } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeUpdate } from '@/domain/stocktakes/schemas';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, requireRecord } from '@/server/http/problems';

import { getLines } from './lineQueries';
import { getStocktake } from './queries';
import { stocktakes } from './tables';

export type LockedStocktake = typeof stocktakes.$inferSelect;

function sumValue(qty: SQL, condition: SQL): SQL {
  return sql`coalesce(sum((${qty}) * unit_cost) filter (where ${condition}), 0.00)::text`;
}

/** An uncounted product whose stock moved during the stocktake was physically present, so it is never zeroed. */
export const zeroableCondition = sql`status = 'uncounted' and not has_moved and qty_expected <> qty_packed`;

/** Returns a subquery that aggregates the lines of `stocktakeId` into `StocktakeTotals`. */
export function selectTotals(stocktakeId: string | SQL): SQL {
  return sql`(
    select jsonb_build_object(
      'lineCount', count(*),
      'uncountedLineCount', count(*) filter (where status in ('uncounted', 'recount')),
      'matchedLineCount', count(*) filter (where status = 'matched'),
      'gainLineCount', count(*) filter (where qty_variance > 0),
      'gainValue', ${sumValue(sql`qty_variance`, sql`qty_variance > 0`)},
      'lossLineCount', count(*) filter (where qty_variance < 0),
      'lossValue', ${sumValue(sql`qty_variance`, sql`qty_variance < 0`)},
      'netValue', ${sumValue(sql`qty_variance`, sql`qty_variance <> 0`)},
      'uncostedLineCount', count(*) filter (where qty_variance <> 0 and unit_cost is null),
      'zeroableLineCount', count(*) filter (where ${zeroableCondition}),
      'zeroableValue', ${sumValue(sql`qty_packed - qty_expected`, zeroableCondition)})
    from stocktake_lines where stocktake_id = ${stocktakeId})`;
}

/** Serialises the writes to a stocktake. This lock precedes those of stock levels. */
export async function lockStocktake({ db }: Transaction, id: string): Promise<LockedStocktake> {
  const [stocktake] = await db.select().from(stocktakes).where(eq(stocktakes.id, id)).for('no key update');
  return requireRecord(stocktake, 'stocktake', id);
}

export async function lockOpenStocktake(tx: Transaction, id: string): Promise<LockedStocktake> {
  const stocktake = await lockStocktake(tx, id);
  assertNoViolation(validateStocktakeIsOpen(stocktake));
  return stocktake;
}

/** Stores `changes` and the totals of the lines, and makes earlier reviews stale. */
export async function saveStocktake(
  tx: Transaction,
  id: string,
  changes: Partial<typeof stocktakes.$inferInsert> = {},
): Promise<Stocktake> {
  await tx.db
    .update(stocktakes)
    .set({ ...changes, totals: selectTotals(id), version: sql`${stocktakes.version} + 1` })
    .where(eq(stocktakes.id, id));
  tx.recordChange('stocktake', id);
  return getStocktake(tx.db, id);
}

/** Completes a command that changed the lines of `productIds`. */
export async function saveLineUpdate(
  tx: Transaction,
  id: string,
  productIds: readonly string[],
): Promise<StocktakeUpdate> {
  return { stocktake: await saveStocktake(tx, id), lines: await getLines(tx.db, id, productIds) };
}
