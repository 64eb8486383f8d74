import { returnApi } from '@/apis/returns';
import type { Scan } from '@/domain/barcodes/scan';
import type { ScanResult } from '@/lib/scanner/types';

import { lookUpScan } from '../scans/useScanResolver';
import { useToastScanner } from '../scanner/useToastScanner';

interface OrderScannerOptions {
  onOrderFound: (orderId: string) => void;
  /** Called for a return's number, and for a parcel whose order has a return waiting for check-in. */
  onReturnFound: (returnId: string) => void;
}

/** Listens for a hardware scan of a parcel that came back, and returns the same handler for a camera. */
export function useOrderScanner({
  onOrderFound,
  onReturnFound,
}: OrderScannerOptions): (scan: Scan) => Promise<ScanResult> {
  async function openOrder(id: string): Promise<void> {
    const { items } = await returnApi.listOrderReturns.send({ params: { id } });
    const [openReturn, ...otherOpenReturns] = items.filter((item) => item.status === 'open');
    if (openReturn && otherOpenReturns.length === 0) onReturnFound(openReturn.id);
    else onOrderFound(id);
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const [match, ...otherMatches] = (await lookUpScan(scan)).filter(
      ({ entityType }) => entityType === 'order' || entityType === 'return',
    );
    if (!match) return { outcome: 'mismatch', message: 'No order has this code' };
    if (otherMatches.length > 0)
      return { outcome: 'duplicate', message: 'Several orders have this number. Search for it instead.' };

    if (match.entityType === 'return') onReturnFound(match.id);
    else if (match.packaging) await openOrder(match.id);
    else onOrderFound(match.id);
    return { outcome: 'match', message: `Found ${match.code}` };
  }

  useToastScanner(handleScan);
  return handleScan;
}
