import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { getOrderActions } from '@/domain/orders/actions';
import { orderStatusSchema } from '@/domain/orders/transitions';
import { createDeliveredOrder, createTestRoute } from '@/tests/helpers/deliveries';
import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, pool, location } = company;

const UNPACKED = ['new', 'confirmed'];
const UNDISPATCHED = [...UNPACKED, 'packed', 'labelled'];
const IN_TRANSIT = ['dispatched', 'out_for_delivery'];

function postAction(order, path: string, body = {}) {
  return manager.sendRequest('POST', `/orders/${order.id}/${path}`, { body });
}

function patchOrder({ id, version }, fields) {
  return manager.sendRequest('PATCH', `/orders/${id}`, { body: { version, ...fields } });
}

function getBoxMarks({ boxes }) {
  return boxes.length > 0 ? boxes.map((box) => box.mark) : ['BX-9999999'];
}

/** Written independently of the transition table. `carrierStatuses` overrides `statuses` for a carrier order. */
const actionCases = {
  confirm: { statuses: ['new'], sendAction: (order) => postAction(order, 'confirm') },
  pack: { statuses: ['confirmed'], sendAction: (order) => postAction(order, 'pack') },
  unpack: { statuses: ['packed', 'labelled'], sendAction: (order) => postAction(order, 'unpack') },
  request_label: { statuses: ['packed'], sendAction: (order) => postAction(order, 'label') },
  store_tracking_no: {
    statuses: ['packed'],
    sendAction: (order) => postAction(order, 'label', { trackingNo: randomUUID() }),
  },
  void_label: { statuses: ['labelled'], sendAction: (order) => postAction(order, 'replace-label') },
  cancel: {
    statuses: UNDISPATCHED,
    sendAction: (order) => postAction(order, 'cancel', { reason: 'Not paid' }),
  },
  split: {
    statuses: UNPACKED,
    sendAction: (order) =>
      postAction(order, 'split', { version: order.version, lines: [{ lineId: order.lines[0].id, qty: 1 }] }),
  },
  dispatch: {
    statuses: ['labelled'],
    sendAction: (order) =>
      manager.sendRequest('POST', '/dispatch/confirm', {
        body: {
          orderId: order.id,
          boxMarks: getBoxMarks(order),
          trackingNo: order.shipment?.trackingNo ?? 'PF1',
        },
      }),
  },
  restock: {
    statuses: IN_TRANSIT,
    sendAction: (order) => postAction(order, 'restock', { boxMarks: getBoxMarks(order) }),
  },
  write_off: {
    statuses: IN_TRANSIT,
    sendAction: (order) => postAction(order, 'lost', { reason: 'Lost in transit' }),
  },
  deliver: {
    statuses: [],
    carrierStatuses: ['dispatched'],
    sendAction: (order) => postAction(order, 'deliver'),
  },
  start_return: {
    statuses: ['delivered'],
    sendAction: (order) => manager.sendRequest('POST', '/returns', { body: createReturnBody(order) }),
  },
  edit: {
    statuses: [...UNDISPATCHED, ...IN_TRANSIT],
    sendAction: (order) => patchOrder(order, { note: 'Ring twice' }),
  },
  edit_lines: {
    statuses: UNPACKED,
    sendAction: (order) => patchOrder(order, { lines: [{ ...order.lines[0], qty: 3 }] }),
  },
  edit_method: {
    statuses: UNDISPATCHED,
    sendAction: (order) => patchOrder(order, { fulfillmentMethod: 'pickup' }),
  },
  edit_address: {
    statuses: [...UNDISPATCHED, ...IN_TRANSIT],
    carrierStatuses: UNDISPATCHED,
    sendAction: (order) => patchOrder(order, { shipAddress: '4 Park Row, Bristol BS1 5LJ' }),
  },
};

/** The cases that are variants of an offered action, and have no entry of their own in `getOrderActions`. */
const VARIANT_NAMES = [
  'store_tracking_no',
  'void_label',
  'write_off',
  'edit_lines',
  'edit_method',
  'edit_address',
];
const bulkPathsByAction = {
  confirm: 'bulk-confirm',
  pack: 'bulk-pack',
  request_label: 'bulk-label',
  deliver: 'bulk-deliver',
};

function createReturnBody({ id, lines }) {
  return {
    orderId: id,
    reason: 'Not needed',
    lines: lines.map(({ productId, qty }) => ({ productId, qty, condition: 'resellable' })),
  };
}

async function createOrderInStatus(status: string, fulfillmentMethod: string) {
  if (status === 'returned') {
    const order = await createOrderInStatus('delivered', fulfillmentMethod);
    const { id } = await manager.post('/returns', createReturnBody(order));
    await manager.post(`/returns/${id}/checkin`, { locationId: location.id });
    return manager.get(`/orders/${order.id}`);
  }
  if (status === 'delivered' && fulfillmentMethod === 'own_delivery') return createDeliveredOrder(company);
  if (status !== 'delivered' && status !== 'out_for_delivery')
    return createTestOrder(company, { status, fulfillmentMethod });

  const order = await createTestOrder(company, { status: 'dispatched', fulfillmentMethod });
  if (status === 'delivered') return manager.post(`/orders/${order.id}/deliver`);
  await createTestRoute(company, { stage: 'started', orders: [order] });
  return manager.get(`/orders/${order.id}`);
}

async function takeSnapshot({ id, lines }) {
  const { rows: movements } = await pool.query(
    'select * from stock_movements where product_id = $1 order by id',
    [lines[0].productId],
  );
  return {
    order: await manager.get(`/orders/${id}`),
    product: await manager.get(`/products/${lines[0].productId}`),
    movements,
  };
}

const stateCases = orderStatusSchema.options.flatMap((status) =>
  (status === 'out_for_delivery' ? ['own_delivery'] : ['own_delivery', 'carrier']).map((method) => ({
    status,
    method,
  })),
);

describe.each(stateCases)('$method order in status $status', ({ status, method }) => {
  const actionNames = Object.keys(actionCases);
  const validNames = actionNames.filter((name) => {
    const { statuses, carrierStatuses = statuses } = actionCases[name];
    return (method === 'carrier' ? carrierStatuses : statuses).includes(status);
  });
  const invalidNames = actionNames.filter((name) => !validNames.includes(name));

  test('refuses every invalid action and changes nothing', async () => {
    const order = await createOrderInStatus(status, method);
    expect(order.status).toBe(status);
    const snapshot = await takeSnapshot(order);
    const expectedProblem = { status: 409, code: 'invalid_transition' };

    for (const name of invalidNames) {
      expect((await actionCases[name].sendAction(order)).body, name).toMatchObject(expectedProblem);
      if (!bulkPathsByAction[name]) continue;
      expect(
        await manager.post(`/orders/${bulkPathsByAction[name]}`, { orderIds: [order.id] }),
        name,
      ).toMatchObject({
        orders: [],
        refusals: [{ problem: expectedProblem }],
      });
    }
    expect(await takeSnapshot(order)).toEqual(snapshot);
  });

  test('accepts every valid action, and offers exactly those', async () => {
    const statusCodes = await Promise.all(
      validNames.map(async (name) => [
        name,
        (await actionCases[name].sendAction(await createOrderInStatus(status, method))).status,
      ]),
    );
    expect(statusCodes).toEqual(validNames.map((name) => [name, 200]));

    const { actions } = getOrderActions(await createOrderInStatus(status, method), 'manager');
    expect(new Set(actions.filter((name) => name in actionCases))).toEqual(
      new Set(validNames.filter((name) => !VARIANT_NAMES.includes(name))),
    );
  });
});
