import { hashKey, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';

import type { Endpoint, EndpointReply, EndpointRequest } from '@/domain/api/endpoint';
import type { Page } from '@/domain/api/pagination';

import { type ApiQueryKey, getQueryKey } from './queryKeys';
import type { ListEndpoint, ListItem } from './queryOptions';
import type { QueryPersistence } from './queryPersistence';
import type { TimedData } from './queryState';

type RecordListEndpoint<Item> = Endpoint & { response: z.ZodType<{ items: Item[] }> };

/** Typed access to cached replies, whether they are in memory or only in storage. */
interface ApiCache {
  getReply: <E extends Endpoint>(endpoint: E, request: EndpointRequest<E>) => EndpointReply<E> | undefined;
  setReply: <E extends Endpoint>(endpoint: E, request: EndpointRequest<E>, reply: EndpointReply<E>) => void;
  /** Returns the endpoint's cached replies to every request. */
  getReplies: <E extends Endpoint>(endpoint: E) => EndpointReply<E>[];
  /** Updates the endpoint's cached replies. Return `reply` itself to leave one unchanged. */
  updateReplies: <E extends Endpoint>(
    endpoint: E,
    updateReply: (reply: EndpointReply<E>, request: EndpointRequest<E>) => EndpointReply<E>,
  ) => void;
  /** Returns the items that `useAllItemsQuery` has loaded for `request`. */
  getAllItems: <E extends ListEndpoint>(endpoint: E, request: EndpointRequest<E>) => ListItem<E>[];
  /** Returns the items of every cached list of the endpoint. An item repeats if several lists hold it. */
  getListItems: <E extends ListEndpoint>(endpoint: E) => ListItem<E>[];
  /** Returns record `id` from the first cached list of the endpoint that holds it, with that list's fetch time. */
  findListedRecord: <Item extends { id: string }>(
    endpoint: RecordListEndpoint<Item>,
    id: string,
  ) => TimedData<Item> | undefined;
  /** Updates the loaded items of every cached list of the endpoint. */
  updateListItems: <E extends ListEndpoint>(
    endpoint: E,
    updateItems: (items: ListItem<E>[], request: EndpointRequest<E>) => ListItem<E>[],
  ) => void;
}

type ListData<Item> = Page<Item> | InfiniteData<Page<Item>>;

function getItems<Item>(data: ListData<Item>): Item[] {
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

/** Every page but the last keeps its length. */
function replaceItems<Item>(data: ListData<Item>, items: Item[]): ListData<Item> {
  if (!('pages' in data)) return { ...data, items };
  const remainingItems = [...items];
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items: pageIndex < data.pages.length - 1 ? remainingItems.splice(0, page.items.length) : remainingItems,
  }));
  return { ...data, pages };
}

export function createApiCache(queryClient: QueryClient, persistence: QueryPersistence): ApiCache {
  function getData<Data>(endpoint: Endpoint, queryKey: ApiQueryKey): Data | undefined {
    return (queryClient.getQueryData(queryKey) ?? persistence.readData(endpoint, queryKey)) as
      Data | undefined;
  }

  function getEntries<Data>(endpoint: Endpoint): { queryKey: ApiQueryKey; data: Data }[] {
    const loadedKeys = queryClient
      .getQueryCache()
      .getAll()
      .flatMap(({ queryKey }) => (queryKey[0] === endpoint.name ? [queryKey as ApiQueryKey] : []));
    return uniqBy([...loadedKeys, ...persistence.listQueryKeys(endpoint)], (queryKey) =>
      hashKey(queryKey),
    ).flatMap((queryKey) => {
      const data = getData<Data>(endpoint, queryKey);
      return data === undefined ? [] : [{ queryKey, data }];
    });
  }

  function getReplyEntries<E extends Endpoint>(
    endpoint: E,
  ): { queryKey: ApiQueryKey; data: EndpointReply<E> }[] {
    return getEntries<EndpointReply<E>>(endpoint).filter(({ queryKey }) => queryKey[1] === 'reply');
  }

  function getUpdatedAtMs(queryKey: ApiQueryKey): number | undefined {
    return queryClient.getQueryState(queryKey)?.dataUpdatedAt || persistence.readUpdatedAtMs(queryKey);
  }

  function findListedRecord<Item extends { id: string }>(
    endpoint: RecordListEndpoint<Item>,
    id: string,
  ): TimedData<Item> | undefined {
    for (const { queryKey, data } of getEntries<ListData<Item>>(endpoint)) {
      const record = getItems(data).find((item) => item.id === id);
      if (record) return { data: record, dataUpdatedAt: getUpdatedAtMs(queryKey) ?? 0 };
    }
    return undefined;
  }

  /** Keeps the "last updated" time, since the rest of the data is as old as before. */
  function patchData(queryKey: ApiQueryKey, data: unknown): void {
    queryClient.setQueryData(queryKey, data, { updatedAt: getUpdatedAtMs(queryKey) });
  }

  return {
    getReply: (endpoint, request) => getData(endpoint, getQueryKey(endpoint, 'reply', request)),
    setReply(endpoint, request, reply) {
      queryClient.setQueryData<unknown>(getQueryKey(endpoint, 'reply', request), reply);
    },
    getReplies: (endpoint) => getReplyEntries(endpoint).map(({ data }) => data),
    updateReplies(endpoint, updateReply) {
      for (const { queryKey, data } of getReplyEntries(endpoint)) {
        const reply = updateReply(data, queryKey[2] as EndpointRequest<typeof endpoint>);
        if (reply !== data) patchData(queryKey, reply);
      }
    },
    getAllItems: (endpoint, request) =>
      getData<Page<ListItem<typeof endpoint>>>(endpoint, getQueryKey(endpoint, 'allPages', request))?.items ??
      [],
    getListItems: (endpoint) =>
      getEntries<ListData<ListItem<typeof endpoint>>>(endpoint).flatMap(({ data }) => getItems(data)),
    findListedRecord,
    updateListItems(endpoint, updateItems) {
      for (const { queryKey, data } of getEntries<ListData<ListItem<typeof endpoint>>>(endpoint)) {
        const cachedItems = getItems(data);
        const items = updateItems(cachedItems, queryKey[2] as EndpointRequest<typeof endpoint>);
        if (items.length !== cachedItems.length || items.some((item, index) => item !== cachedItems[index]))
          patchData(queryKey, replaceItems(data, items));
      }
    },
  };
}
