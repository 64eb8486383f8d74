import type { PurchaseOrderLine, ReceivingOrder } from '@/domain/purchasing/schemas';
import { useAssignBin, useBinResolver } from '@/hooks/inventory/useBins';
import { getLastScannedLineId } from '@/lib/purchasing/receiptDraft';
import type { BinScanHandler, ScanResult } from '@/lib/scanner/types';

import { getReceiptDraft, useReceiptDraft } from './useReceiptDraft';

function useReceiptLocationId(order: ReceivingOrder): string {
  return useReceiptDraft(order.id, (draft) => draft.locationId) ?? order.locationId;
}

/** Returns a function that gives a line's bin at the receiving location. */
export function useLineBins(order: ReceivingOrder): (line: PurchaseOrderLine) => string | null {
  const locationId = useReceiptLocationId(order);
  const resolveBin = useBinResolver();
  return (line) => resolveBin(line.productId, locationId, line.binCodesByLocationId[locationId]);
}

/** A bin label sets the bin of the last scanned product. Replacing another bin takes a confirmation. */
export function useReceiptBinScanner(
  order: ReceivingOrder,
  showHint: (text: string) => void,
): BinScanHandler {
  const locationId = useReceiptLocationId(order);
  const getLineBin = useLineBins(order);
  const assignBin = useAssignBin();

  async function saveBin({ productId, name }: PurchaseOrderLine, binCode: string): Promise<ScanResult> {
    return (await assignBin({ locationId, productId, binCode }, name))
      ? { outcome: 'match', message: `${name} is now kept in bin ${binCode}` }
      : { outcome: 'mismatch', message: 'The bin was not saved. Scan it again.' };
  }

  return (binCode) => {
    const lineId = getLastScannedLineId(getReceiptDraft(order.id));
    const line = order.lines.find(({ id }) => id === lineId);
    if (!line) return { outcome: 'mismatch', message: 'Scan the product first, then its bin' };
    const currentBinCode = getLineBin(line);
    if (currentBinCode === null) return saveBin(line, binCode);
    if (currentBinCode === binCode) return { outcome: 'match', message: `Right bin for ${line.name}` };
    return {
      outcome: 'mismatch',
      message: `${line.name} is kept in bin ${currentBinCode}`,
      action: {
        label: `Move to ${binCode}`,
        onPress: () => void saveBin(line, binCode).then(({ message }) => showHint(message)),
      },
    };
  };
}
