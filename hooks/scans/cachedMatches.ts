import { sortBy } from 'es-toolkit';

import { deliveryApi } from '@/apis/deliveries';
import { dispatchApi } from '@/apis/dispatch';
import { inventoryApi } from '@/apis/inventory';
import { orderApi } from '@/apis/orders';
import { purchasingApi } from '@/apis/purchasing';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { findOrderByPackaging, getPackaging, type Packaging } from '@/domain/dispatch/scanCheck';
import type { ScanMatch } from '@/domain/scans/schemas';
import { apiCache } from '@/store/queryCache';

import { findCachedPickLists } from '../picking/usePickLists';
import { findCachedReturns } from '../useReturns';

function findScannedOrder<Order extends Packaging & { number: string }>(
  orders: readonly Order[],
  { text }: Scan,
): Order | undefined {
  const code = normalizeCode(text);
  return findOrderByPackaging(orders, text) ?? orders.find((order) => order.number === code);
}

function findCachedOrders(scan: Scan): ScanMatch[] {
  const openedOrders = apiCache
    .getReplies(orderApi.getOrder)
    .map((order) => ({ ...order, ...getPackaging(order) }));
  const order = findScannedOrder(
    [...apiCache.getListItems(dispatchApi.listReadyOrders), ...openedOrders],
    scan,
  );
  return order
    ? [
        {
          entityType: 'order',
          id: order.id,
          code: order.number,
          name: order.customerName,
          status: order.status,
        },
      ]
    : [];
}

function findCachedProducts(scan: Scan): ScanMatch[] {
  const product = createProductMatcher(apiCache.getReplies(inventoryApi.getProduct))(scan)?.product;
  return product
    ? [{ entityType: 'product', id: product.id, code: product.sku, name: product.name, status: null }]
    : [];
}

function findCachedPurchaseOrders(code: string): ScanMatch[] {
  const order = apiCache.getListItems(purchasingApi.listReceivingOrders).find((item) => item.number === code);
  return order
    ? [{ entityType: 'purchase_order', id: order.id, code, name: order.supplier, status: order.status }]
    : [];
}

/** Finds the scanned records among those that are saved on the device. */
export function findCachedRecords(scan: Scan): ScanMatch[] {
  const code = normalizeCode(scan.text);
  return [
    findCachedOrders(scan),
    findCachedProducts(scan),
    findCachedPurchaseOrders(code),
    findCachedPickLists(code),
    findCachedReturns(code),
  ].flat();
}

/** Finds the scanned order's stop on the user's own routes, preferring an open one. */
export function findCachedStops(scan: Scan): ScanMatch[] {
  const routes = apiCache.getReply(deliveryApi.listAssignedRoutes, {})?.items ?? [];
  const stops = sortBy(
    routes.flatMap((route) => route.stops),
    [(stop) => Number(stop.closedAt !== null)],
  );
  const stop = findScannedOrder(
    stops.map(({ id, status, order }) => ({ ...order, id, status })),
    scan,
  );
  return stop
    ? [{ entityType: 'stop', id: stop.id, code: stop.number, name: stop.customerName, status: stop.status }]
    : [];
}
