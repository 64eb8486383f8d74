import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestRoute, deliverStop, getTestDate } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createBinnedProduct, createTestStore } from '@/tests/helpers/inventory';
import { createBackorder } from '@/tests/helpers/orders';
import { extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createTestPickList } from '@/tests/helpers/picking';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { driver, manager, warehouse } = company;
const mug = await createBinnedProduct(company, {
  binCode: 'A-10',
  name: 'Mug',
  sku: 'MUG',
  unitPrice: '73.19',
});
const pen = await createBinnedProduct(company, { binCode: 'A-2', name: 'Pen', sku: 'PEN' });

function createLine(product, qty) {
  return { productId: product.id, qty };
}

async function getPageTexts(client, path) {
  return extractPdfPageTexts(await client.get(path));
}

test('a pick list has merged lines in bin order, without the units of a cancelled order', async () => {
  const orders = [];
  for (const lines of [[createLine(mug, 2), createLine(pen, 1)], [createLine(mug, 3)], [createLine(pen, 7)]])
    orders.push(await createTestOrder(company, { status: 'confirmed', lines }));
  const list = await createTestPickList(company, orders);
  await manager.post(`/orders/${orders[2].id}/cancel`, { reason: 'Customer request' });

  const [text] = await getPageTexts(warehouse, `/pick-lists/${list.id}/pdf`);
  expect(text).toMatch(/A-2 Pen PEN 1 in tote 1 1 ☐ A-10 Mug MUG 2 in tote 1 3 in tote 2 5 ☐/);
  expect(text).toContain('UNITS 6');
  expect(text).not.toContain(orders[2].number);
});

