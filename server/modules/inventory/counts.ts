import { sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import type { CreateCount, StockDocument } from '@/domain/inventory/documentSchemas';
import { defineQueuedRead } from '@/server/db/queuedStatements';
import { createArrayPlaceholder } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { resolveIncidents } from '@/server/modules/incidents/service';

import { describePostedDocument, postStockDocument, type PostedStockDocument } from './documents';
import { getPastPackedStock } from './packedQueries';
import { formatStockKey, type StockKey } from './stockKeys';
import { getLockedStockLevel, lockStockLevels } from './stockLevels';
import { resolveScannedLines } from './unresolvedScans';

interface CountedLine extends StockKey {
  qty: number;
  /** `qty` excludes the units that were packed at `occurredAt`. */
  isShelfCount: boolean;
  occurredAt: string;
}

const sumLaterMovements = defineQueuedRead<{ productId: string; onHandDelta: number }>(
  sql`
    select input.product_id as "productId", (
      select coalesce(sum(on_hand_delta), 0)::int from stock_movements
      where product_id = input.product_id and location_id = ${sql.placeholder('locationId')}
        and occurred_at > input.occurred_at
    ) as "onHandDelta"
    from unnest(${createArrayPlaceholder('productIds', 'uuid')}, ${createArrayPlaceholder('occurredAts', 'timestamptz')})
      as input (product_id, occurred_at)`,
);

/** Returns one line per product, dated at its last scan and never later than the command. */
async function getCountedLines(tx: Transaction, count: CreateCount): Promise<CountedLine[]> {
  const scannedLines = await resolveScannedLines(tx.db, count);
  const lines = [
    ...count.lines,
    ...scannedLines.map(({ qty, ...line }) => ({ ...line, qtyCounted: qty, qtyPacked: 0 })),
  ];
  return Object.entries(groupBy(lines, (line) => line.productId)).map(([productId, productLines]) => {
    const countedAtMs = Math.max(...productLines.map((line) => Date.parse(line.occurredAt ?? tx.occurredAt)));
    return {
      productId,
      locationId: count.locationId,
      qty: sumBy(productLines, (line) => line.qtyCounted - (line.qtyPacked ?? 0)),
      isShelfCount: productLines.every((line) => line.qtyPacked !== undefined),
      occurredAt: new Date(Math.min(countedAtMs, Date.parse(tx.occurredAt))).toISOString(),
    };
  });
}

/** Posts each line's difference from the ledger balance at the time when that line was counted. */
async function postCountedLines(
  tx: Transaction,
  { locationId, reason }: CreateCount,
  lines: readonly CountedLine[],
): Promise<PostedStockDocument> {
  // The sums are sent behind the lock, so they include what its previous holder committed.
  const [, laterMovementSums] = await Promise.all([
    lockStockLevels(tx, lines),
    sumLaterMovements(tx, {
      locationId,
      productIds: lines.map((line) => line.productId),
      occurredAts: lines.map((line) => line.occurredAt),
    }),
  ]);
  const shelfLines = lines.filter((line) => line.isShelfCount);
  const packedQuantities = await getPastPackedStock(tx.db, locationId, shelfLines);
  const laterDeltas = new Map(laterMovementSums.map((sum) => [sum.productId, sum.onHandDelta]));

  // A count that arrives late is not the recount that a newer count's incident requests.
  const latestLines = lines.filter(
    (line) => line.occurredAt > (getLockedStockLevel(tx, line).lastCountedAt ?? ''),
  );
  resolveIncidents(tx, 'recount_required', latestLines.map(formatStockKey));

  return postStockDocument(tx, {
    type: 'count',
    locationId,
    reason,
    lines: lines.map((line) => {
      const { productId, occurredAt } = line;
      const qtyCounted = line.qty + (packedQuantities[productId] ?? 0);
      const balance = getLockedStockLevel(tx, line).onHand - (laterDeltas.get(productId) ?? 0);
      return { productId, occurredAt, qtyCounted, onHandDelta: qtyCounted - balance };
    }),
  });
}

export async function postCount(tx: Transaction, count: CreateCount): Promise<Pick<StockDocument, 'id'>> {
  return postCountedLines(tx, count, await getCountedLines(tx, count));
}

/** The same as `postCount`, and returns the whole document. */
export async function createCount(tx: Transaction, count: CreateCount): Promise<StockDocument> {
  const lines = await getCountedLines(tx, count);
  return describePostedDocument(
    tx,
    { locationId: count.locationId, lines },
    postCountedLines(tx, count, lines),
  );
}
