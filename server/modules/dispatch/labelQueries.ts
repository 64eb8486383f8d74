import { eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { requireRecord } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';
import { customers } from '@/server/modules/customers/tables';
import { locations } from '@/server/modules/locations/tables';
import { orders, shipments } from '@/server/modules/orders/tables';
import type { PrintableOrder } from '@/server/printing/orderLabels';

import { boxMarksColumn, validShipmentCondition } from './queries';

export const recipientNameColumn = sql<string>`coalesce(${orders.shipName}, ${customers.name})`;

/** Returns the orders in the sequence of `orderIds`. A carrier's tracking number is omitted: the carrier prints that label. */
export async function getPrintableOrders(
  db: Database,
  orderIds: readonly string[],
): Promise<PrintableOrder[]> {
  const company = await getCompany(db);
  const rows = await db
    .select({
      order: orders,
      recipient: {
        name: recipientNameColumn,
        phone: sql<string | null>`coalesce(${orders.shipPhone}, ${customers.phone})`,
      },
      location: { name: locations.name, address: locations.address },
      boxMarks: boxMarksColumn,
      trackingNo: shipments.trackingNo,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(locations, eq(locations.id, orders.fulfillmentLocationId))
    .leftJoin(shipments, validShipmentCondition)
    .where(matchAny(orders.id, orderIds));
  const rowsByOrderId = keyBy(rows, (row) => row.order.id);

  return orderIds.map((id) => {
    const { order, recipient, location, boxMarks, trackingNo } = requireRecord(
      rowsByOrderId[id],
      'order',
      id,
    );
    const isPickup = order.fulfillmentMethod === 'pickup';
    return {
      number: order.number,
      reference: order.sourceNumber ?? order.customerReference,
      sender: { name: company.name ?? location.name, address: location.address },
      recipient: { ...recipient, address: isPickup ? `At ${location.name}` : order.shipAddress },
      boxMarks,
      trackingNo: trackingNo && getOwnCodeType(trackingNo) === 'label' ? trackingNo : null,
      isPickup,
      dueDate: order.dueDate,
      deliveryWindow: order.deliveryWindow,
      cashDue: order.amountDue ? { amount: order.amountDue, currency: order.currency } : null,
    };
  });
}
