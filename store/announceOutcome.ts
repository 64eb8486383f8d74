import { showToast } from '@/lib/toast';

import { useOutboxStore } from './outboxState';

const REPLY_TIMEOUT_MS = 600;

/**
 * Shows "`subject` saved" when the server promptly accepts the outbox item, else "`subject` queued".
 * The outbox reports a rejection itself.
 */
export function announceOutcome(itemId: string, subject: string): void {
  const timer = setTimeout(showOutcome, REPLY_TIMEOUT_MS);
  const unsubscribe = useOutboxStore.subscribe(({ queuedItems }) => {
    if (!queuedItems.some((item) => item.id === itemId)) showOutcome();
  });

  function showOutcome(): void {
    clearTimeout(timer);
    unsubscribe();
    const { queuedItems, rejectedItems, otherUsersItems } = useOutboxStore.getState();
    const item = [...queuedItems, ...rejectedItems, ...otherUsersItems].find(({ id }) => id === itemId);
    if (!item) showToast({ title: `${subject} saved` });
    else if (item.status === 'queued')
      showToast({
        type: 'info',
        title: `${subject} queued`,
        message: 'Kept on this device until the server has it.',
      });
  }
}
