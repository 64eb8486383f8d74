import { expect, test } from 'vitest';

import { createTimeBars, getBarInterval } from './timeBars';

const days = ['2026-01-01', '2026-01-04', '2026-01-05', '2026-02-10'].map((date) => ({ date, count: 2 }));

test('weeks start on Monday, the first is labelled with the first day, and empty ones are kept', () => {
  const bars = createTimeBars({ from: '2026-01-01', to: '2026-02-10' }, days, [(day) => day.count]);
  expect(bars.map(({ label, values }) => `${label}: ${values}`)).toEqual([
    '1 Jan: 4',
    '5 Jan: 2',
    '12 Jan: 0',
    '19 Jan: 0',
    '26 Jan: 0',
    '2 Feb: 0',
    '9 Feb: 2',
  ]);
});

test.each([
  ['2026-01-31', 'day', 31],
  ['2026-07-01', 'week', 27],
  ['2028-01-01', 'month', 25],
])('a period that ends on %s has one uniquely labelled bar per %s', (to, interval, barCount) => {
  const period = { from: '2026-01-01', to };
  expect(getBarInterval(period)).toBe(interval);
  expect(new Set(createTimeBars(period, [], []).map((bar) => bar.label)).size).toBe(barCount);
});
