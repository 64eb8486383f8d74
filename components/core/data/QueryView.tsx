import type { ReactNode } from 'react';

import type { QueryState } from '@/lib/query/queryState';

import { hasRefreshFailed, QueryFallback, RefreshErrorBanner } from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also after a failed refresh, or else its loading, error or offline state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {hasRefreshFailed(query) && <RefreshErrorBanner query={query} />}
      {children(query.data)}
    </>
  );
}
