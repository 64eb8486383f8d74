export interface LocationFix {
  lat: number;
  lng: number;
  /** The radius of uncertainty, or null when the platform reports none. */
  accuracyM: number | null;
}

/** `unavailable` covers location services that are switched off, no signal and a timeout. */
export type LocationResult =
  { status: 'available'; fix: LocationFix } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests permission if needed and reads a fresh fix. Never rejects. */
  getCurrentFix: () => Promise<LocationResult>;
}
