import { keyBy } from 'es-toolkit';

import { pickingApi } from '@/apis/picking';
import { applyPickEntries } from '@/domain/picking/changes';
import { derivePickList } from '@/domain/picking/pickList';
import type { PickedLines, PickList } from '@/domain/picking/schemas';
import { defineOutboxCommand, type CommandRequest } from '@/lib/outbox/defineOutboxCommand';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

import { apiCache, debounceRefetches } from '../queryCache';

export function cachePickList(list: PickList): void {
  apiCache.setReply(pickingApi.getPickList, { params: { id: list.id } }, list);
  apiCache.updateListItems(pickingApi.listPickLists, (items, { query }) => {
    if (items.some((item) => item.id === list.id))
      return items.map((item) => (item.id === list.id ? list : item));
    const isMatch = query.isOpen && list.isOpen && (query.locationId ?? list.locationId) === list.locationId;
    return isMatch ? [list, ...items] : items;
  });
}

/** Prefers the list's own reply to its copy in a working set. */
export function findCachedPickList(isMatch: (list: PickList) => boolean): PickList | undefined {
  return (
    apiCache.getReplies(pickingApi.getPickList).find(isMatch) ??
    apiCache.getListItems(pickingApi.listPickLists).find(isMatch)
  );
}

function cachePickedLines({ id, lines }: PickedLines): void {
  const linesByProductId = keyBy(lines, (line) => line.productId);
  function updateList(list: PickList): PickList {
    if (list.id !== id) return list;
    return derivePickList({
      ...list,
      lines: list.lines.map((line) => linesByProductId[line.productId] ?? line),
    });
  }

  // Giving the query data cancels a first load that can predate these picks.
  const request = { params: { id } };
  const listedCopy =
    !apiCache.getReply(pickingApi.getPickList, request) && findCachedPickList((list) => list.id === id);
  if (listedCopy) apiCache.setReply(pickingApi.getPickList, request, listedCopy);
  apiCache.updateReplies(pickingApi.getPickList, updateList);
  apiCache.updateListItems(pickingApi.listPickLists, (lists) => lists.map(updateList));
  debounceRefetches('pick_list');
}

/** Returns `list` as it will be once the server has the picks among `queuedItems`. */
export function applyQueuedPicks(list: PickList, queuedItems: readonly OutboxItem[]): PickList {
  const entries = queuedItems.flatMap(({ action, payload, createdAt }) => {
    if (action !== pickingApi.recordPicks.name) return [];
    const { params, body } = payload as CommandRequest<typeof pickingApi.recordPicks>;
    const occurredAt = body.occurredAt ?? createdAt;
    return params.id === list.id ? body.entries.map((entry) => ({ ...entry, occurredAt })) : [];
  });
  return entries.length > 0 ? applyPickEntries(list, entries) : list;
}

export const pickingCommands = {
  recordPicks: defineOutboxCommand({
    endpoint: pickingApi.recordPicks,
    entityTypes: ['pick_list'],
    cacheReply: cachePickedLines,
  }),
};
