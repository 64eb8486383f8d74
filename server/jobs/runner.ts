import { EventEmitter } from 'node:events';

import { retry } from 'es-toolkit';
import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';

import type { ServerContext } from '@/server/context';

import type { JobHandler } from './job';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1_000;

function createTask(context: ServerContext, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      context.logger.error({ error, job: handler.name }, 'job failed');
      // The queue stores and logs the thrown message, and the original one can hold bound parameters.
      throw new Error(`job ${handler.name} failed; its cause is in the preceding log entry`);
    }
  };
}

function startWorkers(context: ServerContext, events: WorkerEvents): Promise<Runner> {
  const handlers = [...context.jobHandlers.values()];
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    events,
    // Unbatched, a failure to store a job's result is an unhandled rejection. Batched, it is `pool:fatalError`.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new JobLogger(() => (level, message) => {
      context.logger[String(level) === 'error' ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(context, handler)])),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } }] : [],
      ),
    ),
  });
}

/** Runs jobs and schedules. Workers that cannot store a job's result shut down, and are replaced here. */
export async function startJobRunner(context: ServerContext): Promise<Pick<Runner, 'stop'>> {
  const { pool, logger } = context;
  const events: WorkerEvents = new EventEmitter();
  const shutdown = new AbortController();
  const failedPoolIds = new Set<string>();
  let currentRunner: Promise<Runner | void>;

  function logFailure(error: unknown): void {
    logger.warn({ error }, 'job runner was interrupted');
  }

  async function replaceWorkers(failedRunner: Runner | void, poolId: string): Promise<Runner> {
    // Not awaited, because `stop` never settles after a second failed batch.
    failedRunner?.stop().catch(logFailure);
    return retry(
      async () => {
        await pool.query('select graphile_worker.force_unlock_workers($1)', [[poolId]]);
        return startWorkers(context, events);
      },
      { delay: RESTART_DELAY_MS, signal: shutdown.signal },
    );
  }

  // `unlock_abandoned_jobs` takes this session lock as proof that the worker pool's instance is running.
  events.on('pool:listen:success', ({ workerPool, client }) => {
    client.once('drain', () => {
      client.query('select pg_advisory_lock_shared(hashtext($1))', [workerPool.id]).catch(logFailure);
    });
  });
  events.on('pool:fatalError', ({ workerPool: { id } }) => {
    if (shutdown.signal.aborted || failedPoolIds.has(id)) return;
    failedPoolIds.add(id);
    currentRunner = currentRunner.then((runner) => replaceWorkers(runner, id)).catch(logFailure);
  });

  currentRunner = startWorkers(context, events);
  await currentRunner;
  return {
    stop: async () => {
      shutdown.abort();
      await (await currentRunner)?.stop();
    },
  };
}
