import { expect, test } from 'vitest';

import { estimateMatrix, estimateTravel } from './estimates';

const settings = { detourFactor: 1.5, speedKmh: 36 };
const origin = { lat: 0, lng: 0 };
// 0.01 degrees of the equator are 1,113.2 m.
const destination = { lat: 0, lng: 0.01 };

test('multiplies the great-circle distance by the detour factor and divides by the speed', () => {
  expect(estimateTravel(origin, destination, settings)).toEqual({ distanceM: 1_670, durationS: 167 });
});

test('builds a symmetric matrix in which duplicate positions are 0 apart', () => {
  const matrix = estimateMatrix([origin, destination, origin], settings);
  expect([...matrix.durationsS]).toEqual([0, 167, 0, 167, 0, 167, 0, 167, 0]);
  expect([...matrix.distancesM]).toEqual([0, 1_670, 0, 1_670, 0, 1_670, 0, 1_670, 0]);
});

test('takes the short way across the antimeridian', () => {
  expect(estimateTravel({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }, settings).distanceM).toBe(1_670);
});
