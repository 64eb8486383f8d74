import type { Query } from '@tanstack/react-query';

import type { EntityType } from '@/domain/api/changeEvents';

const DEBOUNCE_MS = 1_000;
const MAX_WAIT_MS = 10_000;

export interface RefetchDebounce {
  /**
   * For a command that repeats with each scan, and whose reply has updated the cache: refetches that read
   * `entityType` wait until `DEBOUNCE_MS` after the last call, or `MAX_WAIT_MS` after the first of a series.
   */
  debounceRefetches: (entityType: EntityType) => void;
  getRefetchDelayMs: (query: Pick<Query, 'meta'>) => number;
}

export function createRefetchDebounce(): RefetchDebounce {
  const periodsByEntityType = new Map<EntityType, { startMs: number; endMs: number }>();
  return {
    debounceRefetches(entityType) {
      const nowMs = performance.now();
      const period = periodsByEntityType.get(entityType);
      const startMs = period && nowMs < period.endMs ? period.startMs : nowMs;
      const endMs = nowMs - startMs < MAX_WAIT_MS ? nowMs + DEBOUNCE_MS : nowMs;
      periodsByEntityType.set(entityType, { startMs, endMs });
    },
    getRefetchDelayMs({ meta }) {
      const nowMs = performance.now();
      const endTimesMs = meta?.entityTypes?.map(
        (entityType) => periodsByEntityType.get(entityType)?.endMs ?? 0,
      );
      return Math.max(nowMs, ...(endTimesMs ?? [])) - nowMs;
    },
  };
}
