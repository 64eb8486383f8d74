import { returnApi } from '@/apis/returns';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { apiCache } from '../queryCache';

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
    cacheReply: cacheReturn,
  }),
};
