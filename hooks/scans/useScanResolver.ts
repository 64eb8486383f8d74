import { onlineManager, type UseQueryResult } from '@tanstack/react-query';

import { dispatchApi } from '@/apis/dispatch';
import { scanApi } from '@/apis/scans';
import type { Scan } from '@/domain/barcodes/scan';
import { findOrderByPackaging } from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { createScanQuery, type ScanMatch, type ScanQuery } from '@/domain/scans/schemas';
import { TransportError } from '@/lib/errors';
import { assertOnline } from '@/lib/query/assertOnline';
import type { ScanResult } from '@/lib/scanner/types';
import { useOutboxStore } from '@/store/outboxState';
import { apiCache } from '@/store/queryCache';

import { recordPackagingScan } from '../dispatch/usePackagingScans';
import { useApiQuery } from '../useApiQuery';
import { useDefaultLocation } from '../useDefaultLocation';
import { usePermission } from '../useSession';
import { findCachedRecords, findCachedStops } from './cachedMatches';

/** Later scans wait for a lookup, so a weak connection must not hold them for long. */
const LOOKUP_TIMEOUT_MS = 5_000;

type ScanResolution =
  /** The scan is a box mark or the label of a ready order, and was counted towards its dispatch. */
  { kind: 'dispatch'; orderId: string; result: ScanResult } | { kind: 'records'; matches: ScanMatch[] };

export function createAlreadyDispatchedResult(orderNumber: string): ScanResult {
  return { outcome: 'duplicate', message: `${orderNumber} is already dispatched` };
}

/** Asks the server for the scanned records. Without a reply it uses `findCachedMatches`, and rejects if that finds none. */
export async function lookUpScan(scan: Scan, findCachedMatches = findCachedRecords): Promise<ScanMatch[]> {
  try {
    assertOnline();
    const query = createScanQuery(scan);
    return (await scanApi.lookUpScan.send({ query }, { timeoutMs: LOOKUP_TIMEOUT_MS })).matches;
  } catch (error) {
    const cachedMatches = error instanceof TransportError ? findCachedMatches(scan) : [];
    if (cachedMatches.length === 0) throw error;
    return cachedMatches;
  }
}

export function useScanMatches(query: ScanQuery | null): UseQueryResult<{ matches: ScanMatch[] }> {
  return useApiQuery(scanApi.lookUpScan, query && { query });
}

function isDispatchQueued(orderId: string): boolean {
  const { queuedItems } = useOutboxStore.getState();
  return queuedItems.some(
    ({ action, payload }) => action === dispatchApi.confirmDispatch.name && payload.body?.orderId === orderId,
  );
}

function countScan(order: DispatchOrder, { text }: Scan): ScanResult {
  if (isDispatchQueued(order.id)) return createAlreadyDispatchedResult(order.number);
  if (order.needsReview) {
    return { outcome: 'mismatch', message: `${order.number} needs review. Don't load it.` };
  }
  return recordPackagingScan('dispatch', order, text);
}

function startDispatch(order: DispatchOrder, scan: Scan): ScanResolution {
  return { kind: 'dispatch', orderId: order.id, result: countScan(order, scan) };
}

/**
 * Returns a function that resolves a scan made outside any unfinished task. It reads the dispatch working set
 * at the time of the scan, so that a screen neither loads it to render nor renders when it changes.
 */
export function useScanResolver(): (scan: Scan) => Promise<ScanResolution> {
  const canReadOrders = usePermission('orders.read');
  const canDispatch = usePermission('warehouse.operate');
  const locationId = useDefaultLocation().defaultLocationId ?? undefined;

  function getReadyOrders(): DispatchOrder[] {
    if (!canDispatch) return [];
    // Another location's cached list is not kept current, so it is used only offline.
    return onlineManager.isOnline()
      ? apiCache.getAllItems(dispatchApi.listReadyOrders, { query: { locationId } })
      : apiCache.getListItems(dispatchApi.listReadyOrders);
  }

  return async (scan) => {
    const readyOrder = findOrderByPackaging(getReadyOrders(), scan.text);
    if (readyOrder) return startDispatch(readyOrder, scan);

    const matches = await lookUpScan(scan, canReadOrders ? findCachedRecords : findCachedStops);
    const readyMatch = matches.find(
      ({ status, packaging }) => status === 'labelled' && packaging?.isVoided === false,
    );
    if (!readyMatch || !canDispatch) return { kind: 'records', matches };
    const request = { params: { id: readyMatch.id } };
    const order = await dispatchApi.getDispatchOrder.send(request, { timeoutMs: LOOKUP_TIMEOUT_MS });
    apiCache.setReply(dispatchApi.getDispatchOrder, request, order);
    return startDispatch(order, scan);
  };
}
