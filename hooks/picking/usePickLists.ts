import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { pickingApi } from '@/apis/picking';
import { useIsScreenActive } from '@/context/ScreenActivityProvider';
import {
  MAX_PICK_ORDER_COUNT,
  type PickableOrders,
  type PickEntry,
  type Picker,
  type PickList,
} from '@/domain/picking/schemas';
import type { ScanMatch } from '@/domain/scans/schemas';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { findNewestRecord, type TimedQueryState } from '@/lib/query/queryState';
import {
  applyQueuedPicks,
  cachePickList,
  findCachedPickList,
  pickingCommands,
} from '@/store/commands/picking';
import { useOutboxStore } from '@/store/outboxState';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useAllItemsQuery, useApiQuery } from '../useApiQuery';
import { useDefaultLocation } from '../useDefaultLocation';
import { useExpandableQuery, type ExpandableQuery } from '../useExpandableQuery';
import { useOfflineUpdatedAt } from '../useOfflineUpdatedAt';
import { useOutboxCommand, usePendingCommands } from '../useOutbox';
import { useCurrentUser, usePermission } from '../useSession';
import { useStructuralSharing } from '../useStructuralSharing';

/** Does not subscribe while the screen is covered, so that a pick renders only the screen in use. */
function useQueuedItems(): OutboxItem[] {
  const isScreenActive = useIsScreenActive();
  return (
    useOutboxStore((state) => isScreenActive && state.queuedItems) || useOutboxStore.getState().queuedItems
  );
}

function useOpenPickListQuery(
  locationId: string | undefined,
  staleTimeMs?: number,
): UseQueryResult<PickList[]> {
  const canPick = usePermission('warehouse.operate');
  const request = canPick ? { query: { locationId, isOpen: true } } : null;
  return useAllItemsQuery(pickingApi.listPickLists, request, { staleTimeMs });
}

/** The open lists of the user's location. They are kept current all session, for use offline. */
export function usePickingWorkingSet(): UseQueryResult<PickList[]> {
  return useOpenPickListQuery(useDefaultLocation().defaultLocationId ?? undefined, 60_000);
}

/** The open lists of `locationId`, or of every location, with the queued picks applied. */
export function useOpenPickLists(locationId: string | undefined): TimedQueryState<PickList[]> {
  const query = useOpenPickListQuery(locationId);
  const { data, error, isPaused, refetch } = query;
  const queuedItems = useQueuedItems();
  const lists = useMemo(
    () => data?.map((list) => applyQueuedPicks(list, queuedItems)).filter((list) => list.isOpen),
    [data, queuedItems],
  );
  return { data: lists, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(query) };
}

export function useOwnPickLists(): PickList[] {
  const user = useCurrentUser();
  const { data: lists = [] } = useOpenPickLists(useDefaultLocation().defaultLocationId ?? undefined);
  return lists.filter((list) => list.assigneeId === user.id);
}

/** A list with its queued picks applied. It also opens offline for the first time. Null disables the query. */
export function usePickList(id: string | null): TimedQueryState<PickList> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery(
    pickingApi.getPickList,
    id ? { params: { id } } : null,
  );
  const workingSet = usePickingWorkingSet();
  const source =
    findNewestRecord(id, { data, dataUpdatedAt }, workingSet) ??
    (id ? apiCache.findListedRecord(pickingApi.listPickLists, id) : undefined);
  // The two sources, their refetches and each pick's reply deliver equal copies of the list.
  const cachedList = useStructuralSharing(source?.data);
  // Always subscribed: a scan can precede `useIsScreenActive`, and its tote depends on the previous pick.
  const queuedItems = useOutboxStore((state) => state.queuedItems);
  const list = useStructuralSharing(
    useMemo(() => cachedList && applyQueuedPicks(cachedList, queuedItems), [cachedList, queuedItems]),
  );
  return { data: list, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(source) };
}

export function useHasQueuedPicks(id: string): boolean {
  return usePendingCommands(pickingCommands.recordPicks).some(({ request }) => request.params.id === id);
}

/** The returned function resolves to false when nothing was stored; the user has then been told why. */
export function useRecordPicks({
  id,
  number,
}: Pick<PickList, 'id' | 'number'>): (entries: PickEntry[]) => Promise<boolean> {
  const enqueuePicks = useOutboxCommand(pickingCommands.recordPicks);
  const options = { title: `Pick on ${number}`, link: `/pick-list/${id}`, isRepeatable: true };
  return async (entries) => (await enqueuePicks({ params: { id }, body: { entries } }, options)) !== null;
}

/** The list that an order is on, null if it is on none, or undefined while unknown. */
export function useOrderPickList(orderId: string): PickList | null | undefined {
  const { data } = useAllItemsQuery(pickingApi.listPickLists, { query: { orderId } });
  return data && (data[0] ?? null);
}

export function findCachedPickLists(code: string): ScanMatch[] {
  const list = findCachedPickList(({ number }) => number === code);
  return list
    ? [{ entityType: 'pick_list', id: list.id, code, name: list.assigneeName, status: list.status }]
    : [];
}

export function usePickableOrders(locationId: string | null): ExpandableQuery<PickableOrders> {
  return useExpandableQuery(pickingApi.listPickableOrders, locationId, MAX_PICK_ORDER_COUNT);
}

export function usePickers(): UseQueryResult<{ items: Picker[] }> {
  return useApiQuery(pickingApi.listPickers, {});
}

const mutationOptions = {
  entityTypes: ['pick_list', 'order', 'incident'],
  cacheReply: cachePickList,
} as const;

export function useCreatePickList(): ApiMutation<typeof pickingApi.createPickList> {
  return useApiMutation(pickingApi.createPickList, mutationOptions);
}

export function useAssignPickList(): ApiMutation<typeof pickingApi.assignPickList> {
  return useApiMutation(pickingApi.assignPickList, mutationOptions);
}

export function useCancelPickList(): ApiMutation<typeof pickingApi.cancelPickList> {
  return useApiMutation(pickingApi.cancelPickList, mutationOptions);
}

export function useRemovePickListOrder(): ApiMutation<typeof pickingApi.removePickListOrder> {
  return useApiMutation(pickingApi.removePickListOrder, mutationOptions);
}

export function useSplitShortOrder(): ApiMutation<typeof pickingApi.splitShortOrder> {
  return useApiMutation(pickingApi.splitShortOrder, mutationOptions);
}
