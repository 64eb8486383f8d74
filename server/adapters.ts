import type { ServerConfig } from './config';
import { createNominatimGeocoder, type Geocoder } from './integrations/nominatim/geocoder';
import { createOpenMeteoService, type WeatherService } from './integrations/openMeteo/weatherService';
import { createOutboundClient, type OutboundClient } from './integrations/outbound/client';
import { createValhallaEngine, type RoadEngine } from './integrations/valhalla/roadEngine';
import { createWorkerPool, type WorkerPool } from './workers/pool';

/** Everything outside the database that the server calls. None of it is called inside a transaction. */
export interface Adapters {
  workerPool: WorkerPool;
  /** Calls the shops and feeds whose URLs users enter. */
  outboundClient: OutboundClient;
  /** Null without `ROUTING_URL`. */
  roadEngine: RoadEngine | null;
  /** Null without `GEOCODER_URL`. */
  geocoder: Geocoder | null;
  /** Null without `WEATHER_URL`. */
  weatherService: WeatherService | null;
}

export function createAdapters(config: ServerConfig, workerUrl: URL): Adapters {
  return {
    workerPool: createWorkerPool({ workerUrl }),
    roadEngine: config.ROUTING_URL ? createValhallaEngine({ baseUrl: config.ROUTING_URL }) : null,
    geocoder: config.GEOCODER_URL ? createNominatimGeocoder({ baseUrl: config.GEOCODER_URL }) : null,
    weatherService: config.WEATHER_URL ? createOpenMeteoService({ baseUrl: config.WEATHER_URL }) : null,
    outboundClient: createOutboundClient({ allowedHosts: config.OUTBOUND_ALLOWED_HOSTS }),
  };
}
