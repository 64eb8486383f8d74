import { execFile, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { NODE_ARGUMENTS } from './nodeArguments';

/**
 * Forks a script that imports the server's source. Bundled, it starts many times faster than under tsx, and
 * finds `./worker.js` beside it.
 */
export async function forkBundledScript(scriptPath: string, databaseUrl: string) {
  // Inside the project, so that the bundle resolves its packages.
  const outputDirectory = `dist/script-${randomUUID()}`;
  const bundlerArguments = ['--import', 'tsx', 'tests/helpers/bundleScript.ts', scriptPath, outputDirectory];
  await promisify(execFile)(process.execPath, bundlerArguments);
  const childProcess = fork(`${outputDirectory}/script.js`, {
    execArgv: NODE_ARGUMENTS,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exitPromise = once(childProcess, 'exit').finally(() => rm(outputDirectory, { recursive: true }));
  return { childProcess, exitPromise };
}
