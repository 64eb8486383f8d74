import { planningApi } from '@/apis/planning';

import { useApiQuery } from '../useApiQuery';
import { useAppTheme } from '../useAppTheme';

/** The URL template of Mapbox's Static Tiles API for the current theme. Null when the server has no token. */
export function useMapTileUrl(): string | null {
  const token = useApiQuery(planningApi.getMapSettings, {}, { staleTimeMs: 3_600_000 }).data?.mapboxToken;
  const styleId = useAppTheme().dark ? 'dark-v11' : 'streets-v12';
  if (!token) return null;
  return `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;
}
