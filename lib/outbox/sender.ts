import { ApiError, getProblem } from '@/lib/errors';
import { logError } from '@/lib/logError';

import type { ItemRepository } from './itemRepository';
import type { OutboxItem } from './outboxItem';
import { classifySendError, getBackoffDelayMs, MAX_FAILURE_COUNT } from './retryPolicy';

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
  onRejected?: (item: OutboxItem) => void;
  /** Called when a flush stops, with the items that it removed from the queue. */
  onFlushed?: (items: OutboxItem[]) => void;
}

export interface Sender {
  /** Sends queued items in order until none is left or one must wait. Never rejects. */
  flush: () => Promise<void>;
  resetBackoff: () => void;
  stop: () => void;
}

/** Sends the items of `senderId` for the duration of one session. */
export function createSender(senderId: string, repository: ItemRepository, options: SenderOptions): Sender {
  const { sendCommand, checkHealth, clock, runExclusive = (task) => task() } = options;
  let activeFlush: Promise<void> | null = null;
  let isFlushRequested = false;
  let isStopped = false;
  let isThrottled = false;
  let backoffCount = 0;
  let cancelTimer: (() => void) | undefined;

  function findNextItem(): OutboxItem | undefined {
    if (isStopped) return undefined;
    return repository.getItems().find((item) => item.senderId === senderId && item.status === 'queued');
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    isThrottled = retryAfterMs !== null;
    backoffCount += 1;
    cancelTimer = clock.startTimer(
      () => {
        isThrottled = false;
        void flush();
      },
      Math.max(getBackoffDelayMs(backoffCount), retryAfterMs ?? 0),
    );
  }

  async function completeItem(item: OutboxItem, reply: unknown): Promise<void> {
    // After the session has ended, the cache may belong to another user.
    const cacheWrite = isStopped ? undefined : options.onAccepted?.(item, reply).catch(logError);
    // An item that stays in storage is resent after a restart, and the server replays its reply.
    await repository.removeItem(item, cacheWrite).catch(logError);
  }

  /** Returns whether the item has left the queue. */
  async function recordFailure(item: OutboxItem, error: unknown, isRetryable: boolean): Promise<boolean> {
    const isServerHealthy =
      !isRetryable ||
      (await checkHealth().then(
        () => true,
        () => false,
      ));
    const failureCount = item.failureCount + (isServerHealthy ? 1 : 0);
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
        stop();
        return false;
      }
      if (outcome !== 'accepted') return recordFailure(item, error, outcome === 'retryable');
    }
    await completeItem(item, reply);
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

  function flush(): Promise<void> {
    isFlushRequested = true;
    activeFlush ??= runRequestedFlushes();
    return activeFlush;
  }

  function resetBackoff(): void {
    backoffCount = 0;
  }

  function stop(): void {
    isStopped = true;
    cancelTimer?.();
  }

  return { flush, resetBackoff, stop };
}
