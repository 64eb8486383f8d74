import { ApiError, getProblem } from '@/lib/errors';
import { logError } from '@/lib/logError';

import type { ItemRepository } from './itemRepository';
import type { OutboxItem } from './outboxItem';
import { classifySendError, getBackoffDelayMs, MAX_FAILURE_COUNT } from './retryPolicy';

/** While more items than this are waiting, accepted ones are completed in batches, with one render each. */
const MAX_UNBATCHED_ITEM_COUNT = 20;
const BATCH_INTERVAL_MS = 400;

export interface Acceptance {
  item: OutboxItem;
  /** Undefined when the reply was unreadable. */
  reply: unknown;
}

export interface SenderOptions {
  /** Sends the item with its id as the idempotency key. Rejects as the API client does. */
  sendCommand: (item: OutboxItem) => Promise<unknown>;
  /** Resolves when the API's health check succeeds, and rejects otherwise. */
  checkHealth: () => Promise<unknown>;
  clock: {
    /** The server's time, as far as the device knows it. */
    getTimeMs: () => number;
    /** Returns a function that cancels the timer. */
    startTimer: (callback: () => void, delayMs: number) => () => void;
  };
  /** Excludes other senders that share the storage. */
  runExclusive?: (task: () => Promise<void>) => Promise<void>;
  /**
   * Called in the tick in which an accepted item leaves the snapshot. The item leaves storage when the
   * returned promise settles. `reply` is undefined when the reply was unreadable.
   */
  onAccepted?: (item: OutboxItem, reply: unknown) => Promise<void>;
  /** Called with the items that this sender has had accepted, before their `onAccepted`. */
  onSent?: (acceptances: readonly Acceptance[]) => void;
  onRejected?: (item: OutboxItem) => void;
  /** Called when a flush stops, with the items that it removed from the queue. */
  onFlushed?: (items: OutboxItem[]) => void;
}

export interface Sender {
  /** Sends queued items in order until none is left or one must wait. Never rejects. */
  flush: () => Promise<void>;
  /** Caches the replies and removes the items. */
  completeItems: (acceptances: readonly Acceptance[]) => Promise<void>;
  resetBackoff: () => void;
  stop: () => void;
}

/** Sends the items of `senderId` for the duration of one session. */
export function createSender(senderId: string, repository: ItemRepository, options: SenderOptions): Sender {
  const { sendCommand, checkHealth, clock, runExclusive = (task) => task() } = options;
  /** Accepted items that screens still show as queued. */
  const batch = new Map<string, Acceptance>();
  let batchStartMs = 0;
  let activeFlush: Promise<void> | null = null;
  let isFlushRequested = false;
  let isStopped = false;
  let isThrottled = false;
  let backoffCount = 0;
  let cancelTimer: (() => void) | undefined;

  function findNextItem(): OutboxItem | undefined {
    if (isStopped) return undefined;
    return repository
      .getItems()
      .find((item) => item.senderId === senderId && item.status === 'queued' && !batch.has(item.id));
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    isThrottled = retryAfterMs !== null;
    backoffCount += 1;
    cancelTimer = clock.startTimer(
      () => {
        isThrottled = false;
        void flushQueue();
      },
      Math.max(getBackoffDelayMs(backoffCount), retryAfterMs ?? 0),
    );
  }

  async function completeItems(acceptances: readonly Acceptance[]): Promise<void> {
    const cacheWrites = acceptances.map(async ({ item, reply }) => {
      // After the session has ended, the cache may belong to another user.
      if (!isStopped) await options.onAccepted?.(item, reply).catch(logError);
    });
    const items = acceptances.map(({ item }) => item);
    // An item that stays in storage is resent after a restart, and the server replays its reply.
    await repository.removeItems(items, Promise.all(cacheWrites)).catch(logError);
  }

  function isBatchDue(): boolean {
    const waitingCount = repository.getItems().length - batch.size;
    return (
      waitingCount <= MAX_UNBATCHED_ITEM_COUNT ||
      Math.abs(clock.getTimeMs() - batchStartMs) >= BATCH_INTERVAL_MS
    );
  }

  async function completeBatch(): Promise<void> {
    const acceptances = [...batch.values()];
    if (acceptances.length === 0) return;
    batch.clear();
    options.onSent?.(acceptances);
    await completeItems(acceptances);
    batchStartMs = clock.getTimeMs();
  }

  /** Neither throttling nor an outage counts against the item. */
  async function isItemFailure(error: unknown): Promise<boolean> {
    if (getProblem(error)?.code === 'throttled') return false;
    return checkHealth().then(
      () => true,
      () => false,
    );
  }

  /** Returns whether the item has left the queue. */
  async function recordFailure(item: OutboxItem, error: unknown, isRetryable: boolean): Promise<boolean> {
    const failureCount = item.failureCount + (!isRetryable || (await isItemFailure(error)) ? 1 : 0);
    const isRejected = !isRetryable || failureCount >= MAX_FAILURE_COUNT;
    const failedItem: OutboxItem = {
      ...item,
      status: isRejected ? 'rejected' : 'queued',
      attempts: item.attempts + 1,
      failureCount,
      lastError: String(error),
      problem: getProblem(error),
    };
    await repository.saveOutcome(failedItem);
    if (!isRejected) scheduleRetry(error);
    else if (!isStopped) options.onRejected?.(failedItem);
    return isRejected;
  }

  /** Returns whether the item has left the queue. */
  async function sendItem(item: OutboxItem): Promise<boolean> {
    let reply: unknown;
    try {
      reply = await sendCommand(item);
    } catch (error) {
      const outcome = classifySendError(error);
      if (outcome === 'unauthorized') {
        stopSending();
        return false;
      }
      if (outcome !== 'accepted') return recordFailure(item, error, outcome === 'retryable');
    }
    batch.set(item.id, { item, reply });
    if (isBatchDue()) await completeBatch();
    return true;
  }

  async function sendQueuedItems(): Promise<void> {
    if (isThrottled) return;
    cancelTimer?.();
    const flushedItems: OutboxItem[] = [];
    try {
      for (let nextItem = findNextItem(); nextItem; nextItem = findNextItem()) {
        const item = await repository.reloadItem(nextItem.id);
        if (!item || findNextItem()?.id !== item.id) continue;
        if (!(await sendItem(item))) break;
        backoffCount = 0;
        flushedItems.push(item);
      }
    } finally {
      await completeBatch();
      if (flushedItems.length > 0) options.onFlushed?.(flushedItems);
    }
  }

  async function runRequestedFlushes(): Promise<void> {
    do {
      isFlushRequested = false;
      await runExclusive(sendQueuedItems).catch((error: unknown) => {
        logError(error);
        scheduleRetry(error);
      });
    } while (isFlushRequested);
    activeFlush = null;
  }

  function flushQueue(): Promise<void> {
    isFlushRequested = true;
    activeFlush ??= runRequestedFlushes();
    return activeFlush;
  }

  function resetBackoff(): void {
    backoffCount = 0;
  }

  function stopSending(): void {
    isStopped = true;
    cancelTimer?.();
  }

  return { flush: flushQueue, completeItems, resetBackoff, stop: stopSending };
}
