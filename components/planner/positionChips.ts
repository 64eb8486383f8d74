import type { StatusAppearance } from '@/constants';

export function getPositionChip({
  lat,
  isPositionApproximate,
}: {
  lat: number | null;
  isPositionApproximate?: boolean;
}): StatusAppearance | null {
  if (lat === null) return { label: 'No pin', tone: 'warning', icon: 'location-off' };
  return isPositionApproximate
    ? { label: 'Approximate pin', tone: 'neutral', icon: 'location-searching' }
    : null;
}
