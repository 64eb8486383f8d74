import { range } from 'es-toolkit';
import fc from 'fast-check';

export const DEPOT_SHIFT = { startNode: 0, endNode: 0, startS: 0, endS: Infinity };

export function createMatrix(nodeCount, getDurationS) {
  const durationsS = range(nodeCount).flatMap((from) =>
    range(nodeCount).map((to) => (from === to ? 0 : getDurationS(from, to))),
  );
  return { nodeCount, durationsS: Float32Array.from(durationsS) };
}

/** Node `i` is `offsetsS[i]` seconds along one straight road. */
export function createLineMatrix(offsetsS) {
  return createMatrix(offsetsS.length, (from, to) => Math.abs(offsetsS[from] - offsetsS[to]));
}

export function createStop(node, overrides = {}) {
  return { node, boxCount: 1, serviceS: 0, windowStartS: 0, windowEndS: Infinity, ...overrides };
}

export function getNodes(schedule) {
  return schedule.visits.map((visit) => visit.node);
}

export function listPermutations(items) {
  if (items.length < 2) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

/** The test oracle: evaluates a route without the solver's code. */
export function evaluateRoute({ nodeCount, durationsS }, shift, stops) {
  const result = {
    travelS: 0,
    waitS: 0,
    latenessS: 0,
    lateCount: 0,
    unreachableCount: 0,
    boxCount: 0,
    finishS: shift.startS,
  };
  let previousNode = shift.startNode;
  for (const stop of [...stops, createStop(shift.endNode, { boxCount: 0 })]) {
    const durationS = durationsS[previousNode * nodeCount + stop.node];
    const travelS = Number.isFinite(durationS) ? durationS : 0;
    const serviceStartS = Math.max(result.finishS + travelS, stop.windowStartS);
    result.unreachableCount += Number(durationS === Infinity);
    result.travelS += travelS;
    result.waitS += serviceStartS - result.finishS - travelS;
    result.latenessS += Math.max(0, serviceStartS - stop.windowEndS);
    result.lateCount += Number(serviceStartS > stop.windowEndS);
    result.boxCount += stop.boxCount;
    result.finishS = serviceStartS + stop.serviceS;
    if (Number.isFinite(durationS)) previousNode = stop.node;
  }
  return result;
}

function generateList(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

/** Grid distances, optionally slower eastwards. They satisfy the triangle inequality. */
function generateMetricMatrix(nodeCount) {
  return fc
    .tuple(generateList(fc.tuple(fc.nat(60), fc.nat(60)), nodeCount), fc.boolean())
    .map(([points, isAsymmetric]) =>
      createMatrix(nodeCount, (from, to) => {
        const [deltaX, deltaY] = [0, 1].map((axis) => points[to][axis] - points[from][axis]);
        return Math.abs(deltaX) + Math.abs(deltaY) + (isAsymmetric && deltaX > 0 ? 7 : 0);
      }),
    );
}

/** Unrelated durations, a fifth of them unreachable. */
function generateArbitraryMatrix(nodeCount) {
  return fc
    .tuple(generateList(fc.option(fc.nat(120), { nil: Infinity, freq: 5 }), nodeCount ** 2), fc.boolean())
    .map(([cells, isSymmetric]) =>
      createMatrix(
        nodeCount,
        (from, to) => cells[isSymmetric && from > to ? to * nodeCount + from : from * nodeCount + to],
      ),
    );
}

/** Node 0 is the depot, node 1 an alternative start, and the stops follow. */
export function generateProblem({ maxStopCount, maxVehicleCount = 1, isMetric = false, hasWindows = true }) {
  const generateBound = (min, max) => fc.option(fc.integer({ min, max }), { nil: Infinity, freq: 3 });
  const stop = fc
    .tuple(fc.nat(6), fc.nat(20), fc.nat(300), generateBound(-10, 200))
    .map(([boxCount, serviceS, windowStartS, widthS]) => ({
      boxCount,
      serviceS,
      ...(hasWindows && { windowStartS, windowEndS: windowStartS + widthS }),
    }));
  const vehicle = fc.record({
    startNode: fc.nat(1),
    endNode: fc.constant(0),
    startS: fc.nat(50),
    endS: generateBound(100, 800),
    capacityBoxes: generateBound(1, 25),
  });
  return fc.nat(maxStopCount).chain((stopCount) =>
    fc.record({
      matrix: isMetric
        ? generateMetricMatrix(stopCount + 2)
        : fc.oneof(generateMetricMatrix(stopCount + 2), generateArbitraryMatrix(stopCount + 2)),
      stops: generateList(stop, stopCount).map((stops) =>
        stops.map((fields, index) => createStop(index + 2, fields)),
      ),
      vehicles: fc
        .tuple(fc.array(vehicle, { minLength: 1, maxLength: maxVehicleCount }), fc.boolean())
        .map(([vehicles, isUniform]) => (isUniform ? vehicles.map(() => vehicles[0]) : vehicles)),
      seed: fc.nat(),
    }),
  );
}
