import type { ReactElement, ReactNode } from 'react';

import { EmptyState, NoMatchesState, PagedList, Text, VirtualList } from '@/components/core';
import type { Stocktake, StocktakeLine } from '@/domain/stocktakes/schemas';
import { usePendingCounts } from '@/hooks/stocktakes/useCounting';
import { useCountSheet, useStocktakeLines } from '@/hooks/stocktakes/useStocktakes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatCount } from '@/lib/format';

import { LineRow } from './LineRow';
import { lineViews, type LineViewName } from './lineViews';

interface LineListProps {
  stocktake: Stocktake;
  viewName: LineViewName;
  search: string;
  header: ReactNode;
  onSelect: (line: StocktakeLine) => void;
  onClearSearch: () => void;
}

function getLineKey(line: StocktakeLine): string {
  return line.product.id;
}

function getSearchFields({ product, binCode }: StocktakeLine): (string | null)[] {
  return [product.name, product.sku, binCode];
}

/** Pages through the server's list, and filters the stored count sheet when that request fails. */
export function LineList({
  stocktake,
  viewName,
  search,
  header,
  onSelect,
  onClearSearch,
}: LineListProps): ReactNode {
  const { id, status, totals } = stocktake;
  const view = lineViews[viewName];
  const query = useStocktakeLines(id, { ...view.filters, search: search || undefined });
  const sheetLines = useCountSheet(status === 'open' ? id : null);
  const isUnreachable = !useIsOnline() || (query.isError && !query.data);
  const { applyQueuedCounts } = usePendingCounts(id);

  function renderLine(line: StocktakeLine): ReactElement {
    return <LineRow line={line} counts={applyQueuedCounts(line.product, line.counts)} onSelect={onSelect} />;
  }

  const empty = search ? (
    <NoMatchesState title="No matching products" onClearSearch={onClearSearch} />
  ) : (
    <EmptyState {...view.empty} />
  );
  const listProps = { getItemKey: getLineKey, renderItem: renderLine, header, empty };
  if (!isUnreachable || !sheetLines) return <PagedList {...listProps} query={query} />;

  const viewLines = sheetLines.filter((line) => view.filters.status?.includes(line.status) ?? true);
  return (
    <VirtualList
      {...listProps}
      items={filterBySearch(viewLines, search, getSearchFields)}
      footer={
        sheetLines.length < totals.lineCount && (
          <Text color="muted" align="center">
            Only the first {formatCount(sheetLines.length, 'product')} can be listed offline. You can still
            scan the others.
          </Text>
        )
      }
    />
  );
}
