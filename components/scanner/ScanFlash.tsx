import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

import { durationsMs } from '@/constants';
import type { HandledScan } from '@/hooks/scanner/useScanQueue';
import { createThemedStyles } from '@/hooks/useAppTheme';

const FLASH_OPACITY = 0.35;
/** At most two flashes a second, for photosensitive users. */
const MIN_FLASH_INTERVAL_MS = 500;

export function ScanFlash({ lastScan }: { lastScan: HandledScan | null }): ReactNode {
  const styles = useStyles();
  const [opacities] = useState(() => ({ match: new Animated.Value(0), mismatch: new Animated.Value(0) }));
  const lastFlashAtMsRef = useRef(-Infinity);

  useLayoutEffect(() => {
    if (!lastScan || lastScan.outcome === 'duplicate') return;
    if (performance.now() - lastFlashAtMsRef.current < MIN_FLASH_INTERVAL_MS) return;
    lastFlashAtMsRef.current = performance.now();
    const opacity = opacities[lastScan.outcome];
    opacity.setValue(FLASH_OPACITY);
    Animated.timing(opacity, {
      toValue: 0,
      duration: durationsMs.fade,
      easing: Easing.in(Easing.poly(4)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [lastScan, opacities]);

  return (
    <>
      <Animated.View
        testID="scan-flash-match"
        style={[styles.flash, styles.match, { opacity: opacities.match }]}
      />
      <Animated.View
        testID="scan-flash-mismatch"
        style={[styles.flash, styles.mismatch, { opacity: opacities.mismatch }]}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flash: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  match: { backgroundColor: colors.tertiary },
  mismatch: { backgroundColor: colors.errorContainer },
}));
