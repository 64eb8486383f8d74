import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Stack, Text } from '@/components/core';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { MapCanvasProps } from './MapCanvasProps';

/** Loads Leaflet on first use. Unlike `lazy`, it survives a failed download and retries on reconnection. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const isOnline = useIsOnline();
  const [chunk, setChunk] = useState<{ LeafletMap: ComponentType<MapCanvasProps> } | 'loading' | 'failed'>(
    'loading',
  );
  useEffect(() => {
    import('./leaflet/LeafletMap').then(setChunk, () => setChunk('failed'));
  }, [isOnline]);

  if (typeof chunk === 'object') return <chunk.LeafletMap {...props} />;
  return (
    <Stack align="center" justify="center" isFlexible>
      {chunk === 'failed' && <Text color="muted">The map needs a connection.</Text>}
    </Stack>
  );
}
