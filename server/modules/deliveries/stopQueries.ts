import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import type { Stop, StopDetail, StopOrder } from '@/domain/deliveries/schemas';
import type { RejectedCommand } from '@/domain/incidents/schemas';
import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';
import { customers } from '@/server/modules/customers/tables';
import { isCancelledAtSourceColumn } from '@/server/modules/imports/sourceQueries';
import { filledBoxesColumn } from '@/server/modules/orders/packingQueries';
import { orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';
import { users } from '@/server/modules/users/tables';

import { routes, signatures, stopPhotos, stops } from './tables';

/** Written with literals, so that a prepared statement can use the partial index of open stops. */
export const isOpenStopRow = sql`${stops.removedAt} is null and ${stops.status} in ('pending', 'arrived')`;

const drivers = alias(users, 'drivers');

const stopColumns = {
  ...omit(getTableColumns(stops), ['creationSeq', 'closedBy', 'closingDriverId', 'removedAt']),
  ...orderPositionColumns,
  closedByName: sql<string | null>`(select name from users where users.id = stops.closed_by)`,
  recipientName: signatures.recipientName,
  hasPhoto: sql<boolean>`(
    select count(*) > 0 from stop_photos
    where stop_id = stops.id and taken_by = coalesce(stops.closed_by, taken_by))`,
  isReplanned: sql<boolean>`stops.status = 'failed' and exists (
    select from stops as newer
    where newer.order_id = stops.order_id and newer.creation_seq > stops.creation_seq and newer.removed_at is null)`,
  order: {
    number: orders.number,
    status: orders.status,
    isCancelledAtSource: isCancelledAtSourceColumn,
    customerName: sql<string>`coalesce(${orders.shipName}, ${customers.name})`,
    phone: sql<string | null>`coalesce(${orders.shipPhone}, ${customers.phone})`,
    address: orders.shipAddress,
    note: orders.note,
    deliveryWindow: orders.deliveryWindow,
    amountDue: orders.amountDue,
    currency: orders.currency,
    lines: sql<StopOrder['lines']>`to_json(array(
      select json_build_object('productId', products.id, 'sku', sku, 'name', products.name, 'qty', sum(qty))
      from order_lines join products on products.id = product_id
      where order_lines.order_id = orders.id group by products.id order by min(order_lines.seq)))`,
    boxMarks: sql<string[]>`array(
      select mark from boxes where boxes.order_id = orders.id and voided_at is null order by boxes.seq)`,
    boxes: filledBoxesColumn,
    trackingNo: sql<string | null>`(
      select tracking_no from shipments where shipments.order_id = orders.id and voided_at is null limit 1)`,
  },
};

const prepareRouteStopLookup = defineStatement('select_route_stops', (db) =>
  db
    .select(stopColumns)
    .from(stops)
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(addressPositions, isSavedPositionOfOrder)
    .leftJoin(signatures, eq(signatures.stopId, stops.id))
    .where(
      and(
        sql`${stops.routeId} = any(${createArrayPlaceholder('routeIds', 'uuid')})`,
        isNull(stops.removedAt),
      ),
    )
    .orderBy(stops.seq),
);

export function listRouteStops(db: Database, routeIds: readonly string[]): Promise<Stop[]> {
  return prepareRouteStopLookup(db).execute({ routeIds });
}

function defineStopDetailLookup(
  name: string,
  condition: SQL,
): (db: Database, id: string) => Promise<StopDetail[]> {
  const prepareLookup = defineStatement(name, (db) =>
    db
      .select({
        ...stopColumns,
        driverName: drivers.name,
        isClosedByManager: sql<boolean>`${stops.closedBy} is distinct from ${stops.closingDriverId}`,
        route: {
          date: routes.date,
          status: routes.status,
          startedAt: routes.startedAt,
        },
        signature: signatures,
      })
      .from(stops)
      .innerJoin(routes, eq(routes.id, stops.routeId))
      .innerJoin(orders, eq(orders.id, stops.orderId))
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .leftJoin(drivers, eq(drivers.id, sql`coalesce(${stops.closingDriverId}, ${routes.driverId})`))
      .leftJoin(addressPositions, isSavedPositionOfOrder)
      .leftJoin(signatures, eq(signatures.stopId, stops.id))
      .where(and(condition, isNull(stops.removedAt)))
      .orderBy(desc(stops.creationSeq)),
  );
  return (db, id) => prepareLookup(db).execute({ id });
}

const selectStop = defineStopDetailLookup('select_stop', eq(stops.id, sql.placeholder('id')));

export const listOrderStops = defineStopDetailLookup(
  'select_order_stops',
  eq(stops.orderId, sql.placeholder('id')),
);

export async function getStop(db: Database, id: string): Promise<StopDetail> {
  const [stop] = await selectStop(db, id);
  return requireRecord(stop, 'stop', id);
}

export async function findDeliveryPhoto(db: Database, orderId: string): Promise<Uint8Array | undefined> {
  const [photo] = await db
    .select({ bytes: stopPhotos.bytes })
    .from(stops)
    .innerJoin(stopPhotos, and(eq(stopPhotos.stopId, stops.id), eq(stopPhotos.takenBy, stops.closedBy)))
    .where(and(eq(stops.orderId, orderId), eq(stops.status, 'delivered')));
  return photo?.bytes;
}

/** Returns the order of a stop, which may be a removed one. */
export async function findStopSubject(
  db: Database,
  stopId: string,
): Promise<RejectedCommand['subject'] | null> {
  const [order] = await db
    .select({ id: orders.id, number: orders.number })
    .from(stops)
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .where(eq(stops.id, stopId));
  return order ? { entityType: 'order', ...order } : null;
}
