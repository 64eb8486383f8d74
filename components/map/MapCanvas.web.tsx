import type { ComponentType, ReactNode } from 'react';

import { ChunkPlaceholder } from '@/components/core';
import { useChunk } from '@/hooks/useChunk';

import type { MapCanvasProps } from './MapCanvasProps';

function importLeafletMap(): Promise<{ LeafletMap: ComponentType<MapCanvasProps> }> {
  return import('./leaflet/LeafletMap');
}

/** Loads Leaflet on first use. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const chunk = useChunk(importLeafletMap);
  if (typeof chunk === 'object') return <chunk.LeafletMap {...props} />;
  return <ChunkPlaceholder status={chunk} contentName="map" />;
}
