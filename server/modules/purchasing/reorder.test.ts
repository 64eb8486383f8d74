import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import { suggestReorder } from '@/domain/purchasing/reorder';
import { createTestStore, subtractHours } from '@/tests/helpers/inventory';
import { createBackorder } from '@/tests/helpers/orders';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { office, warehouse } = company;
const locationId = company.location.id;

async function getSuggestions(queriedLocationId = locationId) {
  return (await office.get(`/reorder/suggestions?locationId=${queriedLocationId}`)).items;
}

test('suggestions give their reasons, and become one order per supplier', async () => {
  const backordered = await createTestProduct(company, { supplier: 'Severn Tea', onHand: null });
  const lowStock = await createTestProduct(company, { onHand: 2, reorderPoint: 10 });
  const fastSelling = await createTestProduct(company, {
    supplier: 'SEVERN TEA',
    onHand: 52,
    reorderPoint: 5,
  });
  const archived = await createTestProduct(company, { onHand: 0, reorderPoint: 10 });
  await createTestProduct(company, { onHand: 0, reorderPoint: 0 });
  await createTestProduct(company, { onHand: 11, reorderPoint: 10 });

  await office.post(`/products/${archived.id}/archive`);
  const salesOrder = await createTestOrder(company, { lines: [{ productId: backordered.id, qty: 3 }] });
  await office.post(`/orders/${salesOrder.id}/confirm`, { allowBackorder: true });
  await createTestPurchaseOrder(company, {
    supplier: 'Kiln & Clay',
    lines: [{ productId: lowStock.id, qtyOrdered: 4 }],
  });
  await createTestOrder(company, { status: 'dispatched', lines: [{ productId: fastSelling.id, qty: 30 }] });
  const sale = { locationId, lines: [{ productId: fastSelling.id, qty: 10 }] };
  await office.post('/stock/counter-sales', sale);
  await office.post('/stock/counter-sales', { ...sale, occurredAt: subtractHours(29 * 24) });

  const suggestions = await getSuggestions();
  expect(suggestions).toMatchObject([
    { productId: backordered.id, qtyBackordered: 3, qtySuggested: 3, reasons: ['backorder', 'low_stock'] },
    {
      productId: lowStock.id,
      supplier: 'Kiln & Clay',
      qtyIncoming: 4,
      qtySuggested: 14,
      reasons: ['low_stock'],
    },
    { productId: fastSelling.id, available: 12, qtySold: 40, qtySuggested: 43, reasons: ['recent_sales'] },
  ]);

  const lines = suggestions.map((suggestion) => ({ ...suggestion, qtyOrdered: suggestion.qtySuggested }));
  const { items } = await office.post('/reorder', { locationId, expectedDate: '2099-03-02', lines });
  expect(items).toMatchObject([
    { supplier: 'Severn Tea', lineCount: 2, qtyOrdered: 46 },
    { supplier: 'Kiln & Clay', lineCount: 1, qtyOrdered: 14 },
  ]);
  expect(await getSuggestions()).toEqual([]);
});

test('a transfer on its way counts as incoming', async () => {
  const store = await createTestStore(company);
  const { id: productId } = await createTestProduct(company);
  await office.put(`/products/${productId}/locations/${store.id}`, { reorderPoint: 4 });
  expect(await getSuggestions(store.id)).toMatchObject([{ productId, qtySuggested: 8 }]);
  await warehouse.post('/transfers', {
    fromLocationId: locationId,
    toLocationId: store.id,
    lines: [{ productId, qty: 5 }],
  });
  expect(await getSuggestions(store.id)).toEqual([]);
});

test.each([
  { surplusQty: 3, qtySold: 8, isSuggested: false },
  { surplusQty: 3, qtySold: 9, isSuggested: true },
  { surplusQty: 4, qtySold: 12, isSuggested: false },
  { surplusQty: 4, qtySold: 13, isSuggested: true },
])(
  '$surplusQty above the reorder point with $qtySold sold is suggested: $isSuggested',
  async ({ surplusQty, qtySold, isSuggested }) => {
    const { id: productId } = await createTestProduct(company, {
      reorderPoint: 5,
      onHand: 5 + surplusQty + qtySold,
    });
    await office.post('/stock/counter-sales', { locationId, lines: [{ productId, qty: qtySold }] });
    const suggestions = (await getSuggestions()).filter((item) => item.productId === productId);
    expect(suggestions).toMatchObject(isSuggested ? [{ qtySold, available: 5 + surplusQty }] : []);
  },
);

