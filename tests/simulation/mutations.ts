import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { Plugin } from 'esbuild';

/** Defects that the simulation must detect. Each is patched into the simulation's own temporary build. */
export const mutations = {
  'no-idempotency': [
    {
      path: 'server/http/idempotency.ts',
      original: 'if (!claim) return',
      replacement: 'return',
    },
  ],
  // An item then reaches storage only as the outcome of a failed attempt.
  'persist-after-send': [
    { path: 'lib/outbox/itemRepository.ts', original: 'await writeItem(item);', replacement: '' },
    {
      path: 'lib/outbox/sender.ts',
      original: 'await repository.reloadItem(nextItem.id)',
      replacement: 'nextItem',
    },
  ],
};
export type MutationName = keyof typeof mutations;

export async function createMutationPlugin(name: MutationName): Promise<Plugin> {
  const sourcesByPath = new Map<string, string>();
  for (const { path, original, replacement } of mutations[name]) {
    const parts = (await readFile(path, 'utf8')).split(original);
    if (parts.length !== 2) throw new Error(`mutation ${name}: expected "${original}" once in ${path}`);
    sourcesByPath.set(resolve(path), parts.join(replacement));
  }
  return {
    name,
    setup: (build) =>
      build.onLoad({ filter: /\.ts$/ }, ({ path }) =>
        sourcesByPath.has(path) ? { contents: sourcesByPath.get(path), loader: 'ts' } : undefined,
      ),
  };
}
