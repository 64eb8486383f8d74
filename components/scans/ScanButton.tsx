import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/core';
import { useBinOpener } from '@/hooks/inventory/useBins';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useScanQueue } from '@/hooks/scanner/useScanQueue';
import { useScanOpener } from '@/hooks/scans/useScanOpener';
import { showErrorToast } from '@/lib/showErrorToast';

/** Opens the camera. While it is on screen, a hardware scan opens its record directly. */
export function ScanButton(): ReactNode {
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
  useHardwareScanner(enqueueScan, { isFallback: true });

  return <IconButton icon="qr-code-scanner" label="Scan a code" onPress={() => router.navigate('/scan')} />;
}
