import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  SearchBar,
  SegmentedControl,
  SplitView,
  StatusChip,
  Text,
} from '@/components/core';
import { openStockTask } from '@/components/inventory/stockTasks';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { applyReceiptToSummary } from '@/domain/inventory/transfers';
import type { TransferSummary } from '@/domain/inventory/transferSchemas';
import { usePermission } from '@/hooks/useSession';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { usePendingTransferReceipts, useTransferList, type TransferView } from '@/hooks/useTransfers';
import { formatCount, formatElapsedTime } from '@/lib/format';

import { TransferScreen } from './TransferScreen';

const viewOptions: { value: TransferView; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
];

function getTransferHref(id: string): string {
  return `/transfer/${id}`;
}

function getTransferKey(transfer: TransferSummary): string {
  return transfer.id;
}

function setSearch(search: string): void {
  router.setParams({ search: search || undefined });
}

export function TransferListScreen(): ReactNode {
  const canSend = usePermission('warehouse.operate');
  const { search = '', ...params } = useLocalSearchParams<{ search?: string; view?: string }>();
  const view = params.view === 'finished' ? 'finished' : 'open';
  const query = useTransferList(view, search);
  const getPendingReceipts = usePendingTransferReceipts();
  const { selectedId, selectItem } = useSplitSelection(getTransferHref);

  function renderTransfer(item: TransferSummary): ReactElement {
    const receipts = getPendingReceipts(item.id);
    const transfer = receipts.reduce(applyReceiptToSummary, item);
    return (
      <Card isCompact isSelected={transfer.id === selectedId} onPress={() => selectItem(transfer.id)}>
        <Row canWrap justify="between">
          <Text variant="titleMedium" isTabular>
            {transfer.number}
          </Text>
          <StatusChip {...statuses.transfer[transfer.status]} />
        </Row>
        <Text color="subtle">
          {transfer.fromLocationName} → {transfer.toLocationName}
        </Text>
        <Text variant="bodySmall" color="muted">
          {formatCount(transfer.qtySent, 'unit')} · sent {formatElapsedTime(transfer.sentAt)}
        </Text>
        {receipts.length > 0 && <StatusChip {...statuses.flag.queued} />}
      </Card>
    );
  }

  const empty = search ? (
    <EmptyState
      icon="search-off"
      title="No matching transfers"
      action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearch('') }}
    />
  ) : (
    <EmptyState
      icon="swap-horiz"
      title={view === 'open' ? 'No open transfers' : 'No finished transfers'}
      message="A transfer moves stock from one store or warehouse to another."
    />
  );

  return (
    <SplitView
      list={
        <ScreenLayout
          title="Transfers"
          backHref="/more"
          isScrollable={false}
          footer={
            canSend && (
              <ActionBar>
                <Button
                  label="New transfer"
                  icon="add"
                  shortcut="create"
                  variant={selectedId ? 'secondary' : 'primary'}
                  onPress={() => openStockTask('transfer')}
                />
              </ActionBar>
            )
          }
          toolbar={
            <>
              <SegmentedControl
                label="Transfers"
                options={viewOptions}
                value={view}
                onChange={(value) => router.setParams({ view: value })}
              />
              <SearchBar
                label="Search transfers"
                placeholder="Number or note"
                value={search}
                onChange={setSearch}
              />
            </>
          }
        >
          <PagedList query={query} getItemKey={getTransferKey} renderItem={renderTransfer} empty={empty} />
        </ScreenLayout>
      }
      detail={selectedId && <TransferScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'swap-horiz',
        title: 'Choose a transfer',
        message: 'Its products and progress appear here.',
      }}
    />
  );
}
