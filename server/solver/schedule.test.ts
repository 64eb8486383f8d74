import { expect, test } from 'vitest';

import { createLineMatrix, createStop, DEPOT_SHIFT } from '@/tests/helpers/routingProblems';

import { computeSchedule } from './schedule';

test('computes the arrival, wait and lateness at each stop', () => {
  const stops = [
    createStop(1, { serviceS: 60, windowStartS: 1_200 }),
    createStop(2, { serviceS: 30, windowEndS: 1_400 }),
  ];
  expect(
    computeSchedule(createLineMatrix([0, 100, 300]), { ...DEPOT_SHIFT, startS: 1_000, endS: 1_700 }, stops),
  ).toEqual({
    visits: [
      { node: 1, travelS: 100, arrivalS: 1_100, waitS: 100, latenessS: 0, departureS: 1_260 },
      { node: 2, travelS: 200, arrivalS: 1_460, waitS: 0, latenessS: 60, departureS: 1_490 },
    ],
    travelS: 600,
    waitS: 100,
    latenessS: 60,
    lateStopCount: 1,
    unreachableLegCount: 0,
    finishS: 1_790,
    overtimeS: 90,
  });
});

test('continues from the last reached node after an unreachable leg', () => {
  const schedule = computeSchedule(createLineMatrix([0, 100, Infinity]), DEPOT_SHIFT, [
    createStop(1),
    createStop(2),
  ]);
  expect(schedule).toMatchObject({ unreachableLegCount: 1, travelS: 200, finishS: 200 });
});
