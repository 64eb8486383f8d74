import {
  type InfiniteData,
  type QueryFunctionContext,
  type QueryMeta,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import type { z } from 'zod';

import type { ApiReply, ApiRequest, BoundEndpoint, UntypedRequest } from '@/apis/client/types';
import type { EntityType } from '@/domain/api/changeEvents';
import type { Endpoint, EndpointReply } from '@/domain/api/endpoint';
import { MAX_PAGE_SIZE, type Page } from '@/domain/api/pagination';

import { assertOnline } from './assertOnline';
import { type ApiQueryKey, getQueryKey, getQueryMeta, isQueryAffected, type QueryKind } from './queryKeys';
import type { QueryPersistence } from './queryPersistence';
import type { RefetchDebounce } from './refetchDebounce';

export type ListEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
export type ListItem<E extends Endpoint> = EndpointReply<E> extends Page<infer Item> ? Item : never;

type Cursor = string | null;
type FetchContext = Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal' | 'meta'>;

interface BaseOptions<Data> {
  queryKey: ApiQueryKey;
  meta: QueryMeta;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

interface ReplyOptions<Data> extends BaseOptions<Data> {
  queryFn: (context: FetchContext) => Promise<Data>;
  structuralSharing?: typeof shareUnchangedData;
}

interface ListOptions<Item> extends BaseOptions<InfiniteData<Page<Item>, Cursor>> {
  queryFn: (context: FetchContext & { pageParam: Cursor }) => Promise<Page<Item>>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page<Item>) => Cursor;
}

/** TanStack Query options for an endpoint, for hooks and for prefetching through the query client. */
interface QueryOptionsFactory {
  getReplyOptions: <E extends Endpoint>(
    endpoint: BoundEndpoint<E>,
    request: ApiRequest<E> | null,
  ) => ReplyOptions<ApiReply<E>>;
  getListOptions: <E extends ListEndpoint>(
    endpoint: BoundEndpoint<E>,
    request: ApiRequest<E> | null,
  ) => ListOptions<ListItem<E>>;
  getAllPagesOptions: <E extends ListEndpoint>(
    endpoint: BoundEndpoint<E>,
    request: ApiRequest<E> | null,
  ) => ReplyOptions<Page<ListItem<E>>>;
}

/** The default compares lists by index, so removing one row of a working set would copy every later row. */
function shareUnchangedData(previousData: unknown, data: unknown): unknown {
  return replaceEqualDeep(previousData, data) === previousData ? previousData : data;
}

function isRefetch({ client, queryKey }: FetchContext): boolean {
  const state = client.getQueryState(queryKey);
  return state?.data !== undefined && !state.fetchMeta?.fetchMore;
}

interface OutboxView extends Pick<RefetchDebounce, 'getRefetchDelayMs'> {
  /** Returns the entity types that queued commands will change. */
  getQueuedEntityTypes: () => ReadonlySet<EntityType>;
  /** Returns the entity types of the command that the server may have committed without the device knowing. */
  getUnansweredEntityTypes: () => ReadonlySet<EntityType>;
  /** Resolves when that command has been answered, or the device is offline. */
  waitForReply: () => Promise<void>;
}

export function createQueryOptionsFactory(
  persistence: QueryPersistence,
  { getQueuedEntityTypes, getUnansweredEntityTypes, waitForReply, getRefetchDelayMs }: OutboxView,
): QueryOptionsFactory {
  function getBaseOptions<Data>(endpoint: Endpoint, kind: QueryKind, request: unknown): BaseOptions<Data> {
    const queryKey = getQueryKey(endpoint, kind, request);
    return {
      queryKey,
      meta: getQueryMeta(endpoint, request),
      initialData: () => persistence.readData(endpoint, queryKey) as Data | undefined,
      initialDataUpdatedAt: () => persistence.readUpdatedAtMs(queryKey),
    };
  }

  /**
   * Screens apply queued commands on top of cached data. A refetch could return data that already
   * includes one of them, so it is cancelled, which aborts `context.signal` and keeps the cached data.
   */
  async function cancelRefetchWhileQueued(context: FetchContext): Promise<void> {
    const { client, queryKey } = context;
    if (isRefetch(context) && isQueryAffected(context, getQueuedEntityTypes())) {
      await client.cancelQueries({ queryKey, exact: true });
    }
  }

  async function fetchReply<E extends Endpoint>(
    endpoint: BoundEndpoint<E>,
    request: unknown,
    context: FetchContext,
  ): Promise<ApiReply<E>> {
    const { client, queryKey, signal } = context;
    const delayMs = getRefetchDelayMs(context);
    // Even a timer of 0 ms lets data from storage be painted before its request is built.
    const isRestored = client.getQueryState(queryKey)?.dataUpdateCount === 0;
    if ((delayMs > 0 || isRestored) && isRefetch(context)) await delay(delayMs, { signal });
    await cancelRefetchWhileQueued(context);
    assertOnline();
    const reply = await endpoint.send(request as ApiRequest<E>, { signal });
    // Lets a scan or a tap run between the validation of a long reply and its comparison, storage and rendering.
    if (isRefetch(context)) await delay(0, { signal });
    if (!isQueryAffected(context, getUnansweredEntityTypes())) return reply;

    // A first load may include the unanswered command, so it is held until that has left the view.
    await waitForReply();
    assertOnline();
    return isQueryAffected(context, getQueuedEntityTypes()) ? reply : fetchReply(endpoint, request, context);
  }

  async function fetchPage<E extends ListEndpoint>(
    endpoint: BoundEndpoint<E>,
    request: unknown,
    paging: { cursor: Cursor; pageSize?: number },
    context: FetchContext,
  ): Promise<Page<ListItem<E>>> {
    const { params, query } = request as UntypedRequest;
    return (await fetchReply(endpoint, { params, query: { ...query, ...paging } }, context)) as Page<
      ListItem<E>
    >;
  }

  async function fetchAllPages<E extends ListEndpoint>(
    endpoint: BoundEndpoint<E>,
    request: unknown,
    context: FetchContext,
  ): Promise<Page<ListItem<E>>> {
    const items: ListItem<E>[] = [];
    let cursor: Cursor = null;
    do {
      const page: Page<ListItem<E>> = await fetchPage(
        endpoint,
        request,
        { cursor, pageSize: MAX_PAGE_SIZE },
        context,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return { items, nextCursor: null };
  }

  return {
    getReplyOptions: (endpoint, request) => ({
      ...getBaseOptions(endpoint, 'reply', request),
      queryFn: (context) => fetchReply(endpoint, request, context),
    }),
    getListOptions: (endpoint, request) => ({
      ...getBaseOptions(endpoint, 'pages', request),
      queryFn: (context) => fetchPage(endpoint, request, { cursor: context.pageParam }, context),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    }),
    getAllPagesOptions: (endpoint, request) => ({
      ...getBaseOptions(endpoint, 'allPages', request),
      queryFn: (context) => fetchAllPages(endpoint, request, context),
      structuralSharing: shareUnchangedData,
    }),
  };
}
