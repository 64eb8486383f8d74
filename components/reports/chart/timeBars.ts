import dayjs from 'dayjs';
import { groupBy, sumBy, uniq } from 'es-toolkit';

import { countDays, getMonthStart, getWeekStart, listDates, type Period } from '@/domain/reports/periods';

import type { ChartBar } from './types';

const intervals = {
  day: { getStart: (date: string): string => date, labelFormat: 'D MMM' },
  week: { getStart: getWeekStart, labelFormat: 'D MMM' },
  month: { getStart: getMonthStart, labelFormat: 'MMM ’YY' },
};

/** Returns the shortest interval that divides `period` into at most 31 bars. */
export function getBarInterval(period: Period): keyof typeof intervals {
  const dayCount = countDays(period);
  if (dayCount <= 31) return 'day';
  return dayCount <= 26 * 7 ? 'week' : 'month';
}

/** Sums `days` per interval, for each series. An interval without data gets an empty bar. */
export function createTimeBars<Day extends { date: string }>(
  period: Period,
  days: readonly Day[],
  seriesGetters: ((day: Day) => number)[],
): ChartBar[] {
  const { getStart, labelFormat } = intervals[getBarInterval(period)];
  const daysByStart = groupBy(days, (day) => getStart(day.date));
  return uniq(listDates(period).map(getStart)).map((start) => ({
    label: dayjs(start < period.from ? period.from : start).format(labelFormat),
    values: seriesGetters.map((getValue) => sumBy(daysByStart[start] ?? [], getValue)),
  }));
}
