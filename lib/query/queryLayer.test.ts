import { InfiniteQueryObserver, onlineManager, QueryObserver } from '@tanstack/react-query';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { createPageSchema } from '@/domain/api/pagination';
import { TransportError } from '@/lib/errors';
import { createCommandRunner } from '@/lib/outbox/commandRunner';
import { createCacheStorage } from '@/lib/storage/cacheStorage';
import { createMemoryStorage } from '@/tests/device/memoryStorage';
import {
  createApiError,
  createNewItem,
  drainMicrotasks,
  startTestOutbox,
  testUser,
} from '@/tests/device/testOutbox';

import { createApiCache } from './apiCache';
import { createQueryClient } from './createQueryClient';
import { createInvalidation } from './invalidation';
import { createQueryOptionsFactory } from './queryOptions';
import { createQueryPersistence } from './queryPersistence';
import { createRefetchDebounce } from './refetchDebounce';

afterEach(() => onlineManager.setOnline(true));

function createEndpoint(name, response, getReply) {
  const handleRequest = vi.fn(getReply);
  async function sendRequest(request, { signal }) {
    signal.throwIfAborted();
    return handleRequest(request);
  }
  return { name, response, entityTypes: ['product'], send: sendRequest, handleRequest };
}

function createStockEndpoint(getReply = () => ({ onHand: 10 })) {
  return createEndpoint('getStock', z.object({ onHand: z.int() }), getReply);
}

function createSkuListEndpoint() {
  return createEndpoint('listSkus', createPageSchema(z.string()), ({ query }) =>
    query.cursor ? { items: ['c'], nextCursor: null } : { items: ['a', 'b'], nextCursor: 'next' },
  );
}

async function createQueryLayer(disk = createMemoryStorage(), outboxView = {}) {
  const cacheStorage = createCacheStorage(disk);
  await cacheStorage.open(testUser.id);
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient, cacheStorage);
  const options = createQueryOptionsFactory(persistence, {
    getQueuedEntityTypes: () => new Set(),
    getUnansweredEntityTypes: () => new Set(),
    getRefetchDelayMs: () => 0,
    ...outboxView,
  });

  async function subscribeObserver(observer) {
    onTestFinished(observer.subscribe(() => {}));
    await drainMicrotasks();
    return observer;
  }

  return {
    ...createInvalidation(queryClient),
    waitForCacheWrites: persistence.waitForWrites,
    apiCache: createApiCache(queryClient, persistence),
    observeReply: (endpoint) =>
      subscribeObserver(new QueryObserver(queryClient, options.getReplyOptions(endpoint, {}))),
    observeList: (endpoint) =>
      subscribeObserver(new InfiniteQueryObserver(queryClient, options.getListOptions(endpoint, {}))),
    fetchAllPages: (endpoint) => queryClient.query(options.getAllPagesOptions(endpoint, {})),
  };
}

describe('persistence', () => {
  it('restores a reply, with its time, after an offline restart', async () => {
    const disk = createMemoryStorage();
    const { dataUpdatedAt } = (
      await (await createQueryLayer(disk)).observeReply(createStockEndpoint())
    ).getCurrentResult();
    onlineManager.setOnline(false);
    const observer = await (await createQueryLayer(disk)).observeReply(createStockEndpoint());
    expect(observer.getCurrentResult().data).toEqual({ onHand: 10 });
    await expect
      .poll(() => observer.getCurrentResult())
      .toMatchObject({ data: { onHand: 10 }, dataUpdatedAt, error: { failure: 'offline' } });
  });

  it("ignores a stored reply that no longer matches the endpoint's schema", async () => {
    const disk = createMemoryStorage();
    await (await createQueryLayer(disk)).observeReply(createStockEndpoint());
    const changedEndpoint = { ...createStockEndpoint(), response: z.object({ available: z.int() }) };
    expect((await createQueryLayer(disk)).apiCache.getReply(changedEndpoint, {})).toBeUndefined();
  });

  it('drops a record that the user can no longer read', async () => {
    const disk = createMemoryStorage();
    const endpoint = createStockEndpoint();
    const observer = await (await createQueryLayer(disk)).observeReply(endpoint);
    endpoint.handleRequest.mockRejectedValue(createApiError(404, 'not_found'));
    expect((await observer.refetch()).data).toBeUndefined();
    await drainMicrotasks();
    expect(disk.values.size).toBe(0);
  });

  it('stores the first page of a list, and can update it without the list being open', async () => {
    const disk = createMemoryStorage();
    const endpoint = createSkuListEndpoint();
    const firstRun = await createQueryLayer(disk);
    await (await firstRun.observeList(endpoint)).fetchNextPage();
    expect(firstRun.apiCache.getListItems(endpoint)).toEqual(['a', 'b', 'c']);

    const secondRun = await createQueryLayer(disk);
    secondRun.apiCache.updateListItems(endpoint, (skus) => skus.filter((sku) => sku !== 'a'));
    await secondRun.waitForCacheWrites();
    expect((await createQueryLayer(disk)).apiCache.getListItems(endpoint)).toEqual(['b']);
  });
});

it('reads every page of a list', async () => {
  const { items } = await (await createQueryLayer()).fetchAllPages(createSkuListEndpoint());
  expect(items).toEqual(['a', 'b', 'c']);
});

