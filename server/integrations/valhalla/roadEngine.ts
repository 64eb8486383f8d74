import type { Position } from '@/domain/planning/travel';
import { createServiceClient, type ServiceOptions } from '@/server/integrations/selfHosted/client';

import { createValhallaApi, type RoadLeg } from './api';
import { fetchLegs } from './legs';
import { fetchMatrix, type RoadMatrix } from './matrix';

/** Both methods throw `ServiceError` if the engine is down, slow or misconfigured. */
export interface RoadEngine {
  fetchMatrix: (
    positions: Position[],
    options?: { signal?: AbortSignal; onProgress?: (fraction: number) => void },
  ) => Promise<RoadMatrix>;
  /** The drive from each position to the next; null where no road connects the two. */
  fetchLegs: (positions: Position[], options?: { signal?: AbortSignal }) => Promise<(RoadLeg | null)[]>;
}

export function createValhallaEngine({ baseUrl, timeoutMs = 30_000 }: ServiceOptions): RoadEngine {
  const client = createServiceClient('Valhalla', { baseUrl, timeoutMs });
  return {
    fetchMatrix: (positions, { signal, onProgress } = {}) =>
      fetchMatrix(createValhallaApi(client, signal), positions, onProgress),
    fetchLegs: (positions, { signal } = {}) => fetchLegs(createValhallaApi(client, signal), positions),
  };
}
