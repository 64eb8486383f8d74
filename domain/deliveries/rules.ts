import { sortBy, sumBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { sumQty, sumQtyByKey } from '@/domain/common/quantities';
import { canRestockOrder } from '@/domain/dispatch/scanCheck';
import type { Order } from '@/domain/orders/schemas';
import { SHIPPED_STATUSES, type OrderStatus } from '@/domain/orders/transitions';

import type { DeliveryRoute, RefusedLine, RouteProgress, RouteStatus, Stop, StopStatus } from './schemas';

export const OPEN_STOP_STATUSES: StopStatus[] = ['pending', 'arrived'];

/** Statuses in which an own-delivery order without an open stop can join a route. */
export const PLANNABLE_STATUSES: OrderStatus[] = ['confirmed', 'packed', 'labelled', 'dispatched'];

export function isStopOpen({ status }: Pick<Stop, 'status'>): boolean {
  return OPEN_STOP_STATUSES.includes(status);
}

/** The stop that the driver is at, or else the first pending one. */
export function findNextStop<Item extends Pick<Stop, 'status'>>(stops: readonly Item[]): Item | undefined {
  return stops.find((stop) => stop.status === 'arrived') ?? stops.find(isStopOpen);
}

/** Of a driver's routes in date order: the one under way, else the oldest that is due, else today's last. */
export function findCurrentRoute<Item extends Pick<DeliveryRoute, 'status' | 'date' | 'startedAt'>>(
  routes: readonly Item[],
  today: string,
): Item | undefined {
  const activeRoutes = routes.filter((route) => route.status === 'active');
  return (
    activeRoutes.filter((route) => route.startedAt).pop() ??
    activeRoutes.find((route) => route.date <= today) ??
    routes.filter((route) => route.date <= today).pop() ??
    routes[0]
  );
}

export function sortVisitedStops<Item extends Pick<Stop, 'checkInAt' | 'closedAt' | 'seq'>>(
  stops: readonly Item[],
): Item[] {
  return sortBy(stops, [(stop) => stop.checkInAt ?? stop.closedAt, 'seq']);
}

export function deriveRouteStatus(status: RouteStatus, stops: readonly Pick<Stop, 'status'>[]): RouteStatus {
  if (status === 'draft') return status;
  return stops.some(isStopOpen) ? 'active' : 'done';
}

export function getRouteProgress(stops: readonly Pick<Stop, 'status' | 'flag'>[]): RouteProgress {
  return {
    stopCount: stops.length,
    deliveredCount: stops.filter((stop) => stop.status === 'delivered').length,
    failedCount: stops.filter((stop) => stop.status === 'failed').length,
    flaggedCount: stops.filter((stop) => stop.flag).length,
  };
}

export function validateStatus<Status extends RouteStatus | StopStatus>(
  entityType: 'route' | 'stop',
  { id, status }: { id: string; status: Status },
  expectedStatuses: readonly Status[],
): Violation | null {
  if (expectedStatuses.includes(status)) return null;
  return {
    code: 'invalid_transition',
    detail: `${entityType} ${id} has status ${status}; expected ${expectedStatuses.join(' or ')}`,
    data: { entityType, status },
  };
}

export function validatePlannable(
  { number, status, fulfillmentMethod }: Pick<Order, 'number' | 'status' | 'fulfillmentMethod'>,
  hasOpenStop: boolean,
): Violation | null {
  const data = { orderNumber: number };
  if (hasOpenStop) return { code: 'order_already_planned', detail: `order ${number} has an open stop`, data };
  if (fulfillmentMethod === 'own_delivery' && PLANNABLE_STATUSES.includes(status)) return null;
  return {
    code: 'order_not_plannable',
    detail: `order ${number} with fulfillmentMethod ${fulfillmentMethod} and status ${status} cannot join a route`,
    data,
  };
}

export function validateDispatched({ number, status }: Pick<Order, 'number' | 'status'>): Violation | null {
  if (SHIPPED_STATUSES.includes(status)) return null;
  return { code: 'order_not_dispatched', detail: `order ${number} has status ${status}` };
}

export function validateRefusedLines(
  lines: readonly { productId: string | null; qty: number }[],
  refusedLines: readonly RefusedLine[],
): Violation | null {
  const orderedQuantities = sumQtyByKey(lines, 'productId');
  for (const [productId, qty] of sumQtyByKey(refusedLines, 'productId')) {
    const maxQty = orderedQuantities.get(productId) ?? 0;
    if (qty <= maxQty) continue;
    const detail = `refusedLines has qty ${qty} of product ${productId}; the order has ${maxQty}`;
    return {
      code: 'refused_qty_exceeded',
      detail,
      errors: [{ field: 'refusedLines', code: 'too_big', detail }],
    };
  }
  if (sumQty(refusedLines) < sumQty(lines)) return null;
  return {
    code: 'all_items_refused',
    detail: 'refusedLines covers the whole order; fail the stop with reason refused instead',
  };
}

export function getRefusedQty(refusedLines: readonly RefusedLine[], productId: string): number {
  return sumBy(refusedLines, (line) => (line.productId === productId ? line.qty : 0));
}

/** A failed stop whose boxes are still out, with no further attempt planned. */
export function isAwaitingRedelivery({ status, isReplanned, order }: Stop): boolean {
  return status === 'failed' && !isReplanned && canRestockOrder(order.status);
}
