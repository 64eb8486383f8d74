import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';

import type { HandledScan } from '@/hooks/scanner/useScanQueue';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FlashLayer } from './FlashLayer';
import type { FlashLayerHandle } from './FlashLayerProps';

const FLASH_OPACITY = 0.35;
/** At most two flashes a second, for photosensitive users. */
const MIN_FLASH_INTERVAL_MS = 500;

export function ScanFlash({ lastScan }: { lastScan: HandledScan | null }): ReactNode {
  const { colors } = useAppTheme();
  const matchLayerRef = useRef<FlashLayerHandle>(null);
  const mismatchLayerRef = useRef<FlashLayerHandle>(null);
  const [initialScan] = useState(lastScan);
  const lastFlashAtMsRef = useRef(-Infinity);

  useLayoutEffect(() => {
    if (!lastScan || lastScan === initialScan || lastScan.outcome === 'duplicate') return;
    if (performance.now() - lastFlashAtMsRef.current < MIN_FLASH_INTERVAL_MS) return;
    lastFlashAtMsRef.current = performance.now();
    const layerRef = lastScan.outcome === 'match' ? matchLayerRef : mismatchLayerRef;
    layerRef.current?.fadeFromOpacity(FLASH_OPACITY);
  }, [lastScan, initialScan]);

  return (
    <>
      <FlashLayer ref={matchLayerRef} testID="scan-flash-match" color={colors.tertiary} />
      <FlashLayer ref={mismatchLayerRef} testID="scan-flash-mismatch" color={colors.errorContainer} />
    </>
  );
}
