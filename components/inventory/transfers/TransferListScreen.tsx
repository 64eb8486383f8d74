import type { ReactElement, ReactNode } from 'react';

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
import { openStockTask } from '@/components/inventory/stockTasks';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { applyReceiptToSummary } from '@/domain/inventory/transfers';
import type { TransferSummary } from '@/domain/inventory/transferSchemas';
import { usePermission } from '@/hooks/useSession';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { usePendingTransferReceipts, useTransferList } from '@/hooks/useTransfers';
import { formatCount, formatElapsedTime } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import { TransferScreen } from './TransferScreen';

function getTransferHref(id: string): string {
  return `/transfer/${id}`;
}

export function TransferListScreen(): ReactNode {
  const canSend = usePermission('warehouse.operate');
  const { view, search } = useDocumentFilters();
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
      action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearchParam('') }}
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
          toolbar={<DocumentFilterBar label="Transfers" />}
        >
          <PagedList query={query} getItemKey={getRecordKey} renderItem={renderTransfer} empty={empty} />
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
