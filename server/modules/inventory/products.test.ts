import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createUploadForm } from '@/tests/helpers/httpClient';
import { createTestStore, TEST_IMAGE } from '@/tests/helpers/inventory';
import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import * as queries from './queries';

const company = await setUpTestCompany();
const { warehouse, office, manager, anonymous, location } = company;
const store = await createTestStore(company);

function lookUpProduct(code: string) {
  return warehouse.get(`/products/lookup?${new URLSearchParams({ code })}`);
}

describe('lookup', async () => {
  const product = await createTestProduct(company, { sku: 'Maße-10', barcode: '042563008123', onHand: 7 });
  await warehouse.post(`/products/${product.id}/barcodes`, { code: '10042563008120', packQty: 12 });

  test('lookups that share a statement each get their own result', async () => {
    const otherProduct = await createTestProduct(company);
    const codes = ['10042563008120', 'unknown\u0000\ud800', '042563008123', otherProduct.sku];
    const results = await Promise.allSettled(
      codes.map((text) => queries.lookUpProduct(company.context.db, { text })),
    );
    expect(results).toMatchObject([
      { value: { id: product.id, packQty: 12 } },
      { reason: { problem: { code: 'not_found' } } },
      { value: { id: product.id, packQty: 1 } },
      { value: { id: otherProduct.id, packQty: 1 } },
    ]);
  });

  test.each([
    ['042563008123', 1],
    ['0042563008123', 1],
    [']E00042563008123\r\n', 1],
    ['(01)00042563008123(17)280131(10)LOT7', 1],
    ['https://id.example.com/01/00042563008123', 1],
    ['  maße-10 ', 1],
    ['10042563008120', 12],
    ['(02)10042563008120(37)3', 36],
  ])('%j is the product, with a pack quantity of %i', async (code, packQty) => {
    expect(await lookUpProduct(code)).toMatchObject({
      id: product.id,
      packQty,
      stockLevels: [{ locationId: location.id, onHand: 7, reserved: 0, available: 7 }],
    });
  });

  test.each(['5012345678900', 'Maße', "%' or ''='", '\u0000', '{"a",\\}'])(
    '%j is no product',
    async (code) => {
      await expect(lookUpProduct(code)).rejects.toMatchObject({ status: 404, code: 'not_found' });
    },
  );

  test('a SKU that is a GTIN matches in another length', async () => {
    const { id } = await createTestProduct(company, { sku: '036000291452' });
    expect(await lookUpProduct('0036000291452')).toMatchObject({ id });
  });
});

