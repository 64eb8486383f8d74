import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { getBusinessDate, resolveTimeZone, type TimeZone } from '@/domain/company/businessDay';
import { serverClock } from '@/store/serverClock';

import { useCompany } from './useCompany';

const TICK_INTERVAL_MS = 30_000;

interface BusinessClock {
  nowMs: number;
  timeZone: TimeZone;
  /** The company's business date. */
  today: string;
}

/**
 * The current time, corrected by the server's clock and updated twice a minute. With `isZoneDeferred`, the first
 * render uses the company's stored UTC offset, because the engine's first time zone lookup takes several frames.
 */
export function useBusinessClock({ isZoneDeferred = false } = {}): BusinessClock {
  const company = useCompany().data;
  const isZoneResolved = useDeferredValue(true, isZoneDeferred ? false : undefined);
  const timeZone = company && isZoneResolved ? resolveTimeZone(company) : (company?.utcOffsetMinutes ?? 0);
  const [nowMs, setNowMs] = useState(serverClock.getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverClock.getTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => ({ nowMs, timeZone, today: getBusinessDate(nowMs, timeZone) }), [nowMs, timeZone]);
}
