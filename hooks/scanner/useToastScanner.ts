import { useEffect } from 'react';

import { cleanScanText } from '@/domain/barcodes/scan';
import type { BinScanHandler, ScanHandler } from '@/lib/scanner/types';
import { showToast } from '@/lib/toast';

import { useHardwareScanner } from './useHardwareScanner';
import { useScanQueue } from './useScanQueue';

/** Handles hardware scans while no viewfinder is open, and reports a refused scan in a toast. */
export function useToastScanner(
  onScan: ScanHandler,
  { isEnabled = true, onBinScan }: { isEnabled?: boolean; onBinScan?: BinScanHandler } = {},
): void {
  const { enqueueScan, lastScan } = useScanQueue(onScan, onBinScan);
  useHardwareScanner(enqueueScan, { isEnabled });

  useEffect(() => {
    if (!lastScan || lastScan.outcome === 'match') return;
    const { message, scan, action } = lastScan;
    showToast({ type: 'warning', title: message, message: cleanScanText(scan.text), action });
  }, [lastScan]);
}
