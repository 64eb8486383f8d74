import { and, eq, sql } from 'drizzle-orm';

import type { PickItem, PickList } from '@/domain/picking/schemas';
import { defineStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { openIncident } from '@/server/modules/incidents/service';
import { formatStockKey } from '@/server/modules/inventory/stockKeys';
import { stockLevels } from '@/server/modules/inventory/tables';

const prepareCountTimeLookup = defineStatement('select_last_counted_at', (db) =>
  db
    .select({ productId: stockLevels.productId, lastCountedAt: stockLevels.lastCountedAt })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.locationId, sql.placeholder('locationId')),
        sql`${stockLevels.productId} = any(${sql.placeholder('productIds')})`,
      ),
    ),
);

/** Returns the products of `items` that have a count later than the item's `occurredAt`. */
async function findCountedProductIds(
  { db }: Transaction,
  { locationId }: PickList,
  items: readonly { productId: string; occurredAt: string }[],
): Promise<string[]> {
  if (items.length === 0) return [];
  const productIds = items.map((item) => item.productId);
  const levels = await prepareCountTimeLookup(db).execute({ locationId, productIds });
  const countTimes = new Map(levels.map((level) => [level.productId, level.lastCountedAt]));
  return items
    .filter((item) => (countTimes.get(item.productId) ?? '') > item.occurredAt)
    .map((item) => item.productId);
}

async function openRecountIncidents(
  tx: Transaction,
  { lines, locationId, locationName }: PickList,
  productIds: readonly string[],
  cause?: 'short_pick',
): Promise<void> {
  for (const { productId, product } of lines.filter((line) => productIds.includes(line.productId))) {
    const subject = { productId, productName: product.name, locationId, locationName };
    await openIncident(tx, formatStockKey(subject), { type: 'recount_required', cause, ...subject });
  }
}

/** The ledger still holds the missing units, unless their products were counted after the short pick. */
export async function requestShortPickRecounts(
  tx: Transaction,
  list: PickList,
  items: readonly PickItem[],
): Promise<void> {
  const reports = items.flatMap(({ productId, shortAt }) =>
    shortAt ? { productId, occurredAt: shortAt } : [],
  );
  const countedIds = await findCountedProductIds(tx, list, reports);
  const productIds = reports.map((report) => report.productId).filter((id) => !countedIds.includes(id));
  await openRecountIncidents(tx, list, productIds, 'short_pick');
}

/** A count that was posted while these picks were queued on a device did not add their units. */
export async function requestLatePickRecounts(
  tx: Transaction,
  list: PickList,
  events: readonly { productId: string; occurredAt: string }[],
): Promise<void> {
  await openRecountIncidents(tx, list, await findCountedProductIds(tx, list, events));
}
