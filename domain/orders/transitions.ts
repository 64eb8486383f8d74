import { z } from 'zod';

import type { Violation } from '@/domain/api/problems';

export const orderStatusSchema = z.enum([
  'new',
  'confirmed',
  'packed',
  'labelled',
  'dispatched',
  'out_for_delivery',
  'delivered',
  'cancelled',
  'returned',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** Every permitted status change. The server, the screens and `db:verify` all read this table. */
export const orderTransitions = {
  confirm: { from: ['new'], to: 'confirmed' },
  pack: { from: ['confirmed'], to: 'packed' },
  store_label: { from: ['packed'], to: 'labelled' },
  void_label: { from: ['labelled'], to: 'packed' },
  unpack: { from: ['packed', 'labelled'], to: 'confirmed' },
  dispatch: { from: ['labelled'], to: 'dispatched' },
  start_delivery: { from: ['dispatched'], to: 'out_for_delivery' },
  abort_delivery: { from: ['out_for_delivery'], to: 'dispatched' },
  deliver: { from: ['out_for_delivery'], to: 'delivered' },
  restock: { from: ['dispatched'], to: 'confirmed' },
  cancel: { from: ['new', 'confirmed', 'packed', 'labelled'], to: 'cancelled' },
  complete_return: { from: ['delivered'], to: 'returned' },
} satisfies Record<string, { from: OrderStatus[]; to: OrderStatus }>;

export type OrderTransition = keyof typeof orderTransitions;

/** Statuses in which an order holds a stock reservation. */
export const RESERVING_STATUSES: OrderStatus[] = ['confirmed', 'packed', 'labelled'];

/** Statuses in which an order's units are in boxes and still on hand. */
export const PACKED_STATUSES: OrderStatus[] = ['packed', 'labelled'];

/** Statuses in which an order's units have been taken off `onHand`. */
export const SHIPPED_STATUSES: OrderStatus[] = ['dispatched', 'out_for_delivery', 'delivered', 'returned'];

export function isTransitionAllowed(status: OrderStatus, transition: OrderTransition): boolean {
  const sourceStatuses: OrderStatus[] = orderTransitions[transition].from;
  return sourceStatuses.includes(status);
}

/** Describes an `action` that the order's current status does not permit. */
export function createInvalidTransition(
  order: { number: string; status: OrderStatus },
  action: string,
): Violation {
  return {
    code: 'invalid_transition',
    detail: `action ${action} is not allowed for order ${order.number} in status ${order.status}`,
    data: { entityType: 'order', status: order.status },
  };
}

export function validateTransition(
  order: { number: string; status: OrderStatus },
  transition: OrderTransition,
): Violation | null {
  return isTransitionAllowed(order.status, transition) ? null : createInvalidTransition(order, transition);
}
