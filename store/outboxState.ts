import { create } from 'zustand';

import type { EntityType } from '@/domain/api/changeEvents';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

export interface OutboxState {
  /** The signed-in user's items that the server has not answered, in sending order. */
  queuedItems: OutboxItem[];
  rejectedItems: OutboxItem[];
  /** The items of users who are not signed in. */
  otherUsersItems: OutboxItem[];
  unreadableCount: number;
  /** The entity types that `queuedItems` will change. */
  queuedEntityTypes: ReadonlySet<EntityType>;
}

/** A read-only view of the outbox. Only `store/outbox.ts` writes it. */
export const useOutboxStore = create<OutboxState>(() => ({
  queuedItems: [],
  rejectedItems: [],
  otherUsersItems: [],
  unreadableCount: 0,
  queuedEntityTypes: new Set(),
}));
