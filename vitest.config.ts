import { defineConfig } from 'vitest/config';

import { NODE_ARGUMENTS } from './tests/helpers/nodeArguments.js';

const datasetTests = '**/*.dataset.test.ts';
const ignoredFiles = ['**/node_modules/**', 'tests/{bundles,e2e,native}/**'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Each API test file has its own database, so files can share a worker's loaded modules.
    isolate: false,
    execArgv: NODE_ARGUMENTS,
    experimental: { fsModuleCache: true },
    globalSetup: 'tests/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['**/*.test.ts'], exclude: [...ignoredFiles, datasetTests] },
      },
      { extends: true, test: { name: 'datasets', include: [datasetTests], exclude: ignoredFiles } },
      { extends: true, test: { name: 'bundles', include: ['tests/bundles/*.test.ts'] } },
    ],
  },
});
