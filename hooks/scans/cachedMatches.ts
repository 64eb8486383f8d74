import { uniqBy } from 'es-toolkit';

import { dispatchApi } from '@/apis/dispatch';
import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { orderEndpoints } from '@/domain/orders/endpoints';
import type { ScanMatch } from '@/domain/scans/schemas';
import { apiCache } from '@/store/queryCache';

function findCachedOrders(code: string): ScanMatch[] {
  return [
    ...apiCache.getListItems(dispatchApi.listReadyOrders),
    ...apiCache.getReplies(orderEndpoints.getOrder),
  ]
    .filter((order) => order.number === code)
    .map(({ id, customerName, status }) => ({ entityType: 'order', id, code, name: customerName, status }));
}

/** Finds the scanned records among those that are saved on the device. */
export function findCachedMatches(scan: Scan): ScanMatch[] {
  return uniqBy(findCachedOrders(normalizeCode(scan.text)), (match) => match.id);
}
