import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { divideOrder } from './split';

const moneyArbitrary = fc.nat(1_000_000).map((cents) => (cents / 100).toFixed(2));
const lineArbitrary = fc.integer({ min: 1, max: 50 }).chain((qty) =>
  fc.record({
    qty: fc.constant(qty),
    qtyReserved: fc.nat(qty),
    movedQty: fc.nat(qty),
    unitPrice: moneyArbitrary,
  }),
);

test('a split conserves units, reservations and amountDue, and reserves for the original first', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), moneyArbitrary, (generatedLines, amountDue) => {
      const lines = generatedLines.map((line, index) => ({ ...line, id: String(index) }));
      const moves = lines.map((line) => ({ lineId: line.id, qty: line.movedQty }));
      const { kept, moved } = divideOrder({ lines, amountDue }, moves);

      expect(
        Big(kept.amountDue)
          .plus(moved.amountDue ?? 0)
          .toFixed(2),
      ).toBe(amountDue);
      for (const { id, qty, qtyReserved, movedQty } of lines) {
        const partLines = [...kept.lines, ...moved.lines].filter((line) => line.id === id);
        expect(sumBy(partLines, (line) => line.qty)).toBe(qty);
        expect(sumBy(partLines, (line) => line.qtyReserved)).toBe(qtyReserved);
        expect(partLines.every((line) => line.qty > 0 && line.qtyReserved <= line.qty)).toBe(true);
        expect(kept.lines.find((line) => line.id === id)?.qtyReserved ?? 0).toBe(
          Math.min(qtyReserved, qty - movedQty),
        );
      }
    }),
    { seed: 1 },
  );
});
