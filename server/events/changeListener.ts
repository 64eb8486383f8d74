import { attempt } from 'es-toolkit';
import pg from 'pg';
import { z } from 'zod';

import { changeEventSchema, type ChangeEvent } from '@/domain/api/changeEvents';
import type { ServerContext } from '@/server/context';

import { CHANGE_CHANNEL } from './changePublisher';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 15_000;

const payloadSchema = z.array(changeEventSchema);

interface ChangeHandlers {
  onEvents: (events: ChangeEvent[]) => void;
  /** Events that are published while `isListening` is false are lost. */
  onStatusChange: (isListening: boolean) => void;
}

/** Receives every instance's change events on a dedicated connection. Resolves to a function that stops it. */
export async function startChangeListener(
  { config, logger }: ServerContext,
  { onEvents, onStatusChange }: ChangeHandlers,
): Promise<() => Promise<void>> {
  let currentClient: pg.Client | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleNotification({ payload = '' }: pg.Notification): void {
    const [error, events] = attempt(() => payloadSchema.parse(JSON.parse(payload)));
    if (events) onEvents(events);
    else logger.warn({ error }, 'change event payload is invalid');
  }

  async function closeConnection(): Promise<void> {
    const client = currentClient;
    currentClient = null;
    clearTimeout(timer);
    await client?.end();
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: 'loadbay-events',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    currentClient = client;

    function handleFailure(error: unknown): void {
      if (currentClient !== client) return;
      logger.warn({ error }, 'change listener has no database connection');
      onStatusChange(false);
      void closeConnection();
      timer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
    }

    client.on('error', handleFailure).on('notification', handleNotification);
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (error) {
      handleFailure(error);
    }
    if (currentClient !== client) return;
    // After a failover, an idle connection can be dead without having been closed.
    timer = setInterval(() => void client.query('select').catch(handleFailure), PROBE_INTERVAL_MS);
    onStatusChange(true);
  }

  await openConnection();
  return closeConnection;
}
