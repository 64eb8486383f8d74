import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createSingleLineOrder, getReservedQuantities, setOnHand } from '@/tests/helpers/orders';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office } = company;

function runBulkAction(action: string, orders, fields = {}) {
  return office.post(`/orders/bulk-${action}`, { orderIds: orders.map((order) => order.id), ...fields });
}

function listRefusals({ refusals }) {
  return refusals.map(({ number, problem }) => [number, problem.code]);
}

test('confirm gives scarce stock to the oldest order and reports each refusal', async () => {
  const product = await createTestProduct(company, { onHand: 3 });
  const olderOrder = await createSingleLineOrder(company, product, 2);
  const newerOrder = await createSingleLineOrder(company, product, 2);
  const cancelledOrder = await createTestOrder(company, { status: 'cancelled' });

  const result = await runBulkAction('confirm', [
    cancelledOrder,
    newerOrder,
    olderOrder,
    olderOrder,
    { id: randomUUID() },
  ]);
  expect(result.orders).toMatchObject([{ id: olderOrder.id, status: 'confirmed' }]);
  expect(listRefusals(result)).toEqual([
    [null, 'not_found'],
    [newerOrder.number, 'insufficient_stock'],
    [cancelledOrder.number, 'invalid_transition'],
  ]);
  expect(await office.get(`/orders/${newerOrder.id}`)).toEqual(newerOrder);

  expect((await runBulkAction('confirm', [newerOrder], { allowBackorder: true })).orders).toMatchObject([
    { isBackordered: true },
  ]);
  const packResult = await runBulkAction('pack', [olderOrder, newerOrder]);
  expect(packResult.orders).toMatchObject([{ id: olderOrder.id, status: 'packed' }]);
  expect(listRefusals(packResult)).toEqual([[newerOrder.number, 'insufficient_stock']]);
});

test('the orders of one request share the stock that is reserved and packed', async () => {
  const product = await createTestProduct(company, { onHand: 5 });
  const orders = [];
  while (orders.length < 4) orders.push(await createSingleLineOrder(company, product, 2));

  const confirmResult = await runBulkAction('confirm', orders, { allowBackorder: true });
  expect(confirmResult.orders.map((order) => order.isBackordered)).toEqual([false, false, true, true]);
  expect(await getReservedQuantities(company, orders)).toEqual([2, 2, 1, 0]);

  await setOnHand(company, product, 3);
  const packResult = await runBulkAction('pack', orders.slice(0, 2));
  expect(listRefusals(packResult)).toEqual([[orders[1].number, 'insufficient_stock']]);
});

test('a refused order creates no stock level for a product that its location never stocked', async () => {
  const product = await createTestProduct(company, { onHand: null });
  const order = await createSingleLineOrder(company, product, 1);
  expect(listRefusals(await runBulkAction('confirm', [order]))).toEqual([
    [order.number, 'insufficient_stock'],
  ]);
  expect(await getStockLevel(company, product.id)).toBeUndefined();
});

test('concurrent bulk actions on shared products do not deadlock, and change each order once', async () => {
  const products = await Promise.all(Array.from({ length: 4 }, () => createTestProduct(company)));
  const orders = await Promise.all(
    Array.from({ length: 16 }, (_, index) => createSingleLineOrder(company, products[index % 4], 1)),
  );
  const batches = [orders.slice(0, 6), orders.slice(6, 11).reverse(), orders.slice(11), orders.slice(4, 12)];

  for (const action of ['confirm', 'pack']) {
    const results = await Promise.all(batches.map((batch) => runBulkAction(action, batch)));
    expect(results.flatMap((result) => result.orders)).toHaveLength(orders.length);
  }
  expect(await getStockLevel(company, products[0].id)).toMatchObject({ reserved: 4 });
});

test('labels are requested together, and only carrier and pickup orders are marked delivered', async () => {
  const packedOrder = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  expect((await runBulkAction('label', [packedOrder])).orders).toMatchObject([
    { status: 'packed', labelStatus: 'pending' },
  ]);

  const orders = await Promise.all(
    ['own_delivery', 'carrier', 'pickup'].map((fulfillmentMethod) =>
      createTestOrder(company, { status: 'dispatched', fulfillmentMethod }),
    ),
  );
  const result = await runBulkAction('deliver', orders);
  expect(result.orders.map((order) => order.status)).toEqual(['delivered', 'delivered']);
  expect(listRefusals(result)).toEqual([[orders[0].number, 'invalid_transition']]);
});
