import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueryState } from '@/lib/query/queryState';

import { LastUpdated } from '../display/LastUpdated';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { QueryFallback } from './QueryFallback';
import { VirtualList } from './VirtualList';
import type { VirtualListProps } from './VirtualListProps';

interface QueryListProps<Item> extends Pick<VirtualListProps<Item>, 'items' | 'getItemKey' | 'renderItem'> {
  /** The source of `items`. */
  query: QueryState<unknown> & { dataUpdatedAt: number; isError: boolean };
  /** Shown above the rows, such as their count. */
  summary: string;
  empty: ReactElement;
}

/** A VirtualList over a query that loads every item at once. It shows the age of data that may be outdated. */
export function QueryList<Item>({ query, summary, empty, ...listProps }: QueryListProps<Item>): ReactNode {
  const isOutdated = !useIsOnline() || query.isError;
  const hasData = query.data !== undefined;
  const header = hasData && (listProps.items.length > 0 || isOutdated) && (
    <Row justify="between" canWrap>
      <Text variant="labelSmall" color="muted" isTabular>
        {summary}
      </Text>
      {isOutdated && <LastUpdated at={query.dataUpdatedAt} />}
    </Row>
  );
  return (
    <VirtualList
      {...listProps}
      header={header}
      empty={hasData ? empty : <QueryFallback query={query} />}
      onRefresh={() => query.refetch()}
    />
  );
}
