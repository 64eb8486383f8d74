import type { TestCompany } from './company';
import { createTestProduct } from './records';

/** Orders 10 units of a new product of which 12 are on hand, unless `lines` are given. */
export async function createTestPurchaseOrder(company: TestCompany, fields: Record<string, unknown> = {}) {
  return company.office.post('/purchase-orders', {
    supplier: 'Mendip Roasters',
    locationId: company.location.id,
    expectedDate: '2099-03-02',
    lines: fields.lines ?? [
      { productId: (await createTestProduct(company, { onHand: 12 })).id, qtyOrdered: 10 },
    ],
    ...fields,
  });
}

/** `quantities` holds one quantity per line of `order`. Lines with 0 are left out. */
export function createReceiptBody(order, quantities: number[], fields: object = {}) {
  const lines = quantities.flatMap((qty, lineIndex) =>
    qty === 0 ? [] : { poLineId: order.lines[lineIndex].id, qty },
  );
  return { poId: order.id, locationId: order.locationId, lines, ...fields };
}
