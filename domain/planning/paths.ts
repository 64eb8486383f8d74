import polyline from '@mapbox/polyline';

import type { Position } from './travel';

/** Returns an encoded polyline with precision 5. */
export function encodePath(path: readonly Position[]): string {
  return polyline.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePath(encodedPath: string): Position[] {
  return polyline.decode(encodedPath).map(([lat, lng]) => ({ lat, lng }));
}
