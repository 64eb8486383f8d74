import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createInvalidation } from './invalidation';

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
  const getFetchCounts = () => queryFunctions.map((queryFn) => queryFn.mock.calls.length);
  return { receiveEvent, getFetchCounts, invalidateEntityTypes };
}

it('refetches at once for the first event, and once for all the events within refetchGapMs', async () => {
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
