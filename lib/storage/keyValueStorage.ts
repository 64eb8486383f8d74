import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | null {
  if (!text) return null;
  const [, json] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(json).data ?? null;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the values stored under `prefix`, by the remainder of their key. */
export async function readEntries(storage: KeyValueStorage, prefix: string): Promise<Map<string, string>> {
  const keys = await listKeys(storage, prefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return new Map(
    entries.flatMap(([key, value]) => (value === null ? [] : [[key.slice(prefix.length), value]])),
  );
}
