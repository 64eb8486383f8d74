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
