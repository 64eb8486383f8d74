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
}

/** Stores each query's latest reply under its own key. An infinite list stores its first page only. */
export function createQueryPersistence(queryClient: QueryClient, storage: CacheStorage): QueryPersistence {
  function writeQuery({ queryKey, queryHash, state }: Query): void {
    const reply = queryKey[1] === 'pages' ? (state.data as InfiniteData<unknown>).pages[0] : state.data;
    storage.write(queryHash, JSON.stringify(reply), state.dataUpdatedAt);
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const query = event.query as Query;
    if (event.action.type === 'success') writeQuery(query);
    if (event.action.type === 'error' && isAccessError(query.state.error)) {
      storage.remove(query.queryHash);
      query.setState({ data: undefined });
    }
  });

  return {
    readData(endpoint, queryKey) {
      const reply = parseJson(storage.read(hashKey(queryKey))?.text, endpoint.response as z.ZodType);
      if (reply === null) return undefined;
      return queryKey[1] === 'pages' ? { pages: [reply], pageParams: [null] } : reply;
    },
    readUpdatedAtMs: (queryKey) => storage.read(hashKey(queryKey))?.updatedAtMs,
    listQueryKeys: (endpoint) =>
      storage
        .getNames()
        .filter((name) => name.startsWith(`["${endpoint.name}",`))
        .map((name) => parseJson(name, queryKeySchema))
        .filter((queryKey) => queryKey !== null),
  };
}
