import { afterEach, expect, test, vi } from 'vitest';

import { formatDate, formatDateTime, formatLastUpdated, formatWeekdayDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['UTC', '1 Mar 2027, 02:30'],
  ['Pacific/Pago_Pago', '28 Feb 2027, 15:30'],
  ['Pacific/Kiritimati', '1 Mar 2027, 16:30'],
])('time zone %s shifts an instant but not a plain date', (timeZone, expectedDateTime) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatDateTime('2027-03-01T02:30:00Z')).toBe(expectedDateTime);
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
  expect(formatWeekdayDate('2027-03-01')).toBe('Mon 1 Mar');
});

test.each([
  ['2027-03-01T11:59:30Z', 'Last updated just\u00A0now'],
  ['2027-03-01T12:07:00Z', 'Last updated just\u00A0now'],
  ['2027-03-01T11:55:00Z', 'Last updated 5\u00A0minutes\u00A0ago'],
  ['2027-03-01T09:00:00Z', 'Last updated 3\u00A0hours\u00A0ago'],
  ['2027-02-26T12:00:00Z', 'Last updated 3\u00A0days\u00A0ago'],
])('formatLastUpdated(%s) at noon returns %s', (instant, expected) => {
  expect(formatLastUpdated(instant, '2027-03-01T12:00:00Z')).toBe(expected);
});
