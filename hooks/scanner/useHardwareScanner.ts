import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

import type { Scan } from '@/domain/barcodes/scan';
import { hardwareScanListeners } from '@/lib/scanner/hardwareScans';
import { allocatePriority } from '@/lib/scanner/priorityRegistry';

import { useLatestRef } from './useLatestRef';

interface HardwareScannerOptions {
  isEnabled?: boolean;
  /** Receives a scan only when no other listener is active. */
  isFallback?: boolean;
}

/**
 * Receives the scans of a keyboard-mode scanner while the screen is focused and no field is.
 * Of several active listeners, only the one that mounted last receives a scan.
 */
export function useHardwareScanner(
  onScan: (scan: Scan) => void,
  { isEnabled = true, isFallback = false }: HardwareScannerOptions = {},
): void {
  const onScanRef = useLatestRef(onScan);
  const [priority] = useState(allocatePriority);
  const isActive = useIsFocused() && isEnabled;

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    return hardwareScanListeners.registerEntry((scan) => onScanRef.current(scan), isFallback ? 0 : priority);
  }, [isActive, isFallback, onScanRef, priority]);
}
