import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { ServerContext } from '@/server/context';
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

/** Adds a job that exists only if `tx` commits. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  { name }: JobType<Payload>,
  payload: Payload,
  { jobKey, isImmediate }: EnqueueOptions = {},
): Promise<void> {
  await tx.db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}, job_key => ${jobKey ?? null})`,
  );
  if (isImmediate) tx.runAfterCommit(async (context) => context.jobHandlers.get(name)?.run(context, payload));
}
