import type { Query, QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';

import { isQueryAffected } from './queryKeys';

const MIN_REFETCH_GAP_MS = 500;

interface Invalidation {
  /** Refetches the affected queries of the focused screen, and marks the others stale. */
  invalidateEntityTypes: (entityTypes: Iterable<EntityType>) => Promise<void>;
  /** Invalidates for the server's change events. Events that arrive during a refetch share the next one. */
  invalidateEntities: (events: readonly Pick<ChangeEvent, 'entityType'>[]) => void;
  /** Cancels the affected refetches in flight. First loads continue. */
  cancelRefetches: (entityTypes: Iterable<EntityType>) => void;
}

export function createInvalidation(queryClient: QueryClient): Invalidation {
  const changedEntityTypes = new Set<EntityType>();
  let isProcessingEvents = false;

  async function invalidateEntityTypes(entityTypes: Iterable<EntityType>): Promise<void> {
    const entityTypeSet = new Set(entityTypes);
    const filters = { predicate: (query: Query): boolean => isQueryAffected(query, entityTypeSet) };
    // `invalidateQueries` alone would let a first load that predates the change finish.
    void queryClient.cancelQueries({ ...filters, type: 'active' });
    await queryClient.invalidateQueries(filters);
  }

  async function processEvents(): Promise<void> {
    isProcessingEvents = true;
    while (changedEntityTypes.size > 0) {
      const entityTypes = [...changedEntityTypes];
      changedEntityTypes.clear();
      await Promise.all([invalidateEntityTypes(entityTypes), delay(MIN_REFETCH_GAP_MS)]);
    }
    isProcessingEvents = false;
  }

  return {
    invalidateEntityTypes,
    invalidateEntities(events) {
      for (const event of events) changedEntityTypes.add(event.entityType);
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
