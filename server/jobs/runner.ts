import { Logger as JobLogger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';

import type { ServerContext } from '@/server/context';

import type { JobHandler } from './job';

const JOB_CONCURRENCY = 3;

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

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const handlers = [...context.jobHandlers.values()];
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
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
