import { expect, test } from 'vitest';

import { periodPresets, sampleDates } from './periods';

test.each([
  ['last_7_days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['last_month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last_month', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['this_year', '2027-01-01', '2027-01-01', '2027-01-01'],
  ['last_year', '2027-06-15', '2026-01-01', '2026-12-31'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(periodPresets[preset](today)).toEqual({ from, to });
});

test('sampleDates spaces dates evenly back from the last day', () => {
  expect(sampleDates({ from: '2026-03-01', to: '2026-03-10' }, 3)).toEqual([
    '2026-03-02',
    '2026-03-06',
    '2026-03-10',
  ]);
  expect(sampleDates({ from: '2026-03-01', to: '2026-03-01' }, 3)).toEqual(['2026-03-01']);
  expect(sampleDates({ from: '2026-03-02', to: '2026-03-01' }, 3)).toEqual([]);
});
