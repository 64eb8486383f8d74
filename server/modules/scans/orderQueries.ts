import { desc, eq, or, sql } from 'drizzle-orm';

import { getScanCandidates } from '@/domain/barcodes/candidates';
import type { Scan } from '@/domain/barcodes/scan';
import type { ScanMatch } from '@/domain/scans/schemas';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { boxes, orders, shipments } from '@/server/modules/orders/tables';

const orderColumns = {
  id: orders.id,
  code: orders.number,
  name: sql<string>`(select name from customers where id = orders.customer_id)`,
  status: orders.status,
};
const exactCode = sql.placeholder('exactCode');

const prepareBoxLookup = defineStatement('select_scanned_box', (db) =>
  db
    .select({ ...orderColumns, voidedAt: boxes.voidedAt })
    .from(boxes)
    .innerJoin(orders, eq(orders.id, boxes.orderId))
    .where(eq(boxes.mark, exactCode)),
);

// Carriers reuse tracking numbers, so a valid, undelivered shipment precedes the others.
const prepareLabelLookup = defineStatement('select_scanned_label', (db) =>
  db
    .select({ ...orderColumns, voidedAt: shipments.voidedAt })
    .from(shipments)
    .innerJoin(orders, eq(orders.id, shipments.orderId))
    .where(sql`${shipments.trackingNo} = any(${sql.placeholder('trackingNos')})`)
    .orderBy(desc(shipments.voidedAt), desc(shipments.dispatchedAt))
    .limit(1),
);

// The planner overestimates the matches of a partial expression index, so a LIMIT makes it scan the table.
const prepareNumberLookup = defineStatement('select_scanned_order', (db) =>
  db
    .select(orderColumns)
    .from(orders)
    .where(
      or(
        eq(orders.number, exactCode),
        sql`upper(${orders.sourceNumber}) in (${exactCode}, '#' || ${exactCode})`,
      ),
    ),
);

/** Finds orders by box mark, else by tracking number, else by their own or their shop's number. */
export async function findScannedOrders(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const placeholderValues = { ...getScanCandidates(scan) };
  for (const [part, prepareLookup] of [
    ['box', prepareBoxLookup],
    ['label', prepareLabelLookup],
  ] as const) {
    const [row] = await prepareLookup(db).execute(placeholderValues);
    if (!row) continue;
    const { voidedAt, ...order } = row;
    return [{ entityType: 'order', ...order, packaging: { part, isVoided: voidedAt !== null } }];
  }
  const rows = await prepareNumberLookup(db).execute(placeholderValues);
  return rows.map((order) => ({ entityType: 'order', ...order }));
}
