import { sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import type { Count, CreateCount } from '@/domain/inventory/schemas';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { resolveIncidents } from '@/server/modules/incidents/service';

import { postStockMovements } from './ledger';
import { formatStockKey } from './stockKeys';
import { getLockedStockLevel, lockStockLevels } from './stockLevels';
import { stockDocuments } from './tables';

const sumLaterMovements = defineSqlStatement<{ productId: string; onHandDelta: number }>(
  'sum_later_movements',
  sql`
    select input.product_id as "productId", (
      select coalesce(sum(on_hand_delta), 0)::int from stock_movements
      where product_id = input.product_id and location_id = ${sql.placeholder('locationId')}
        and occurred_at > input.occurred_at
    ) as "onHandDelta"
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('occurredAts')}::timestamptz[])
      as input (product_id, occurred_at)`,
);

/** Posts each line's difference from the ledger balance at the time when that line was counted. */
export async function postCount(tx: Transaction, { locationId, reason, lines }: CreateCount): Promise<Count> {
  const id = createId();
  const { occurredAt } = tx;
  await tx.db
    .insert(stockDocuments)
    .values({ id, type: 'count', locationId, reason, occurredAt, createdBy: tx.actor?.id });

  const countedLines = lines.map((line) => ({
    ...line,
    locationId,
    occurredAt: new Date(
      Math.min(Date.parse(line.occurredAt ?? occurredAt), Date.parse(occurredAt)),
    ).toISOString(),
  }));
  await lockStockLevels(tx, countedLines);
  const laterMovementSums = await sumLaterMovements(tx.db, {
    locationId,
    productIds: countedLines.map((line) => line.productId),
    occurredAts: countedLines.map((line) => line.occurredAt),
  });
  const laterDeltas = new Map(laterMovementSums.map((sum) => [sum.productId, sum.onHandDelta]));
  const postedLines = countedLines.map((line) => {
    const balance = getLockedStockLevel(tx, line).onHand - (laterDeltas.get(line.productId) ?? 0);
    return { ...line, onHandDelta: line.qtyCounted - balance };
  });

  await resolveIncidents(tx, 'recount_required', countedLines.map(formatStockKey));
  await postStockMovements(
    tx,
    postedLines.map((line) => ({ ...line, type: 'count', sourceType: 'stock_document', sourceId: id })),
  );
  return {
    id,
    locationId,
    occurredAt,
    lines: postedLines.map(({ productId, qtyCounted, onHandDelta }) => ({
      productId,
      qtyCounted,
      onHandDelta,
    })),
  };
}
