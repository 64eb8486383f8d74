import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listOpenIncidentsBySubject } from '@/tests/helpers/incidents';
import { createTestStore, subtractHours } from '@/tests/helpers/inventory';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestOrder, createTestProduct, getStockLevel, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, office, manager, location } = company;

function postReceipt(order, quantities, fields?, options?) {
  return warehouse.post('/receipts', createReceiptBody(order, quantities, fields), options);
}

function postCount(order, qtyCounted, occurredAt?) {
  const lines = [{ productId: order.lines[0].productId, qtyCounted }];
  return warehouse.post('/stock/counts', { locationId: location.id, lines, occurredAt });
}

async function getOnHand(order, locationId?) {
  return (await getStockLevel(company, order.lines[0].productId, locationId)).onHand;
}

/** The product's 12 units were counted in a day ago. */
async function createOrderWithEarlierStock() {
  const { id: productId } = await createTestProduct(company, { onHand: null });
  const order = await createTestPurchaseOrder(company, { lines: [{ productId, qtyOrdered: 10 }] });
  await postCount(order, 12, subtractHours(24));
  return order;
}

test('an order is partial while any line is short, and received once every line is complete', async () => {
  const products = await Promise.all(range(2).map(() => createTestProduct(company, { onHand: 0 })));
  const order = await createTestPurchaseOrder(company, {
    lines: products.map(({ id }) => ({ productId: id, qtyOrdered: 4 })),
  });
  expect(await postReceipt(order, [8, 0], { confirmOverReceipt: true })).toMatchObject({
    status: 'partial',
    qtyReceived: 8,
    qtyOutstanding: 4,
  });
  expect(await postReceipt(order, [0, 4])).toMatchObject({
    status: 'received',
    lines: [{ qtyReceived: 8 }, { qtyReceived: 4 }],
    receipts: [{ createdByName: 'Will Hartley', lines: [{ qty: 4, onHand: 4 }] }, { lines: [{ qty: 8 }] }],
  });
  await expect(postReceipt(order, [0, 1])).rejects.toMatchObject({ code: 'over_receipt' });
});

test('stock goes to the chosen location, and a resend posts it once', async () => {
  const [order, store] = await Promise.all([createTestPurchaseOrder(company), createTestStore(company)]);
  const options = { idempotencyKey: randomUUID() };
  const [reply] = await Promise.all(
    range(3).map(() => postReceipt(order, [5], { locationId: store.id }, options)),
  );
  expect(reply.receipts).toMatchObject([
    { locationName: store.name, lines: [{ onHand: 5, totalOnHand: 17 }] },
  ]);
  expect([await getOnHand(order), await getOnHand(order, store.id)]).toEqual([12, 5]);
});

test('of two phones that each receive 6 of 10, the second must confirm the over-receipt', async () => {
  const order = await createTestPurchaseOrder(company);
  const body = createReceiptBody(order, [6]);
  const phones = [warehouse, manager].map((client) => ({ client, idempotencyKey: randomUUID() }));
  const replies = await Promise.all(
    phones.map(({ client, idempotencyKey }) =>
      client.sendRequest('POST', '/receipts', { body, idempotencyKey }),
    ),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  const rejectedIndex = replies.findIndex((reply) => reply.status === 409);
  expect(replies[rejectedIndex].body).toMatchObject({
    code: 'over_receipt',
    data: { lines: [{ qtyOrdered: 10, qtyTotal: 12 }] },
  });
  expect(await getOnHand(order)).toBe(18);
  expect(await listOpenIncidentsBySubject(company, order.id)).toEqual([]);

  const { client, idempotencyKey } = phones[rejectedIndex];
  expect(
    await client.post('/receipts', { ...body, confirmOverReceipt: true }, { idempotencyKey }),
  ).toMatchObject({ status: 'received', qtyReceived: 12 });
  expect(await getOnHand(order)).toBe(24);
});

test('a line that is listed twice counts as its sum', async () => {
  const order = await createTestPurchaseOrder(company);
  const lines = range(2).map(() => ({ poLineId: order.lines[0].id, qty: 6 }));
  await expect(postReceipt(order, [], { lines })).rejects.toMatchObject({ code: 'over_receipt' });
  expect(await postReceipt(order, [], { lines, confirmOverReceipt: true })).toMatchObject({
    qtyReceived: 12,
  });
});

test('invalid quantities, foreign lines and unknown locations are refused at their field', async () => {
  const [order, otherOrder] = await Promise.all(range(2).map(() => createTestPurchaseOrder(company)));
  const cases = [
    ...[0, -1, 1.5, 1e9].map((qty) => [{ lines: [{ poLineId: order.lines[0].id, qty }] }, 'lines.0.qty']),
    [{ lines: [{ poLineId: otherOrder.lines[0].id, qty: 1 }] }, 'lines.0.poLineId'],
    [{ locationId: randomUUID() }, 'locationId'],
  ];
  for (const [fields, field] of cases) {
    await expect(postReceipt(order, [1], fields)).rejects.toMatchObject({ status: 422, errors: [{ field }] });
  }
  expect(await getOnHand(order)).toBe(12);
});

test('a receipt for a closed order is kept as an incident, which its later success closes', async () => {
  const order = await createTestPurchaseOrder(company);
  const options = { idempotencyKey: randomUUID() };
  await office.post(`/purchase-orders/${order.id}/close`);
  await expect(postReceipt(order, [5], {}, options)).rejects.toMatchObject({
    status: 409,
    code: 'invalid_transition',
  });
  expect(await listOpenIncidentsBySubject(company, order.id)).toMatchObject([
    { type: 'rejected_command', input: { body: { lines: [{ qty: 5 }] } } },
  ]);
  expect(await getOnHand(order)).toBe(12);

  await office.post(`/purchase-orders/${order.id}/reopen`);
  expect(await postReceipt(order, [5], {}, options)).toMatchObject({ status: 'partial' });
  expect(await listOpenIncidentsBySubject(company, order.id)).toEqual([]);
});

test('a queued receipt for a line that was since removed is an over-receipt', async () => {
  const order = await createTestPurchaseOrder(company);
  const lines = [{ productId: (await createTestProduct(company)).id, qtyOrdered: 3 }];
  await office.patch(`/purchase-orders/${order.id}`, { version: 1, lines });
  await expect(postReceipt(order, [5])).rejects.toMatchObject({ code: 'over_receipt' });
  expect(await postReceipt(order, [5], { confirmOverReceipt: true })).toMatchObject({
    status: 'partial',
    lines: [{ qtyOrdered: 3 }, { qtyOrdered: 0, qtyReceived: 5 }],
    removedLines: [],
  });
});

test('received stock fills a backorder', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 0 });
  const salesOrder = await createTestOrder(company, { lines: [{ productId, qty: 3 }] });
  await office.post(`/orders/${salesOrder.id}/confirm`, { allowBackorder: true });
  await postReceipt(await createTestPurchaseOrder(company, { lines: [{ productId, qtyOrdered: 5 }] }), [5]);
  await waitUntil(async () => (await getStockLevel(company, productId)).reserved > 0);
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 5, reserved: 3 });
});

