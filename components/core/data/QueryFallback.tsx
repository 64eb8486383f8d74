import type { ReactNode } from 'react';

import { TransportError } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import type { QueryState } from '@/lib/query/queryState';

import { Section } from '../display/Section';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';

const OFFLINE_MESSAGE = "This will load when you're back online.";

function isOffline({ isPaused, error }: QueryState<unknown>): boolean {
  return isPaused || (error instanceof TransportError && error.failure === 'offline');
}

export interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** For a query that fills one section of a screen: a failure shows as a banner under this heading. */
  sectionTitle?: string;
}

/** What a query without data shows: loading, offline or failed. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
  sectionTitle,
}: QueryFallbackProps): ReactNode {
  if (!query.error && !query.isPaused) return skeleton;

  const retryQuery = (): void => void query.refetch();
  if (sectionTitle) {
    return (
      <Section title={sectionTitle} variant="plain">
        {isOffline(query) ? (
          <Banner tone="neutral" icon="cloud-off" message={OFFLINE_MESSAGE} />
        ) : (
          <Banner
            tone="danger"
            title="Couldn't load this"
            message={getErrorMessage(query.error)}
            action={{ label: 'Try again', onPress: retryQuery }}
          />
        )}
      </Section>
    );
  }
  if (isOffline(query)) {
    return (
      <EmptyState icon="cloud-off" tone="warning" title="Not available offline" message={OFFLINE_MESSAGE} />
    );
  }
  return <ErrorState error={query.error} onRetry={retryQuery} />;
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
