import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import type { Page } from '@/domain/api/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/messages';
import { createPageFlattener } from '@/lib/query/pageItems';
import type { QueryState } from '@/lib/query/queryState';

import { LastUpdated } from '../display/LastUpdated';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { hasRefreshFailed, QueryFallback, RefreshErrorBanner } from './QueryFallback';
import { VirtualList } from './VirtualList';
import type { ListHandle, VirtualListProps } from './VirtualListProps';

interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  dataUpdatedAt: number;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  isPlaceholderData: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => Promise<PagedQueryState<unknown>>;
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

function getNextCursor(data: PagedQueryState<unknown>['data']): string | null {
  return data?.pages.at(-1)?.nextCursor ?? null;
}

/**
 * Repeats `fetchNextPage` until the page at `cursor` has loaded or failed, because a call can join a refetch or be
 * cancelled by one. Waiting on `isFetching` instead would render the screen twice for every request.
 */
async function fetchPage(
  fetchNextPage: PagedQueryState<unknown>['fetchNextPage'],
  cursor: string,
): Promise<void> {
  const { data, hasNextPage, isFetchNextPageError } = await fetchNextPage({ cancelRefetch: false });
  if (hasNextPage && !isFetchNextPageError && getNextCursor(data) === cursor)
    await fetchPage(fetchNextPage, cursor);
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
  const { hasNextPage, isFetchNextPageError, isPlaceholderData, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const internalListRef = useRef<ListHandle>(null);
  const listRef = externalListRef ?? internalListRef;
  const requestedCursorRef = useRef<string | null>(null);
  // While offline, the previous search's rows would pass for the results of this one.
  const data = isPlaceholderData && query.isPaused ? undefined : query.data;
  const [flattenPages] = useState(createPageFlattener<Item>);
  const items = flattenPages(data?.pages ?? [], getItemKey);

  const nextCursor = getNextCursor(data);
  const fetchPendingPage = useCallback(() => {
    if (nextCursor && requestedCursorRef.current === nextCursor && hasNextPage && !isFetchNextPageError)
      void fetchPage(fetchNextPage, nextCursor);
  }, [nextCursor, hasNextPage, isFetchNextPageError, fetchNextPage]);
  useEffect(fetchPendingPage, [fetchPendingPage]);

  // Placeholder data means that the search or filters changed.
  useEffect(() => {
    if (isPlaceholderData) listRef.current?.scrollToTop();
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
