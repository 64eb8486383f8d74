import { range, sumBy } from 'es-toolkit';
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
} from '@/tests/helpers/routingProblems';

import { planFleet } from './planFleet';

const UNASSIGNED_COST = 1e6;
const limit = { iterationCount: 2_000 };
const van = { ...DEPOT_SHIFT, capacityBoxes: 10 };

/** `Infinity` if the route is infeasible. */
function computeRouteCost(matrix, vehicle, stops) {
  if (stops.length === 0) return 0;
  const { travelS, waitS, unreachableCount, lateCount, boxCount, finishS } = evaluateRoute(
    matrix,
    vehicle,
    stops,
  );
  const isFeasible =
    unreachableCount + lateCount === 0 && boxCount <= vehicle.capacityBoxes && finishS <= vehicle.endS;
  return isFeasible ? travelS + waitS / 2 : Infinity;
}

function computePlanCost({ matrix, vehicles, stops }, routes) {
  const routeCost = sumBy(range(routes.length), (index) =>
    computeRouteCost(matrix, vehicles[index], routes[index]),
  );
  return routeCost + UNASSIGNED_COST * (stops.length - routes.flat().length);
}

function listInsertions(routes, stop) {
  return routes.flatMap((route, routeIndex) =>
    range(route.length + 1).map((index) => routes.with(routeIndex, route.toSpliced(index, 0, stop))),
  );
}

function findOptimalCost(problem, routes = problem.vehicles.map(() => []), stopIndex = 0) {
  if (stopIndex === problem.stops.length) return computePlanCost(problem, routes);
  const branches = [routes, ...listInsertions(routes, problem.stops[stopIndex])];
  return Math.min(...branches.map((branch) => findOptimalCost(problem, branch, stopIndex + 1)));
}

function getRouteStops({ stops }, plan) {
  return plan.routes.map((route) => getNodes(route).map((node) => stops.find((stop) => stop.node === node)));
}

