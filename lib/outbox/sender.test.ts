import { expect, it, vi } from 'vitest';

import { TransportError } from '@/lib/errors';
import { createMemoryStorage } from '@/tests/device/memoryStorage';
import { createApiError, drainMicrotasks, startTestOutbox, testUser } from '@/tests/device/testOutbox';

it.each([
  new TransportError('timeout'),
  new TransportError('unreachable'),
  new TransportError('foreign_reply'),
  createApiError(408, 'timeout'),
  createApiError(429, 'throttled'),
  createApiError(500, 'internal_error'),
  createApiError(503, 'service_unavailable'),
])('retries after "$message"', async (error) => {
  const { clock, enqueueItems, getStatuses } = await startTestOutbox({
    sendCommand: vi.fn().mockRejectedValueOnce(error),
  });
  await enqueueItems('a');
  expect(getStatuses()).toEqual(['a:queued']);
  await clock.runTimers();
  expect(getStatuses()).toEqual([]);
});

it('backs off from 1 to 60 seconds, never gives up during an outage, and restarts on flush', async () => {
  const rejectRequest = vi.fn().mockRejectedValue(new TransportError('unreachable'));
  const { outbox, clock, enqueueItems } = await startTestOutbox({
    sendCommand: rejectRequest,
    checkHealth: rejectRequest,
  });
  await enqueueItems('a');

  const delaysMs = [];
  for (let attemptIndex = 0; attemptIndex < 12; attemptIndex++) {
    delaysMs.push(...clock.getDelaysMs());
    await clock.runTimers();
  }
  expect(delaysMs.map((delayMs) => delayMs / 1_000)).toEqual([1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60, 60]);
  expect(outbox.findItem('a')).toMatchObject({
    status: 'queued',
    action: 'createReceipt',
    payload: { body: {} },
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    attempts: 13,
    lastError: expect.stringContaining('unreachable'),
  });

  await outbox.flush();
  expect(clock.getDelaysMs()).toEqual([1_000]);
});

it('sends nothing until Retry-After has elapsed', async () => {
  const sendCommand = vi.fn().mockRejectedValueOnce(createApiError(429, 'throttled', 30_000));
  const { outbox, clock, enqueueItems, getStatuses } = await startTestOutbox({ sendCommand });
  await enqueueItems('a', 'b');
  await outbox.flush();
  expect(sendCommand).toHaveBeenCalledOnce();
  expect(clock.getDelaysMs()).toEqual([30_000]);

  await clock.runTimers();
  expect(getStatuses()).toEqual([]);
});

it('keeps an item queued for as long as the server throttles it', async () => {
  const sendCommand = vi.fn().mockRejectedValue(createApiError(429, 'throttled', 5_000));
  const { clock, enqueueItems, getStatuses } = await startTestOutbox({ sendCommand });
  await enqueueItems('a');
  for (let retryCount = 0; retryCount < 20; retryCount++) await clock.runTimers();
  expect(sendCommand).toHaveBeenCalledTimes(21);
  expect(getStatuses()).toEqual(['a:queued']);
});

it('rejects an item after ten failures on a healthy server, and sends the next', async () => {
  const { outbox, clock, enqueueItems, getStatuses } = await startTestOutbox({
    async sendCommand(item) {
      if (item.id === 'a') throw createApiError(500, 'internal_error');
    },
  });
  await enqueueItems('a', 'b');
  while (outbox.findItem('a').attempts < 9) await clock.runTimers();
  expect(getStatuses()).toEqual(['a:queued', 'b:queued']);

  await clock.runTimers();
  expect(getStatuses()).toEqual(['a:rejected']);
});

it('keeps a 4xx rejection across a restart without resending it, and sends later items', async () => {
  const storage = createMemoryStorage();
  const sendCommand = vi.fn().mockRejectedValueOnce(createApiError(409, 'invalid_transition'));
  const onRejected = vi.fn();
  await (await startTestOutbox({ storage, sendCommand, onRejected })).enqueueItems('a', 'b');

  const { outbox } = await startTestOutbox({ storage, sendCommand });
  expect(outbox.getItems()).toMatchObject([
    { id: 'a', status: 'rejected', problem: { code: 'invalid_transition' } },
  ]);
  expect(sendCommand).toHaveBeenCalledTimes(2);
  expect(onRejected).toHaveBeenCalledOnce();
});

it.each([createApiError(401, 'unauthenticated'), createApiError(403, 'deactivated')])(
  'offline scenario 9: 200 items are kept after "$message" and sent in order after sign-in',
  async (error) => {
    const sendCommand = vi.fn().mockRejectedValueOnce(error);
    const { outbox, clock, enqueueItems } = await startTestOutbox({ sendCommand });
    const ids = Array.from({ length: 200 }, (_, index) => `item-${index}`);
    await enqueueItems(...ids);
    expect(sendCommand).toHaveBeenCalledOnce();
    expect(clock.getDelaysMs()).toEqual([]);

    outbox.setUser(testUser);
    await drainMicrotasks();
    expect(sendCommand.mock.calls.slice(1).map(([item]) => item.id)).toEqual(ids);
  },
);

it('accepts a 2xx reply that it cannot read', async () => {
  const { enqueueItems, getStatuses } = await startTestOutbox({
    sendCommand: vi.fn().mockRejectedValue(new TransportError('invalid_reply')),
  });
  await enqueueItems('a');
  expect(getStatuses()).toEqual([]);
});

it('removes an accepted item from the view at once, and from storage after the cache write', async () => {
  const storage = createMemoryStorage();
  let finishCacheWrite;
  const { enqueueItems, getStatuses } = await startTestOutbox({
    storage,
    onAccepted: () => new Promise((resolve) => (finishCacheWrite = resolve)),
  });
  await enqueueItems('a');
  expect(getStatuses()).toEqual([]);
  expect(storage.values.size).toBe(1);

  finishCacheWrite();
  await drainMicrotasks();
  expect(storage.values.size).toBe(0);
});
