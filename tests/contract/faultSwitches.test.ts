import { expect, test } from 'vitest';

import { setUpMemoryApi } from './targets';

const { faults, office } = await setUpMemoryApi();

test('the slow switch delays the reply', async () => {
  Object.assign(faults, { mode: 'slow', slowDelayMs: 200 });
  const startedAtMs = Date.now();
  await office.get('/todos');
  expect(Date.now() - startedAtMs).toBeGreaterThan(190);
});

test.each([
  ['unreachable', 'fetch failed'],
  ['refusing', '403'],
])('the %s switch fails a write, which has no effect', async (mode, expectedMessage) => {
  faults.mode = mode;
  await expect(office.post('/todos', { text: 'Check dock 2' })).rejects.toThrow(expectedMessage);
  faults.mode = 'none';
  expect((await office.get('/todos')).items).toEqual([]);
});
