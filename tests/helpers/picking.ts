import type { TestCompany } from './company';
import { createTestOrder } from './records';

/** `lines` are `[product, qty]` pairs. */
export function createConfirmedOrder(company: TestCompany, lines, fields = {}) {
  return createTestOrder(company, {
    status: 'confirmed',
    lines: lines.map(([product, qty]) => ({ productId: product.id, qty })),
    ...fields,
  });
}

export function createTestPickList({ warehouse, location }: TestCompany, orders, fields = {}) {
  const orderIds = orders.map((order) => order.id);
  return warehouse.post('/pick-lists', { locationId: location.id, orderIds, ...fields });
}

/** Returns the whole list. */
export async function recordPick(
  client,
  list,
  order,
  product,
  qtyDelta: number,
  { isShort, occurredAt, ...options } = {},
) {
  const entries = [{ orderId: order.id, productId: product.id, qtyDelta, isShort }];
  await client.post(`/pick-lists/${list.id}/picks`, { entries, occurredAt }, options);
  return client.get(`/pick-lists/${list.id}`);
}

export async function pickRemainingUnits({ warehouse }: TestCompany, list) {
  const entries = list.lines
    .flatMap((line) => line.items)
    .map(({ orderId, productId, qtyToPick }) => ({ orderId, productId, qtyDelta: qtyToPick }));
  await warehouse.post(`/pick-lists/${list.id}/picks`, { entries });
  return warehouse.get(`/pick-lists/${list.id}`);
}

export function getPickItem(list, order, product) {
  return list.lines
    .flatMap((line) => line.items)
    .find((item) => item.orderId === order.id && item.productId === product.id);
}
