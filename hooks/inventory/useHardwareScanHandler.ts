import type { Scan } from '@/domain/barcodes/scan';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { playScanFeedback } from '@/lib/scanner/scanFeedback';
import type { ScanHandler } from '@/lib/scanner/types';
import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/lib/toast';

/** Handles hardware scans on a screen that has no viewfinder. A mismatch is shown as a toast. */
export function useHardwareScanHandler(onScan: ScanHandler, isEnabled = true): void {
  async function handleScan(scan: Scan): Promise<void> {
    const { outcome, message, action } = await onScan(scan);
    playScanFeedback(outcome);
    if (outcome === 'mismatch') showToast({ type: 'warning', title: message, message: scan.text, action });
  }
  useHardwareScanner((scan) => void handleScan(scan).catch(showErrorToast), { isEnabled });
}
