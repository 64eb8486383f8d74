import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';
import { z } from 'zod';

import { runWithBuild } from './build';
import { mutations, type MutationName } from './mutations';
import { runSeed } from './runSeed';

const MAX_PRINTED_FAILURE_COUNT = 20;

const optionsSchema = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  seeds: z.coerce.number().int().min(1).default(1),
  commands: z.coerce.number().int().min(1).default(2_000),
  mutation: z.enum(Object.keys(mutations) as MutationName[]).optional(),
});

const { values } = parseArgs({
  options: Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }])),
});
const { data: options, error } = optionsSchema.safeParse(values);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(2);
}

function reportFailure(seed: number, commandCount: number, failures: unknown[]) {
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) console.log(failure);
  console.log(`FAILED with --seed ${seed} --commands ${commandCount}: failureCount ${failures.length}`);
  process.exitCode = 1;
}

const totals = { commandCount: 0, faultCount: 0, lostCount: 0, duplicateCount: 0 };
await runWithBuild(options.mutation, async (build) => {
  for (const seedIndex of range(options.seeds)) {
    const seed = options.seed + seedIndex;
    const commandCount = Math.floor((options.commands + seedIndex) / options.seeds);
    try {
      const { failures, ...result } = await runSeed(build, seed, commandCount);
      console.log(JSON.stringify({ seed, ...result }));
      for (const name of Object.keys(totals)) totals[name] += result[name];
      if (failures.length > 0) reportFailure(seed, commandCount, failures);
    } catch (seedError) {
      reportFailure(seed, commandCount, [seedError]);
    }
  }
});
console.log(JSON.stringify(totals));
