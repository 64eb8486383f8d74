import type { ReactNode } from 'react';

import { ChoiceChips, Sheet } from '@/components/core';
import { ScannerViewfinder, type ScanResult } from '@/components/scanner';
import type { Scan } from '@/domain/barcodes/scan';
import type { Order } from '@/domain/orders/schemas';
import { useLabelAttachment } from '@/hooks/useLabelAttachment';
import { showToast } from '@/lib/toast';

export function AttachLabelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { carrierChoice, isLoading, attachLabel } = useLabelAttachment();

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const result = await attachLabel(order.id, scan);
    if (result.outcome === 'match') {
      showToast({ title: 'Label attached', message: result.message });
      onClose();
    }
    return result;
  }

  return (
    <Sheet
      isOpen
      title="Attach carrier label"
      subtitle={`${order.number} · ${order.shipName ?? order.customerName}`}
      onClose={onClose}
    >
      {carrierChoice && <ChoiceChips label="Carrier" {...carrierChoice} />}
      {!isLoading && (
        <ScannerViewfinder hint="Scan the tracking barcode, or enter its number" onScan={handleScan} />
      )}
    </Sheet>
  );
}
