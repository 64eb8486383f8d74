import type { Ref } from 'react';

import type { Scan } from '@/domain/barcodes/scan';

export type ScanOutcome = 'match' | 'duplicate' | 'mismatch';

export interface ScanResult {
  outcome: ScanOutcome;
  /** A heading above `message`, such as the running count. */
  title?: string;
  /** For an instruction that is read at arm's length. */
  isTitleLarge?: boolean;
  message: string;
  /** Offered beside the message, such as "Link barcode". */
  action?: { label: string; onPress: () => void };
}

/** A thrown error is shown as a mismatch, in the words of `getErrorMessage`. */
export type ScanHandler = (scan: Scan) => ScanResult | Promise<ScanResult>;

export type BinScanHandler = (binCode: string) => ReturnType<ScanHandler>;

export type CameraStatus =
  { state: 'starting' | 'denied' | 'unavailable' } | { state: 'running'; hasTorch: boolean };

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Receives the barcodes of each analysed frame, also when there are none. Must be a stable function. */
  onFrame: (scans: Scan[]) => void;
  /** Must be a stable function. */
  onStatusChange: (status: CameraStatus) => void;
}

export interface FlashLayerHandle {
  fadeFromOpacity: (initialOpacity: number) => void;
}

export interface FlashLayerProps {
  color: string;
  testID: string;
  ref: Ref<FlashLayerHandle>;
}
