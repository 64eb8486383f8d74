import { and, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { compact, groupBy, uniq } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { compareBinCodes } from '@/domain/inventory/binCodes';
import type { CreateStocktake, LineDecision, LineParams } from '@/domain/stocktakes/requests';
import { isBinInScope, validateNoOverlap } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeUpdate } from '@/domain/stocktakes/schemas';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import { getOnlyRow } from '@/server/db/statements';
import type { UserTransaction } from '@/server/db/transaction';
import {
  assertNoViolation,
  createUnknownReferenceError,
  ProblemError,
  requireRecord,
} from '@/server/http/problems';
import { getPackedStock } from '@/server/modules/inventory/packedQueries';
import { products, stockLevels } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';

import { voidCounts } from './counts';
import { evaluateLines, saveLineChanges } from './evaluation';
import { matchLines } from './lineQueries';
import { lockOpenStocktake, saveLineUpdate, saveStocktake, selectTotals } from './lockedStocktakes';
import { getStocktake } from './queries';
import { stocktakeLines, stocktakes } from './tables';

type NewStocktake = Pick<Stocktake, 'id' | 'locationId' | 'fromBinCode' | 'toBinCode'>;

/** The location's row lock serialises this check with other new stocktakes. */
async function assertNoOverlap({ db }: UserTransaction, stocktake: NewStocktake): Promise<void> {
  const { locationId } = stocktake;
  const [location] = await db
    .select()
    .from(locations)
    .where(eq(locations.id, locationId))
    .for('no key update');
  if (!location) throw createUnknownReferenceError('locationId', locationId);
  const openStocktakes = await db
    .select()
    .from(stocktakes)
    .where(and(eq(stocktakes.status, 'open'), eq(stocktakes.locationId, locationId)));
  assertNoViolation(validateNoOverlap(stocktake, openStocktakes));
}

/** Bin codes have a natural order that no index has, so the range is applied to the location's distinct codes. */
async function matchBinsInScope({ db }: UserTransaction, stocktake: NewStocktake): Promise<SQL | undefined> {
  if (stocktake.fromBinCode === null) return undefined;
  const { rows } = await db.execute<{ binCodes: (string | null)[] }>(sql`
    select to_json(array(
      select distinct bin_code from stock_levels where location_id = ${stocktake.locationId})) as "binCodes"`);
  return matchAny(
    stockLevels.binCode,
    compact(getOnlyRow(rows).binCodes).filter((code) => isBinInScope(code, stocktake)),
  );
}

/** Lists the products in scope by bin, then by name. An archived product is listed while it has stock. */
async function insertInitialLines(tx: UserTransaction, stocktake: NewStocktake): Promise<void> {
  const { id: stocktakeId, locationId, fromBinCode, toBinCode } = stocktake;
  const { productId, binCode, onHand } = stockLevels;
  const binCondition = await matchBinsInScope(tx, stocktake);
  const levels = await tx.db
    .select({ productId, binCode, qtyExpected: onHand, unitCost: products.unitCost })
    .from(stockLevels)
    .innerJoin(products, eq(products.id, productId))
    .where(
      and(
        eq(stockLevels.locationId, locationId),
        binCondition,
        or(isNull(products.archivedAt), ne(onHand, 0)),
      ),
    )
    .orderBy(products.name, products.id);
  const levelsByBinCode = groupBy(levels, (level) => level.binCode ?? '');
  if (fromBinCode !== null && levels.length === 0) {
    const detail = `no product at location ${locationId} has a bin from ${fromBinCode} to ${toBinCode}`;
    throw new ProblemError({ code: 'stocktake_empty', detail });
  }
  const packedStock = (await getPackedStock(tx.db, locationId)).parseValue().qtyByProductId;
  insertRows(
    tx,
    stocktakeLines,
    uniq(levels.map((level) => level.binCode))
      .sort(compareBinCodes)
      .flatMap((code) => levelsByBinCode[code ?? ''] ?? [])
      .map((level, seq) => ({ stocktakeId, seq, qtyPacked: packedStock[level.productId] ?? 0, ...level })),
  );
}

export async function createStocktake(
  tx: UserTransaction,
  { locationId, fromBinCode = null, toBinCode, note }: CreateStocktake,
): Promise<Stocktake> {
  const id = createId();
  const stocktake = { id, locationId, fromBinCode, toBinCode: toBinCode ?? fromBinCode };
  await assertNoOverlap(tx, stocktake);
  await insertInitialLines(tx, stocktake);
  await tx.db.insert(stocktakes).values({
    ...stocktake,
    note,
    totals: selectTotals(id),
    createdBy: tx.actor.id,
    createdAt: tx.occurredAt,
  });
  tx.recordChange('stocktake', id);
  return getStocktake(tx.db, id);
}

export async function decideLine(
  tx: UserTransaction,
  params: LineParams,
  decision: LineDecision,
): Promise<StocktakeUpdate> {
  const { id, productId } = params;
  const stocktake = await lockOpenStocktake(tx, id);
  const [line] = await tx.db
    .update(stocktakeLines)
    .set({
      isSkipped: decision === 'skip',
      ...(decision === 'recount' && { recountRequestedAt: tx.occurredAt }),
    })
    .where(matchLines(id, productId))
    .returning({ seq: stocktakeLines.seq });
  requireRecord(line, 'stocktake line of product', productId);
  if (decision === 'recount') await voidCounts(tx, params);
  saveLineChanges(tx, id, await evaluateLines(tx, stocktake, [productId]));
  return saveLineUpdate(tx, id, [productId]);
}

export async function cancelStocktake(tx: UserTransaction, id: string): Promise<Stocktake> {
  await lockOpenStocktake(tx, id);
  return saveStocktake(tx, id, { status: 'cancelled', closedBy: tx.actor.id, closedAt: tx.occurredAt });
}
