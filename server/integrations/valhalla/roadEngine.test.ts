import polyline from '@mapbox/polyline';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';

import { createValhallaEngine } from './roadEngine';

// The mock's map is one road along latitude 40, with a position every 0.001 degrees of longitude.
const OFF_MAP_POSITION = { lat: 41, lng: 0 };
const DISTANT_POSITION = { lat: 50, lng: 0 };
const NO_EXIT_POSITION = { lat: 39, lng: 0.005 };

function createPositions(count) {
  return range(count).map((index) => ({ lat: 40, lng: index / 1_000 }));
}

/** 10 s per step eastwards, 20 s westwards. */
function getExpectedDurationS(stepCount) {
  return stepCount >= 0 ? 10 * stepCount : -20 * stepCount;
}

function summarizeLeg(from, to) {
  if (from.lat === NO_EXIT_POSITION.lat) return { time: null, length: null };
  const stepCount = Math.round((to.lon - from.lon) * 1_000);
  return { time: getExpectedDurationS(stepCount), length: Math.abs(stepCount) * 0.085 };
}

function createRefusal(errorCode) {
  return Response.json({ error_code: errorCode, error: 'Refused', status_code: 400 }, { status: 400 });
}

function isOffMap(location) {
  return location.lat === OFF_MAP_POSITION.lat && location.search_cutoff <= 1_000;
}

const actions = {
  locate: ({ locations }) =>
    Response.json(locations.map((location) => ({ edges: isOffMap(location) ? [] : [{}] }))),
  sources_to_targets({ sources, targets, verbose }) {
    const mapPairs = (mapPair) => sources.map((source) => targets.map((target) => mapPair(source, target)));
    if (verbose !== false) return Response.json({ sources_to_targets: mapPairs(summarizeLeg) });
    if (sources.length * targets.length > 2_500) return createRefusal(150);
    if (
      mapPairs((from, to) => Math.abs(from.lat - to.lat) > 4)
        .flat()
        .includes(true)
    )
      return createRefusal(154);
    if ([...sources, ...targets].some(isOffMap)) return createRefusal(170);
    const durations = mapPairs((from, to) => summarizeLeg(from, to).time);
    const distances = mapPairs((from, to) => summarizeLeg(from, to).length);
    return Response.json({ sources_to_targets: { durations, distances } });
  },
  route({ locations }) {
    if (locations.length > 20) return createRefusal(150);
    if (locations.some(isOffMap)) return createRefusal(171);
    const legs = locations.slice(1).map((to, index) => ({
      summary: summarizeLeg(locations[index], to),
      shape: polyline.encode(
        [locations[index], to].map(({ lat, lon }) => [lat, lon]),
        6,
      ),
    }));
    return legs.some((leg) => leg.summary.time === null)
      ? createRefusal(442)
      : Response.json({ trip: { legs } });
  },
};

async function startEngine(overrides = {}) {
  const server = await startLoopbackServer(async (request) => {
    const action = new URL(request.url).pathname.slice(1);
    return { ...actions, ...overrides }[action](await request.json());
  });
  onTestFinished(server.close);
  return createValhallaEngine({ baseUrl: server.url });
}

describe('fetchMatrix', () => {
  test('assembles an asymmetric matrix above the pair limit, in seconds and metres', async () => {
    const engine = await startEngine();
    const steps = range(120).map((index) => (index * 7) % 120);
    const positions = steps.map((step) => ({ lat: 40, lng: step / 1_000 }));
    const fractions = [];
    const matrix = await engine.fetchMatrix(positions, {
      onProgress: (fraction) => fractions.push(fraction),
    });

    const stepCounts = steps.flatMap((from) => steps.map((to) => to - from));
    expect([...matrix.durationsS]).toEqual(stepCounts.map(getExpectedDurationS));
    expect([...matrix.distancesM]).toEqual(stepCounts.map((stepCount) => 85 * Math.abs(stepCount)));
    expect(fractions).toEqual(range(1, 10).map((count) => count / 9));
  });

  test.each([
    ['off the map', OFF_MAP_POSITION, [2]],
    ['beyond the distance limit', DISTANT_POSITION, []],
  ])('isolates a position %s', async (_, position, offMapNodes) => {
    const matrix = await (await startEngine()).fetchMatrix([...createPositions(2), position]);
    expect([...matrix.durationsS]).toEqual([0, 10, Infinity, 20, 0, Infinity, Infinity, Infinity, 0]);
    expect(matrix.offMapNodes).toEqual(offMapNodes);
  });

  test('keeps a pair that is reachable in one direction only', async () => {
    const matrix = await (await startEngine()).fetchMatrix([...createPositions(1), NO_EXIT_POSITION]);
    expect([...matrix.durationsS]).toEqual([0, 50, Infinity, 0]);
  });

  test.each([
    [
      'a table of the wrong size',
      () => Response.json({ sources_to_targets: { durations: [[0]], distances: [[0]] } }),
      'invalid_reply',
    ],
    ['a refusal that no position caused', () => createRefusal(125), 'refused'],
  ])('fails on %s', async (_, handleRequest, failure) => {
    const engine = await startEngine({ sources_to_targets: handleRequest });
    await expect(engine.fetchMatrix(createPositions(2))).rejects.toMatchObject({ failure });
  });
});

describe('fetchLegs', () => {
  test.each([0, 1, 2, 20, 21, 52])('returns each leg between %i positions', async (count) => {
    const positions = createPositions(count);
    expect(await (await startEngine()).fetchLegs(positions)).toEqual(
      positions.slice(1).map((to, index) => ({ durationS: 10, distanceM: 85, path: [positions[index], to] })),
    );
  });

  test('returns null only for the legs without a road', async () => {
    const [first, second, third] = createPositions(3);
    const legs = await (
      await startEngine()
    ).fetchLegs([first, second, OFF_MAP_POSITION, third, NO_EXIT_POSITION, second, first]);
    expect(legs.map((leg) => leg && leg.durationS)).toEqual([10, null, null, 30, null, 20]);
  });
});
