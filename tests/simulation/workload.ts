import { randomUUID } from 'node:crypto';

import { range, sortBy } from 'es-toolkit';

import type { OutboxPayload } from '@/lib/outbox/outboxItem';
import type { Random } from '@/server/solver/search/random';

import { offsetPosition, TEST_SIGNATURE } from '../helpers/deliveries';
import { createDispatchBody } from '../helpers/dispatch';
import { createReceiptBody } from '../helpers/purchasing';
import type { RoundRecords, Fixtures } from './fixtures';
import type { OfficeWrite } from './office';
import { createShelfTaskPlanner } from './shelfTasks';

const STOCK_DOCUMENTS_PER_ROUND = 36;
const SHELF_TASKS_PER_ROUND = 8;
const TODOS_PER_ROUND = 12;

export interface PlannedCommand {
  userId: string;
  action: string;
  payload: OutboxPayload;
  /** Identifies the row that the command writes each time it takes effect; see `effects.ts`. */
  effectKey: string;
  /** The effect happens once, for whichever command causes it first. */
  isEffectShared?: boolean;
  /** Another device or the office may legitimately make the server refuse the command. */
  canConflict?: boolean;
  countChange?: { productId: string; qty: number; isCorrection: boolean };
  toteChange?: { orderId: string; qtyDelta: number };
  stockChange?: { productId: string; locationId: string } & ({ delta: number } | { qtyCounted: number });
}

