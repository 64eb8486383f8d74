import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createTestStore, subtractHours } from '@/tests/helpers/inventory';
import { advanceOrder, createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, office } = company;
const locationId = company.location.id;
const store = await createTestStore(company);

test('a counter sale that is sent three times at once removes its units once', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 10 });
  const [body, options] = [{ locationId, lines: [{ productId, qty: 3 }] }, { idempotencyKey: randomUUID() }];
  const sales = await Promise.all(range(3).map(() => office.post('/stock/counter-sales', body, options)));
  expect(sales).toEqual(Array(3).fill(await office.get(`/stock/documents/${sales[0].id}`)));
  expect(sales[0]).toMatchObject({ createdByName: 'Omar Farouk', lines: [{ onHandDelta: -3, onHand: 7 }] });
});

test.each([
  ['counts', { reason: 'Monthly' }, { qtyCounted: 4 }],
  ['adjustments', { direction: 'add', reason: 'Found' }, { qty: 4 }],
])('the reply of /stock/%s equals the stored document', async (path, fields, lineFields) => {
  const products = await Promise.all([10, 20, 30].map((onHand) => createTestProduct(company, { onHand })));
  const lines = products.map(({ id }) => ({ productId: id, ...lineFields }));
  const document = await warehouse.post(`/stock/${path}`, { locationId: store.id, ...fields, lines });
  expect(document).toEqual(await warehouse.get(`/stock/documents/${document.id}`));
  expect(document.lines).toMatchObject([14, 24, 34].map((totalOnHand) => ({ onHand: 4, totalOnHand })));
});

test('concurrent sales of the same products in opposite orders all post', async () => {
  const products = [await createTestProduct(company), await createTestProduct(company)];
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  await Promise.all(
    range(20).map((index) =>
      office.post('/stock/counter-sales', { locationId, lines: index % 2 ? lines : [...lines].reverse() }),
    ),
  );
  expect(await getStockLevel(company, products[0].id)).toMatchObject({ onHand: 80 });
});

test('an adjustment needs a reason, and adds or removes stock', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 10 });
  const body = { locationId, direction: 'remove', lines: [{ productId, qty: 4 }] };
  await expect(warehouse.post('/stock/adjustments', { ...body, reason: ' ' })).rejects.toMatchObject({
    errors: [{ field: 'reason' }],
  });
  expect((await warehouse.post('/stock/adjustments', { ...body, reason: 'Damaged' })).lines[0].onHand).toBe(
    6,
  );
  await warehouse.post('/stock/adjustments', { ...body, direction: 'add', reason: 'Found' });
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 10 });
});

test.each([0, -1, 1.5, 1_000_001])('a quantity of %d is refused at its field', async (qty) => {
  const lines = [{ productId: randomUUID(), qty }];
  await expect(office.post('/stock/counter-sales', { locationId, lines })).rejects.toMatchObject({
    status: 422,
    errors: [{ field: 'lines.0.qty' }],
  });
});

test('a document with no line or with an unknown product is refused', async () => {
  await expect(warehouse.post('/stock/counts', { locationId, lines: [] })).rejects.toMatchObject({
    errors: [{ field: 'lines' }],
  });
  const lines = [{ productId: randomUUID(), qtyCounted: 1 }];
  await expect(warehouse.post('/stock/counts', { locationId, lines })).rejects.toMatchObject({
    errors: [{ field: 'productId' }],
  });
});

