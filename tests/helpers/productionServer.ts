import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { serverConfigSchema } from '@/server/config';
import { createLogger } from '@/server/logger';

import { getSharedWorkerPool } from './sharedWorkerPool';

const PINO_ERROR_LEVEL = 50;
const BASE_ENVIRONMENT = { SECRET_KEY: 'k'.repeat(32), PORT: '0' };

/** Starts the built server (`npm run build`) as its own process, on a free loopback port. */
export async function startProductionServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  buildDirectory = 'dist',
  nodeArguments: string[] = [],
) {
  // The working directory has no `.env`, and the environment is not inherited, so no real service is called.
  const serverProcess = spawn(process.execPath, [...nodeArguments, 'server/main.js'], {
    cwd: buildDirectory,
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      DATABASE_URL: databaseUrl,
      ...BASE_ENVIRONMENT,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  const errorLogLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.startsWith(`{"level":${PINO_ERROR_LEVEL}`)) errorLogLines.push(line);
      else if (line.endsWith('"msg":"listening"}')) resolve(JSON.parse(line).port);
    });
    void exitPromise.then(([exitCode]) => reject(new Error(`server exited with exitCode ${exitCode}`)));
  });

  const origin = `http://127.0.0.1:${port}`;
  return {
    origin,
    apiUrl: `${origin}/api`,
    pid: serverProcess.pid,
    errorLogLines,
    exitPromise,
    stopServer: async (signal: NodeJS.Signals = 'SIGKILL') => {
      serverProcess.kill(signal);
      await exitPromise;
    },
  };
}

/** Starts the built server in this process, which loads and compiles its modules only once. */
export async function startInProcessServer(databaseUrl: string, environment: Record<string, string> = {}) {
  const { startServer } = await import(pathToFileURL('dist/server/startServer.js').href);
  const errorLogLines: string[] = [];
  const { port, close } = await startServer(
    // Each connection is a new PostgreSQL process with empty caches, and one device needs few.
    serverConfigSchema.parse({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      ...BASE_ENVIRONMENT,
      ...environment,
    }),
    createLogger('error', { write: (line) => errorLogLines.push(line) }),
    { workerPool: getSharedWorkerPool(pathToFileURL('dist/server/worker.js')) },
  );
  const origin = `http://127.0.0.1:${port}`;
  return { origin, apiUrl: `${origin}/api`, errorLogLines, stopServer: close };
}
