import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { runTransaction } from '@/server/db/transaction';
import { lockOrder } from '@/server/modules/orders/lockedOrders';
import { releaseReservation } from '@/server/modules/orders/reservations';
import { confirmDispatch } from '@/server/workflows/confirmDispatch';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { listOpenIncidentsBySubject } from '@/tests/helpers/incidents';
import {
  advanceOrder,
  createTestCustomer,
  createTestOrder,
  createTestProduct,
  getStockLevel,
} from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse } = company;

function createLabelledOrder(fields = {}) {
  return createTestOrder(company, { status: 'labelled', boxCount: 2, ...fields });
}

function getOrderStock(order) {
  return getStockLevel(company, order.lines[0].productId);
}

test('dispatch takes the stock, ships the label and records who scanned the boxes when', async () => {
  const order = await createLabelledOrder();
  const occurredAt = new Date().toISOString();
  expect(
    await warehouse.post('/dispatch/confirm', { ...createDispatchBody(order), occurredAt }),
  ).toMatchObject({
    status: 'dispatched',
    lines: [{ qty: 2, qtyReserved: 0 }],
    boxes: [{ scannedAt: occurredAt }, { scannedAt: occurredAt }],
    shipment: { status: 'in_transit', dispatchedBy: warehouse.user.id, dispatchedAt: occurredAt },
  });
  expect(await getOrderStock(order)).toMatchObject({ onHand: 98, reserved: 0 });
});

test('a missing box, a foreign box or a foreign label is refused and changes nothing', async () => {
  const [order, otherOrder] = await Promise.all([createLabelledOrder(), createLabelledOrder()]);
  const body = createDispatchBody(order);
  const foreignMark = otherOrder.boxes[0].mark;
  const cases = [
    [
      { boxMarks: [body.boxMarks[0], body.boxMarks[0]] },
      { code: 'box_mismatch', data: { missingMarks: [body.boxMarks[1]] } },
    ],
    [
      { boxMarks: [...body.boxMarks, foreignMark] },
      { code: 'box_mismatch', data: { unexpectedMarks: [foreignMark] } },
    ],
    [{ boxMarks: [] }, { code: 'box_mismatch' }],
    [{ trackingNo: otherOrder.shipment.trackingNo }, { code: 'label_mismatch' }],
  ];
  for (const [changes, expectedProblem] of cases) {
    await expect(warehouse.post('/dispatch/confirm', { ...body, ...changes })).rejects.toMatchObject({
      status: 409,
      ...expectedProblem,
    });
  }
  expect(await manager.get(`/orders/${order.id}`)).toEqual(order);
  expect(await getOrderStock(order)).toMatchObject({ onHand: 100, reserved: 2 });
});

test('scans match in any letter case, and a carrier barcode matches the tracking number inside it', async () => {
  const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  const order = await warehouse.post(`/orders/${id}/label`, { trackingNo: '1550 1234 5678 90' });
  const body = {
    orderId: id,
    boxMarks: [`]C0${order.boxes[0].mark.toLowerCase()}`],
    trackingNo: '%0BS14NT15501234567890812826',
  };
  expect(await warehouse.post('/dispatch/confirm', body)).toMatchObject({ status: 'dispatched' });
});

test("an order without a reservation is dispatched and leaves another order's reservation intact", async () => {
  const product = await createTestProduct(company, { onHand: 6 });
  const lines = [{ productId: product.id, qty: 1 }];
  const order = await createLabelledOrder({ lines });
  await runTransaction(company.context, { actor: null }, async (tx) =>
    releaseReservation(tx, await lockOrder(tx, order.id)),
  );
  await createTestOrder(company, { status: 'confirmed', lines });
  await warehouse.post('/dispatch/confirm', createDispatchBody(order));
  expect(await getOrderStock(order)).toMatchObject({ onHand: 5, reserved: 1 });
});

