import { defineConfig } from '@playwright/test';

import { WORKER_COUNT } from './tests/workerCount';

const datasetTests = '*.dataset.spec.ts';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: WORKER_COUNT,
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
