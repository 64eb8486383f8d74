import type { ServerConfig } from './config';
import { createOpenMeteoService, type WeatherService } from './integrations/openMeteo/weatherService';
import { createOutboundClient, type OutboundClient } from './integrations/outbound/client';
import { createWorkerPool, type WorkerPool } from './workers/pool';

/** Everything outside the database that the server calls. None of it is called inside a transaction. */
export interface Adapters {
  workerPool: WorkerPool;
  /** Calls the shops and feeds whose URLs users enter. */
  outboundClient: OutboundClient;
  /** Null without `WEATHER_URL`. */
  weatherService: WeatherService | null;
}

export function createAdapters(config: ServerConfig, workerUrl: URL): Adapters {
  return {
    workerPool: createWorkerPool({ workerUrl }),
    weatherService: config.WEATHER_URL ? createOpenMeteoService({ baseUrl: config.WEATHER_URL }) : null,
    outboundClient: createOutboundClient({ allowedHosts: config.OUTBOUND_ALLOWED_HOSTS }),
  };
}
