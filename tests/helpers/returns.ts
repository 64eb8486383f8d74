import type { TestCompany } from './company';
import { createTestOrder, createTestProduct } from './records';

/** Creates a delivered carrier order with a new product per entry of `products`. 10 of each remain on hand. */
export async function createReturnableOrder(
  company: TestCompany,
  products = [{ qty: 2 }],
  fields: object = {},
) {
  const lines = await Promise.all(
    products.map(async ({ qty, ...productFields }) => {
      const product = await createTestProduct(company, { ...productFields, onHand: 10 + qty });
      return { productId: product.id, qty };
    }),
  );
  const order = await createTestOrder(company, {
    status: 'dispatched',
    fulfillmentMethod: 'carrier',
    lines,
    ...fields,
  });
  return company.manager.post(`/orders/${order.id}/deliver`);
}

/** Each entry of `lines` is `[qty, condition, index of the order line]`; the last two are optional. */
export function createReturnBody(order, ...lines) {
  return {
    orderId: order.id,
    reason: 'Ordered too many',
    lines: lines.map(([qty, condition = 'resellable', lineIndex = 0]) => ({
      productId: order.lines[lineIndex].productId,
      qty,
      condition,
    })),
  };
}

export function createTestReturn({ warehouse }: TestCompany, order, ...lines) {
  return warehouse.post('/returns', createReturnBody(order, ...lines));
}
