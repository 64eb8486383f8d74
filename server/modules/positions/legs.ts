import { keyBy, sortBy, windowed } from 'es-toolkit';

import { formatCoordinates } from '@/domain/planning/coordinates';
import { estimateTravel, type EstimateSettings } from '@/domain/planning/estimates';
import { decodePath, encodePath } from '@/domain/planning/paths';
import type { Position, Travel } from '@/domain/planning/travel';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import type { RoadLeg } from '@/server/integrations/valhalla/api';

import { getEstimateSettings } from './queries';
import { estimateSettings, roadLegs } from './tables';

interface Leg extends Travel {
  /** Includes both ends. */
  path: Position[];
  isEstimate: boolean;
}

function getLegEnds(positions: readonly Position[]): { legKey: string; from: Position; to: Position }[] {
  return windowed(positions, 2).flatMap(([from, to]) =>
    from && to ? { legKey: `${formatCoordinates(from)};${formatCoordinates(to)}`, from, to } : [],
  );
}

/** Returns the drive from each of `positions` to the next: the cached road leg, or else an estimate. */
export async function getLegs(db: Database, positions: readonly Position[]): Promise<Leg[]> {
  const legEnds = getLegEnds(positions);
  const legKeys = legEnds.map((ends) => ends.legKey);
  const rowsByKey = keyBy(
    await db.select().from(roadLegs).where(matchAny(roadLegs.legKey, legKeys)),
    (row) => row.legKey,
  );
  const settings = await getEstimateSettings(db);
  return legEnds.map(({ legKey, from, to }) => {
    const row = rowsByKey[legKey];
    if (!row) return { ...estimateTravel(from, to, settings), path: [from, to], isEstimate: true };
    return {
      distanceM: row.distanceM,
      durationS: row.durationS,
      path: decodePath(row.polyline),
      isEstimate: false,
    };
  });
}

/** Caches `legs`, which join `positions`. Returns how many were new. */
export async function saveRoadLegs(
  db: Database,
  positions: readonly Position[],
  legs: readonly (RoadLeg | null)[],
): Promise<number> {
  const rows = getLegEnds(positions).flatMap(({ legKey }, index) => {
    const leg = legs[index];
    return leg
      ? { legKey, distanceM: leg.distanceM, durationS: leg.durationS, polyline: encodePath(leg.path) }
      : [];
  });
  if (rows.length === 0) return 0;
  // Key order prevents a deadlock between concurrent inserts.
  const { rowCount } = await db
    .insert(roadLegs)
    .values(sortBy(rows, ['legKey']))
    .onConflictDoNothing();
  return rowCount ?? 0;
}

export async function saveEstimateSettings(db: Database, settings: EstimateSettings): Promise<void> {
  await db
    .insert(estimateSettings)
    .values(settings)
    .onConflictDoUpdate({ target: estimateSettings.isSingleton, set: settings });
}
