import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit, pick } from 'es-toolkit';

import type { Order } from '@/domain/orders/schemas';
import { selectJsonArray, selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';
import { customers } from '@/server/modules/customers/tables';

import { boxes, boxItems, orderEvents, orderLines, orders, shipments } from './tables';

const parts = selectJsonArray(
  pick(getTableColumns(alias(orders, 'part')), ['id', 'number', 'status', 'isBackordered']),
  sql`orders as part
    where coalesce(orders.root_order_id, orders.id) in (part.id, part.root_order_id) and part.id <> orders.id
    order by length(part.number), part.number`,
);

const openRouteId = sql<string | null>`(
  select route_id from stops
  where order_id = orders.id and removed_at is null and stops.status in ('pending', 'arrived'))`;

const lines = selectJsonArray(
  {
    ...pick(getTableColumns(orderLines), ['id', 'orderId', 'productId', 'qty', 'qtyReserved', 'unitPrice']),
    sku: sql<string | null>`coalesce(products.sku, source_sku)`,
    name: sql<string>`coalesce(products.name, source_title, '')`,
  },
  sql`order_lines left join products on products.id = product_id where order_id = orders.id order by seq`,
);

const validBoxes = selectJsonArray(
  {
    ...omit(getTableColumns(boxes), ['seq', 'voidedAt']),
    items: selectJsonArray(
      omit(getTableColumns(boxItems), ['boxId']),
      sql`box_items where box_id = boxes.id`,
    ),
  },
  sql`boxes where order_id = orders.id and voided_at is null order by seq`,
);

const shipmentObject = selectJsonObject({
  ...omit(getTableColumns(shipments), ['carrierId', 'voidedAt']),
  carrierName: sql<string | null>`(select name from carriers where id = carrier_id)`,
});

const events = selectJsonArray(
  {
    ...omit(getTableColumns(orderEvents), ['orderId', 'seq', 'actorId']),
    actorName: sql<string | null>`(select name from users where id = actor_id)`,
  },
  sql`order_events where order_id = orders.id order by seq`,
);

const orderObject = selectJsonObject({
  ...omit(getTableColumns(orders), ['searchText']),
  customerName: customers.name,
  customer: selectJsonObject(pick(getTableColumns(customers), ['id', 'name', 'email', 'phone'])),
  parts,
  openRouteId,
  lines,
  boxes: validBoxes,
  shipment: sql<Order['shipment']>`(
    select ${shipmentObject} from shipments where order_id = orders.id and voided_at is null limit 1)`,
  events,
});

const prepareOrderLookup = defineStatement('select_order', (db) =>
  db
    .select({ order: orderObject })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(eq(orders.id, sql.placeholder('id'))),
);

export async function getOrder(db: Database, id: string): Promise<Order> {
  const [row] = await prepareOrderLookup(db).execute({ id });
  return requireRecord(row, 'order', id).order;
}
