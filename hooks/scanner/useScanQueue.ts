import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { parseBinBarcode } from '@/domain/barcodes/binBarcodes';
import type { Scan } from '@/domain/barcodes/scan';
import { logError } from '@/lib/logError';
import { getErrorMessage } from '@/lib/messages';
import { playScanFeedback } from '@/lib/scanner/scanFeedback';
import type { BinScanHandler, ScanHandler, ScanResult } from '@/lib/scanner/types';
import { waitForPaint } from '@/lib/waitForPaint';

import { useLatestRef } from './useLatestRef';

export interface HandledScan extends ScanResult {
  scan: Scan;
  sequenceNo: number;
}

function refuseBinLabel(binCode: string): ScanResult {
  return { outcome: 'mismatch', message: `That is the label of bin ${binCode}. Scan the item itself.` };
}

async function runScanHandler(onScan: ScanHandler, scan: Scan): Promise<ScanResult> {
  try {
    return await onScan(scan);
  } catch (error) {
    logError(error);
    return { outcome: 'mismatch', message: getErrorMessage(error) };
  }
}

/**
 * Passes scans to `onScan` one at a time, and plays the feedback of each. A scan waits until the
 * previous result has rendered, so `onScan` always reads current state. A bin label goes to `onBinScan`.
 */
export function useScanQueue(
  onScan: ScanHandler,
  onBinScan: BinScanHandler = refuseBinLabel,
): {
  enqueueScan: (scan: Scan) => void;
  lastScan: HandledScan | null;
} {
  const onScanRef = useLatestRef<ScanHandler>((scan) => {
    const binCode = parseBinBarcode(scan.text);
    return binCode === null ? onScan(scan) : onBinScan(binCode);
  });
  const queueTailRef = useRef(Promise.resolve());
  const onRenderedRef = useRef<() => void>(null);
  const [lastScan, setLastScan] = useState<HandledScan | null>(null);

  useEffect(() => {
    onRenderedRef.current?.();
  }, [lastScan]);

  const enqueueScan = useCallback(
    (scan: Scan) => {
      async function processScan(): Promise<void> {
        const result = await runScanHandler(onScanRef.current, scan);
        await new Promise<void>((resolve) => {
          onRenderedRef.current = resolve;
          setLastScan((previous) => ({ ...result, scan, sequenceNo: (previous?.sequenceNo ?? 0) + 1 }));
          // Starting the tone blocks the thread, so it follows the paint.
          void waitForPaint().then(() => playScanFeedback(result.outcome));
          // The other platforms announce the result's live region.
          if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(result.message);
        });
      }
      queueTailRef.current = queueTailRef.current.then(processScan).catch(logError);
    },
    [onScanRef],
  );

  return { enqueueScan, lastScan };
}
