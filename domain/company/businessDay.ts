import { memoize } from 'es-toolkit';

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

// On iOS, Hermes accepts only the zones in Apple's list, which omits some current names. A format without
// `timeZone` adds the device's own zone to that list.
new Intl.DateTimeFormat();

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in the company's `timeZone`. */
export function getBusinessDate(instant: Date | string | number, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}
