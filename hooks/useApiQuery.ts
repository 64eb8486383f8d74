import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiReply, ApiRequest, BoundEndpoint } from '@/apis/client/types';
import { useScreenActivity } from '@/context/ScreenActivityProvider';
import type { Endpoint } from '@/domain/api/endpoint';
import type { Page } from '@/domain/api/pagination';
import type { ListEndpoint, ListItem } from '@/lib/query/queryOptions';
import { waitForPaint } from '@/lib/waitForPaint';
import { getAllPagesOptions, getListOptions, getReplyOptions } from '@/store/queryCache';

export type ListQueryResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface ApiQueryOptions {
  /** For data that many components read: mounting one does not refetch data younger than this. */
  staleTimeMs?: number;
  /** Shows the previous request's reply while the next one loads. */
  isPreviousDataKept?: boolean;
}

interface ObserverOptions {
  enabled: boolean;
  subscribed: boolean;
  notifyOnChangeProps: [] | undefined;
  staleTime: (query: { state: { dataUpdateCount: number } }) => number;
  placeholderData?: typeof keepPreviousData;
}

function useObserverOptions(request: unknown, options: ApiQueryOptions = {}): ObserverOptions {
  const { staleTimeMs = 0, isPreviousDataKept = false } = options;
  const activity = useScreenActivity();
  return {
    enabled: request !== null,
    // A screen that is covered or in another tab neither refetches nor re-renders.
    subscribed: activity !== 'inactive',
    // A notification renders synchronously. A preloaded tab reads its replies in the transition that deactivates it.
    notifyOnChangeProps: activity === 'preloading' ? [] : undefined,
    // Data restored from storage is always stale.
    staleTime: ({ state }) => (state.dataUpdateCount === 0 ? 0 : staleTimeMs),
    placeholderData: isPreviousDataKept ? keepPreviousData : undefined,
  };
}

/** Reads an endpoint through the persisted cache. A null `request` disables the query. */
export function useApiQuery<E extends Endpoint>(
  endpoint: BoundEndpoint<E>,
  request: ApiRequest<E> | null,
  options?: ApiQueryOptions,
): UseQueryResult<ApiReply<E>> {
  return useQuery({ ...getReplyOptions(endpoint, request), ...useObserverOptions(request, options) });
}

/** Reads a list page by page, for `PagedList`. The previous rows stay while a new search or filter loads. */
export function useListQuery<E extends ListEndpoint>(
  endpoint: BoundEndpoint<E>,
  request: ApiRequest<E> | null,
): ListQueryResult<ListItem<E>> {
  const options = getListOptions(endpoint, request);
  return useInfiniteQuery({
    ...options,
    async queryFn(context) {
      const page = await options.queryFn(context);
      // A next page arrives during a scroll, so it is parsed in one frame and rendered in the following one.
      if (context.client.getQueryState(context.queryKey)?.fetchMeta?.fetchMore) await waitForPaint();
      return page;
    },
    ...useObserverOptions(request, { isPreviousDataKept: true }),
  });
}

function selectItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

/** Reads every page of a short list, such as the options of a picker. */
export function useAllItemsQuery<E extends ListEndpoint>(
  endpoint: BoundEndpoint<E>,
  request: ApiRequest<E> | null,
  options?: ApiQueryOptions,
): UseQueryResult<ListItem<E>[]> {
  return useQuery({
    ...getAllPagesOptions(endpoint, request),
    ...useObserverOptions(request, options),
    select: selectItems,
  });
}
