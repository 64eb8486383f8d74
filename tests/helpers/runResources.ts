import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { once } from 'es-toolkit';
import { inject } from 'vitest';

import { bundleServer } from '@/scripts/bundleServer';

function createRunPath() {
  return join(inject('runDirectory'), randomUUID());
}

/** Returns the production bundle of the worker thread, which starts many times faster than its source. */
export const getWorkerUrl = once(async () => {
  const outputDirectory = createRunPath();
  await bundleServer(outputDirectory);
  return pathToFileURL(join(outputDirectory, 'worker.js'));
});

/** For a database that outlives a test file: `tests/globalSetup.ts` drops it. */
export function dropDatabaseAfterRun(databaseUrl: string) {
  return writeFile(`${createRunPath()}.database`, databaseUrl);
}
