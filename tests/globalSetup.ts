import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { TestProject } from 'vitest/node';

/** Provides `runDirectory` to `helpers/runResources.ts`, and removes what the test files have shared. */
export default async function setUpRun(project: TestProject) {
  // Inside the project, so that a bundle resolves its packages.
  await mkdir('dist', { recursive: true });
  const runDirectory = await mkdtemp(resolve('dist/test-run-'));
  project.provide('runDirectory', runDirectory);

  return async () => {
    for (const fileName of await readdir(runDirectory)) {
      if (!fileName.endsWith('.database')) continue;
      const { dropDatabase } = await import('@/dev/database');
      await dropDatabase(await readFile(join(runDirectory, fileName), 'utf8'));
    }
    await rm(runDirectory, { recursive: true });
  };
}
