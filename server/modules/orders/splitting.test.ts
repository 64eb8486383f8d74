import { expect, test } from 'vitest';

import { createBackorder, getReservedQuantities, setOnHand } from '@/tests/helpers/orders';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, pool } = company;

async function splitOrder({ id, version, lines }, quantities: number[]) {
  const moves = quantities.map((qty, index) => ({ lineId: lines[index].id, qty }));
  const original = await warehouse.post(`/orders/${id}/split`, { version, lines: moves });
  return [original, await warehouse.get(`/orders/${original.parts.at(-1).id}`)];
}

test('the original keeps its reserved units and can be packed, and the part keeps its age', async () => {
  const product = await createTestProduct(company, { onHand: 2 });
  const order = await createBackorder(company, product, 3, { amountDue: '10.00' });
  const newerOrder = await createBackorder(company, product, 1);
  await pool.query(`update orders set external_ref = 'shop:1001' where id = $1`, [order.id]);

  const [original, part] = await splitOrder(order, [1]);
  expect(original).toMatchObject({
    isBackordered: false,
    total: '25.00',
    amountDue: '6.67',
    externalRef: 'shop:1001',
    lines: [{ qty: 2, qtyReserved: 2 }],
  });
  expect(part).toMatchObject({
    status: 'confirmed',
    isBackordered: true,
    total: '12.50',
    amountDue: '3.33',
    externalRef: null,
    createdAt: order.createdAt,
    shipAddress: order.shipAddress,
    parts: [{ id: order.id, number: order.number }],
  });
  expect(await warehouse.post(`/orders/${order.id}/pack`)).toMatchObject({ status: 'packed' });

  await setOnHand(company, product, 3);
  expect(await getReservedQuantities(company, [part, newerOrder])).toEqual([1, 0]);
});

test('reserved units that move never reach another backorder', async () => {
  const product = await createTestProduct(company, { onHand: 3 });
  const order = await createBackorder(company, product, 3);
  const waitingOrder = await createBackorder(company, product, 3);
  const parts = await splitOrder(order, [2]);
  expect(await getReservedQuantities(company, [...parts, waitingOrder])).toEqual([1, 2, 0]);
  expect(await getStockLevel(company, product.id)).toMatchObject({ reserved: 3 });
});

test('a whole line moves, and a part of a part is linked to the original', async () => {
  const products = [await createTestProduct(company), await createTestProduct(company)];
  const order = await createTestOrder(company, {
    lines: products.map(({ id }) => ({ productId: id, qty: 2 })),
  });
  const [original, part] = await splitOrder(order, [0, 2]);
  expect(original.lines).toEqual([order.lines[0]]);

  const [, secondPart] = await splitOrder(part, [1]);
  expect(secondPart).toMatchObject({
    status: 'new',
    rootOrderId: order.id,
    parts: [{ id: order.id }, { id: part.id }],
  });
});

test.each([
  [0, 'lines'],
  [2, 'lines'],
  [3, 'lines.0.qty'],
  [-1, 'lines.0.qty'],
  [0.5, 'lines.0.qty'],
])('moving %s of 2 units is refused at field %s', async (qty, field) => {
  await expect(splitOrder(await createTestOrder(company), [qty])).rejects.toMatchObject({
    status: 422,
    errors: [{ field }],
  });
});

test('two concurrent splits of one version create one part', async () => {
  const order = await createBackorder(company, await createTestProduct(company), 5);
  const results = await Promise.allSettled([splitOrder(order, [2]), splitOrder(order, [2])]);
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['stale_version']);
});
