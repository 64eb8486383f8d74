import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

import { bundleServer } from '@/scripts/bundleServer';

import type { startAppProcess } from './appProcess';
import { createMutationPlugin, type MutationName } from './mutations';

export interface SimulationBuild {
  directory: string;
  startAppProcess: typeof startAppProcess;
}

/** Bundles the server and the app's outbox from source into a temporary directory, for the duration of `run`. */
export async function runWithBuild<Result>(
  mutation: MutationName | undefined,
  run: (build: SimulationBuild) => Promise<Result>,
) {
  const plugins = mutation ? [await createMutationPlugin(mutation)] : [];
  // Inside the project, so that the bundles resolve its packages.
  await mkdir('dist', { recursive: true });
  const directory = await mkdtemp(resolve('dist/simulation-'));
  try {
    const outfile = `${directory}/appProcess.js`;
    await mkdir(`${directory}/web`);
    await bundleServer(`${directory}/server`, plugins);
    await build({
      entryPoints: ['tests/simulation/appProcess.ts'],
      outfile,
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      plugins,
    });
    return await run({ directory, ...(await import(pathToFileURL(outfile).href)) });
  } finally {
    await rm(directory, { recursive: true });
  }
}
