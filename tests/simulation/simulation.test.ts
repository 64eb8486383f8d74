import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { runWithBuild } from './build';
import { faultProbabilities } from './faults';
import type { MutationName } from './mutations';
import { runSeed } from './runSeed';

const SEED = 1;
const options = { timeout: 600_000 };

function runSimulation(commandCount: number, mutation?: MutationName) {
  return runWithBuild(mutation, (build) => runSeed(build, SEED, commandCount));
}

/** Reads the source, because the definitions import React Native. */
function listAppCommandNames() {
  return readdirSync('store/commands').flatMap((fileName) => {
    const source = readFileSync(`store/commands/${fileName}`, 'utf8');
    return [...source.matchAll(/endpoint: \w+\.(\w+)/g)].map(([, name]) => name);
  });
}

test(`loses and doubles no command of any type under any fault, with seed ${SEED}`, options, async () => {
  const result = await runSimulation(800);

  expect(result).toMatchObject({ commandCount: 800, lostCount: 0, duplicateCount: 0, failures: [] });
  expect(result.problemCount).toBeGreaterThan(0);
  expect(Object.keys(result.savedCountsByAction).sort()).toEqual(listAppCommandNames().sort());
  expect(Object.keys(result.faultCountsByType).sort()).toEqual(Object.keys(faultProbabilities).sort());
});

test('finds doubled commands when the server has no idempotency check', options, async () => {
  expect((await runSimulation(200, 'no-idempotency')).duplicateCount).toBeGreaterThan(0);
});

test('finds lost commands when the outbox persists after sending', options, async () => {
  expect((await runSimulation(600, 'persist-after-send')).lostCount).toBeGreaterThan(0);
});