describe('a count of a product with packed units', () => {
  async function createPackedProduct() {
    const { id: productId } = await createTestProduct(company, { onHand: 10 });
    await createTestOrder(company, { status: 'confirmed', lines: [{ productId, qty: 1 }] });
    const order = await createTestOrder(company, { status: 'labelled', lines: [{ productId, qty: 3 }] });
    return { productId, order };
  }

  async function postCountLine(line: object) {
    return (await warehouse.post('/stock/counts', { locationId, lines: [line] })).lines[0];
  }

  test('takes qtyCounted as everything on hand', async () => {
    const { productId } = await createPackedProduct();
    expect((await warehouse.get(`/stock/packed?locationId=${locationId}`)).qtyByProductId[productId]).toBe(3);
    expect(await postCountLine({ productId, qtyCounted: 9 })).toMatchObject({ onHandDelta: -1, onHand: 9 });
  });

  test('adds the units that an offline device did not know were packed', async () => {
    const { productId } = await createPackedProduct();
    expect(await postCountLine({ productId, qtyCounted: 7, qtyPacked: 0 })).toMatchObject({
      qtyCounted: 10,
      onHandDelta: 0,
    });
  });

  test('adds the units that were dispatched after the line was counted, and no others', async () => {
    const { productId, order } = await createPackedProduct();
    const occurredAt = order.events.at(-1).occurredAt;
    await createTestOrder(company, { status: 'packed', lines: [{ productId, qty: 2 }] });
    await advanceOrder(company, order, 'dispatched');
    expect(await postCountLine({ productId, qtyCounted: 9, qtyPacked: 2, occurredAt })).toMatchObject({
      qtyCounted: 10,
      onHandDelta: 0,
      onHand: 7,
    });
  });
});

describe('scans that a device could not resolve', () => {
  test("are added to their product's line, in units", async () => {
    const { id: productId, sku } = await createTestProduct(company, { onHand: 40 });
    await warehouse.post(`/products/${productId}/barcodes`, { code: 'CASE-12', packQty: 12 });
    const count = await warehouse.post('/stock/counts', {
      locationId,
      lines: [{ productId, qtyCounted: 1, qtyPacked: 0 }],
      unresolvedScans: [
        { text: 'CASE-12', scanCount: 2 },
        { text: sku, scanCount: 3 },
      ],
    });
    expect(count.lines).toMatchObject([{ productId, qtyCounted: 28, onHand: 28 }]);
  });

  test('reject the command while a code is unknown, and post once it is linked or skipped', async () => {
    const { id: productId } = await createTestProduct(company, { onHand: 10 });
    const body = {
      locationId,
      lines: [{ productId, qty: 1 }],
      unresolvedScans: [{ text: 'NEW-CODE', scanCount: 2 }],
    };
    const options = { idempotencyKey: randomUUID() };
    await expect(office.post('/stock/counter-sales', body, options)).rejects.toMatchObject({
      code: 'unknown_codes',
      data: { codes: ['NEW-CODE'] },
    });
    expect(
      (await office.post('/stock/counter-sales', { ...body, skipUnknownCodes: true })).lines,
    ).toMatchObject([{ onHand: 9 }]);
    await warehouse.post(`/products/${productId}/barcodes`, { code: 'NEW-CODE' });
    expect((await office.post('/stock/counter-sales', body, options)).lines).toMatchObject([
      { onHandDelta: -3, onHand: 6 },
    ]);
  });
});

test('the history has a running balance per location on every page, with late movements in their time order', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: null });
  const lines = [{ productId, qty: 2 }];
  await warehouse.post('/stock/counts', {
    locationId,
    occurredAt: subtractHours(5),
    lines: [{ productId, qtyCounted: 20 }],
  });
  const transfer = await warehouse.post('/transfers', {
    fromLocationId: locationId,
    toLocationId: store.id,
    lines,
  });
  await warehouse.post(`/transfers/${transfer.id}/receive`, { lines });
  const order = await createTestOrder(company, { status: 'dispatched', lines });
  await warehouse.post('/stock/adjustments', {
    locationId,
    direction: 'remove',
    reason: 'Damaged',
    lines,
    occurredAt: subtractHours(3),
  });

  const movements = [];
  let cursorParam = '';
  do {
    const page = await office.get(`/products/${productId}/movements?pageSize=2${cursorParam}`);
    movements.push(...page.items);
    cursorParam = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursorParam);
  expect(movements).toMatchObject([
    { type: 'dispatch', onHandAfter: 14, sourceId: order.id, sourceNumber: order.number },
    { type: 'reservation', onHandAfter: 16, reservedDelta: 2 },
    { type: 'transfer_in', onHandAfter: 2, locationName: store.name, sourceNumber: transfer.number },
    { type: 'transfer_out', onHandAfter: 16 },
    { type: 'adjustment', onHandAfter: 18, reason: 'Damaged', actorName: 'Will Hartley' },
    { type: 'count', onHandAfter: 20 },
  ]);
  expect((await office.get(`/products/${productId}/movements?locationId=${store.id}`)).items).toEqual([
    movements[2],
  ]);
});
