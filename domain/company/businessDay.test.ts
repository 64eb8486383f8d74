import { expect, onTestFinished, test, vi } from 'vitest';

import { getBusinessDate, getTimeOfDayS, getUtcOffsetMinutes, resolveTimeZone } from './businessDay';

const { DateTimeFormat } = Intl;

function mockDateTimeFormat(createFormat) {
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return createFormat(locale, options);
  });
  onTestFinished(() => spy.mockRestore());
}

test.each(['00:05', '09:30', '12:00', '21:45'])(
  '%s is read correctly on a device that forces a 12-hour clock',
  (time) => {
    const instantMs = Date.parse(`2027-03-02T${time}:00+11:00`);
    const expectedTimeS = getTimeOfDayS(instantMs, 'Australia/Sydney');
    mockDateTimeFormat((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h12' }));
    expect(getTimeOfDayS(instantMs, 'Australia/Sydney')).toBe(expectedTimeS);
  },
);

test.each([
  ['Asia/Kolkata', '2027-03-02T23:59:59.999Z', 330],
  ['America/St_Johns', '2027-01-01T00:00:30Z', -210],
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
])('the offset of %s at %s is %d minutes', (timeZone, instant, expectedMinutes) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expectedMinutes);
});

test("a device uses the server's offset only for a zone that it does not know", () => {
  mockDateTimeFormat((locale, options) => {
    if (options.timeZone === 'Asia/Yangon') throw new RangeError('unknown timeZone');
    return new DateTimeFormat(locale, options);
  });
  const timeZone = resolveTimeZone({ timeZone: 'Asia/Yangon', utcOffsetMinutes: 390 });
  const instantMs = Date.parse('2027-03-02T17:45:00Z');

  expect(getBusinessDate(instantMs, timeZone)).toBe('2027-03-03');
  expect(getTimeOfDayS(instantMs, timeZone)).toBe(15 * 60);
  expect(resolveTimeZone({ timeZone: 'Europe/Paris', utcOffsetMinutes: 60 })).toBe('Europe/Paris');
});
