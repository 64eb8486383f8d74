import { kebabCase } from 'es-toolkit';
import type { Href } from 'expo-router';

import { scanApi } from '@/apis/scans';
import type { Scan } from '@/domain/barcodes/scan';
import { AWAITED_STATUSES } from '@/domain/purchasing/purchaseOrders';
import { createScanQuery, type ScanMatch, type ScanQuery } from '@/domain/scans/schemas';
import type { ScanResult } from '@/lib/scanner/types';
import { apiCache } from '@/store/queryCache';

import { usePermission } from '../useSession';
import { useScanResolver } from './useScanResolver';

interface ScanOpenerOptions {
  onOpen: (href: Href) => void;
  /** Called when the user has to decide: the code is unknown, voided, or shared by several records. */
  onUnresolved: (query: ScanQuery) => void;
}

/** Returns a function that gives the screen on which the user's role works with a record. */
export function useMatchHref(): (match: ScanMatch) => Href {
  const isWarehouseUser = usePermission('warehouse.operate');
  return ({ entityType, id, status }) => {
    if (entityType === 'order' && status === 'confirmed' && isWarehouseUser) return `/pack/${id}`;
    if (entityType !== 'purchase_order') return `/${kebabCase(entityType)}/${id}`;
    const isAwaited = AWAITED_STATUSES.some((awaitedStatus) => awaitedStatus === status);
    return isWarehouseUser && isAwaited ? `/receiving/${id}` : `/purchase-order/${id}`;
  };
}

export function describeMatches(matches: readonly ScanMatch[]): ScanResult {
  const [match] = matches;
  if (!match) return { outcome: 'mismatch', message: 'Code not recognised' };
  if (matches.length > 1)
    return { outcome: 'duplicate', message: `${matches.length} records have this code` };
  if (!match.packaging?.isVoided) return { outcome: 'match', message: `Found ${match.code}` };
  const partName = match.packaging.part === 'box' ? 'box mark' : 'label';
  return { outcome: 'mismatch', message: `This ${partName} of ${match.code} is no longer valid` };
}

/** Returns a scan handler that opens the scanned record. */
export function useScanOpener({
  onOpen,
  onUnresolved,
}: ScanOpenerOptions): (scan: Scan) => Promise<ScanResult> {
  const resolveScan = useScanResolver();
  const getMatchHref = useMatchHref();
  return async (scan) => {
    const resolution = await resolveScan(scan);
    if (resolution.kind === 'dispatch') {
      onOpen(`/dispatch/${resolution.orderId}`);
      return resolution.result;
    }
    const [match] = resolution.matches;
    const result = describeMatches(resolution.matches);
    if (match && result.outcome === 'match') {
      onOpen(getMatchHref(match));
    } else {
      const query = createScanQuery(scan);
      apiCache.setReply(scanApi.lookUpScan, { query }, { matches: resolution.matches });
      onUnresolved(query);
    }
    return result;
  };
}
