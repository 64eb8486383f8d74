import { logError } from '@/lib/logError';

import { type KeyValueStorage, listKeys, readEntries } from './keyValueStorage';

const KEY_PREFIX = 'cache:';
const MAX_CACHE_BYTES = 4_000_000;
/** Android cannot read back an AsyncStorage row above 2 MB. */
const MAX_ENTRY_BYTES = 1_500_000;

interface CacheEntry {
  text: string;
  updatedAtMs: number;
  byteCount: number;
}

/** One user's size-bounded cache, with synchronous reads. A failed write loses cache entries only. */
export interface CacheStorage {
  /** Loads the entries of `userId` and deletes every other user's. */
  open: (userId: string) => Promise<void>;
  /** Stops reads and writes, and keeps the stored entries. */
  close: () => void;
  getNames: () => string[];
  read: (name: string) => CacheEntry | undefined;
  write: (name: string, text: string, updatedAtMs: number) => void;
  remove: (name: string) => void;
  waitForWrites: () => Promise<void>;
  clear: () => Promise<void>;
  /** Entries for which `isInUse` returns true, such as the working set, are evicted last. */
  setUsageCheck: (isInUse: (name: string) => boolean) => void;
  /** Frees some space. Resolves to false once the cache is empty. */
  evictEntry: () => Promise<boolean>;
}

const textEncoder = new TextEncoder();

export function createCacheStorage(storage: KeyValueStorage, maxBytes = MAX_CACHE_BYTES): CacheStorage {
  /** Ordered from least to most recently used. */
  const entries = new Map<string, CacheEntry>();
  let totalByteCount = 0;
  let userPrefix: string | null = null;
  let lastOperation = Promise.resolve();
  let isInUse: (name: string) => boolean = () => false;

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(logError);
    return lastOperation;
  }

  function addEntry(name: string, text: string, updatedAtMs: number): CacheEntry {
    deleteEntry(name);
    const byteCount = textEncoder.encode(`${userPrefix}${name}${updatedAtMs}:${text}`).length;
    const entry = { text, updatedAtMs, byteCount };
    entries.set(name, entry);
    totalByteCount += byteCount;
    return entry;
  }

  function deleteEntry(name: string): void {
    totalByteCount -= entries.get(name)?.byteCount ?? 0;
    entries.delete(name);
  }

  function deleteAllEntries(): void {
    entries.clear();
    totalByteCount = 0;
  }

  function openCache(userId: string): Promise<void> {
    const prefix = `${KEY_PREFIX}${userId}:`;
    deleteAllEntries();
    userPrefix = prefix;
    return runInOrder(async () => {
      const foreignKeys = (await listKeys(storage, KEY_PREFIX)).filter((key) => !key.startsWith(prefix));
      if (foreignKeys.length > 0) await storage.multiRemove(foreignKeys);
      const storedEntries = [...(await readEntries(storage, prefix))];
      if (userPrefix !== prefix) return;
      storedEntries.sort(([, first], [, second]) => parseInt(first, 10) - parseInt(second, 10));
      for (const [name, value] of storedEntries) {
        addEntry(name, value.slice(value.indexOf(':') + 1), parseInt(value, 10));
      }
    });
  }

  function closeCache(): void {
    userPrefix = null;
    deleteAllEntries();
  }

  function readEntry(name: string): CacheEntry | undefined {
    const entry = entries.get(name);
    if (entry && entries.delete(name)) entries.set(name, entry);
    return entry;
  }

  function removeEntry(name: string): void {
    if (!entries.has(name)) return;
    const key = `${userPrefix}${name}`;
    deleteEntry(name);
    void runInOrder(() => storage.multiRemove([key]));
  }

  function findEvictableName(): string | undefined {
    const names = [...entries.keys()];
    return names.find((name) => !isInUse(name)) ?? names[0];
  }

  /** On a full device, an entry in use takes the space of unused ones. */
  async function storeEntry(prefix: string, name: string, value: string): Promise<void> {
    try {
      await storage.setItem(`${prefix}${name}`, value);
    } catch {
      const unusedName = isInUse(name) ? [...entries.keys()].find((other) => !isInUse(other)) : undefined;
      // When nothing can make room, the key's previous value is outdated.
      if (unusedName === undefined || prefix !== userPrefix) return storage.multiRemove([`${prefix}${name}`]);
      deleteEntry(unusedName);
      await storage.multiRemove([`${prefix}${unusedName}`]);
      await storeEntry(prefix, name, value);
    }
  }

  function writeEntry(name: string, text: string, updatedAtMs: number): void {
    const prefix = userPrefix;
    if (prefix === null) return;
    if (addEntry(name, text, updatedAtMs).byteCount > Math.min(MAX_ENTRY_BYTES, maxBytes))
      return removeEntry(name);
    while (totalByteCount > maxBytes) removeEntry(findEvictableName() ?? name);
    void runInOrder(() => storeEntry(prefix, name, `${updatedAtMs}:${text}`));
  }

  async function evictEntry(): Promise<boolean> {
    const name = findEvictableName();
    // Storage can hold entries that are not loaded: a closed cache's, or another browser tab's.
    if (name === undefined) void clearCache();
    else removeEntry(name);
    await lastOperation;
    return name !== undefined;
  }

  function clearCache(): Promise<void> {
    deleteAllEntries();
    return runInOrder(async () => {
      const keys = await listKeys(storage, KEY_PREFIX);
      if (keys.length > 0) await storage.multiRemove(keys);
    });
  }

  return {
    open: openCache,
    close: closeCache,
    read: readEntry,
    write: writeEntry,
    remove: removeEntry,
    clear: clearCache,
    evictEntry,
    setUsageCheck(check) {
      isInUse = check;
    },
    getNames: () => [...entries.keys()],
    waitForWrites: () => lastOperation,
  };
}