/** Returns a function that plans one round of about 100 commands, in the order in which their users act. */
export function createRoundPlanner(fixtures: Fixtures, random: Random) {
  const { company, store, warehouseUsers, drivers, products } = fixtures;
  const planShelfTask = createShelfTaskPlanner(fixtures, random);
  const drawLocationId = () => random.drawItem([company.location, store]).id;
  const drawWarehouseUserId = () => random.drawItem(warehouseUsers).id;
  let documentCount = 0;

  function shuffleItems<Item>(items: Item[]) {
    const rankedItems = items.map((item) => ({ item, rank: random.drawFraction() }));
    return sortBy(rankedItems, ['rank']).map(({ item }) => item);
  }

  /** One user, or two who do the same work unaware of each other. */
  function drawCompetingUserIds(): string[] {
    return shuffleItems(warehouseUsers)
      .slice(0, random.drawBoolean(0.3) ? 2 : 1)
      .map((user) => user.id);
  }

  function planMovement(userId, action, payload, { type, sourceId, ...stockChange }): PlannedCommand {
    const effectKey = `${type}:${sourceId ?? ''}:${userId}:${stockChange.delta}`;
    return { userId, action, payload, effectKey, stockChange, canConflict: Boolean(sourceId) };
  }

  function planDispatches(order) {
    const [{ productId, qty }] = order.lines;
    const movement = {
      type: 'dispatch',
      sourceId: order.id,
      productId,
      locationId: company.location.id,
      delta: -qty,
    };
    return drawCompetingUserIds().map((userId) =>
      planMovement(userId, 'confirmDispatch', { body: createDispatchBody(order) }, movement),
    );
  }

  /** The quantities sum to more than was ordered. */
  function planReceipts(order) {
    return range(1, 7).map((qty) => {
      const locationId = drawLocationId();
      const movement = {
        type: 'receipt',
        sourceId: order.id,
        productId: order.lines[0].productId,
        locationId,
        delta: qty,
      };
      const body = createReceiptBody(order, [qty], { locationId });
      return planMovement(drawWarehouseUserId(), 'createReceipt', { body }, movement);
    });
  }

  /** The quantities sum to more than was sent. */
  function planTransferReceipts({ id, lines: [{ productId }] }) {
    return range(1, 5).map((qty) => {
      const movement = { type: 'transfer_in', sourceId: id, productId, locationId: store.id, delta: qty };
      const payload = { params: { id }, body: { lines: [{ productId, qty }] } };
      return planMovement(drawWarehouseUserId(), 'receiveTransfer', payload, movement);
    });
  }

  function planReturnCheckIns({ id, lines: [{ productId, qty }] }) {
    return drawCompetingUserIds().map((userId) => {
      const locationId = drawLocationId();
      const movement = { type: 'return', sourceId: id, productId, locationId, delta: qty };
      return planMovement(userId, 'checkInReturn', { params: { id }, body: { locationId } }, movement);
    });
  }

  /** Two pickers fill one tote beyond its order. */
  function planPicks({ id, lines }): PlannedCommand[] {
    const userIds = [drawWarehouseUserId(), drawWarehouseUserId()];
    return lines
      .flatMap((line) => line.items)
      .flatMap(({ orderId, productId }) =>
        range(1, 5).map((qtyDelta) => {
          const userId = random.drawItem(userIds);
          const isShort = random.drawBoolean(0.2);
          return {
            userId,
            action: 'recordPicks',
            payload: { params: { id }, body: { entries: [{ orderId, productId, qtyDelta, isShort }] } },
            effectKey: `pick:${orderId}:${userId}:${qtyDelta}`,
            toteChange: { orderId, qtyDelta },
          };
        }),
      );
  }

  function planStockDocument(): PlannedCommand {
    // The quantity is unique, so that it identifies the document.
    const qty = ++documentCount;
    const [userId, locationId, productId] = [
      drawWarehouseUserId(),
      drawLocationId(),
      random.drawItem(products).id,
    ];
    const type = random.drawItem(['count', 'adjustment', 'adjustment', 'counter_sale', 'counter_sale']);
    if (type === 'count') {
      return {
        userId,
        action: 'createCount',
        payload: { body: { locationId, lines: [{ productId, qtyCounted: qty }] } },
        effectKey: `count:${userId}:${qty}`,
        stockChange: { productId, locationId, qtyCounted: qty },
      };
    }
    const body = { locationId, lines: [{ productId, qty }] };
    const movement = { type, productId, locationId };
    if (type === 'counter_sale')
      return planMovement(userId, 'createCounterSale', { body }, { ...movement, delta: -qty });
    const adjustment = { ...body, direction: 'add', reason: 'Found' };
    return planMovement(userId, 'createAdjustment', { body: adjustment }, { ...movement, delta: qty });
  }

  function planVisit(stop, userId: string): PlannedCommand[] {
    function planStep(action: string, body: object, fileId?: string) {
      const payload = { params: { id: stop.id }, body, fileId };
      return { userId, action, payload, effectKey: `${action}:${stop.id}:${userId}`, canConflict: true };
    }
    const position = offsetPosition(stop, random.drawIndex(200));
    return [
      planStep('checkInStop', { ...position, accuracyM: 10, note: userId }),
      ...(random.drawBoolean(0.3) ? [planStep('uploadStopPhoto', {}, randomUUID())] : []),
      random.drawBoolean(0.25)
        ? planStep('failStop', { reason: 'absent', note: userId })
        : planStep('signStop', { ...TEST_SIGNATURE, recipientName: userId }),
    ];
  }

  function planRoute({ id, stops }, userId: string): PlannedCommand[] {
    const payload = { params: { id }, body: {} };
    return [
      {
        userId,
        action: 'startRoute',
        payload,
        effectKey: `startRoute:${id}`,
        isEffectShared: true,
        canConflict: true,
      },
      ...stops.flatMap((stop) => planVisit(stop, userId)),
    ];
  }

  function planTodo(): PlannedCommand[] {
    const userId = random.drawItem([...warehouseUsers, ...drivers]).id;
    const id = randomUUID();
    const params = { id };
    return [
      {
        userId,
        action: 'createTodo',
        payload: { body: { id, text: 'Check dock 2' } },
        effectKey: `INSERT:${id}`,
      },
      { userId, action: 'updateTodo', payload: { params, body: { done: true } }, effectKey: `UPDATE:${id}` },
      { userId, action: 'deleteTodo', payload: { params }, effectKey: `DELETE:${id}` },
    ].slice(0, 2 + random.drawIndex(2));
  }

  return function planRound({
    orders,
    route,
    driverIds,
    returns,
    pickList,
    purchaseOrder,
    transfer,
  }: RoundRecords) {
    const officeWrites: OfficeWrite[] = [
      {
        method: 'POST',
        path: `/orders/${random.drawItem(orders).id}/cancel`,
        body: { reason: 'Customer request' },
      },
      {
        method: 'POST',
        path: `/pick-lists/${pickList.id}/assign`,
        body: { assigneeId: drawWarehouseUserId() },
      },
      { method: 'POST', path: `/pick-lists/${pickList.id}/cancel` },
      { method: 'POST', path: `/orders/${pickList.orders[0].orderId}/cancel`, body: { reason: 'Duplicate' } },
      { method: 'POST', path: `/orders/${pickList.orders[1].orderId}/pack`, body: { boxCount: 1 } },
      { method: 'POST', path: `/purchase-orders/${purchaseOrder.id}/close` },
      { method: 'POST', path: `/returns/${random.drawItem(returns).id}/cancel` },
      { method: 'POST', path: `/stops/${random.drawItem(route.stops).id}/remove` },
    ].filter(() => random.drawBoolean(0.25));
    if (driverIds.length > 1)
      officeWrites.push({ method: 'PATCH', path: `/routes/${route.id}`, body: { driverId: driverIds[1] } });

    const tasks = [
      ...orders.flatMap(planDispatches),
      ...returns.flatMap(planReturnCheckIns),
      ...planPicks(pickList),
      ...planReceipts(purchaseOrder),
      ...planTransferReceipts(transfer),
      ...driverIds.map((driverId) => planRoute(route, driverId)),
      ...range(STOCK_DOCUMENTS_PER_ROUND).map(planStockDocument),
      ...range(SHELF_TASKS_PER_ROUND).map(planShelfTask),
      ...range(TODOS_PER_ROUND).map(planTodo),
    ];
    return { officeWrites, commands: shuffleItems<PlannedCommand | PlannedCommand[]>(tasks).flat() };
  };
}
