import type { DeliveryWindow } from '@/domain/orders/schemas';

const SECONDS_PER_DAY = 86_400;

export interface Visit {
  legDurationSeconds: number | null;
  deliveryWindow: DeliveryWindow | null;
}

interface Timing {
  departureS: number;
  serviceMinutes: number;
  /** No arrival is earlier than this. */
  notBeforeS?: number;
}

/** Converts `HH:mm` to seconds after midnight. */
export function parseTimeOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 3_600 + minutes * 60;
}

export function formatTimeOfDay(timeS: number): string {
  return new Date((timeS % SECONDS_PER_DAY) * 1_000).toISOString().slice(11, 16);
}

/**
 * Returns when service starts at each visit and when the last one ends, in seconds after midnight. A
 * driver who is early waits for the delivery window.
 */
export function scheduleVisits(
  visits: readonly Visit[],
  { departureS, serviceMinutes, notBeforeS = 0 }: Timing,
): { arrivalsS: number[]; endS: number } {
  let timeS = departureS;
  const arrivalsS = visits.map(({ legDurationSeconds, deliveryWindow }) => {
    const windowStartS = deliveryWindow ? parseTimeOfDay(deliveryWindow.start) : 0;
    const arrivalS = Math.max(timeS + (legDurationSeconds ?? 0), windowStartS, notBeforeS);
    timeS = arrivalS + serviceMinutes * 60;
    return arrivalS;
  });
  return { arrivalsS, endS: timeS };
}
