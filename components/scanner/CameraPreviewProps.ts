import type { Scan } from '@/domain/barcodes/scan';

export type CameraStatus =
  { state: 'starting' | 'denied' | 'unavailable' } | { state: 'running'; hasTorch: boolean };

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Receives the barcodes of each analysed frame, also when there are none. Must be a stable function. */
  onFrame: (scans: Scan[]) => void;
  /** Must be a stable function. */
  onStatusChange: (status: CameraStatus) => void;
}