describe('barcodes', () => {
  test('a linked GS1 label matches other lots, and linking it again changes its pack quantity', async () => {
    const { id } = await createTestProduct(company);
    await warehouse.post(`/products/${id}/barcodes`, { code: '(01)15012345678907(10)LOT1', packQty: 6 });
    expect(await lookUpProduct('(01)15012345678907(10)LOT2')).toMatchObject({
      id,
      packQty: 6,
      barcode: null,
    });
    const product = await warehouse.post(`/products/${id}/barcodes`, { code: '15012345678907', packQty: 8 });
    expect(product.barcodes).toEqual([{ code: '15012345678907', packQty: 8 }]);
  });

  test("another product's barcode or SKU is refused until it is unlinked", async () => {
    const owner = await createTestProduct(company, { barcode: '4006381333931' });
    const { id } = await createTestProduct(company);
    for (const code of ['04006381333931', owner.sku.toLowerCase()]) {
      await expect(warehouse.post(`/products/${id}/barcodes`, { code })).rejects.toMatchObject({
        status: 409,
        errors: [{ field: 'code' }],
        data: { productName: owner.name },
      });
      await expect(createTestProduct(company, { sku: code })).rejects.toMatchObject({
        errors: [{ field: 'sku' }],
      });
    }
    await warehouse.post(`/products/${owner.id}/barcodes/unlink`, { code: '4006381333931' });
    await warehouse.post(`/products/${id}/barcodes`, { code: '4006381333931' });
    expect(await lookUpProduct('4006381333931')).toMatchObject({ id });
  });

  test('of two concurrent links of one barcode, one is refused', async () => {
    const products = [await createTestProduct(company), await createTestProduct(company)];
    const replies = await Promise.all(
      products.map(({ id }) =>
        warehouse.sendRequest('POST', `/products/${id}/barcodes`, { body: { code: 'RACE' } }),
      ),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });
});

describe('editing', () => {
  test('an edit changes only the given fields, and a stale version is refused', async () => {
    const { id, version } = await createTestProduct(company, { supplier: 'Avon', unitCost: '4.00' });
    expect(await office.patch(`/products/${id}`, { version, name: 'Renamed', unitCost: '' })).toMatchObject({
      name: 'Renamed',
      supplier: 'Avon',
      unitCost: null,
    });
    await expect(office.patch(`/products/${id}`, { version, name: 'Other' })).rejects.toMatchObject({
      code: 'stale_version',
    });
  });

  test('editing the barcode replaces the first single-unit one and keeps the others', async () => {
    const { id } = await createTestProduct(company, { barcode: 'OLD-CODE' });
    const { version } = await warehouse.post(`/products/${id}/barcodes`, { code: 'SECOND-CODE' });
    const product = await office.patch(`/products/${id}`, { version, barcode: 'NEW-CODE' });
    expect(product.barcodes.map((barcode) => barcode.code)).toEqual(['NEW-CODE', 'SECOND-CODE']);
    expect(await office.patch(`/products/${id}`, { version: product.version, barcode: '' })).toMatchObject({
      barcode: 'SECOND-CODE',
    });
  });

  test("a product's reorder point applies to each location that does not override it", async () => {
    const { id, version } = await createTestProduct(company, { onHand: 10, reorderPoint: 2 });
    await warehouse.post('/stock/counts', {
      locationId: store.id,
      lines: [{ productId: id, qtyCounted: 10 }],
    });
    await office.put(`/products/${id}/locations/${store.id}`, { reorderPoint: 3 });
    await office.patch(`/products/${id}`, { version, reorderPoint: 10 });
    expect(await getStockLevel(company, id)).toMatchObject({ reorderPoint: 10, isLowStock: true });
    expect(await getStockLevel(company, id, store.id)).toMatchObject({ reorderPoint: 3, isLowStock: false });
    await office.put(`/products/${id}/locations/${store.id}`, { reorderPoint: null });
    expect(await getStockLevel(company, id, store.id)).toMatchObject({ reorderPoint: 10, isLowStock: true });
  });

  test('the warehouse sets bins, the office sets reorder points, and a manager sets both', async () => {
    const { id } = await createTestProduct(company);
    const path = `/products/${id}/locations/${location.id}`;
    await expect(warehouse.put(path, { reorderPoint: 1, binCode: 'A' })).rejects.toMatchObject({
      status: 403,
    });
    await expect(office.put(path, { binCode: 'A' })).rejects.toMatchObject({ status: 403 });
    await office.put(path, { reorderPoint: 4 });
    await warehouse.put(path, { binCode: ' a-01-2 ' });
    expect(await getStockLevel(company, id)).toMatchObject({
      reorderPoint: 4,
      binCode: 'A-01-2',
      onHand: 100,
    });
    await manager.put(path, { reorderPoint: 5, binCode: null });
    expect(await getStockLevel(company, id)).toMatchObject({ reorderPoint: 5, binCode: null });
    await expect(
      manager.put(`/products/${id}/locations/${randomUUID()}`, { binCode: 'A' }),
    ).rejects.toMatchObject({
      errors: [{ field: 'locationId' }],
    });
  });

  test('an archived product can be scanned but not ordered, until it is restored', async () => {
    const { id, sku } = await createTestProduct(company);
    const lines = [{ productId: id, qty: 1 }];
    await office.post(`/products/${id}/archive`);
    expect(await lookUpProduct(sku)).toMatchObject({ archivedAt: expect.any(String) });
    await expect(createTestOrder(company, { lines })).rejects.toMatchObject({ code: 'product_archived' });
    await office.post(`/products/${id}/restore`);
    expect(await createTestOrder(company, { lines })).toMatchObject({ status: 'new' });
  });
});

describe('photo', () => {
  test('is served to a session only, and its URL changes when it is replaced', async () => {
    const path = `/products/${(await createTestProduct(company)).id}/image`;
    const { imageUrl } = await office.put(path, createUploadForm('photo.jpg', TEST_IMAGE));
    const reply = await warehouse.sendRequest('GET', imageUrl);
    expect(reply.body).toEqual(TEST_IMAGE);
    expect(reply.headers.get('content-type')).toBe('image/png');
    expect(reply.headers.get('cache-control')).toMatch(/^private, .*immutable/);
    expect((await anonymous.sendRequest('GET', imageUrl)).status).toBe(401);

    expect((await office.put(path, createUploadForm('photo.png', TEST_IMAGE))).imageUrl).not.toBe(imageUrl);
    expect((await warehouse.sendRequest('GET', imageUrl)).status).toBe(404);
    expect(await office.delete(path)).toMatchObject({ imageUrl: null });
  });

  test.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7'])(
    '%j is refused',
    async (content) => {
      const { id } = await createTestProduct(company);
      await expect(
        office.put(`/products/${id}/image`, createUploadForm('photo.png', content)),
      ).rejects.toMatchObject({
        code: 'unsupported_image',
      });
    },
  );
});

describe('labels', () => {
  test('each printed label scans as its product', async () => {
    const barcodedProduct = await createTestProduct(company, { barcode: '5901234123457' });
    const plainProduct = await createTestProduct(company);
    await warehouse.post(`/products/${plainProduct.id}/barcodes`, { code: 'CASE-24', packQty: 24 });
    const pdf = await warehouse.post('/products/labels', {
      lines: [
        { productId: barcodedProduct.id, qty: 2 },
        { productId: plainProduct.id, qty: 1 },
        { productId: plainProduct.id, qty: 1, code: 'CASE-24' },
      ],
    });
    const pageTexts = await extractPdfPageTexts(pdf);
    expect(pageTexts[3]).toContain('Pack of 24');
    const scannedProducts = [];
    for (const pageIndex of pageTexts.keys()) {
      const [barcode] = await decodePdfPageBarcodes(pdf, pageIndex);
      scannedProducts.push(await lookUpProduct(barcode.text));
    }
    expect(scannedProducts).toMatchObject([
      { id: barcodedProduct.id },
      { id: barcodedProduct.id },
      { id: plainProduct.id, packQty: 1 },
      { id: plainProduct.id, packQty: 24 },
    ]);
  });

  test('a foreign code and more than 2,000 labels are refused', async () => {
    const { id: productId } = await createTestProduct(company);
    await expect(
      warehouse.post('/products/labels', { lines: [{ productId, qty: 1, code: 'X' }] }),
    ).rejects.toMatchObject({
      errors: [{ field: 'lines.0.code' }],
    });
    const lines = [1_500, 501].map((qty) => ({ productId, qty }));
    await expect(warehouse.post('/products/labels', { lines })).rejects.toMatchObject({
      errors: [{ field: 'lines' }],
    });
  });
});
