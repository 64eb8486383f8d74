import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { returnApi } from '@/apis/returns';
import type { CheckInReturn, CustomerReturn, ReturnStatus } from '@/domain/returns/schemas';
import type { ScanMatch } from '@/domain/scans/schemas';
import type { TimedQueryState } from '@/lib/query/queryState';
import { cacheReturn, getListedReturns, returnCommands } from '@/store/commands/returns';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';
import { useOutboxCommand, usePendingCommands } from './useOutbox';
import { usePermission } from './useSession';

export function useReturns(
  status: readonly ReturnStatus[] | undefined,
  search: string,
): ListQueryResult<CustomerReturn> {
  return useListQuery(returnApi.listReturns, { query: { status, search } });
}

/** Keeps the newest open returns cached all session, so that they can be checked in offline. */
export function useReturnWorkingSet(): void {
  const canCheckIn = usePermission('warehouse.operate');
  useListQuery(returnApi.listReturns, canCheckIn ? { query: { status: ['open'], search: '' } } : null);
}

export function findCachedReturns(code: string): ScanMatch[] {
  return getListedReturns()
    .filter((item) => item.number === code)
    .map(({ id, customerName, status }) => ({ entityType: 'return', id, code, name: customerName, status }));
}

/** Falls back to a cached list, so that a listed return opens at once, and offline. */
export function useReturn(id: string): TimedQueryState<CustomerReturn> {
  const query = useApiQuery(returnApi.getReturn, { params: { id } });
  const { data, error, isPaused, refetch } = query;
  const source = data
    ? query
    : (apiCache.findListedRecord(returnApi.listReturns, id) ??
      apiCache.findListedRecord(returnApi.listOrderReturns, id));
  return { data: source?.data, error, isPaused, refetch, offlineUpdatedAt: useOfflineUpdatedAt(source) };
}

export function useOrderReturns(orderId: string | null): UseQueryResult<{ items: CustomerReturn[] }> {
  return useApiQuery(returnApi.listOrderReturns, orderId ? { params: { id: orderId } } : null);
}

/** The check-ins that wait in the outbox, by return id. */
export function useQueuedCheckIns(): ReadonlyMap<string, CheckInReturn> {
  const commands = usePendingCommands(returnCommands.checkInReturn);
  return useMemo(() => new Map(commands.map(({ request }) => [request.params.id, request.body])), [commands]);
}

/** The returned function resolves to false when nothing was stored; the user has then been told why. */
export function useCheckInReturn(): (
  customerReturn: CustomerReturn,
  checkIn: CheckInReturn,
  draft?: { key: string },
) => Promise<boolean> {
  const enqueueCheckIn = useOutboxCommand(returnCommands.checkInReturn);
  return async ({ id, number }, body, draft) => {
    const options = { title: `Check-in of return ${number}`, link: `/return/${id}`, draft };
    return (await enqueueCheckIn({ params: { id }, body }, options)) !== null;
  };
}

export function useCreateReturn(): ApiMutation<typeof returnApi.createReturn> {
  return useApiMutation(returnApi.createReturn, {
    entityTypes: ['return', 'order'],
    cacheReply: cacheReturn,
  });
}

export function useCancelReturn(): ApiMutation<typeof returnApi.cancelReturn> {
  return useApiMutation(returnApi.cancelReturn, {
    entityTypes: ['return', 'order'],
    cacheReply: cacheReturn,
  });
}
