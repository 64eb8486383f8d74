import { and, eq, gte, inArray } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit';

import { isTrackingNoMatch } from '@/domain/barcodes/candidates';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { packagingEventTypeSchema, type PackagingEvent } from '@/domain/dispatch/problems';
import type { ConfirmDispatch } from '@/domain/dispatch/schemas';
import type { Database } from '@/server/db/pool';
import { stockMovements } from '@/server/modules/inventory/tables';
import { boxes, orderEvents, shipments } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

interface PackagingHistory {
  /** All boxes of the packing that the first known scanned mark is from, voided or not. */
  boxMarks: string[];
  /** The shipment with the scanned tracking number, voided or not. */
  shipment: { id: string; trackingNo: string } | undefined;
  /** The events that dispatched or voided them, oldest first. */
  events: PackagingEvent[];
}

export async function getPackagingHistory(db: Database, command: ConfirmDispatch): Promise<PackagingHistory> {
  const { orderId } = command;
  const scannedMarks = command.boxMarks.map(normalizeCode);
  const boxRows = await db.select().from(boxes).where(eq(boxes.orderId, orderId)).orderBy(boxes.seq);
  const scannedBox = boxRows.find((box) => scannedMarks.includes(box.mark));

  // A carrier's label can be attached again after it was voided; the valid or latest shipment counts.
  const shipmentRows = await db.select().from(shipments).where(eq(shipments.orderId, orderId));
  const shipment = sortBy(shipmentRows, [(row) => Number(row.voidedAt === null), 'voidedAt'])
    .filter((row) => isTrackingNoMatch(command.trackingNo, row.trackingNo))
    .at(-1);

  // An event and the box and shipment columns that it set share the transaction's `occurredAt`.
  const eventTimes = compact([scannedBox?.scannedAt, scannedBox?.voidedAt, shipment?.voidedAt]);
  const eventRows = await db
    .select({ type: orderEvents.type, actorName: users.name, occurredAt: orderEvents.occurredAt })
    .from(orderEvents)
    .leftJoin(users, eq(users.id, orderEvents.actorId))
    .where(
      and(
        eq(orderEvents.orderId, orderId),
        inArray(orderEvents.type, packagingEventTypeSchema.options),
        inArray(orderEvents.occurredAt, eventTimes),
      ),
    )
    .orderBy(orderEvents.seq);

  return {
    boxMarks: boxRows.filter((box) => box.voidedAt === scannedBox?.voidedAt).map((box) => box.mark),
    shipment,
    events: eventRows.map((event) => ({ ...event, type: packagingEventTypeSchema.parse(event.type) })),
  };
}

export async function hasVoidedPackagingSince(db: Database, orderId: string, time: string): Promise<boolean> {
  for (const table of [boxes, shipments]) {
    if ((await db.$count(table, and(eq(table.orderId, orderId), gte(table.voidedAt, time)))) > 0) return true;
  }
  return false;
}

/** After a restock, a split or an edit of lines or location, earlier boxes no longer hold the order's stock. */
export async function hasStockChangeSince(db: Database, orderId: string, time: string): Promise<boolean> {
  const splitCount = await db.$count(
    orderEvents,
    and(eq(orderEvents.orderId, orderId), eq(orderEvents.type, 'split'), gte(orderEvents.occurredAt, time)),
  );
  const movementCount = await db.$count(
    stockMovements,
    and(eq(stockMovements.sourceId, orderId), gte(stockMovements.occurredAt, time)),
  );
  return splitCount + movementCount > 0;
}
