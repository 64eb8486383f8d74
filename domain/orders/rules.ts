import type { Violation } from '@/domain/api/problems';

import type { Order } from './schemas';
import { createInvalidTransition, validateTransition } from './transitions';

export function hasUnmappedLine(lines: readonly { productId?: string | null }[]): boolean {
  return lines.some((line) => !line.productId);
}

export function validateConfirm(order: Pick<Order, 'number' | 'status' | 'needsReview'>): Violation | null {
  const violation = validateTransition(order, 'confirm');
  if (violation || !order.needsReview) return violation;
  return { code: 'needs_review', detail: `order ${order.number} has needsReview set` };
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
