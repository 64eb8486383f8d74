import * as Leaflet from 'leaflet';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { decodePath } from '@/domain/planning/paths';
import type { Position } from '@/domain/planning/travel';

import { DOT_SIZE, LINE_CASING_WIDTH, LINE_WIDTH, type MapLine, type MapMarker } from '../MapCanvasProps';
import { MarkerBadge } from '../MarkerBadge';

const GRID_CELL_SIZE = 64;
const BADGE_TARGET_SIZE = 36;

type LayerProps<Props> = Props & { map: Leaflet.Map };
type MarkerLayerProps = LayerProps<
  Omit<MapMarker, 'position'> & Position & { onPress?: (markerId: string) => void }
>;

/** Returns an effect's cleanup function. */
function addLayer(map: Leaflet.Map, layer: Leaflet.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

/** The plain background, which moves with the map and shows wherever a tile is missing. */
export function GridLayer({ map, color }: LayerProps<{ color: string }>): ReactNode {
  useEffect(() => {
    const grid = Leaflet.gridLayer({ zIndex: 0 }).on('tileloadstart', ({ tile }) => {
      tile.style.backgroundImage = `linear-gradient(${color} 1px, transparent 0), linear-gradient(90deg, ${color} 1px, transparent 0)`;
      tile.style.backgroundSize = `${GRID_CELL_SIZE}px ${GRID_CELL_SIZE}px`;
    });
    return addLayer(map, grid);
  }, [map, color]);
  return null;
}

export function TileLayer({ map, url }: LayerProps<{ url: string }>): ReactNode {
  // Mapbox checks a URL-restricted token against the referrer, which the page's own policy omits.
  useEffect(
    () => addLayer(map, Leaflet.tileLayer(url, { maxZoom: 22, referrerPolicy: 'origin' })),
    [map, url],
  );
  return null;
}

export function LineLayer({
  map,
  polyline,
  color,
  casingColor,
}: LayerProps<MapLine & { casingColor: string }>): ReactNode {
  useEffect(() => {
    const path = decodePath(polyline);
    const line = Leaflet.polyline(path, {
      color,
      weight: LINE_WIDTH,
      interactive: false,
      className: 'route-line',
    });
    const casing = Leaflet.polyline(path, {
      color: casingColor,
      weight: LINE_CASING_WIDTH,
      interactive: false,
    });
    const group = Leaflet.featureGroup([line, casing]);
    const removeLayer = addLayer(map, group);
    group.bringToBack();
    return removeLayer;
  }, [map, polyline, color, casingColor]);
  return null;
}

/** An SVG circle, of which a map can hold thousands. Its translucent stroke enlarges the target. */
export const DotLayer = memo(function DotLayer({
  map,
  id,
  lat,
  lng,
  label,
  color,
  onPress,
}: MarkerLayerProps): ReactNode {
  useEffect(() => {
    const style = { radius: DOT_SIZE / 2, color, fillOpacity: 1, opacity: 0.2, weight: DOT_SIZE };
    const dot = Leaflet.circleMarker([lat, lng], { ...style, interactive: Boolean(onPress) });
    const removeLayer = addLayer(
      map,
      dot.on('click', () => onPress?.(id)),
    );
    const title = Leaflet.SVG.create('title');
    title.textContent = label;
    dot.getElement()?.append(title);
    dot.getElement()?.setAttribute('role', onPress ? 'button' : 'img');
    return removeLayer;
  }, [map, id, lat, lng, label, color, onPress]);
  return null;
});

export const BadgeLayer = memo(function BadgeLayer({
  map,
  id,
  lat,
  lng,
  label,
  onPress,
  ...appearance
}: MarkerLayerProps): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const { isSelected } = appearance;
  useEffect(() => {
    const badge = Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({
        html: element,
        className: '',
        iconSize: [BADGE_TARGET_SIZE, BADGE_TARGET_SIZE],
      }),
      title: label,
      interactive: Boolean(onPress),
      // The list beside the map is the keyboard's way to a stop.
      keyboard: false,
      zIndexOffset: isSelected ? 1_000 : 0,
    });
    const removeLayer = addLayer(
      map,
      badge.on('click', () => onPress?.(id)),
    );
    badge.getElement()?.setAttribute('role', onPress ? 'button' : 'img');
    badge.getElement()?.setAttribute('aria-label', label);
    return removeLayer;
  }, [map, element, id, lat, lng, label, isSelected, onPress]);

  return createPortal(
    <div style={{ display: 'grid', placeContent: 'center', height: BADGE_TARGET_SIZE }}>
      <MarkerBadge {...appearance} />
    </div>,
    element,
  );
});
