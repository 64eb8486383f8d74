import { asyncNoop } from 'es-toolkit';
import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { runWithSummaries } from './summaries/refresh';

/** Every report refreshes the summaries itself. This job keeps the work left to it small. */
export const reportJobHandlers = [
  handleJob(
    defineJob('refresh_report_summaries', z.unknown()),
    (context) => runWithSummaries(context, asyncNoop),
    {
      schedule: '* * * * *',
    },
  ),
];
