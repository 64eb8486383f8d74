import { useEffect } from 'react';

import type { ScanHandler } from '@/lib/scanner/types';
import { showToast } from '@/lib/toast';

import { useHardwareScanner } from '../scanner/useHardwareScanner';
import { useScanQueue } from '../scanner/useScanQueue';

/** Handles hardware scans while no viewfinder is open, and reports a refused scan in a toast. */
export function useToastScanner(onScan: ScanHandler): void {
  const { enqueueScan, lastScan } = useScanQueue(onScan);
  useHardwareScanner(enqueueScan, { isFallback: true });

  useEffect(() => {
    if (lastScan && lastScan.outcome !== 'match') showToast({ type: 'warning', title: lastScan.message });
  }, [lastScan]);
}
