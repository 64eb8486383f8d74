import { createApiCache } from '@/lib/query/apiCache';
import { createQueryClient } from '@/lib/query/createQueryClient';
import { createInvalidation } from '@/lib/query/invalidation';
import { createQueryOptionsFactory } from '@/lib/query/queryOptions';
import { createQueryPersistence } from '@/lib/query/queryPersistence';
import { createRefetchDebounce } from '@/lib/query/refetchDebounce';
import { cacheStorage } from '@/lib/storage/deviceStorage';

import { useOutboxStore, waitForReply } from './outboxState';

export const queryClient = createQueryClient();

const persistence = createQueryPersistence(queryClient, cacheStorage);

export const waitForCacheWrites = persistence.waitForWrites;

export const apiCache = createApiCache(queryClient, persistence);

const refetchDebounce = createRefetchDebounce();

export const { debounceRefetches } = refetchDebounce;

export const { getReplyOptions, getListOptions, getAllPagesOptions } = createQueryOptionsFactory(
  persistence,
  {
    getQueuedEntityTypes: () => useOutboxStore.getState().queuedEntityTypes,
    getUnansweredEntityTypes: () => useOutboxStore.getState().unansweredEntityTypes,
    waitForReply,
    getRefetchDelayMs: refetchDebounce.getRefetchDelayMs,
  },
);

export const { invalidateEntities, invalidateEntityTypes, cancelRefetches } = createInvalidation(queryClient);
