import { chunk } from 'es-toolkit';

import { MAX_BULK_ORDER_COUNT } from '@/domain/orders/requests';

import type { TestCompany } from './company';
import { createTestOrder } from './records';

export function setOnHand(
  { manager, location }: TestCompany,
  product,
  qtyCounted: number,
  locationId = location.id,
) {
  return manager.post('/stock/counts', { locationId, lines: [{ productId: product.id, qtyCounted }] });
}

export function createSingleLineOrder(company: TestCompany, product, qty: number, fields = {}) {
  return createTestOrder(company, { lines: [{ productId: product.id, qty }], ...fields });
}

export async function createBackorder(company: TestCompany, product, qty: number, fields = {}) {
  const { id } = await createSingleLineOrder(company, product, qty, fields);
  return company.manager.post(`/orders/${id}/confirm`, { allowBackorder: true });
}

/** Returns the current `qtyReserved` of each order's first line. */
export function getReservedQuantities({ manager }: TestCompany, orders) {
  return Promise.all(orders.map(async ({ id }) => (await manager.get(`/orders/${id}`)).lines[0].qtyReserved));
}

/** Creates `copyCount` confirmed copies of `order` much faster than a request each, and returns their ids. */
export async function createConfirmedCopies({ manager, pool }: TestCompany, order, copyCount: number) {
  const columns =
    'channel, customer_id, fulfillment_method, fulfillment_location_id, ship_address, lat, lng, currency, total';
  const { rows } = await pool.query(
    `with copies as (
      insert into orders (${columns}) select ${columns} from orders, generate_series(1, $2) where id = $1 returning id
    ), lines as (
      insert into order_lines (order_id, seq, product_id, qty, unit_price)
      select copies.id, seq, product_id, qty, unit_price from copies, order_lines where order_id = $1
    )
    insert into order_events (order_id, type, to_status, occurred_at)
    select id, 'create', 'new', now() from copies returning order_id`,
    [order.id, copyCount],
  );
  const ids = rows.map((row) => row.order_id);
  for (const orderIds of chunk(ids, MAX_BULK_ORDER_COUNT))
    await manager.post('/orders/bulk-confirm', { orderIds });
  return ids;
}
