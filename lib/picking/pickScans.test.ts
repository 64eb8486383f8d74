import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyPickEntries, releaseOrders } from '@/domain/picking/changes';
import { derivePickList } from '@/domain/picking/pickList';

import { getRemainingLines, resolvePickScan } from './pickScans';

const OCCURRED_AT = '2027-01-08T10:00:00.000Z';

/** Each value holds the quantities of totes 1 and 2. */
function createList(quantitiesByProductId: Record<string, number[]>) {
  const orders = [1, 2].map((toteNumber) => ({ orderId: `order${toteNumber}`, toteNumber }));
  const lines = Object.entries(quantitiesByProductId).map(([productId, quantities]) => ({
    productId,
    product: { id: productId, name: productId },
    items: quantities.map((qty, index) => ({
      ...orders[index],
      productId,
      qty,
      qtyPicked: 0,
      shortAt: null,
    })),
  }));
  return derivePickList({ orders, lines });
}

function applyEntries(list, entries) {
  return applyPickEntries(
    list,
    entries.map((entry) => ({ ...entry, occurredAt: OCCURRED_AT })),
  );
}

function scanProduct(list, id: string, qty = 1) {
  return resolvePickScan(list, { product: { id }, qty });
}

test.each([
  [1, 'Put 1 in tote 1'],
  [6, 'Put 6 in tote 2'],
  [8, 'Put 2 in tote 1, 6 in tote 2'],
])('a pack of %i gives "%s"', (packQty, title) => {
  expect(scanProduct(createList({ mug: [2, 7] }), 'mug', packQty).result).toMatchObject({
    outcome: 'match',
    title,
  });
});

test('a wrong item and a pack that exceeds the line are refused', () => {
  const list = createList({ mug: [2, 7] });
  const expectedRefusal = { result: { outcome: 'mismatch' }, entries: [] };
  expect(resolvePickScan(list, null)).toMatchObject(expectedRefusal);
  expect(scanProduct(list, 'mug', 10)).toMatchObject(expectedRefusal);
});

test('a unit that was reported missing is accepted, unless its order has left the list', () => {
  const entry = { orderId: 'order1', productId: 'mug', qtyDelta: 0, isShort: true };
  const list = applyEntries(createList({ mug: [1] }), [entry]);
  expect(list.orders[0].status).toBe('short');
  expect(applyEntries(list, scanProduct(list, 'mug').entries).orders[0].status).toBe('picked');

  const releasedList = releaseOrders(list, new Map([['order1', 'cancelled']]), OCCURRED_AT);
  expect(scanProduct(releasedList, 'mug').entries).toEqual([]);
});

test('the walk continues after a finished line, and returns to skipped lines last', () => {
  const list = createList({ mug: [1], jug: [0], pot: [1] });
  expect(getRemainingLines(list, 'jug').map((line) => line.productId)).toEqual(['pot', 'mug']);
});

test('queued entries give the same list in one pass as when the server applies each', () => {
  const entryArbitrary = fc.record({
    orderId: fc.constantFrom('order1', 'order2'),
    productId: fc.constantFrom('mug', 'jug'),
    qtyDelta: fc.integer({ min: -2, max: 2 }),
    isShort: fc.constantFrom(undefined, true, false),
  });
  const list = createList({ mug: [1, 2], jug: [2, 3] });
  fc.assert(
    fc.property(fc.array(entryArbitrary, { minLength: 30, maxLength: 30 }), (entries) => {
      const expectedList = entries.reduce((current, entry) => applyEntries(current, [entry]), list);
      expect(applyEntries(list, entries)).toEqual(expectedList);
    }),
    { seed: 1 },
  );
});

test('a pick keeps the identity of the lines and orders that it does not change', () => {
  const list = createList({ mug: [1], jug: [0, 2] });
  const pickedList = applyEntries(list, scanProduct(list, 'mug').entries);
  expect(pickedList.lines[0]).toMatchObject({ qtyPicked: 1, items: [{ qtyToPick: 0 }] });
  expect(pickedList.orders[0].status).toBe('picked');
  expect(pickedList.lines[1]).toBe(list.lines[1]);
  expect(pickedList.orders[1]).toBe(list.orders[1]);
  expect(list).toEqual(createList({ mug: [1], jug: [0, 2] }));
});
