import type { Violation } from '@/domain/api/problems';

import type { Order } from './schemas';
import { createInvalidTransition, validateTransition } from './transitions';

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

/** An own-delivery order is delivered only by its stop's signature. */
export function validateMarkDelivered(
  order: Pick<Order, 'number' | 'status' | 'fulfillmentMethod'>,
): Violation | null {
  if (order.fulfillmentMethod !== 'own_delivery') {
    return order.status === 'dispatched' ? null : createInvalidTransition(order, 'deliver');
  }
  return createInvalidTransition(order, 'deliver with fulfillmentMethod own_delivery');
}
