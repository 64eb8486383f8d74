import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_PASSWORD } from '../helpers/company';
import { offsetPosition, TEST_SIGNATURE } from '../helpers/deliveries';
import { createDispatchBody } from '../helpers/dispatch';
import { createReceiptBody } from '../helpers/purchasing';
import { createReturnBody } from '../helpers/returns';
import { setUpMemoryApi, setUpRealServer } from './targets';

describe.each([
  { name: 'the real server', ...(await setUpRealServer()) },
  { name: 'the in-memory API', ...(await setUpMemoryApi()) },
])('$name', ({ anonymous, manager, warehouse, driver, office }) => {
  async function listItems(path: string, client = manager) {
    return (await client.get(path)).items;
  }

  async function findOrder(query: string) {
    const [{ id }] = await listItems(`/orders?${query}`);
    return manager.get(`/orders/${id}`);
  }

  async function getStockLevel({ lines }) {
    return (await manager.get(`/products/${lines[0].productId}`)).stockLevels[0];
  }

  function expectProblem(reply: Promise<unknown>, status: number, code: string) {
    return expect(reply).rejects.toMatchObject({ status, code });
  }

  test('signs in with valid credentials only, and serves the profile and its location', async () => {
    const credentials = { username: 'Driver', password: TEST_PASSWORD };
    await expectProblem(
      anonymous.post('/auth/login', { ...credentials, password: 'wrong' }),
      401,
      'invalid_credentials',
    );

    const { user } = await anonymous.post('/auth/login', credentials);
    expect(await driver.get('/auth/me')).toEqual({ ...user, role: 'driver' });
    expect(await listItems('/locations')).toMatchObject([
      { id: user.homeLocationId, name: 'Main warehouse' },
    ]);
    expect(await driver.get('/company')).toMatchObject({ timeZone: 'UTC' });
  });

  test('refuses a missing session, a missing permission, invalid input and an unknown id', async () => {
    await expectProblem(anonymous.get('/orders'), 401, 'unauthenticated');
    await expectProblem(driver.get('/orders'), 403, 'permission_denied');
    await expectProblem(driver.post('/todos', { text: ' ' }), 422, 'invalid_input');
    await expectProblem(office.get(`/orders/${randomUUID()}`), 404, 'not_found');
  });

  test.each(['/health', '/orders'])('stamps the reply to %s with its time', async (path) => {
    const startedAtMs = Date.now();
    const { headers } = await anonymous.sendRequest('GET', path);
    expect(Number(headers.get('loadbay-time'))).toBeGreaterThanOrEqual(startedAtMs);
  });

  test('registers a device', async () => {
    const device = { token: 'device-1', platform: 'ios' };
    expect(await driver.post('/devices', device)).toMatchObject({ ...device, userId: driver.user.id });
  });

  test('imports each marketplace order once, and counts it on the dashboard', async () => {
    expect(await office.post('/orders/import')).toMatchObject({
      importedCount: 2,
      skippedCount: 1,
      errors: [],
    });
    expect(await office.post('/orders/import')).toMatchObject({ importedCount: 0 });
    expect(await listItems('/orders?status=new')).toMatchObject(Array(3).fill({ channel: 'marketplace' }));
    expect(await office.get('/dashboard')).toMatchObject({ orderCounts: { toConfirm: 3 } });
    expect(await driver.get('/dashboard')).toMatchObject({ orderCounts: null, lowStockCount: null });
  });

  test('dispatches an order once, and only with every box and the label', async () => {
    const order = await findOrder('search=patel');
    const body = createDispatchBody(order);
    const confirmDispatch = (changes?: object) =>
      warehouse.post('/dispatch/confirm', { ...body, ...changes });
    expect((await listItems('/dispatch/orders'))[0]).toMatchObject({ id: order.id, boxMarks: body.boxMarks });
    await expectProblem(confirmDispatch({ boxMarks: body.boxMarks.slice(1) }), 409, 'box_mismatch');
    await expectProblem(confirmDispatch({ trackingNo: 'OTHER1' }), 409, 'label_mismatch');

    expect(await confirmDispatch()).toMatchObject({
      shipment: { status: 'in_transit', dispatchedBy: warehouse.user.id },
    });
    await expectProblem(confirmDispatch(), 409, 'invalid_transition');
    expect(await warehouse.get(`/dispatch/orders/${order.id}`)).toMatchObject({ status: 'dispatched' });
    expect(await getStockLevel(order)).toMatchObject({
      productId: order.lines[0].productId,
      onHand: 10,
      reserved: 2,
      available: 8,
    });
  });

  test('lists, counts and announces a product that has become low on stock', async () => {
    await warehouse.post('/dispatch/confirm', createDispatchBody(await findOrder('search=walsh')));

    expect(await listItems('/inventory?isLowStock=true')).toMatchObject([{ name: 'Grinder', onHand: 5 }]);
    expect(await manager.get('/dashboard')).toMatchObject({ lowStockCount: 1 });
    expect(await listItems('/notifications?type=low_stock')).toMatchObject([
      { content: { productName: 'Grinder', locationName: 'Main warehouse', available: 5 } },
    ]);
  });

  test('posts a receipt once per idempotency key, and an over-receipt only when confirmed', async () => {
    const [order] = await listItems('/receiving/purchase-orders');
    function postReceipt(idempotencyKey: string, qty: number, fields?: object) {
      return warehouse.post('/receipts', createReceiptBody(order, [qty], fields), { idempotencyKey });
    }

    const reply = await postReceipt('first', 5);
    expect(reply).toMatchObject({ status: 'partial', lines: [{ qtyOrdered: 10, qtyReceived: 5 }] });
    expect(await postReceipt('first', 5)).toEqual(reply);
    await expectProblem(postReceipt('first', 4), 422, 'idempotency_key_reused');
    await expectProblem(postReceipt('second', 6), 409, 'over_receipt');
    expect(await getStockLevel(order)).toMatchObject({ onHand: 17 });

    await postReceipt('second', 6, { confirmOverReceipt: true });
    expect(await manager.get(`/purchase-orders/${order.id}`)).toMatchObject({
      status: 'received',
      qtyReceived: 11,
    });
    expect(await listItems('/receiving/purchase-orders')).toEqual([]);
  });

  test('delivers a stop after a check-in and a signature', async () => {
    const [stop] = (await listItems('/routes/assigned', driver))[0].stops;
    const path = `/stops/${stop.id}`;
    const checkIn = { ...offsetPosition(stop, 400), accuracyM: 10, occurredAt: new Date().toISOString() };
    await expectProblem(driver.post(`${path}/signature`, TEST_SIGNATURE), 409, 'invalid_transition');
    await expectProblem(driver.post(`${path}/checkin`, checkIn), 422, 'note_required');

    expect(await driver.post(`${path}/checkin`, { ...checkIn, note: 'Road closed' })).toMatchObject({
      status: 'arrived',
      flag: 'distance_exceeded',
      distanceM: 400,
      checkInAt: checkIn.occurredAt,
      order: { status: 'out_for_delivery' },
    });
    await expectProblem(
      driver.post(`${path}/signature`, { ...TEST_SIGNATURE, svgPath: '' }),
      422,
      'invalid_input',
    );
    await driver.post(`${path}/signature`, TEST_SIGNATURE);
    expect(await driver.get(path)).toMatchObject({
      status: 'delivered',
      signature: TEST_SIGNATURE,
      route: { status: 'done' },
    });
    expect(await manager.get(`/orders/${stop.orderId}`)).toMatchObject({ status: 'delivered' });
  });

  test('limits the returns of an order to its delivered quantity', async () => {
    const order = (await listItems('/orders?status=delivered')).at(-1);
    const deliveredOrder = await manager.get(`/orders/${order.id}`);
    const createReturn = (qty: number) => warehouse.post('/returns', createReturnBody(deliveredOrder, [qty]));
    await expectProblem(createReturn(3), 422, 'return_qty_exceeded');

    const customerReturn = await createReturn(2);
    expect(customerReturn).toMatchObject({ number: 'RT-1001', status: 'open', lines: [{ qty: 2 }] });
    await expectProblem(createReturn(1), 422, 'return_qty_exceeded');
    expect(await listItems('/returns')).toEqual([customerReturn]);
    expect(await listItems(`/orders/${order.id}/returns`)).toEqual([customerReturn]);
  });

  test("adds, ticks and deletes a user's own to-dos", async () => {
    const id = randomUUID();
    await office.post('/todos', { id, text: 'Check dock 2' });
    await office.patch(`/todos/${id}`, { done: true });
    expect(await listItems('/todos', office)).toMatchObject([{ id, text: 'Check dock 2', done: true }]);
    await expectProblem(manager.delete(`/todos/${id}`), 404, 'not_found');

    await office.delete(`/todos/${id}`);
    expect(await listItems('/todos', office)).toEqual([]);
  });
});
