import type { Violation } from '@/domain/api/problems';

import type { Order } from './schemas';
import { createInvalidTransition, isTransitionAllowed, validateTransition } from './transitions';

type ReviewableOrder = Pick<Order, 'number' | 'status' | 'needsReview'>;

export function hasUnmappedLine(lines: readonly { productId?: string | null }[]): boolean {
  return lines.some((line) => !line.productId);
}

/** An order that needs review is on hold: it is not confirmed, packed or dispatched. */
export function validateReviewed(order: ReviewableOrder): Violation | null {
  return order.needsReview
    ? { code: 'needs_review', detail: `order ${order.number} has needsReview set` }
    : null;
}

export function validateConfirm(order: ReviewableOrder): Violation | null {
  return validateTransition(order, 'confirm') ?? validateReviewed(order);
}

export function validatePack(order: ReviewableOrder): Violation | null {
  return validateTransition(order, 'pack') ?? validateReviewed(order);
}

export function isOrderPackable(order: ReviewableOrder & Pick<Order, 'isBackordered'>): boolean {
  return !validatePack(order) && !order.isBackordered;
}

/** A job is creating the label. */
export function isAwaitingOwnLabel(order: Pick<Order, 'labelStatus' | 'fulfillmentMethod'>): boolean {
  return order.labelStatus === 'pending' && order.fulfillmentMethod !== 'carrier';
}

export function isAwaitingCarrierLabel(order: Pick<Order, 'status' | 'fulfillmentMethod'>): boolean {
  return isTransitionAllowed(order.status, 'store_label') && order.fulfillmentMethod === 'carrier';
}

/** An own-delivery order is delivered only by its stop's signature. */
export function validateMarkDelivered(
  order: Pick<Order, 'number' | 'status' | 'fulfillmentMethod'>,
): Violation | null {
  if (order.fulfillmentMethod !== 'own_delivery') {
    return order.status === 'dispatched' ? null : createInvalidTransition(order, 'deliver');
  }
  return createInvalidTransition(order, 'deliver with fulfillmentMethod own_delivery');
}
