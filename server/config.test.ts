import { afterEach, expect, test, vi } from 'vitest';

import { readConfig, serverConfigSchema } from './config';

afterEach(() => vi.unstubAllEnvs());

test('each missing or invalid variable is named, without its value', () => {
  vi.stubEnv('DATABASE_URL', '').stubEnv('SECRET_KEY', 'short-secret').stubEnv('PORT', 'http');
  expect(() => readConfig(serverConfigSchema)).toThrow(/\nDATABASE_URL: .+\nPORT: .+\nSECRET_KEY: .+$/);
  expect(() => readConfig(serverConfigSchema)).not.toThrow('short-secret');
});
