import type { Violation } from '@/domain/api/problems';
import { assertNoViolation } from '@/server/http/problems';

import type { LockedOrder } from './lockedOrders';

/** The orders that an action left unchanged, each with the reason. */
export type Refusals = Map<LockedOrder, Violation>;

export function partitionByRule(
  orders: readonly LockedOrder[],
  validateOrder: (order: LockedOrder) => Violation | null,
): { validOrders: LockedOrder[]; refusals: Refusals } {
  const refusals: Refusals = new Map();
  for (const order of orders) {
    const violation = validateOrder(order);
    if (violation) refusals.set(order, violation);
  }
  return { validOrders: orders.filter((order) => !refusals.has(order)), refusals };
}

export function assertNoRefusal(refusals: Refusals): void {
  for (const violation of refusals.values()) assertNoViolation(violation);
}
