import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import {
  ActionBar,
  ActionMenu,
  Button,
  EmptyState,
  getRecordKey,
  PagedList,
  SearchBar,
  SegmentedControl,
  SplitView,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useExportAction } from '@/components/spreadsheets';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { useOrderScanner } from '@/hooks/returns/useOrderScanner';
import { useQueuedCheckIns, useReturns } from '@/hooks/useReturns';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { setSearchParam } from '@/lib/navigation';

import { ReturnScreen } from './detail/ReturnScreen';
import { getReturnHref } from './returnAppearance';
import { ReturnCard } from './ReturnCard';

const views = [
  { value: 'open', label: 'Open', status: ['open'], emptyTitle: 'No open returns' },
  {
    value: 'finished',
    label: 'Finished',
    status: ['checked_in', 'cancelled'],
    emptyTitle: 'No finished returns yet',
  },
  { value: 'all', label: 'All', status: undefined, emptyTitle: 'No returns yet' },
] as const;

function setView(view: string): void {
  router.setParams({ view });
}

export function ReturnsScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string; search?: string }>();
  const { search = '' } = params;
  const view = views.find(({ value }) => value === params.view) ?? views[0];
  const query = useReturns(view.status, search);
  const exportAction = useExportAction('exportReturns', { query: { status: view.status, search } });
  const queuedCheckIns = useQueuedCheckIns();
  const { selectedId, selectItem } = useSplitSelection(getReturnHref);
  useOrderScanner({
    onOrderFound: (orderId) => router.push(`/return/new?orderId=${orderId}`),
    onReturnFound: selectItem,
  });

  const renderReturn = useCallback(
    (item: CustomerReturn) => (
      <ReturnCard
        customerReturn={item}
        isQueued={queuedCheckIns.has(item.id)}
        isSelected={item.id === selectedId}
        onPress={selectItem}
      />
    ),
    [queuedCheckIns, selectedId, selectItem],
  );

  const emptyState = search ? (
    <EmptyState
      icon="search-off"
      title="No matching returns"
      message="Try the return number, the order number or the customer's name."
      action={
        view.status
          ? { label: 'Search all returns', variant: 'secondary', onPress: () => setView('all') }
          : { label: 'Clear search', variant: 'secondary', onPress: () => setSearchParam('') }
      }
    />
  ) : (
    <EmptyState
      icon="assignment-return"
      title={view.emptyTitle}
      message="Start a new return when a customer sends something back."
    />
  );

  const list = (
    <ScreenLayout
      title="Returns"
      backHref="/more"
      isScrollable={false}
      actions={<ActionMenu actions={[exportAction]} />}
      toolbar={
        <>
          <SegmentedControl label="Status" options={views} value={view.value} onChange={setView} />
          <SearchBar
            label="Search returns"
            placeholder="Return, order or customer"
            value={search}
            onChange={setSearchParam}
          />
        </>
      }
      footer={
        <ActionBar>
          <Button
            label="New return"
            icon="add"
            shortcut="create"
            variant={selectedId ? 'secondary' : 'primary'}
            onPress={() => router.push('/return/new')}
          />
        </ActionBar>
      }
    >
      <PagedList query={query} getItemKey={getRecordKey} renderItem={renderReturn} empty={emptyState} />
    </ScreenLayout>
  );
  return (
    <SplitView
      list={list}
      detail={selectedId ? <ReturnScreen key={selectedId} id={selectedId} isPane /> : null}
      placeholder={{
        icon: 'assignment-return',
        title: 'No return selected',
        message: "A return opens here when you choose it or scan the parcel's label.",
      }}
    />
  );
}
