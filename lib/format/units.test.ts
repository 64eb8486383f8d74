import { expect, test } from 'vitest';

import { formatDistance, formatDuration, formatTemperature } from './units';

test.each([
  [0, '0 m', '0 ft'],
  [80, '80 m', '262 ft'],
  [999.6, '1 km', '0.6 mi'],
  [42_195, '42.2 km', '26.2 mi'],
])('formatDistance(%d) returns %s or %s', (distanceM, expectedMetric, expectedImperial) => {
  expect(formatDistance(distanceM, 'metric')).toBe(expectedMetric);
  expect(formatDistance(distanceM, 'imperial')).toBe(expectedImperial);
});

test.each([
  [0, '0 min'],
  [59.6, '1 h'],
  [95, '1 h 35 min'],
  [1_440, '1 d'],
  [2_879, '2 d'],
  [3_060, '2 d 3 h'],
])('formatDuration(%d) returns %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test('formatTemperature converts and never shows a negative zero', () => {
  expect(formatTemperature(-0.3, 'metric')).toBe('0°C');
  expect(formatTemperature(20, 'imperial')).toBe('68°F');
});
