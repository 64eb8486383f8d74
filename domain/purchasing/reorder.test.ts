import fc from 'fast-check';
import { expect, test } from 'vitest';

import { suggestReorder } from './reorder';

const outlookArbitrary = fc.record({
  available: fc.integer({ min: -20, max: 60 }),
  reorderPoint: fc.nat(30),
  qtyBackordered: fc.nat(10),
  qtySold: fc.nat(100),
  qtyIncoming: fc.nat(30),
});

test('a suggestion has a reason, covers the backorders and is not repeated once ordered', () => {
  const property = fc.property(outlookArbitrary, (outlook) => {
    const suggestion = suggestReorder(outlook);
    const qtyIncoming = outlook.qtyIncoming + (suggestion?.qtySuggested ?? 0);
    expect(suggestion?.reasons).not.toEqual([]);
    expect(suggestion?.qtySuggested ?? 1).toBeGreaterThan(0);
    expect(outlook.available + qtyIncoming).toBeGreaterThanOrEqual(outlook.qtyBackordered);
    expect(suggestReorder({ ...outlook, qtyIncoming })).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
