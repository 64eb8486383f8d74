import { expect, test } from 'vitest';

import { getStopEtas } from './etas';

const TIME_ZONE = 'Australia/Sydney';

const getInstant = (time) => `2027-03-02T${time}:00+11:00`;

function getEtas(time, { firstStop = {}, ...fields } = {}) {
  const createStop = (id, deliveryWindow = null) => ({
    id,
    status: 'pending',
    legDurationSeconds: 600,
    order: { deliveryWindow },
  });
  const stops = [
    { ...createStop('a'), ...firstStop },
    createStop('b'),
    createStop('c', { start: '11:00', end: '12:00' }),
  ];
  const route = {
    date: '2027-03-02',
    startTime: '09:00',
    serviceMinutes: 5,
    startedAt: null,
    stops,
    ...fields,
  };
  const etas = getStopEtas(route, Date.parse(getInstant(time)), TIME_ZONE);
  return [...etas.values()].map((eta) => eta.time + (eta.isLate ? ' late' : ''));
}

test('a route that has not started leaves at its start time, or now once that has passed, and waits for a window', () => {
  expect(getEtas('00:10')).toEqual(['09:10', '09:25', '11:00']);
  expect(getEtas('11:30')).toEqual(['11:40', '11:55', '12:10 late']);
  expect(getEtas('18:00', { date: '2027-03-03' })).toEqual(['09:10', '09:25', '11:00']);
});

test('a started route follows its last departure, and no time is in the past', () => {
  const startedAt = getInstant('08:00');
  expect(getEtas('08:04', { startedAt })).toEqual(['08:10', '08:25', '11:00']);
  expect(getEtas('08:30', { startedAt })).toEqual(['08:30', '08:45', '11:00']);
  expect(
    getEtas('08:32', { startedAt, firstStop: { status: 'arrived', checkInAt: getInstant('08:31') } }),
  ).toEqual(['08:46', '11:00']);
  expect(
    getEtas('08:35', { startedAt, firstStop: { status: 'delivered', closedAt: getInstant('08:33') } }),
  ).toEqual(['08:43', '11:00']);
});
