import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, manager, location } = company;
const store = await createTestStore(company);
const locationIds = { fromLocationId: location.id, toLocationId: store.id };

/** Sends 10 of 30 units from the warehouse to the store. */
async function sendTestTransfer() {
  const { id: productId } = await createTestProduct(company, { onHand: 30 });
  const transfer = await warehouse.post('/transfers', { ...locationIds, lines: [{ productId, qty: 10 }] });
  return { transfer, productId, path: `/transfers/${transfer.id}` };
}

async function getQuantities(productId: string) {
  const { items } = await warehouse.get(`/products/${productId}/incoming`);
  return {
    sender: (await getStockLevel(company, productId)).onHand,
    incoming: items.find((item) => item.locationId === store.id)?.qty ?? 0,
    receiver: (await getStockLevel(company, productId, store.id))?.onHand ?? 0,
  };
}

test('units in transit are on hand at neither location, and can arrive in parts', async () => {
  const { productId, path } = await sendTestTransfer();
  expect(await getQuantities(productId)).toEqual({ sender: 20, incoming: 10, receiver: 0 });

  const options = { idempotencyKey: randomUUID() };
  await warehouse.post(`${path}/receive`, { lines: [{ productId, qty: 4 }] }, options);
  expect(await warehouse.post(`${path}/receive`, { lines: [{ productId, qty: 4 }] }, options)).toMatchObject({
    status: 'partial',
  });
  expect(await getQuantities(productId)).toEqual({ sender: 20, incoming: 6, receiver: 4 });

  const transfer = await manager.post(`${path}/receive`, { lines: [{ productId, qty: 6 }] });
  expect(transfer).toMatchObject({ status: 'received', qtyReceived: 10, closedByName: 'Maya Okafor' });
  expect(await getQuantities(productId)).toEqual({ sender: 20, incoming: 0, receiver: 10 });
});

test('incoming stock lists transfers, then the outstanding units of open purchase orders', async () => {
  const { transfer, productId } = await sendTestTransfer();
  const order = await createTestPurchaseOrder(company, { lines: [{ productId, qtyOrdered: 24 }] });
  await warehouse.post('/receipts', createReceiptBody(order, [4]));
  expect((await warehouse.get(`/products/${productId}/incoming`)).items).toMatchObject([
    { sourceNumber: transfer.number, senderName: location.name, locationId: store.id, qty: 10 },
    { sourceNumber: order.number, expectedDate: order.expectedDate, locationId: location.id, qty: 20 },
  ]);
  await manager.post(`/purchase-orders/${order.id}/close`, {});
  expect((await warehouse.get(`/products/${productId}/incoming`)).items).toHaveLength(1);
});

test('closing short writes off the missing units', async () => {
  const { productId, path } = await sendTestTransfer();
  const transfer = await warehouse.post(`${path}/receive`, {
    lines: [{ productId, qty: 7 }],
    closeShort: true,
  });
  expect(transfer).toMatchObject({ status: 'closed_short', lines: [{ qtySent: 10, qtyReceived: 7 }] });
  expect(await getQuantities(productId)).toEqual({ sender: 20, incoming: 0, receiver: 7 });
  const { items } = await warehouse.get(`/products/${productId}/movements`);
  expect(items[0]).toMatchObject({ type: 'write_off', onHandDelta: -3, onHandAfter: 7 });
});

test('cancelling returns the outstanding units to the sender, once', async () => {
  const { productId, path } = await sendTestTransfer();
  const receipt = { lines: [{ productId, qty: 4 }] };
  await warehouse.post(`${path}/receive`, receipt);
  await warehouse.post(`${path}/cancel`);
  await expect(warehouse.post(`${path}/cancel`)).rejects.toMatchObject({ code: 'invalid_transition' });
  await expect(warehouse.post(`${path}/receive`, receipt)).rejects.toMatchObject({
    data: { status: 'cancelled' },
  });
  expect(await getQuantities(productId)).toEqual({ sender: 26, incoming: 0, receiver: 4 });
});

