import type { StatusAppearance } from '@/constants';
import type { Stop } from '@/domain/deliveries/schemas';

export function getPositionChip({
  lat,
  isPositionApproximate,
}: Pick<Stop, 'lat' | 'isPositionApproximate'>): StatusAppearance | null {
  if (lat === null) return { label: 'No pin', tone: 'warning', icon: 'location-off' };
  return isPositionApproximate
    ? { label: 'Approximate pin', tone: 'neutral', icon: 'location-searching' }
    : null;
}
