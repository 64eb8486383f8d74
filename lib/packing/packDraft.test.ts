import { expect, test } from 'vitest';

import {
  addUnits,
  createPackDraft,
  distributeUnits,
  getDraftContents,
  getPackLines,
  isPackComplete,
  restorePackDraft,
  selectEmptyBox,
  setQuantities,
  undoAddition,
} from './packDraft';

const MUG = { productId: 'mug', sku: 'MUG', name: 'Mug' };
const JUG = { productId: 'jug', sku: 'JUG', name: 'Jug' };
const order = {
  events: [],
  lines: [
    { ...MUG, qty: 2 },
    { ...JUG, qty: 1 },
    { ...MUG, qty: 1 },
  ],
};
const firstBoxDraft = addUnits(addUnits(createPackDraft(order), MUG, 1), JUG, 1);
const completeDraft = addUnits(selectEmptyBox(firstBoxDraft), MUG, 2);

function getQuantitiesBySku(draft) {
  return getDraftContents(draft).map((items) => Object.fromEntries(items.map(({ sku, qty }) => [sku, qty])));
}

test('a draft is complete when the boxes hold the sum of the lines of each product', () => {
  expect(isPackComplete(getPackLines(order, firstBoxDraft))).toBe(false);
  expect(isPackComplete(getPackLines(order, completeDraft))).toBe(true);
  expect(getQuantitiesBySku(completeDraft)).toEqual([{ MUG: 1, JUG: 1 }, { MUG: 2 }]);
});

test('an empty box is selected again instead of appending another', () => {
  const draft = selectEmptyBox({ ...selectEmptyBox(firstBoxDraft), boxIndex: 0 });
  expect(draft).toMatchObject({ boxCount: 2, boxIndex: 1 });
});

test('undo takes the units from the box that received them', () => {
  expect(getQuantitiesBySku(undoAddition({ ...completeDraft, boxIndex: 0 }))).toEqual([
    { MUG: 1, JUG: 1 },
    {},
  ]);
});

test('undo skips the additions of a product whose quantities were replaced', () => {
  const draft = undoAddition(undoAddition(setQuantities(completeDraft, MUG, [0, 0, 3])));
  expect(getQuantitiesBySku(draft)).toEqual([{}, {}, { MUG: 3 }]);
});

test('a packed product that was removed from the order is listed until it is taken out', () => {
  const editedOrder = { lines: [{ ...MUG, qty: 3 }] };
  const lines = getPackLines(editedOrder, completeDraft);
  expect(lines[0]).toMatchObject({ name: 'Jug', qtyOrdered: 0, qtyPacked: 1 });
  expect(isPackComplete(lines)).toBe(false);
  expect(getPackLines(editedOrder, setQuantities(completeDraft, JUG, [0, 0]))).toMatchObject([
    { name: 'Mug', qtyPacked: 3 },
  ]);
});

test.each([
  [[1, 0], 1, 2, [1, 2]],
  [[3, 0], 1, 1, [2, 1]],
  [[1, 2, 0], 2, 2, [0, 1, 2]],
  [[3, 2], 1, 1, [3, 1]],
  [[2, 0], 1, 9, [0, 9]],
])('of 3 ordered, %j with index %i set to %i becomes %j', (quantities, boxIndex, qty, expectedQuantities) => {
  expect(distributeUnits(quantities, boxIndex, qty, 3)).toEqual(expectedQuantities);
});

test('a packed order is restored with its scanned contents only', () => {
  const packedOrder = { ...order, events: [{ type: 'pack' }] };
  const boxes = getDraftContents(completeDraft).map((items) => ({ items }));
  const draft = restorePackDraft({ ...packedOrder, boxes });
  expect(draft).toMatchObject({ packingCount: 1, isSubmitted: false });
  expect(getQuantitiesBySku(draft)).toEqual(getQuantitiesBySku(completeDraft));
  expect(getQuantitiesBySku(restorePackDraft({ ...packedOrder, boxes: [{ items: [] }] }))).toEqual([{}]);
});
