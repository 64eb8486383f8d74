import { expect, test } from 'vitest';

import { checkInAtStop, createTestRoute } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { advanceOrder, createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse } = company;

async function createDispatchedOrder({ onHand = 10, ...fields } = {}) {
  const product = await createTestProduct(company, { onHand });
  return createTestOrder(company, {
    status: 'dispatched',
    boxCount: 2,
    lines: [{ productId: product.id, qty: 2 }],
    ...fields,
  });
}

function getOrderStock(order) {
  return getStockLevel(company, order.lines[0].productId);
}

test('restock restores stock and reservation once, voids boxes and label, and the order can ship again', async () => {
  const order = await createDispatchedOrder();
  const body = createDispatchBody(order);
  const replies = await Promise.all(
    [warehouse, manager].map((client) => client.sendRequest('POST', `/orders/${order.id}/restock`, { body })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  const restockedOrder = replies.find((reply) => reply.status === 200).body;
  expect(restockedOrder).toMatchObject({
    status: 'confirmed',
    labelStatus: 'none',
    boxes: [],
    shipment: null,
  });
  expect(await getOrderStock(order)).toMatchObject({ onHand: 10, reserved: 2 });

  await advanceOrder(company, restockedOrder, 'dispatched');
  expect(await getOrderStock(order)).toMatchObject({ onHand: 8, reserved: 0 });
});

test('restock needs every box, and an order that is dispatched and undelivered', async () => {
  const order = await createDispatchedOrder({ fulfillmentMethod: 'carrier' });
  const { boxMarks } = createDispatchBody(order);
  const path = `/orders/${order.id}`;
  await expect(warehouse.post(`${path}/restock`, { boxMarks: [boxMarks[0]] })).rejects.toMatchObject({
    code: 'box_mismatch',
  });

  await manager.post(`${path}/deliver`);
  await expect(warehouse.post(`${path}/restock`, { boxMarks })).rejects.toMatchObject({
    code: 'invalid_transition',
  });
  await expect(manager.post(`${path}/lost`, { reason: 'Not found' })).rejects.toMatchObject({
    code: 'invalid_transition',
  });
  expect(await getOrderStock(order)).toMatchObject({ onHand: 8, reserved: 0 });
});

test.each(['restock', 'lost'])(
  '%s removes the arrived stop of an order that is out for delivery',
  async (action) => {
    const order = await createDispatchedOrder();
    const route = await createTestRoute(company, { orders: [order, await createDispatchedOrder()] });
    await checkInAtStop(company.driver, route.stops[0]);
    const { events } = await manager.post(`/orders/${order.id}/${action}`, {
      ...createDispatchBody(order),
      reason: 'Not found',
    });
    expect(events.slice(-3).map((event) => event.toStatus)).toEqual([
      'out_for_delivery',
      'dispatched',
      'confirmed',
    ]);
    expect(await manager.get(`/routes/${route.id}`)).toMatchObject({ stops: [{ id: route.stops[1].id }] });
  },
);

test.each([
  [10, { onHand: 8, reserved: 2 }, false],
  [3, { onHand: 1, reserved: 1 }, true],
])(
  'a lost parcel out of %i units is written off and replacements are reserved',
  async (onHand, expectedStock, isBackordered) => {
    const order = await createDispatchedOrder({ onHand });
    const body = { reason: 'Stolen from the van' };
    await expect(warehouse.post(`/orders/${order.id}/lost`, body)).rejects.toMatchObject({ status: 403 });

    const changedOrder = await manager.post(`/orders/${order.id}/lost`, body);
    expect(changedOrder).toMatchObject({ status: 'confirmed', boxes: [], isBackordered });
    expect(changedOrder.events.at(-1)).toMatchObject({
      type: 'restock',
      note: 'Lost parcel: Stolen from the van',
    });
    expect(await getOrderStock(order)).toMatchObject(expectedStock);
    const { rows } = await company.pool.query(
      `select type || ' ' || on_hand_delta as movement from stock_movements where source_id = $1 and on_hand_delta <> 0 order by id`,
      [order.id],
    );
    expect(rows.map((row) => row.movement)).toEqual(['dispatch -2', 'restock 2', 'write_off -2']);
  },
);
