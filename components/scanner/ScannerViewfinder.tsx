import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/core';
import { radius } from '@/constants';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useScanQueue } from '@/hooks/scanner/useScanQueue';
import type { CameraStatus, ScanHandler, ScanResult } from '@/lib/scanner/types';

import { CameraPanel, hasCameraFailed } from './CameraPanel';
import { ManualCodeField } from './ManualCodeField';
import { ScanFlash } from './ScanFlash';
import { ScanResultBanner } from './ScanResultBanner';

interface ScannerViewfinderProps {
  /** Receives each camera scan, hardware scan and typed code, one at a time. */
  onScan: ScanHandler;
  /** Says what to scan, until the first result replaces it. */
  hint?: string;
  /** Set while a dialog or a save is in progress: the camera's scans are ignored, and others are refused. */
  isPaused?: boolean;
  /** A change replaces the last result with `hint`, and leaves the camera running. */
  resetKey?: string | number;
}

function refuseScan(): ScanResult {
  return { outcome: 'mismatch', message: 'Not counted. Finish this step, then scan it again.' };
}

export function ScannerViewfinder({
  onScan,
  hint = 'Ready to scan',
  isPaused = false,
  resetKey,
}: ScannerViewfinderProps): ReactNode {
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>({ state: 'starting' });
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const { enqueueScan, lastScan } = useScanQueue(isPaused ? refuseScan : onScan);
  useHardwareScanner(enqueueScan);

  return (
    <Stack>
      <View style={styles.frame}>
        <CameraPanel
          status={cameraStatus}
          isEntryOpen={isEntryOpen}
          onScan={isPaused ? null : enqueueScan}
          onStatusChange={setCameraStatus}
          onEntryOpenChange={setIsEntryOpen}
        />
        <ScanFlash lastScan={lastScan} />
      </View>
      <ScanResultBanner key={resetKey} lastScan={lastScan} hint={hint} />
      {(isEntryOpen || hasCameraFailed(cameraStatus)) && (
        <ManualCodeField hasInitialFocus={isEntryOpen} onSubmit={enqueueScan} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.panel },
});
