import { useState, type ReactElement, type ReactNode } from 'react';

import { Card, Row, SplitView, StatusChip, Text } from '@/components/core';
import { DocumentList, useDocumentFilters } from '@/components/inventory/DocumentList';
import { statuses } from '@/constants';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { useCountDrafts } from '@/hooks/stocktakes/useCounting';
import { useStocktakeList } from '@/hooks/stocktakes/useStocktakes';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatElapsedTime } from '@/lib/format';

import { CountDraftBanner } from './CountDraftBanner';
import { NewStocktakeSheet } from './NewStocktakeSheet';
import { StocktakeScreen } from './StocktakeScreen';
import { StocktakeProgress } from './StocktakeSummary';
import { formatScope } from './stocktakeTexts';

function getStocktakeHref(id: string): string {
  return `/stocktake/${id}`;
}

export function StocktakeListScreen(): ReactNode {
  const { view, search } = useDocumentFilters();
  const query = useStocktakeList(view, search);
  const drafts = useCountDrafts();
  const formatMoney = useMoneyFormatter();
  const [isCreating, setIsCreating] = useState(false);
  const { selectedId, selectItem } = useSplitSelection(getStocktakeHref);

  function renderStocktake(stocktake: Stocktake): ReactElement {
    const { id, number, status, note, totals, createdAt, createdByName } = stocktake;
    return (
      <Card isCompact isSelected={id === selectedId} onPress={() => selectItem(id)}>
        <Row canWrap justify="between">
          <Text variant="titleMedium" isTabular>
            {number}
          </Text>
          <StatusChip {...statuses.stocktake[status]} />
        </Row>
        <Text color="subtle">{formatScope(stocktake)}</Text>
        {note !== null && (
          <Text color="subtle" numberOfLines={2}>
            {note}
          </Text>
        )}
        {status === 'open' && <StocktakeProgress stocktake={stocktake} />}
        {status === 'posted' && <Text isTabular>Net change {formatMoney(totals.netValue)}</Text>}
        <Text variant="bodySmall" color="muted">
          Started {formatElapsedTime(createdAt)} by {createdByName}
        </Text>
      </Card>
    );
  }

  const list = (
    <DocumentList
      documentType="stocktake"
      query={query}
      renderItem={renderStocktake}
      header={
        drafts.length > 0 && drafts.map((draft) => <CountDraftBanner key={draft.stocktakeId} {...draft} />)
      }
      empty={{
        icon: 'checklist',
        message: 'Count a location together, then check the differences before stock changes.',
      }}
      hasSelection={Boolean(selectedId)}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <NewStocktakeSheet onCreated={selectItem} onClose={() => setIsCreating(false)} />}
    </DocumentList>
  );

  return (
    <SplitView
      list={list}
      detail={selectedId && <StocktakeScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'checklist',
        title: 'No stocktake selected',
        message: "A stocktake's progress and differences appear here.",
      }}
    />
  );
}
