import { expect, test } from 'vitest';

import { createTestConnection } from '@/tests/helpers/imports';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office } = company;
const mug = await createTestProduct(company, { sku: 'MUG', unitPrice: '5.00' });

function buildFile(linesByNumber: Record<string, object[]>) {
  const recipient = { customer: { name: 'Ada Byrne' }, shipAddress: '2 Mill Lane' };
  return JSON.stringify(
    Object.entries(linesByNumber).map(([number, lines]) => ({ number, ...recipient, lines })),
  );
}

async function getUnmappedItems(connectionId: string) {
  return (await office.get('/unmapped-items')).items.filter((item) => item.connectionId === connectionId);
}

test('a mapping with a multiplier updates every waiting order, keeps its value and is remembered per connection', async () => {
  const { connection, uploadFile, getOrder } = await createTestConnection(company);
  const pack = { sku: 'MUG-3PK', title: 'Three mugs', qty: 2, unitPrice: '12.00' };
  const file = buildFile({
    1: [pack],
    2: [
      { ...pack, sku: 'mug-3pk', unitPrice: '10.00' },
      { sku: 'JUG', qty: 1 },
    ],
  });
  expect(await uploadFile(file)).toMatchObject({ importedCount: 2, needsReviewCount: 2 });
  const order = await getOrder(1);
  expect(order.lines).toMatchObject([{ productId: null, sku: 'MUG-3PK', name: 'Three mugs' }]);
  await expect(office.post(`/orders/${order.id}/confirm`)).rejects.toMatchObject({ code: 'needs_review' });

  const [item] = await getUnmappedItems(connection.id);
  expect(item.orderCount).toBe(2);
  await office.post('/sku-mappings', { mappings: [{ ...item, productId: mug.id, quantityMultiplier: 3 }] });

  expect(await getOrder(1)).toMatchObject({
    needsReview: false,
    lines: [{ productId: mug.id, qty: 6, unitPrice: '4.00' }],
    events: [{ type: 'import' }, { type: 'map_sku', actorName: 'Omar Farouk' }],
  });
  expect(await getOrder(2)).toMatchObject({
    needsReview: true,
    total: '20.00',
    lines: [{ qty: 4, unitPrice: '3.33' }, { qty: 2, unitPrice: '3.34' }, { productId: null }],
  });
  expect(await uploadFile(file)).toMatchObject({ updatedCount: 0, skippedCount: 2 });
  expect(await uploadFile(buildFile({ 3: [pack] }))).toMatchObject({ needsReviewCount: 0 });
  const otherShop = await createTestConnection(company);
  expect(await otherShop.uploadFile(buildFile({ 1: [pack] }))).toMatchObject({ needsReviewCount: 1 });

  const [mapping] = (await office.get('/sku-mappings?search=3pk')).items;
  await office.delete(`/sku-mappings/${mapping.id}`);
  expect(await uploadFile(buildFile({ 4: [pack] }))).toMatchObject({ needsReviewCount: 1 });
});

test("an item without a SKU is mapped by title and variation, and without a price takes its product's", async () => {
  const { connection, uploadFile, getOrder } = await createTestConnection(company);
  await uploadFile(
    buildFile({
      1: [{ title: 'Mug', variation: 'Blue', qty: 2 }],
      2: [{ title: 'Mug', variation: 'Red', qty: 1 }],
    }),
  );
  const [blueMug] = await getUnmappedItems(connection.id);
  await office.post('/sku-mappings', { mappings: [{ ...blueMug, productId: mug.id }] });

  expect(await getOrder(1)).toMatchObject({ needsReview: false, total: '10.00' });
  expect(await getOrder(2)).toMatchObject({ needsReview: true });
  expect(await uploadFile(buildFile({ 3: [{ title: 'MUG', variation: 'blue', qty: 1 }] }))).toMatchObject({
    needsReviewCount: 0,
  });
});

test('products are created in bulk, once for a resent request, and a SKU in use is refused by field', async () => {
  const { connection, uploadFile, getOrder } = await createTestConnection(company);
  await uploadFile(
    buildFile({
      1: [
        { sku: 'POT', title: 'Teapot', qty: 1, unitPrice: '29.00' },
        { title: 'T'.repeat(900), qty: 1 },
      ],
    }),
  );
  const mappings = (await getUnmappedItems(connection.id)).map((item) => ({
    ...item,
    newProduct: item.proposedProduct,
  }));

  const duplicate = { ...mappings[0], newProduct: { ...mappings[0].newProduct, sku: 'mug' } };
  await expect(office.post('/sku-mappings', { mappings: [duplicate] })).rejects.toMatchObject({
    errors: [{ field: 'mappings.0.newProduct.sku' }],
  });
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1) {
    const reply = await office.post('/sku-mappings', { mappings }, { idempotencyKey: 'bulk' });
    expect(reply).toEqual({ mappingCount: 2, createdProductCount: 2 });
  }
  expect(await getOrder(1)).toMatchObject({
    needsReview: false,
    lines: [{ sku: 'POT', name: 'Teapot' }, { sku: expect.stringMatching(/^ITEM-/) }],
  });
});

test('a product created later is suggested, and the next import gives it to the waiting order', async () => {
  const { connection, uploadFile, getOrder } = await createTestConnection(company);
  const file = buildFile({ 1: [{ sku: 'LATE', qty: 1 }] });
  await uploadFile(file);
  const product = await createTestProduct(company, { sku: 'late' });
  expect(await getUnmappedItems(connection.id)).toMatchObject([{ suggestedProduct: { id: product.id } }]);
  await uploadFile(file);
  expect(await getOrder(1)).toMatchObject({ needsReview: false, lines: [{ productId: product.id }] });
});

test('a search matches words of a mapping and of its product, also after a rename or a new product', async () => {
  const { connection } = await createTestConnection(company);
  const kettle = await createTestProduct(company, { name: 'Copper kettle' });
  const saveMappings = (mappings) =>
    office.post('/sku-mappings', {
      mappings: mappings.map((mapping) => ({ connectionId: connection.id, ...mapping })),
    });
  const item = { sourceSku: 'ZX-9', sourceTitle: 'Gift édition' };
  await saveMappings([{ ...item, productId: kettle.id }]);
  // These newer mappings fill the scan, so the index must find the first.
  await saveMappings(
    Array.from({ length: 30 }, (_, index) => ({
      sourceSku: `F-${index}`,
      sourceTitle: 'Filler',
      productId: mug.id,
    })),
  );
  async function searchSkus(search: string) {
    return (await office.get(`/sku-mappings?pageSize=1&search=${search}`)).items.map(
      (mapping) => mapping.sourceSku,
    );
  }
  expect(await searchSkus('edition+copper')).toEqual(['ZX-9']);
  expect(await searchSkus('filler+copper')).toEqual([]);

  await office.patch(`/products/${kettle.id}`, { version: kettle.version, name: 'Steel kettle' });
  expect([await searchSkus('copper'), await searchSkus('steel+zx')]).toEqual([[], ['ZX-9']]);

  await saveMappings([{ ...item, productId: (await createTestProduct(company, { name: 'Trivet' })).id }]);
  expect([await searchSkus('steel'), await searchSkus('trivet')]).toEqual([[], ['ZX-9']]);
});
