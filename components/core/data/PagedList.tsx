import type { FlashListRef } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';

import type { Page } from '@/domain/api/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/messages';
import type { QueryState } from '@/lib/query/queryState';

import { LastUpdated } from '../display/LastUpdated';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { hasRefreshFailed, QueryFallback, RefreshErrorBanner } from './QueryFallback';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  dataUpdatedAt: number;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  isPlaceholderData: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'getItemKey' | 'renderItem' | 'header' | 'listRef' | 'selection' | 'isFocusable'
> {
  query: PagedQueryState<Item>;
  empty: ReactElement;
  skeleton?: ReactNode;
}

function NextPageStatus({ query }: { query: PagedQueryState<unknown> }): ReactNode {
  if (query.isPaused)
    return (
      <Banner tone="neutral" icon="cloud-off" message="The rest will load when you have a connection." />
    );
  if (!query.isFetchNextPageError || query.isFetching) return <Skeleton rowCount={1} />;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.fetchNextPage() }}
    />
  );
}

/** A VirtualList over an infinite query, with its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  getItemKey,
  renderItem,
  header,
  empty,
  skeleton,
  listRef: externalListRef,
  selection,
  isFocusable,
}: PagedListProps<Item>): ReactNode {
  const { hasNextPage, isFetching, isFetchNextPageError, isPlaceholderData, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const internalListRef = useRef<FlashListRef<Item>>(null);
  const listRef = externalListRef ?? internalListRef;
  const requestedCursorRef = useRef<string | null>(null);
  // While offline, the previous search's rows would pass for the results of this one.
  const data = isPlaceholderData && query.isPaused ? undefined : query.data;
  // A row whose sort key changes between two requests can appear on both pages.
  const items = useMemo(
    () => uniqBy(data?.pages.flatMap((page) => page.items) ?? [], getItemKey),
    [data, getItemKey],
  );

  // fetchNextPage and a refetch cancel each other, so the page is requested whenever the query is idle without it.
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;
  const fetchPendingPage = useCallback(() => {
    if (requestedCursorRef.current !== nextCursor || isFetching) return;
    if (hasNextPage && !isFetchNextPageError) void fetchNextPage();
  }, [nextCursor, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage]);
  useEffect(fetchPendingPage, [fetchPendingPage]);

  // Placeholder data means that the search or filters changed.
  useEffect(() => {
    if (isPlaceholderData) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isPlaceholderData, listRef]);

  const refreshError = hasRefreshFailed(query) && !isFetchNextPageError && (
    <RefreshErrorBanner query={query} />
  );
  const isAgeShown = !isOnline && query.dataUpdatedAt > 0;
  return (
    <VirtualList
      listRef={listRef}
      items={items}
      selection={selection}
      isFocusable={isFocusable}
      getItemKey={getItemKey}
      renderItem={renderItem}
      header={
        (header || refreshError || isAgeShown) && (
          <>
            {refreshError}
            {header}
            {isAgeShown && <LastUpdated at={query.dataUpdatedAt} />}
          </>
        )
      }
      footer={data && hasNextPage && <NextPageStatus query={query} />}
      empty={data && !isPlaceholderData ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      onRefresh={() => query.refetch()}
      onEndReached={() => {
        requestedCursorRef.current = nextCursor;
        fetchPendingPage();
      }}
    />
  );
}
