import { expect, test } from 'vitest';

import { reportNameSchema } from '@/domain/reports/requests';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { getTestDate } from '@/tests/helpers/deliveries';
import { setUpTestCompany } from '@/tests/helpers/server';
import { parseCsv } from '@/tests/helpers/spreadsheets';
import { computeExpectedReport } from '@/tests/reports/expectedReports';
import { createRecorder } from '@/tests/reports/recorder';

/** Daylight saving time ends there on 2026-11-01, which lasts 25 hours. */
const TIME_ZONE = 'America/New_York';
const HISTORY = { from: '2026-10-20', to: '2026-11-10' };
const PERIODS = [
  HISTORY,
  { from: '2026-11-01', to: '2026-11-01' },
  { from: '2026-11-02', to: '2026-11-04' },
  { from: getTestDate(-3), to: getTestDate(30) },
  { from: getTestDate(5), to: getTestDate(6) },
];

const company = await setUpTestCompany();
const { manager, driver } = company;
await manager.patch('/company', { timeZone: TIME_ZONE });
const secondDriver = await company.createUserClient('driver', 'driver2', 'Femi Adeyemi');
const warehouseId = company.location.id;
const { id: storeId } = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store', type: 'store' });
const recorder = createRecorder(company);
const mug = await recorder.createProduct({ sku: '007', name: '=Mug, "blue"', unitCost: '3.35' });
const jug = await recorder.createProduct({ sku: 'JUG', name: 'Jug', unitCost: '6.10' });
const tea = await recorder.createProduct({ sku: 'TEA', name: 'Tea without a cost' });
const pot = await recorder.createProduct({ sku: 'POT', name: 'Teapot', unitCost: '13.20' });

function formatQuery(query) {
  return new URLSearchParams(Object.entries(query).filter(([, value]) => value));
}

function getReport(name, query) {
  return manager.get(`/reports/${name}?${formatQuery(query)}`);
}

async function getCsvRows(name, query = HISTORY) {
  return parseCsv(await manager.get(`/exports/report?${formatQuery({ name, ...query })}`));
}

async function assertAllReports(timeZone = TIME_ZONE) {
  for (const name of reportNameSchema.options) {
    for (const period of PERIODS) {
      for (const locationId of [undefined, storeId]) {
        const query = { ...period, locationId };
        const reply = await getReport(name, query);
        expect(reply, `${name}?${formatQuery(query)}`).toEqual(
          computeExpectedReport(name, recorder.facts, query, timeZone, reply),
        );
      }
    }
  }
}

// Each test adds to the data of the previous ones.
const records = {};

test('every report of a company without data is empty', () => assertAllReports());

