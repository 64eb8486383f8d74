import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { createReturnableOrder, createReturnBody, createTestReturn } from '@/tests/helpers/returns';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, location } = company;

function checkIn({ id }, fields = {}, options = {}) {
  return warehouse.post(`/returns/${id}/checkin`, { locationId: location.id, ...fields }, options);
}

function getOrder({ id }) {
  return manager.get(`/orders/${id}`);
}

async function getOnHand(order, lineIndex = 0, locationId = location.id) {
  return (await getStockLevel(company, order.lines[lineIndex].productId, locationId))?.onHand;
}

function createExcessProblem(maxQty: number, field = 'lines.0.qty') {
  return { status: 422, code: 'return_qty_exceeded', data: { maxQty }, errors: [{ field }] };
}

test('more than was delivered is refused, and no return is created', async () => {
  const order = await createReturnableOrder(company);
  await expect(createTestReturn(company, order, [3])).rejects.toMatchObject(createExcessProblem(2));
  await expect(createTestReturn(company, order, [2], [1, 'damaged'])).rejects.toMatchObject(
    createExcessProblem(2),
  );
  expect(await manager.get(`/orders/${order.id}/returns`)).toEqual({ items: [] });
});

test('with 3 delivered and 2 returned, 2 more are refused with a maximum of 1, before and after check-in', async () => {
  const order = await createReturnableOrder(company, [{ qty: 3 }]);
  const firstReturn = await createTestReturn(company, order, [2]);
  await expect(createTestReturn(company, order, [2])).rejects.toMatchObject(createExcessProblem(1));
  await checkIn(firstReturn);
  await expect(createTestReturn(company, order, [2])).rejects.toThrow('maximum of 1');
});

test('a product on two order lines is returnable up to their sum, and a foreign product not at all', async () => {
  const { id: productId } = await createTestProduct(company);
  const lines = [
    { productId, qty: 2 },
    { productId, qty: 1, unitPrice: '0.00' },
  ];
  const order = await createReturnableOrder(company, [], { lines });
  const body = createReturnBody(order, [1]);
  body.lines.push({ productId: randomUUID(), qty: 1, condition: 'damaged' });
  await expect(warehouse.post('/returns', body)).rejects.toMatchObject(createExcessProblem(0, 'lines.1.qty'));
  expect((await createTestReturn(company, order, [1], [2])).lines).toMatchObject([{ productId, qty: 3 }]);
});

test.each([0, -1, 1.5, 1e12, '2'])('qty %j is refused at its field', async (qty) => {
  const order = { id: randomUUID(), lines: [{ productId: randomUUID() }] };
  await expect(createTestReturn(company, order, [qty])).rejects.toMatchObject({
    status: 422,
    errors: [{ field: 'lines.0.qty' }],
  });
});

test.each(['new', 'dispatched', 'cancelled'])('an order in status %s cannot be returned', async (status) => {
  const order = await createTestOrder(company, { status });
  await expect(createTestReturn(company, order, [1])).rejects.toMatchObject({
    status: 409,
    code: 'invalid_transition',
  });
});

test('check-in restocks the resellable line at the chosen location, and not the damaged line', async () => {
  const store = await createTestStore(company);
  const order = await createReturnableOrder(company, [{ qty: 2 }, { qty: 1 }]);
  const openReturn = await createTestReturn(company, order, [2], [1, 'damaged', 1]);
  expect(openReturn).toMatchObject({
    number: expect.stringMatching(/^RT-1\d{3}$/),
    status: 'open',
    createdBy: warehouse.user.id,
  });

  const checkedInReturn = await checkIn(openReturn, { locationId: store.id });
  expect(checkedInReturn).toMatchObject({
    status: 'checked_in',
    locationId: store.id,
    closedByName: 'Will Hartley',
  });
  expect(await warehouse.get(`/returns/${openReturn.id}`)).toEqual(checkedInReturn);
  expect([await getOnHand(order, 0, store.id), await getOnHand(order, 1, store.id)]).toEqual([2, undefined]);
  expect([await getOnHand(order, 0), await getOnHand(order, 1)]).toEqual([10, 10]);
});

test('an order is partly returned until its last unit is checked in', async () => {
  const order = await createReturnableOrder(company);
  const firstReturn = await createTestReturn(company, order, [1]);
  const secondReturn = await createTestReturn(company, order, [1, 'damaged']);
  expect(await getOrder(order)).toMatchObject({ status: 'delivered', isPartlyReturned: false });
  await checkIn(firstReturn);
  expect(await getOrder(order)).toMatchObject({ status: 'delivered', isPartlyReturned: true });
  await checkIn(secondReturn);

  const { status, isPartlyReturned, events } = await getOrder(order);
  expect([status, isPartlyReturned]).toEqual(['returned', false]);
  expect(events.slice(-3)).toMatchObject([
    { type: 'open_return' },
    { type: 'check_in_return', note: firstReturn.number },
    { type: 'complete_return', note: secondReturn.number },
  ]);
});

