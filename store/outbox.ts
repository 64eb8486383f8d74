import { router } from 'expo-router';
import { partition } from 'es-toolkit';

import { apiClient } from '@/apis/client';
import { systemApi } from '@/apis/system';
import { getRejectionMessage } from '@/lib/messages';
import { createCommandRunner } from '@/lib/outbox/commandRunner';
import { createOutbox } from '@/lib/outbox/createOutbox';
import type { Acceptance } from '@/lib/outbox/sender';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { openTabChannel, runExclusive } from '@/lib/storage/sharedAccess';
import { showToast } from '@/lib/toast';

import { outboxCommands } from './commands';
import { savedItemIds, useOutboxStore } from './outboxState';
import { cancelRefetches, invalidateEntityTypes, waitForCacheWrites } from './queryCache';
import { serverClock } from './serverClock';
import { useSessionStore } from './session';

export const commandRunner = createCommandRunner({
  getCommands: () => outboxCommands,
  send: apiClient.send,
  cancelRefetches,
  invalidateEntityTypes,
  waitForCacheWrites,
});

let lastRejectedItemId: string | undefined;

export const outbox = createOutbox({
  ...commandRunner,
  storage: deviceStorage,
  checkHealth: () => systemApi.getHealth.send({}, { timeoutMs: 5_000 }),
  clock: {
    getTimeMs: serverClock.getTimeMs,
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
  runExclusive: (task) => runExclusive('outbox', task),
  onSent: openTabChannel('outbox', handleOtherTabAcceptances),
  onAccepted(item, reply) {
    savedItemIds.add(item.id);
    return commandRunner.onAccepted(item, reply);
  },
  onChange({ unreadableCount }) {
    publishOutboxState(unreadableCount);
  },
  onDeleted(item) {
    // Replaces the rejection's toast, which stays until it is dismissed.
    if (item.id === lastRejectedItemId && savedItemIds.has(item.id))
      showToast({ title: `Saved: ${item.title}` });
    return commandRunner.onDeleted(item);
  },
  onRejected(item) {
    lastRejectedItemId = item.id;
    showToast({
      type: 'error',
      title: `Not saved: ${item.title}`,
      message: getRejectionMessage(item),
      action: { label: 'Review', onPress: () => router.navigate('/sync-problems') },
    });
  },
});

function handleOtherTabAcceptances(acceptances: readonly Acceptance[]): void {
  void outbox
    .completeItems(acceptances)
    .then(() => commandRunner.onFlushed(acceptances.map(({ item }) => item)));
}

export function publishOutboxState(unreadableCount = useOutboxStore.getState().unreadableCount): void {
  const { token, user } = useSessionStore.getState();
  const [ownItems, otherUsersItems] = partition(
    outbox.getItems(),
    (item) => token !== null && item.senderId === user?.id,
  );
  const [queuedItems, rejectedItems] = partition(ownItems, (item) => item.status === 'queued');
  // An upload can take minutes, and changes no quantity.
  const unansweredItems = queuedItems
    .slice(0, 1)
    .filter(({ problem, payload }) => !problem && !payload.fileId);
  useOutboxStore.setState({
    queuedItems,
    rejectedItems,
    otherUsersItems,
    unreadableCount,
    queuedEntityTypes: commandRunner.getEntityTypes(queuedItems),
    unansweredEntityTypes: commandRunner.getEntityTypes(unansweredItems),
  });
}
