import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import { useCallback, useEffect, useImperativeHandle, useState, type ReactNode } from 'react';

import type { Position } from '@/domain/planning/travel';
import { useLatestRef } from '@/hooks/scanner/useLatestRef';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { MapCanvasProps } from '../MapCanvasProps';
import { isBadge } from '../MarkerBadge';
import { getMapRegion } from '../region';
import { BadgeLayer, DotLayer, GridLayer, LineLayer, TileLayer } from './layers';

function framePositions(map: Leaflet.Map, positions: readonly Position[]): void {
  const { center, latSpan, lngSpan } = getMapRegion(positions);
  const bounds = Leaflet.latLngBounds(
    [center.lat - latSpan / 2, center.lng - lngSpan / 2],
    [center.lat + latSpan / 2, center.lng + lngSpan / 2],
  );
  // The right margin keeps markers clear of the buttons.
  map.fitBounds(bounds, { paddingTopLeft: [32, 32], paddingBottomRight: [80, 40], animate: false });
}

export function LeafletMap(props: MapCanvasProps): ReactNode {
  const { markers, lines, framedPositions, tileUrl, isEmbedded, cameraRef, onPressMap } = props;
  const { colors } = useAppTheme();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const propsRef = useLatestRef(props);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = Leaflet.map(container, {
        zoomControl: false,
        attributionControl: false,
        // Leaflet throws if a map is removed during this animation.
        zoomAnimation: false,
        zoomSnap: 0.25,
        minZoom: 2,
        maxZoom: 19,
        scrollWheelZoom: !isEmbedded,
      });
      framePositions(newMap, propsRef.current.framedPositions);
      newMap.on('click', ({ latlng }) =>
        propsRef.current.onPressMap?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
      );
      const observer = new ResizeObserver(() => {
        // On a hidden screen, the container can have a height and no width.
        if (container.clientWidth === 0 || container.clientHeight === 0) return;
        const previousSize = newMap.getSize();
        const isFirstLayout = previousSize.x === 0 || previousSize.y === 0;
        newMap.invalidateSize();
        if (isFirstLayout) framePositions(newMap, propsRef.current.framedPositions);
      });
      observer.observe(container);
      setMap(newMap);
      return () => {
        observer.disconnect();
        newMap.remove();
        setMap(null);
      };
    },
    [isEmbedded, propsRef],
  );

  useImperativeHandle(cameraRef, () => ({
    resetView: () => map && framePositions(map, framedPositions),
    zoomBy: (levelCount) => map?.setZoom(map.getZoom() + levelCount),
  }));

  const { lat, lng } = markers.find((marker) => marker.isSelected)?.position ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined)
      map?.panInside([lat, lng], { padding: [24, 24], animate: false });
  }, [map, lat, lng]);

  const handlePress = useCallback(
    (markerId: string) => propsRef.current.onPressMarker?.(markerId),
    [propsRef],
  );
  const onPress = props.onPressMarker && handlePress;
  return (
    <>
      <div
        ref={attachMap}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: 'none',
          cursor: onPressMap && 'crosshair',
        }}
      />
      {map && (
        <>
          <GridLayer map={map} color={colors.hover} />
          {tileUrl !== null && <TileLayer map={map} url={tileUrl} />}
          {lines.map((line) => (
            <LineLayer key={line.id} map={map} {...line} casingColor={colors.background} />
          ))}
          {markers.map(({ position, ...marker }) => {
            const Layer = isBadge(marker) ? BadgeLayer : DotLayer;
            return (
              <Layer
                key={marker.id}
                map={map}
                {...marker}
                lat={position.lat}
                lng={position.lng}
                onPress={onPress}
              />
            );
          })}
        </>
      )}
    </>
  );
}
