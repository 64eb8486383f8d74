import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';
import { z } from 'zod';

import { getAvailableQty, type MovementSourceType, type MovementType } from '@/domain/inventory/stock';
import { insertRows } from '@/server/db/insertRows';
import { formatInstant } from '@/server/db/json';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { defineConditionalJob, defineJob } from '@/server/jobs/job';
import { backorderedQtyQuery } from '@/server/modules/orders/demandQueries';
import { orderLines, orders } from '@/server/modules/orders/tables';

import { addToSalesTotal } from './salesTotals';
import { requestRecounts } from './stockAlerts';
import { formatStockKey, type StockKey, type StockLevel, type StockLevelChange } from './stockKeys';
import { getLockedStockLevel, lockStockLevels, saveStockLevels } from './stockLevels';
import { stockMovements } from './tables';

/** Goods that moved this shortly before a count may not have been on the shelf when it was counted. */
const RECOUNT_WINDOW_MS = 60 * 60 * 1000;

export interface NewMovement extends StockKey {
  type: MovementType;
  onHandDelta?: number;
  reservedDelta?: number;
  sourceType: MovementSourceType;
  sourceId: string;
  /** In the form of `Date.toISOString`. Defaults to the transaction's `occurredAt`. */
  occurredAt?: string;
}
type Movement = Required<NewMovement> & { id: string; actorId: string | null };

/** Handled by the orders module, whose row locks must be taken before those of stock levels. */
export const fillBackordersJob = defineJob(
  'fill_backorders',
  z.object({ locationId: z.string(), productIds: z.array(z.string()) }),
);

const enqueueBackorderFill = defineConditionalJob(
  fillBackordersJob,
  [orders, orderLines],
  sql`
    select ${sql.placeholder('locationId')}::uuid as "locationId", array_agg("productId") as "productIds"
    from (${backorderedQtyQuery}) as backorders having count(*) > 0`,
);

const selectNextCounts = defineSqlStatement<{ movementIndex: number; sourceId: string; occurredAt: string }>(
  'select_next_counts',
  sql`
    select (input.ordinality - 1)::int as "movementIndex", next_count.source_id as "sourceId",
      ${formatInstant(sql`next_count.occurred_at`)} as "occurredAt"
    from unnest(
      ${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('locationIds')}::uuid[],
      ${sql.placeholder('occurredAts')}::timestamptz[]
    ) with ordinality as input (product_id, location_id, occurred_at, ordinality)
    cross join lateral (
      select source_id, occurred_at from stock_movements
      where product_id = input.product_id and location_id = input.location_id and type = 'count'
        and occurred_at > input.occurred_at
      order by occurred_at limit 1
    ) as next_count`,
);

function createMovement(tx: Transaction, movement: NewMovement): Movement {
  return {
    id: createId(),
    type: movement.type,
    productId: movement.productId,
    locationId: movement.locationId,
    onHandDelta: movement.onHandDelta ?? 0,
    reservedDelta: movement.reservedDelta ?? 0,
    sourceType: movement.sourceType,
    sourceId: movement.sourceId,
    actorId: tx.actor?.id ?? null,
    occurredAt: movement.occurredAt ?? tx.occurredAt,
  };
}

/**
 * A movement that occurred before an already posted count is included in that count. Returns the
 * opposite movements, each dated at its count, that keep the counted quantity intact.
 */
async function createCountCorrections(tx: Transaction, movements: readonly Movement[]): Promise<Movement[]> {
  const lateMovements = movements.filter(
    (movement) =>
      movement.onHandDelta !== 0 &&
      movement.occurredAt < (getLockedStockLevel(tx, movement).lastCountedAt ?? ''),
  );
  if (lateMovements.length === 0) return [];
  const nextCounts = await selectNextCounts(tx.db, {
    productIds: lateMovements.map((movement) => movement.productId),
    locationIds: lateMovements.map((movement) => movement.locationId),
    occurredAts: lateMovements.map((movement) => movement.occurredAt),
  });

  const corrections: Movement[] = [];
  const uncertainKeys: StockKey[] = [];
  for (const { movementIndex, sourceId, occurredAt } of nextCounts) {
    const movement = lateMovements[movementIndex];
    if (!movement) continue;
    corrections.push(
      createMovement(tx, {
        ...movement,
        type: 'count_correction',
        onHandDelta: -movement.onHandDelta,
        reservedDelta: 0,
        sourceType: 'stock_document',
        sourceId,
        occurredAt,
      }),
    );
    if (Date.parse(occurredAt) - Date.parse(movement.occurredAt) <= RECOUNT_WINDOW_MS)
      uncertainKeys.push(movement);
  }
  await requestRecounts(tx, uncertainKeys);
  return corrections;
}

function applyMovement(level: StockLevel, movement: Movement): StockLevel {
  const isLatestCount = movement.type === 'count' && movement.occurredAt > (level.lastCountedAt ?? '');
  return {
    ...addToSalesTotal(level, movement),
    onHand: level.onHand + movement.onHandDelta,
    reserved: level.reserved + movement.reservedDelta,
    lastCountedAt: isLatestCount ? movement.occurredAt : level.lastCountedAt,
  };
}

function enqueueBackorderFills(tx: Transaction, changes: readonly StockLevelChange[]): void {
  const increasedLevels = changes.flatMap(({ before, after }) =>
    getAvailableQty(after) > Math.max(0, getAvailableQty(before)) ? after : [],
  );
  for (const [locationId, levels] of Object.entries(groupBy(increasedLevels, (level) => level.locationId))) {
    enqueueBackorderFill(tx, { locationId, productIds: levels.map((level) => level.productId) });
  }
}

/**
 * The only way to change stock: appends `newMovements` to the ledger, updates the stock levels and reports
 * their consequences, in the caller's transaction. `onHand` may become negative; `reserved` may not.
 */
export async function postStockMovements(
  tx: Transaction,
  newMovements: readonly NewMovement[],
): Promise<void> {
  const requestedMovements = newMovements
    .map((movement) => createMovement(tx, movement))
    // A count without a difference is kept, because late movements are corrected against its time.
    .filter(
      (movement) => movement.onHandDelta !== 0 || movement.reservedDelta !== 0 || movement.type === 'count',
    );
  if (requestedMovements.length === 0) return;

  await lockStockLevels(tx, requestedMovements);
  const movements = [...requestedMovements, ...(await createCountCorrections(tx, requestedMovements))];
  insertRows(tx, stockMovements, movements);

  const levels = new Map<string, StockLevel>();
  for (const movement of movements) {
    const key = formatStockKey(movement);
    levels.set(key, applyMovement(levels.get(key) ?? getLockedStockLevel(tx, movement), movement));
  }
  const changes = await saveStockLevels(tx, [...levels.values()]);
  tx.runBeforeCommit(() => enqueueBackorderFills(tx, changes));
}
