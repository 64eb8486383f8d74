import { expect, test } from 'vitest';

import { getBulkOrderActions, getOrderActions } from './actions';
import { fulfillmentMethodSchema } from './schemas';
import { orderStatusSchema } from './transitions';

const variantsByStatus = {
  new: [{}, { needsReview: true, lines: [{ productId: null, qty: 1, qtyReserved: 0 }] }],
  confirmed: [{}, { isBackordered: true, lines: [{ productId: 'product', qty: 2, qtyReserved: 1 }] }],
  packed: [{}, { labelStatus: 'failed' }],
  labelled: [{ labelStatus: 'ready' }],
  dispatched: [{ labelStatus: 'ready' }],
  out_for_delivery: [{ labelStatus: 'ready', fulfillmentMethod: 'own_delivery', openRouteId: 'route' }],
};

function createOrderState(fields) {
  return {
    number: 'SO-1001',
    fulfillmentMethod: 'own_delivery',
    labelStatus: 'none',
    needsReview: false,
    isBackordered: false,
    openRouteId: null,
    lines: [{ productId: 'product', qty: 2, qtyReserved: 2 }],
    ...fields,
  };
}

const orderStates = orderStatusSchema.options.flatMap((status) =>
  fulfillmentMethodSchema.options.flatMap((fulfillmentMethod) =>
    (variantsByStatus[status] ?? [{}]).map((variant) =>
      createOrderState({ status, fulfillmentMethod, ...variant }),
    ),
  ),
);

test('every status offers a manager a next step that advances the order', () => {
  const nextActionsByStatus = {};
  for (const order of orderStates) {
    (nextActionsByStatus[order.status] ??= new Set()).add(getOrderActions(order, 'manager').nextAction);
  }
  expect(nextActionsByStatus).toEqual({
    new: new Set(['confirm', 'map_skus']),
    confirmed: new Set(['pack', 'split']),
    packed: new Set(['request_label', 'attach_label']),
    labelled: new Set(['dispatch']),
    dispatched: new Set(['plan_route', 'deliver']),
    out_for_delivery: new Set(['view_route']),
    delivered: new Set(['start_return']),
    cancelled: new Set(['copy']),
    returned: new Set(['copy']),
  });
});

test('an order that waits for stock or for the label job can still be changed or cancelled', () => {
  const lines = [{ productId: 'product', qty: 1, qtyReserved: 0 }];
  expect(
    getOrderActions(createOrderState({ status: 'confirmed', isBackordered: true, lines }), 'office'),
  ).toEqual({
    nextAction: null,
    actions: ['edit', 'copy', 'cancel'],
  });
  expect(
    getOrderActions(createOrderState({ status: 'packed', labelStatus: 'pending' }), 'warehouse'),
  ).toEqual({
    nextAction: null,
    actions: ['print_box_marks', 'print_packing_slip', 'unpack'],
  });
});

test.each([
  { status: 'new' },
  { status: 'confirmed' },
  { status: 'confirmed', isBackordered: true },
  { status: 'labelled', labelStatus: 'ready' },
])('an order that needs review has no next step: %j', (fields) => {
  const order = createOrderState({ ...fields, needsReview: true });
  expect(getOrderActions(order, 'manager').nextAction).toBeNull();
});

test.each([
  ['driver', []],
  [
    'warehouse',
    [
      'attach_label',
      'dispatch',
      'pack',
      'print_box_marks',
      'print_label',
      'print_packing_slip',
      'replace_label',
      'request_label',
      'restock',
      'scan_to_pack',
      'split',
      'start_return',
      'unpack',
    ],
  ],
])('role %s is offered only its own actions', (role, expectedActions) => {
  const actions = orderStates.flatMap((order) => getOrderActions(order, role).actions);
  expect(new Set(actions)).toEqual(new Set(expectedActions));
});

test('the bulk actions of an order are among its single actions', () => {
  for (const order of orderStates) {
    expect(getOrderActions(order, 'office').actions).toEqual(
      expect.arrayContaining(getBulkOrderActions(order, 'office')),
    );
  }
});
