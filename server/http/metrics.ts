import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  /** Serves the Prometheus text format to a client that presents the token. */
  router: Hono;
  recordRequest: (request: { endpoint: string; status: number; durationMs: number }) => void;
}

/** Resolves to NaN while the database is unavailable, so that the other metrics are still served. */
function countJobs(pool: Pool, condition: string): Promise<number> {
  return pool.query<{ count: string }>(`select count(*) from graphile_worker.jobs where ${condition}`).then(
    ({ rows }) => Number(rows[0]?.count),
    () => NaN,
  );
}

export function createMetrics(pool: Pool, token: string): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set(await readValue()),
    });
  }
  registerGauge(
    'loadbay_database_waiting_requests',
    'Requests waiting for a connection',
    () => pool.waitingCount,
  );
  registerGauge('loadbay_due_jobs', 'Jobs that are due or running', () =>
    countJobs(pool, 'run_at <= now() and attempts < max_attempts'),
  );
  registerGauge('loadbay_failed_jobs', 'Jobs whose last attempt failed', () =>
    countJobs(pool, 'last_error is not null'),
  );

  const requestDuration = new Histogram({
    name: 'loadbay_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['endpoint', 'status'],
    registers: [registry],
  });

  return {
    router: new Hono().get('/', bearerAuth({ token }), async (http) =>
      http.body(await registry.metrics(), 200, { 'content-type': registry.contentType }),
    ),
    recordRequest: ({ endpoint, status, durationMs }) =>
      requestDuration.observe({ endpoint, status }, durationMs / 1000),
  };
}
