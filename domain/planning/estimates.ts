import getHaversineDistanceM from 'haversine-distance';
import { z } from 'zod';

import { createTravelMatrix, setTravel, type Position, type Travel, type TravelMatrix } from './travel';

export const estimateSettingsSchema = z.object({
  /** Road distance divided by great-circle distance. */
  detourFactor: z.number().min(1).max(3),
  speedKmh: z.number().min(3).max(200),
});
export type EstimateSettings = z.infer<typeof estimateSettingsSchema>;

/** Estimates a drive without a road engine. Rounding up preserves the triangle inequality. */
export function estimateTravel(
  from: Position,
  to: Position,
  { detourFactor, speedKmh }: EstimateSettings,
): Travel {
  const distanceM = getHaversineDistanceM(from, to) * detourFactor;
  return { distanceM: Math.ceil(distanceM), durationS: Math.ceil((distanceM * 3.6) / speedKmh) };
}

export function estimateMatrix(positions: Position[], settings: EstimateSettings): TravelMatrix {
  const matrix = createTravelMatrix(positions.length);
  positions.forEach((origin, from) => {
    positions.slice(0, from).forEach((destination, to) => {
      const travel = estimateTravel(origin, destination, settings);
      setTravel(matrix, from, to, travel);
      setTravel(matrix, to, from, travel);
    });
  });
  return matrix;
}
