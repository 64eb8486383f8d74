import { and, isNotNull, type SQL } from 'drizzle-orm';

import type { PostStocktake } from '@/domain/stocktakes/requests';
import { POSTED_LINE_STATUSES, validateStocktakeIsOpen } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeUpdate } from '@/domain/stocktakes/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError } from '@/server/http/problems';
import { postCount } from '@/server/modules/inventory/counts';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';

import { storeCounts, type CountRequest } from './counts';
import { evaluateLines, saveLineChanges, type LineChange } from './evaluation';
import { matchLines } from './lineQueries';
import {
  lockOpenStocktake,
  lockStocktake,
  saveLineUpdate,
  saveStocktake,
  zeroableCondition,
  type LockedStocktake,
} from './lockedStocktakes';
import { getStocktake } from './queries';
import { stocktakeLines } from './tables';

const postedCondition = matchAny(stocktakeLines.status, POSTED_LINE_STATUSES);

async function lockLineLevels(
  tx: Transaction,
  { locationId }: LockedStocktake,
  condition: SQL | undefined,
): Promise<void> {
  const lines = await tx.db
    .select({ productId: stocktakeLines.productId })
    .from(stocktakeLines)
    .where(condition);
  await lockStockLevels(
    tx,
    lines.map(({ productId }) => ({ productId, locationId })),
  );
}

/**
 * Posts the lines as one count, and returns its id, or null without any line to post. A zeroed line is dated at the
 * start of the stocktake, so that a receipt or a count that is still in an outbox takes effect after it.
 */
async function postLines(
  tx: Transaction,
  { id, number, locationId, createdAt }: LockedStocktake,
  productIds?: readonly string[],
): Promise<string | null> {
  const { productId, qtyShelf, qtyPacked, qtyMoved, countedAt, seq } = stocktakeLines;
  const rows = await tx.db
    .select({ productId, qtyShelf, qtyPacked, qtyMoved, countedAt })
    .from(stocktakeLines)
    .where(and(matchLines(id, productIds), postedCondition))
    .orderBy(seq);
  if (rows.length === 0) return null;
  const lines = rows.map((row) => ({
    productId: row.productId,
    qtyCounted: (row.qtyShelf ?? 0) + row.qtyPacked + row.qtyMoved,
    occurredAt: row.countedAt ?? createdAt,
  }));
  return (await postCount(tx, { locationId, reason: `Stocktake ${number}`, lines })).id;
}

/** Work from an offline device can change the balance at the time of a count after that count arrived. */
export async function reviewStocktake(tx: UserTransaction, id: string): Promise<Stocktake> {
  const changes = await evaluateLines(tx, await lockOpenStocktake(tx, id));
  if (changes.length === 0) return getStocktake(tx.db, id);
  saveLineChanges(tx, id, changes);
  return saveStocktake(tx, id);
}

/** Whether the line would post another variance than the reviewed one. Zeroing fewer units is accepted. */
function isUnreviewedChange({ status, before, after }: LineChange, isZeroing: boolean): boolean {
  if (status === 'uncounted') {
    const hasOtherLoss = after.qtyExpected !== before.qtyExpected || after.qtyPacked < before.qtyPacked;
    return isZeroing && !after.hasMoved && hasOtherLoss;
  }
  return (
    POSTED_LINE_STATUSES.includes(status) &&
    (after.isSuperseded || after.qtyExpected - after.qtyPacked !== before.qtyExpected - before.qtyPacked)
  );
}

export async function postStocktake(
  tx: UserTransaction,
  id: string,
  { version, uncountedAction }: PostStocktake,
): Promise<Stocktake> {
  const stocktake = await lockOpenStocktake(tx, id);
  const isZeroing = uncountedAction === 'zero';
  await lockLineLevels(
    tx,
    stocktake,
    and(matchLines(id), isZeroing ? undefined : isNotNull(stocktakeLines.qtyShelf)),
  );
  const changes = await evaluateLines(tx, stocktake);
  if (stocktake.version !== version || changes.some((change) => isUnreviewedChange(change, isZeroing))) {
    throw new ProblemError({
      code: 'stocktake_changed',
      detail: `stocktake ${stocktake.number} differs from reviewed version ${version}; review it again`,
    });
  }
  saveLineChanges(tx, id, changes);
  if (isZeroing)
    await tx.db
      .update(stocktakeLines)
      .set({ isZeroed: true })
      .where(and(matchLines(id), zeroableCondition));
  const documentId = await postLines(tx, stocktake);
  return saveStocktake(tx, id, {
    status: 'posted',
    documentId,
    closedBy: tx.actor.id,
    closedAt: tx.occurredAt,
  });
}

/**
 * Adds a count that a manager approved to a posted stocktake, and posts the new sums of its products.
 * `authorTx` is `tx` with the count's author and time.
 */
export async function applyLateCounts(
  tx: Transaction,
  authorTx: UserTransaction,
  request: CountRequest,
): Promise<StocktakeUpdate> {
  const { id } = request.params;
  const stocktake = await lockStocktake(tx, id);
  const isWithdrawal = 'qty' in request.body && request.body.qty === null;
  if (stocktake.status !== 'posted' || isWithdrawal) assertNoViolation(validateStocktakeIsOpen(stocktake));

  const productIds = await storeCounts(authorTx, stocktake, request);
  const lineCondition = and(matchLines(id, productIds), isNotNull(stocktakeLines.qtyShelf));
  await lockLineLevels(tx, stocktake, matchLines(id, productIds));
  // A posted line stays posted: the ledger itself keeps a newer count intact.
  const changes = (await evaluateLines(tx, stocktake, productIds)).map(({ after, ...change }) => ({
    ...change,
    after: {
      ...after,
      hasMoved: change.before.hasMoved,
      isSuperseded: after.isSuperseded && !POSTED_LINE_STATUSES.includes(change.status),
    },
  }));
  saveLineChanges(tx, id, changes);
  await tx.db.update(stocktakeLines).set({ isZeroed: false }).where(lineCondition);
  const lateDocumentId = await postLines(tx, stocktake, productIds);
  await tx.db.update(stocktakeLines).set({ lateDocumentId }).where(and(lineCondition, postedCondition));
  return saveLineUpdate(tx, id, productIds);
}
