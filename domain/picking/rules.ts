import type { Violation } from '@/domain/api/problems';
import type { Order } from '@/domain/orders/schemas';

import type { PickList, ReleaseReason } from './schemas';

type OrderState = Pick<Order, 'status' | 'fulfillmentLocationId'>;
type PickableState = OrderState & Pick<Order, 'number' | 'needsReview' | 'isBackordered'>;

export const UNPICKABLE_CAUSES = ['status', 'needs_review', 'backordered', 'location'] as const;
export type UnpickableCause = (typeof UNPICKABLE_CAUSES)[number];

function findUnpickableCause(order: PickableState, locationId: string): UnpickableCause | null {
  if (order.status !== 'confirmed') return 'status';
  if (order.needsReview) return 'needs_review';
  if (order.isBackordered) return 'backordered';
  return order.fulfillmentLocationId === locationId ? null : 'location';
}

export function validatePickable(order: PickableState, locationId: string): Violation | null {
  const cause = findUnpickableCause(order, locationId);
  return (
    cause && {
      code: 'order_not_pickable',
      detail: `order ${order.number} in status ${order.status} cannot be picked at location ${locationId}; cause: ${cause}`,
      data: { orderNumber: order.number, status: order.status, cause },
    }
  );
}

/** Returns why `order` must leave a list at `locationId`, or null if it stays. */
export function findReleaseReason(order: OrderState, locationId: string): ReleaseReason | null {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.status !== 'confirmed') return 'packed';
  return order.fulfillmentLocationId === locationId ? null : 'removed';
}

function createStatusViolation({ number, status }: PickList, action: string): Violation {
  return {
    code: 'invalid_transition',
    detail: `action ${action} is not allowed for pick list ${number} in status ${status}`,
    data: { entityType: 'pick_list', status },
  };
}

export function validateAssign(list: PickList): Violation | null {
  return list.isOpen ? null : createStatusViolation(list, 'assign');
}

export function validateCancel(list: PickList): Violation | null {
  return list.orders.some((order) => !order.releaseReason) ? null : createStatusViolation(list, 'cancel');
}