test('every figure equals the independently computed one', { timeout: 120_000 }, async () => {
  await recorder.addStock(warehouseId, '2026-10-01T12:00:00Z', [
    [mug, 200],
    [jug, 12],
    [tea, 30],
  ]);
  await recorder.addStock(storeId, '2026-10-28T12:00:00Z', [[mug, 9]]);
  await recorder.sellAtCounter(storeId, '2026-11-01T23:59:00-05:00', [
    [mug, 4],
    [pot, 2],
  ]);
  const transfer = await recorder.sendTransfer(warehouseId, storeId, '2026-10-31T15:00:00Z', [
    [mug, 20],
    [jug, 3],
  ]);
  await recorder.receiveTransfer(transfer, '2026-11-02T00:00:00-05:00', [[mug, 15]]);

  const onTimeOrder = await recorder.placeOrder(warehouseId, '2026-10-31T23:59:59-04:00', [
    [mug, 5],
    [tea, 4],
  ]);
  await recorder.editOrder(onTimeOrder, { dueDate: '2026-11-01' });
  await recorder.dispatchOrder(onTimeOrder, '2026-11-01T03:00:00-05:00');
  await recorder.visitOrder(onTimeOrder, driver, '2026-11-01T23:30:00-05:00');

  const retried = await recorder.placeOrder(
    warehouseId,
    '2026-11-01T00:00:00-04:00',
    [
      [jug, 6],
      [mug, 1],
    ],
    { channel: 'marketplace', currency: 'EUR' },
  );
  await recorder.editOrder(retried, { dueDate: '2026-11-02' });
  const part = await recorder.splitOrder(retried);
  await recorder.dispatchOrder(retried, '2026-11-01T23:30:00-05:00');
  await recorder.visitOrder(retried, driver, '2026-11-02T10:00:00-05:00', 'absent');
  await recorder.visitOrder(retried, secondDriver, '2026-11-05T10:00:00-05:00');

  for (const arrivalTime of ['12:00:30', '12:01:00']) {
    records.windowed = await recorder.placeOrder(storeId, '2026-11-01T23:30:00-05:00', [[mug, 2]]);
    await recorder.editOrder(records.windowed, { deliveryWindow: { start: '09:00', end: '12:00' } });
    await recorder.dispatchOrder(records.windowed, `2026-11-02T${arrivalTime}Z`);
    await recorder.visitOrder(records.windowed, secondDriver, `2026-11-03T${arrivalTime}-05:00`);
  }

  const unpromised = await recorder.placeOrder(warehouseId, '2026-10-25T09:00:00Z', [[tea, 20]]);
  await recorder.dispatchOrder(unpromised, '2026-11-03T14:00:00Z');
  await recorder.visitOrder(unpromised, driver, '2026-11-03T18:00:00Z');
  const refused = await recorder.placeOrder(warehouseId, '2026-11-02T00:00:00-05:00', [[jug, 2]]);
  await recorder.dispatchOrder(refused, '2026-11-04T14:00:00Z');
  await recorder.visitOrder(refused, driver, '2026-11-04T18:00:00Z', 'refused');
  const partlyCancelled = await recorder.placeOrder(warehouseId, '2026-11-03T15:00:00Z', [
    [mug, 7],
    [tea, 1],
  ]);
  const remainingPart = await recorder.splitOrder(partlyCancelled);
  await recorder.cancelOrder(partlyCancelled);
  const waiting = await recorder.placeOrder(warehouseId, '2026-10-22T15:00:00Z', [[mug, 3]]);

  await recorder.returnItems(
    onTimeOrder,
    'Faulty: cracked',
    'Faulty',
    [
      [mug, 2],
      [tea, 1],
    ],
    'damaged',
  );
  await recorder.returnItems(retried, 'Too big: by far', 'Other', [[jug, 3]]);
  await recorder.returnItems(records.windowed, 'changed their mind', 'Changed their mind', [[mug, 1]]);
  await recorder.cancelReturn(await recorder.returnItems(onTimeOrder, 'Faulty', 'Faulty', [[mug, 1]]));

  const overReceived = await recorder.placePurchaseOrder('Kiln & Clay', warehouseId, '2026-11-01', [
    [mug, 10],
    [pot, 10],
  ]);
  await recorder.receiveGoods(overReceived, '2026-11-01T23:50:00-05:00', [14, 3]);
  await recorder.receiveGoods(overReceived, '2026-11-02T00:10:00-05:00', [0, 4]);
  const complete = await recorder.placePurchaseOrder('KILN & CLAY', storeId, '2026-11-03', [[tea, 5]]);
  const receipt = await recorder.receiveGoods(complete, '2026-11-02T15:00:00Z', [5]);
  await recorder.closePurchaseOrder(
    await recorder.placePurchaseOrder('+Late Ltd', warehouseId, '2026-11-04', [[jug, 8]]),
  );
  await recorder.placePurchaseOrder('+Late Ltd', warehouseId, getTestDate(5), [[jug, 8]]);
  await recorder.closePurchaseOrder(
    await recorder.placePurchaseOrder('+Late Ltd', warehouseId, getTestDate(6), [[jug, 8]]),
  );
  Object.assign(records, { transfer, part, refused, remainingPart, waiting, overReceived, receipt });

  await assertAllReports();
  expect((await getReport('orders', HISTORY)).totals).toEqual({
    orderCount: 8,
    cancelledCount: 0,
    values: { USD: '390.00', EUR: '70.00' },
  });
  expect((await getReport('deliveries', HISTORY)).totals).toMatchObject({ promisedCount: 4, onTimeCount: 2 });
  expect((await getReport('supplier-fill', HISTORY)).totals).toMatchObject({
    qtyOrdered: 33,
    qtyFilled: 22,
    qtyOnTime: 18,
  });
});

