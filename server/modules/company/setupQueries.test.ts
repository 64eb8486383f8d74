import { expect, test, vi } from 'vitest';

import { createDatabase } from '@/server/db/pool';
import { setUpTestCompany } from '@/tests/helpers/server';

import { getCompanyOptions } from './setupQueries';

const { pool } = await setUpTestCompany();

test('the time zones are read once in each quarter hour', async ({ onTestFinished }) => {
  onTestFinished(() => void vi.restoreAllMocks());
  const querySpy = vi.spyOn(pool, 'query');
  const queryCounts = [];
  for (const time of ['00:46', '00:59', '01:00']) {
    vi.spyOn(Date, 'now').mockReturnValue(Date.parse(`2026-03-29T${time}Z`));
    const { timeZones } = await getCompanyOptions(createDatabase(pool));
    expect(timeZones).toContainEqual({ name: 'Asia/Kolkata', offsetMinutes: 330 });
    queryCounts.push(querySpy.mock.calls.length);
  }
  expect(queryCounts).toEqual([1, 1, 2]);
});