test('check-in can correct conditions and lower quantities, but not raise them', async () => {
  const order = await createReturnableOrder(company, [{ qty: 5 }]);
  const openReturn = await createTestReturn(company, order, [4]);
  await expect(checkIn(openReturn, { lines: createReturnBody(order, [5]).lines })).rejects.toMatchObject(
    createExcessProblem(4),
  );

  const { lines } = createReturnBody(order, [2], [1, 'damaged']);
  expect((await checkIn(openReturn, { lines })).lines).toMatchObject(lines);
  expect(await getOnHand(order)).toBe(12);
  await expect(createTestReturn(company, order, [3])).rejects.toMatchObject(createExcessProblem(2));
});

test('a cancelled return frees its units and cannot be checked in', async () => {
  const order = await createReturnableOrder(company);
  const { id } = await createTestReturn(company, order, [2]);
  expect(await warehouse.post(`/returns/${id}/cancel`)).toMatchObject({
    status: 'cancelled',
    locationId: null,
  });
  await expect(checkIn({ id })).rejects.toMatchObject({ status: 409, data: { status: 'cancelled' } });
  expect((await createTestReturn(company, order, [2])).status).toBe('open');
  expect(await getOnHand(order)).toBe(10);
});

test('an unknown order or location is refused at its field', async () => {
  const order = await createReturnableOrder(company);
  await expect(createTestReturn(company, { ...order, id: randomUUID() }, [1])).rejects.toMatchObject({
    errors: [{ field: 'orderId' }],
  });
  const openReturn = await createTestReturn(company, order, [1, 'damaged']);
  await expect(checkIn(openReturn, { locationId: randomUUID() })).rejects.toMatchObject({
    errors: [{ field: 'locationId' }],
  });
});

test('concurrent returns never exceed the delivered quantity, and their concurrent check-ins complete the order', async () => {
  const order = await createReturnableOrder(company, [{ qty: 3 }]);
  const body = createReturnBody(order, [1]);
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => warehouse.sendRequest('POST', '/returns', { body })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, 422, 422, 422]);

  await Promise.all(replies.filter((reply) => reply.status === 200).map((reply) => checkIn(reply.body)));
  expect((await getOrder(order)).status).toBe('returned');
  expect(await getOnHand(order)).toBe(13);
});

test('of two concurrent check-ins and a cancellation, exactly one takes effect', async () => {
  const order = await createReturnableOrder(company);
  const { id } = await createTestReturn(company, order, [2]);
  const results = await Promise.allSettled([
    checkIn({ id }),
    checkIn({ id }),
    manager.post(`/returns/${id}/cancel`),
  ]);
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
    'invalid_transition',
    'invalid_transition',
  ]);
  const { status } = await manager.get(`/returns/${id}`);
  expect(await getOnHand(order)).toBe(status === 'checked_in' ? 12 : 10);
});

test('a resent creation or check-in has one effect', async () => {
  const order = await createReturnableOrder(company);
  const request = ['/returns', createReturnBody(order, [1]), { idempotencyKey: randomUUID() }];
  const openReturn = await warehouse.post(...request);
  expect(await warehouse.post(...request)).toEqual(openReturn);

  const options = { idempotencyKey: randomUUID() };
  expect(await checkIn(openReturn, {}, options)).toEqual(await checkIn(openReturn, {}, options));
  expect(await getOnHand(order)).toBe(11);
});

test('a check-in that syncs after a later count does not add its units again', async () => {
  const order = await createReturnableOrder(company);
  const openReturn = await createTestReturn(company, order, [2]);
  const occurredAt = new Date().toISOString();
  expect(await getOnHand(order)).toBe(10);
  await warehouse.post('/stock/counts', {
    locationId: location.id,
    lines: [{ productId: order.lines[0].productId, qtyCounted: 12 }],
  });
  expect((await checkIn(openReturn, { occurredAt })).closedAt).toBe(occurredAt);
  expect(await getOnHand(order)).toBe(12);
});

test('a rejected check-in opens an incident, which applies only while the units are still returnable', async () => {
  const order = await createReturnableOrder(company, [{ qty: 3 }]);
  async function rejectCheckIn(customerReturn) {
    const options = { idempotencyKey: randomUUID() };
    await expect(checkIn(customerReturn, {}, options)).rejects.toMatchObject({ status: 409 });
    const { items } = await manager.get('/incidents?type=rejected_command');
    const { id, content } = items.find((item) => item.content.idempotencyKey === options.idempotencyKey);
    expect(content.subject).toMatchObject({ entityType: 'return', number: customerReturn.number });
    return { options, applyIncident: () => manager.post(`/incidents/${id}/apply`) };
  }
  async function createCancelledReturn() {
    return warehouse.post(`/returns/${(await createTestReturn(company, order, [2])).id}/cancel`);
  }

  const [firstReturn, secondReturn] = [await createCancelledReturn(), await createCancelledReturn()];
  const { options, applyIncident } = await rejectCheckIn(firstReturn);
  await applyIncident();
  expect(await checkIn(firstReturn, {}, options)).toMatchObject({ status: 'checked_in' });
  await expect((await rejectCheckIn(firstReturn)).applyIncident()).rejects.toMatchObject({ status: 409 });
  await expect((await rejectCheckIn(secondReturn)).applyIncident()).rejects.toMatchObject(
    createExcessProblem(1),
  );
  expect(await getOnHand(order)).toBe(12);
});
