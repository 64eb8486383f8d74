import { attempt, memoize } from 'es-toolkit';

import type { CompanyReply } from './schemas';

/** An IANA name, or a fixed offset from UTC in minutes. */
export type TimeZone = string | number;

const MINUTE_MS = 60_000;

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

function createTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
}

/** Hermes knows only the system's list of zones, which on iOS omits names such as `Asia/Kolkata`. */
export const isTimeZoneSupported = memoize((name: string): boolean => {
  const [error] = attempt(() => getDateFormat(name));
  return error === null;
});

export function resolveTimeZone({ timeZone, utcOffsetMinutes }: CompanyReply): TimeZone {
  return isTimeZoneSupported(timeZone) ? timeZone : utcOffsetMinutes;
}

/** Returns `YYYY-MM-DDTHH:mm` at `offsetMinutes` from UTC. */
function formatAtOffset(instantMs: number, offsetMinutes: number): string {
  return new Date(instantMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in the company's `timeZone`. */
export function getBusinessDate(instant: Date | string | number, timeZone: TimeZone): string {
  const instantMs = new Date(instant).getTime();
  if (typeof timeZone === 'number') return formatAtOffset(instantMs, timeZone).slice(0, 10);
  const [month, day, year] = getDateFormat(timeZone).format(instantMs).split('/');
  return `${year}-${month}-${day}`;
}

export function getTimeOfDayS(instantMs: number, timeZone: TimeZone): number {
  const text =
    typeof timeZone === 'number'
      ? formatAtOffset(instantMs, timeZone)
      : createTimeFormat(timeZone).format(instantMs);
  // On iOS, the device's 12-hour clock setting can override `hourCycle`.
  const [, hourText, minuteText, dayPeriod] = /(\d+):(\d+)\s*([ap])?/.exec(text.toLowerCase()) ?? [];
  const hours = dayPeriod ? (Number(hourText) % 12) + (dayPeriod === 'p' ? 12 : 0) : Number(hourText);
  return hours * 3_600 + Number(minuteText) * 60 + (Math.floor(instantMs / 1_000) % 60);
}

export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  const localTimeMs =
    Date.parse(getBusinessDate(instantMs, timeZone)) + getTimeOfDayS(instantMs, timeZone) * 1_000;
  return Math.floor(localTimeMs / MINUTE_MS) - Math.floor(instantMs / MINUTE_MS);
}