test('offline scenario 14: a receipt that syncs after a later count is not added to that count', async () => {
  const order = await createOrderWithEarlierStock();
  await postCount(order, 17, subtractHours(1));
  expect(await postReceipt(order, [5], { occurredAt: subtractHours(3) })).toMatchObject({ qtyReceived: 5 });
  expect(await getOnHand(order)).toBe(17);
});

test('a receipt can be reversed in parts, and never by more than it added', async () => {
  const order = await createTestPurchaseOrder(company);
  const [receipt] = (await postReceipt(order, [10])).receipts;
  const path = `/receipts/${receipt.id}/reverse`;
  const reason = 'Counted a case twice';
  const partialReversal = { reason, lines: [{ poLineId: order.lines[0].id, qty: 6 }] };
  const reversedOrder = await warehouse.post(path, partialReversal);
  expect(reversedOrder).toMatchObject({
    status: 'partial',
    receipts: [
      { reversedReceiptId: receipt.id, reason, lines: [{ qty: -6, onHand: 16 }] },
      { id: receipt.id },
    ],
  });
  await expect(warehouse.post(path, partialReversal)).rejects.toMatchObject({ data: { maxQty: 4 } });
  await expect(
    warehouse.post(`/receipts/${reversedOrder.receipts[0].id}/reverse`, { reason }),
  ).rejects.toMatchObject({ code: 'reversal_qty_exceeded' });

  const replies = await Promise.all(
    range(3).map(() => warehouse.sendRequest('POST', path, { body: { reason } })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409]);
  expect(await office.get(`/purchase-orders/${order.id}`)).toMatchObject({ status: 'open', qtyReceived: 0 });
  expect(await getOnHand(order)).toBe(12);
});

test.each(['before', 'after'])(
  'a count of the true stock that syncs %s the reversal stays right',
  async (syncOrder) => {
    const order = await createOrderWithEarlierStock();
    const [receipt] = (await postReceipt(order, [5], { occurredAt: subtractHours(5) })).receipts;
    if (syncOrder === 'before') await postCount(order, 12, subtractHours(2));
    await warehouse.post(`/receipts/${receipt.id}/reverse`, { reason: 'Never arrived' });
    if (syncOrder === 'after') await postCount(order, 12, subtractHours(2));
    expect(await getOnHand(order)).toBe(12);
  },
);

test('concurrent receipts of the same products in opposite line order all post', async () => {
  const products = await Promise.all(range(4).map(() => createTestProduct(company, { onHand: 0 })));
  const lines = products.map(({ id }) => ({ productId: id, qtyOrdered: 6 }));
  const orders = await Promise.all(
    [lines, lines.toReversed()].map((orderLines) => createTestPurchaseOrder(company, { lines: orderLines })),
  );
  await Promise.all(range(12).map((index) => postReceipt(orders[index % 2], [1, 1, 1, 1])));
  expect(await getOnHand(orders[0])).toBe(12);
});
