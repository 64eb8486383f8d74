import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';

dayjs.extend(relativeTime);

/** An instant, shown in the device's time zone, or a `YYYY-MM-DD` date, which no time zone shifts. */
export type DateInput = string | number | Date;

export function formatDate(date: DateInput): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatWeekdayDate(date: DateInput): string {
  return dayjs(date).format('ddd D MMM');
}

export function formatTime(instant: DateInput): string {
  return dayjs(instant).format('HH:mm');
}

export function formatDateTime(instant: DateInput): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Formats a past `instant`. One after `now` comes from clock skew and reads "just now". */
export function formatElapsedTime(instant: DateInput, now: DateInput = Date.now()): string {
  return dayjs(now).diff(instant, 'minute') < 1 ? 'just now' : dayjs(instant).from(now);
}

/** No-break spaces keep the age on one line in a narrow tile. */
export function formatLastUpdated(instant: DateInput, now?: DateInput): string {
  return `Last updated ${formatElapsedTime(instant, now).replace(/ /g, '\u00A0')}`;
}
