import { eq, isNull, sql } from 'drizzle-orm';

import type { Order } from '@/domain/orders/schemas';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';

import { boxes, orderEvents, orderLines, orders, shipments } from './tables';

const otherParts = sql<Order['parts']>`(
  select coalesce(json_agg(
    json_build_object(
      'id', part.id, 'number', part.number, 'status', part.status, 'isBackordered', part.is_backordered)
    order by length(part.number), part.number), '[]')
  from orders as part
  where coalesce(orders.root_order_id, orders.id) in (part.id, part.root_order_id) and part.id <> orders.id)`;

const openRouteId = sql<string | null>`(
  select route_id from stops
  where order_id = orders.id and removed_at is null and stops.status in ('pending', 'arrived'))`;

const prepareOrderLookup = defineStatement('select_order', (db) =>
  db.query.orders.findFirst({
    where: eq(orders.id, sql.placeholder('id')),
    columns: { searchText: false },
    extras: { parts: otherParts.as('parts'), openRouteId: openRouteId.as('open_route_id') },
    with: {
      customer: { columns: { id: true, name: true, email: true, phone: true } },
      lines: {
        columns: {
          id: true,
          orderId: true,
          productId: true,
          sourceSku: true,
          sourceTitle: true,
          qty: true,
          qtyReserved: true,
          unitPrice: true,
        },
        with: { product: { columns: { sku: true, name: true } } },
        orderBy: orderLines.seq,
      },
      boxes: {
        columns: { seq: false, voidedAt: false },
        with: { items: { columns: { boxId: false } } },
        where: isNull(boxes.voidedAt),
        orderBy: boxes.seq,
      },
      shipments: {
        columns: { carrierId: false, voidedAt: false },
        with: { carrier: { columns: { name: true } } },
        where: isNull(shipments.voidedAt),
      },
      events: {
        columns: { orderId: false, seq: false, actorId: false },
        with: { actor: { columns: { name: true } } },
        orderBy: orderEvents.seq,
      },
    },
  }),
);

export async function getOrder(db: Database, id: string): Promise<Order> {
  const { shipments: shipmentRows, ...order } = requireRecord(
    await prepareOrderLookup(db).execute({ id }),
    'order',
    id,
  );
  const [shipment = null] = shipmentRows.map(({ carrier, ...row }) => ({
    ...row,
    carrierName: carrier?.name ?? null,
  }));
  return {
    ...order,
    customerName: order.customer.name,
    lines: order.lines.map(({ product, sourceSku, sourceTitle, ...line }) => ({
      ...line,
      ...(product ?? { sku: sourceSku, name: sourceTitle ?? '' }),
    })),
    shipment,
    events: order.events.map(({ actor, ...event }) => ({ ...event, actorName: actor?.name ?? null })),
  };
}
