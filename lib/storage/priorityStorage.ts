import { Mutex } from 'es-toolkit';

import { StorageError } from '@/lib/errors';

import type { KeyValueStorage } from './keyValueStorage';

/**
 * Storage for data that exists only on the device. Writes apply in call order. A failed write evicts the
 * cache and is tried again; a second failure rejects with `StorageError`.
 */
export function createPriorityStorage(
  storage: KeyValueStorage,
  evictCache: () => Promise<void>,
): KeyValueStorage {
  const writeMutex = new Mutex();

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await writeMutex.acquire();
    try {
      await write().catch(() => evictCache().then(write));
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
