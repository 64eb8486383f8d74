import getHaversineDistanceM from 'haversine-distance';

import type { Violation } from '@/domain/api/problems';
import type { Position } from '@/domain/planning/travel';

import type { CheckIn } from './requests';
import type { CheckInFlag, Stop } from './schemas';

export const MAX_CHECK_IN_DISTANCE_M = 150;
const MAX_FIX_ACCURACY_M = 100;

/** After this many inaccurate fixes, the driver may check in with a note. */
export const MAX_INACCURATE_FIX_COUNT = 3;

interface Coordinates {
  lat?: number | null;
  lng?: number | null;
  isPositionApproximate?: boolean;
}

export type CheckInResult = Pick<
  Stop,
  'checkInLat' | 'checkInLng' | 'checkInAccuracyM' | 'distanceM' | 'flag' | 'note'
>;

export function getPosition({ lat, lng }: Coordinates): Position | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function hasPosition<Item extends Coordinates>(item: Item): item is Item & Position {
  return getPosition(item) !== null;
}

/** The position to navigate to and to check in against. */
export function getExactPosition(stop: Coordinates): Position | null {
  return stop.isPositionApproximate ? null : getPosition(stop);
}

export function isFixInaccurate({ accuracyM }: Pick<CheckIn, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) > MAX_FIX_ACCURACY_M;
}

function getCheckInFlag(checkIn: CheckIn, distanceM: number | null): CheckInFlag | null {
  if (!getPosition(checkIn)) return 'no_gps';
  if (distanceM === null) return 'no_coordinates';
  if (isFixInaccurate(checkIn)) return 'low_accuracy';
  return distanceM > MAX_CHECK_IN_DISTANCE_M ? 'distance_exceeded' : null;
}

/** Returns the fields that `checkIn` records on `stop`. */
export function evaluateCheckIn(stop: Coordinates, checkIn: CheckIn): CheckInResult {
  const fix = getPosition(checkIn);
  const stopPosition = getExactPosition(stop);
  const distanceM = fix && stopPosition && Math.round(getHaversineDistanceM(fix, stopPosition));
  return {
    checkInLat: fix?.lat ?? null,
    checkInLng: fix?.lng ?? null,
    checkInAccuracyM: fix && typeof checkIn.accuracyM === 'number' ? Math.ceil(checkIn.accuracyM) : null,
    distanceM,
    flag: getCheckInFlag(checkIn, distanceM),
    note: checkIn.note ?? null,
  };
}

/** Returns the check-in's fix if it can become the position of the stop's address. */
export function getSavableFix(stop: Coordinates, checkIn: CheckIn): Position | null {
  return getExactPosition(stop) || isFixInaccurate(checkIn) ? null : getPosition(checkIn);
}

export function validateCheckIn({ flag, distanceM, note }: CheckInResult): Violation | null {
  if (!flag || note) return null;
  const detail = `note is required for a check-in with flag ${flag} and distanceM ${distanceM}`;
  return {
    code: 'note_required',
    detail,
    errors: [{ field: 'note', code: 'required', detail }],
    data: { flag, distanceM },
  };
}
