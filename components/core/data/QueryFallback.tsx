import type { ReactNode } from 'react';

import { TransportError } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import type { QueryState } from '@/lib/query/queryState';

import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';

function isOffline({ isPaused, error }: QueryState<unknown>): boolean {
  return isPaused || (error instanceof TransportError && error.failure === 'offline');
}

/** What a query without data shows: offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
}: {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}): ReactNode {
  if (isOffline(query)) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Not saved on this device"
        message="This will load as soon as you have a connection."
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}

/** The screen's offline banner already covers a refresh that failed for lack of a connection. */
export function hasRefreshFailed(query: QueryState<unknown>): boolean {
  return query.data !== undefined && Boolean(query.error) && !isOffline(query);
}

export function RefreshErrorBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <Banner
      tone="warning"
      title="This may be out of date"
      message={getErrorMessage(query.error)}
      action={{ label: 'Refresh', onPress: () => void query.refetch() }}
    />
  );
}
