import { statuses, type AppTheme } from '@/constants';
import { hasPosition } from '@/domain/deliveries/checkIn';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';

import type { MapMarker } from './MapCanvasProps';

export function createDepotMarker(location: DeliveryRoute['location'], { colors }: AppTheme): MapMarker {
  return { id: 'depot', position: location, label: location.name, icon: 'warehouse', color: colors.primary };
}

export function createStopMarkers(
  stops: readonly Stop[],
  { colors, tones }: AppTheme,
  selectedStopId?: string | null,
): MapMarker[] {
  return stops.filter(hasPosition).map(({ id, lat, lng, seq, status }) => ({
    id,
    position: { lat, lng },
    label: `Stop ${seq}, ${status}`,
    text: String(seq),
    color: id === selectedStopId ? colors.secondary : tones[statuses.stop[status].tone].text,
    isSelected: id === selectedStopId,
  }));
}