test('a truncated list keeps the best seller, and counts each suggestion once', async () => {
  const store = await createTestStore(company, 'Large store');
  const rows = [
    'SKU,Name,Reorder point,On hand',
    ...range(MAX_LINE_COUNT).map((index) => `LOW-${index},Item,5,1`),
  ];
  rows.push('BEST,Zinc bucket,5,25');
  await importFile(company, 'products', rows);
  await importFile(company, 'stock', rows, { locationId: store.id });
  const [{ id: productId }] = (await office.get('/inventory?search=zinc+bucket')).items;
  await office.post('/stock/counter-sales', { locationId: store.id, lines: [{ productId, qty: 20 }] });

  for (const [query, expectedCount] of [
    ['', MAX_PAGE_SIZE],
    [`&pageSize=${MAX_LINE_COUNT}`, MAX_LINE_COUNT],
  ]) {
    const { items, totalCount } = await office.get(`/reorder/suggestions?locationId=${store.id}${query}`);
    expect([items.length, totalCount]).toEqual([expectedCount, MAX_LINE_COUNT + 1]);
    expect(items.at(-1)).toMatchObject({ productId, qtySold: 20 });
  }
});

test('the database selects exactly the products that the rule suggests', async () => {
  const { id: storeId } = await createTestStore(company, 'Grid store');
  const outlooks = [0, 2].flatMap((reorderPoint) =>
    [0, 1, 4, 5].flatMap((qtySold) =>
      range(5).flatMap((available) =>
        [0, 1].map((qtyIncoming) => ({ reorderPoint, qtySold, available, qtyIncoming, qtyBackordered: 0 })),
      ),
    ),
  );
  const rows = outlooks.map(
    (outlook, index) => `GRID-${index},Grid,${outlook.reorderPoint},${outlook.available + outlook.qtySold}`,
  );
  rows.unshift('SKU,Name,Reorder point,On hand');
  await importFile(company, 'products', rows);
  await importFile(company, 'stock', rows, { locationId: storeId });
  const { items: products } = await office.get('/inventory?search=grid&pageSize=200');
  const lines = products.map(({ id, sku }) => ({ productId: id, ...outlooks[sku.split('-')[1]] }));
  await office.post('/stock/counter-sales', {
    locationId: storeId,
    lines: lines.flatMap(({ productId, qtySold }) => (qtySold > 0 ? { productId, qty: qtySold } : [])),
  });
  await createTestPurchaseOrder(company, {
    locationId: storeId,
    lines: lines.flatMap(({ productId, qtyIncoming }) =>
      qtyIncoming > 0 ? { productId, qtyOrdered: 1 } : [],
    ),
  });

  const expectedLines = lines.filter(suggestReorder);
  const { items, totalCount } = await office.get(`/reorder/suggestions?locationId=${storeId}`);
  expect(totalCount).toBe(expectedLines.length);
  expect(items).toEqual(expect.arrayContaining(expectedLines.map((line) => expect.objectContaining(line))));
});

test('backorders are summed, come first, and are covered by incoming stock', async () => {
  const { id: storeId } = await createTestStore(company, 'Backorder store');
  await createTestProduct(company, { locationId: storeId, onHand: 1, reorderPoint: 50 });
  const product = await createTestProduct(company, { onHand: null });
  for (const qty of [2, 3]) await createBackorder(company, product, qty, { fulfillmentLocationId: storeId });
  const getFirstSuggestion = () => office.get(`/reorder/suggestions?locationId=${storeId}&pageSize=1`);
  const orderProduct = (qtyOrdered) =>
    createTestPurchaseOrder(company, { locationId: storeId, lines: [{ productId: product.id, qtyOrdered }] });

  await orderProduct(4);
  expect(await getFirstSuggestion()).toMatchObject({
    items: [{ productId: product.id, available: 0, qtyBackordered: 5, qtyIncoming: 4, qtySuggested: 1 }],
    totalCount: 2,
  });
  await orderProduct(1);
  expect(await getFirstSuggestion()).toMatchObject({ items: [{ reorderPoint: 50 }], totalCount: 1 });
});

test('a sale stops counting when it leaves the sales period, and a restock cancels its dispatch', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 100, reorderPoint: 500 });
  const sellUnits = (qty, dayCount) =>
    office.post('/stock/counter-sales', {
      locationId,
      lines: [{ productId, qty }],
      occurredAt: subtractHours(dayCount * 24),
    });
  async function getQtySold() {
    return (await getSuggestions()).find((item) => item.productId === productId).qtySold;
  }
  async function advanceDays(dayCount: number) {
    await company.pool.query(
      `with movements as (update stock_movements set occurred_at = occurred_at - $2::interval where product_id = $1)
      update stock_levels set oldest_sale_at = oldest_sale_at - $2::interval where product_id = $1`,
      [productId, `${dayCount} days`],
    );
    await company.context.jobHandlers.get('expire_sales').run(company.context, {});
  }

  await sellUnits(1, 0);
  await sellUnits(2, 27);
  await sellUnits(4, 20);
  await sellUnits(8, 29);
  const order = await createTestOrder(company, { status: 'dispatched', lines: [{ productId, qty: 16 }] });
  expect(await getQtySold()).toBe(23);
  await company.manager.post(`/orders/${order.id}/restock`, { boxMarks: order.boxes.map((box) => box.mark) });
  expect(await getQtySold()).toBe(7);

  await advanceDays(2);
  expect(await getQtySold()).toBe(5);
  await advanceDays(30);
  expect(await getQtySold()).toBe(0);
});
