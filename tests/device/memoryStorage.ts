import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** An AsyncStorage stand-in whose `setItem` fails beyond `capacity` characters. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    capacity: Infinity,
    getItem: async (key: string) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async setItem(key: string, value: string) {
      if (Number.isFinite(storage.capacity)) {
        const usedLength = [...new Map(values).set(key, value).values()].join('').length;
        if (usedLength > storage.capacity) throw new Error('QuotaExceededError');
      }
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage satisfies KeyValueStorage;
}
