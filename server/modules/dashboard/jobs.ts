import { z } from 'zod';

import type { Transaction } from '@/server/db/transaction';
import { defineJob, enqueueJob, handleJob } from '@/server/jobs/job';

import { measureTraffic } from './traffic';
import { refreshWeather } from './weather';

const refreshWeatherJob = defineJob('refresh_weather', z.unknown());

export function enqueueWeatherRefresh(tx: Transaction): void {
  enqueueJob(tx, refreshWeatherJob, {});
}

export const dashboardJobHandlers = [
  handleJob(refreshWeatherJob, refreshWeather, { schedule: '* * * * *' }),
  handleJob(defineJob('measure_traffic', z.unknown()), measureTraffic, { schedule: '*/2 * * * *' }),
];
