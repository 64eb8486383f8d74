import { useQueries } from '@tanstack/react-query';
import { difference } from 'es-toolkit';

import { transferApi } from '@/apis/inventory';
import { applyTransferReceipt, OPEN_TRANSFER_STATUSES } from '@/domain/inventory/transfers';
import {
  transferStatusSchema,
  type ReceiveTransfer,
  type Transfer,
  type TransferSummary,
} from '@/domain/inventory/transferSchemas';
import type { TimedQueryState } from '@/lib/query/queryState';
import { announceOutcome } from '@/store/announceOutcome';
import { cacheTransfer, inventoryCommands } from '@/store/commands/inventory';
import { getReplyOptions } from '@/store/queryCache';

import { useApiFile, type ApiFile } from './useApiFile';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { useDefaultLocation } from './useDefaultLocation';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';
import { useOutboxCommand, usePendingCommands } from './useOutbox';
import { usePermission } from './useSession';

const statusesByView = {
  open: OPEN_TRANSFER_STATUSES,
  finished: difference(transferStatusSchema.options, OPEN_TRANSFER_STATUSES),
};
type TransferView = keyof typeof statusesByView;

type TransferQuery = TimedQueryState<Transfer> & {
  /** `data` includes a receipt that is still in the outbox. */
  isQueued: boolean;
};

export function useTransferList(view: TransferView | null, search = ''): ListQueryResult<TransferSummary> {
  return useListQuery(transferApi.listTransfers, view && { query: { status: statusesByView[view], search } });
}

/** Returns a function that lists the queued receipts of a transfer, in order. */
export function usePendingTransferReceipts(): (transferId: string) => ReceiveTransfer[] {
  const commands = usePendingCommands(inventoryCommands.receiveTransfer);
  return (transferId) =>
    commands.flatMap(({ request }) => (request.params.id === transferId ? request.body : []));
}

export function useTransfer(id: string): TransferQuery {
  const query = useApiQuery(transferApi.getTransfer, { params: { id } });
  const { data, error, isPaused, refetch } = query;
  const receipts = usePendingTransferReceipts()(id);
  return {
    data: data && receipts.reduce(applyTransferReceipt, data),
    error,
    isPaused,
    refetch,
    offlineUpdatedAt: useOfflineUpdatedAt(query),
    isQueued: receipts.length > 0,
  };
}

/** Keeps the transfers on their way to the user's location on the device, so that they can be received offline. */
export function useTransferWorkingSet(): void {
  const { defaultLocationId } = useDefaultLocation();
  const { data } = useTransferList(usePermission('warehouse.operate') ? 'open' : null);
  useQueries({
    queries: (data?.pages.flatMap((page) => page.items) ?? [])
      .filter((transfer) => transfer.toLocationId === defaultLocationId)
      .map(({ id }) => ({
        ...getReplyOptions(transferApi.getTransfer, { params: { id } }),
        refetchInterval: false as const,
      })),
  });
}

const transferMutationOptions = { entityTypes: ['transfer', 'product'], cacheReply: cacheTransfer } as const;

export function useSendTransfer(): ApiMutation<typeof transferApi.sendTransfer> {
  return useApiMutation(transferApi.sendTransfer, transferMutationOptions);
}

/** Returns a function that queues a receipt of `transfer`, and resolves to whether it was stored. */
export function useReceiveTransfer({
  id,
  number,
}: Transfer): (body: ReceiveTransfer, draft?: { key: string }) => Promise<boolean> {
  const enqueueReceipt = useOutboxCommand(inventoryCommands.receiveTransfer);
  return async (body, draft) => {
    const title = `${body.lines.length > 0 ? 'Receipt' : 'Write-off'} for ${number}`;
    const item = await enqueueReceipt({ params: { id }, body }, { title, link: `/transfer/${id}`, draft });
    if (item) announceOutcome(item.id, title);
    return item !== null;
  };
}

export function useCancelTransfer(): ApiMutation<typeof transferApi.cancelTransfer> {
  return useApiMutation(transferApi.cancelTransfer, transferMutationOptions);
}

export function useTransferNote(): ApiFile<typeof transferApi.renderTransferNote> {
  return useApiFile(transferApi.renderTransferNote);
}
