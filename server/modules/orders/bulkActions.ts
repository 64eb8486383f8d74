import { difference, sortBy, uniq } from 'es-toolkit';

import type { BulkResult } from '@/domain/orders/schemas';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';

import { getOrderSummaries } from './listQueries';
import { lockOrders, type LockedOrder } from './lockedOrders';
import type { Refusals } from './refusals';

/** Passes the orders to `runAction` oldest first, so that scarce stock goes to the one that has waited longest. */
export async function runBulkAction(
  tx: Transaction,
  requestedIds: readonly string[],
  runAction: (orders: LockedOrder[]) => Promise<Refusals>,
): Promise<BulkResult> {
  const orders = sortBy(await lockOrders(tx, requestedIds), ['createdAt', 'id']);
  const violationsByOrder = await runAction(orders);

  const unknownIds = difference(
    uniq(requestedIds),
    orders.map((order) => order.id),
  );
  const refusals: BulkResult['refusals'] = unknownIds.map((orderId) => ({
    orderId,
    number: null,
    problem: new ProblemError({ code: 'not_found', detail: `order ${orderId} does not exist` }).problem,
  }));
  const changedIds: string[] = [];
  for (const order of orders) {
    const violation = violationsByOrder.get(order);
    if (!violation) changedIds.push(order.id);
    else
      refusals.push({
        orderId: order.id,
        number: order.number,
        problem: new ProblemError(violation).problem,
      });
  }
  return { orders: await getOrderSummaries(tx.db, changedIds), refusals };
}
