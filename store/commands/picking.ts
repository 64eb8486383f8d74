import { pickingApi } from '@/apis/picking';
import { applyPickEntries } from '@/domain/picking/changes';
import type { PickList } from '@/domain/picking/schemas';
import { defineOutboxCommand, type CommandRequest } from '@/lib/outbox/defineOutboxCommand';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

import { apiCache } from '../queryCache';

export function cachePickList(list: PickList): void {
  apiCache.setReply(pickingApi.getPickList, { params: { id: list.id } }, list);
  apiCache.updateListItems(pickingApi.listPickLists, (items, { query }) => {
    if (items.some((item) => item.id === list.id))
      return items.map((item) => (item.id === list.id ? list : item));
    const isMatch = query.isOpen && list.isOpen && (query.locationId ?? list.locationId) === list.locationId;
    return isMatch ? [list, ...items] : items;
  });
}

/** Returns `list` as it will be once the server has the picks among `queuedItems`. */
export function applyQueuedPicks(list: PickList, queuedItems: readonly OutboxItem[]): PickList {
  return queuedItems.reduce((currentList, { action, payload, createdAt }) => {
    if (action !== pickingApi.recordPicks.name) return currentList;
    const { params, body } = payload as CommandRequest<typeof pickingApi.recordPicks>;
    if (params.id !== list.id) return currentList;
    return applyPickEntries(currentList, body.entries, body.occurredAt ?? createdAt);
  }, list);
}

export const pickingCommands = {
  recordPicks: defineOutboxCommand({
    endpoint: pickingApi.recordPicks,
    entityTypes: ['pick_list'],
    cacheReply: cachePickList,
  }),
};
