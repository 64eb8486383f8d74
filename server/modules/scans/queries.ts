import { and, desc, eq, isNull, ne } from 'drizzle-orm';

import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { hasPermission, type Permission } from '@/domain/auth/permissions';
import type { ScanMatch } from '@/domain/scans/schemas';
import type { User } from '@/domain/users/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { routes, stops } from '@/server/modules/deliveries/tables';
import { matchScannedProducts } from '@/server/modules/inventory/queries';
import { transfers } from '@/server/modules/inventory/transferTables';
import { locations } from '@/server/modules/locations/tables';
import { findScannedPickLists } from '@/server/modules/picking/queries';
import { purchaseOrders } from '@/server/modules/purchasing/tables';
import { findScannedReturns } from '@/server/modules/returns/queries';

import { findScannedOrders } from './orderQueries';

type RecordFinder = (db: Database, scan: Scan) => Promise<ScanMatch[]>;

async function findPurchaseOrders(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const { id, number, supplier, status } = purchaseOrders;
  const rows = await db
    .select({ id, code: number, name: supplier, status })
    .from(purchaseOrders)
    .where(eq(number, normalizeCode(scan.text)));
  return rows.map((row) => ({ entityType: 'purchase_order', ...row }));
}

async function findProducts(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const [match] = await matchScannedProducts(db, [scan]);
  if (!match) return [];
  const { id, sku, name } = match.product;
  return [{ entityType: 'product', id, code: sku, name, status: null }];
}

async function findTransfers(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const rows = await db
    .select({ id: transfers.id, code: transfers.number, name: locations.name, status: transfers.status })
    .from(transfers)
    .innerJoin(locations, eq(locations.id, transfers.toLocationId))
    .where(eq(transfers.number, normalizeCode(scan.text)));
  return rows.map((row) => ({ entityType: 'transfer', ...row }));
}

/** Returns each scanned order's open stop, else its latest, on the driver's published routes. */
async function findOwnStops(db: Database, scan: Scan, driverId: string): Promise<ScanMatch[]> {
  const orderMatches = await findScannedOrders(db, scan);
  const stopRows = await db
    .select({ id: stops.id, orderId: stops.orderId, status: stops.status })
    .from(stops)
    .innerJoin(routes, eq(routes.id, stops.routeId))
    .where(
      and(
        matchAny(
          stops.orderId,
          orderMatches.map((match) => match.id),
        ),
        isNull(stops.removedAt),
        eq(routes.driverId, driverId),
        ne(routes.status, 'draft'),
      ),
    )
    .orderBy(desc(stops.closedAt));
  return orderMatches.flatMap((match) => {
    const stop = stopRows.find((row) => row.orderId === match.id);
    return stop ? { ...match, entityType: 'stop', id: stop.id, status: stop.status } : [];
  });
}

const recordFinders: [Permission, RecordFinder][] = [
  ['orders.read', findScannedOrders],
  ['inventory.read', findProducts],
  ['inventory.read', findTransfers],
  ['purchasing.read', findPurchaseOrders],
  ['warehouse.operate', findScannedPickLists],
  ['warehouse.operate', findScannedReturns],
];

export async function findScannedRecords(db: Database, actor: User, scan: Scan): Promise<ScanMatch[]> {
  if (!hasPermission(actor.role, 'orders.read')) return findOwnStops(db, scan, actor.id);
  const permittedFinders = recordFinders.filter(([permission]) => hasPermission(actor.role, permission));
  return (await Promise.all(permittedFinders.map(([, findRecords]) => findRecords(db, scan)))).flat();
}
