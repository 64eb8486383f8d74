import { useMutation } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { syncApi } from '@/apis/sync';
import { userApi } from '@/apis/users';
import { ApiError, TransportError } from '@/lib/errors';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { showErrorToast } from '@/lib/showErrorToast';
import { commandRunner, outbox } from '@/store/outbox';
import { savedItemIds, useOutboxStore } from '@/store/outboxState';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useAllItemsQuery, useApiQuery } from './useApiQuery';
import { usePermission } from './useSession';

/** Keeps the URL within the limit of common proxies. */
const MAX_CHECKED_KEY_COUNT = 100;

/** The user's rejected items, then their queued ones. */
export function useUnsentItems(): OutboxItem[] {
  const { rejectedItems, queuedItems } = useOutboxStore();
  return useMemo(() => [...rejectedItems, ...queuedItems], [rejectedItems, queuedItems]);
}

export function useSendNow(): { sendNow: () => void; isSending: boolean } {
  const { mutate, isPending } = useMutation({
    async mutationFn(): Promise<void> {
      await outbox.flush();
      const [blockedItem] = useOutboxStore.getState().queuedItems;
      if (blockedItem)
        throw blockedItem.problem ? new ApiError(blockedItem.problem) : new TransportError('unreachable');
    },
    onError: showErrorToast,
  });
  return { sendNow: () => mutate(), isSending: isPending };
}

export function retryItem(item: OutboxItem): void {
  outbox.retryItem(item.id).catch(showErrorToast);
}

export function discardItem(item: OutboxItem): void {
  outbox.discardItem(item.id).catch(showErrorToast);
}

export function adoptItems(items: OutboxItem[]): void {
  Promise.all(items.map((item) => outbox.adoptItem(item.id))).catch(showErrorToast);
}

/** Returns the fix that the item's command defines for its problem. */
export function findItemFix(item: OutboxItem): { label: string; applyFix: () => void } | null {
  const fix = item.problem && commandRunner.findCommand(item.action)?.fixes?.[item.problem.code];
  if (!fix) return null;
  return {
    label: fix.label,
    applyFix: () => void outbox.retryItem(item.id, fix.amendRequest(item.payload)).catch(showErrorToast),
  };
}

/** Removes the problems whose command has since taken effect, for example because a manager applied it. */
export function useAppliedItemCleanup(): void {
  const keys = useOutboxStore(({ rejectedItems }) =>
    rejectedItems
      // That key took effect with a different body.
      .filter((item) => item.problem?.code !== 'idempotency_key_reused')
      .slice(-MAX_CHECKED_KEY_COUNT)
      .map((item) => item.id)
      .join(','),
  );
  const { data } = useApiQuery(syncApi.getAppliedCommands, keys ? { query: { keys } } : null);
  useEffect(() => {
    for (const key of data?.keys ?? []) {
      savedItemIds.add(key);
      outbox.discardItem(key).catch(showErrorToast);
    }
  }, [data]);
}

export function useApplyRejectedCommand(): ApiMutation<typeof syncApi.applyRejectedCommand> {
  return useApiMutation(syncApi.applyRejectedCommand, {
    entityTypes: [
      'incident',
      'order',
      'labelled_order',
      'route',
      'purchase_order',
      'product',
      'return',
      'stocktake',
    ],
  });
}

export interface DeactivatedUserItems {
  userId: string;
  userName: string;
  items: OutboxItem[];
}

/** For a manager: the items that deactivated users left on this device. */
export function useDeactivatedUsersItems(): DeactivatedUserItems[] {
  const otherUsersItems = useOutboxStore(useShallow((state) => state.otherUsersItems));
  const isEnabled = usePermission('commands.apply') && otherUsersItems.length > 0;
  const { data: users = [] } = useAllItemsQuery(
    userApi.listUsers,
    isEnabled ? { query: { active: false } } : null,
  );
  const itemsBySenderId = groupBy(otherUsersItems, (item) => item.senderId);
  return users.flatMap((user) => {
    const items = itemsBySenderId[user.id];
    return items ? [{ userId: user.id, userName: user.name, items }] : [];
  });
}
