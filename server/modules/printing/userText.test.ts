import { expect, test } from 'vitest';

import { formatBinBarcode, parseBinBarcode } from '@/domain/barcodes/binBarcodes';
import { createTestRoute, deliverStop, getTestDate } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createBinnedProduct, createTestStore } from '@/tests/helpers/inventory';
import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createTestPickList } from '@/tests/helpers/picking';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestCustomer, createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { decodeZplBarcodes } from '@/tests/helpers/zpl';

/** HTML, SQL, ZPL, PDF and HTTP header syntax. */
const PAYLOAD = `<script>x()</script>';drop table orders;--^XZ~JR_5E)Tj\\"\r\nX-Injected: 1`;
const BIN_CODE = '^XZ~JR_5E>8';
const SKU = '^FS~JA_7E>:^065';

function createText(fieldName) {
  return `${fieldName} ${PAYLOAD}`;
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

const company = await setUpTestCompany();
const { driver, location, manager, warehouse } = company;
await manager.patch('/company', { name: createText('company') });
await manager.patch(`/locations/${location.id}`, {
  name: createText('location'),
  address: createText('street'),
});
await manager.patch(`/users/${driver.user.id}`, { name: createText('driver') });
await manager.patch(`/users/${warehouse.user.id}`, { name: createText('picker') });
const product = await createBinnedProduct(company, {
  binCode: BIN_CODE,
  name: createText('product'),
  sku: SKU,
});
const lines = [{ productId: product.id, qty: 1 }];
const orderFields = {
  customerId: (await createTestCustomer(company, { name: createText('customer') })).id,
  shipAddress: createText('address'),
  customerReference: createText('reference'),
  note: createText('note'),
  lines,
};

const confirmedOrder = await createTestOrder(company, { ...orderFields, status: 'confirmed' });
const pickList = await createTestPickList(company, [confirmedOrder]);

const order = await createTestOrder(company, { ...orderFields, status: 'dispatched' });
const route = await createTestRoute(company, { orders: [order] });
await deliverStop(driver, route.stops[0], { recipientName: createText('recipient') });

const carrier = await manager.post('/carriers', { name: createText('carrier') });
const { id } = await createTestOrder(company, {
  ...orderFields,
  status: 'packed',
  fulfillmentMethod: 'carrier',
});
const carrierOrder = await manager.post(`/orders/${id}/label`, {
  trackingNo: 'PARCEL1',
  carrierId: carrier.id,
});
await manager.post('/dispatch/confirm', createDispatchBody(carrierOrder));

const purchaseOrder = await createTestPurchaseOrder(company, {
  supplier: createText('supplier'),
  reference: createText('reference'),
  note: createText('note'),
  lines: [{ productId: product.id, qtyOrdered: 1 }],
});
const transfer = await warehouse.post('/transfers', {
  fromLocationId: location.id,
  toLocationId: (await createTestStore(company, createText('store'))).id,
  note: createText('note'),
  lines,
});

const [{ mark }] = order.boxes;
const { trackingNo } = order.shipment;
const labelCases = [
  {
    name: 'shipping label',
    path: `/labels?orderIds=${order.id}&parts=shipping_label`,
    fieldNames: ['company', 'street', 'customer', 'address', 'reference'],
    barcodes: [trackingNo, trackingNo],
  },
  {
    name: 'box mark',
    path: `/labels?orderIds=${order.id}&parts=box_marks`,
    fieldNames: ['company', 'customer', 'address', 'reference'],
    barcodes: [mark, mark],
  },
  {
    name: 'product label',
    path: '/products/labels',
    body: { lines },
    fieldNames: ['product'],
    barcodes: [SKU],
  },
  {
    name: 'bin label',
    path: '/bins/labels',
    body: { binCodes: [BIN_CODE], locationId: location.id },
    fieldNames: [],
    barcodes: [formatBinBarcode(BIN_CODE)],
  },
];
const documentCases = [
  {
    name: 'pick list',
    path: `/pick-lists/${pickList.id}/pdf`,
    fieldNames: ['company', 'location', 'picker', 'product', 'customer'],
    barcodes: [pickList.number, confirmedOrder.number],
  },
  {
    name: 'packing slip',
    path: `/packing-slips?orderIds=${order.id}`,
    fieldNames: ['company', 'location', 'street', 'customer', 'address', 'reference', 'product'],
    barcodes: [order.number],
  },
  {
    name: 'route manifest',
    path: `/routes/${route.id}/manifest`,
    fieldNames: ['company', 'location', 'driver', 'customer', 'address', 'note', 'recipient'],
    barcodes: [order.number],
  },
  {
    name: 'handover list',
    path: `/dispatch/handover?locationId=${location.id}&date=${getTestDate()}`,
    fieldNames: ['company', 'location', 'street', 'carrier', 'customer'],
    barcodes: [],
  },
  {
    name: 'proof of delivery',
    path: `/orders/${order.id}/proof`,
    fieldNames: ['company', 'driver', 'customer', 'address', 'product', 'recipient'],
    barcodes: [],
  },
  {
    name: 'purchase order',
    path: `/purchase-orders/${purchaseOrder.id}/pdf`,
    fieldNames: ['company', 'supplier', 'location', 'street', 'reference', 'product', 'note'],
    barcodes: [purchaseOrder.number],
  },
  {
    name: 'transfer note',
    path: `/transfers/${transfer.id}/pdf`,
    fieldNames: ['company', 'location', 'store', 'picker', 'product', 'note'],
    barcodes: [transfer.number],
  },
];

test.each([...labelCases, ...documentCases])(
  'the PDF of a $name prints markup as text, and its barcodes decode at 203 dpi',
  async ({ path, body, fieldNames, barcodes }) => {
    const { headers, body: pdf } = await manager.sendRequest(body ? 'POST' : 'GET', path, { body });
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename="[\w-]+\.pdf"$/);
    expect(headers.has('x-injected')).toBe(false);

    // A line break in an address may be printed as a comma.
    const text = removeWhitespace((await extractPdfPageTexts(pdf)).join('')).replaceAll(',', '');
    for (const fieldName of fieldNames) expect(text).toContain(removeWhitespace(createText(fieldName)));
    expect(text, 'a date in ISO format').not.toMatch(/\d{4}-\d\d-\d\d/);
    expect((await decodePdfPageBarcodes(pdf, 0)).map((barcode) => barcode.text).sort()).toEqual(barcodes);
  },
);

