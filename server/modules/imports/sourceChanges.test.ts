import { expect, test } from 'vitest';

import { buildShopifyExport } from '@/dev/standIns/marketplaceExport';
import { runTransaction } from '@/server/db/transaction';
import { confirmDispatch } from '@/server/workflows/confirmDispatch';
import { createTestRoute, deliverStop } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createTestConnection } from '@/tests/helpers/imports';
import { listOpenIncidentsByKey } from '@/tests/helpers/incidents';
import { advanceOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office, warehouse } = company;

/** Imports an order of 2 units and takes it to `status`. */
async function importOrder(status: string, earlierState?: object) {
  const product = await createTestProduct(company);
  const { uploadFile, getOrder } = await createTestConnection(company);
  function uploadChange(changes: object) {
    return uploadFile(buildShopifyExport([{ name: '1', lines: [{ sku: product.sku, qty: 2 }], ...changes }]));
  }
  if (earlierState) await uploadChange(earlierState);
  await uploadChange({});
  const order = await advanceOrder(company, await getOrder(1), status);
  const path = `/orders/${order.id}`;
  async function settleReview(action: string) {
    return office.post(`${path}/review`, { action, version: (await office.get(`${path}/review`)).version });
  }
  return { order, path, product, uploadChange, settleReview };
}

test.each([
  ['new', 'cancelled', 0],
  ['confirmed', 'cancelled', 0],
  ['packed', 'cancelled', 1],
  ['labelled', 'cancelled', 1],
  ['dispatched', 'dispatched', 1],
])(
  'a source cancellation leaves a %s order %s, with %i incidents',
  async (status, expectedStatus, incidentCount) => {
    const { order, path, product, uploadChange } = await importOrder(status);
    expect(await uploadChange({ status: 'cancelled' })).toMatchObject({ cancelledCount: 1 });
    expect(await uploadChange({ status: 'cancelled' })).toMatchObject({ cancelledCount: 0, skippedCount: 1 });
    expect((await office.get(path)).status).toBe(expectedStatus);
    expect((await getStockLevel(company, product.id)).reserved).toBe(0);
    expect(await listOpenIncidentsByKey(company, order.id)).toHaveLength(incidentCount);
  },
);

test.each([
  ['restock', 0],
  ['lost', 2],
])(
  '%s cancels a dispatched order that the source cancelled, and resolves its incident',
  async (action, lostQty) => {
    const { order, path, product, uploadChange } = await importOrder('dispatched');
    const { onHand } = await getStockLevel(company, product.id);
    await uploadChange({ status: 'cancelled' });
    const body = action === 'lost' ? { reason: 'Stolen' } : { boxMarks: order.boxes.map((box) => box.mark) };

    expect(await company.manager.post(`${path}/${action}`, body)).toMatchObject({ status: 'cancelled' });
    expect(await getStockLevel(company, product.id)).toMatchObject({
      onHand: onHand + 2 - lostQty,
      reserved: 0,
    });
    expect(await listOpenIncidentsByKey(company, order.id)).toEqual([]);
  },
);

test('the incident of a cancelled order that is then delivered stays open until every unit is on a return', async () => {
  const { order, product, uploadChange } = await importOrder('dispatched');
  await uploadChange({ status: 'cancelled' });
  await deliverStop(company.driver, (await createTestRoute(company, { orders: [order] })).stops[0]);
  const listIncidents = async () => (await office.get(`/incidents?search=${order.number}`)).items;
  const lines = [{ productId: product.id, qty: 1, condition: 'resellable' }];

  await warehouse.post('/returns', { orderId: order.id, reason: 'Cancelled', lines });
  expect(await listIncidents()).toMatchObject([{ content: { orderStatus: 'delivered' } }]);
  await warehouse.post('/returns', { orderId: order.id, reason: 'Cancelled', lines });
  expect(await listIncidents()).toEqual([]);
});

test('a split order has its line edits reviewed, and is cancelled in every part', async () => {
  const { order, path, product, uploadChange, settleReview } = await importOrder('confirmed');
  await office.post(`${path}/split`, {
    version: order.version,
    lines: [{ lineId: order.lines[0].id, qty: 1 }],
  });
  await uploadChange({ lines: [{ sku: product.sku, qty: 5 }] });
  await expect(settleReview('apply')).rejects.toMatchObject({ data: { blocker: 'split' } });

  await uploadChange({ status: 'cancelled' });
  const { rows } = await company.pool.query(
    'select status, needs_review from orders where $1 in (id, root_order_id)',
    [order.id],
  );
  expect(rows).toEqual(Array(2).fill({ status: 'cancelled', needs_review: false }));
});

test('a source edit updates a new order, and keeps local edits of other fields', async () => {
  const { order, path, product, uploadChange } = await importOrder('new');
  await office.patch(path, { version: order.version, shipAddress: 'Corrected by phone' });
  expect(await uploadChange({ lines: [{ sku: product.sku, qty: 3 }], note: 'Side door' })).toMatchObject({
    updatedCount: 1,
    needsReviewCount: 0,
  });
  expect(await office.get(path)).toMatchObject({
    shipAddress: 'Corrected by phone',
    note: 'Side door',
    total: '30.00',
    needsReview: false,
  });
});

