import { windowed } from 'es-toolkit';

import { estimateTravel, type EstimateSettings } from '@/domain/planning/estimates';
import type { Position, Travel } from '@/domain/planning/travel';

const ESTIMATE_SETTINGS: EstimateSettings = { detourFactor: 1.35, speedKmh: 30 };

export interface Leg extends Travel {
  /** Includes both ends. */
  path: Position[];
  isEstimate: boolean;
}

/** Returns the drive from each of `positions` to the next. */
export function getLegs(positions: readonly Position[]): Leg[] {
  return windowed(positions, 2).flatMap(([from, to]) =>
    from && to ? { ...estimateTravel(from, to, ESTIMATE_SETTINGS), path: [from, to], isEstimate: true } : [],
  );
}
