import { z } from 'zod';

import { defineJob, handleJob } from '@/server/jobs/job';

import { refreshIdleSummaries } from './summaries/refresh';

/** Every report refreshes the summaries itself. This job keeps that backlog small. */
export const reportJobHandlers = [
  handleJob(defineJob('refresh_report_summaries', z.unknown()), refreshIdleSummaries, {
    schedule: '* * * * *',
  }),
];
