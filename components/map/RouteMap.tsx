import type { ReactNode } from 'react';

import { getRouteColor } from '@/constants';
import { hasPosition } from '@/domain/deliveries/checkIn';
import type { DeliveryRoute, RouteSummary } from '@/domain/deliveries/schemas';
import type { OrderMarker, OrderMarkerList } from '@/domain/planning/schemas';
import { useRouteOutlines } from '@/hooks/planning/usePlanning';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLocations } from '@/hooks/useLocations';
import { formatCount } from '@/lib/format';

import type { MapMarker } from './MapCanvasProps';
import { MapPanel } from './MapPanel';
import { createDepotMarker, createStopMarkers } from './markers';

interface RouteMapProps {
  /** Drawn with numbered stops in their status colours. */
  route?: DeliveryRoute;
  /** Each drawn in the colour of its index. */
  overviewRoutes?: readonly RouteSummary[];
  unplannedOrders?: readonly OrderMarker[];
  /** Each drawn at its location, in place of that location's unplanned orders. */
  locationCounts?: OrderMarkerList['locationCounts'];
  /** Defaults to the location of the routes. */
  depot?: DeliveryRoute['location'];
  selectedStopId?: string | null;
  selectedOrderIds?: readonly string[];
  isEmbedded?: boolean;
  onSelectStop?: (stopId: string) => void;
  onSelectOrder?: (orderId: string) => void;
  onSelectLocation?: (locationId: string) => void;
  onSelectRoute?: (route: RouteSummary) => void;
}

export function RouteMap({
  route,
  overviewRoutes = [],
  unplannedOrders = [],
  locationCounts = [],
  depot = (route ?? overviewRoutes[0])?.location,
  selectedStopId,
  selectedOrderIds,
  isEmbedded,
  onSelectStop,
  onSelectOrder,
  onSelectLocation,
  onSelectRoute,
}: RouteMapProps): ReactNode {
  const theme = useAppTheme();
  const { data: locations } = useLocations();
  const loadedOutlines = useRouteOutlines(overviewRoutes.map(({ id }) => id));
  const outlines = overviewRoutes.flatMap((summary, index) => {
    const outline = loadedOutlines.find(({ id }) => id === summary.id);
    return outline ? { ...outline, summary, color: getRouteColor(index) } : [];
  });
  const selectedIds = new Set(selectedOrderIds);

  const depotMarkers = depot ? [createDepotMarker(depot, theme)] : [];
  const routeMarkers = [
    ...createStopMarkers(route?.stops ?? [], theme, selectedStopId).map((marker) => ({
      ...marker,
      onPress: () => onSelectStop?.(marker.id),
    })),
    ...outlines.flatMap(({ summary, stopPositions, color }) =>
      stopPositions.map((position, index) => ({
        id: `${summary.id}:${index}`,
        position,
        label: `Stop of ${summary.driverName ?? 'a route without a driver'}`,
        color,
        onPress: () => onSelectRoute?.(summary),
      })),
    ),
  ];
  const orderMarkers = unplannedOrders.filter(hasPosition).map(({ id, lat, lng, number, address }) => ({
    id,
    position: { lat, lng },
    label: `Unplanned: ${number}, ${address}`,
    color: selectedIds.has(id) ? theme.colors.mapSelection : theme.colors.outline,
    onPress: () => onSelectOrder?.(id),
  }));
  const countMarkers = locationCounts.flatMap(({ locationId, orderCount }) => {
    const location = locations?.find(({ id }) => id === locationId);
    if (!location) return [];
    return {
      id: locationId,
      position: location,
      label: `${location.name}: ${formatCount(orderCount, 'unplanned order')}`,
      text: String(orderCount),
      color: theme.colors.outline,
      onPress: () => onSelectLocation?.(locationId),
    };
  });
  // Both would have the same position.
  const isDepotCounted = countMarkers.some(
    ({ position }) => position.lat === depot?.lat && position.lng === depot.lng,
  );
  const markers: (MapMarker & { onPress?: () => void })[] = [
    ...(isDepotCounted ? [] : depotMarkers),
    ...countMarkers,
    ...orderMarkers,
    ...routeMarkers,
  ];
  const lines = route
    ? [{ id: route.id, polyline: route.polyline, color: theme.colors.primaryContainer }]
    : outlines;

  // An open route is framed alone. Otherwise the view follows each kind of marker as it loads.
  const framedGroups =
    route && routeMarkers.length > 0
      ? [depotMarkers, routeMarkers]
      : [depotMarkers, routeMarkers, countMarkers, countMarkers.length > 0 ? [] : orderMarkers];
  return (
    <MapPanel
      label="Route map"
      isEmbedded={isEmbedded}
      markers={markers}
      lines={lines.filter((line) => line.polyline)}
      framedPositions={framedGroups.flat().map((marker) => marker.position)}
      frameKey={[
        route?.id,
        route && routeMarkers.length,
        depot?.name,
        ...framedGroups.map((group) => group.length > 0),
      ].join()}
      onPressMarker={(markerId) => markers.find(({ id }) => id === markerId)?.onPress?.()}
    />
  );
}
