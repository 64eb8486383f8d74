import type { ReactNode } from 'react';

import type { QueryState } from '@/lib/query/queryState';

import {
  hasRefreshFailed,
  QueryFallback,
  type QueryFallbackProps,
  RefreshErrorBanner,
} from './QueryFallback';

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also after a failed refresh, or else its loading, error or offline state. */
export function QueryView<Data>({ query, children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} {...fallbackProps} />;
  return (
    <>
      {hasRefreshFailed(query) && <RefreshErrorBanner query={query} />}
      {children(query.data)}
    </>
  );
}
