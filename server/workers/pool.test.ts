import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { planFleet } from '@/server/solver/planFleet';
import { createLineMatrix, createStop, DEPOT_SHIFT } from '@/tests/helpers/routingProblems';
import { getWorkerUrl } from '@/tests/helpers/runResources';

import { createWorkerPool } from './pool';

const workerUrl = await getWorkerUrl();
const pool = createWorkerPool({ workerUrl });
afterAll(pool.close);

const problem = {
  matrix: createLineMatrix(range(200)),
  vehicles: [{ ...DEPOT_SHIFT, capacityBoxes: 150 }],
  stops: range(1, 200).map((node) => createStop(node)),
  limit: { iterationCount: 100 },
};
const longProblem = { ...problem, limit: { timeLimitMs: 20_000 } };

test('returns the same result as a direct call', async () => {
  expect(await pool.runTask('planFleet', problem)).toEqual(planFleet(problem));
});

test("rejects with the task's error", async () => {
  await expect(pool.runTask('planFleet', { ...problem, stops: [createStop(200)] })).rejects.toThrow(
    'Node 200 is outside',
  );
});

test('reports progress while a task runs, aborts it, and accepts further tasks', async () => {
  const controller = new AbortController();
  const result = pool.runTask('planFleet', longProblem, {
    signal: controller.signal,
    onProgress: (fraction) => controller.abort(fraction),
  });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(controller.signal.reason).toBeGreaterThan(0);
  expect(controller.signal.reason).toBeLessThan(1);
  expect((await pool.runTask('planFleet', problem)).unassigned).toHaveLength(49);
});

test('runs a queued task after the tasks of all threads were aborted', async () => {
  const controller = new AbortController();
  const longResults = range(4).map(() =>
    pool.runTask('planFleet', longProblem, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );
  const queuedResult = pool.runTask('planFleet', problem);
  for (const { reason } of await Promise.allSettled(longResults)) expect(reason.name).toBe('AbortError');
  expect((await queuedResult).unassigned).toHaveLength(49);
});

test('rejects a running task when the pool closes', async () => {
  const closingPool = createWorkerPool({ workerUrl });
  await expect(
    closingPool.runTask('planFleet', longProblem, { onProgress: closingPool.close }),
  ).rejects.toThrow('Terminating');
});
