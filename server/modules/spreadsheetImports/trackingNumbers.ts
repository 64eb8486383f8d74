import { and, isNull, ne, or, sql } from 'drizzle-orm';

import { validateTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import type { TrackingRecord } from '@/server/integrations/spreadsheets/trackingNumbers';
import { carriers } from '@/server/modules/company/tables';
import { attachCarrierLabels, type OrderLabel } from '@/server/modules/orders/labels';
import { lockOrders, type LockedOrder } from '@/server/modules/orders/lockedOrders';
import { orders, shipments } from '@/server/modules/orders/tables';

import { filterByName, type BatchWriter, type ImportRun } from './importRun';

/** A shop's order number is written with or without `#`. */
function getNumberSpellings({ orderNumber }: TrackingRecord): string[] {
  const number = orderNumber.replace(/^#/, '');
  return [number, `#${number}`];
}

async function lockCandidateOrders(
  tx: Transaction,
  records: readonly TrackingRecord[],
): Promise<LockedOrder[]> {
  const numbers = records.flatMap(getNumberSpellings);
  const rows = await tx.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      or(
        matchAny(orders.number, numbers),
        sql`(source_number is not null and upper(source_number) = any(${sql.param(numbers)}))`,
      ),
    );
  return lockOrders(
    tx,
    rows.map((row) => row.id),
  );
}

/** Loadbay's own number precedes source numbers, which two shops or the parts of a split order can share. */
function filterMatchingOrders(candidates: readonly LockedOrder[], record: TrackingRecord): LockedOrder[] {
  const numbers = getNumberSpellings(record);
  const numberedOrder = candidates.find((order) => numbers.includes(order.number));
  if (numberedOrder) return [numberedOrder];
  return candidates.filter(
    (order) => order.sourceNumber && numbers.includes(order.sourceNumber.toUpperCase()),
  );
}

/** Attaches each number to a packed carrier order. An existing label is never replaced. */
export async function planTrackingNumbers(
  tx: Transaction,
  records: TrackingRecord[],
  { report, matchedIds }: ImportRun,
): Promise<BatchWriter> {
  const candidates = await lockCandidateOrders(tx, records);
  const carrierRows = await tx.db.select().from(carriers);
  const trackingNos = records.map((record) => record.trackingNo);
  const storedShipments = await tx.db
    .select({
      orderId: shipments.orderId,
      trackingNo: shipments.trackingNo,
      isOpen: ne(shipments.status, 'delivered'),
    })
    .from(shipments)
    .where(and(isNull(shipments.voidedAt), matchAny(shipments.trackingNo, trackingNos)));
  const labels: OrderLabel[] = [];

  report.planRecords(records, (record) => {
    const { row, trackingNo } = record;
    const matchingOrders = filterMatchingOrders(candidates, record);
    const owners = storedShipments.filter((shipment) => shipment.trackingNo === trackingNo);
    if (matchingOrders.some(({ id }) => owners.some((shipment) => shipment.orderId === id))) {
      report.addRecord(row, record.orderNumber, { trackingNo }, { trackingNo });
      return;
    }

    const [order, otherOrder] = matchingOrders;
    if (!order) throw report.createError(record, 'orderNumber', 'unknown_order');
    if (otherOrder) throw report.createError(record, 'orderNumber', 'ambiguous_reference');
    if (matchedIds.has(order.id)) throw report.createError(record, 'orderNumber', 'duplicate_row');
    if (order.fulfillmentMethod !== 'carrier' || validateTransition(order, 'store_label')) {
      throw report.createError(record, 'orderNumber', 'not_awaiting_label');
    }
    if (record.isOwnCode) throw report.createError(record, 'trackingNo', 'invalid_value');
    if (owners.some((shipment) => shipment.isOpen))
      throw report.createError(record, 'trackingNo', 'tracking_no_in_use');
    const [carrier] = filterByName(carrierRows, record.carrier);
    if (record.carrier && !carrier) throw report.createError(record, 'carrier', 'unknown_carrier');

    matchedIds.add(order.id);
    report.addRecord(row, order.number, undefined, { trackingNo, carrier: carrier?.name ?? null });
    labels.push({ order, trackingNo, carrierId: carrier?.id });
  });

  return () => attachCarrierLabels(tx, labels);
}
