import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { advanceOrder, createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { captureInstant, createTestStocktake } from '@/tests/helpers/stocktakes';

const company = await setUpTestCompany();
const { warehouse, manager } = company;

function createStocktake(productCount: number) {
  return createTestStocktake(
    company,
    range(productCount).map(() => ({ onHand: 10, unitCost: '1.00' })),
  );
}

async function listIncidents(stocktake) {
  const { items } = await manager.get('/incidents?type=rejected_command');
  return items.filter((incident) => incident.content.subject.id === stocktake.id && !incident.closedAt);
}

test('posting adds packed units and keeps the work that followed each count', async () => {
  const { products, locationId, addCount, sellUnits, postStocktake, getBalances, stocktake } =
    await createStocktake(1);
  const lines = [{ productId: products[0].id, qty: 3 }];
  const order = await createTestOrder(company, {
    status: 'labelled',
    fulfillmentLocationId: locationId,
    lines,
  });
  const countTime = await captureInstant();
  await advanceOrder(company, order, 'dispatched');
  expect((await addCount(warehouse, products[0], 6, countTime)).lines).toMatchObject([
    { qtyShelf: 6, qtyPacked: 3, qtyExpected: 10, qtyVariance: -1 },
  ]);
  await sellUnits(products[0], 2);
  expect(await postStocktake()).toMatchObject({ status: 'posted', totals: { netValue: '-1.00' } });
  expect(await getBalances()).toEqual([4]);
  expect((await manager.get(`/products/${products[0].id}/movements`)).items).toContainEqual(
    expect.objectContaining({ type: 'count', onHandDelta: -1, reason: `Stocktake ${stocktake.number}` }),
  );
});

test('posting is refused after an unreviewed count or late movement, but not after current work', async () => {
  const { products, path, addCount, sellUnits, getBalances } = await createStocktake(2);
  const postVersion = ({ version }) => manager.post(`${path}/post`, { version, uncountedAction: 'zero' });
  const saleTime = await captureInstant();
  const { stocktake: firstReview } = await addCount(warehouse, products[0], 5);
  const { stocktake: secondReview } = await addCount(manager, products[0], 3);
  await expect(postVersion(firstReview)).rejects.toMatchObject({ code: 'stocktake_changed' });
  await sellUnits(products[0], 2, saleTime);
  await expect(postVersion(secondReview)).rejects.toMatchObject({ code: 'stocktake_changed' });

  const lastReview = await manager.post(`${path}/review`);
  expect(lastReview.totals).toMatchObject({ matchedLineCount: 1, netValue: '0.00' });
  for (const product of products) await sellUnits(product, 1);
  const results = await Promise.allSettled(range(3).map(() => postVersion(lastReview)));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  expect(await getBalances()).toEqual([7, 9]);
});

test('uncounted products need an explicit action, and keep leaves them unchanged', async () => {
  const { products, path, addCount, postStocktake, getBalances } = await createStocktake(2);
  const { version } = (await addCount(warehouse, products[0], 0)).stocktake;
  await expect(manager.post(`${path}/post`, { version })).rejects.toMatchObject({ status: 422 });
  await postStocktake('keep');
  expect(await getBalances()).toEqual([0, 10]);
});

test('zeroing spares packed units, and products that moved, were skipped or await a recount', async () => {
  const { products, locationId, decideLine, sellUnits, postStocktake, getBalances } =
    await createStocktake(5);
  const lines = [{ productId: products[1].id, qty: 3 }];
  await createTestOrder(company, { status: 'packed', fulfillmentLocationId: locationId, lines });
  await sellUnits(products[2], 1);
  await decideLine(products[3], 'skip');
  await decideLine(products[4], 'recount');
  expect((await postStocktake('zero')).totals).toMatchObject({ lossLineCount: 2, lossValue: '-17.00' });
  expect(await getBalances()).toEqual([0, 3, 9, 10, 10]);
});

test('a skipped line is not posted, unless a count arrives after the decision', async () => {
  const { products, addCount, decideLine, postStocktake, getBalances } = await createStocktake(2);
  await addCount(warehouse, products[0], 4);
  for (const product of products) await decideLine(product, 'skip');
  await addCount(warehouse, products[1], 4);
  await postStocktake();
  expect(await getBalances()).toEqual([10, 4]);
});

test('stray units from outside the range replace no stock until their line is included', async () => {
  const productFields = ['A-1', 'B-1', 'B-2'].map((binCode) => ({ binCode, onHand: 50 }));
  const { products, addCount, decideLine, postStocktake, getBalances } = await createTestStocktake(
    company,
    productFields,
    {
      fromBinCode: 'A',
    },
  );
  expect((await addCount(warehouse, products[1], 2)).lines).toMatchObject([
    { status: 'skipped', isOutOfRange: true },
  ]);
  await addCount(warehouse, products[2], 48);
  await decideLine(products[2], 'include');
  await postStocktake();
  expect(await getBalances()).toEqual([50, 50, 48]);
});

test('a later count outside the stocktake stands', async () => {
  const { products, locationId, addCount, postStocktake, getBalances } = await createStocktake(2);
  await addCount(warehouse, products[0], 4, await captureInstant());
  await manager.post('/stock/counts', {
    locationId,
    lines: products.map(({ id }) => ({ productId: id, qtyCounted: 10 })),
  });
  expect((await postStocktake('zero')).totals.netValue).toBe('0.00');
  expect(await getBalances()).toEqual([10, 10]);
});

test('a count that arrives after posting becomes an incident, and applying it adds it once', async () => {
  const { products, path, stocktake, addCount, sellUnits, postStocktake, getBalances } =
    await createStocktake(2);
  const body = {
    occurredAt: await captureInstant(),
    lines: products.map(({ id }) => ({ productId: id, qty: 3 })),
  };
  await addCount(manager, products[0], 6);
  await postStocktake('zero');
  await sellUnits(products[0], 1);
  const options = { idempotencyKey: randomUUID() };
  await expect(warehouse.post(`${path}/counts`, body, options)).rejects.toMatchObject({
    code: 'stocktake_closed',
  });
  expect(await getBalances()).toEqual([5, 0]);

  const [incident] = await listIncidents(stocktake);
  await manager.post(`/incidents/${incident.id}/apply`);
  const reply = await warehouse.post(`${path}/counts`, body, options);
  expect(reply.stocktake.totals.netValue).toBe('-8.00');
  expect(await getBalances()).toEqual([8, 3]);
  expect(await listIncidents(stocktake)).toEqual([]);

  const correctionPath = `${path}/lines/${products[0].id}/correction`;
  await expect(
    manager.post(correctionPath, { qty: 7 }, { idempotencyKey: randomUUID() }),
  ).rejects.toMatchObject({ status: 409 });
  await manager.post(`/incidents/${(await listIncidents(stocktake))[0].id}/apply`);
  expect(await getBalances()).toEqual([9, 3]);
});

test('cancelling changes no stock, and a later count is kept as an incident that cannot be applied', async () => {
  const { products, path, stocktake, addCount, getBalances } = await createStocktake(1);
  await addCount(manager, products[0], 6);
  await warehouse.post(`${path}/cancel`);
  await expect(
    addCount(warehouse, products[0], 3, undefined, { idempotencyKey: randomUUID() }),
  ).rejects.toMatchObject({
    data: { status: 'cancelled' },
  });
  const [incident] = await listIncidents(stocktake);
  expect(incident.content.input.body.lines).toEqual([{ productId: products[0].id, qty: 3 }]);
  await expect(manager.post(`/incidents/${incident.id}/apply`)).rejects.toMatchObject({
    code: 'stocktake_closed',
  });
  expect(await getBalances()).toEqual([10]);
});