test.each([false, true])(
  'returns feasible routes and accounts for each stop once (windows: %s)',
  (hasWindows) => {
    fc.assert(
      fc.property(
        generateProblem({ maxStopCount: 20, maxVehicleCount: 5, hasWindows }),
        fc.constantFrom(0, 100, 1_000, 10_000),
        fc.boolean(),
        (problem, iterationCount, isBalanced) => {
          const plan = planFleet({ ...problem, isBalanced, limit: { iterationCount } });
          const nodes = [...plan.routes.flatMap(getNodes), ...plan.unassigned.map(({ node }) => node)];
          expect(nodes.sort((first, second) => first - second)).toEqual(
            problem.stops.map(({ node }) => node),
          );
          expect(plan.routes).toHaveLength(problem.vehicles.length);
          expect(computePlanCost(problem, getRouteStops(problem, plan))).toBeLessThan(Infinity);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  },
);

test('leaves no stop unassigned that fits into a route, and repeats its plan for the same seed', () => {
  fc.assert(
    fc.property(
      generateProblem({ maxStopCount: 40, maxVehicleCount: 3, isMetric: true }),
      (generatedProblem) => {
        const problem = { ...generatedProblem, limit: { iterationCount: 200 } };
        const plan = planFleet(problem);
        const routes = getRouteStops(problem, plan);
        const insertions = problem.stops
          .filter((stop) => !routes.flat().includes(stop))
          .flatMap((stop) => listInsertions(routes, stop));
        expect(insertions.filter((candidate) => computePlanCost(problem, candidate) < Infinity)).toEqual([]);
        expect(planFleet(problem)).toEqual(plan);
      },
    ),
    { seed: 2, numRuns: 100 },
  );
});

test.each([false, true])('matches the brute-force optimum (windows: %s)', (hasWindows) => {
  fc.assert(
    fc.property(
      generateProblem({ maxStopCount: 5, maxVehicleCount: 3, isMetric: true, hasWindows }),
      (generatedProblem) => {
        // The oracle ignores service time, which otherwise influences the choice of stops to leave out.
        const problem = {
          ...generatedProblem,
          stops: generatedProblem.stops.map((stop) => ({ ...stop, serviceS: 10 })),
        };
        const plan = planFleet({ ...problem, limit: { iterationCount: 6_000 } });
        expect(computePlanCost(problem, getRouteStops(problem, plan))).toBe(findOptimalCost(problem));
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});

test.each([
  ['unreachable', { offsetS: Infinity }],
  ['exceeds_capacity', { stop: { boxCount: 11 } }],
  ['window_impossible', { stop: { windowEndS: 199 } }],
  ['window_impossible', { stop: { windowStartS: 500, windowEndS: 400 } }],
  ['outside_shift', { vehicle: { endS: 399 } }],
  ['no_capacity_left', { stop: { boxCount: 10 } }],
  ['no_time_left', { vehicle: { endS: 400 } }],
])('reports %s for %j', (reason, { offsetS = 200, stop, vehicle }) => {
  const plan = planFleet({
    matrix: createLineMatrix([0, -100, offsetS]),
    vehicles: [{ ...van, ...vehicle }],
    stops: [createStop(1), createStop(2, stop)],
    limit,
  });
  expect(plan.routes.map(getNodes)).toEqual([[1]]);
  expect(plan.unassigned).toEqual([{ node: 2, reason }]);
});

test('accepts a problem without vehicles or without stops', () => {
  const matrix = createLineMatrix([0, 100]);
  expect(planFleet({ matrix, vehicles: [], stops: [createStop(1)], limit })).toEqual({
    routes: [],
    unassigned: [{ node: 1, reason: 'no_capacity_left' }],
  });
  expect(planFleet({ matrix, vehicles: [van], stops: [], limit })).toMatchObject({
    routes: [{ visits: [], travelS: 0 }],
    unassigned: [],
  });
});

test('fills vehicles of different sizes exactly with stops at one position', () => {
  const stops = [2, 2, 3, 4, 5, 6, 7].map((boxCount, index) => createStop(index + 1, { boxCount }));
  const vehicles = [7, 9, 13].map((capacityBoxes) => ({ ...van, capacityBoxes }));
  const problem = { matrix: createLineMatrix([0, ...stops.map(() => 100)]), vehicles, stops, limit };
  const loads = getRouteStops(problem, planFleet(problem)).map((route) =>
    sumBy(route, (stop) => stop.boxCount),
  );
  expect(loads).toEqual([7, 9, 13]);
});

test('serves other stops instead of waiting for a late window', () => {
  const stops = [
    createStop(1, { windowStartS: 20_000 }),
    createStop(2, { serviceS: 300 }),
    createStop(3, { serviceS: 300 }),
  ];
  const plan = planFleet({ matrix: createLineMatrix([0, 300, 200, 100]), vehicles: [van], stops, limit });
  expect(plan.routes.map(getNodes)).toEqual([[3, 2, 1]]);
});

test.each([
  [false, [1, 3, 2]],
  [true, [1, 2, 3]],
])('with isWaitingFree %s, orders the stops %j', (isWaitingFree, nodes) => {
  const matrix = createMatrix(4, (from, to) => (to === (from + 1) % 4 ? 100 : 110));
  const stops = [
    createStop(1, { windowEndS: 100 }),
    createStop(2, { windowStartS: 5_000 }),
    createStop(3, { serviceS: 600 }),
  ];
  expect(planFleet({ matrix, vehicles: [van], stops, limit, isWaitingFree }).routes.map(getNodes)).toEqual([
    nodes,
  ]);
});

test.each([
  ['equal vehicles', [{}, {}, {}], [8, 8, 8]],
  ['a shift of half the length', [{}, { endS: 15_000 }], [16, 8]],
  ['a vehicle too small for its share', [{}, { capacityBoxes: 4 }], [20, 4]],
])('isBalanced shares the stops between %s', (_description, overrides, expectedStopCounts) => {
  const plan = planFleet({
    matrix: createLineMatrix(range(25).map((node) => node * 20)),
    vehicles: overrides.map((override) => ({ ...van, capacityBoxes: 30, endS: 30_000, ...override })),
    stops: range(1, 25).map((node) => createStop(node)),
    isBalanced: true,
    limit,
  });
  expect(plan.routes.map((route) => route.visits.length)).toEqual(expectedStopCounts);
});
