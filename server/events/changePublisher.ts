import { chunk, groupBy } from 'es-toolkit';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ChangeEvent } from '@/domain/api/changeEvents';

import { RECORD_SCOPED_TYPES } from './eventAudience';

export const CHANGE_CHANNEL = 'loadbay_changes';

const BATCH_DELAY_MS = 20;

/** An event is at most 129 bytes of JSON, and a `NOTIFY` payload must stay under 8,000 bytes. */
const MAX_BATCH_SIZE = 60;
const MAX_SEPARATE_EVENT_COUNT = 100;

interface ChangePublisher {
  publishChanges: (events: readonly ChangeEvent[]) => void;
  flushChanges: () => Promise<void>;
}

/** Replaces the events of a bulk change with one event that has no `id`. */
function mergeBulkEvents(events: readonly ChangeEvent[]): ChangeEvent[] {
  return Object.values(groupBy(events, (event) => event.entityType)).flatMap((group) => {
    const entityType = group[MAX_SEPARATE_EVENT_COUNT]?.entityType;
    return entityType && !RECORD_SCOPED_TYPES.includes(entityType) ? [{ entityType, id: null }] : group;
  });
}

/** Sends change events in batches after their commit, because `NOTIFY` in a transaction serialises commits. */
export function createChangePublisher(pool: Pool, logger: Logger): ChangePublisher {
  const pendingEvents = new Map<string, ChangeEvent>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushChanges(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const payloads = chunk(mergeBulkEvents([...pendingEvents.values()]), MAX_BATCH_SIZE).map((batch) =>
      JSON.stringify(batch),
    );
    pendingEvents.clear();
    if (payloads.length === 0) return;
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANGE_CHANNEL, payloads])
      .catch((error: unknown) => logger.warn({ error }, 'change events were not published'));
  }

  function publishChanges(events: readonly ChangeEvent[]): void {
    for (const event of events)
      pendingEvents.set(`${event.entityType}:${event.id}:${event.locationId}`, event);
    timer ??= setTimeout(() => void flushChanges(), BATCH_DELAY_MS);
  }

  return { publishChanges, flushChanges };
}
