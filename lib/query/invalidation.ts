import type { Query, QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import type { EntityType } from '@/domain/api/changeEvents';

import { type EntityChange, isAffectedByChange, isQueryAffected } from './queryKeys';
import { createRefetchScheduler, type RefetchScheduler } from './refetchScheduler';

/** A query of one location is refetched for fewer changes, so it can use a shorter gap. */
const LOCATION_GAP_RATIO = 0.5;

interface Invalidation {
  /** Refetches the affected queries of the focused screen, and marks the others stale. */
  invalidateEntityTypes: (entityTypes: Iterable<EntityType>) => Promise<void>;
  /**
   * Invalidates for the server's change events. `refetchGapMs` throttles the refetches of each query, unless
   * its request names a changed record.
   */
  invalidateEntities: (events: readonly EntityChange[], refetchGapMs?: number) => void;
  /** Cancels the affected refetches in flight. First loads continue. */
  cancelRefetches: (entityTypes: Iterable<EntityType>) => void;
}

/** Whether the request of `query` names the changed record. A null `id` stands for any record of its type. */
function isRecordQuery(query: Query, { entityType, id }: EntityChange): boolean {
  if (id) return query.queryHash.includes(id);
  return query.queryHash.includes('"params":') && isQueryAffected(query, new Set([entityType]));
}

export function createInvalidation(queryClient: QueryClient): Invalidation {
  const schedulersByQuery = new WeakMap<Query, RefetchScheduler>();

  async function invalidateQueries(predicate: (query: Query) => boolean): Promise<void> {
    // `invalidateQueries` alone would let a first load that predates the change finish.
    void queryClient.cancelQueries({ predicate, type: 'active' });
    await queryClient.invalidateQueries({ predicate });
  }

  function scheduleRefetch(query: Query, refetchGapMs: number): void {
    const scheduler =
      schedulersByQuery.get(query) ??
      createRefetchScheduler(() => invalidateQueries((candidate) => candidate === query));
    schedulersByQuery.set(query, scheduler);
    scheduler.requestRefetch(query.meta?.locationId ? refetchGapMs * LOCATION_GAP_RATIO : refetchGapMs);
  }

  return {
    invalidateEntityTypes(entityTypes) {
      const entityTypeSet = new Set(entityTypes);
      return invalidateQueries((query) => isQueryAffected(query, entityTypeSet));
    },
    invalidateEntities(events, refetchGapMs = 0) {
      const isAffected = (query: Query): boolean => events.some((event) => isAffectedByChange(query, event));
      void queryClient.invalidateQueries({ predicate: isAffected, type: 'inactive', refetchType: 'none' });
      for (const query of queryClient.getQueryCache().findAll({ predicate: isAffected })) {
        if (query.isActive()) {
          scheduleRefetch(query, events.some((event) => isRecordQuery(query, event)) ? 0 : refetchGapMs);
        } else if (query.state.fetchStatus === 'fetching') {
          // The reply to a prefetch can predate the change, and its arrival clears the invalidation.
          query.promise?.then(() => scheduleRefetch(query, 0), noop);
        }
      }
    },
    cancelRefetches(entityTypes) {
      const entityTypeSet = new Set(entityTypes);
      void queryClient.cancelQueries({
        fetchStatus: 'fetching',
        predicate: (query) => query.state.data !== undefined && isQueryAffected(query, entityTypeSet),
      });
    },
  };
}
