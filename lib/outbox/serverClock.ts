import { clamp } from 'es-toolkit';

import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

const OFFSET_KEY = 'clock-offset';
const MAX_ROUND_TRIP_MS = 2_000;
const STORED_OFFSET_TOLERANCE_MS = 1_000;

interface ServerClock {
  load: () => Promise<void>;
  /** Updates the offset from a reply that has just arrived. */
  recordSample: (sample: { serverTimeMs: number; roundTripMs: number }) => void;
  /** The device's time, corrected by the last known offset from the server's clock. */
  getTimeMs: () => number;
}

export function createServerClock(storage: KeyValueStorage, getDeviceTimeMs: () => number): ServerClock {
  let offsetMs: number | null = null;
  let storedOffsetMs = 0;

  return {
    async load() {
      const storedText = await storage.getItem(OFFSET_KEY);
      if (storedText === null) return;
      storedOffsetMs = Number(storedText) || 0;
      offsetMs ??= storedOffsetMs;
    },
    recordSample({ serverTimeMs, roundTripMs }) {
      const minOffsetMs = serverTimeMs - getDeviceTimeMs();
      // A slow reply may have been stamped long before it arrived, so it only bounds the offset.
      offsetMs =
        roundTripMs > MAX_ROUND_TRIP_MS
          ? clamp(offsetMs ?? 0, minOffsetMs, minOffsetMs + roundTripMs)
          : minOffsetMs;
      if (Math.abs(offsetMs - storedOffsetMs) <= STORED_OFFSET_TOLERANCE_MS) return;
      storedOffsetMs = offsetMs;
      storage.setItem(OFFSET_KEY, String(offsetMs)).catch(logError);
    },
    getTimeMs: () => getDeviceTimeMs() + (offsetMs ?? 0),
  };
}
