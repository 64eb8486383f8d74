import { logError } from '@/lib/logError';
import { type KeyValueStorage, parseJson, readEntries } from '@/lib/storage/keyValueStorage';

import { type OutboxItem, outboxItemSchema } from './outboxItem';

export const OUTBOX_KEY_PREFIX = 'outbox:';

interface OutboxSnapshot {
  /** Every user's items on this device, in sending order. */
  items: readonly OutboxItem[];
  /** Stored items that this release cannot parse. They stay in storage for a release that can. */
  unreadableCount: number;
}

export interface RepositoryOptions {
  storage: KeyValueStorage;
  onChange?: (snapshot: OutboxSnapshot) => void;
  /** Called when an accepted or discarded item has left storage. */
  onDeleted?: (item: OutboxItem) => Promise<void>;
}

/** The stored items, one key each, and a sorted in-memory index of them. */
export interface ItemRepository {
  load: () => Promise<void>;
  getItems: () => readonly OutboxItem[];
  findItem: (id: string) => OutboxItem | undefined;
  /** Replaces the indexed item with the stored one, which another browser tab may have changed. */
  reloadItem: (id: string) => Promise<OutboxItem | null>;
  /** Stores the item and then indexes it. Rejects, changing nothing, when the write fails. */
  saveItem: (item: OutboxItem) => Promise<void>;
  /** Records an attempt's outcome. When the write fails, a restart repeats the attempt. */
  saveOutcome: (item: OutboxItem) => Promise<void>;
  /** Removes the items from the index at once, and from storage when `precondition` has resolved. */
  removeItems: (items: readonly OutboxItem[], precondition?: Promise<unknown>) => Promise<void>;
}

function compareItems(first: OutboxItem, second: OutboxItem): number {
  return first.sequence - second.sequence || (first.id < second.id ? -1 : 1);
}

export function createItemRepository({ storage, onChange, onDeleted }: RepositoryOptions): ItemRepository {
  let items: readonly OutboxItem[] = [];
  let unreadableCount = 0;

  function publishItems(nextItems: OutboxItem[]): void {
    items = nextItems;
    onChange?.({ items, unreadableCount });
  }

  function findItem(id: string): OutboxItem | undefined {
    return items.find((item) => item.id === id);
  }

  function indexItem(id: string, item: OutboxItem | null): void {
    const otherItems = items.filter((other) => other.id !== id);
    publishItems(item ? [...otherItems, item].sort(compareItems) : otherItems);
  }

  function writeItem(item: OutboxItem): Promise<void> {
    return storage.setItem(`${OUTBOX_KEY_PREFIX}${item.id}`, JSON.stringify(item));
  }

  return {
    getItems: () => items,
    findItem,
    async load() {
      const entries = await readEntries(storage, OUTBOX_KEY_PREFIX);
      const storedItems = [...entries.values()].flatMap((text) => parseJson(text, outboxItemSchema) ?? []);
      unreadableCount = entries.size - storedItems.length;
      publishItems(storedItems.sort(compareItems));
    },
    async reloadItem(id) {
      const item = parseJson(await storage.getItem(`${OUTBOX_KEY_PREFIX}${id}`), outboxItemSchema);
      if (JSON.stringify(item) !== JSON.stringify(findItem(id) ?? null)) indexItem(id, item);
      return item;
    },
    async saveItem(item) {
      await writeItem(item);
      indexItem(item.id, item);
    },
    async saveOutcome(item) {
      await writeItem(item).catch(logError);
      indexItem(item.id, item);
    },
    async removeItems(removedItems, precondition) {
      const removedIds = new Set(removedItems.map((item) => item.id));
      publishItems(items.filter((item) => !removedIds.has(item.id)));
      await precondition;
      await storage.multiRemove(removedItems.map((item) => `${OUTBOX_KEY_PREFIX}${item.id}`));
      for (const item of removedItems) await onDeleted?.(item).catch(logError);
    },
  };
}
