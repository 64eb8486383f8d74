import type { Query, QueryClient } from '@tanstack/react-query';
import { delay, random } from 'es-toolkit';

import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';

import { isQueryAffected } from './queryKeys';

const MIN_REFETCH_GAP_MS = 500;

type EntityChange = Pick<ChangeEvent, 'entityType'> & Partial<ChangeEvent>;

interface Invalidation {
  /** Refetches the affected queries of the focused screen, and marks the others stale. */
  invalidateEntityTypes: (entityTypes: Iterable<EntityType>) => Promise<void>;
  /**
   * Invalidates for the server's change events. Events that arrive during a refetch share the next one. After
   * a refetch, a query waits about `refetchGapMs` for the next, unless its request names a changed record.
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
  const changedQueries = new Set<Query>();
  const nextRefetchTimesMs = new WeakMap<Query, number>();
  let latestRefetchGapMs = 0;
  let isProcessingEvents = false;

  async function invalidateQueries(predicate: (query: Query) => boolean): Promise<void> {
    // `invalidateQueries` alone would let a first load that predates the change finish.
    void queryClient.cancelQueries({ predicate, type: 'active' });
    await queryClient.invalidateQueries({ predicate });
  }

  function isInvalidationDue(query: Query): boolean {
    return !query.isActive() || performance.now() >= (nextRefetchTimesMs.get(query) ?? 0);
  }

  async function processEvents(): Promise<void> {
    isProcessingEvents = true;
    do {
      const dueQueries = new Set([...changedQueries].filter(isInvalidationDue));
      // Every device receives an event at the same moment, so equal gaps would keep their refetches together.
      const nextRefetchTimeMs = performance.now() + latestRefetchGapMs * random(0.5, 1.5);
      for (const query of dueQueries) {
        changedQueries.delete(query);
        nextRefetchTimesMs.set(query, nextRefetchTimeMs);
      }
      await Promise.all([invalidateQueries((query) => dueQueries.has(query)), delay(MIN_REFETCH_GAP_MS)]);
    } while (changedQueries.size > 0);
    isProcessingEvents = false;
  }

  return {
    invalidateEntityTypes(entityTypes) {
      const entityTypeSet = new Set(entityTypes);
      return invalidateQueries((query) => isQueryAffected(query, entityTypeSet));
    },
    invalidateEntities(events, refetchGapMs) {
      latestRefetchGapMs = refetchGapMs ?? latestRefetchGapMs;
      const entityTypeSet = new Set(events.map((event) => event.entityType));
      const isAffected = (query: Query): boolean => isQueryAffected(query, entityTypeSet);
      for (const query of queryClient.getQueryCache().findAll({ predicate: isAffected })) {
        changedQueries.add(query);
        if (!refetchGapMs || events.some((event) => isRecordQuery(query, event)))
          nextRefetchTimesMs.delete(query);
      }
      if (!isProcessingEvents) void processEvents();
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