describe('packing slips', () => {
  const lines = [createLine(mug, 3), createLine(pen, 1)];

  test("list each box's contents, without prices or the internal note", async () => {
    const { id } = await createTestOrder(company, {
      status: 'confirmed',
      lines,
      note: 'Slow payer',
      amountDue: '40.00',
    });
    const { boxes } = await warehouse.post(`/orders/${id}/pack`, {
      boxes: [{ items: [createLine(mug, 2)] }, { items: [createLine(mug, 1), createLine(pen, 1)] }],
    });
    const [text] = await getPageTexts(warehouse, `/packing-slips?orderIds=${id}`);
    expect(text).toContain(`Box 1 of 2 · ${boxes[0].mark} ITEM SKU QUANTITY Mug MUG 2 Box 2 of 2`);
    expect(text).toContain(`${boxes[1].mark} ITEM SKU QUANTITY Mug MUG 1 Pen PEN 1 Total 2`);
    expect(text).not.toMatch(/\d\.\d\d|Slow payer/);
  });

  test('follow the requested sequence, and list the whole order where box contents are unknown', async () => {
    const confirmedOrder = await createTestOrder(company, { status: 'confirmed', lines });
    const packedOrder = await createTestOrder(company, { status: 'packed', boxCount: 2, lines });
    expect(
      await getPageTexts(warehouse, `/packing-slips?orderIds=${packedOrder.id},${confirmedOrder.id}`),
    ).toEqual([
      expect.stringMatching(`${packedOrder.number}.*Items in 2 boxes.*Mug MUG 3 Pen PEN 1 Total 4`),
      expect.stringMatching(`${confirmedOrder.number}.*Mug MUG 3 Pen PEN 1 Total 4`),
    ]);
  });

  test('of a split order say that other items are packed separately', async () => {
    const order = await createTestOrder(company, { status: 'confirmed', lines });
    const path = `/packing-slips?orderIds=${order.id}`;
    expect((await getPageTexts(warehouse, path))[0]).not.toContain('part of your order');
    await warehouse.post(`/orders/${order.id}/split`, {
      version: order.version,
      lines: [{ lineId: order.lines[1].id, qty: 1 }],
    });
    const [part] = (await warehouse.get(`/orders/${order.id}`)).parts;
    expect(await getPageTexts(warehouse, `${path},${part.id}`)).toEqual([
      expect.stringContaining('Mug MUG 3 This is part of your order'),
      expect.stringContaining('Pen PEN 1 This is part of your order'),
    ]);
  });

  test('are refused for a new, cancelled, backordered or unknown order', async () => {
    for (const order of [
      await createTestOrder(company),
      await createTestOrder(company, { status: 'cancelled' }),
      await createBackorder(company, await createTestProduct(company, { onHand: 1 }), 2),
    ]) {
      await expect(warehouse.get(`/packing-slips?orderIds=${order.id}`)).rejects.toMatchObject({
        code: 'no_packing_slip',
        data: { orderNumber: order.number },
      });
    }
    await expect(warehouse.get(`/packing-slips?orderIds=${randomUUID()}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('a route manifest', () => {
  test('lists the stops in sequence with their cash and outcome', async () => {
    const orders = await Promise.all(
      ['10.10', '20.20'].map((amountDue) =>
        createTestOrder(company, { status: 'dispatched', amountDue, boxCount: 2 }),
      ),
    );
    const route = await createTestRoute(company, { orders });
    await deliverStop(driver, route.stops[0]);
    const [text] = await getPageTexts(driver, `/routes/${route.id}/manifest`);
    expect(text).toContain('STOPS 2 BOXES 4 CASH TO COLLECT US$30.30');
    expect(text).toMatch(
      new RegExp(`10\\.10.*${orders[0].number} Delivered Priya Shah.*20\\.20.*${orders[1].number}`),
    );
  });

  test('is hidden from another driver, and from its own while it is a draft', async () => {
    const { id } = await createTestRoute(company, { stage: 'draft' });
    const path = `/routes/${id}/manifest`;
    expect((await getPageTexts(manager, path))[0]).toContain('Draft route manifest');
    await expect(driver.get(path)).rejects.toMatchObject({ code: 'not_found' });

    await manager.post(`/routes/${id}/publish`);
    const otherDriver = await company.createUserClient('driver', 'other-driver');
    await expect(otherDriver.get(path)).rejects.toMatchObject({ code: 'not_found' });
  });
});

test("a handover list has one carrier's shipments of one location and business day", async () => {
  const [dpd, ups] = await Promise.all(['DPD', 'UPS'].map((name) => manager.post('/carriers', { name })));
  async function dispatchShipment(trackingNo, carrierId, boxCount = 1) {
    const { id } = await createTestOrder(company, {
      status: 'packed',
      fulfillmentMethod: 'carrier',
      boxCount,
    });
    const order = await warehouse.post(`/orders/${id}/label`, { trackingNo, carrierId });
    await warehouse.post('/dispatch/confirm', createDispatchBody(order));
  }
  await dispatchShipment('PARCEL1', dpd.id, 2);
  await dispatchShipment('PARCEL2', ups.id);
  await dispatchShipment('PARCEL3', dpd.id);
  await dispatchShipment('PARCEL4', null);
  await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
  await createTestOrder(company, { status: 'dispatched' });

  function getListTexts(query = {}) {
    const params = new URLSearchParams({ locationId: company.location.id, date: getTestDate(), ...query });
    return getPageTexts(warehouse, `/dispatch/handover?${params}`);
  }
  expect(await getListTexts()).toEqual([
    expect.stringMatching(/DPD.*SHIPMENTS 2 BOXES 3.*PARCEL1.*PARCEL3.*Collected by.*SIGNATURE/),
    expect.stringMatching(/UPS.*SHIPMENTS 1 BOXES 1.*PARCEL2/),
    expect.stringMatching(/Other carriers.*SHIPMENTS 1 BOXES 1.*PARCEL4/),
  ]);
  expect(await getListTexts({ carrierId: ups.id })).toEqual([expect.stringContaining('PARCEL2')]);
  for (const query of [{ date: getTestDate(-1) }, { locationId: (await createTestStore(company)).id }])
    await expect(getListTexts(query)).rejects.toMatchObject({ code: 'no_carrier_shipments' });
});

test('a cancelled transfer or pick list says so in its title', async () => {
  const transfer = await warehouse.post('/transfers', {
    fromLocationId: company.location.id,
    toLocationId: (await createTestStore(company, 'Outlet')).id,
    lines: [createLine(pen, 1)],
  });
  const pickList = await createTestPickList(company, [
    await createTestOrder(company, { status: 'confirmed' }),
  ]);
  const [transferPath, pickListPath] = [`/transfers/${transfer.id}`, `/pick-lists/${pickList.id}`];
  for (const path of [transferPath, pickListPath]) await warehouse.post(`${path}/cancel`, {});
  expect((await getPageTexts(warehouse, `${transferPath}/pdf`))[0]).toContain('Cancelled transfer note');
  const [pickListText] = await getPageTexts(warehouse, `${pickListPath}/pdf`);
  expect(pickListText).toContain('Cancelled pick list');
  expect(pickListText).not.toContain('Totes');
});
