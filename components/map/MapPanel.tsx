import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { IconButton, Stack } from '@/components/core';
import { radius, spacing } from '@/constants';
import { useMapTileUrl } from '@/hooks/planning/useMapTileUrl';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { isMapAvailable } from './availability';
import { MapAttribution } from './MapAttribution';
import { MapCanvas } from './MapCanvas';
import type { MapCamera, MapContent } from './MapCanvasProps';

const EMBEDDED_HEIGHT = 260;

interface MapPanelProps extends MapContent {
  label: string;
  /** The view returns to `framedPositions` when this changes, and is otherwise left to the user. */
  frameKey?: string;
  /** Gives the map a fixed height, for use in scrolling content. Otherwise it fills its parent. */
  isEmbedded?: boolean;
}

export function MapPanel({ label, frameKey, isEmbedded = false, ...content }: MapPanelProps): ReactNode {
  const styles = useStyles();
  const tileUrl = useMapTileUrl();
  const cameraRef = useRef<MapCamera>(null);
  const frameKeyRef = useRef(frameKey);
  useEffect(() => {
    if (frameKeyRef.current !== frameKey) cameraRef.current?.resetView();
    frameKeyRef.current = frameKey;
  }, [frameKey]);

  if (!isMapAvailable()) return null;
  return (
    <View role="region" aria-label={label} style={[styles.panel, isEmbedded ? styles.embedded : styles.fill]}>
      <MapCanvas {...content} tileUrl={tileUrl} isEmbedded={isEmbedded} cameraRef={cameraRef} />
      <Stack gap="sm" style={styles.controls}>
        <IconButton
          icon="fit-screen"
          label="Fit to map"
          variant="secondary"
          onPress={() => cameraRef.current?.resetView()}
        />
        {Platform.OS === 'web' && (
          <>
            <IconButton
              icon="add"
              label="Zoom in"
              variant="secondary"
              onPress={() => cameraRef.current?.zoomBy?.(1)}
            />
            <IconButton
              icon="remove"
              label="Zoom out"
              variant="secondary"
              onPress={() => cameraRef.current?.zoomBy?.(-1)}
            />
          </>
        )}
      </Stack>
      {tileUrl !== null && <MapAttribution />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.mapBackground,
  },
  embedded: { height: EMBEDDED_HEIGHT },
  fill: { flex: 1 },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
