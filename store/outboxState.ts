import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type { EntityType } from '@/domain/api/changeEvents';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

interface OutboxState {
  /** The signed-in user's items that the server has not answered, in sending order. */
  queuedItems: OutboxItem[];
  rejectedItems: OutboxItem[];
  /** The items of users who are not signed in. */
  otherUsersItems: OutboxItem[];
  unreadableCount: number;
  /** The entity types that `queuedItems` will change. */
  queuedEntityTypes: ReadonlySet<EntityType>;
  /** The entity types of the first queued item, while the server may have committed it without answering. */
  unansweredEntityTypes: ReadonlySet<EntityType>;
}

/** A read-only view of the outbox. Only `store/outbox.ts` writes it. */
export const useOutboxStore = create<OutboxState>(() => ({
  queuedItems: [],
  rejectedItems: [],
  otherUsersItems: [],
  unreadableCount: 0,
  queuedEntityTypes: new Set(),
  unansweredEntityTypes: new Set(),
}));

/** The items that the server has confirmed since start-up. An item also leaves the outbox by being discarded. */
export const savedItemIds = new Set<string>();

/** Resolves when the server has answered the first queued item, or the device is offline. */
export function waitForReply(): Promise<void> {
  const itemId = useOutboxStore.getState().queuedItems[0]?.id;
  return new Promise((resolve) => {
    const subscriptions = [useOutboxStore.subscribe(checkState), onlineManager.subscribe(checkState)];
    checkState();

    function checkState(): void {
      const { queuedItems, unansweredEntityTypes } = useOutboxStore.getState();
      if (queuedItems[0]?.id === itemId && unansweredEntityTypes.size > 0 && onlineManager.isOnline()) return;
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve();
    }
  });
}
