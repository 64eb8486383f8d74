import { Mutex } from 'es-toolkit';

import { createItemRepository, type ItemRepository, type RepositoryOptions } from './itemRepository';
import {
  type NewOutboxItem,
  OUTBOX_SCHEMA_VERSION,
  type OutboxItem,
  outboxItemSchema,
  type OutboxPayload,
} from './outboxItem';
import { type Acceptance, createSender, type Sender, type SenderOptions } from './sender';

interface OutboxUser {
  id: string;
  name: string;
}

interface Outbox extends Pick<ItemRepository, 'load' | 'getItems' | 'findItem' | 'reloadItem'> {
  /** Starts sending the items of `user`, also after a refused session. Null stops sending. */
  setUser: (user: OutboxUser | null) => void;
  /** Resolves once the item is stored. An id that is already in the outbox returns the existing item. */
  enqueue: (newItem: NewOutboxItem) => Promise<OutboxItem>;
  /** Restarts the backoff and sends now. Resolves when the queue is empty or waiting. Never rejects. */
  flush: () => Promise<void>;
  /** Queues a rejected item again under its original key, optionally with an amended payload. */
  retryItem: (id: string, payload?: OutboxPayload) => Promise<void>;
  /** Deletes an item, unless it is in the current user's queue, where it may be in flight. */
  discardItem: (id: string) => Promise<void>;
  /** Moves another user's item to the current user's queue. */
  adoptItem: (id: string) => Promise<void>;
  /** Completes items that another browser tab has sent. */
  completeItems: (acceptances: readonly Acceptance[]) => Promise<void>;
}

export function createOutbox(options: RepositoryOptions & SenderOptions): Outbox {
  const { clock, runExclusive = (task) => task() } = options;
  const repository = createItemRepository(options);
  const senderMutex = new Mutex();
  let session: { user: OutboxUser; sender: Sender } | null = null;
  let lastSequence = 0;

  function getUser(): OutboxUser {
    if (!session) throw new Error('outbox has no user; call setUser first');
    return session.user;
  }

  /** Also waits for the previous session's sender, which may still have a request in flight. */
  async function runSenderTask(task: () => Promise<void>): Promise<void> {
    await senderMutex.acquire();
    await runExclusive(task).finally(() => senderMutex.release());
  }

  function setUser(user: OutboxUser | null): void {
    session?.sender.stop();
    session = user && {
      user,
      sender: createSender(user.id, repository, { ...options, runExclusive: runSenderTask }),
    };
    void session?.sender.flush();
  }

  function createItem({ payload, ...newItem }: NewOutboxItem): OutboxItem {
    const user = getUser();
    const timeMs = clock.getTimeMs();
    const createdAt = new Date(timeMs).toISOString();
    lastSequence = Math.max(timeMs, lastSequence + 1, (repository.getItems().at(-1)?.sequence ?? 0) + 1);
    const body = payload.body && { ...payload.body, occurredAt: payload.body.occurredAt ?? createdAt };
    const item: OutboxItem = {
      ...newItem,
      schemaVersion: OUTBOX_SCHEMA_VERSION,
      userId: user.id,
      userName: user.name,
      senderId: user.id,
      sequence: lastSequence,
      payload: { ...payload, body },
      createdAt,
      status: 'queued',
      attempts: 0,
      failureCount: 0,
      lastError: null,
      problem: null,
    };
    // The round trip detaches the payload from the caller's objects and proves that it can be read back.
    return outboxItemSchema.parse(JSON.parse(JSON.stringify(item)));
  }

  async function queueItem(item: OutboxItem): Promise<OutboxItem> {
    await repository.saveItem(item);
    void session?.sender.flush();
    return item;
  }

  return {
    load: repository.load,
    getItems: repository.getItems,
    findItem: repository.findItem,
    reloadItem: repository.reloadItem,
    setUser,
    enqueue: async (newItem) => repository.findItem(newItem.id) ?? queueItem(createItem(newItem)),
    async flush() {
      session?.sender.resetBackoff();
      await session?.sender.flush();
    },
    async retryItem(id, payload) {
      const item = repository.findItem(id);
      if (item?.status !== 'rejected') return;
      await queueItem({
        ...item,
        payload: payload ?? item.payload,
        status: 'queued',
        failureCount: 0,
        problem: null,
      });
    },
    async discardItem(id) {
      const item = repository.findItem(id);
      if (item && (item.status === 'rejected' || item.senderId !== getUser().id))
        await repository.removeItems([item]);
    },
    async completeItems(acceptances) {
      await session?.sender.completeItems(acceptances.filter(({ item }) => item.senderId === getUser().id));
    },
    async adoptItem(id) {
      const item = repository.findItem(id);
      if (item) await queueItem({ ...item, senderId: getUser().id });
    },
  };
}
