import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createLineMatrix,
  createMatrix,
  createStop,
  DEPOT_SHIFT,
  evaluateRoute,
  generateProblem,
  getNodes,
  listPermutations,
} from '@/tests/helpers/routingProblems';

import { solveRoute } from './solveRoute';

const limit = { iterationCount: 3_000 };

function computeCost(matrix, shift, stops) {
  const { unreachableCount, lateCount, finishS, travelS, waitS, latenessS } = evaluateRoute(
    matrix,
    shift,
    stops,
  );
  const overtimeS = Math.max(0, finishS - shift.endS);
  return 1e12 * unreachableCount + 1e10 * lateCount + 1e6 * overtimeS + travelS + (waitS + latenessS) / 2;
}

function optimiseStops({ matrix, vehicles: [shift], stops, seed }, iterationCount) {
  const nodes = getNodes(solveRoute({ matrix, shift, stops, seed, limit: { iterationCount } }));
  return nodes.map((node) => stops.find((stop) => stop.node === node));
}

test.each([false, true])('keeps every stop and never worsens the given order (windows: %s)', (hasWindows) => {
  fc.assert(
    fc.property(generateProblem({ maxStopCount: 25, hasWindows }), fc.nat(100), (problem, iterationCount) => {
      const {
        matrix,
        vehicles: [shift],
      } = problem;
      for (const stops of [problem.stops, optimiseStops(problem, 500)]) {
        const optimisedStops = optimiseStops({ ...problem, stops }, iterationCount);
        expect(optimisedStops.toSorted((first, second) => first.node - second.node)).toEqual(problem.stops);
        expect(computeCost(matrix, shift, optimisedStops)).toBeLessThanOrEqual(
          computeCost(matrix, shift, stops),
        );
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([false, true])('matches the brute-force optimum (windows: %s)', (hasWindows) => {
  fc.assert(
    fc.property(generateProblem({ maxStopCount: 6, hasWindows, isMetric: hasWindows }), (problem) => {
      const {
        matrix,
        vehicles: [shift],
        stops,
      } = problem;
      matrix.durationsS = matrix.durationsS.map((durationS) => Math.min(durationS, 500));
      const costs = listPermutations(stops).map((order) => computeCost(matrix, shift, order));
      expect(computeCost(matrix, shift, optimiseStops(problem, 5_000))).toBe(Math.min(...costs));
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('finds the shortest tour of a 12 by 12 grid, and repeats it for the same seed', () => {
  const matrix = createMatrix(144, (from, to) =>
    Math.round(100 * Math.hypot((from % 12) - (to % 12), Math.floor(from / 12) - Math.floor(to / 12))),
  );
  const problem = {
    matrix,
    shift: DEPOT_SHIFT,
    stops: range(1, 144).map((index) => createStop((index * 55) % 144)),
    limit,
    seed: 3,
  };
  const schedule = solveRoute(problem);
  expect(schedule.travelS).toBe(14_400);
  expect(solveRoute(problem)).toEqual(schedule);
});

test('continues from the last visited stop to the depot', () => {
  const matrix = createLineMatrix([0, 10, 20, 30, 40]);
  const stops = [2, 1, 3].map((node) => createStop(node));
  expect(getNodes(solveRoute({ matrix, shift: { ...DEPOT_SHIFT, startNode: 4 }, stops, limit }))).toEqual([
    3, 2, 1,
  ]);
});

test.each([[[]], [[2]], [[3, 1, 4, 2]]])('keeps the order %j of stops at one position', (nodes) => {
  const matrix = createLineMatrix([0, 50, 50, 50, 50]);
  const stops = nodes.map((node) => createStop(node));
  expect(getNodes(solveRoute({ matrix, shift: DEPOT_SHIFT, stops, limit }))).toEqual(nodes);
});

test('serves other stops instead of waiting for a late window', () => {
  const matrix = createLineMatrix([0, 300, 200, 100]);
  const stops = [
    createStop(1, { windowStartS: 20_000 }),
    createStop(2, { serviceS: 300 }),
    createStop(3, { serviceS: 300 }),
  ];
  expect(getNodes(solveRoute({ matrix, shift: DEPOT_SHIFT, stops, limit }))).toEqual([3, 2, 1]);
});

test('keeps a stop with an impossible window without making another stop late', () => {
  const matrix = createLineMatrix([0, -100, 100]);
  const stops = [createStop(1, { windowEndS: 50 }), createStop(2, { windowEndS: 100 })];
  const { visits } = solveRoute({ matrix, shift: DEPOT_SHIFT, stops, limit });
  expect(visits).toMatchObject([
    { node: 2, latenessS: 0 },
    { node: 1, latenessS: 250 },
  ]);
});

test('counts the drive past an unreachable stop', () => {
  const matrix = createLineMatrix([0, 100, 200, 300, Infinity]);
  const stops = [3, 4, 1, 2].map((node) => createStop(node));
  expect(solveRoute({ matrix, shift: DEPOT_SHIFT, stops, limit })).toMatchObject({
    travelS: 600,
    unreachableLegCount: 1,
  });
});

test.each([
  [{ stops: [createStop(2)] }, 'Node 2 is outside'],
  [{ stops: [createStop(1), createStop(1)] }, 'Each stop needs a node'],
  [{ stops: [createStop(0)] }, 'Each stop needs a node'],
  [{ stops: [createStop(1, { windowEndS: NaN })] }, 'is NaN'],
  [{ matrix: createLineMatrix([0, NaN]) }, 'negative value or NaN'],
  [{ matrix: { nodeCount: 2, durationsS: new Float32Array(3) } }, 'expected 4'],
  [{ limit: { timeLimitMs: Infinity } }, 'limit must be finite'],
])('rejects invalid input %#', (overrides, message) => {
  const problem = { matrix: createLineMatrix([0, 1]), shift: DEPOT_SHIFT, stops: [], limit, ...overrides };
  expect(() => solveRoute(problem)).toThrow(message);
});