it('coalesces a burst of change events into one refetch of the affected queries', async () => {
  const layer = await createQueryLayer();
  const endpoint = createStockEndpoint();
  await layer.observeReply(endpoint);
  layer.invalidateEntities([{ entityType: 'order' }]);
  await drainMicrotasks();
  expect(endpoint.handleRequest).toHaveBeenCalledTimes(1);

  for (let eventIndex = 0; eventIndex < 1_000; eventIndex++)
    layer.invalidateEntities([{ entityType: 'product' }]);
  await expect.poll(() => endpoint.handleRequest.mock.calls.length).toBe(2);
});

describe('a queued command', () => {
  async function setUpReceiving() {
    const server = { onHand: 10, sendReceipt: vi.fn() };
    const endpoint = createStockEndpoint(() => ({ onHand: server.onHand }));
    const getEntityTypes = () => runner.getEntityTypes(getQueuedItems());
    const layer = await createQueryLayer(createMemoryStorage(), {
      getQueuedEntityTypes: getEntityTypes,
      getUnansweredEntityTypes: getEntityTypes,
      waitForReply: () => new Promise(() => {}),
    });
    const command = {
      endpoint: { name: 'createReceipt' },
      entityTypes: ['product'],
      cacheReply: (reply) => layer.apiCache.setReply(endpoint, {}, reply),
    };
    const runner = createCommandRunner({ ...layer, getCommands: () => [command], send: server.sendReceipt });
    const { outbox, clock } = await startTestOutbox(runner);
    const observer = await layer.observeReply(endpoint);

    function getQueuedItems() {
      return outbox.getItems().filter((item) => item.status === 'queued');
    }

    function getDisplayedQty() {
      return getQueuedItems().reduce(
        (qty, item) => qty + item.payload.body.qty,
        observer.getCurrentResult().data.onHand,
      );
    }

    async function enqueueReceipt() {
      await outbox.enqueue(createNewItem('a', { qty: 5 }));
      await drainMicrotasks();
    }

    return { server, endpoint, observer, clock, getDisplayedQty, enqueueReceipt };
  }

  it('offline scenario 1: is not counted twice when its reply is lost after the commit', async () => {
    const { server, endpoint, observer, clock, getDisplayedQty, enqueueReceipt } = await setUpReceiving();
    server.onHand = 15;
    server.sendReceipt.mockRejectedValueOnce(new TransportError('timeout')).mockResolvedValue({ onHand: 15 });
    await enqueueReceipt();

    expect(await observer.refetch()).toMatchObject({ error: null, isFetching: false });
    expect(getDisplayedQty()).toBe(15);
    await clock.runTimers();
    expect(getDisplayedQty()).toBe(15);
    expect(endpoint.handleRequest).toHaveBeenCalledTimes(2);
  });

  it('is not counted twice by a refetch that was already in flight', async () => {
    const { server, endpoint, observer, getDisplayedQty, enqueueReceipt } = await setUpReceiving();
    let resolveRefetch;
    endpoint.handleRequest.mockReturnValueOnce(new Promise((resolve) => (resolveRefetch = resolve)));
    const refetch = observer.refetch();
    await drainMicrotasks();
    server.sendReceipt.mockReturnValue(new Promise(() => {}));
    await enqueueReceipt();

    resolveRefetch({ onHand: 15 });
    await refetch;
    await drainMicrotasks();
    expect(getDisplayedQty()).toBe(15);
  });

  it('stays in the view between its reply and the refetch', async () => {
    const { server, endpoint, getDisplayedQty, enqueueReceipt } = await setUpReceiving();
    endpoint.handleRequest.mockReturnValue(new Promise(() => {}));
    server.sendReceipt.mockResolvedValue({ onHand: 15 });
    await enqueueReceipt();
    expect(getDisplayedQty()).toBe(15);
  });

  it('leaves the view when it is rejected', async () => {
    const { server, getDisplayedQty, enqueueReceipt } = await setUpReceiving();
    server.onHand = 12;
    server.sendReceipt.mockRejectedValue(createApiError(409, 'over_receipt'));
    await enqueueReceipt();
    await expect.poll(getDisplayedQty).toBe(12);
  });
});

it('debounces the refetches of a series of commands, for at most 10 s', async () => {
  const { debounceRefetches, getRefetchDelayMs } = createRefetchDebounce();
  const layer = await createQueryLayer(undefined, { getRefetchDelayMs });
  const endpoint = createStockEndpoint();
  debounceRefetches('product');
  await layer.observeReply(endpoint);
  expect(endpoint.handleRequest, 'a first load').toHaveBeenCalledTimes(1);

  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  await vi.advanceTimersByTimeAsync(3_600_000);
  for (let commandCount = 0; commandCount < 30; commandCount += 1) {
    debounceRefetches('product');
    void layer.invalidateEntityTypes(['product']);
    await vi.advanceTimersByTimeAsync(500);
  }
  expect(endpoint.handleRequest).toHaveBeenCalledTimes(2);
  await vi.advanceTimersByTimeAsync(500);
  expect(endpoint.handleRequest).toHaveBeenCalledTimes(3);
});
