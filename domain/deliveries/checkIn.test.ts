import { expect, test } from 'vitest';

import { offsetPosition } from '@/tests/helpers/deliveries';

import { evaluateCheckIn } from './checkIn';

const stop = { lat: 0, lng: 0 };

test.each([
  [0, undefined, null],
  [150, 100, null],
  [151, 5, 'distance_exceeded'],
  [10, 100.1, 'low_accuracy'],
  [400, 500, 'low_accuracy'],
])('a fix %d m away with accuracy %s has flag %s', (distanceM, accuracyM, flag) => {
  expect(evaluateCheckIn(stop, { ...offsetPosition(stop, distanceM), accuracyM })).toMatchObject({
    distanceM,
    flag,
  });
});

test('the distance is measured across the antimeridian', () => {
  expect(evaluateCheckIn({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }).distanceM).toBe(111);
});
