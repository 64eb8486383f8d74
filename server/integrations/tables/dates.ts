import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { memoize } from 'es-toolkit';

import type { DateOrder } from '@/domain/imports/sourceErrors';

import type { Readings } from './readings';

dayjs.extend(utc);
dayjs.extend(timezone);

const MAX_DATE_LENGTH = 60;
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

const TIME_PATTERN =
  /(?:t|,? +(?:at )?)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?([ap]m)? ?(z|utc|gmt)?(?:([+-][01]\d):?([0-5]\d)?)?$/;

/** Returns `YYYY-MM-DD`, or null when the parts are not a calendar date. Two-digit years are 1970 to 2069. */
function formatCalendarDate(yearText = '', monthText = '', dayText = ''): string | null {
  const century = yearText.length === 2 ? (yearText < '70' ? '20' : '19') : '';
  const text = `${century}${yearText}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const isValid = /^(19|20)\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(dayText);
  return isValid ? text : null;
}

function splitDate(text: string): string[] {
  return text
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(/[ ,./\p{Pd}]+/u)
    .filter(Boolean);
}

function parseCalendarDate(parts: string[], dateOrder: DateOrder): string | null {
  if (parts.length !== 3) return null;
  const monthName = parts.find((part) => /^[a-z]{3,}$/.test(part));
  if (monthName) {
    const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
    const [first, second] = parts.filter((part) => part !== monthName);
    return first?.length === 4
      ? formatCalendarDate(first, month, second)
      : formatCalendarDate(second, month, first);
  }
  const [first, second, third] = parts;
  if (first?.length === 4) return formatCalendarDate(first, second, third);
  return dateOrder === 'day_first'
    ? formatCalendarDate(third, second, first)
    : formatCalendarDate(third, first, second);
}

/** Returns `HH:mm:ss`, followed by the UTC offset if the text states one. */
function formatTime(match: RegExpExecArray): string | null {
  const [, hourText, minute, second = '00', meridiem, utcName, offsetHours, offsetMinutes = '00'] = match;
  if (Number(hourText) > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hourText);
  const offset = offsetHours || utcName ? `${offsetHours ?? '+00'}:${offsetMinutes}` : '';
  return `${String(hour).padStart(2, '0')}:${minute}:${second}${offset}`;
}

/** A date cell that lost its format is saved as a count of days. */
function expandSerialDate(text: string): string {
  if (!/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) return text;
  const elapsedSeconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
  return new Date(SPREADSHEET_EPOCH_MS + elapsedSeconds * 1000).toISOString().slice(0, 19);
}

function getCalendarReadings(text: string): Readings<DateOrder> {
  const parts = splitDate(text);
  return DATE_ORDERS.flatMap((convention) => {
    const value = parseCalendarDate(parts, convention);
    return value ? { convention, value } : [];
  });
}

/**
 * Returns a function that gives the ISO 8601 date-time that a text denotes under each date order, with an
 * offset only if the text states one. It caches calendar dates, of which a file has few.
 */
export function createDateParser(): (text: string) => Readings<DateOrder> {
  const getCachedReadings = memoize(getCalendarReadings);
  return (text) => {
    if (text.length > MAX_DATE_LENGTH) return [];
    const normalizedText = expandSerialDate(text.normalize('NFKC')).toLowerCase();
    const timeMatch = TIME_PATTERN.exec(normalizedText);
    const time = timeMatch ? formatTime(timeMatch) : '00:00:00';
    if (time === null) return [];
    return getCachedReadings(normalizedText.slice(0, timeMatch?.index)).map(({ convention, value }) => ({
      convention,
      value: `${value}T${time}`,
    }));
  };
}

/** Returns a function that converts a date reading to UTC, taking one without an offset as local to `timeZone`. */
export function createInstantConverter(timeZone: string): (dateTime: string) => string {
  // A time zone lookup costs more than parsing the rest of the row.
  const lookUpOffset = memoize((localHour: string) => dayjs.tz(`${localHour}:00:00`, timeZone).format('Z'));
  const getWholeDayOffset = memoize((date: string) => {
    const offset = lookUpOffset(`${date}T00`);
    return offset === lookUpOffset(`${date}T23`) ? offset : null;
  });
  return (dateTime) => {
    const hasOffset = dateTime.length > 19;
    const offset = hasOffset
      ? ''
      : (getWholeDayOffset(dateTime.slice(0, 10)) ?? lookUpOffset(dateTime.slice(0, 13)));
    return new Date(dateTime + offset).toISOString();
  };
}
