import { range } from 'es-toolkit';

import { addDays, getDayDifference } from '@/domain/common/dates';

/** Two business dates (`YYYY-MM-DD`), both inclusive. */
export interface Period {
  from: string;
  to: string;
}

export function countDays({ from, to }: Period): number {
  return Math.max(0, getDayDifference(from, to) + 1);
}

export function listDates(period: Period): string[] {
  return range(countDays(period)).map((dayIndex) => addDays(period.from, dayIndex));
}

/** Returns at most `maxCount` evenly spaced dates of `period`. The last one is `period.to`. */
export function sampleDates(period: Period, maxCount: number): string[] {
  const lastIndex = countDays(period) - 1;
  const step = Math.max(1, Math.ceil((lastIndex + 1) / maxCount));
  return listDates(period).filter((_, dayIndex) => (lastIndex - dayIndex) % step === 0);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Weeks start on Monday. */
export function getWeekStart(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

function getTrailingPeriod(today: string, dayCount: number): Period {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export const periodPresets = {
  today: (today) => getTrailingPeriod(today, 1),
  last_7_days: (today) => getTrailingPeriod(today, 7),
  last_30_days: (today) => getTrailingPeriod(today, 30),
  last_90_days: (today) => getTrailingPeriod(today, 90),
  this_month: (today) => ({ from: getMonthStart(today), to: today }),
  last_month: (today) => {
    const to = addDays(getMonthStart(today), -1);
    return { from: getMonthStart(to), to };
  },
  this_year: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  last_year: (today) => {
    const year = Number(today.slice(0, 4)) - 1;
    return { from: `${year}-01-01`, to: `${year}-12-31` };
  },
} satisfies Record<string, (today: string) => Period>;
export type PeriodPreset = keyof typeof periodPresets;
