import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { NODE_ARGUMENTS } from './tests/helpers/nodeArguments.js';

// Workers are forked with these arguments.
process.execArgv.push(...NODE_ARGUMENTS);

const datasetTests = '*.dataset.spec.ts';
/** More workers could exceed PostgreSQL's default limit of 100 connections. */
const MAX_WORKER_COUNT = 5;

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Browser tests also wait for timers, so one worker per core would leave the cores partly idle.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  build: { external: ['**/dist/**'] },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 780 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    // Precaching the build would slow every test. Those that start offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'app', testIgnore: datasetTests },
    { name: 'datasets', testMatch: datasetTests },
  ],
});
