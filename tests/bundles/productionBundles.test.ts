import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { expoCliPath, expoOfflineEnvironment } from '@/scripts/expoCli';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|tests|bench)\//;

// The Hermes compiler ships no Linux binary for other architectures.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const exportFlags = ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];

const outputDirectory = await mkdtemp('dist/bundle-test-');
afterAll(() => rm(outputDirectory, { recursive: true }));

async function readSourceMaps(directory: string) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.map'));
  return Promise.all(
    fileNames.map(async (name) => JSON.parse(await readFile(join(directory, name), 'utf8'))),
  );
}

function assertProductionSources(sourceMaps, sources: string[], expectedSource: string) {
  expect(sources).toContain(expectedSource);
  expect(sources.filter((source) => NON_PRODUCTION_SOURCE.test(source))).toEqual([]);
  expect(JSON.stringify(sourceMaps).includes(TEST_LOGIN_PASSWORD)).toBe(false);
}

test('the server bundle contains nothing from dev/', async () => {
  const sourceMaps = await readSourceMaps('dist/server');
  const sources = sourceMaps
    .flatMap((map) => map.sources)
    .map((source) => relative('.', resolve('dist/server', source)));
  assertProductionSources(sourceMaps, sources, 'server/main.ts');
});

test.each(['web', 'ios', 'android'])(
  'the %s bundle exports and contains nothing from dev/',
  { timeout: EXPORT_TIMEOUT_MS },
  async (platform) => {
    const platformDirectory = join(outputDirectory, platform);
    await promisify(execFile)(
      process.execPath,
      [expoCliPath, 'export', '--platform', platform, '--output-dir', platformDirectory, ...exportFlags],
      { env: { ...process.env, ...expoOfflineEnvironment, CI: '1', NODE_ENV: 'production' } },
    );
    const sourceMaps = await readSourceMaps(platformDirectory);
    assertProductionSources(
      sourceMaps,
      sourceMaps.flatMap((map) => map.sources),
      '/AppRoot.tsx',
    );
  },
);
