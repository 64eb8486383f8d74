import { router } from 'expo-router';
import { partition } from 'es-toolkit';

import { apiClient } from '@/apis/client';
import { systemApi } from '@/apis/system';
import { getRejectionMessage } from '@/lib/messages';
import { createCommandRunner } from '@/lib/outbox/commandRunner';
import { createOutbox } from '@/lib/outbox/createOutbox';
import { deviceStorage, cacheStorage } from '@/lib/storage/deviceStorage';
import { runExclusive } from '@/lib/storage/sharedAccess';
import { showToast } from '@/lib/toast';

import { outboxCommands } from './commands';
import { useOutboxStore } from './outboxState';
import { cancelRefetches, invalidateEntityTypes } from './queryCache';
import { serverClock } from './serverClock';
import { useSessionStore } from './session';

export const commandRunner = createCommandRunner({
  commands: outboxCommands,
  send: apiClient.send,
  cancelRefetches,
  invalidateEntityTypes,
  waitForCacheWrites: cacheStorage.waitForWrites,
});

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
  onChange({ unreadableCount }) {
    publishOutboxState(unreadableCount);
  },
  onRejected(item) {
    showToast({
      type: 'error',
      title: `Not saved: ${item.title}`,
      message: getRejectionMessage(item),
      action: { label: 'Review', onPress: () => router.navigate('/sync-problems') },
    });
  },
});

export function publishOutboxState(unreadableCount = useOutboxStore.getState().unreadableCount): void {
  const { token, user } = useSessionStore.getState();
  const [ownItems, otherUsersItems] = partition(
    outbox.getItems(),
    (item) => token !== null && item.senderId === user?.id,
  );
  const [queuedItems, rejectedItems] = partition(ownItems, (item) => item.status === 'queued');
  const queuedEntityTypes = commandRunner.getEntityTypes(queuedItems);
  useOutboxStore.setState({
    queuedItems,
    rejectedItems,
    otherUsersItems,
    unreadableCount,
    queuedEntityTypes,
  });
}
