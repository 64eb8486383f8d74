import { expect, it } from 'vitest';

import { createMemoryStorage } from '@/tests/device/memoryStorage';

import { createCacheStorage } from './cacheStorage';

async function openCache(disk, userId = 'u1') {
  const cache = createCacheStorage(disk, 1_000);
  await cache.open(userId);
  return cache;
}

it('evicts the least recently used entry, counting UTF-8 bytes', async () => {
  const disk = createMemoryStorage();
  const cache = await openCache(disk);
  cache.write('a', 'é'.repeat(200), 1);
  cache.write('b', 'é'.repeat(200), 2);
  cache.read('a');
  cache.write('c', 'é'.repeat(200), 3);
  await cache.waitForWrites();
  expect([...disk.values.keys()]).toEqual(['cache:u1:a', 'cache:u1:c']);
  expect((await openCache(disk)).read('c')).toMatchObject({ text: 'é'.repeat(200), updatedAtMs: 3 });
});

it.each([
  ['exceeds the size bound', Infinity, 2_000],
  ['does not fit on the device', 100, 200],
])('drops only the outdated value when a write %s', async (_, capacity, textLength) => {
  const disk = Object.assign(createMemoryStorage(), { capacity });
  const cache = await openCache(disk);
  cache.write('a', 'old', 1);
  cache.write('b', 'other', 1);
  cache.write('a', 'x'.repeat(textLength), 2);
  await cache.waitForWrites();
  expect([...disk.values.keys()]).toEqual(['cache:u1:b']);
});

it("deletes another user's entries on open, and stores nothing once closed", async () => {
  const disk = createMemoryStorage(
    new Map([
      ['cache:u1:a', '1:private'],
      ['outbox:a', '{}'],
    ]),
  );
  const cache = await openCache(disk, 'u2');
  expect(cache.read('a')).toBeUndefined();
  cache.close();
  cache.write('b', 'late reply', 2);
  await cache.waitForWrites();
  expect([...disk.values.keys()]).toEqual(['outbox:a']);
});

it.each([
  ['the size bound', Infinity, 450],
  ["the device's capacity", 500, 200],
])('keeps the entries in use at %s, although they are older', async (_, capacity, textLength) => {
  const disk = Object.assign(createMemoryStorage(), { capacity });
  const cache = await openCache(disk);
  cache.setUsageCheck((name) => name !== 'b');
  for (const name of ['a', 'b', 'c']) cache.write(name, 'x'.repeat(textLength), 1);
  await cache.waitForWrites();
  expect([...disk.values.keys()]).toEqual(['cache:u1:a', 'cache:u1:c']);
});
