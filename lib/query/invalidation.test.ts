import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { delay, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { pickingEndpoints } from '@/domain/picking/endpoints';

import { createInvalidation } from './invalidation';
import { getQueryMeta } from './queryKeys';

const REFETCH_GAP_MS = 10_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns after each query's first load and one refetch, which starts its gap. */
async function observeOrderQueries() {
  const queryClient = new QueryClient();
  const { invalidateEntities, invalidateEntityTypes } = createInvalidation(queryClient);
  const queryFunctions = [['listOrders'], ['getOrder', { params: { id: 'open-id' } }]].map((queryKey) => {
    const queryFn = vi.fn(() => null);
    new QueryObserver(queryClient, { queryKey, queryFn, meta: { entityTypes: ['order'] } }).subscribe(
      vi.fn(),
    );
    return queryFn;
  });

  async function receiveEvent(id: string | null) {
    invalidateEntities([{ entityType: 'order', id }], REFETCH_GAP_MS);
    await vi.advanceTimersByTimeAsync(1_000);
  }

  await vi.advanceTimersByTimeAsync(0);
  await receiveEvent('other-id');
  await vi.advanceTimersByTimeAsync(1_000);
  const getFetchCounts = () => queryFunctions.map((queryFn) => queryFn.mock.calls.length);
  return { receiveEvent, getFetchCounts, invalidateEntityTypes };
}

it('refetches promptly for the first event, and once for all the events within refetchGapMs', async () => {
  const { receiveEvent, getFetchCounts } = await observeOrderQueries();
  await receiveEvent('other-id');
  await receiveEvent('other-id');
  expect(getFetchCounts()).toEqual([2, 2]);

  await vi.advanceTimersByTimeAsync(4 * REFETCH_GAP_MS);
  expect(getFetchCounts()).toEqual([3, 3]);
});

it("ignores refetchGapMs for the changed record's own query and for the user's own write", async () => {
  const { receiveEvent, getFetchCounts, invalidateEntityTypes } = await observeOrderQueries();
  await receiveEvent('open-id');
  expect(getFetchCounts()).toEqual([2, 3]);

  await invalidateEntityTypes(['order']);
  expect(getFetchCounts()).toEqual([3, 4]);
});

it('ignores refetchGapMs for an open record when a bulk change lists no ids', async () => {
  const { receiveEvent, getFetchCounts } = await observeOrderQueries();
  await receiveEvent(null);
  expect(getFetchCounts()).toEqual([2, 3]);
});

/** Observes a list that is already loaded, on a device of its own. */
function observePickLists(locationId?: string, replyDelayMs = 0) {
  const queryClient = new QueryClient();
  const { invalidateEntities } = createInvalidation(queryClient);
  const fetchTimesMs: number[] = [];
  new QueryObserver(queryClient, {
    queryKey: ['listPickLists'],
    queryFn: () => {
      fetchTimesMs.push(performance.now());
      return delay(replyDelayMs).then(() => null);
    },
    meta: getQueryMeta(pickingEndpoints.listPickLists, { query: { locationId } }),
    initialData: null,
    refetchOnMount: false,
  }).subscribe(vi.fn());
  const receiveEvent = (eventLocationId?: string, refetchGapMs = REFETCH_GAP_MS) =>
    invalidateEntities(
      [{ entityType: 'pick_list', id: 'list-id', locationId: eventLocationId }],
      refetchGapMs,
    );
  return { fetchTimesMs, receiveEvent };
}

it.each([
  ['north', 'north', 1],
  ['north', 'south', 0],
  ['north', undefined, 1],
  [undefined, 'south', 1],
])(
  'a list of location %s and an event of location %s give %i refetches',
  async (listLocationId, eventLocationId, expectedCount) => {
    const { fetchTimesMs, receiveEvent } = observePickLists(listLocationId);
    receiveEvent(eventLocationId);
    await vi.advanceTimersByTimeAsync(4 * REFETCH_GAP_MS);
    expect(fetchTimesMs).toHaveLength(expectedCount);
  },
);

it('spreads the refetches of the devices that receive one event over a fifth of refetchGapMs', async () => {
  const devices = range(100).map(() => observePickLists());
  for (const { receiveEvent } of devices) receiveEvent();
  await vi.advanceTimersByTimeAsync(REFETCH_GAP_MS / 5);
  const fetchTimesMs = devices.flatMap((device) => device.fetchTimesMs);
  expect(fetchTimesMs).toHaveLength(devices.length);
  expect(Math.max(...fetchTimesMs) - Math.min(...fetchTimesMs)).toBeGreaterThan(REFETCH_GAP_MS / 10);
});

it('lets a slow refetch finish, and then refetches once for the events that arrived during it', async () => {
  const { fetchTimesMs, receiveEvent } = observePickLists('north', 5_000);
  for (let eventCount = 0; eventCount < 4; eventCount++) {
    receiveEvent('north', 0);
    await vi.advanceTimersByTimeAsync(1_000);
  }
  expect(fetchTimesMs).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(4 * REFETCH_GAP_MS);
  expect(fetchTimesMs).toHaveLength(2);
});

it('refetches a record that changed during its prefetch', async () => {
  const queryClient = new QueryClient();
  const queryFn = vi.fn(() => delay(100).then(() => null));
  const options = { queryKey: ['getOrder'], queryFn, meta: { entityTypes: ['order'] }, staleTime: 500 };
  void queryClient.query(options);
  createInvalidation(queryClient).invalidateEntities([{ entityType: 'order', id: 'id' }], REFETCH_GAP_MS);
  new QueryObserver(queryClient, options).subscribe(vi.fn());
  await vi.advanceTimersByTimeAsync(1_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
