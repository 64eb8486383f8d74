import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createSlotAssigner } from './rowSlots';

const keys = range(100).map((index) => `row-${index}`);

/** Returns a function that scrolls a list, which was at rest on rows 10 to 13, to four rows from `startIndex`. */
function setUpList() {
  const assignSlots = createSlotAssigner();
  function scrollToIndex(startIndex, state = {}) {
    const rows = range(startIndex, startIndex + 4).map((index) => ({ key: keys[index], index }));
    const slots = assignSlots(rows, { keys, isScrolling: true, ...state });
    return { ids: slots.map((slot) => slot.id), indexes: slots.map((slot) => slot.index) };
  }
  scrollToIndex(10, { isScrolling: false });
  return scrollToIndex;
}

it('keeps list order during a short scroll in either direction', () => {
  const scrollToIndex = setUpList();
  expect(scrollToIndex(11)).toEqual({ ids: [2, 3, 4, 5], indexes: [11, 12, 13, 14] });
  expect(scrollToIndex(9)).toEqual({ ids: [6, 7, 2, 3], indexes: [9, 10, 11, 12] });
});

it('recycles slots without moving them during a long scroll, and restores list order at rest', () => {
  const scrollToIndex = setUpList();
  expect(scrollToIndex(20)).toEqual({ ids: [1, 2, 3, 4], indexes: [20, 21, 22, 23] });
  expect(scrollToIndex(21)).toEqual({ ids: [1, 2, 3, 4], indexes: [24, 21, 22, 23] });
  expect(scrollToIndex(21, { isScrolling: false })).toEqual({ ids: [2, 3, 4, 1], indexes: [21, 22, 23, 24] });
});

it('does not recycle the slot of the focused row', () => {
  expect(setUpList()(20, { focusedKey: 'row-11' }).ids).toEqual([1, 3, 4, 5]);
});