test('a resend under the same key returns the first reply and moves stock once', async () => {
  const order = await createLabelledOrder();
  const options = { idempotencyKey: randomUUID() };
  const replies = await Promise.all(
    [1, 2, 3].map(() => warehouse.post('/dispatch/confirm', createDispatchBody(order), options)),
  );
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  expect(await getOrderStock(order)).toMatchObject({ onHand: 98 });
  expect(await listOpenIncidentsBySubject(company, order.id)).toEqual([]);
});

test('offline scenario 4: of two concurrent dispatches one moves the stock, and the other is told who dispatched', async () => {
  const product = await createTestProduct(company, { onHand: 10 });
  const order = await createLabelledOrder({ lines: [{ productId: product.id, qty: 2 }] });
  const clients = [warehouse, manager];
  const replies = await Promise.all(
    clients.map((client) =>
      client.sendRequest('POST', '/dispatch/confirm', { body: createDispatchBody(order) }),
    ),
  );
  const successIndex = replies.findIndex((reply) => reply.status === 200);
  expect(replies[1 - successIndex].body).toMatchObject({
    code: 'invalid_transition',
    data: {
      packagingEvents: [
        {
          type: 'dispatch',
          actorName: clients[successIndex].user.name,
          occurredAt: replies[successIndex].body.shipment.dispatchedAt,
        },
      ],
    },
  });
  expect(await getOrderStock(order)).toMatchObject({ onHand: 8, reserved: 0 });
  const movements = await company.pool.query(
    `select from stock_movements where type = 'dispatch' and source_id = $1`,
    [order.id],
  );
  expect(movements.rowCount).toBe(1);
});

test.each([
  ['confirmed', 'invalid_transition'],
  ['labelled', 'box_mismatch'],
])(
  'offline scenario 4: a second dispatch after a restock is refused with both events while the order is %s',
  async (status, code) => {
    const order = await createLabelledOrder({ fulfillmentMethod: 'carrier' });
    const body = createDispatchBody(order);
    await warehouse.post('/dispatch/confirm', body);
    await advanceOrder(company, await manager.post(`/orders/${order.id}/restock`, body), status);
    await expect(manager.post('/dispatch/confirm', body)).rejects.toMatchObject({
      code,
      data: {
        packagingEvents: [
          { type: 'dispatch', actorName: warehouse.user.name },
          { type: 'restock', actorName: manager.user.name },
        ],
      },
    });
    expect(await getOrderStock(order)).toMatchObject({ onHand: 100, reserved: 2 });
  },
);

test('offline scenario 5: a queued dispatch of a cancelled order becomes one incident and moves no stock', async () => {
  const order = await createLabelledOrder();
  await advanceOrder(company, order, 'cancelled');
  const body = createDispatchBody(order);
  const options = { body, idempotencyKey: randomUUID() };
  await warehouse.sendRequest('POST', '/dispatch/confirm', options);
  expect((await warehouse.sendRequest('POST', '/dispatch/confirm', options)).body).toMatchObject({
    code: 'invalid_transition',
    data: { status: 'cancelled', packagingEvents: [{ type: 'cancel' }] },
  });
  expect(await listOpenIncidentsBySubject(company, order.id)).toMatchObject([
    { userId: warehouse.user.id, input: { body } },
  ]);
  expect(await getOrderStock(order)).toMatchObject({ onHand: 100, reserved: 0 });
});

test('offline scenario 16: orders whose dispatch races the start of their route all end out for delivery', async () => {
  const orders = await Promise.all([1, 2, 3, 4].map(() => createLabelledOrder()));
  const route = await createTestRoute(company, { orders });
  expect(await warehouse.get(`/dispatch/orders/${orders[0].id}`)).toMatchObject({
    driverName: company.driver.user.name,
  });

  const sendDispatch = (order) => warehouse.post('/dispatch/confirm', createDispatchBody(order));
  await Promise.all([
    sendDispatch(orders[0]),
    company.driver.post(`/routes/${route.id}/start`),
    ...orders.slice(1, 3).map(sendDispatch),
  ]);
  await sendDispatch(orders[3]);
  for (const order of orders)
    expect(await manager.get(`/orders/${order.id}`)).toMatchObject({ status: 'out_for_delivery' });
});

