import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/core';
import { radius } from '@/constants';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useScanQueue } from '@/hooks/scanner/useScanQueue';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import type { BinScanHandler, ScanHandler, ScanResult } from '@/lib/scanner/types';

import { CameraPanel, hasCameraFailed, type CameraSize } from './CameraPanel';
import type { CameraStatus } from './CameraPreviewProps';
import { ManualCodeField } from './ManualCodeField';
import { ScanFlash } from './ScanFlash';
import { ScanResultBanner } from './ScanResultBanner';

interface ScannerViewfinderProps {
  /** Receives each camera scan, hardware scan and typed code, one at a time. */
  onScan: ScanHandler;
  /** Receives the code of a bin label. Without it, a bin label is refused with an explanation. */
  onBinScan?: BinScanHandler;
  /** Says what to scan, until the first result replaces it. */
  hint?: string;
  /** Set while a dialog or a save is in progress: the camera's scans are ignored, and others are refused. */
  isPaused?: boolean;
  /** A change replaces the last result with `hint`, and leaves the camera running. */
  resetKey?: string | number;
  /** `compact` suits a viewfinder fixed above a list, and yields its space to the keyboard. `hidden` has no camera. */
  size?: CameraSize;
}

function refuseScan(): ScanResult {
  return { outcome: 'mismatch', message: 'Not counted. Finish this step, then scan it again.' };
}

export function ScannerViewfinder({
  onScan,
  onBinScan,
  hint = 'Ready to scan',
  isPaused = false,
  resetKey,
  size = 'full',
}: ScannerViewfinderProps): ReactNode {
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>({ state: 'starting' });
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const { enqueueScan, lastScan } = useScanQueue(
    isPaused ? refuseScan : onScan,
    isPaused ? refuseScan : onBinScan,
  );
  const cameraSize = useIsKeyboardOpen() && size === 'compact' ? 'hidden' : size;
  useHardwareScanner(enqueueScan);

  return (
    <Stack gap={size === 'full' ? 'md' : 'sm'}>
      <View style={styles.frame}>
        <CameraPanel
          size={cameraSize}
          status={cameraStatus}
          isEntryOpen={isEntryOpen}
          onScan={isPaused ? null : enqueueScan}
          onStatusChange={setCameraStatus}
          onEntryOpenChange={setIsEntryOpen}
        />
        {cameraSize !== 'hidden' && <ScanFlash lastScan={lastScan} />}
      </View>
      <View style={styles.result}>
        <ScanResultBanner key={resetKey} lastScan={lastScan} hint={hint} />
        {cameraSize === 'hidden' && <ScanFlash lastScan={lastScan} />}
      </View>
      {(isEntryOpen || size === 'hidden' || hasCameraFailed(cameraStatus)) && (
        <ManualCodeField
          hasInitialFocus={isEntryOpen}
          isLabelHidden={size !== 'full'}
          onSubmit={enqueueScan}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.panel },
  result: { overflow: 'hidden', borderRadius: radius.control },
});
