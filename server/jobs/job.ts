import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import type { ServerContext } from '@/server/context';
import { defineQueuedWrite, type PlaceholderValues } from '@/server/db/queuedStatements';
import type { Transaction } from '@/server/db/transaction';

/** The name and payload of a job. A module can enqueue a job that a module above it handles. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A cron expression in UTC. Such a job runs with an empty payload, once across all instances. */
  schedule?: string;
  run: (context: ServerContext, payload: unknown) => Promise<void>;
}

interface EnqueueOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Also runs the handler before the request is answered. The queued job then covers only a crash. */
  isImmediate?: boolean;
}

export function defineJob<Payload>(name: string, payloadSchema: z.ZodType<Payload>): JobType<Payload> {
  return { name, payloadSchema };
}

/** A job can run more than once, so `run` must be idempotent. If it throws, it is retried with backoff. */
export function handleJob<Payload>(
  jobType: JobType<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
  options: Pick<JobHandler, 'schedule'> = {},
): JobHandler {
  return {
    name: jobType.name,
    ...options,
    run: (context, payload) => run(context, jobType.payloadSchema.parse(payload)),
  };
}

function runJobAfterCommit(tx: Transaction, name: string, payload: unknown): void {
  tx.runAfterCommit(async (context) => context.jobHandlers.get(name)?.run(context, payload));
}

const addJob = defineQueuedWrite(
  [],
  sql`select graphile_worker.add_job(
    ${sql.placeholder('name')}, ${sql.placeholder('payload')}, job_key => ${sql.placeholder('jobKey')})`,
);

/** Adds a job that exists only if `tx` commits. */
export function enqueueJob<Payload>(
  tx: Transaction,
  { name }: JobType<Payload>,
  payload: Payload,
  { jobKey, isImmediate }: EnqueueOptions = {},
): void {
  addJob(tx, { name, payload: JSON.stringify(payload), jobKey });
  if (isImmediate) runJobAfterCommit(tx, name, payload);
}

/**
 * Defines a write that adds an immediate job for each row of `payloadQuery`, which reads `tables`. Unlike a
 * query followed by `enqueueJob`, it costs no round trip.
 */
export function defineConditionalJob<Payload>(
  { name }: JobType<Payload>,
  tables: readonly PgTable[],
  payloadQuery: SQL,
): (tx: Transaction, values: PlaceholderValues) => void {
  const addJobs = defineQueuedWrite<{ payload: Payload }>(
    tables,
    sql`select payload, (graphile_worker.add_job(${name}, to_json(payload))).id from (${payloadQuery}) as payload`,
  );
  return (tx, values) =>
    addJobs(tx, values, (rows) => {
      for (const { payload } of rows) runJobAfterCommit(tx, name, payload);
    });
}
