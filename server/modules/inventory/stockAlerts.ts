import { and, isNull, type SQL } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';

import { getAvailableQty } from '@/domain/inventory/stock';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { openIncident, resolveIncidents } from '@/server/modules/incidents/service';
import { locations } from '@/server/modules/locations/tables';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { formatStockKey, type StockKey, type StockLevelChange } from './stockKeys';
import { products } from './tables';

type StockSubject = StockKey & { productName: string; locationName: string };
export type LowStockAlert = StockSubject & { type: 'low_stock'; available: number };

const deferredAlertsByTransaction = new WeakMap<Transaction, LowStockAlert[]>();

/** For work that spans transactions: returns the alerts of `runWrites`, for the caller to raise together. */
export async function collectLowStockAlerts(
  tx: Transaction,
  runWrites: () => Promise<void>,
): Promise<LowStockAlert[]> {
  const alerts: LowStockAlert[] = [];
  deferredAlertsByTransaction.set(tx, alerts);
  await runWrites();
  deferredAlertsByTransaction.delete(tx);
  return alerts;
}

/** Pairs each item whose product matches `productCondition` with the names that an alert shows. */
async function attachSubjects<Item extends StockKey>(
  { db }: Transaction,
  items: readonly Item[],
  productCondition?: SQL,
): Promise<[Item, StockSubject][]> {
  if (items.length === 0) return [];
  const productRows = await db
    .select({ id: products.id, name: products.name })
    .from(products)
    .where(and(matchAny(products.id, uniq(items.map((item) => item.productId))), productCondition));
  const locationRows = await db.select({ id: locations.id, name: locations.name }).from(locations);
  const recordsById = keyBy([...productRows, ...locationRows], (row) => row.id);
  return items.flatMap((item): [Item, StockSubject][] => {
    const { productId, locationId } = item;
    const [product, location] = [recordsById[productId], recordsById[locationId]];
    if (!product || !location) return [];
    return [[item, { productId, productName: product.name, locationId, locationName: location.name }]];
  });
}

/** Notifies each active product's crossing into low stock, and opens or closes `negative_stock` incidents. */
export async function reportStockAlerts(
  tx: Transaction,
  changes: readonly StockLevelChange[],
): Promise<void> {
  const newLowLevels = changes.flatMap(({ before, after }) =>
    after.isLowStock && !before.isLowStock ? after : [],
  );
  const lowStockAlerts = (await attachSubjects(tx, newLowLevels, isNull(products.archivedAt))).map(
    ([level, subject]): LowStockAlert => ({
      type: 'low_stock',
      ...subject,
      available: getAvailableQty(level),
    }),
  );
  const deferredAlerts = deferredAlertsByTransaction.get(tx);
  if (deferredAlerts) deferredAlerts.push(...lowStockAlerts);
  else await raiseNotifications(tx, lowStockAlerts);

  const negativeLevels = changes.flatMap(({ before, after }) =>
    after.onHand < 0 && after.onHand !== before.onHand ? after : [],
  );
  for (const [level, subject] of await attachSubjects(tx, negativeLevels)) {
    await openIncident(tx, formatStockKey(level), {
      type: 'negative_stock',
      ...subject,
      onHand: level.onHand,
    });
  }

  const recoveredLevels = changes.flatMap(({ before, after }) =>
    before.onHand < 0 && after.onHand >= 0 ? after : [],
  );
  resolveIncidents(tx, 'negative_stock', recoveredLevels.map(formatStockKey));
}

export async function requestRecounts(tx: Transaction, keys: readonly StockKey[]): Promise<void> {
  for (const [key, subject] of await attachSubjects(tx, keys)) {
    await openIncident(tx, formatStockKey(key), { type: 'recount_required', ...subject });
  }
}