test.each(
  labelCases.flatMap((labelCase) => ['zpl_203', 'zpl_300'].map((format) => ({ ...labelCase, format }))),
)(
  'a $name in $format has no injected command, and its barcodes decode',
  async ({ path, body, format, barcodes }) => {
    const { headers, body: zpl } = await (body
      ? manager.sendRequest('POST', path, { body: { ...body, format } })
      : manager.sendRequest('GET', `${path}&format=${format}`));
    expect(headers.get('content-disposition')).toMatch(/\.zpl"$/);
    expect(
      zpl
        .toString()
        .match(/[\^~]../g)
        .join(''),
    ).toMatch(/^\^XA\^PW\^LL\^LH(\^FO\^GF\^FS)+\^PQ\^XZ$/);
    expect((await decodeZplBarcodes(zpl)).flat().map((barcode) => barcode.text)).toEqual(barcodes);
  },
);

test.each(['A-01-02', 'СТЕЛЛАЖ-7', 'W'.repeat(40), '棚'.repeat(40)])(
  'the label of bin %s scans as that bin',
  async (binCode) => {
    const pdf = await warehouse.post('/bins/labels', { binCodes: [binCode] });
    expect(removeWhitespace((await extractPdfPageTexts(pdf))[0])).toBe(binCode);
    expect(parseBinBarcode((await decodePdfPageBarcodes(pdf, 0))[0].text)).toBe(binCode);
  },
);

test('a bin code with an unpaired surrogate is refused', async () => {
  await expect(warehouse.post('/bins/labels', { binCodes: ['A\ud800'] })).rejects.toMatchObject({
    errors: [{ field: 'binCodes.0' }],
  });
});
