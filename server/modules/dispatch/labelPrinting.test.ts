import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createTestCustomer, createTestOrder, createTestProduct, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office, warehouse } = company;

function waitForLabelStatus(order, labelStatus) {
  return waitUntil(() =>
    office.get(`/orders/${order.id}`).then((current) => current.labelStatus === labelStatus && current),
  );
}

test("one PDF holds each order's label and box marks in the requested sequence, without a carrier's label", async () => {
  const customer = await createTestCustomer(company, { name: 'Zoë Łukasik' });
  const carrierOrder = await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
  const ownOrder = await createTestOrder(company, {
    status: 'labelled',
    boxCount: 2,
    customerId: customer.id,
    amountDue: '25.00',
  });
  const { headers, body: pdf } = await warehouse.sendRequest(
    'GET',
    `/labels?orderIds=${ownOrder.id},${carrierOrder.id}`,
  );
  expect(headers.get('content-type')).toBe('application/pdf');

  const pageTexts = await extractPdfPageTexts(pdf);
  expect(pageTexts[0]).toMatch(/Zoë Łukasik.*12 Queen Square.*\$25\.00/);
  const pageCodes = [];
  for (const pageIndex of pageTexts.keys())
    pageCodes.push((await decodePdfPageBarcodes(pdf, pageIndex))[0].text);
  expect(pageCodes).toEqual([
    ownOrder.shipment.trackingNo,
    ...[...ownOrder.boxes, ...carrierOrder.boxes].map((box) => box.mark),
  ]);

  expect(
    await extractPdfPageTexts(await office.get(`/labels?orderIds=${ownOrder.id}&parts=box_marks`)),
  ).toHaveLength(2);
});

test('a request with no page, too many pages or an unknown order is refused', async () => {
  const orders = await Promise.all(
    range(11).map(() => createTestOrder(company, { status: 'packed', boxCount: 99 })),
  );
  const orderIds = orders.map((order) => order.id).join(',');
  await expect(office.get(`/labels?orderIds=${orderIds}&parts=shipping_label`)).rejects.toMatchObject({
    code: 'nothing_to_print',
  });
  await expect(office.get(`/labels?orderIds=${orderIds}`)).rejects.toMatchObject({ code: 'too_many_pages' });
  await expect(office.get(`/labels?orderIds=${randomUUID()}`)).rejects.toMatchObject({ code: 'not_found' });
});

test('a label that does not render fails with its cause and a notification, and can be requested again', async () => {
  const order = await createTestOrder(company, { status: 'packed' });
  vi.spyOn(company.context.adapters.workerPool, 'runTask').mockRejectedValueOnce(new Error('worker exited'));
  await warehouse.post(`/orders/${order.id}/label`);
  expect(await waitForLabelStatus(order, 'failed')).toMatchObject({
    status: 'packed',
    shipment: null,
    labelError: expect.stringContaining('worker exited'),
  });
  const { rows } = await company.pool.query(
    `select content from notifications where content ->> 'type' = 'pending_label' and content ->> 'orderId' = $1`,
    [order.id],
  );
  expect(rows).toMatchObject([{ content: { labelStatus: 'failed' } }]);

  await warehouse.post(`/orders/${order.id}/label`);
  expect(await waitForLabelStatus(order, 'ready')).toMatchObject({ status: 'labelled', labelError: null });
});

test('labels that are requested together render as one document', async () => {
  const orders = await Promise.all(range(3).map(() => createTestOrder(company, { status: 'packed' })));
  const runTask = vi.spyOn(company.context.adapters.workerPool, 'runTask').mockClear();
  await warehouse.post('/orders/bulk-label', { orderIds: orders.map((order) => order.id) });
  const labelledOrders = await Promise.all(orders.map((order) => waitForLabelStatus(order, 'ready')));

  expect(runTask).toHaveBeenCalledOnce();
  for (const { number, shipment } of labelledOrders) {
    expect(runTask.mock.calls[0][1].orders).toContainEqual(
      expect.objectContaining({ number, trackingNo: shipment.trackingNo }),
    );
  }
});

test('one label that does not render leaves the others of its request ready', async ({ onTestFinished }) => {
  const orders = await Promise.all(range(3).map(() => createTestOrder(company, { status: 'packed' })));
  const runTask = vi.spyOn(company.context.adapters.workerPool, 'runTask');
  onTestFinished(() => runTask.mockRestore());
  runTask.mockImplementation((_name, input) =>
    input.orders.some(({ number }) => number === orders[1].number)
      ? Promise.reject(new Error('unsupported glyph'))
      : Promise.resolve(new Uint8Array()),
  );
  await warehouse.post('/orders/bulk-label', { orderIds: orders.map((order) => order.id) });

  expect(await waitForLabelStatus(orders[0], 'ready')).toMatchObject({ status: 'labelled' });
  expect(await waitForLabelStatus(orders[1], 'failed')).toMatchObject({ status: 'packed' });
  expect(await waitForLabelStatus(orders[2], 'ready')).toMatchObject({ status: 'labelled' });
});

test("a box mark, a product's barcode or a text without characters is not accepted as a carrier's tracking number", async () => {
  const order = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  const { barcode } = await createTestProduct(company, { barcode: '5012345678900' });
  for (const trackingNo of [order.boxes[0].mark, barcode, '( )']) {
    await expect(warehouse.post(`/orders/${order.id}/label`, { trackingNo })).rejects.toMatchObject({
      errors: [{ field: 'trackingNo', code: 'not_carrier_label' }],
    });
  }
});
