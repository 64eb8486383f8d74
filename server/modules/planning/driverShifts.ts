import { and, eq, isNull } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';

import { getBusinessDate, getTimeOfDayS } from '@/domain/company/businessDay';
import { parseTimeOfDay } from '@/domain/deliveries/schedule';
import type { CreateDayPlan } from '@/domain/planning/dayPlan';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { getCompany } from '@/server/modules/company/queries';
import { routes } from '@/server/modules/deliveries/tables';

/** In seconds after midnight. */
export interface TimeInterval {
  startS: number;
  endS: number;
}

function roundUpToMinute(timeS: number): number {
  return Math.ceil(timeS / 60) * 60;
}

/** Returns an empty interval at the end of `shift` when none of it is free. */
function findLongestFreeInterval(shift: TimeInterval, busyIntervals: readonly TimeInterval[]): TimeInterval {
  let freeIntervals = [shift];
  for (const busy of busyIntervals) {
    freeIntervals = freeIntervals
      .flatMap(({ startS, endS }) => [
        { startS, endS: Math.min(endS, busy.startS) },
        { startS: Math.max(startS, roundUpToMinute(busy.endS)), endS },
      ])
      .filter(({ startS, endS }) => startS < endS);
  }
  return maxBy(freeIntervals, ({ startS, endS }) => endS - startS) ?? { ...shift, startS: shift.endS };
}

/** For each of `vehicles`, the longest part of its shift that is neither past nor taken by another route of its driver. */
export async function getFreeShifts(
  db: Database,
  { date, vehicles }: Pick<CreateDayPlan, 'date' | 'vehicles'>,
): Promise<TimeInterval[]> {
  const { timeZone } = await getCompany(db);
  const nowMs = Date.now();
  const isToday = date === getBusinessDate(nowMs, timeZone);
  const nowS = isToday ? getTimeOfDayS(nowMs, timeZone) : 0;
  const unfinishedRoutes = await db
    .select({
      driverId: routes.driverId,
      startTime: routes.startTime,
      startedAt: routes.startedAt,
      etaMinutes: routes.etaMinutes,
    })
    .from(routes)
    .where(
      and(eq(routes.date, date), matchAny(routes.status, ['draft', 'active']), isNull(routes.discardedAt)),
    );

  return vehicles.map((vehicle) => {
    const routeIntervals = unfinishedRoutes.flatMap(({ driverId, startTime, startedAt, etaMinutes }) => {
      if (driverId !== vehicle.driverId || !etaMinutes) return [];
      const startS =
        isToday && startedAt
          ? nowS - Math.round((nowMs - Date.parse(startedAt)) / 1_000)
          : Math.max(parseTimeOfDay(startTime), nowS);
      return { startS, endS: startS + etaMinutes * 60 };
    });
    const shift = { startS: parseTimeOfDay(vehicle.startTime), endS: parseTimeOfDay(vehicle.endTime) };
    return findLongestFreeInterval(shift, [{ startS: 0, endS: nowS }, ...routeIntervals]);
  });
}