test('late work and corrections change days that were already reported', { timeout: 120_000 }, async () => {
  await recorder.sellAtCounter(warehouseId, '2026-10-21T12:00:00Z', [[mug, 11]]);
  await recorder.addStock(storeId, '2026-09-01T12:00:00Z', [[jug, 1]]);
  await recorder.receiveTransfer(records.transfer, '2026-11-06T12:00:00Z', [
    [mug, 5],
    [jug, 3],
  ]);
  await recorder.dispatchOrder(records.part, '2026-11-02T20:00:00Z');
  await recorder.restockOrder(records.refused);
  await recorder.cancelOrder(records.remainingPart);
  await recorder.editOrder(records.waiting, { fulfillmentLocationId: storeId });
  await recorder.reverseReceipt(records.receipt);
  await recorder.postponePurchaseOrder(records.overReceived, '2026-11-02');
  await assertAllReports();
});

test('a band lists only its products, and leaves the totals unchanged', async () => {
  const { totals, products } = await getReport('stock-cover', HISTORY);
  expect(await getReport('stock-cover', { ...HISTORY, band: 'from_90_days' })).toMatchObject({
    totals,
    products: products.filter((product) => product.productId === mug.id),
  });
});

test('a CSV file has the rows of its report, with text kept as text and negative numbers as numbers', async () => {
  const query = { from: '2026-11-01', to: '2026-11-01', locationId: storeId };
  expect(await getCsvRows('stock-value', query)).toMatchObject([
    { SKU: '="007"', Product: `'=Mug, "blue"`, 'On hand': '5', Value: '16.75', 'In transit value': '67.00' },
    { SKU: 'JUG', 'In transit': '3' },
    { SKU: 'POT', 'On hand': '-2', Value: '-26.40' },
  ]);
  expect(await getCsvRows('supplier-fill')).toMatchObject([
    { Supplier: 'Kiln & Clay', 'Fill rate %': '68' },
    { Supplier: "'+Late Ltd", 'Fill rate %': '0' },
  ]);
  expect(await getCsvRows('orders', query)).toEqual([
    { Date: '2026-11-01', Channel: 'web', Orders: '2', Cancelled: '0', Value: '40.00', Currency: 'USD' },
  ]);
  expect(await getCsvRows('dispatch-time', PERIODS[1])).toMatchObject([
    { Dispatched: '2', 'Within 24 hours': '1', 'Slowest minutes': '1470' },
  ]);
  expect(await getCsvRows('deliveries', PERIODS[1])).toMatchObject([{ Delivered: '1', 'On time %': '100' }]);
  expect(await getCsvRows('stock-cover', query)).toMatchObject([
    { SKU: 'POT', 'Days of cover': '0' },
    { Sold: '4', 'Days counted': '1', 'Days of cover': '1.2' },
    { SKU: 'JUG', 'Days of cover': '' },
  ]);
  expect((await getCsvRows('returns', PERIODS[3]))[0]).toMatchObject({
    Returned: '3',
    Faulty: '2',
    'Changed their mind': '1',
  });
});

test(
  'a new time zone moves the day boundaries, even where midnight occurs twice',
  { timeout: 120_000 },
  async () => {
    await manager.patch('/company', { timeZone: 'Asia/Kathmandu' });
    await assertAllReports('Asia/Kathmandu');

    await manager.patch('/company', { timeZone: 'America/Havana' });
    const { totals } = await getReport('orders', PERIODS[1]);
    await recorder.placeOrder(warehouseId, '2026-11-01T00:10:00-04:00', [[mug, 1]]);
    expect((await getReport('orders', PERIODS[1])).totals.orderCount).toBe(totals.orderCount + 1);
  },
);

test.each([
  [{ from: '2026-11-02', to: '2026-11-01' }, 'to', 'last_day_before_first'],
  [{ from: '2024-01-01', to: '2026-01-01' }, 'to', 'period_too_long'],
  [{ ...HISTORY, locationId: mug.id }, 'locationId', 'unknown_reference'],
])('the query %j is refused at %s with %s', async (query, field, code) => {
  await expect(getReport('orders', query)).rejects.toMatchObject({ errors: [{ field, code }] });
});
