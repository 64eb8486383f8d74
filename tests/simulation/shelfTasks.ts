import type { Random } from '@/server/solver/search/random';

import type { Fixtures } from './fixtures';
import type { PlannedCommand } from './workload';

/** Returns a function that plans a bin assignment, or a stocktake count that its user may then correct. */
export function createShelfTaskPlanner({ stocktake, warehouseUsers, products }: Fixtures, random: Random) {
  const { id, locationId } = stocktake;
  // Every quantity and bin code is unique, so that it identifies its command.
  let commandCount = 0;

  function planCount(userId: string, productId: string, isCorrection: boolean): PlannedCommand {
    const qty = ++commandCount;
    return {
      userId,
      action: isCorrection ? 'correctStocktakeCount' : 'addStocktakeCounts',
      payload: isCorrection
        ? { params: { id, productId }, body: { qty } }
        : { params: { id }, body: { lines: [{ productId, qty }] } },
      effectKey: `stocktakeCount:${userId}:${qty}`,
      countChange: { productId, qty, isCorrection },
    };
  }

  return function planShelfTask(): PlannedCommand[] {
    const [userId, productId] = [random.drawItem(warehouseUsers).id, random.drawItem(products).id];
    if (random.drawBoolean(0.25)) {
      const binCode = `A-${++commandCount}`;
      const payload = { body: { locationId, productId, binCode } };
      return [{ userId, action: 'assignBin', payload, effectKey: `assignBin:${binCode}` }];
    }
    const count = planCount(userId, productId, false);
    return random.drawBoolean(0.3) ? [count, planCount(userId, productId, true)] : [count];
  };
}
