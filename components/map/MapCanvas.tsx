import { partition } from 'es-toolkit';
import { memo, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';

import { decodePath } from '@/domain/planning/paths';
import type { Position } from '@/domain/planning/travel';
import { useAppTheme } from '@/hooks/useAppTheme';

import { LINE_CASING_WIDTH, LINE_WIDTH, type MapCanvasProps, type MapLine } from './MapCanvasProps';
import { isBadge, MarkerBadge } from './MarkerBadge';
import { getMapRegion } from './region';

const MARGIN_FACTOR = 1.4;
/** Every marker is a native view, and thousands of them stall a phone. */
const MAX_DOT_COUNT = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertPosition({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function getNativeRegion(positions: readonly Position[]): Region {
  const { center, latSpan, lngSpan } = getMapRegion(positions);
  return {
    ...convertPosition(center),
    latitudeDelta: Math.min(latSpan * MARGIN_FACTOR, 2 * (90 - Math.abs(center.lat))),
    longitudeDelta: Math.min(lngSpan * MARGIN_FACTOR, 359),
  };
}

const RouteLine = memo(function RouteLine({ polyline, color }: MapLine): ReactNode {
  const { colors } = useAppTheme();
  const coordinates = decodePath(polyline).map(convertPosition);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.background}
        strokeWidth={LINE_CASING_WIDTH}
        zIndex={1}
      />
      <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={LINE_WIDTH} zIndex={2} />
    </>
  );
});

export function MapCanvas({
  markers,
  lines,
  framedPositions,
  tileUrl,
  cameraRef,
  onPressMarker,
  onPressMap,
}: MapCanvasProps): ReactNode {
  const { dark: isDark } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => getNativeRegion(framedPositions));
  const [badges, dots] = partition(markers, isBadge);
  const isAndroid = Platform.OS === 'android';
  useImperativeHandle(cameraRef, () => ({
    resetView: () => mapRef.current?.animateToRegion(getNativeRegion(framedPositions)),
  }));

  return (
    <MapView
      // On iOS overlays stack in the order of insertion, so tiles that are added later would cover the lines.
      key={tileUrl}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={isAndroid ? 'none' : 'mutedStandard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {tileUrl !== null && (
        <UrlTile urlTemplate={tileUrl} tileSize={isAndroid ? 512 : 256} zIndex={0} shouldReplaceMapContent />
      )}
      {lines.map((line) => (
        <RouteLine key={line.id} {...line} />
      ))}
      {[...dots.slice(0, MAX_DOT_COUNT), ...badges].map((marker) => (
        <Marker
          // Android draws a marker from a bitmap of its view and reads `zIndex` once; a new key renews both.
          key={`${marker.id} ${marker.color} ${marker.text} ${marker.icon} ${marker.isSelected}`}
          coordinate={convertPosition(marker.position)}
          anchor={CENTER_ANCHOR}
          zIndex={Number(isBadge(marker)) + Number(marker.isSelected ?? false)}
          accessibilityLabel={marker.label}
          stopPropagation
          onPress={() => onPressMarker?.(marker.id)}
        >
          <MarkerBadge {...marker} />
        </Marker>
      ))}
    </MapView>
  );
}
