import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { IconButton } from '@/components/core';
import type { Scan } from '@/domain/barcodes/scan';
import { useBinOpener } from '@/hooks/inventory/useBins';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useScanQueue } from '@/hooks/scanner/useScanQueue';
import { useScanOpener } from '@/hooks/scans/useScanOpener';
import { showErrorToast } from '@/lib/showErrorToast';

/** A component of its own, so that a change of focus renders nothing else. */
function FallbackScanListener({ onScan }: { onScan: (scan: Scan) => void }): ReactNode {
  useHardwareScanner(onScan, { isFallback: true });
  return null;
}

/** Opens the camera. While it is on screen, a hardware scan opens its record directly. */
export const ScanButton = memo(function ScanButton(): ReactNode {
  const openScan = useScanOpener({
    onOpen: (href) => router.navigate(href),
    onUnresolved: (query) => router.navigate({ pathname: '/scan', params: query }),
  });
  const openBin = useBinOpener((href) => router.navigate(href));
  const { enqueueScan } = useScanQueue(
    (scan) =>
      openScan(scan).catch((error: unknown) => {
        showErrorToast(error);
        throw error;
      }),
    openBin,
  );

  return (
    <>
      <FallbackScanListener onScan={enqueueScan} />
      <IconButton icon="qr-code-scanner" label="Scan a code" onPress={() => router.navigate('/scan')} />
    </>
  );
});
