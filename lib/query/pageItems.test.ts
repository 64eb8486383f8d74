import { identity } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { createPageFlattener } from './pageItems';

const [firstPage, secondPage, changedPage] = ['ab', 'bc', 'ca'].map((keys) => ({
  items: [...keys],
  nextCursor: null,
}));

it('reads only an appended page, and omits its repeated items', () => {
  const flattenPages = createPageFlattener();
  const firstItems = flattenPages([firstPage], identity);
  const getItemKey = vi.fn(identity);
  expect(flattenPages([firstPage, secondPage], getItemKey)).toEqual(['a', 'b', 'c']);
  expect(getItemKey).not.toHaveBeenCalledWith('a');
  expect(firstItems).toEqual(['a', 'b']);
});

it('returns the same array for the same pages', () => {
  const flattenPages = createPageFlattener();
  expect(flattenPages([firstPage], identity)).toBe(flattenPages([firstPage], identity));
});

it('starts again when a page is replaced or removed', () => {
  const flattenPages = createPageFlattener();
  flattenPages([firstPage, secondPage], identity);
  expect(flattenPages([changedPage, secondPage], identity)).toEqual(['c', 'a', 'b']);
  expect(flattenPages([changedPage], identity)).toEqual(['c', 'a']);
  expect(flattenPages([], identity)).toEqual([]);
});
