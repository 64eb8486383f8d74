import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  ChipRow,
  FilterChip,
  QueryFallback,
  SearchBar,
  StatusChip,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import type { Stocktake, StocktakeLine } from '@/domain/stocktakes/schemas';
import { useCountDraft, usePendingCounts } from '@/hooks/stocktakes/useCounting';
import { useReviewStocktake, useStocktake } from '@/hooks/stocktakes/useStocktakes';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import { usePermission } from '@/hooks/useSession';

import { CountDraftBanner } from './CountDraftBanner';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { LINE_VIEW_NAMES, lineViews, type LineViewName } from './lineViews';
import { PostSheet } from './PostSheet';
import { StocktakeMenu } from './StocktakeMenu';
import { StocktakeSummary } from './StocktakeSummary';
import { formatScope } from './stocktakeTexts';

interface StocktakeDetailsProps {
  stocktake: Stocktake;
  offlineUpdatedAt: number | undefined;
  isPane?: boolean;
}

function StocktakeDetails({ stocktake, offlineUpdatedAt, isPane }: StocktakeDetailsProps): ReactNode {
  const { id, status } = stocktake;
  const canWork = usePermission('warehouse.operate') && status === 'open';
  const draft = useCountDraft(id);
  const { hasQueuedCounts } = usePendingCounts(id);
  const reviewStocktake = useReviewStocktake();
  const [viewName, setViewName] = useState<LineViewName>(status === 'posted' ? 'variances' : 'all');
  const [search, setSearch] = useState('');
  const [openLine, setOpenLine] = useState<StocktakeLine | null>(null);
  // A snapshot, so that the posted version is the one whose figures the user saw.
  const [reviewedStocktake, setReviewedStocktake] = useState<Stocktake | null>(null);

  async function startReview(): Promise<void> {
    const reply = await reviewStocktake.submit({ params: { id } });
    if (reply) setReviewedStocktake(reply);
  }

  function showLines(name: LineViewName): void {
    setReviewedStocktake(null);
    setSearch('');
    setViewName(name);
  }

  const header = (
    <>
      {draft.hasInput && <CountDraftBanner stocktakeId={id} list={draft.value} />}
      <StocktakeSummary stocktake={stocktake} hasTotals={viewName === 'variances' || status === 'posted'} />
    </>
  );

  return (
    <ScreenLayout
      title={stocktake.number}
      subtitle={formatScope(stocktake)}
      backHref="/stocktakes"
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      isScrollable={false}
      status={
        <>
          <StatusChip {...statuses.stocktake[status]} />
          {hasQueuedCounts && <StatusChip {...statuses.flag.queued} />}
        </>
      }
      actions={<StocktakeMenu stocktake={stocktake} canCancel={canWork} />}
      toolbar={
        <>
          <SearchBar
            label="Search this stocktake"
            placeholder="Product, SKU or bin"
            value={search}
            onChange={setSearch}
          />
          <ChipRow>
            {LINE_VIEW_NAMES.map((name) => (
              <FilterChip
                key={name}
                label={lineViews[name].label}
                isSelected={name === viewName}
                onPress={() => setViewName(name)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        canWork && (
          <ActionBar
            hint={hasQueuedCounts || draft.hasInput ? 'You can review once your own counts are sent' : null}
          >
            <Button
              variant="secondary"
              label="Review"
              isDisabled={hasQueuedCounts || draft.hasInput}
              isLoading={reviewStocktake.isPending}
              onPress={() => void startReview()}
            />
            <Button
              label="Count"
              icon="qr-code-scanner"
              onPress={() => router.push(`/stocktake/${id}/count`)}
            />
          </ActionBar>
        )
      }
    >
      <LineList
        stocktake={stocktake}
        viewName={viewName}
        search={search}
        header={header}
        onSelect={setOpenLine}
        onClearSearch={() => setSearch('')}
      />
      {openLine && (
        <LineSheet
          stocktake={stocktake}
          listedLine={openLine}
          canWork={canWork}
          onClose={() => setOpenLine(null)}
        />
      )}
      {reviewedStocktake && canWork && (
        <PostSheet
          stocktake={reviewedStocktake}
          isReviewing={reviewStocktake.isPending}
          onStale={() => void startReview()}
          onShowLines={showLines}
          onClose={() => setReviewedStocktake(null)}
        />
      )}
    </ScreenLayout>
  );
}

export function StocktakeScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = useStocktake(id);
  const offlineUpdatedAt = useOfflineUpdatedAt(query);
  if (query.data)
    return <StocktakeDetails stocktake={query.data} offlineUpdatedAt={offlineUpdatedAt} isPane={isPane} />;
  return (
    <ScreenLayout title="Stocktake" backHref="/stocktakes" isPane={isPane}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