test('when two devices each receive 6 of 10, the second is told what is outstanding', async () => {
  const { productId, path } = await sendTestTransfer();
  const results = await Promise.allSettled(
    [warehouse, manager].map((client) => client.post(`${path}/receive`, { lines: [{ productId, qty: 6 }] })),
  );
  expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([
    { code: 'transfer_qty_exceeded', data: { qtyOutstanding: 4 } },
  ]);
  expect(await getQuantities(productId)).toEqual({ sender: 20, incoming: 4, receiver: 6 });
});

test.each([
  ['cancel', {}, 4, 'cancelled', 26],
  ['cancel', {}, 12, 'received', 18],
  ['receive', { lines: [], closeShort: true }, 4, 'closed_short', 20],
  ['receive', { lines: [], closeShort: true }, 10, 'received', 20],
  [null, null, 12, 'received', 18],
])(
  'after %s %j, a rejected receipt of %d is an incident that a manager applies once',
  async (action, actionBody, qty, status, senderOnHand) => {
    const { transfer, productId, path } = await sendTestTransfer();
    if (action) await manager.post(`${path}/${action}`, actionBody);
    const request = [`${path}/receive`, { lines: [{ productId, qty }] }, { idempotencyKey: randomUUID() }];
    await expect(warehouse.post(...request)).rejects.toMatchObject({ status: 409 });

    const [incident] = (await manager.get(`/incidents?search=${transfer.number}`)).items;
    await Promise.all(range(2).map(() => manager.post(`/incidents/${incident.id}/apply`)));
    expect(await warehouse.post(...request)).toMatchObject({ status, qtyReceived: qty });
    expect(await getQuantities(productId)).toEqual({ sender: senderOnHand, incoming: 0, receiver: qty });
  },
);

test('a receipt that races a cancellation neither loses nor doubles units', async () => {
  for (const { productId, path } of await Promise.all(range(5).map(sendTestTransfer))) {
    const replies = await Promise.all([
      warehouse.sendRequest('POST', `${path}/receive`, { body: { lines: [{ productId, qty: 10 }] } }),
      manager.sendRequest('POST', `${path}/cancel`),
    ]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    const { sender, receiver } = await getQuantities(productId);
    expect(sender + receiver).toBe(30);
  }
});

test('a transfer to its own location, and a receipt of a product that was not sent, are refused', async () => {
  const { productId, path } = await sendTestTransfer();
  const body = { ...locationIds, toLocationId: location.id, lines: [{ productId, qty: 1 }] };
  await expect(warehouse.post('/transfers', body)).rejects.toMatchObject({
    errors: [{ field: 'toLocationId' }],
  });
  await expect(
    warehouse.post(`${path}/receive`, { lines: [{ productId: randomUUID(), qty: 1 }] }),
  ).rejects.toMatchObject({
    errors: [{ field: 'lines.0.productId' }],
  });
});

test('the list filters by status, receiving location and number', async () => {
  const { transfer } = await sendTestTransfer();
  const path = `/transfers?search=${transfer.number.toLowerCase()}`;
  expect(
    (await warehouse.get(`${path}&status=in_transit,partial&toLocationId=${store.id}`)).items,
  ).toMatchObject([{ id: transfer.id, qtySent: 10, toLocationName: store.name }]);
  expect((await warehouse.get(`${path}&status=received`)).items).toEqual([]);
  expect((await warehouse.get(`${path}&toLocationId=${location.id}`)).items).toEqual([]);
});

test('the transfer note lists the lines and scans as the transfer number', async () => {
  const { transfer, path } = await sendTestTransfer();
  const pdf = await warehouse.get(`${path}/pdf`);
  expect((await extractPdfPageTexts(pdf))[0]).toContain(transfer.lines[0].product.name);
  expect(await decodePdfPageBarcodes(pdf, 0)).toMatchObject([{ text: transfer.number }]);
});
