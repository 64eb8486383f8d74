import { Mutex } from 'es-toolkit';

import { StorageError } from '@/lib/errors';

import type { KeyValueStorage } from './keyValueStorage';

/**
 * Storage for data that exists only on the device. Writes apply in call order. A failed write is repeated
 * after each call of `evictCache`, which resolves to false once nothing is left. It then rejects with `StorageError`.
 */
export function createPriorityStorage(
  storage: KeyValueStorage,
  evictCache: () => Promise<boolean>,
): KeyValueStorage {
  const writeMutex = new Mutex();

  function writeWithEviction(write: () => Promise<void>): Promise<void> {
    return write().catch(async () => ((await evictCache()) ? writeWithEviction(write) : write()));
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await writeMutex.acquire();
    try {
      await writeWithEviction(write);
    } catch (cause) {
      throw new StorageError('storage write failed after cache eviction', { cause });
    } finally {
      writeMutex.release();
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
  };
}
