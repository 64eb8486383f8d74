import { describe, expect, it, vi } from 'vitest';

import { StorageError, TransportError } from '@/lib/errors';
import { createCacheStorage } from '@/lib/storage/cacheStorage';
import { createPriorityStorage } from '@/lib/storage/priorityStorage';
import { createMemoryStorage } from '@/tests/device/memoryStorage';
import {
  createApiError,
  createNewItem,
  drainMicrotasks,
  START_TIME,
  startTestOutbox,
  testUser,
} from '@/tests/device/testOutbox';

import { createServerClock } from './serverClock';

const manager = { id: 'user-2', name: 'Mina Osei' };

async function rejectAsUnreachable() {
  throw new TransportError('unreachable');
}

const offline = { sendCommand: rejectAsUnreachable, checkHealth: rejectAsUnreachable };

function getSentIds(sendCommand) {
  return sendCommand.mock.calls.map(([item]) => item.id);
}

describe('enqueue', () => {
  it('stores the item before sending it and removes it after the reply', async () => {
    const storage = createMemoryStorage();
    const keysDuringSend = [];
    const { enqueueItems } = await startTestOutbox({
      storage,
      sendCommand: async () => keysDuringSend.push(...storage.values.keys()),
    });
    await enqueueItems('a');
    expect(keysDuringSend).toEqual(['outbox:a']);
    expect(storage.values.size).toBe(0);
  });

  it('fixes the payload and its occurredAt', async () => {
    const { outbox, clock } = await startTestOutbox(offline);
    const lines = [{ qty: 5 }];
    await outbox.enqueue(createNewItem('a', { lines }));
    lines[0].qty = 6;
    clock.timeMs += 60_000;
    await outbox.flush();
    expect(outbox.findItem('a').payload.body).toEqual({ lines: [{ qty: 5 }], occurredAt: START_TIME });
  });

  it('keeps the first item when an id is enqueued twice', async () => {
    const { outbox } = await startTestOutbox(offline);
    await outbox.enqueue(createNewItem('a', { qty: 1 }));
    await outbox.enqueue(createNewItem('a', { qty: 2 }));
    expect(outbox.getItems()).toMatchObject([{ payload: { body: { qty: 1 } } }]);
  });

  it('offline scenario 11: full storage evicts the cache, the working set last, and then fails', async () => {
    const disk = createMemoryStorage();
    const cache = createCacheStorage(disk);
    await cache.open(testUser.id);
    cache.setUsageCheck((name) => name === 'route');
    cache.write('route', 'x'.repeat(300), 1);
    cache.write('orders', 'x'.repeat(600), 2);
    await cache.waitForWrites();
    disk.capacity = 1_000;
    const { outbox, enqueueItems, getStatuses } = await startTestOutbox({
      ...offline,
      storage: createPriorityStorage(disk, cache.evictEntry),
    });

    await enqueueItems('a');
    expect([...disk.values.keys()]).toEqual(['cache:user-1:route', 'outbox:a']);
    await expect(outbox.enqueue(createNewItem('b', { note: 'x'.repeat(900) }))).rejects.toThrow(StorageError);
    expect(getStatuses()).toEqual(['a:queued']);
  });

  it('corrects a changed device clock from slow replies alone', () => {
    const serverTimeMs = Date.parse(START_TIME);
    let deviceTimeMs = serverTimeMs;
    const clock = createServerClock(createMemoryStorage(), () => deviceTimeMs);
    clock.recordSample({ serverTimeMs, roundTripMs: 50 });
    deviceTimeMs -= 3 * 3_600_000;
    clock.recordSample({ serverTimeMs, roundTripMs: 5_000 });
    expect(clock.getTimeMs()).toBe(serverTimeMs);
  });

  it('offline scenario 10: a clock that is 3 hours fast records server time, also after a restart', async () => {
    const storage = createMemoryStorage();
    let deviceTimeMs = Date.parse('2027-03-01T12:00:00Z');
    const firstClock = createServerClock(storage, () => deviceTimeMs);
    firstClock.recordSample({ serverTimeMs: Date.parse(START_TIME), roundTripMs: 50 });
    deviceTimeMs += 600_000;
    firstClock.recordSample({ serverTimeMs: Date.parse(START_TIME), roundTripMs: 600_000 });

    const { load, getTimeMs } = createServerClock(storage, () => deviceTimeMs);
    await load();
    const { outbox } = await startTestOutbox({ clock: { getTimeMs, startTimer: vi.fn() } });
    expect((await outbox.enqueue(createNewItem('a'))).payload.body.occurredAt).toBe(
      '2027-03-01T09:10:00.000Z',
    );
  });
});

