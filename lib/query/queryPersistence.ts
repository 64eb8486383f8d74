import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import { isAccessError } from '@/lib/errors';
import type { CacheStorage } from '@/lib/storage/cacheStorage';
import { parseJson } from '@/lib/storage/keyValueStorage';

import { type ApiQueryKey, queryKeySchema } from './queryKeys';

export interface QueryPersistence {
  /** Returns a query's stored data, unless it no longer matches the endpoint's schema. */
  readData: (endpoint: Endpoint, queryKey: ApiQueryKey) => unknown;
  readUpdatedAtMs: (queryKey: ApiQueryKey) => number | undefined;
  listQueryKeys: (endpoint: Endpoint) => ApiQueryKey[];
  waitForWrites: () => Promise<void>;
}

/** Stores each query's latest reply under its own key. An infinite list stores its first page only. */
export function createQueryPersistence(queryClient: QueryClient, storage: CacheStorage): QueryPersistence {
  /** Every accepted command searches the stored replies, so each is validated only once. */
  const repliesByEntry = new WeakMap<object, unknown>();
  const changedQueries = new Set<Query>();
  let scheduledWrite = Promise.resolve();

  function writeQuery({ queryKey, queryHash, state }: Query): void {
    if (state.data === undefined) return;
    const reply = queryKey[1] === 'pages' ? (state.data as InfiniteData<unknown>).pages[0] : state.data;
    storage.write(queryHash, JSON.stringify(reply), state.dataUpdatedAt);
  }

  /** A query that a batch of replies changes many times in one tick is serialised once. */
  function scheduleWrite(query: Query): void {
    if (changedQueries.size === 0) {
      scheduledWrite = Promise.resolve().then(() => {
        changedQueries.forEach(writeQuery);
        changedQueries.clear();
      });
    }
    changedQueries.add(query);
  }

  storage.setUsageCheck((queryHash) => queryClient.getQueryCache().get(queryHash)?.isActive() ?? false);
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const query = event.query as Query;
    // A next page leaves the stored first page as it is.
    if (event.action.type === 'success' && (event.action.manual || !query.state.fetchMeta?.fetchMore))
      scheduleWrite(query);
    if (event.action.type === 'error' && isAccessError(query.state.error)) {
      storage.remove(query.queryHash);
      query.setState({ data: undefined });
    }
  });

  return {
    readData(endpoint, queryKey) {
      const entry = storage.read(hashKey(queryKey));
      if (!entry) return undefined;
      if (!repliesByEntry.has(entry))
        repliesByEntry.set(entry, parseJson(entry.text, endpoint.response as z.ZodType));
      const reply = repliesByEntry.get(entry);
      if (reply === null) return undefined;
      return queryKey[1] === 'pages' ? { pages: [reply], pageParams: [null] } : reply;
    },
    waitForWrites: () => scheduledWrite.then(storage.waitForWrites),
    readUpdatedAtMs: (queryKey) => storage.read(hashKey(queryKey))?.updatedAtMs,
    listQueryKeys: (endpoint) =>
      storage
        .getNames()
        .filter((name) => name.startsWith(`["${endpoint.name}",`))
        .map((name) => parseJson(name, queryKeySchema))
        .filter((queryKey) => queryKey !== null),
  };
}
