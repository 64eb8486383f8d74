import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { captureInstant, createTestStocktake } from '@/tests/helpers/stocktakes';

const company = await setUpTestCompany();
const { warehouse, manager } = company;

// Each product has 10 units on hand: 6 on the shelf that is counted first, and 4 on another.

test.each([
  { name: 'from the counted shelf', secondQty: 4, qtyVariance: 0 },
  { name: 'from the other shelf', secondQty: 1, qtyVariance: 0 },
  { name: 'with a unit missing', secondQty: 0, qtyVariance: -1 },
  { name: 'with an extra unit', secondQty: 5, qtyVariance: 1 },
])(
  'a sale between two counts, $name, posts a variance of $qtyVariance',
  async ({ secondQty, qtyVariance }) => {
    const { products, addCount, sellUnits, postStocktake, getBalances } = await createTestStocktake(company, [
      { onHand: 10 },
    ]);
    await addCount(manager, products[0], 6);
    await sellUnits(products[0], 3, await captureInstant());
    expect((await addCount(warehouse, products[0], secondQty)).lines).toMatchObject([
      { hasMoved: true, qtyVariance },
    ]);
    await postStocktake();
    expect(await getBalances()).toEqual([7 + qtyVariance]);
  },
);

test.each([
  { status: 'packed', onHand: 10 },
  { status: 'dispatched', onHand: 7 },
])('counted units that are $status before the next count are not a gain', async ({ status, onHand }) => {
  const { products, locationId, addCount, postStocktake, getBalances } = await createTestStocktake(company, [
    { onHand: 10 },
  ]);
  await addCount(manager, products[0], 6, await captureInstant());
  const lines = [{ productId: products[0].id, qty: 3 }];
  await createTestOrder(company, { status, fulfillmentLocationId: locationId, lines });
  expect((await addCount(warehouse, products[0], 4)).lines).toMatchObject([
    { hasMoved: true, status: 'matched' },
  ]);
  await postStocktake();
  expect(await getBalances()).toEqual([onHand]);
});

test('an offline count that preceded a sale is not a gain when it is applied after posting', async () => {
  const { products, addCount, sellUnits, postStocktake, getBalances } = await createTestStocktake(company, [
    { onHand: 10 },
  ]);
  const countTime = await captureInstant();
  await sellUnits(products[0], 3, await captureInstant());
  await addCount(manager, products[0], 4);
  await postStocktake();
  await expect(
    addCount(warehouse, products[0], 6, countTime, { idempotencyKey: randomUUID() }),
  ).rejects.toMatchObject({ code: 'stocktake_closed' });
  const { items } = await manager.get('/incidents?type=rejected_command');
  await manager.post(`/incidents/${items[0].id}/apply`);
  expect(await getBalances()).toEqual([7]);
});

test('a late count keeps its line in the totals, and a newer count in the stock', async () => {
  const { products, path, locationId, addCount, postStocktake, getBalances } = await createTestStocktake(
    company,
    [{ onHand: 10, unitCost: '1.00' }],
  );
  const countTime = await captureInstant();
  await addCount(manager, products[0], 4);
  await postStocktake();
  await manager.post('/stock/counts', { locationId, lines: [{ productId: products[0].id, qtyCounted: 8 }] });
  await expect(
    addCount(warehouse, products[0], 5, countTime, { idempotencyKey: randomUUID() }),
  ).rejects.toMatchObject({ code: 'stocktake_closed' });
  const { items } = await manager.get('/incidents?type=rejected_command');
  await manager.post(`/incidents/${items[0].id}/apply`);
  expect(await getBalances()).toEqual([8]);
  expect((await manager.get(path)).totals.netValue).toBe('-1.00');
});

test('zeroing spares a product that moved to another bin during the stocktake', async () => {
  const productFields = ['A-1', 'A-2'].map((binCode) => ({ binCode, onHand: 10 }));
  const { products, locationId, postStocktake, getBalances } = await createTestStocktake(
    company,
    productFields,
    { fromBinCode: 'A' },
  );
  await manager.put(`/products/${products[0].id}/locations/${locationId}`, { binCode: 'C-1' });
  await postStocktake('zero');
  expect(await getBalances()).toEqual([10, 0]);
});
