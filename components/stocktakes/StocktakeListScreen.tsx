import { useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  getRecordKey,
  PagedList,
  Row,
  SplitView,
  StatusChip,
  Text,
} from '@/components/core';
import { DocumentFilterBar, useDocumentFilters } from '@/components/inventory/DocumentFilterBar';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { useCountDrafts } from '@/hooks/stocktakes/useCounting';
import { useStocktakeList } from '@/hooks/stocktakes/useStocktakes';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { usePermission } from '@/hooks/useSession';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatElapsedTime } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import { CountDraftBanner } from './CountDraftBanner';
import { NewStocktakeSheet } from './NewStocktakeSheet';
import { StocktakeScreen } from './StocktakeScreen';
import { StocktakeProgress } from './StocktakeSummary';
import { formatScope } from './stocktakeTexts';

function getStocktakeHref(id: string): string {
  return `/stocktake/${id}`;
}

export function StocktakeListScreen(): ReactNode {
  const canOperate = usePermission('warehouse.operate');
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

  const empty = search ? (
    <EmptyState
      icon="search-off"
      title="No matching stocktakes"
      action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearchParam('') }}
    />
  ) : (
    <EmptyState
      icon="checklist"
      title={view === 'open' ? 'No open stocktakes' : 'No finished stocktakes'}
      message="Count a location together, then check the differences before stock changes."
    />
  );

  const list = (
    <ScreenLayout
      title="Stocktakes"
      backHref="/more"
      isScrollable={false}
      footer={
        canOperate && (
          <ActionBar>
            <Button
              label="New stocktake"
              icon="add"
              shortcut="create"
              variant={selectedId ? 'secondary' : 'primary'}
              onPress={() => setIsCreating(true)}
            />
          </ActionBar>
        )
      }
      toolbar={<DocumentFilterBar label="Stocktakes" />}
    >
      <PagedList
        query={query}
        getItemKey={getRecordKey}
        renderItem={renderStocktake}
        empty={empty}
        header={
          drafts.length > 0 && drafts.map((draft) => <CountDraftBanner key={draft.stocktakeId} {...draft} />)
        }
      />
      {isCreating && <NewStocktakeSheet onCreated={selectItem} onClose={() => setIsCreating(false)} />}
    </ScreenLayout>
  );

  return (
    <SplitView
      list={list}
      detail={selectedId && <StocktakeScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'checklist',
        title: 'Choose a stocktake',
        message: 'Its progress and differences appear here.',
      }}
    />
  );
}
