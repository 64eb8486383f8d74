import { expect, test } from 'vitest';

import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createDeliveredOrder, createTestRoute } from '@/tests/helpers/deliveries';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { advanceOrder, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { driver, manager, office, warehouse } = company;

async function lookUpCode(client, code) {
  return (await client.get(`/scans/lookup?${new URLSearchParams({ code })}`)).matches;
}

test("an order is found by its number, its shop's number, a box mark and its label, also once they are voided", async () => {
  const { id, number, boxes, shipment, customerName } = await createTestOrder(company, {
    status: 'labelled',
  });
  await company.pool.query(`update orders set source_number = '#uk-77' where id = $1`, [id]);
  const expected = { entityType: 'order', id, code: number, name: customerName, status: 'labelled' };
  for (const code of [number.toLowerCase(), '#UK-77', 'uk-77'])
    expect(await lookUpCode(office, code)).toEqual([expected]);

  for (const isVoided of [false, true]) {
    if (isVoided) await warehouse.post(`/orders/${id}/unpack`);
    expect(await lookUpCode(warehouse, boxes[0].mark)).toMatchObject([
      { id, packaging: { part: 'box', isVoided } },
    ]);
    expect(await lookUpCode(warehouse, shipment.trackingNo)).toMatchObject([
      { id, packaging: { part: 'label', isVoided } },
    ]);
  }
});

test("a carrier's barcode finds the undelivered one of two orders with its tracking number", async () => {
  async function createCarrierOrder() {
    const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
    return warehouse.post(`/orders/${id}/label`, { trackingNo: '15501234567890' });
  }
  const earlierOrder = await advanceOrder(company, await createCarrierOrder(), 'dispatched');
  await office.post(`/orders/${earlierOrder.id}/deliver`);
  const { id } = await createCarrierOrder();
  expect(await lookUpCode(warehouse, '%0BS14NT15501234567890812826')).toMatchObject([{ id }]);
});

test('a product is found by any form of its barcode, and a document by its number', async () => {
  const product = await createTestProduct(company, { barcode: '042563008123' });
  expect(await lookUpCode(office, '0042563008123')).toMatchObject([
    { entityType: 'product', id: product.id },
  ]);

  const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Clifton shop' });
  const lines = [{ productId: product.id, qty: 1 }];
  const { id: orderId } = await createDeliveredOrder(company, { lines });
  const documentsByType = {
    purchase_order: await createTestPurchaseOrder(company),
    return: await warehouse.post('/returns', {
      orderId,
      reason: 'Chipped',
      lines: [{ ...lines[0], condition: 'damaged' }],
    }),
    transfer: await warehouse.post('/transfers', {
      fromLocationId: company.location.id,
      toLocationId: store.id,
      lines,
    }),
  };
  for (const [entityType, { id, number }] of Object.entries(documentsByType)) {
    expect(await lookUpCode(warehouse, number)).toMatchObject([{ entityType, id }]);
    expect(await lookUpCode(driver, number)).toEqual([]);
  }
});

test('a code that two records share returns both, and an unknown code returns none', async () => {
  const order = await createTestOrder(company);
  await createTestProduct(company, { sku: order.number });
  expect(await lookUpCode(office, order.number)).toMatchObject([
    { entityType: 'order' },
    { entityType: 'product' },
  ]);
  for (const code of ['%', "O'Neill", '\u0000', ' ']) expect(await lookUpCode(office, code)).toEqual([]);
});

test('a driver finds only stops of their own published routes', async () => {
  const otherDriver = await company.createUserClient('driver', 'second-driver');
  const [ownRoute, ...otherRoutes] = await Promise.all(
    [{}, { stage: 'draft' }, { driverId: otherDriver.user.id }].map((fields) =>
      createTestRoute(company, fields),
    ),
  );
  const [stop] = ownRoute.stops;
  expect(await lookUpCode(driver, stop.order.boxMarks[0])).toMatchObject([
    { entityType: 'stop', id: stop.id },
  ]);
  for (const code of [
    stop.order.lines[0].sku,
    ...otherRoutes.map((route) => route.stops[0].order.boxMarks[0]),
  ]) {
    expect(await lookUpCode(driver, code)).toEqual([]);
  }
});
