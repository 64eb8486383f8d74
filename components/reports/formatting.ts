import dayjs from 'dayjs';

import type { Period } from '@/domain/reports/periods';
import { formatDate, formatNumber, formatPercent } from '@/lib/format';

export const NO_VALUE = '–';

/** Never rounds to 0% or 100%, which would read as "none" or "all". */
export function formatShare(part: number, whole: number): string {
  if (whole === 0) return NO_VALUE;
  const share = part / whole;
  if (share > 0 && share < 0.001) return '<0.1%';
  return formatPercent(share < 1 ? Math.min(share, 0.999) : share);
}

export function formatPeriod({ from, to }: Period): string {
  if (from === to) return formatDate(to);
  return `${dayjs(from).isSame(to, 'year') ? dayjs(from).format('D MMM') : formatDate(from)} – ${formatDate(to)}`;
}

/** Hermes does not implement `notation: 'compact'` on iOS. */
export function formatAxisValue(value: number): string {
  if (Math.abs(value) >= 1e6) return `${formatNumber(value / 1e6, 2)}M`;
  return Math.abs(value) >= 1e3 ? `${formatNumber(value / 1e3, 2)}k` : formatNumber(value);
}

export function formatDay(date: string): string {
  return dayjs(date).format('ddd D MMM YYYY');
}
