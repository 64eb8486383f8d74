import { clamp } from 'es-toolkit';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';

const MIN_ABSENCE_MS = 800;
const MIN_ABSENT_FRAME_COUNT = 4;
const MAX_ABSENT_FRAME_COUNT = 8;
/** The longest time between two reports of a code that stays in view. */
const MAX_FRAME_INTERVAL_MS = 250;

interface VisibleCode {
  lastSeenAtMs: number;
  absentFrameCount: number;
  /** The most consecutive frames that missed the code while it stayed in view. */
  longestGapFrameCount: number;
}

/** Elapsed time alone is no evidence of absence, because a stalled decoder analyses no frames. */
function hasLeftView(code: VisibleCode, timeMs: number): boolean {
  const requiredFrameCount = clamp(
    2 * code.longestGapFrameCount + 1,
    MIN_ABSENT_FRAME_COUNT,
    MAX_ABSENT_FRAME_COUNT,
  );
  return code.absentFrameCount >= requiredFrameCount && timeMs - code.lastSeenAtMs >= MIN_ABSENCE_MS;
}

/**
 * Returns a function that takes the barcodes of each frame, and returns those that came into view.
 * With `isSingleCodeDecoder`, a reported code can mask the others, so only an empty view shows their absence.
 */
export function createCameraScanFilter({ isSingleCodeDecoder = false } = {}): (
  scans: readonly Scan[],
  timeMs: number,
) => Scan[] {
  const visibleCodes = new Map<string, VisibleCode>();
  let lastDecodedAtMs = -Infinity;

  return (scans, timeMs) => {
    // One key for each form of a code, so that a label with both Code 128 and QR counts once.
    const scansByKey = new Map(scans.map((scan) => [normalizeProductCode(scan.text, scan.symbology), scan]));
    const newScans = [...scansByKey].filter(([key]) => !visibleCodes.has(key)).map(([, scan]) => scan);

    if (scans.length > 0) lastDecodedAtMs = timeMs;
    const isViewMasked = isSingleCodeDecoder && timeMs - lastDecodedAtMs < MAX_FRAME_INTERVAL_MS;
    for (const [key, code] of visibleCodes) {
      if (scansByKey.has(key) || isViewMasked) continue;
      code.absentFrameCount += 1;
      if (hasLeftView(code, timeMs)) visibleCodes.delete(key);
    }
    for (const key of scansByKey.keys()) {
      const code = visibleCodes.get(key);
      const longestGapFrameCount = code ? Math.max(code.longestGapFrameCount, code.absentFrameCount) : 0;
      visibleCodes.set(key, { lastSeenAtMs: timeMs, absentFrameCount: 0, longestGapFrameCount });
    }
    return newScans;
  };
}