describe('applying a rejected dispatch', () => {
  function applyDispatch(body) {
    return runTransaction(company.context, { actor: warehouse.user }, (tx) =>
      confirmDispatch(tx, body, { isApproved: true }),
    );
  }

  async function repackOrder(order, status) {
    return advanceOrder(company, await manager.post(`/orders/${order.id}/unpack`), status);
  }

  test('is refused once the lines were edited, because the boxes hold other quantities', async () => {
    const order = await createLabelledOrder();
    const { version, lines } = await manager.post(`/orders/${order.id}/unpack`);
    const editedOrder = await manager.patch(`/orders/${order.id}`, {
      version,
      lines: [{ ...lines[0], qty: 5 }],
    });
    await expect(applyDispatch(createDispatchBody(order))).rejects.toMatchObject({
      problem: { status: 409 },
    });
    expect(await manager.get(`/orders/${order.id}`)).toEqual(editedOrder);
  });

  test.each(['confirmed', 'packed', 'labelled'])(
    'restores the scanned boxes and label of an order that is %s again',
    async (status) => {
      const order = await createLabelledOrder();
      await repackOrder(order, status);
      await applyDispatch(createDispatchBody(order));
      const dispatchedOrder = await manager.get(`/orders/${order.id}`);
      expect(dispatchedOrder.status).toBe('dispatched');
      expect(createDispatchBody(dispatchedOrder)).toEqual(createDispatchBody(order));
      expect(await getOrderStock(order)).toMatchObject({ onHand: 98, reserved: 0 });
    },
  );

  test('is refused once a backordered line was added, which moves no stock', async () => {
    const order = await createLabelledOrder({ fulfillmentMethod: 'carrier' });
    const { version, lines } = await manager.post(`/orders/${order.id}/unpack`);
    const { id: productId } = await createTestProduct(company, { onHand: 0 });
    await manager.patch(`/orders/${order.id}`, {
      version,
      allowBackorder: true,
      lines: [...lines, { productId, qty: 1 }],
    });
    await expect(applyDispatch(createDispatchBody(order))).rejects.toMatchObject({
      problem: { status: 409 },
    });
  });

  test('still needs every box of the voided packing', async () => {
    const order = await createLabelledOrder();
    await repackOrder(order, 'labelled');
    const body = { ...createDispatchBody(order), boxMarks: [order.boxes[0].mark] };
    await expect(applyDispatch(body)).rejects.toMatchObject({ problem: { code: 'box_mismatch' } });
  });

  test.each(['cancelled', 'dispatched', 'restocked'])('is refused once the order was %s', async (outcome) => {
    const order = await createLabelledOrder();
    const laterOrder = await repackOrder(order, outcome === 'cancelled' ? outcome : 'dispatched');
    if (outcome === 'restocked')
      await manager.post(`/orders/${order.id}/restock`, createDispatchBody(laterOrder));
    await expect(applyDispatch(createDispatchBody(order))).rejects.toMatchObject({
      problem: { code: 'invalid_transition' },
    });
  });
});

test("the ready list holds a location's labelled orders, oldest first, with their codes", async () => {
  const { id: locationId } = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Depot' });
  const product = await createTestProduct(company, { locationId });
  const customer = await createTestCustomer(company, { name: 'Café Zoë' });
  const fields = { fulfillmentLocationId: locationId, lines: [{ productId: product.id, qty: 1 }] };
  const firstOrder = await createLabelledOrder(fields);
  const secondOrder = await createLabelledOrder({ ...fields, customerId: customer.id });
  await createTestOrder(company, { ...fields, status: 'packed' });
  await createTestOrder(company, { ...fields, status: 'dispatched' });

  const { items } = await warehouse.get(`/dispatch/orders?locationId=${locationId}`);
  expect(items.map(({ id, boxMarks, trackingNo }) => ({ orderId: id, boxMarks, trackingNo }))).toEqual(
    [firstOrder, secondOrder].map(createDispatchBody),
  );
  expect(await warehouse.get('/dispatch/orders?search=zoe')).toMatchObject({
    items: [{ id: secondOrder.id }],
  });
});
