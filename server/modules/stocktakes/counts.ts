import { and, desc, eq, type SQL } from 'drizzle-orm';
import { difference, keyBy, uniq } from 'es-toolkit';

import type { AddCounts, CorrectCount, LineParams } from '@/domain/stocktakes/requests';
import { isBinInScope } from '@/domain/stocktakes/rules';
import type { StocktakeUpdate } from '@/domain/stocktakes/schemas';
import { matchAny, matchFilter } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { UserTransaction } from '@/server/db/transaction';
import { createUnknownReferenceError, requireRecord } from '@/server/http/problems';
import { products, stockLevels } from '@/server/modules/inventory/tables';
import { resolveScannedLines } from '@/server/modules/inventory/unresolvedScans';

import { evaluateLines, saveLineChanges } from './evaluation';
import { matchLines } from './lineQueries';
import { lockOpenStocktake, saveLineUpdate, type LockedStocktake } from './lockedStocktakes';
import { stocktakeCounts, stocktakeLines } from './tables';

export type CountRequest =
  | { endpointName: 'addStocktakeCounts'; params: { id: string }; body: AddCounts }
  | { endpointName: 'correctStocktakeCount'; params: LineParams; body: CorrectCount };

function matchCounts({ id, productId }: LineParams, userId?: string): SQL | undefined {
  return and(
    eq(stocktakeCounts.stocktakeId, id),
    eq(stocktakeCounts.productId, productId),
    matchFilter(stocktakeCounts.userId, userId),
  );
}

/** Voids the line's counts by `userId`, or by everyone. */
export async function voidCounts(
  { db }: UserTransaction,
  params: LineParams,
  userId?: string,
): Promise<void> {
  await db.update(stocktakeCounts).set({ isVoided: true }).where(matchCounts(params, userId));
}

/**
 * Appends lines for products that the stocktake did not list, and returns the ids that match no product.
 * Stray units of a product that is stored outside the counted bins are not its whole stock, so its line is skipped.
 */
async function appendLines(
  tx: UserTransaction,
  stocktake: LockedStocktake,
  productIds: readonly string[],
): Promise<string[]> {
  if (productIds.length === 0) return [];
  const rows = await tx.db
    .select({ productId: products.id, binCode: stockLevels.binCode, onHand: stockLevels.onHand })
    .from(products)
    .leftJoin(
      stockLevels,
      and(eq(stockLevels.productId, products.id), eq(stockLevels.locationId, stocktake.locationId)),
    )
    .where(matchAny(products.id, productIds));
  const lines = rows.map(({ productId, binCode, onHand }, rowIndex) => {
    const isOutOfRange = Boolean(onHand) && !isBinInScope(binCode, stocktake);
    return {
      stocktakeId: stocktake.id,
      productId,
      seq: stocktake.totals.lineCount + rowIndex,
      binCode,
      qtyExpected: onHand ?? 0,
      isOutOfRange,
      isSkipped: isOutOfRange,
    };
  });
  insertRows(tx, stocktakeLines, lines);
  return difference(
    productIds,
    rows.map((row) => row.productId),
  );
}

async function insertCounts(
  tx: UserTransaction,
  stocktake: LockedStocktake,
  body: AddCounts,
): Promise<string[]> {
  const { db } = tx;
  const { id: stocktakeId, locationId, createdAt } = stocktake;
  const countedLines = [...body.lines, ...(await resolveScannedLines(db, { ...body, locationId }))];
  const productIds = uniq(countedLines.map((line) => line.productId));
  const listedLines = keyBy(
    await db
      .select({ productId: stocktakeLines.productId, recountRequestedAt: stocktakeLines.recountRequestedAt })
      .from(stocktakeLines)
      .where(matchLines(stocktakeId, productIds)),
    (line) => line.productId,
  );
  const [unknownId] = await appendLines(
    tx,
    stocktake,
    productIds.filter((productId) => !listedLines[productId]),
  );
  if (unknownId)
    throw createUnknownReferenceError(`lines.${productIds.indexOf(unknownId)}.productId`, unknownId);

  const counts = countedLines.map(({ productId, qty, occurredAt: deviceTime = tx.occurredAt }) => {
    const timeMs = Math.max(
      Date.parse(createdAt),
      Math.min(Date.parse(deviceTime), Date.parse(tx.occurredAt)),
    );
    const occurredAt = new Date(timeMs).toISOString();
    // A recount covers the same units as every count that preceded its request.
    const isVoided = occurredAt < (listedLines[productId]?.recountRequestedAt ?? '');
    return { stocktakeId, productId, userId: tx.actor.id, qty, occurredAt, isVoided };
  });
  insertRows(tx, stocktakeCounts, counts);

  // The decision to skip a line did not take a later count into account.
  const changedProductIds = counts.flatMap((count) => (count.isVoided ? [] : count.productId));
  await db
    .update(stocktakeLines)
    .set({ isSkipped: false })
    .where(
      and(
        matchLines(stocktakeId, changedProductIds),
        eq(stocktakeLines.isSkipped, true),
        eq(stocktakeLines.isOutOfRange, false),
      ),
    );
  return productIds;
}

/** A correction of counts that a recount request has voided is itself stored as voided. */
async function insertCorrection(
  tx: UserTransaction,
  params: LineParams,
  { qty }: CorrectCount,
): Promise<void> {
  const { id: stocktakeId, productId } = params;
  const userId = tx.actor.id;
  const { occurredAt, isVoided } = stocktakeCounts;
  const [row] = await tx.db
    .select({ occurredAt, isVoided })
    .from(stocktakeCounts)
    .where(matchCounts(params, userId))
    .orderBy(isVoided, desc(occurredAt))
    .limit(1);
  const lastCount = requireRecord(row, "the user's count of product", productId);
  await voidCounts(tx, params, userId);
  if (qty !== null) insertRows(tx, stocktakeCounts, [{ ...lastCount, stocktakeId, productId, userId, qty }]);
}

/** Stores the counts of `request`, and returns the ids of the products whose lines must be evaluated. */
export async function storeCounts(
  tx: UserTransaction,
  stocktake: LockedStocktake,
  request: CountRequest,
): Promise<string[]> {
  if (request.endpointName === 'addStocktakeCounts') return insertCounts(tx, stocktake, request.body);
  await insertCorrection(tx, request.params, request.body);
  return [request.params.productId];
}

export async function recordCounts(tx: UserTransaction, request: CountRequest): Promise<StocktakeUpdate> {
  const stocktake = await lockOpenStocktake(tx, request.params.id);
  const productIds = await storeCounts(tx, stocktake, request);
  saveLineChanges(tx, stocktake.id, await evaluateLines(tx, stocktake, productIds));
  return saveLineUpdate(tx, stocktake.id, productIds);
}
