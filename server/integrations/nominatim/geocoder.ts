import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/common/schemas';
import type { Position } from '@/domain/planning/travel';
import { createServiceClient, type ServiceOptions } from '@/server/integrations/selfHosted/client';

/** Only `address` is exact enough to check a driver's position against; the others are centroids. */
type GeocodePrecision = 'address' | 'street' | 'locality';

export interface GeocodedAddress extends Position {
  precision: GeocodePrecision;
  displayName: string;
}

export interface Geocoder {
  /** Null if nothing matches, or only a town or larger area. Throws `ServiceError`. */
  geocodeAddress: (address: string, options?: { signal?: AbortSignal }) => Promise<GeocodedAddress | null>;
}

const decimalSchema = z.string().min(1).transform(Number);
const searchReplySchema = z.array(
  z.object({
    lat: decimalSchema.pipe(latitudeSchema),
    lon: decimalSchema.pipe(longitudeSchema),
    display_name: z.string(),
    place_rank: z.number(),
  }),
);

/** Nominatim ranks houses from 28, streets from 26, and villages, suburbs and postcodes from 19. */
function getPrecision(placeRank: number): GeocodePrecision | null {
  if (placeRank >= 28) return 'address';
  if (placeRank >= 26) return 'street';
  return placeRank >= 19 ? 'locality' : null;
}

export function createNominatimGeocoder({ baseUrl, timeoutMs = 5_000 }: ServiceOptions): Geocoder {
  const client = createServiceClient('Nominatim', { baseUrl, timeoutMs });
  return {
    async geocodeAddress(address, { signal } = {}) {
      const query = address
        .split(/[\r\n,]+/)
        .map((part) => part.trim())
        .filter(Boolean)
        .join(', ');
      if (!query) return null;
      const params = { q: query, format: 'jsonv2', limit: 1 };
      const [match] = await client.requestJson({ url: 'search', params, signal }, searchReplySchema);
      const precision = match && getPrecision(match.place_rank);
      if (!match || !precision) return null;
      return { lat: match.lat, lng: match.lon, precision, displayName: match.display_name };
    },
  };
}
