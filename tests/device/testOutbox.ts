import { setImmediate } from 'node:timers/promises';

import { ApiError } from '@/lib/errors';
import { createOutbox } from '@/lib/outbox/createOutbox';

import { createMemoryStorage } from './memoryStorage';

export const testUser = { id: 'user-1', name: 'Wendy Hale' };
export const START_TIME = '2027-03-01T09:00:00.000Z';

export function createApiError(status: number, code: string, retryAfterMs: number | null = null) {
  return new ApiError({ status, code, detail: code }, retryAfterMs);
}

export function createNewItem(id: string, body: Record<string, unknown> = {}) {
  return { id, action: 'createReceipt', payload: { body }, title: `Receipt ${id}`, link: null };
}

export async function drainMicrotasks() {
  await setImmediate();
}

/** A clock whose timers run only through `runTimers`. */
function createManualClock() {
  const timers = new Set<{ callback: () => void; delayMs: number }>();
  const clock = {
    timeMs: Date.parse(START_TIME),
    getTimeMs: (): number => clock.timeMs,
    getDelaysMs: () => [...timers].map((timer) => timer.delayMs),
    startTimer(callback: () => void, delayMs: number) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async runTimers() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.callback();
      await drainMicrotasks();
    },
  };
  return clock;
}

export async function startTestOutbox(options: Partial<Parameters<typeof createOutbox>[0]> = {}) {
  const clock = createManualClock();
  const outbox = createOutbox({
    storage: createMemoryStorage(),
    sendCommand: async () => ({}),
    checkHealth: async () => ({}),
    clock,
    ...options,
  });
  await outbox.load();
  outbox.setUser(testUser);
  await drainMicrotasks();

  async function enqueueItems(...ids: string[]) {
    for (const id of ids) {
      await outbox.enqueue(createNewItem(id));
      await drainMicrotasks();
    }
  }

  function getStatuses() {
    return outbox.getItems().map((item) => `${item.id}:${item.status}`);
  }

  return { outbox, clock, enqueueItems, getStatuses };
}
