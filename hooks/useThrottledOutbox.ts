import { throttle } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import { type OutboxState, useOutboxStore } from '@/store/outboxState';

const UPDATE_INTERVAL_MS = 500;
const MAX_UNTHROTTLED_ITEM_COUNT = 20;

function subscribeThrottled(listener: () => void): () => void {
  const throttledListener = throttle(listener, UPDATE_INTERVAL_MS);
  return useOutboxStore.subscribe(({ queuedItems }) =>
    queuedItems.length > MAX_UNTHROTTLED_ITEM_COUNT ? throttledListener() : listener(),
  );
}

/** For displays of the queue itself, where redrawing for every item would slow the flush of a long queue. */
export function useThrottledOutbox<Value>(selectValue: (state: OutboxState) => Value): Value {
  return useSyncExternalStore(subscribeThrottled, () => selectValue(useOutboxStore.getState()));
}
