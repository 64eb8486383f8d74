import { expect, test } from 'vitest';

import { createTotes, findNextTote } from './totes';

function createListOrders(statuses: string[]) {
  return statuses.map((status, index) => ({ orderId: String(index + 1), toteNumber: index + 1, status }));
}

test.each([
  [['picked', 'picked', 'short', 'picking', 'picked'], 5],
  [['picked', 'picked', 'on_hold', 'picking'], 1],
  [['packed', 'picking', 'picking'], 3],
  [['packed', 'picked', 'short', 'cancelled', 'removed'], undefined],
])('with the statuses %j, tote 2 is followed by %s', (statuses, expectedToteNumber) => {
  expect(findNextTote(createTotes(createListOrders(statuses), []), '2')?.toteNumber).toBe(expectedToteNumber);
});

test.each([
  ['picked', { status: 'labelled' }, 'packed'],
  ['picked', { status: 'cancelled' }, 'cancelled'],
  ['picked', { status: 'confirmed', needsReview: true }, 'on_hold'],
  ['packed', { status: 'confirmed' }, 'picked'],
  ['removed', { status: 'confirmed' }, 'removed'],
])('a %s tote whose order is %j becomes %s', (listStatus, order, expectedStatus) => {
  expect(createTotes(createListOrders([listStatus]), [{ id: '1', ...order }])[0].status).toBe(expectedStatus);
});