describe('restart', () => {
  it('sends stored items in their original order although the clock was set back', async () => {
    const storage = createMemoryStorage();
    const firstRun = await startTestOutbox({ ...offline, storage });
    await firstRun.enqueueItems('c', 'b');
    const secondRun = await startTestOutbox({ ...offline, storage });
    secondRun.clock.timeMs -= 3_600_000;
    await secondRun.enqueueItems('a');

    const sendCommand = vi.fn();
    await startTestOutbox({ storage, sendCommand });
    expect(getSentIds(sendCommand)).toEqual(['c', 'b', 'a']);
  });

  it('offline scenario 12: sends a schemaVersion 1 item and keeps items that it cannot read', async () => {
    const versionOneText =
      '{"schemaVersion":1,"id":"a","userId":"user-1","userName":"Wendy Hale","senderId":"user-1","sequence":1,"action":"createCount","payload":{"body":{"qty":3}},"title":"Count","link":null,"createdAt":"2027-01-07T09:00:00.000Z","status":"queued","attempts":0,"failureCount":0,"lastError":null,"problem":null}';
    const storage = createMemoryStorage(
      new Map([
        ['outbox:a', versionOneText],
        ['outbox:b', '{"schemaVersion":999}'],
      ]),
    );
    const sendCommand = vi.fn();
    const onChange = vi.fn();
    await startTestOutbox({ storage, sendCommand, onChange });

    expect(sendCommand.mock.calls).toMatchObject([
      [{ action: 'createCount', payload: { body: { qty: 3 } } }],
    ]);
    expect(onChange).toHaveBeenLastCalledWith({ items: [], unreadableCount: 1 });
    expect([...storage.values.keys()]).toEqual(['outbox:b']);
  });

  it('flushes 1,000 items with one storage scan, few snapshots and one onFlushed call', async () => {
    const storage = createMemoryStorage();
    const ids = Array.from({ length: 1_000 }, (_, index) => `item-${index}`);
    await (await startTestOutbox({ ...offline, storage })).enqueueItems(...ids);

    const getAllKeys = vi.spyOn(storage, 'getAllKeys');
    const sendCommand = vi.fn();
    const onFlushed = vi.fn();
    const onChange = vi.fn();
    await startTestOutbox({ storage, sendCommand, onFlushed, onChange });
    expect(onChange.mock.calls.length).toBeLessThan(30);
    expect(storage.values.size).toBe(0);
    expect(getSentIds(sendCommand)).toEqual(ids);
    expect(getAllKeys).toHaveBeenCalledOnce();
    expect(onFlushed).toHaveBeenCalledOnce();
  });
});

describe('a shared device', () => {
  it("does not send another user's items until they are adopted", async () => {
    const sendCommand = vi.fn(rejectAsUnreachable);
    const { outbox, enqueueItems } = await startTestOutbox({ sendCommand });
    await enqueueItems('a');
    sendCommand.mockClear().mockResolvedValue({});

    outbox.setUser(manager);
    await enqueueItems('b');
    expect(getSentIds(sendCommand)).toEqual(['b']);

    await outbox.adoptItem('a');
    await drainMicrotasks();
    expect(sendCommand.mock.lastCall).toMatchObject([{ id: 'a', userId: testUser.id, senderId: manager.id }]);
  });

  it('stops after the request in flight when the user changes, and does not cache its reply', async () => {
    let resolveReply;
    const sendCommand = vi.fn(() => new Promise((resolve) => (resolveReply = resolve)));
    const onAccepted = vi.fn(async () => {});
    const { outbox, enqueueItems, getStatuses } = await startTestOutbox({ sendCommand, onAccepted });
    await enqueueItems('a', 'b');

    outbox.setUser(manager);
    resolveReply({});
    await drainMicrotasks();
    expect(getSentIds(sendCommand)).toEqual(['a']);
    expect(getStatuses()).toEqual(['b:queued']);
    expect(onAccepted).not.toHaveBeenCalled();
  });

  it('skips an item that another tab has already sent', async () => {
    const storage = createMemoryStorage();
    const sendCommand = vi.fn(rejectAsUnreachable);
    const firstTab = await startTestOutbox({ storage, sendCommand });
    await firstTab.enqueueItems('a');
    await startTestOutbox({ storage });

    await firstTab.outbox.flush();
    expect(sendCommand).toHaveBeenCalledOnce();
    expect(firstTab.getStatuses()).toEqual([]);
  });
});

describe('rejected items', () => {
  it('resends an amended payload under the original key', async () => {
    const sendCommand = vi.fn().mockRejectedValueOnce(createApiError(409, 'over_receipt'));
    const { outbox, enqueueItems, getStatuses } = await startTestOutbox({ sendCommand });
    await enqueueItems('a');

    await outbox.retryItem('a', { body: { confirmOverReceipt: true } });
    await drainMicrotasks();
    expect(sendCommand.mock.lastCall).toMatchObject([
      { id: 'a', payload: { body: { confirmOverReceipt: true } } },
    ]);
    expect(getStatuses()).toEqual([]);
  });

  it('discards a rejected item but not a queued one', async () => {
    const sendCommand = vi.fn(rejectAsUnreachable).mockRejectedValueOnce(createApiError(404, 'not_found'));
    const onDeleted = vi.fn(async () => {});
    const { outbox, enqueueItems, getStatuses } = await startTestOutbox({ sendCommand, onDeleted });
    await enqueueItems('a', 'b');

    await outbox.discardItem('a');
    await outbox.discardItem('b');
    expect(getStatuses()).toEqual(['b:queued']);
    expect(onDeleted.mock.calls).toMatchObject([[{ id: 'a' }]]);
  });
});
