import polyline from '@mapbox/polyline';
import { z } from 'zod';

import type { Position, Travel } from '@/domain/planning/travel';
import { ServiceError, type ServiceClient } from '@/server/integrations/selfHosted/client';

/** Without a cutoff, Valhalla moves a position to a road up to 35 km away and does not report it. */
const SEARCH_CUTOFF_M = 500;
const SHAPE_PRECISION = 6;

/** Distance limit, unconnected regions, no road nearby, and no path: one position can fail a whole request. */
const noPathErrorSchema = z.object({ error_code: z.literal([154, 170, 171, 442]) });
const measureSchema = z.number().min(0);

export interface RoadLeg extends Travel {
  path: Position[];
}

/** One method per Valhalla action. A null result means that some pair of the positions has no path. */
export interface ValhallaApi {
  /** For each position, whether a road is within `SEARCH_CUTOFF_M`. */
  locatePositions: (positions: Position[]) => Promise<boolean[]>;
  requestMatrix: (sources: Position[], targets: Position[]) => Promise<(Travel | null)[][] | null>;
  requestRoute: (positions: Position[]) => Promise<RoadLeg[] | null>;
}

function formatLocations(positions: Position[]): object[] {
  return positions.map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_M }));
}

function convertTravel(durationS: number, distanceKm: number): Travel {
  return { durationS: Math.round(durationS), distanceM: Math.round(distanceKm * 1_000) };
}

function handleNoPathError(error: unknown): null {
  if (error instanceof ServiceError && noPathErrorSchema.safeParse(error.refusalBody).success) return null;
  throw error;
}

export function createValhallaApi(client: ServiceClient, signal?: AbortSignal): ValhallaApi {
  function postAction<Reply>(action: string, body: object, replySchema: z.ZodType<Reply>): Promise<Reply> {
    const data = { ...body, costing: 'auto', units: 'kilometers' };
    return client.requestJson({ method: 'POST', url: action, data, signal }, replySchema);
  }

  return {
    async locatePositions(positions) {
      const replySchema = z
        .array(z.object({ edges: z.array(z.unknown()).nullable() }))
        .length(positions.length);
      const locations = await postAction('locate', { locations: formatLocations(positions) }, replySchema);
      return locations.map(({ edges }) => Boolean(edges?.length));
    },

    async requestMatrix(sources, targets) {
      const tableSchema = z
        .array(z.array(measureSchema.nullable()).length(targets.length))
        .length(sources.length);
      const reply = await postAction(
        'sources_to_targets',
        { sources: formatLocations(sources), targets: formatLocations(targets), verbose: false },
        z.object({ sources_to_targets: z.object({ durations: tableSchema, distances: tableSchema }) }),
      ).catch(handleNoPathError);
      if (!reply) return null;
      const { durations, distances } = reply.sources_to_targets;
      return durations.map((rowDurationsS, row) =>
        rowDurationsS.map((durationS, column) => {
          const distanceKm = distances[row]?.[column] ?? null;
          return durationS === null || distanceKm === null ? null : convertTravel(durationS, distanceKm);
        }),
      );
    },

    async requestRoute(positions) {
      const legSchema = z.object({
        shape: z.string(),
        summary: z.object({ time: measureSchema, length: measureSchema }),
      });
      const reply = await postAction(
        'route',
        { locations: formatLocations(positions), directions_type: 'none' },
        z.object({ trip: z.object({ legs: z.array(legSchema).length(positions.length - 1) }) }),
      ).catch(handleNoPathError);
      if (!reply) return null;
      return reply.trip.legs.map(({ shape, summary }) => ({
        ...convertTravel(summary.time, summary.length),
        path: polyline.decode(shape, SHAPE_PRECISION).map(([lat, lng]) => ({ lat, lng })),
      }));
    },
  };
}
