import { returnApi } from '@/apis/returns';
import type { CheckInReturn, CustomerReturn } from '@/domain/returns/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { apiCache } from '../queryCache';
import { cacheStockEffect, type StockEffect } from './stockEffects';

/** Returns every return in a cached list. One that several lists hold is repeated. */
export function getListedReturns(): CustomerReturn[] {
  return [
    ...apiCache.getListItems(returnApi.listReturns),
    ...apiCache.getReplies(returnApi.listOrderReturns).flatMap((reply) => reply.items),
  ];
}

/** Returns null unless the device still knows the return as open. */
export function getCheckInEffect(id: string, checkIn: CheckInReturn, occurredAt: string): StockEffect | null {
  const cachedReturn =
    apiCache.getReply(returnApi.getReturn, { params: { id } }) ??
    getListedReturns().find((item) => item.id === id);
  if (cachedReturn?.status !== 'open') return null;
  const lines = (checkIn.lines ?? cachedReturn.lines).filter((line) => line.condition === 'resellable');
  return { locationId: checkIn.locationId, occurredAt, lines };
}

/** Writes a return into every query that shows it, and removes it from lists whose filter it has left. */
export function cacheReturn(customerReturn: CustomerReturn): void {
  const { id, orderId } = customerReturn;
  function replaceItem(item: CustomerReturn): CustomerReturn {
    return item.id === id ? customerReturn : item;
  }

  apiCache.setReply(returnApi.getReturn, { params: { id } }, customerReturn);
  apiCache.updateListItems(returnApi.listReturns, (items, { query }) =>
    items.map(replaceItem).filter((item) => query.status?.includes(item.status) ?? true),
  );
  apiCache.updateReplies(returnApi.listOrderReturns, (reply, { params }) =>
    params.id === orderId ? { items: reply.items.map(replaceItem) } : reply,
  );
}

export const returnCommands = {
  checkInReturn: defineOutboxCommand({
    endpoint: returnApi.checkInReturn,
    entityTypes: ['return', 'order', 'product'],
    cacheReply(customerReturn, { body }) {
      const { id, closedAt } = customerReturn;
      const effect = closedAt && getCheckInEffect(id, body, closedAt);
      if (effect) cacheStockEffect(effect);
      cacheReturn(customerReturn);
    },
  }),
};
