import type { Company } from '@/domain/company/schemas';

import { formatNumber } from './numbers';

type UnitSystem = Company['unitSystem'];

const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1_609.344;
const MINUTES_PER_DAY = 1_440;

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial') {
    const distanceFt = Math.round(distanceM / METRES_PER_FOOT);
    return distanceFt < 1_000 ? `${distanceFt} ft` : `${formatNumber(distanceM / METRES_PER_MILE)} mi`;
  }
  const roundedDistanceM = Math.round(distanceM);
  return roundedDistanceM < 1_000 ? `${roundedDistanceM} m` : `${formatNumber(distanceM / 1_000)} km`;
}

export function formatDuration(durationMinutes: number): string {
  const minutes = Math.round(durationMinutes);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY)
    return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  const hours = Math.round(minutes / 60);
  return `${Math.floor(hours / 24)} d${hours % 24 ? ` ${hours % 24} h` : ''}`;
}

export function formatTemperature(tempC: number, unitSystem: UnitSystem): string {
  return unitSystem === 'imperial' ? `${Math.round(tempC * 1.8 + 32)}°F` : `${Math.round(tempC)}°C`;
}