test('a source edit of a confirmed order waits for review, and applying it moves the reservation', async () => {
  const { order, path, product, uploadChange, settleReview } = await importOrder('confirmed');
  const lines = [{ sku: product.sku, qty: 5 }, { sku: 'ADDED' }];
  expect(await uploadChange({ lines, street: '1 New Street' })).toMatchObject({
    updatedCount: 1,
    needsReviewCount: 1,
  });
  expect(await office.get(path)).toMatchObject({ needsReview: true, lines: [{ qty: 2 }] });
  expect((await office.get(`${path}/review`)).change).toMatchObject({
    blocker: 'unmapped',
    differences: [
      { field: 'lines' },
      { field: 'shipAddress', after: expect.stringContaining('1 New Street') },
    ],
  });
  await expect(
    office.post(`${path}/review`, { action: 'dismiss', version: order.version }),
  ).rejects.toMatchObject({ code: 'stale_version' });

  const [item] = (await office.get(`/unmapped-items?orderId=${order.id}`)).items;
  await office.post('/sku-mappings', { mappings: [{ ...item, productId: product.id }] });
  expect(await settleReview('apply')).toMatchObject({
    needsReview: false,
    shipAddress: expect.stringContaining('1 New Street'),
  });
  expect((await getStockLevel(company, product.id)).reserved).toBe(6);
});

test('an order is neither packed nor dispatched until its source edit is reviewed', async () => {
  const { order, path, uploadChange, settleReview } = await importOrder('confirmed');
  const problem = { code: 'needs_review' };
  await uploadChange({ street: '1 New Street' });
  await expect(warehouse.post(`${path}/pack`)).rejects.toMatchObject(problem);
  const { refusals } = await warehouse.post('/orders/bulk-pack', { orderIds: [order.id] });
  expect(refusals).toMatchObject([{ problem }]);

  const body = createDispatchBody(await advanceOrder(company, await settleReview('apply'), 'labelled'));
  await uploadChange({ street: '2 Newer Street' });
  await expect(warehouse.post('/dispatch/confirm', body)).rejects.toMatchObject(problem);
  await settleReview('dismiss');
  expect((await warehouse.post('/dispatch/confirm', body)).status).toBe('dispatched');
});

test('boxes that left before a source edit can be recorded as dispatched, and the review stays open', async () => {
  const { order, path, uploadChange } = await importOrder('labelled');
  await uploadChange({ street: '1 New Street' });
  await runTransaction(company.context, { actor: company.manager.user }, (tx) =>
    confirmDispatch(tx, createDispatchBody(order), { isApproved: true }),
  );
  expect(await office.get(path)).toMatchObject({ status: 'dispatched', needsReview: true });
});

test('a dismissed edit of a packed order does not return with the next import', async () => {
  const { path, product, uploadChange, settleReview } = await importOrder('packed');
  const edit = { lines: [{ sku: product.sku, qty: 1 }] };
  await uploadChange(edit);
  await expect(settleReview('apply')).rejects.toMatchObject({
    code: 'source_edit_blocked',
    data: { blocker: 'packed' },
  });
  await settleReview('dismiss');
  await uploadChange(edit);
  expect(await office.get(path)).toMatchObject({ needsReview: false, lines: [{ qty: 2 }] });
});

test("an outdated export, or another shop's order with the same number, is reviewed instead of applied", async () => {
  const { path, uploadChange } = await importOrder('new');
  await uploadChange({ street: '1 New Street' });
  for (const changes of [{}, { customerName: 'Another Buyer', street: '5 Far Road' }]) {
    await uploadChange(changes);
    expect(await office.get(path)).toMatchObject({
      needsReview: true,
      shipAddress: expect.stringContaining('1 New Street'),
    });
  }
});

test('an order that the source ships itself, or restores after a cancellation, needs review', async () => {
  const { path, uploadChange, settleReview } = await importOrder('new');
  await uploadChange({ status: 'fulfilled' });
  expect((await office.get(`${path}/review`)).change.reason).toBe('shipped');
  await uploadChange({ status: 'cancelled' });
  await uploadChange({});
  expect((await office.get(`${path}/review`)).change.reason).toBe('reopened');
  expect(await settleReview('dismiss')).toMatchObject({ status: 'cancelled', needsReview: false });
});

test('a dispatched order that the source now lists as shipped is only counted', async () => {
  const { path, uploadChange } = await importOrder('dispatched');
  expect(await uploadChange({ status: 'fulfilled' })).toMatchObject({
    skippedCountsByReason: { shipped: 1 },
  });
  expect((await office.get(path)).needsReview).toBe(false);
});

test('an order that an earlier file listed as shipped is imported for review', async () => {
  const { order, path } = await importOrder('new', { status: 'fulfilled' });
  expect(order.needsReview).toBe(true);
  expect((await office.get(`${path}/review`)).change.reason).toBe('closed_earlier');
});

test("the driver's stop shows a cancellation after dispatch until the source reopens the order", async () => {
  const { order, uploadChange } = await importOrder('dispatched');
  const { id } = await createTestRoute(company, { orders: [order] });
  const getStopOrder = async () => (await company.driver.get(`/routes/${id}`)).stops[0].order;
  expect(await getStopOrder()).toMatchObject({ isCancelledAtSource: false });
  await uploadChange({ status: 'cancelled' });
  expect(await getStopOrder()).toMatchObject({ isCancelledAtSource: true });
  await uploadChange({});
  expect(await getStopOrder()).toMatchObject({ isCancelledAtSource: false });
});
