import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import { createTestStore, subtractHours } from '@/tests/helpers/inventory';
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

  const { items, totalCount } = await office.get(`/reorder/suggestions?locationId=${store.id}`);
  expect([items.length, totalCount]).toEqual([MAX_LINE_COUNT, MAX_LINE_COUNT + 1]);
  expect(items.at(-1)).toMatchObject({ productId, qtySold: 20 });
});
