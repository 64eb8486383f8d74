import { compact } from 'es-toolkit';

import { getBusinessDate, getTimeOfDayS, type TimeZone } from '@/domain/company/businessDay';

import { formatTimeOfDay, parseTimeOfDay, scheduleVisits } from './schedule';
import type { DeliveryRoute } from './schemas';

export interface StopEta {
  /** `HH:mm` in the company's time zone. */
  time: string;
  /** After the end of the delivery window. */
  isLate: boolean;
}

/** When the van left, or is expected to leave, the last place that it reached. */
function getLastDepartureMs({ startedAt, stops, serviceMinutes }: DeliveryRoute, nowMs: number): number {
  const departuresMs = compact([startedAt, ...stops.map((stop) => stop.closedAt)]).map(Date.parse);
  const expectedDeparturesMs = stops.flatMap(({ status, checkInAt }) =>
    status === 'arrived' && checkInAt ? Math.max(Date.parse(checkInAt) + serviceMinutes * 60_000, nowMs) : [],
  );
  return Math.max(...departuresMs, ...expectedDeparturesMs);
}

/** When the drive to the first pending stop starts, and the current time, in seconds after midnight. */
export function getDepartureTiming(
  route: DeliveryRoute,
  nowMs: number,
  timeZone: TimeZone,
): { departureS: number; notBeforeS: number } {
  const isUpcoming = !route.startedAt && route.date > getBusinessDate(nowMs, timeZone);
  const notBeforeS = isUpcoming ? 0 : getTimeOfDayS(nowMs, timeZone);
  const departureS = route.startedAt
    ? notBeforeS + (getLastDepartureMs(route, nowMs) - nowMs) / 1_000
    : Math.max(parseTimeOfDay(route.startTime), notBeforeS);
  return { departureS, notBeforeS };
}

/** Returns the expected time of each pending stop, by stop id, from the route's progress so far. */
export function getStopEtas(route: DeliveryRoute, nowMs: number, timeZone: TimeZone): Map<string, StopEta> {
  const { departureS, notBeforeS } = getDepartureTiming(route, nowMs, timeZone);
  const visits = route.stops
    .filter((stop) => stop.status === 'pending')
    .map(({ id, legDurationSeconds, order }) => ({
      id,
      legDurationSeconds,
      deliveryWindow: order.deliveryWindow,
    }));
  const { arrivalsS } = scheduleVisits(visits, {
    departureS,
    notBeforeS,
    serviceMinutes: route.serviceMinutes,
  });
  return new Map(
    visits.map(({ id, deliveryWindow }, index) => {
      const arrivalS = arrivalsS[index] ?? notBeforeS;
      const isLate = deliveryWindow !== null && arrivalS >= parseTimeOfDay(deliveryWindow.end) + 60;
      return [id, { time: formatTimeOfDay(arrivalS), isLate }];
    }),
  );
}
